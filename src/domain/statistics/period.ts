import {
  FUTURE_TOLERANCE_MS,
  createZonedTime,
  getDayRange,
  getLocalDayIndex,
  type TimeRange,
  type TimeZone,
} from '../time';

export const PERIOD_DAY_COUNTS = [7, 14, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

/** Consecutive local dates. */
export interface Period extends TimeRange {
  dayCount: number;
  firstDayIndex: number;
  lastDayIndex: number;
  /** The time that a sensor could have covered; it excludes the rest of today. */
  elapsedMs: number;
}

/** Today so far, and the `dayCount - 1` dates before it. */
export function getCurrentPeriod(dayCount: number, nowMs: number, timeZone: TimeZone): Period {
  const lastDayIndex = getLocalDayIndex(createZonedTime(nowMs, timeZone));
  const firstDayIndex = lastDayIndex - dayCount + 1;
  const { startMs } = getDayRange(firstDayIndex, timeZone);
  const endMs = nowMs + FUTURE_TOLERANCE_MS + 1;
  return { dayCount, firstDayIndex, lastDayIndex, startMs, endMs, elapsedMs: nowMs - startMs };
}

export function getPreviousPeriod(period: Period, timeZone: TimeZone): Period {
  const { dayCount, startMs: endMs } = period;
  const firstDayIndex = period.firstDayIndex - dayCount;
  const lastDayIndex = period.firstDayIndex - 1;
  const { startMs } = getDayRange(firstDayIndex, timeZone);
  return { dayCount, firstDayIndex, lastDayIndex, startMs, endMs, elapsedMs: endMs - startMs };
}
