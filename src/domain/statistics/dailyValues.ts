import { type Entry, type EntryOf, type EntryType, filterEntries } from '../entries';
import { getLocalDayIndex } from '../time';
import { calculateMean, calculateSum, groupItems } from './aggregates';

export interface DailyValue {
  dayIndex: number;
  value: number;
}

/** One value for each local date that has an entry with that value. */
export interface DailySeries {
  /** Ascending by date. */
  days: DailyValue[];
  /** The mean over `days`; null when there are none. */
  mean: number | null;
}

export function createDailySeries(days: readonly DailyValue[]): DailySeries {
  return {
    days: [...days].sort((first, second) => first.dayIndex - second.dayIndex),
    mean: calculateMean(days.map((day) => day.value)),
  };
}

function aggregateByDay<Type extends EntryType>(
  entries: readonly EntryOf<Type>[],
  getValue: (entry: EntryOf<Type>) => number | null,
  aggregate: (values: number[]) => number | null,
): DailySeries {
  const measuredEntries = entries.filter((entry) => getValue(entry) !== null);
  return createDailySeries(
    Array.from(groupItems(measuredEntries, getLocalDayIndex), ([dayIndex, dayEntries]) => ({
      dayIndex,
      value: aggregate(dayEntries.map((entry) => getValue(entry)!))!,
    })),
  );
}

/** Daily totals of insulin and food. Bolus includes corrections; carbohydrates, low treatments. */
export function calculateIntake(entries: readonly Entry[]) {
  const doses = filterEntries(entries, 'insulin');
  const meals = filterEntries(entries, 'meal');
  return {
    bolusUnits: aggregateByDay(
      doses,
      (dose) => (dose.kind === 'basal' ? null : dose.units),
      calculateSum,
    ),
    basalUnits: aggregateByDay(
      doses,
      (dose) => (dose.kind === 'basal' ? dose.units : null),
      calculateSum,
    ),
    insulinUnits: aggregateByDay(doses, (dose) => dose.units, calculateSum),
    carbsG: aggregateByDay(meals, (meal) => meal.carbsG, calculateSum),
    kcal: aggregateByDay(meals, (meal) => meal.kcal, calculateSum),
    proteinG: aggregateByDay(meals, (meal) => meal.proteinG, calculateSum),
    fatG: aggregateByDay(meals, (meal) => meal.fatG, calculateSum),
  };
}

/** Daily means of measurements, and daily totals of activity. */
export function calculateVitals(entries: readonly Entry[]) {
  const pressures = filterEntries(entries, 'bloodPressure');
  const activities = filterEntries(entries, 'activity');
  return {
    weightKg: aggregateByDay(
      filterEntries(entries, 'weight'),
      (entry) => entry.weightKg,
      calculateMean,
    ),
    systolic: aggregateByDay(pressures, (entry) => entry.systolic, calculateMean),
    diastolic: aggregateByDay(pressures, (entry) => entry.diastolic, calculateMean),
    bpm: aggregateByDay(filterEntries(entries, 'heartRate'), (entry) => entry.bpm, calculateMean),
    activityMin: aggregateByDay(activities, (entry) => entry.activityMin, calculateSum),
    steps: aggregateByDay(activities, (entry) => entry.steps, calculateSum),
  };
}

export type Intake = ReturnType<typeof calculateIntake>;
export type Vitals = ReturnType<typeof calculateVitals>;
