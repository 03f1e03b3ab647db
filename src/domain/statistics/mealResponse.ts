import { type Entry, type EntryOf, filterEntries } from '../entries';
import { getEffectiveMgdl, type GlucoseValue } from '../glucose';
import { MINUTE_MS, type TimeRange } from '../time';
import { calculateMedian, calculateSum } from './aggregates';
import {
  findGlucoseAfterMeal,
  findGlucoseBeforeMeal,
  MEAL_RESPONSE_MINUTES,
  READING_TOLERANCE_MINUTES,
} from './mealGlucose';
import { PAIRING_WINDOW_MS } from './ratio';
import {
  getSeriesGlucose,
  getSeriesTimeMs,
  type GlucoseSource,
  type GlucoseSources,
  selectSeriesRange,
} from './series';

export const MIN_FOOD_OCCURRENCE_COUNT = 3;
const MIN_SENSOR_COVERAGE = 0.7;
/** A manual reading sooner than this says little about the rise. */
const MIN_MANUAL_MINUTES = 45;

export interface ResponsePoint {
  /** Since the meal; negative before it. */
  minutes: number;
  glucose: GlucoseValue;
}

export interface MealResponse {
  meal: EntryOf<'meal'>;
  source: GlucoseSource;
  /** From 30 minutes before the meal to 3 hours after it. */
  points: ResponsePoint[];
  before: GlucoseValue | null;
  after: GlucoseValue | null;
  /** The highest reading after the meal. */
  peak: ResponsePoint;
  /** `peak` minus `before`; null when the readings cover too little of the 3 hours. */
  riseMgdl: number | null;
  /** Bolus and correction doses within 30 minutes of the meal; null when none was logged. */
  doseUnits: number | null;
}

export interface FoodResponse {
  /** The meals whose rise is known, newest first. */
  responses: MealResponse[];
  /** The median rise; null with fewer than 3 responses. */
  typicalRiseMgdl: number | null;
}

/** The readings and entries that `calculateMealResponse` needs. */
export function getMealResponseRange(mealTimeMs: number): TimeRange {
  return {
    startMs: mealTimeMs - READING_TOLERANCE_MINUTES * MINUTE_MS,
    endMs: mealTimeMs + (MEAL_RESPONSE_MINUTES + READING_TOLERANCE_MINUTES) * MINUTE_MS + 1,
  };
}

function sumMealDoses(entries: readonly Entry[], mealTimeMs: number): number | null {
  const doses = filterEntries(entries, 'insulin').filter(
    (dose) => dose.kind !== 'basal' && Math.abs(dose.timeMs - mealTimeMs) <= PAIRING_WINDOW_MS,
  );
  return doses.length === 0 ? null : calculateSum(doses.map((dose) => dose.units));
}

/** Returns null when no reading follows `meal` within 3 hours. */
export function calculateMealResponse(
  meal: EntryOf<'meal'>,
  sources: GlucoseSources,
  entries: readonly Entry[],
): MealResponse | null {
  const endMs = meal.timeMs + MEAL_RESPONSE_MINUTES * MINUTE_MS + 1;
  const sensorAfterMeal = selectSeriesRange(sources.sensor, { startMs: meal.timeMs + 1, endMs });
  const source = sensorAfterMeal.length > 0 ? 'sensor' : 'manual';
  const series = selectSeriesRange(sources[source], {
    ...getMealResponseRange(meal.timeMs),
    endMs,
  });
  const points = Array.from({ length: series.length }, (_, index) => ({
    minutes: (getSeriesTimeMs(series, index) - meal.timeMs) / MINUTE_MS,
    glucose: getSeriesGlucose(series, index),
  }));
  const laterPoints = points.filter((point) => point.minutes > 0);
  if (laterPoints.length === 0) return null;

  const peak = laterPoints.reduce((highest, point) =>
    getEffectiveMgdl(point.glucose) > getEffectiveMgdl(highest.glucose) ? point : highest,
  );
  const isCovered =
    source === 'sensor'
      ? calculateSum([...sensorAfterMeal.weights]) / 60 >=
        MIN_SENSOR_COVERAGE * MEAL_RESPONSE_MINUTES
      : laterPoints.some((point) => point.minutes >= MIN_MANUAL_MINUTES);
  const before = findGlucoseBeforeMeal(sources, meal.timeMs);
  return {
    meal,
    source,
    points,
    peak,
    before,
    after: findGlucoseAfterMeal(sources, meal.timeMs),
    riseMgdl:
      isCovered && before !== null
        ? getEffectiveMgdl(peak.glucose) - getEffectiveMgdl(before)
        : null,
    doseUnits: sumMealDoses(entries, meal.timeMs),
  };
}

/** Every element of `responses` has a `riseMgdl`. */
export function summarizeFoodResponses(responses: MealResponse[]): FoodResponse {
  const risesMgdl = responses.map((response) => response.riseMgdl!);
  const hasEnoughMeals = responses.length >= MIN_FOOD_OCCURRENCE_COUNT;
  return { responses, typicalRiseMgdl: hasEnoughMeals ? calculateMedian(risesMgdl) : null };
}
