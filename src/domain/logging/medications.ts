import { z } from 'zod';

import type { Medication } from '../catalog';
import { type Entry, type EntryOf, filterEntries } from '../entries';
import type { Formatter } from '../formatter';
import { type AmountRules, createAmountSchema, formatOptionalInput } from './amountRules';
import { createItemNameSchema } from './catalogNames';
import { formatDoseUnit } from './doseUnits';

export type MedicationValues = Omit<Medication, 'id' | 'updatedAtMs'>;

/** "500 mg". */
export function formatUsualDose(
  { usualDose, doseUnit }: MedicationValues,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(usualDose, 3)} ${formatDoseUnit(usualDose, doseUnit)}`;
}

/** The doses of `medication` among `entries`. An imported dose has only a name to match by. */
export function listMedicationDoses(
  entries: readonly Entry[],
  medication: Medication,
): EntryOf<'medication'>[] {
  return filterEntries(entries, 'medication').filter(
    (entry) =>
      entry.medicationId === medication.id ||
      entry.medicationName.toLowerCase() === medication.name.toLowerCase(),
  );
}

export function readMedicationFields(rules: AmountRules, medication?: Medication) {
  return {
    name: medication?.name ?? '',
    usualDose: formatOptionalInput(rules.medicationDose, medication?.usualDose),
    doseUnit: medication?.doseUnit ?? 'mg',
  };
}

export function createMedicationSchema(
  rules: AmountRules,
  medications: readonly Medication[],
  storedMedication?: Medication,
) {
  return z.object({
    name: createItemNameSchema(medications.filter(({ id }) => id !== storedMedication?.id)),
    usualDose: createAmountSchema(rules.medicationDose, storedMedication?.usualDose),
    doseUnit: z.string(),
  });
}
