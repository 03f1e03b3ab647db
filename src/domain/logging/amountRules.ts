import { z } from 'zod';

import { normalizeDecimalText, parseDecimal } from '../decimal';
import type { Formatter } from '../formatter';
import {
  convertFromA1cPercent,
  convertFromKg,
  convertMgdlToMmol,
  convertToA1cPercent,
  convertToKg,
  convertToMmol,
  roundToMgdl,
} from '../units';

/** The limits of one manually entered amount, and its conversion to the stored unit. */
export interface AmountRule {
  /** Shown for empty, malformed and out-of-range text. */
  message: string;
  /** Converts a typed number to the stored unit. Returns null if it is outside the limits. */
  convertInput(typedValue: number): number | null;
  /** Returns a message if a number within the limits has more decimals than are displayed. */
  checkDecimals?(typedValue: number): string | undefined;
  formatInput(storedValue: number): string;
}

interface Limits {
  min: number;
  max: number;
  unit: string;
  step?: number;
  /** The decimals that a field shows of a stored value. */
  fractionDigits?: number;
}

// 1.0 and 33.3 mmol/L. 18 mg/dL is 0.999 and 600 is 33.304; both are valid as integers.
const GLUCOSE_LIMITS_MGDL = { min: 18, max: 600 };
const WEIGHT_LIMITS_KG = { min: 2, max: 300 };
const A1C_LIMITS_PERCENT = { min: 3, max: 20 };

function createRangeRule(formatter: Formatter, limits: Limits): AmountRule {
  const { min, max, unit, step, fractionDigits } = limits;
  // Without digit grouping, so that each limit is accepted as the message writes it.
  const formatLimit = (limit: number) => formatter.formatInput(limit);
  const rangeText = `between ${formatLimit(min)} and ${formatLimit(max)} ${unit}`.trim();
  const stepText = step && step !== 1 ? `, in steps of ${formatLimit(step)}` : '';
  return {
    message: `Enter a ${step === 1 ? 'whole number' : 'value'} ${rangeText}${stepText}`,
    convertInput: (value) =>
      value >= min && value <= max && (!step || Number.isInteger(value / step)) ? value : null,
    formatInput: (value) => formatter.formatInput(value, fractionDigits),
  };
}

export function createGlucoseRule(
  formatter: Formatter,
  limitsMgdl: { min: number; max: number },
): AmountRule {
  const { unit } = formatter.units;
  const minText = formatter.formatGlucose(convertMgdlToMmol(limitsMgdl.min));
  const maxText = formatter.formatGlucose(convertMgdlToMmol(limitsMgdl.max));
  const noun = unit === 'mgdl' ? 'whole number' : 'value';
  return {
    message: `Enter a ${noun} between ${minText} and ${maxText} ${formatter.glucoseUnitLabel}`,
    convertInput(value) {
      if (unit === 'mgdl' && !Number.isInteger(value)) return null;
      const valueMmol = convertToMmol(value, unit);
      const valueMgdl = roundToMgdl(valueMmol);
      return valueMgdl >= limitsMgdl.min && valueMgdl <= limitsMgdl.max ? valueMmol : null;
    },
    checkDecimals: (value) =>
      value === Number(value.toFixed(1)) ? undefined : 'Use at most one decimal',
    formatInput: (valueMmol) => formatter.formatGlucose(valueMmol),
  };
}

interface DisplayUnit {
  label: string;
  fractionDigits: number;
  convertToStored(value: number): number;
  convertFromStored(storedValue: number): number;
}

/** Rounds the converted limits inwards, so that both numbers in the message are accepted. */
function createConvertedRule(
  formatter: Formatter,
  storedLimits: { min: number; max: number },
  { label, fractionDigits, convertToStored, convertFromStored }: DisplayUnit,
): AmountRule {
  const scale = 10 ** fractionDigits;
  const rangeRule = createRangeRule(formatter, {
    min: Math.ceil(convertFromStored(storedLimits.min) * scale) / scale,
    max: Math.floor(convertFromStored(storedLimits.max) * scale) / scale,
    unit: label,
  });
  return {
    message: rangeRule.message,
    convertInput: (value) =>
      rangeRule.convertInput(value) === null ? null : convertToStored(value),
    formatInput: (value) => formatter.formatInput(convertFromStored(value), fractionDigits),
  };
}

