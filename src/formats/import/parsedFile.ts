import type { EntryValues } from '@/domain/entries';
import type { ImportFormat } from '@/domain/imports';
import type { SensorReading } from '@/domain/readings';
import { getLocalDayIndex, getUtcDayIndex, type ZonedTime } from '@/domain/time';
import type { GlucoseUnit } from '@/domain/units';

/** `isFault` separates a value that could not be read from one that is left out on purpose. */
export const SKIP_REASONS = {
  unreadableTime: { isFault: true, label: 'Date or time not readable' },
  futureTime: { isFault: true, label: 'Dated in the future' },
  unreadableValue: { isFault: true, label: 'Value not readable' },
  implausibleValue: { isFault: true, label: 'Value outside the possible range' },
  ambiguousNumber: { isFault: true, label: 'Number could be thousands or decimals' },
  misalignedRow: { isFault: true, label: 'Cells do not match the columns' },
  unknownType: { isFault: true, label: 'Type not recognised' },
  conflictingDose: { isFault: false, label: 'Pen or pump total differs from its parts' },
  notGrams: { isFault: false, label: 'Carbohydrates not in grams' },
  noValue: { isFault: false, label: 'No value or amount' },
  zeroAmount: { isFault: false, label: 'Amount is zero' },
  statusCode: { isFault: false, label: 'Sensor status code, not a reading' },
  unsupportedType: { isFault: false, label: 'Not something Evenday records' },
} as const;

export type SkipReason = keyof typeof SKIP_REASONS;

export interface SkippedRows {
  reason: SkipReason;
  count: number;
  firstRowNumber: number;
  /** The offending text of the first such row; empty when there is none. */
  firstValue: string;
}

export interface ParsedEntry extends ZonedTime {
  values: EntryValues;
  note: string;
  /** Only Evenday's own CSV has identifiers. */
  id: string | null;
}

const MAX_QUOTED_VALUE_LENGTH = 40;

function appendToDay<Item extends ZonedTime>(itemsByDay: Map<number, Item[]>, item: Item): void {
  const dayIndex = getUtcDayIndex(item.timeMs);
  const items = itemsByDay.get(dayIndex);
  if (items) items.push(item);
  else itemsByDay.set(dayIndex, [item]);
}

/** The rows of a file, before deduplication. They are grouped by UTC day, the unit of storage. */
export class ParsedFile {
  /** A reading's `origin` is its uploader, or empty when the file does not name one. */
  readonly readingsByDay = new Map<number, SensorReading[]>();
  readonly entriesByDay = new Map<number, ParsedEntry[]>();
  readonly skippedRows = new Map<SkipReason, SkippedRows>();
  recordCount = 0;
  /** The first and last local date, and the last instant; infinite while `recordCount` is 0. */
  firstDayIndex = Infinity;
  lastDayIndex = -Infinity;
  lastTimeMs = -Infinity;

  constructor(
    readonly format: ImportFormat,
    readonly unit: GlucoseUnit,
  ) {}

  addReading(reading: SensorReading): void {
    appendToDay(this.readingsByDay, reading);
    this.countRecord(reading);
  }

  addEntry(time: ZonedTime, values: EntryValues, note = '', id: string | null = null): void {
    appendToDay(this.entriesByDay, { ...time, values, note, id });
    this.countRecord(time);
  }

  skipRow(reason: SkipReason, rowNumber: number, value = ''): void {
    const skipped = this.skippedRows.get(reason);
    if (skipped) {
      skipped.count++;
      return;
    }
    const firstValue = value.slice(0, MAX_QUOTED_VALUE_LENGTH);
    this.skippedRows.set(reason, { reason, count: 1, firstRowNumber: rowNumber, firstValue });
  }

  private countRecord(time: ZonedTime): void {
    const dayIndex = getLocalDayIndex(time);
    if (dayIndex < this.firstDayIndex) this.firstDayIndex = dayIndex;
    if (dayIndex > this.lastDayIndex) this.lastDayIndex = dayIndex;
    if (time.timeMs > this.lastTimeMs) this.lastTimeMs = time.timeMs;
    this.recordCount++;
  }
}

/** "row 12: “6..2”", or "entry 12" in a JSON file. */
export function describeFirstSkippedRow(skipped: SkippedRows, format: ImportFormat): string {
  const position = `${format === 'nightscout' ? 'entry' : 'row'} ${skipped.firstRowNumber}`;
  return skipped.firstValue ? `${position}: “${skipped.firstValue}”` : position;
}
