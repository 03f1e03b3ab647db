import { createGlucoseValue, type GlucoseFlag, type GlucoseValue } from '@/domain/glucose';
import type { ZonedTime } from '@/domain/time';
import type { Trend } from '@/domain/trend';
import { convertToMmol, type GlucoseUnit, roundToMgdl } from '@/domain/units';

import { isGroupedInteger, normalizeCell, parseCellNumber } from '../text/cellValues';
import { inferDateOrder } from '../text/dates';
import { EXPORT_AGAIN_ADVICE, FileRefusal } from '../text/fileRefusal';
import { splitTimestamp, type TimestampParser } from '../text/timestamps';
import type { ParsedFile, SkipReason } from './parsedFile';

/** A device's measurement range, as it is written in each unit. */
export type MeasurementRange = Record<GlucoseUnit, { low: number; high: number }>;

export const METER_RANGE: MeasurementRange = {
  mgdl: { low: 20, high: 600 },
  mmol: { low: 1.1, high: 33.3 },
};

/** Values above these indicate a shifted column or another unit. */
export const MAX_AMOUNTS = { insulinUnits: 300, carbsG: 1000, ketonesMmol: 30 };

const LOW_WORD_PATTERN = /^(lo|low|niedrig|basso|bas|bajo|baixo|laag|låg|lågt|lav|lavt)$/;
const HIGH_WORD_PATTERN = /^(hi|high|hoch|alto|haut|élevé|hoog|hög|högt|høj|høy|høyt)$/;

/** False for a value that is a status code or is in the other unit. */
export function isPlausibleGlucose(valueMmol: number): boolean {
  const valueMgdl = roundToMgdl(valueMmol);
  return valueMgdl >= 13 && valueMgdl <= 1000;
}

/**
 * Reads the cells of the current row. A method returns null for an empty cell, and also for an
 * unusable one, which it records in `file` as skipped.
 */
export class RowReader {
  cells: readonly string[] = [];
  rowNumber = 0;
  /** Counts every skipped value, so that a caller can tell whether a read recorded one. */
  skipCount = 0;

  constructor(
    readonly file: ParsedFile,
    private readonly timestamps: TimestampParser,
    private readonly latestTimeMs: number,
  ) {}

  getText(index: number): string {
    return this.cells[index]?.trim() ?? '';
  }

  getKeyword(index: number): string {
    return normalizeCell(this.getText(index));
  }

  skipValue(reason: SkipReason, value = ''): null {
    this.skipCount++;
    this.file.skipRow(reason, this.rowNumber, value);
    return null;
  }

  /** See `TimestampParser.parseTimestamp` for `expectedMs`. An empty `text` is also skipped. */
  readTime(text: string, expectedMs: number | null = null): ZonedTime | null {
    const time = this.timestamps.parseTimestamp(text, expectedMs);
    if (time) return time.timeMs > this.latestTimeMs ? this.skipValue('futureTime', text) : time;

    // A date that is valid only in the other order makes every ambiguous date of the file suspect.
    const dateText = splitTimestamp(text)?.dateText;
    if (dateText && inferDateOrder(dateText)) {
      throw new FileRefusal(
        `Row ${this.rowNumber} has the date “${dateText}”, with the day and month the other way round from earlier rows. ${EXPORT_AGAIN_ADVICE}`,
      );
    }
    return this.skipValue('unreadableTime', text);
  }

  readNumber(index: number, maxValue = Number.MAX_SAFE_INTEGER): number | null {
    const text = this.getText(index);
    if (text === '') return null;
    const value = parseCellNumber(text);
    if (value === null) return this.skipValue('unreadableValue', text);
    return value > maxValue ? this.skipValue('implausibleValue', text) : value;
  }

  /** A positive number; 0 is skipped. */
  readAmount(index: number, maxValue?: number): number | null {
    const value = this.readNumber(index, maxValue);
    return value === 0 ? this.skipValue('zeroAmount') : value;
  }

  /** A whole number, in which a separator can only be digit grouping. */
  readCount(index: number): number | null {
    const text = this.getKeyword(index);
    return isGroupedInteger(text) ? Number(text.replace(/\D/g, '')) : this.readNumber(index);
  }

  /** A number in the file's unit, or a word such as "Low" that stands for a limit of `range`. */
  readGlucose(index: number, range: MeasurementRange): GlucoseValue | null {
    const text = this.getText(index);
    if (text === '') return null;
    const value = parseCellNumber(text);
    if (value !== null) return this.createGlucose(value, 'normal');

    const { low, high } = range[this.file.unit];
    if (LOW_WORD_PATTERN.test(normalizeCell(text))) return this.createGlucose(low, 'belowRange');
    if (HIGH_WORD_PATTERN.test(normalizeCell(text))) return this.createGlucose(high, 'aboveRange');
    return this.skipValue('unreadableValue', text);
  }

  /** `value` is in the file's unit. */
  createGlucose(value: number, flag: GlucoseFlag): GlucoseValue | null {
    const valueMmol = convertToMmol(value, this.file.unit);
    return isPlausibleGlucose(valueMmol)
      ? createGlucoseValue(valueMmol, flag)
      : this.skipValue('implausibleValue', String(value));
  }

  addReading(time: ZonedTime, glucose: GlucoseValue, trend: Trend | null = null): void {
    const { timeMs, offsetMinutes } = time;
    this.file.addReading({ timeMs, offsetMinutes, glucose, trend, externalId: null, origin: '' });
  }
}
