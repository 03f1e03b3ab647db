import type { TimeZone, ZonedTime } from './time';

/** Whether `time` was recorded with a UTC offset that `timeZone` did not have at that instant. */
export function isFromOtherTimeZone(time: ZonedTime, timeZone: TimeZone): boolean {
  return time.offsetMinutes !== timeZone.getOffsetMinutes(time.timeMs);
}

/** The zone in which `time` was recorded: `timeZone`, or else a zone with the fixed offset. */
export function getRecordedTimeZone(time: ZonedTime | undefined, timeZone: TimeZone): TimeZone {
  return time && isFromOtherTimeZone(time, timeZone)
    ? { getOffsetMinutes: () => time.offsetMinutes }
    : timeZone;
}
