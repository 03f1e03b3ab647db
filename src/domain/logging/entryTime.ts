import { getRecordedTimeZone } from '../recordedTimeZone';
import {
  createZonedTime,
  DAY_MS,
  getLocalMs,
  MINUTE_MS,
  resolveLocalTime,
  type TimeZone,
  type ZonedTime,
} from '../time';

/** A stored entry stays in the zone where it was recorded; a new one takes `phoneZone`. */
export function resolveEntryTime(
  timeMs: number,
  phoneZone: TimeZone,
  storedTime?: ZonedTime,
): ZonedTime {
  return createZonedTime(timeMs, getRecordedTimeZone(storedTime, phoneZone));
}

/** The instant at which a picker, which uses `phoneZone`, shows the wall-clock time of `time`. */
export function convertToPickerMs(time: ZonedTime, phoneZone: TimeZone): number {
  return getRecordedTimeZone(time, phoneZone) === phoneZone
    ? time.timeMs
    : resolveLocalTime(getLocalMs(time), phoneZone).timeMs;
}

/** The instants with the wall-clock time `localMs`: two in the hour that daylight saving repeats. */
function listOccurrences(localMs: number, timeZone: TimeZone): number[] {
  return [localMs - DAY_MS, localMs + DAY_MS]
    .map((nearbyMs) => localMs - timeZone.getOffsetMinutes(nearbyMs) * MINUTE_MS)
    .filter((timeMs) => getLocalMs(createZonedTime(timeMs, timeZone)) === localMs);
}

/**
 * The inverse of `convertToPickerMs`. A picker cannot tell the two occurrences of a repeated time
 * apart, so the result is the one up to `maximumMs` that is nearest to `shownTime`.
 */
export function convertFromPickerMs(
  pickerMs: number,
  shownTime: ZonedTime,
  maximumMs: number,
  phoneZone: TimeZone,
): number {
  const localMs = getLocalMs(createZonedTime(pickerMs, phoneZone));
  const entryZone = getRecordedTimeZone(shownTime, phoneZone);
  const getDistanceMs = (timeMs: number) => Math.abs(timeMs - shownTime.timeMs);
  const [nearestMs] = listOccurrences(localMs, entryZone)
    .filter((timeMs) => timeMs <= maximumMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestMs ?? resolveLocalTime(localMs, entryZone).timeMs;
}
