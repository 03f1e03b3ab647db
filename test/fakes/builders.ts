import type { CommonEntryFields, EntryOf, EntryType, EntryValues } from '@/domain/entries';
import { createGlucoseValue, type GlucoseFlag } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { MINUTE_MS } from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';

import { DEFAULT_TEST_TIME_MS } from './FakeClock';

const DEFAULT_VALUES: { [Type in EntryType]: EntryValues<Type> } = {
  meal: {
    type: 'meal',
    carbsG: 60,
    kcal: null,
    proteinG: null,
    fatG: null,
    foodId: null,
    foodName: null,
    isLowTreatment: false,
  },
  glucose: { type: 'glucose', glucose: createGlucoseValue(5.5), context: null },
  insulin: {
    type: 'insulin',
    units: 6,
    kind: 'bolus',
    insulinId: null,
    insulinName: null,
    insulinKind: null,
    mealId: null,
  },
  medication: {
    type: 'medication',
    medicationId: null,
    medicationName: 'Metformin',
    dose: 500,
    doseUnit: 'mg',
  },
  bloodPressure: { type: 'bloodPressure', systolic: 120, diastolic: 80 },
  weight: { type: 'weight', weightKg: 75 },
  heartRate: { type: 'heartRate', bpm: 65 },
  activity: { type: 'activity', activityMin: 30, steps: null },
  labA1c: { type: 'labA1c', percent: 7.4 },
  ketones: { type: 'ketones', ketonesMmol: 0.4 },
  note: { type: 'note' },
};

let entryCount = 0;

export function buildEntry<Type extends EntryType>(
  type: Type,
  overrides: Partial<EntryOf<Type>> = {},
): EntryOf<Type> {
  const commonFields: CommonEntryFields = {
    id: `entry-${++entryCount}`,
    timeMs: DEFAULT_TEST_TIME_MS,
    offsetMinutes: 0,
    note: '',
    source: 'manual',
    externalId: null,
    importId: null,
    updatedAtMs: DEFAULT_TEST_TIME_MS,
  };
  return { ...commonFields, ...DEFAULT_VALUES[type], ...overrides } as unknown as EntryOf<Type>;
}

export function buildReading(
  timeMs: number,
  valueMgdl: number,
  { flag, ...overrides }: Partial<SensorReading> & { flag?: GlucoseFlag } = {},
): SensorReading {
  return {
    timeMs,
    offsetMinutes: 0,
    glucose: createGlucoseValue(convertMgdlToMmol(valueMgdl), flag),
    trend: null,
    externalId: null,
    origin: 'test',
    ...overrides,
  };
}

/** One reading per element of `valuesMgdl`, `intervalMinutes` apart, with the last at `endMs`. */
export function buildReadings(
  endMs: number,
  valuesMgdl: readonly number[],
  intervalMinutes = 5,
): SensorReading[] {
  return valuesMgdl.map((valueMgdl, index) =>
    buildReading(endMs - (valuesMgdl.length - 1 - index) * intervalMinutes * MINUTE_MS, valueMgdl),
  );
}
