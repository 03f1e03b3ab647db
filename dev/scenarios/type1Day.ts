import { createMealValues } from '@/domain/entries';

import {
  createDoseValues,
  createFingerPrickValues,
  createFoodValues,
  getEntryId,
  type PlannedEntry,
  roundToTenth,
} from './plannedEntries';
import { DayRandom, sampleNoise } from './random';
import * as catalog from './sampleCatalog';

/** A rise or fall that starts at `minute` and is largest `peakMinutes` later. */
export interface GlucoseEffect {
  minute: number;
  peakMinutes: number;
  amplitudeMgdl: number;
}

/** One day of a person with type 1 on injections. All minutes are wall-clock minutes of the day. */
export interface Type1Day {
  entries: PlannedEntry[];
  effects: GlucoseEffect[];
  low: { minute: number; nadirMgdl: number } | null;
  signalLoss: { startMinute: number; endMinute: number } | null;
}

const MEAL_SLOTS = [
  { key: 'breakfast', minute: 450, foods: catalog.BREAKFASTS, carbsPerUnit: 9 },
  { key: 'lunch', minute: 745, foods: catalog.LUNCHES, carbsPerUnit: 11 },
  { key: 'dinner', minute: 1130, foods: catalog.DINNERS, carbsPerUnit: 10 },
];
const LOW_MINUTES = [175, 175, 670, 1040];
const ACTIVITY_NOTES = ['Walk to the station', 'Cycled to work', 'Swimming', 'Run in the park'];
const DAY_NOTES = ['Started a new pen', 'Slept badly', 'Coffee at the café with friends'];

const LOW_INTERVAL_DAYS = 4;
const BELOW_RANGE_INTERVAL_DAYS = 31;
const SENSOR_CHANGE_INTERVAL_DAYS = 10;
const LAB_INTERVAL_DAYS = 84;

function addMeals(day: Type1Day, dayIndex: number, random: DayRandom) {
  for (const slot of MEAL_SLOTS) {
    const minute = slot.minute + random.drawInteger(-25, 35);
    const meal = createFoodValues(random.drawItem(slot.foods), random.drawItem([0.9, 1, 1, 1.2]));
    const units = Math.round((2 * meal.carbsG) / slot.carbsPerUnit) / 2;
    const mealId = getEntryId(dayIndex, slot.key);
    const bolus = createDoseValues(catalog.RAPID_INSULIN, 'bolus', units, mealId);
    day.entries.push(
      { key: slot.key, minute, values: meal },
      { key: `${slot.key}-bolus`, minute: minute - random.drawInteger(2, 12), values: bolus },
    );

    const isUnderestimated = random.drawBoolean(0.14);
    const amplitudeMgdl = meal.carbsG * (isUnderestimated ? 2.4 : random.drawBetween(0.6, 1.6));
    day.effects.push({
      minute: minute + 10,
      peakMinutes: random.drawInteger(50, 75),
      amplitudeMgdl,
    });
    if (isUnderestimated) {
      const values = createDoseValues(catalog.RAPID_INSULIN, 'correction', 1.5);
      day.entries.push({ key: `${slot.key}-correction`, minute: minute + 115, values });
    }
  }
  if (random.drawBoolean(0.5)) {
    const minute = random.drawInteger(920, 970);
    const snack = createFoodValues(random.drawItem(catalog.SNACKS));
    day.entries.push({ key: 'snack', minute, values: snack });
    day.effects.push({ minute: minute + 5, peakMinutes: 40, amplitudeMgdl: snack.carbsG * 1.8 });
  }
}

function addLow(day: Type1Day, dayIndex: number, random: DayRandom) {
  const isBelowRange = dayIndex % BELOW_RANGE_INTERVAL_DAYS === 0;
  if (!isBelowRange && dayIndex % LOW_INTERVAL_DAYS !== 0) return;
  const minute = random.drawItem(LOW_MINUTES) + random.drawInteger(-20, 20);
  const nadirMgdl = isBelowRange ? 35 : random.drawInteger(50, 63);
  const { name, carbsG } = catalog.LOW_TREATMENT;
  day.low = { minute, nadirMgdl };
  day.entries.push({
    key: 'low-treatment',
    minute: minute - 8,
    values: { ...createMealValues(carbsG), foodName: name, isLowTreatment: true },
  });
  day.effects.push({ minute: minute + 10, peakMinutes: 50, amplitudeMgdl: 25 });
  if (isBelowRange) {
    const values = createFingerPrickValues(2.6, null);
    day.entries.push({
      key: 'check',
      minute: minute - 3,
      values,
      note: 'Shaky, checked the sensor',
    });
  }
}

function addActivity(day: Type1Day, random: DayRandom) {
  if (!random.drawBoolean(0.55)) return;
  const minute = random.drawItem([600, 1050]) + random.drawInteger(0, 20);
  const activityMin = 5 * random.drawInteger(4, 10);
  const note = random.drawItem(ACTIVITY_NOTES);
  day.entries.push({
    key: 'activity',
    minute,
    note,
    values: { type: 'activity', activityMin, steps: null },
  });
  day.effects.push({ minute, peakMinutes: 45, amplitudeMgdl: -0.4 * activityMin });
}

function addOccasionalEntries({ entries }: Type1Day, dayIndex: number, random: DayRandom) {
  if (dayIndex % 7 === 3) {
    const weightKg = roundToTenth(68 + 1.2 * sampleNoise(dayIndex / 40, 5));
    entries.push({ key: 'weight', minute: 415, values: { type: 'weight', weightKg } });
  }
  if (dayIndex % LAB_INTERVAL_DAYS === 30) {
    const percent = roundToTenth(random.drawBetween(6.5, 7.2));
    entries.push({ key: 'lab', minute: 570, values: { type: 'labA1c', percent } });
  }
  if (dayIndex % 45 === 30) {
    const values = { type: 'ketones', ketonesMmol: 0.4 } as const;
    entries.push({ key: 'ketones', minute: 900, values, note: 'Head cold' });
  }
  if (random.drawBoolean(0.12)) {
    const note = random.drawItem(DAY_NOTES);
    entries.push({
      key: 'note',
      minute: random.drawInteger(480, 700),
      values: { type: 'note' },
      note,
    });
  }
}

function planSignalLoss(dayIndex: number, random: DayRandom): Type1Day['signalLoss'] {
  if (dayIndex % SENSOR_CHANGE_INTERVAL_DAYS === 7) return { startMinute: 1230, endMinute: 1350 };
  if (!random.drawBoolean(0.35)) return null;
  const startMinute = random.drawInteger(240, 360);
  return { startMinute, endMinute: startMinute + random.drawInteger(25, 50) };
}

export function planType1Day(dayIndex: number): Type1Day {
  const random = new DayRandom(dayIndex);
  const day: Type1Day = { entries: [], effects: [], low: null, signalLoss: null };
  addMeals(day, dayIndex, random);
  addLow(day, dayIndex, random);
  addActivity(day, random);
  addOccasionalEntries(day, dayIndex, random);
  day.entries.push({
    key: 'basal',
    minute: 1320 + random.drawInteger(-10, 20),
    values: createDoseValues(catalog.LONG_INSULIN, 'basal', 18),
  });
  day.signalLoss = planSignalLoss(dayIndex, random);
  return day;
}
