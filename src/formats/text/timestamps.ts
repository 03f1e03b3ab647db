import {
  createZonedTime,
  DAY_MS,
  getLocalMs,
  MINUTE_MS,
  resolveLocalTime,
  SECOND_MS,
  type TimeZone,
  type ZonedTime,
} from '@/domain/time';

import { type DateOrder, parseDate } from './dates';

const TIMESTAMP_PATTERN =
  /^(.{5,}?\d\.?)[t\s,]+(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?$/i;

export interface TimestampParts {
  dateText: string;
  timeOfDayMs: number;
  /** Null for a local time. */
  offsetMinutes: number | null;
}

function parseOffsetMinutes(text: string): number {
  if (/^(z|utc)$/i.test(text)) return 0;
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return text.startsWith('-') ? 0 - minutes : minutes;
}

/** Separates a date in any form from a 12- or 24-hour time with an optional UTC offset. */
export function splitTimestamp(text: string): TimestampParts | null {
  const match = TIMESTAMP_PATTERN.exec(text) ?? TIMESTAMP_PATTERN.exec(text.normalize('NFKC'));
  if (!match) return null;
  const meridiem = match[5]?.toLowerCase();
  const writtenHour = Number(match[2]);
  const minute = Number(match[3]);
  const second = Number(match[4] ?? 0);
  if (writtenHour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const hour = meridiem ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0) : writtenHour;
  return {
    dateText: match[1]!,
    timeOfDayMs: ((hour * 60 + minute) * 60 + second) * SECOND_MS,
    offsetMinutes: match[6] === undefined ? null : parseOffsetMinutes(match[6]),
  };
}

/** Parses the timestamps of one file. Dates and offsets are cached per day, not computed per row. */
export class TimestampParser {
  private readonly dayIndexesByText = new Map<string, number | null>();
  private readonly steadyOffsetsByDay = new Map<number, number | null>();

  constructor(
    private readonly timeZone: TimeZone,
    private readonly dateOrder: DateOrder,
  ) {}

  /**
   * A local time that repeats when daylight saving ends resolves to the occurrence nearer to
   * `expectedMs`, or to the first without it.
   */
  parseTimestamp(text: string, expectedMs: number | null = null): ZonedTime | null {
    const parts = splitTimestamp(text);
    const dayIndex = parts && this.getDayIndex(parts.dateText);
    if (parts === null || dayIndex === null) return null;

    const localMs = dayIndex * DAY_MS + parts.timeOfDayMs;
    const offsetMinutes = parts.offsetMinutes ?? this.getSteadyOffset(dayIndex);
    return offsetMinutes === null
      ? this.resolveNearOffsetChange(localMs, expectedMs)
      : { timeMs: localMs - offsetMinutes * MINUTE_MS, offsetMinutes };
  }

  private getDayIndex(dateText: string): number | null {
    let dayIndex = this.dayIndexesByText.get(dateText);
    if (dayIndex === undefined) {
      dayIndex = parseDate(dateText, this.dateOrder);
      this.dayIndexesByText.set(dateText, dayIndex);
    }
    return dayIndex;
  }

  /** The offset of the whole day; null when it changes within a day of it. */
  private getSteadyOffset(dayIndex: number): number | null {
    let offsetMinutes = this.steadyOffsetsByDay.get(dayIndex);
    if (offsetMinutes === undefined) {
      const offsetBefore = this.timeZone.getOffsetMinutes((dayIndex - 1) * DAY_MS);
      const offsetAfter = this.timeZone.getOffsetMinutes((dayIndex + 2) * DAY_MS);
      offsetMinutes = offsetBefore === offsetAfter ? offsetBefore : null;
      this.steadyOffsetsByDay.set(dayIndex, offsetMinutes);
    }
    return offsetMinutes;
  }

  private resolveNearOffsetChange(localMs: number, expectedMs: number | null): ZonedTime {
    const first = resolveLocalTime(localMs, this.timeZone);
    // A time that the phone's zone skips was recorded elsewhere, and keeps its wall-clock time.
    if (getLocalMs(first) !== localMs) {
      return { timeMs: first.timeMs, offsetMinutes: (localMs - first.timeMs) / MINUTE_MS };
    }
    if (expectedMs === null) return first;
    const laterOffset = this.timeZone.getOffsetMinutes(localMs + DAY_MS);
    const second = createZonedTime(localMs - laterOffset * MINUTE_MS, this.timeZone);
    const isNearer = Math.abs(second.timeMs - expectedMs) < Math.abs(first.timeMs - expectedMs);
    return isNearer && getLocalMs(second) === localMs ? second : first;
  }
}

/** "2026-10-14T08:30:00+01:00". */
export function formatIsoTimestamp(time: ZonedTime): string {
  const absoluteMinutes = Math.abs(time.offsetMinutes);
  const hours = String(Math.floor(absoluteMinutes / 60)).padStart(2, '0');
  const minutes = String(absoluteMinutes % 60).padStart(2, '0');
  const localText = new Date(getLocalMs(time)).toISOString().slice(0, 19);
  return `${localText}${time.offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
