import type { CatalogItem, Food, Insulin, Medication } from '@/domain/catalog';
import type { Entry } from '@/domain/entries';
import { DEFAULT_PROFILE_SETTINGS, type ProfileSettings } from '@/domain/profile';
import type { SensorReading } from '@/domain/readings';
import { createZonedTime, DAY_MS, getLocalDayIndex, type TimeZone } from '@/domain/time';
import {
  FOODS_DOCUMENT,
  INSULINS_DOCUMENT,
  MEDICATIONS_DOCUMENT,
  PROFILE_DOCUMENT,
} from '@/storage/documents';
import type { Repository } from '@/storage/repository';

import { GlucoseModel } from './glucoseModel';
import { type PlannedEntry, resolvePlannedEntries } from './plannedEntries';
import * as catalog from './sampleCatalog';
import { SPARSE_TODAY, SPARSE_YESTERDAY } from './sparseDays';
import { planType1Day } from './type1Day';
import { planType2Day } from './type2Day';

export interface SampleDiary {
  settings: ProfileSettings;
  insulins: Insulin[];
  foods: Food[];
  medications: Medication[];
  entries: Entry[];
  readings: SensorReading[];
}

/** The history ends at `nowMs` and starts `dayCount` days earlier. */
export interface SamplePeriod {
  nowMs: number;
  timeZone: TimeZone;
  dayCount: number;
}

export const EMPTY_DIARY: SampleDiary = {
  settings: DEFAULT_PROFILE_SETTINGS,
  insulins: [],
  foods: [],
  medications: [],
  entries: [],
  readings: [],
};

function generateEntries(
  { nowMs, timeZone, dayCount }: SamplePeriod,
  planDay: (dayIndex: number, todayIndex: number) => PlannedEntry[],
): Entry[] {
  const todayIndex = getLocalDayIndex(createZonedTime(nowMs, timeZone));
  const entries: Entry[] = [];
  for (let dayIndex = todayIndex - dayCount; dayIndex <= todayIndex; dayIndex++) {
    entries.push(...resolvePlannedEntries(planDay(dayIndex, todayIndex), dayIndex, timeZone));
  }
  return entries.filter(({ timeMs }) => timeMs > nowMs - dayCount * DAY_MS && timeMs <= nowMs);
}

export function generateType1Diary(period: SamplePeriod, intervalMinutes = 5): SampleDiary {
  const { nowMs, timeZone, dayCount } = period;
  const range = { startMs: nowMs - dayCount * DAY_MS + 1, endMs: nowMs + 1 };
  return {
    ...EMPTY_DIARY,
    settings: { ...DEFAULT_PROFILE_SETTINGS, lowTreatment: catalog.LOW_TREATMENT },
    insulins: [catalog.RAPID_INSULIN, catalog.LONG_INSULIN],
    foods: catalog.FOODS,
    entries: generateEntries(period, (dayIndex) => planType1Day(dayIndex).entries),
    readings: new GlucoseModel(timeZone).listReadings(range, intervalMinutes),
  };
}

export function generateType2Diary(period: SamplePeriod): SampleDiary {
  return {
    ...EMPTY_DIARY,
    settings: { ...DEFAULT_PROFILE_SETTINGS, diabetesType: 2, usesInsulin: false },
    foods: catalog.FOODS,
    medications: [catalog.METFORMIN, catalog.RAMIPRIL],
    entries: generateEntries(period, planType2Day),
  };
}

export function generateSparseDiary(nowMs: number, timeZone: TimeZone): SampleDiary {
  return {
    ...EMPTY_DIARY,
    insulins: [catalog.RAPID_INSULIN, catalog.LONG_INSULIN],
    foods: catalog.BREAKFASTS.slice(0, 1),
    entries: generateEntries({ nowMs, timeZone, dayCount: 2 }, (dayIndex, todayIndex) => {
      if (dayIndex === todayIndex) return SPARSE_TODAY;
      return dayIndex === todayIndex - 1 ? SPARSE_YESTERDAY : [];
    }),
  };
}

function createCatalog<Item extends CatalogItem>(items: Item[]) {
  return { items, deletedIds: [] };
}

/** Writes `diary` into an empty `repository`, as if onboarding had ended before its first record. */
export function storeSampleDiary(repository: Repository, diary: SampleDiary, nowMs: number) {
  const createdAtMs = Math.min(
    diary.entries[0]?.timeMs ?? nowMs,
    diary.readings[0]?.timeMs ?? nowMs,
  );
  repository.openDocument(INSULINS_DOCUMENT).write(createCatalog(diary.insulins));
  repository.openDocument(FOODS_DOCUMENT).write(createCatalog(diary.foods));
  repository.openDocument(MEDICATIONS_DOCUMENT).write(createCatalog(diary.medications));
  repository.entries.applyChanges({ saved: diary.entries });
  repository.readings.addReadings(diary.readings);
  repository
    .openDocument(PROFILE_DOCUMENT)
    .write({ ...diary.settings, id: 'sample-profile', createdAtMs, updatedAtMs: createdAtMs });
}
