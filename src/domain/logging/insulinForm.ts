import { z } from 'zod';

import { type Insulin, insulinKindSchema } from '../catalog';
import type { DoseKind, EntryOf } from '../entries';
import type { AmountRule, AmountRules } from './amountRules';
import { createAmountSchema } from './amountRules';
import { type EntryForm, type InsulinChoice, UNNAMED_INSULIN } from './formValues';

export const insulinChoiceSchema = z.object({
  insulinId: z.string().nullable(),
  insulinName: z.string().nullable(),
  insulinKind: insulinKindSchema.nullable(),
});

export function createInsulinChoice(insulin?: Insulin): InsulinChoice {
  if (!insulin) return UNNAMED_INSULIN;
  return { insulinId: insulin.id, insulinName: insulin.name, insulinKind: insulin.kind };
}

export function readInsulinChoice(dose: EntryOf<'insulin'>): InsulinChoice {
  const { insulinId, insulinName, insulinKind } = dose;
  return { insulinId, insulinName, insulinKind };
}

/**
 * The insulin to preselect: the listed insulin last used for `kind`, or else the first one of the
 * usual action profile. Boluses and corrections share an insulin. `doses` ascend by time.
 */
export function selectDefaultInsulin(
  kind: DoseKind,
  insulins: readonly Insulin[],
  doses: readonly EntryOf<'insulin'>[],
): InsulinChoice {
  const isBasal = kind === 'basal';
  const lastDose = doses.findLast(
    (dose) =>
      (dose.kind === 'basal') === isBasal && insulins.some(({ id }) => id === dose.insulinId),
  );
  return createInsulinChoice(
    insulins.find(({ id }) => id === lastDose?.insulinId) ??
      insulins.find((insulin) => insulin.kind === (isBasal ? 'long' : 'rapid')) ??
      insulins.find((insulin) => insulin.kind === 'mixed'),
  );
}

/**
 * The kind of a new dose after its insulin changes from `previous` to `next`. A rapid-acting insulin
 * can be a pump's basal, so it changes the kind only when it replaces a long-acting one.
 */
export function selectDoseKind(
  kind: DoseKind,
  previous: InsulinChoice,
  next: InsulinChoice,
): DoseKind {
  if (next.insulinKind === 'long') return 'basal';
  return previous.insulinKind === 'long' && next.insulinKind === 'rapid' ? 'bolus' : kind;
}

/** A dose that is already finer than a pen's steps came from a pump, and may be edited as one. */
export function selectInsulinRule(rules: AmountRules, storedUnits?: number): AmountRule {
  const isPumpDose = storedUnits !== undefined && rules.insulin.convertInput(storedUnits) === null;
  return isPumpDose ? rules.pumpInsulin : rules.insulin;
}

export const INSULIN_FORM: EntryForm<'insulin'> = {
  readFields: (entry, { rules }) => ({
    units: rules.insulin.formatInput(entry.units),
    doseKind: entry.kind,
    insulin: readInsulinChoice(entry),
  }),
  createSchema: ({ rules }, storedEntry) =>
    z
      .object({
        units: createAmountSchema(selectInsulinRule(rules, storedEntry?.units), storedEntry?.units),
        doseKind: z.enum(['bolus', 'basal', 'correction']),
        insulin: insulinChoiceSchema,
      })
      .transform(({ units, doseKind, insulin }) => ({
        values: {
          type: 'insulin' as const,
          units,
          kind: doseKind,
          ...insulin,
          mealId: storedEntry?.kind === doseKind ? storedEntry.mealId : null,
        },
      })),
};
