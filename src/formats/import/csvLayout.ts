import type { ImportFormat } from '@/domain/imports';
import type { GlucoseUnit } from '@/domain/units';

import type { RowReader } from './rowReader';

/** Reads the rows of one file. `readRow` may keep state, so it gets the rows once and in order. */
export interface CsvImporter {
  format: ImportFormat;
  unit: GlucoseUnit;
  getTimestampText(cells: readonly string[]): string;
  readRow(row: RowReader): void;
}

/** Returns null unless the normalised `headers` have this format's layout. */
export type CreateCsvImporter = (headers: readonly string[]) => CsvImporter | null;

/**
 * Whether a header that matches one of `patternsByIndex` stands only at other indexes. Headers are
 * translated, so a pattern that matches no header proves nothing.
 */
export function hasMovedColumn(
  headers: readonly string[],
  patternsByIndex: Record<number, RegExp>,
): boolean {
  return Object.entries(patternsByIndex).some(
    ([index, pattern]) =>
      !pattern.test(headers[Number(index)] ?? '') && headers.some((header) => pattern.test(header)),
  );
}
