import { z } from 'zod';

import type { Entry, EntryOf, EntryType } from '../entries';
import { FUTURE_TOLERANCE_MS } from '../time';
import { createAmountSchema, createOptionalAmountSchema, formatOptionalInput } from './amountRules';
import type { EntryForm, EntryFormValues, EntrySubmission, FormContext } from './formValues';
import { GLUCOSE_FORM } from './glucoseForm';
import { INSULIN_FORM } from './insulinForm';
import { MEAL_FORM } from './mealForm';
import { MEDICATION_FORM } from './medicationForm';

const ENTRY_FORMS: { [Type in EntryType]: EntryForm<Type> } = {
  meal: MEAL_FORM,
  glucose: GLUCOSE_FORM,
  insulin: INSULIN_FORM,
  medication: MEDICATION_FORM,
  bloodPressure: {
    readFields: (entry, { rules }) => ({
      systolic: rules.systolic.formatInput(entry.systolic),
      diastolic: rules.diastolic.formatInput(entry.diastolic),
    }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({
          systolic: createAmountSchema(rules.systolic, storedEntry?.systolic),
          diastolic: createAmountSchema(rules.diastolic, storedEntry?.diastolic),
        })
        .refine(({ systolic, diastolic }) => systolic > diastolic, {
          path: ['diastolic'],
          message: 'Diastolic must be lower than systolic',
        })
        .transform((fields) => ({ values: { type: 'bloodPressure' as const, ...fields } })),
  },
  weight: {
    readFields: (entry, { rules }) => ({ weight: rules.weight.formatInput(entry.weightKg) }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({ weight: createAmountSchema(rules.weight, storedEntry?.weightKg) })
        .transform(({ weight }) => ({ values: { type: 'weight' as const, weightKg: weight } })),
  },
  heartRate: {
    readFields: (entry, { rules }) => ({ bpm: rules.heartRate.formatInput(entry.bpm) }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({ bpm: createAmountSchema(rules.heartRate, storedEntry?.bpm) })
        .transform(({ bpm }) => ({ values: { type: 'heartRate' as const, bpm } })),
  },
  activity: {
    readFields: (entry, { rules }) => ({
      activityMin: formatOptionalInput(rules.duration, entry.activityMin),
      steps: formatOptionalInput(rules.steps, entry.steps),
    }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({
          activityMin: createOptionalAmountSchema(rules.duration, storedEntry?.activityMin),
          steps: createOptionalAmountSchema(rules.steps, storedEntry?.steps),
        })
        .refine(({ activityMin, steps }) => activityMin !== null || steps !== null, {
          path: ['activityMin'],
          message: 'Enter a duration, steps or both',
        })
        .transform((fields) => ({ values: { type: 'activity' as const, ...fields } })),
  },
  labA1c: {
    readFields: (entry, { rules }) => ({ a1c: rules.a1c.formatInput(entry.percent) }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({ a1c: createAmountSchema(rules.a1c, storedEntry?.percent) })
        .transform(({ a1c }) => ({ values: { type: 'labA1c' as const, percent: a1c } })),
  },
  ketones: {
    readFields: (entry, { rules }) => ({ ketones: rules.ketones.formatInput(entry.ketonesMmol) }),
    createSchema: ({ rules }, storedEntry) =>
      z
        .object({ ketones: createAmountSchema(rules.ketones, storedEntry?.ketonesMmol) })
        .transform(({ ketones }) => ({
          values: { type: 'ketones' as const, ketonesMmol: ketones },
        })),
  },
  note: {
    readFields: () => ({}),
    createSchema: () =>
      z
        .object({ note: z.string().trim().min(1, 'Write a note') })
        .transform(() => ({ values: { type: 'note' as const } })),
  },
};

const MEASUREMENT_TYPES: readonly EntryType[] = [
  'glucose',
  'ketones',
  'bloodPressure',
  'heartRate',
  'weight',
  'labA1c',
];

/** Whether the value of a `type` entry is measured, and so is valid only for its own time. */
export function isMeasurementType(type: EntryType): boolean {
  return MEASUREMENT_TYPES.includes(type);
}

function getEntryForm<Type extends EntryType>(type: Type): EntryForm<Type> {
  return ENTRY_FORMS[type];
}

/** The form values that show `entry`, except its time. */
export function readEntryFields(entry: Entry, context: FormContext): Partial<EntryFormValues> {
  const typeFields = getEntryForm(entry.type).readFields(entry, context);
  return { ...typeFields, type: entry.type, note: entry.note };
}

/** Validates the form of `type`. `storedEntry` is the entry being edited, if there is one. */
export function createEntrySchema<Type extends EntryType>(
  type: Type,
  context: FormContext,
  nowMs: number,
  storedEntry?: EntryOf<Type>,
): z.ZodType<EntrySubmission, EntryFormValues> {
  const isAllowedTime = (timeMs: number) =>
    timeMs === storedEntry?.timeMs || timeMs <= nowMs + FUTURE_TOLERANCE_MS;
  const commonSchema = z.object({
    timeMs: z.number().refine(isAllowedTime, 'Choose a time that is not in the future').nullable(),
    note: z.string().transform((note) => (note === storedEntry?.note ? note : note.trim())),
  });
  const detailsSchema = getEntryForm(type).createSchema(context, storedEntry);
  // Each half reads a subset of the form; the first step declares the whole form as the input.
  return z.preprocess((values: EntryFormValues) => values, commonSchema.and(detailsSchema));
}
