import type { Food, Insulin, Medication } from '@/domain/catalog';
import {
  createMealValues,
  type DoseKind,
  type Entry,
  type EntryValues,
  type GlucoseContext,
} from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import { DAY_MS, MINUTE_MS, resolveLocalTime, type TimeZone, type ZonedTime } from '@/domain/time';

/** An entry at a wall-clock minute of a day. `key` is unique within the day. */
export interface PlannedEntry {
  key: string;
  minute: number;
  values: EntryValues;
  note?: string;
}

export function getEntryId(dayIndex: number, key: string): string {
  return `sample-${dayIndex}-${key}`;
}

export function createSampleEntry(id: string, time: ZonedTime, values: EntryValues, note = '') {
  const entry: Entry = {
    ...values,
    ...time,
    id,
    note,
    source: 'manual',
    externalId: null,
    importId: null,
    updatedAtMs: time.timeMs,
  };
  return entry;
}

export function resolvePlannedEntries(
  plannedEntries: readonly PlannedEntry[],
  dayIndex: number,
  timeZone: TimeZone,
): Entry[] {
  return plannedEntries.map(({ key, minute, values, note }) => {
    const time = resolveLocalTime(dayIndex * DAY_MS + minute * MINUTE_MS, timeZone);
    return createSampleEntry(getEntryId(dayIndex, key), time, values, note);
  });
}

export function createFoodValues(food: Food, portionScale = 1): EntryValues<'meal'> {
  const scaleToPortion = (per100G: number) =>
    Math.round((per100G * food.portionG * portionScale) / 100);
  return {
    ...createMealValues(scaleToPortion(food.carbsPer100G)),
    kcal: food.kcalPer100G && scaleToPortion(food.kcalPer100G),
    proteinG: food.proteinPer100G && scaleToPortion(food.proteinPer100G),
    fatG: food.fatPer100G && scaleToPortion(food.fatPer100G),
    foodId: food.id,
    foodName: food.name,
  };
}

export function createDoseValues(
  insulin: Insulin,
  kind: DoseKind,
  units: number,
  mealId: string | null = null,
): EntryValues<'insulin'> {
  return {
    type: 'insulin',
    kind,
    units,
    mealId,
    insulinId: insulin.id,
    insulinName: insulin.name,
    insulinKind: insulin.kind,
  };
}

export function createMedicationValues(medication: Medication): EntryValues<'medication'> {
  return {
    type: 'medication',
    medicationId: medication.id,
    medicationName: medication.name,
    dose: medication.usualDose,
    doseUnit: medication.doseUnit,
  };
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function createFingerPrickValues(
  valueMmol: number,
  context: GlucoseContext | null,
): EntryValues<'glucose'> {
  return { type: 'glucose', glucose: createGlucoseValue(roundToTenth(valueMmol)), context };
}
