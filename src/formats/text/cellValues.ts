import { parseDecimal } from '@/domain/decimal';
import type { GlucoseUnit } from '@/domain/units';

const SCIENTIFIC_PATTERN = /^(\d+(?:[.,]\d+)?)e([+-]?\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ]\d{3})+$/;

/** Folds letter case, full-width forms and non-breaking spaces, for comparison with keywords. */
export function normalizeCell(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Parses an unsigned number with a decimal point or comma, as a spreadsheet may write it. */
export function parseCellNumber(text: string): number | null {
  const value = parseDecimal(text);
  if (value !== null) return value;
  const normalizedText = normalizeCell(text);
  return SCIENTIFIC_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : parseDecimal(normalizedText);
}

/** Whether `text` can be an integer with digit grouping, such as "1,250" or "1.250". */
export function isGroupedInteger(text: string): boolean {
  return GROUPED_INTEGER_PATTERN.test(normalizeCell(text));
}

/** `header` is normalised. A rate such as mg/dL/min is not a glucose unit. */
export function findGlucoseUnit(header = ''): GlucoseUnit | null {
  if (/mg[\s/_]*dl(?![\s/_]*min)/.test(header)) return 'mgdl';
  return /mmol[\s/_]*l(?![\s/_]*min)/.test(header) ? 'mmol' : null;
}
