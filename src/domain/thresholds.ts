import { z } from 'zod';

import type { Formatter } from './formatter';
import { VERY_HIGH_ABOVE_MGDL, VERY_LOW_BELOW_MGDL } from './glucose';
import { createAmountSchema, createGlucoseRule } from './logging/amountRules';
import type { ProfileSettings } from './profile';
import { roundToMgdl } from './units';

const THRESHOLD_LIMITS_MGDL = {
  targetLowMmol: { min: VERY_LOW_BELOW_MGDL, max: 144 },
  targetHighMmol: { min: 90, max: VERY_HIGH_ABOVE_MGDL },
  alertLowMmol: { min: VERY_LOW_BELOW_MGDL, max: 144 },
  alertHighMmol: { min: 108, max: 400 },
};

type ThresholdName = keyof typeof THRESHOLD_LIMITS_MGDL;
export type Thresholds = Pick<ProfileSettings, ThresholdName>;
/** The typed text of each threshold, in the display unit. */
export type ThresholdTexts = Record<ThresholdName, string>;

// A low alert inside the target range is valid: people use it as an early warning.
const ORDER_RULES: { lower: ThresholdName; upper: ThresholdName; message: string }[] = [
  { lower: 'targetLowMmol', upper: 'targetHighMmol', message: 'Must be above the lower target' },
  { lower: 'alertLowMmol', upper: 'targetHighMmol', message: 'Must be above the low alert' },
  { lower: 'alertLowMmol', upper: 'alertHighMmol', message: 'Must be above the low alert' },
  { lower: 'targetLowMmol', upper: 'alertHighMmol', message: 'Must be above the lower target' },
];

export function formatThresholds(thresholds: Thresholds, formatter: Formatter): ThresholdTexts {
  return {
    targetLowMmol: formatter.formatGlucose(thresholds.targetLowMmol),
    targetHighMmol: formatter.formatGlucose(thresholds.targetHighMmol),
    alertLowMmol: formatter.formatGlucose(thresholds.alertLowMmol),
    alertHighMmol: formatter.formatGlucose(thresholds.alertHighMmol),
  };
}

/** Parses `ThresholdTexts`. A text that still shows its `stored` value keeps that exact value. */
export function createThresholdsSchema(stored: Thresholds, formatter: Formatter) {
  const createField = (name: ThresholdName) =>
    createAmountSchema(createGlucoseRule(formatter, THRESHOLD_LIMITS_MGDL[name]), stored[name]);
  return z
    .object({
      targetLowMmol: createField('targetLowMmol'),
      targetHighMmol: createField('targetHighMmol'),
      alertLowMmol: createField('alertLowMmol'),
      alertHighMmol: createField('alertHighMmol'),
    })
    .superRefine((thresholds, context) => {
      for (const { lower, upper, message } of ORDER_RULES) {
        if (roundToMgdl(thresholds[upper]) <= roundToMgdl(thresholds[lower])) {
          context.addIssue({ code: 'custom', path: [upper], message });
        }
      }
    });
}
