export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How far a timestamp may lie in the future, to allow for clock differences between devices. */
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/** An instant, with the UTC offset (minutes east of UTC) that applied where it was recorded. */
export interface ZonedTime {
  timeMs: number;
  offsetMinutes: number;
}

/** A half-open interval of Unix time: `startMs` is included and `endMs` is not. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimeZone {
  getOffsetMinutes(timeMs: number): number;
}

export function createZonedTime(timeMs: number, timeZone: TimeZone): ZonedTime {
  return { timeMs, offsetMinutes: timeZone.getOffsetMinutes(timeMs) };
}

/** The wall-clock time, encoded as if it were UTC. */
export function getLocalMs(time: ZonedTime): number {
  return time.timeMs + time.offsetMinutes * MINUTE_MS;
}

/** The local calendar date, as days since 1970-01-01. Every `dayIndex` uses this numbering. */
export function getLocalDayIndex(time: ZonedTime): number {
  return Math.floor(getLocalMs(time) / DAY_MS);
}

export function getUtcDayIndex(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function getLocalMinuteOfDay(time: ZonedTime): number {
  return Math.floor((getLocalMs(time) - getLocalDayIndex(time) * DAY_MS) / MINUTE_MS);
}

/**
 * Converts a wall-clock time (see `getLocalMs`) to an instant. A time that repeats when daylight
 * saving ends resolves to its first occurrence; a skipped time moves forward.
 */
export function resolveLocalTime(localMs: number, timeZone: TimeZone): ZonedTime {
  const offsetBefore = timeZone.getOffsetMinutes(localMs - DAY_MS);
  const earlier = createZonedTime(localMs - offsetBefore * MINUTE_MS, timeZone);
  if (earlier.offsetMinutes === offsetBefore) return earlier;
  const later = createZonedTime(localMs - earlier.offsetMinutes * MINUTE_MS, timeZone);
  return later.offsetMinutes === earlier.offsetMinutes ? later : earlier;
}

/** Local midnight to local midnight: 23 or 25 hours when daylight saving changes. */
export function getDayRange(dayIndex: number, timeZone: TimeZone): TimeRange {
  return {
    startMs: resolveLocalTime(dayIndex * DAY_MS, timeZone).timeMs,
    endMs: resolveLocalTime((dayIndex + 1) * DAY_MS, timeZone).timeMs,
  };
}

/** The `durationMs` before `nowMs`, extended by the future tolerance. */
export function getRecentRange(nowMs: number, durationMs: number): TimeRange {
  return { startMs: nowMs - durationMs, endMs: nowMs + FUTURE_TOLERANCE_MS + 1 };
}

export function isInTimeRange(timeMs: number, range: TimeRange): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function compareByTime(first: { timeMs: number }, second: { timeMs: number }): number {
  return first.timeMs - second.timeMs;
}

export type MealBlock = 'breakfast' | 'lunch' | 'dinner' | 'night';

export const MEAL_BLOCK_LABELS: Record<MealBlock, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  night: 'Night',
};

/** Blocks are half-open: 11:00 is lunch. */
export function getMealBlock(time: ZonedTime): MealBlock {
  const hour = getLocalMinuteOfDay(time) / 60;
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 11) return 'breakfast';
  return hour < 16 ? 'lunch' : 'dinner';
}
