import { z } from 'zod';

import { createOptionalAmountSchema, formatOptionalInput } from './amountRules';
import { findItemByName } from './catalogNames';
import type { EntryForm } from './formValues';

export const MEDICATION_FORM: EntryForm<'medication'> = {
  readFields: (entry, { rules }) => ({
    medicationId: entry.medicationId,
    medicationName: entry.medicationName,
    dose: formatOptionalInput(rules.medicationDose, entry.dose),
    doseUnit: entry.doseUnit,
  }),
  createSchema: ({ rules, medications }, storedEntry) =>
    z
      .object({
        medicationId: z.string().nullable(),
        medicationName: z.string().trim().min(1, 'Enter the name of the medication'),
        dose: createOptionalAmountSchema(rules.medicationDose, storedEntry?.dose),
        doseUnit: z.string(),
        shouldAddToList: z.boolean(),
      })
      .refine(({ shouldAddToList, dose }) => !shouldAddToList || dose !== null, {
        path: ['dose'],
        message: 'Enter the dose to keep as your usual one',
      })
      .transform(({ shouldAddToList, ...fields }) => {
        const { medicationName: name, dose, doseUnit } = fields;
        const isNew = shouldAddToList && dose !== null && !findItemByName(medications, name);
        return {
          values: { type: 'medication' as const, ...fields },
          newMedication: isNew ? { name, usualDose: dose, doseUnit } : undefined,
        };
      }),
};
