import { z } from 'zod';

import { parseDecimal } from './decimal';
import type { Formatter } from './formatter';
import { VERY_HIGH_ABOVE_MGDL, VERY_LOW_BELOW_MGDL } from './glucose';
import type { ProfileSettings } from './profile';
import { convertMgdlToMmol, convertToMmol, roundToMgdl } from './units';

const THRESHOLD_LIMITS_MGDL = {
  targetLowMmol: { minimum: VERY_LOW_BELOW_MGDL, maximum: 144 },
  targetHighMmol: { minimum: 90, maximum: VERY_HIGH_ABOVE_MGDL },
  alertLowMmol: { minimum: VERY_LOW_BELOW_MGDL, maximum: 144 },
  alertHighMmol: { minimum: 108, maximum: 400 },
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

function createThresholdSchema(name: ThresholdName, storedMmol: number, formatter: Formatter) {
  const { unit } = formatter.units;
  const { minimum, maximum } = THRESHOLD_LIMITS_MGDL[name];
  const formatLimit = (limitMgdl: number) => formatter.formatGlucose(convertMgdlToMmol(limitMgdl));
  const rangeMessage = `Enter a value between ${formatLimit(minimum)} and ${formatLimit(maximum)}`;

  return z.string().transform((text, context) => {
    function rejectText(message: string) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const value = parseDecimal(text);
    if (value === null) return rejectText(rangeMessage);
    // The displayed text is rounded: parsing it back would turn 100 mg/dL (5.6) into 101 mg/dL.
    if (value === parseDecimal(formatter.formatGlucose(storedMmol))) return storedMmol;

    const valueMmol = convertToMmol(value, unit);
    const valueMgdl = roundToMgdl(valueMmol);
    if (valueMgdl < minimum || valueMgdl > maximum) return rejectText(rangeMessage);
    if (value !== parseDecimal(formatter.formatGlucose(valueMmol))) {
      return rejectText(unit === 'mmol' ? 'Use at most one decimal' : 'Enter a whole number');
    }
    return valueMmol;
  });
}

/** Parses `ThresholdTexts`. A text that still shows its `stored` value keeps that exact value. */
export function createThresholdsSchema(stored: Thresholds, formatter: Formatter) {
  const createField = (name: ThresholdName) => createThresholdSchema(name, stored[name], formatter);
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