/** Every limit of manual entry, in the user's units. */
export function createAmountRules(formatter: Formatter) {
  const { weightUnit, a1cUnit } = formatter.units;
  const createRule = (limits: Limits) => createRangeRule(formatter, limits);
  return {
    glucose: createGlucoseRule(formatter, GLUCOSE_LIMITS_MGDL),
    insulin: createRule({ min: 0.5, max: 100, unit: 'units', step: 0.5 }),
    pumpInsulin: createRule({ min: 0.01, max: 100, unit: 'units' }),
    carbs: createRule({ min: 0, max: 500, unit: 'g' }),
    treatmentCarbs: createRule({ min: 1, max: 100, unit: 'g' }),
    portion: createRule({ min: 1, max: 2000, unit: 'g' }),
    energy: createRule({ min: 0, max: 5000, unit: 'kcal' }),
    nutrient: createRule({ min: 0, max: 500, unit: 'g' }),
    energyPer100G: createRule({ min: 0, max: 900, unit: 'kcal', fractionDigits: 1 }),
    nutrientPer100G: createRule({ min: 0, max: 100, unit: 'g', fractionDigits: 1 }),
    medicationDose: createRule({ min: 0.001, max: 100_000, unit: '' }),
    systolic: createRule({ min: 60, max: 260, unit: 'mmHg', step: 1 }),
    diastolic: createRule({ min: 30, max: 160, unit: 'mmHg', step: 1 }),
    heartRate: createRule({ min: 25, max: 250, unit: 'bpm', step: 1 }),
    duration: createRule({ min: 1, max: 1440, unit: 'minutes', step: 1 }),
    steps: createRule({ min: 1, max: 100_000, unit: '', step: 1 }),
    ketones: createRule({ min: 0, max: 10, unit: 'mmol/L' }),
    weight: createConvertedRule(formatter, WEIGHT_LIMITS_KG, {
      label: formatter.weightUnitLabel,
      fractionDigits: 1,
      convertToStored: (value) => convertToKg(value, weightUnit),
      convertFromStored: (weightKg) => convertFromKg(weightKg, weightUnit),
    }),
    a1c: createConvertedRule(formatter, A1C_LIMITS_PERCENT, {
      label: formatter.a1cUnitLabel,
      fractionDigits: a1cUnit === 'percent' ? 1 : 0,
      convertToStored: (value) => convertToA1cPercent(value, a1cUnit),
      convertFromStored: (percent) => convertFromA1cPercent(percent, a1cUnit),
    }),
  };
}

export type AmountRules = ReturnType<typeof createAmountRules>;

export function formatOptionalInput(rule: AmountRule, storedValue?: number | null): string {
  return storedValue == null ? '' : rule.formatInput(storedValue);
}

// Both separators are decimal separators here, so "1,000" mg would be stored as 1 mg.
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses the text of a required amount. Text that still shows `storedValue` yields exactly that
 * value, without the limits: an edit neither rounds nor rejects an amount that it leaves alone.
 */
export function createAmountSchema(rule: AmountRule, storedValue?: number | null) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      function rejectText(message: string) {
        context.addIssue(message);
        return z.NEVER;
      }

      if (storedValue != null && text === rule.formatInput(storedValue)) return storedValue;
      if (GROUPED_THOUSANDS_PATTERN.test(normalizeDecimalText(text))) {
        return rejectText('Leave out the thousands separator, or use fewer decimals');
      }
      const typedValue = parseDecimal(text);
      const value = typedValue === null ? null : rule.convertInput(typedValue);
      if (typedValue === null || value === null) return rejectText(rule.message);
      const decimalsMessage = rule.checkDecimals?.(typedValue);
      return decimalsMessage ? rejectText(decimalsMessage) : value;
    });
}

/** Like `createAmountSchema`, but empty text yields null. */
export function createOptionalAmountSchema(rule: AmountRule, storedValue?: number | null) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createAmountSchema(rule, storedValue).nullable());
}
