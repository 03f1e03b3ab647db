import {
  createDoseValues,
  createFingerPrickValues,
  createFoodValues,
  type PlannedEntry,
} from './plannedEntries';
import { BREAKFASTS, LONG_INSULIN, RAPID_INSULIN } from './sampleCatalog';

/** The first two days of a new diary. */

export const SPARSE_YESTERDAY: PlannedEntry[] = [
  { key: 'glucose', minute: 1110, values: createFingerPrickValues(7.8, 'beforeMeal') },
  { key: 'basal', minute: 1320, values: createDoseValues(LONG_INSULIN, 'basal', 18) },
];

export const SPARSE_TODAY: PlannedEntry[] = [
  { key: 'glucose', minute: 440, values: createFingerPrickValues(6.2, 'fasting') },
  { key: 'bolus', minute: 450, values: createDoseValues(RAPID_INSULIN, 'bolus', 5) },
  { key: 'breakfast', minute: 456, values: createFoodValues(BREAKFASTS[0]!) },
];
