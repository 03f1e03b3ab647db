import { z } from 'zod';

import { insulinKindSchema } from './catalog';
import { glucoseValueSchema } from './glucose';

// These schemas describe stored data. The limits for manual entry are stricter and belong to the
// forms, because imports keep real values such as 3.85 u.
const amountSchema = z.number().nonnegative();

const commonFields = {
  id: z.string().min(1),
  timeMs: z.number(),
  offsetMinutes: z.number(),
  note: z.string(),
  source: z.enum(['manual', 'health', 'import']),
  externalId: z.string().nullable(),
  importId: z.string().nullable(),
  updatedAtMs: z.number(),
};

export const GLUCOSE_CONTEXTS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime'] as const;

// An entry copies the name of its insulin, food or medication, so that it outlives the list item.
export const entrySchema = z.discriminatedUnion('type', [
  z.object({
    ...commonFields,
    type: z.literal('meal'),
    carbsG: amountSchema,
    kcal: amountSchema.nullable(),
    proteinG: amountSchema.nullable(),
    fatG: amountSchema.nullable(),
    foodId: z.string().nullable(),
    foodName: z.string().nullable(),
    isLowTreatment: z.boolean().default(false),
  }),
  z.object({
    ...commonFields,
    type: z.literal('glucose'),
    glucose: glucoseValueSchema,
    context: z.enum(GLUCOSE_CONTEXTS).nullable().default(null),
  }),
  z.object({
    ...commonFields,
    type: z.literal('insulin'),
    units: amountSchema,
    kind: z.enum(['bolus', 'basal', 'correction']),
    insulinId: z.string().nullable(),
    insulinName: z.string().nullable(),
    insulinKind: insulinKindSchema.nullable(),
    mealId: z.string().nullable(),
  }),
  z.object({
    ...commonFields,
    type: z.literal('medication'),
    medicationId: z.string().nullable(),
    medicationName: z.string(),
    dose: amountSchema.nullable(),
    doseUnit: z.string(),
  }),
  z.object({
    ...commonFields,
    type: z.literal('bloodPressure'),
    systolic: amountSchema,
    diastolic: amountSchema,
  }),
  z.object({ ...commonFields, type: z.literal('weight'), weightKg: amountSchema }),
  z.object({ ...commonFields, type: z.literal('heartRate'), bpm: amountSchema }),
  z.object({
    ...commonFields,
    type: z.literal('activity'),
    activityMin: amountSchema.nullable(),
    steps: amountSchema.nullable(),
  }),
  z.object({ ...commonFields, type: z.literal('labA1c'), percent: amountSchema }),
  z.object({ ...commonFields, type: z.literal('ketones'), ketonesMmol: amountSchema }),
  z.object({ ...commonFields, type: z.literal('note') }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type EntryType = Entry['type'];
export type EntryOf<Type extends EntryType> = Extract<Entry, { type: Type }>;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];
export type DoseKind = EntryOf<'insulin'>['kind'];
export type CommonEntryFields = Pick<Entry, keyof typeof commonFields>;

/** The `type` of an entry and the fields that are particular to that type. */
export type EntryValues<Type extends EntryType = EntryType> = {
  [Key in Type]: Omit<EntryOf<Key>, keyof CommonEntryFields>;
}[Type];

/** A meal without nutrition values or a saved food. */
export function createMealValues(carbsG: number, foodName = ''): EntryValues<'meal'> {
  return {
    type: 'meal',
    carbsG,
    kcal: null,
    proteinG: null,
    fatG: null,
    foodId: null,
    foodName: foodName || null,
    isLowTreatment: false,
  };
}

export function filterEntries<Type extends EntryType>(
  entries: readonly Entry[],
  type: Type,
): EntryOf<Type>[] {
  return entries.filter((entry): entry is EntryOf<Type> => entry.type === type);
}
