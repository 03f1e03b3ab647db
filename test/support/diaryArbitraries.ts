import fc from 'fast-check';

import { type Entry, type EntryType, type EntryValues, GLUCOSE_CONTEXTS } from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { TRENDS } from '@/domain/trend';
import { convertMgdlToMmol } from '@/domain/units';
import type { Services } from '@/services/services';

import { buildEntry } from '../fakes/builders';
import { DEFAULT_TEST_TIME_MS } from '../fakes/FakeClock';

const TEXT_PARTS = [
  'a',
  'é',
  '糖',
  '🍰',
  '1',
  '.',
  ',',
  ';',
  '"',
  "'",
  '\n',
  '\t',
  ' ',
  '=',
  '-',
  '@',
];

const text = fc.string({ unit: fc.constantFrom(...TEXT_PARTS), maxLength: 8 });
const name = text.filter((value) => value !== '');
const amount = fc.integer({ min: 0, max: 50_000 }).map((hundredths) => hundredths / 100);
const time = {
  timeMs: fc
    .integer({ min: 0, max: (4 * DAY_MS) / SECOND_MS })
    .map((seconds) => DEFAULT_TEST_TIME_MS - seconds * SECOND_MS),
  offsetMinutes: fc.constantFrom(0, 120, 345, -480),
};
const glucose = fc
  .tuple(
    fc.oneof(
      fc.integer({ min: 20, max: 600 }).map(convertMgdlToMmol),
      fc.integer({ min: 11, max: 333 }).map((tenths) => tenths / 10),
    ),
    fc.constantFrom('normal', 'belowRange', 'aboveRange'),
  )
  .map(([valueMmol, flag]) => createGlucoseValue(valueMmol, flag));

type FieldArbitraries<Values> = {
  [Field in Exclude<keyof Values, 'type'>]: fc.Arbitrary<Values[Field]>;
};

const ENTRY_FIELDS: { [Type in EntryType]: FieldArbitraries<EntryValues<Type>> } = {
  meal: {
    carbsG: amount,
    kcal: fc.option(amount),
    proteinG: fc.option(amount),
    fatG: fc.option(amount),
    foodId: fc.option(fc.uuid()),
    foodName: fc.option(name),
    isLowTreatment: fc.boolean(),
  },
  glucose: { glucose, context: fc.option(fc.constantFrom(...GLUCOSE_CONTEXTS)) },
  insulin: {
    units: fc.integer({ min: 1, max: 4000 }).map((steps) => steps / 40),
    kind: fc.constantFrom('bolus', 'basal', 'correction'),
    insulinId: fc.option(fc.uuid()),
    insulinName: fc.option(name),
    insulinKind: fc.option(fc.constantFrom('rapid', 'long', 'mixed')),
    mealId: fc.option(fc.uuid()),
  },
  medication: {
    medicationId: fc.option(fc.uuid()),
    medicationName: name,
    dose: fc.option(amount),
    doseUnit: text,
  },
  bloodPressure: { systolic: amount, diastolic: amount },
  weight: { weightKg: amount },
  heartRate: { bpm: amount },
  activity: { activityMin: fc.option(amount), steps: fc.option(fc.nat(50_000)) },
  labA1c: { percent: amount },
  ketones: { ketonesMmol: amount },
  note: {},
};

const entry: fc.Arbitrary<Entry> = fc.oneof(
  ...Object.entries(ENTRY_FIELDS).map(([type, fields]) =>
    fc
      .record({ ...fields, ...time, note: text })
      .map((values) => buildEntry(type as EntryType, values)),
  ),
);

const reading: fc.Arbitrary<SensorReading> = fc.record({
  ...time,
  glucose,
  trend: fc.option(fc.constantFrom(...TRENDS)),
  externalId: fc.option(fc.uuid()),
  origin: fc.constantFrom('Sensor', 'Companion app'),
});

export const entriesArbitrary = fc.array(entry, { minLength: 1, maxLength: 20, size: 'max' });

/** Records, each with what the user did to it afterwards. */
export const diaryArbitrary = fc.record({
  entries: fc.array(
    fc.tuple(entry, fc.constantFrom('keep', 'keep', 'delete', 'moveEarlier', 'moveLater')),
    { maxLength: 12 },
  ),
  readings: fc.array(fc.tuple(reading, fc.constantFrom('keep', 'keep', 'delete')), {
    maxLength: 12,
  }),
  medications: fc.array(fc.tuple(name, fc.constantFrom('keep', 'delete')), { maxLength: 3 }),
});

export type GeneratedDiary =
  typeof diaryArbitrary extends fc.Arbitrary<infer Diary> ? Diary : never;

export function storeGeneratedDiary(services: Services, generated: GeneratedDiary): void {
  const { diary, repository, medications } = services;
  for (const [newEntry, action] of generated.entries) {
    diary.addEntries([newEntry]);
    if (action === 'keep') continue;
    const timeMs = newEntry.timeMs + (action === 'moveEarlier' ? -DAY_MS : DAY_MS);
    const saved = action === 'delete' ? [] : [{ ...newEntry, timeMs }];
    diary.editEntries({ removed: [newEntry], saved });
  }
  for (const [newReading, action] of generated.readings) {
    const [storedReading] = repository.readings.addReadings([newReading]);
    if (storedReading && action === 'delete') diary.deleteReading(storedReading);
  }
  for (const [medicationName, action] of generated.medications) {
    const { id } = medications.saveItem({ name: medicationName, usualDose: 1, doseUnit: 'mg' });
    if (action === 'delete') medications.removeItem(id);
  }
}
