import { z } from 'zod';

import { roundToMgdl } from './units';

export const glucoseValueSchema = z.discriminatedUnion('flag', [
  z.object({
    flag: z.literal('normal'),
    valueMmol: z.number().positive(),
    rangeLimitMmol: z.null(),
  }),
  z.object({
    flag: z.enum(['belowRange', 'aboveRange']),
    valueMmol: z.null(),
    rangeLimitMmol: z.number().positive(),
  }),
]);

/** A measured value, or the device's limit when glucose is outside its measurement range. */
export type GlucoseValue = z.infer<typeof glucoseValueSchema>;
export type GlucoseFlag = GlucoseValue['flag'];

export function createGlucoseValue(valueMmol: number, flag: GlucoseFlag = 'normal'): GlucoseValue {
  return flag === 'normal'
    ? { flag, valueMmol, rangeLimitMmol: null }
    : { flag, valueMmol: null, rangeLimitMmol: valueMmol };
}

/** The value for statistics and charts: an out-of-range reading counts at the device's limit. */
export function getEffectiveMmol(glucose: GlucoseValue): number {
  return glucose.flag === 'normal' ? glucose.valueMmol : glucose.rangeLimitMmol;
}

export function getEffectiveMgdl(glucose: GlucoseValue): number {
  return roundToMgdl(getEffectiveMmol(glucose));
}

export const GLUCOSE_RANGES = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type GlucoseRange = (typeof GLUCOSE_RANGES)[number];

export const GLUCOSE_RANGE_LABELS: Record<GlucoseRange, string> = {
  veryLow: 'Very low',
  low: 'Low',
  inRange: 'In range',
  high: 'High',
  veryHigh: 'Very high',
};

export const VERY_LOW_BELOW_MGDL = 54;
export const VERY_HIGH_ABOVE_MGDL = 250;

/** Both bounds are inside the range. */
export interface TargetRange {
  lowMgdl: number;
  highMgdl: number;
}

export function classifyMgdl(valueMgdl: number, target: TargetRange): GlucoseRange {
  if (valueMgdl < VERY_LOW_BELOW_MGDL) return 'veryLow';
  if (valueMgdl < target.lowMgdl) return 'low';
  if (valueMgdl <= target.highMgdl) return 'inRange';
  return valueMgdl <= VERY_HIGH_ABOVE_MGDL ? 'high' : 'veryHigh';
}

export function classifyGlucose(glucose: GlucoseValue, target: TargetRange): GlucoseRange {
  if (glucose.flag === 'belowRange') return 'veryLow';
  if (glucose.flag === 'aboveRange') return 'veryHigh';
  return classifyMgdl(getEffectiveMgdl(glucose), target);
}

export function isLowRange(range: GlucoseRange): boolean {
  return range === 'low' || range === 'veryLow';
}
