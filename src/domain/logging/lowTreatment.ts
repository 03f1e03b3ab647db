import { z } from 'zod';

import type { CurrentGlucose } from '../currentGlucose';
import { type Entry, type EntryOf, filterEntries } from '../entries';
import { classifyGlucose, type GlucoseValue, isLowRange } from '../glucose';
import { getTargetRange, type ProfileSettings } from '../profile';
import { MINUTE_MS } from '../time';
import { roundToMgdl } from '../units';
import { type AmountRules, createAmountSchema, formatOptionalInput } from './amountRules';

export type LowTreatment = NonNullable<ProfileSettings['lowTreatment']>;

/** How long a finger prick counts as current, and a treatment as part of the current low. */
export const LOW_WINDOW_MS = 30 * MINUTE_MS;

const DEFAULT_TREATMENT_NAME = 'Fast-acting carbs';

export interface CurrentLow {
  source: 'fingerPrick' | 'sensor';
  glucose: GlucoseValue;
  timeMs: number;
  lastTreatment: EntryOf<'meal'> | null;
}

/** Below the target, or below the low alert where the user has set that higher. */
function isLowValue(glucose: GlucoseValue, settings: ProfileSettings): boolean {
  const target = getTargetRange(settings);
  const lowMgdl = Math.max(target.lowMgdl, roundToMgdl(settings.alertLowMmol));
  return isLowRange(classifyGlucose(glucose, { ...target, lowMgdl }));
}

/**
 * Either source alone makes a low: a sensor lags behind a finger prick, and a normal finger prick
 * says nothing about a later fall. `recentEntries` are those of the last `LOW_WINDOW_MS`.
 */
export function findCurrentLow(
  sensorGlucose: CurrentGlucose | null,
  recentEntries: readonly Entry[],
  settings: ProfileSettings,
): CurrentLow | null {
  const meals = filterEntries(recentEntries, 'meal');
  const lastTreatment = meals.findLast((meal) => meal.isLowTreatment) ?? null;
  const reading = sensorGlucose?.isStale ? undefined : sensorGlucose?.reading;
  if (reading && isLowValue(reading.glucose, settings)) {
    return { source: 'sensor', glucose: reading.glucose, timeMs: reading.timeMs, lastTreatment };
  }
  const fingerPrick = filterEntries(recentEntries, 'glucose').at(-1);
  if (fingerPrick && isLowValue(fingerPrick.glucose, settings)) {
    const { glucose, timeMs } = fingerPrick;
    return { source: 'fingerPrick', glucose, timeMs, lastTreatment };
  }
  return null;
}

export function readLowTreatmentFields(rules: AmountRules, treatment: LowTreatment | null) {
  return {
    carbsG: formatOptionalInput(rules.treatmentCarbs, treatment?.carbsG),
    name: treatment?.name ?? '',
  };
}

export function createLowTreatmentSchema(rules: AmountRules) {
  return z.object({
    carbsG: createAmountSchema(rules.treatmentCarbs),
    name: z.string().transform((name) => name.trim() || DEFAULT_TREATMENT_NAME),
  });
}
