import { FormNumberField, FormTextField } from '@/components';
import { MAX_NAME_LENGTH } from '@/domain/logging/catalogNames';

import { LOW_TREATMENT_APPEARANCE } from '../entryAppearance';
import type { LowTreatmentForm } from '../hooks/useLowTreatmentForm';

interface LowTreatmentFieldsProps {
  control: LowTreatmentForm['control'];
  autoFocus: boolean;
}

export function LowTreatmentFields({ control, autoFocus }: LowTreatmentFieldsProps) {
  return (
    <>
      <FormNumberField
        control={control}
        name="carbsG"
        label="Carbs"
        unit="g"
        autoFocus={autoFocus}
        {...LOW_TREATMENT_APPEARANCE}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="Juice, sweets…"
        maxLength={MAX_NAME_LENGTH}
      />
    </>
  );
}
