import type { GlucoseValue } from '../glucose';
import { MINUTE_MS } from '../time';
import {
  findSeriesIndex,
  getSeriesGlucose,
  getSeriesTimeMs,
  type GlucoseSeries,
  type GlucoseSources,
} from './series';

export const MEAL_RESPONSE_MINUTES = 180;
/** How far a reading may lie from the moment that it stands for. */
export const READING_TOLERANCE_MINUTES = 30;
/** A reading logged with a meal can carry a slightly later time. */
const SAME_MOMENT_MINUTES = 5;

function findNearestGlucose(series: GlucoseSeries, timeMs: number, maxMinutesAfter: number) {
  const nextIndex = findSeriesIndex(series, timeMs);
  const minutesAfter =
    nextIndex < series.length
      ? (getSeriesTimeMs(series, nextIndex) - timeMs) / MINUTE_MS
      : Infinity;
  const minutesBefore =
    nextIndex > 0 ? (timeMs - getSeriesTimeMs(series, nextIndex - 1)) / MINUTE_MS : Infinity;
  if (minutesAfter <= maxMinutesAfter && minutesAfter < minutesBefore) {
    return getSeriesGlucose(series, nextIndex);
  }
  return minutesBefore <= READING_TOLERANCE_MINUTES
    ? getSeriesGlucose(series, nextIndex - 1)
    : null;
}

/** The sensor reading nearest to the start of a meal, or else the nearest manual one. */
export function findGlucoseBeforeMeal(
  { sensor, manual }: GlucoseSources,
  mealTimeMs: number,
): GlucoseValue | null {
  return (
    findNearestGlucose(sensor, mealTimeMs, SAME_MOMENT_MINUTES) ??
    findNearestGlucose(manual, mealTimeMs, SAME_MOMENT_MINUTES)
  );
}

/** The sensor reading nearest to 3 hours after a meal, or else the nearest manual one. */
export function findGlucoseAfterMeal(
  { sensor, manual }: GlucoseSources,
  mealTimeMs: number,
): GlucoseValue | null {
  const timeMs = mealTimeMs + MEAL_RESPONSE_MINUTES * MINUTE_MS;
  return (
    findNearestGlucose(sensor, timeMs, READING_TOLERANCE_MINUTES) ??
    findNearestGlucose(manual, timeMs, READING_TOLERANCE_MINUTES)
  );
}
