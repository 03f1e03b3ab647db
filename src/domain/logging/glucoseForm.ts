import { z } from 'zod';

import { GLUCOSE_CONTEXTS } from '../entries';
import { createGlucoseValue, type GlucoseFlag, type GlucoseValue } from '../glucose';
import { convertMgdlToMmol } from '../units';
import { createAmountSchema, formatOptionalInput } from './amountRules';
import type { EntryForm } from './formValues';

/** The measurement range of most meters, outside which they display LO or HI. */
const METER_LIMITS_MGDL = { belowRange: 20, aboveRange: 600 };

type OutOfRangeFlag = Exclude<GlucoseFlag, 'normal'>;

/** A meter's LO or HI. A stored value with the same flag keeps its own device's limit. */
export function createMeterLimit(flag: OutOfRangeFlag, storedValue?: GlucoseValue): GlucoseValue {
  if (storedValue?.flag === flag) return storedValue;
  return createGlucoseValue(convertMgdlToMmol(METER_LIMITS_MGDL[flag]), flag);
}

const contextSchema = z.enum(GLUCOSE_CONTEXTS).nullable();

export const GLUCOSE_FORM: EntryForm<'glucose'> = {
  readFields: (entry, { rules }) => ({
    glucose: formatOptionalInput(rules.glucose, entry.glucose.valueMmol),
    glucoseFlag: entry.glucose.flag,
    context: entry.context,
  }),
  createSchema: ({ rules }, storedEntry) =>
    z
      .discriminatedUnion('glucoseFlag', [
        z.object({
          glucoseFlag: z.literal('normal'),
          glucose: createAmountSchema(rules.glucose, storedEntry?.glucose.valueMmol),
          context: contextSchema,
        }),
        z.object({ glucoseFlag: z.enum(['belowRange', 'aboveRange']), context: contextSchema }),
      ])
      .transform((fields) => ({
        values: {
          type: 'glucose' as const,
          glucose:
            fields.glucoseFlag === 'normal'
              ? createGlucoseValue(fields.glucose)
              : createMeterLimit(fields.glucoseFlag, storedEntry?.glucose),
          context: fields.context,
        },
      })),
};
