import { getEffectiveMmol, type GlucoseValue } from '@/domain/glucose';
import { roundToMgdl } from '@/domain/units';

import { METER_RANGE, type RowReader } from '../import/rowReader';
import { isGroupedInteger } from '../text/cellValues';
import { type Column, type CsvUnits, RANGE_FLAG_LABELS } from './columns';

/**
 * Text that a spreadsheet would evaluate as a formula or convert to a number or date. It gets a
 * leading apostrophe, and so does text that starts with one, which makes the escape reversible.
 */
const UNSAFE_TEXT_PATTERN = /^[\s=+\-@'＝＋－＠]|^\d[\d\s.,:/%e-]*$/i;

export interface CellFormat extends CsvUnits {
  decimalSeparator: '.' | ',';
}

export function escapeText(text: string): string {
  return UNSAFE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function formatCellNumber(value: number, format: CellFormat, maxFractionDigits = 3): string {
  const text = String(Number(value.toFixed(maxFractionDigits)));
  // "1.125" could be read as 1,125; "1.1250" cannot.
  const isAmbiguous = /^[1-9]\d{0,2}\.\d{3}$/.test(text);
  return (isAmbiguous ? `${text}0` : text).replace('.', format.decimalSeparator);
}

/** Two decimals of mmol/L preserve the integer mg/dL on which every range depends. */
export function formatCellGlucose(glucose: GlucoseValue, format: CellFormat): string {
  const valueMmol = getEffectiveMmol(glucose);
  return format.unit === 'mgdl'
    ? String(roundToMgdl(valueMmol))
    : formatCellNumber(valueMmol, format, 2);
}

/** Reads the current row of Evenday's CSV by column. See `RowReader` for the meaning of null. */
export class CellReader {
  constructor(
    readonly row: RowReader,
    private readonly indexes: Record<Column, number>,
    readonly units: CsvUnits,
  ) {}

  readText(column: Column): string {
    return (this.row.cells[this.indexes[column]] ?? '').trimStart().replace(/^'/, '');
  }

  readNumber(column: Column): number | null {
    const text = this.row.getText(this.indexes[column]);
    if (text === '') return null;
    if (column === 'steps') return this.row.readCount(this.indexes[column]);
    return isGroupedInteger(text)
      ? this.row.skipValue('ambiguousNumber', text)
      : this.row.readNumber(this.indexes[column]);
  }

  /** Returns the key of `labels` whose label is in the cell, ignoring case. */
  readChoice<Key extends string>(column: Column, labels: Record<Key, string>): Key | null {
    const index = this.indexes[column];
    if (this.row.getText(index) === '') return null;
    const keyword = this.row.getKeyword(index);
    for (const key in labels) if (labels[key].toLowerCase() === keyword) return key;
    return this.row.skipValue('unreadableValue', this.row.getText(index));
  }

  readGlucose(): GlucoseValue | null {
    const flag = this.readChoice('rangeFlag', RANGE_FLAG_LABELS);
    if (flag === null) return this.row.readGlucose(this.indexes.glucose, METER_RANGE);
    const limit = this.readNumber('glucose');
    return limit === null ? null : this.row.createGlucose(limit, flag);
  }
}
