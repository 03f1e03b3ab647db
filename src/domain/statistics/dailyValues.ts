import { type Entry, type EntryOf, type EntryType, filterEntries } from '../entries';
import { type HealthDay, mergeActivity } from '../health';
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

function createDailySeries(days: readonly DailyValue[]): DailySeries {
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
    insulinUnits: aggregateByDay(doses, (dose) => dose.units, calculateSum),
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
    carbsG: aggregateByDay(meals, (meal) => meal.carbsG, calculateSum),
    kcal: aggregateByDay(meals, (meal) => meal.kcal, calculateSum),
    proteinG: aggregateByDay(meals, (meal) => meal.proteinG, calculateSum),
    fatG: aggregateByDay(meals, (meal) => meal.fatG, calculateSum),
  };
}

function mergeHealthDays(
  logged: DailySeries,
  healthDays: readonly HealthDay[],
  key: Exclude<keyof HealthDay, 'dayIndex'>,
  mergeValues: (storeValue: number | null, loggedValue: number | null) => number | null,
): DailySeries {
  const valuesByDay = new Map(logged.days.map(({ dayIndex, value }) => [dayIndex, value]));
  for (const healthDay of healthDays) {
    const value = mergeValues(healthDay[key], valuesByDay.get(healthDay.dayIndex) ?? null);
    if (value !== null) valuesByDay.set(healthDay.dayIndex, value);
  }
  return createDailySeries(Array.from(valuesByDay, ([dayIndex, value]) => ({ dayIndex, value })));
}

/** Daily means of measurements and daily totals of activity, from entries and the health store. */
export function calculateVitals(entries: readonly Entry[], healthDays: readonly HealthDay[]) {
  const weights = filterEntries(entries, 'weight');
  const pressures = filterEntries(entries, 'bloodPressure');
  const activities = filterEntries(entries, 'activity');
  const bpm = aggregateByDay(
    filterEntries(entries, 'heartRate'),
    (entry) => entry.bpm,
    calculateMean,
  );
  const activityMin = aggregateByDay(activities, (entry) => entry.activityMin, calculateSum);
  const steps = aggregateByDay(activities, (entry) => entry.steps, calculateSum);
  return {
    weightKg: aggregateByDay(weights, (entry) => entry.weightKg, calculateMean),
    systolic: aggregateByDay(pressures, (entry) => entry.systolic, calculateMean),
    diastolic: aggregateByDay(pressures, (entry) => entry.diastolic, calculateMean),
    bpm: mergeHealthDays(bpm, healthDays, 'averageBpm', (stored, logged) => logged ?? stored),
    activityMin: mergeHealthDays(activityMin, healthDays, 'activityMinutes', mergeActivity),
    steps: mergeHealthDays(steps, healthDays, 'steps', mergeActivity),
  };
}

export type Intake = ReturnType<typeof calculateIntake>;
export type Vitals = ReturnType<typeof calculateVitals>;
