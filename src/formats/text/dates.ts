import { DAY_MS } from '@/domain/time';

import { normalizeCell } from './cellValues';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
// A two-digit year after a hyphen is not accepted: 26-10-25 can also be year first.
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?(\d{4})|[/.](\d\d))\.?$/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)[-. ]+([^\d\s.,-]+)[-., ]+(\d{4})$/;
const MONTH_NAME_DAY_PATTERN = /^([^\d\s.,-]+)[. ]+(\d\d?)[, ]+(\d{4})$/;

/** Month names in English, German, Dutch, French, Italian, Spanish and the Nordic languages. */
const MONTH_NAME_PATTERNS = [
  /^(jan|jän|gen|ene)/,
  /^(feb|fév)/,
  /^(mar(?!r)|mär|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aoû|ago)/,
  /^(sep|set)/,
  /^(o[ckt]t)/,
  /^nov/,
  /^(de[czs]|déc|dic)/,
];

function createDayIndex(year: number, month: number, day: number): number | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isValid ? date.getTime() / DAY_MS : null;
}

function findMonthNumber(name = ''): number {
  return MONTH_NAME_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

/** Returns the date's `dayIndex`, or null. `order` applies only to a form such as 03-04-2021. */
export function parseDate(dateText: string, order: DateOrder): number | null {
  const text = normalizeCell(dateText);
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return createDayIndex(Number(match[1]), Number(match[2]), Number(match[3]));

  match = YEAR_LAST_PATTERN.exec(text);
  if (match) {
    const year = Number(match[3] ?? `20${match[4]}`);
    const [first, second] = [Number(match[1]), Number(match[2])];
    return order === 'dayFirst'
      ? createDayIndex(year, second, first)
      : createDayIndex(year, first, second);
  }

  match = DAY_MONTH_NAME_PATTERN.exec(text);
  if (match) return createDayIndex(Number(match[3]), findMonthNumber(match[2]), Number(match[1]));

  match = MONTH_NAME_DAY_PATTERN.exec(text);
  return match && createDayIndex(Number(match[3]), findMonthNumber(match[1]), Number(match[2]));
}

/** The order under which alone `dateText` is a date; null when both or neither give one. */
export function inferDateOrder(dateText: string): DateOrder | null {
  const isDayFirstValid = parseDate(dateText, 'dayFirst') !== null;
  const isMonthFirstValid = parseDate(dateText, 'monthFirst') !== null;
  if (isDayFirstValid === isMonthFirstValid) return null;
  return isDayFirstValid ? 'dayFirst' : 'monthFirst';
}

/** "2026-10-14". */
export function formatIsoDate(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}
