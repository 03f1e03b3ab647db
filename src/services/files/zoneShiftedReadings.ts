import { ReadingSet, type SensorReading } from '@/domain/readings';
import { groupItems } from '@/domain/statistics/aggregates';
import { getLocalMs, getUtcDayIndex } from '@/domain/time';
import type { Repository } from '@/storage/repository';

// A file without UTC offsets is read in the phone's time zone. A measurement from another zone then
// gets the right wall-clock time and the wrong instant, which the duplicate rule does not match.

function convertToWallClock(reading: SensorReading): SensorReading {
  return { ...reading, timeMs: getLocalMs(reading), offsetMinutes: 0 };
}

/** The stored and deleted readings within a day of `dayReadings`, which share one UTC day. */
export function listNearbyReadings(
  repository: Repository,
  dayReadings: readonly SensorReading[],
): SensorReading[] {
  if (!dayReadings[0]) return [];
  const dayIndex = getUtcDayIndex(dayReadings[0].timeMs);
  return [dayIndex - 1, dayIndex, dayIndex + 1].flatMap((nearbyDayIndex) => {
    const day = repository.readings.readUtcDay(nearbyDayIndex);
    return [...day.readings, ...day.deletedReadings];
  });
}

/** Removes the `readings` that `storedReadings` has at the same wall-clock time in another zone. */
export function removeZoneShiftedReadings(
  readings: SensorReading[],
  storedReadings: readonly SensorReading[],
): SensorReading[] {
  if (storedReadings.length === 0) return readings;
  const readingsByOffset = groupItems(readings, ({ offsetMinutes }) => offsetMinutes);
  return [...readingsByOffset].flatMap(([offsetMinutes, offsetReadings]) => {
    const shiftedReadings = new ReadingSet();
    for (const stored of storedReadings) {
      if (stored.offsetMinutes !== offsetMinutes) shiftedReadings.add(convertToWallClock(stored));
    }
    return offsetReadings.filter((reading) => !shiftedReadings.has(convertToWallClock(reading)));
  });
}
