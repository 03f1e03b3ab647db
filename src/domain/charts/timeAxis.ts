import {
  createZonedTime,
  getLocalMinuteOfDay,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
  type TimeZone,
} from '../time';

export interface HourTick {
  timeMs: number;
  hour: number;
}

// Every UTC offset is a multiple of 15 minutes.
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const STEP_HOUR_OPTIONS = [1, 2, 3, 6];
const MAX_STEP_COUNT = 4.5;

/** About four local whole hours in `range`, at multiples of 1, 2, 3 or 6 hours. */
export function listHourTicks(range: TimeRange, timeZone: TimeZone): HourTick[] {
  const spanHours = (range.endMs - range.startMs) / HOUR_MS;
  const stepHours = STEP_HOUR_OPTIONS.find((hours) => spanHours / hours <= MAX_STEP_COUNT) ?? 6;
  const ticks: HourTick[] = [];
  const firstMs = Math.ceil(range.startMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  for (let timeMs = firstMs; timeMs <= range.endMs; timeMs += OFFSET_STEP_MS) {
    const hour = getLocalMinuteOfDay(createZonedTime(timeMs, timeZone)) / 60;
    if (hour % stepHours === 0) ticks.push({ timeMs, hour });
  }
  return ticks;
}
