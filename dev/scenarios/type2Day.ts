import type { GlucoseContext } from '@/domain/entries';

import {
  createFingerPrickValues,
  createFoodValues,
  createMedicationValues,
  type PlannedEntry,
  roundToTenth,
} from './plannedEntries';
import { DayRandom, sampleNoise } from './random';
import * as catalog from './sampleCatalog';

const FINGER_PRICKS: {
  context: GlucoseContext;
  minute: number;
  meanMmol: number;
  probability: number;
}[] = [
  { context: 'fasting', minute: 420, meanMmol: 6.9, probability: 0.95 },
  { context: 'beforeMeal', minute: 725, meanMmol: 6.5, probability: 0.6 },
  { context: 'afterMeal', minute: 1250, meanMmol: 9.6, probability: 0.7 },
  { context: 'bedtime', minute: 1355, meanMmol: 8, probability: 0.4 },
];

const MEAL_SLOTS = [
  { key: 'breakfast', minute: 460, foods: catalog.BREAKFASTS },
  { key: 'lunch', minute: 755, foods: catalog.LUNCHES },
  { key: 'dinner', minute: 1130, foods: catalog.DINNERS },
];

const MEDICATION_SLOTS = [
  { key: 'metformin-morning', minute: 472, medication: catalog.METFORMIN },
  { key: 'ramipril', minute: 473, medication: catalog.RAMIPRIL },
  { key: 'metformin-evening', minute: 1142, medication: catalog.METFORMIN },
];

const LAB_INTERVAL_DAYS = 84;

function planVitals(dayIndex: number, random: DayRandom): PlannedEntry[] {
  const entries: PlannedEntry[] = [];
  if (dayIndex % 2 === 0) {
    const weightKg = roundToTenth(
      88 + 2 * sampleNoise(dayIndex / 60, 6) + random.drawBetween(0, 0.5),
    );
    entries.push({ key: 'weight', minute: 405, values: { type: 'weight', weightKg } });
  }
  if (dayIndex % 3 === 0) {
    const [systolic, diastolic] = [random.drawInteger(122, 142), random.drawInteger(76, 88)];
    const bpm = random.drawInteger(64, 78);
    entries.push(
      { key: 'pressure', minute: 540, values: { type: 'bloodPressure', systolic, diastolic } },
      { key: 'pulse', minute: 541, values: { type: 'heartRate', bpm } },
    );
  }
  if (dayIndex % LAB_INTERVAL_DAYS === 50) {
    const percent = roundToTenth(random.drawBetween(6.9, 7.5));
    entries.push({ key: 'lab', minute: 570, values: { type: 'labA1c', percent } });
  }
  return entries;
}

/** One day of a person with type 2 who takes tablets and uses a meter. */
export function planType2Day(dayIndex: number): PlannedEntry[] {
  const random = new DayRandom(dayIndex);
  const delayMinutes = random.drawInteger(-15, 25);
  const entries = planVitals(dayIndex, random);

  for (const { context, minute, meanMmol, probability } of FINGER_PRICKS) {
    if (!random.drawBoolean(probability)) continue;
    const scale = 1 + 0.1 * sampleNoise(dayIndex / 9, 7) + random.drawBetween(-0.16, 0.16);
    entries.push({
      key: context,
      minute,
      values: createFingerPrickValues(meanMmol * scale, context),
    });
  }
  for (const { key, minute, foods } of MEAL_SLOTS) {
    if (!random.drawBoolean(0.8)) continue;
    entries.push({ key, minute, values: createFoodValues(random.drawItem(foods)) });
  }
  for (const { key, minute, medication } of MEDICATION_SLOTS) {
    entries.push({ key, minute, values: createMedicationValues(medication) });
  }
  if (random.drawBoolean(0.6)) {
    const values = {
      type: 'activity',
      activityMin: 5 * random.drawInteger(4, 9),
      steps: null,
    } as const;
    entries.push({ key: 'activity', minute: 620, values, note: 'Walked the dog' });
  }
  return entries.map((entry) => ({ ...entry, minute: entry.minute + delayMinutes }));
}
