import { Button, confirmDiscard, Sheet, Text } from '@/components';
import type { LowTreatment } from '@/domain/logging/lowTreatment';

import { LowTreatmentFields } from './fields/LowTreatmentFields';
import { useLowTreatmentForm } from './hooks/useLowTreatmentForm';

interface LowTreatmentSheetProps {
  onSubmit: (treatment: LowTreatment) => void;
  onClose: () => void;
}

/** Asks for the usual treatment during the user's first low. */
export function LowTreatmentSheet({ onSubmit, onClose }: LowTreatmentSheetProps) {
  const { control, formState, handleSubmit } = useLowTreatmentForm();
  const { isDirty, isSubmitting } = formState;
  return (
    <Sheet
      isOpen
      title="What did you take?"
      onClose={onClose}
      confirmClose={() => !isDirty || confirmDiscard()}
      footer={
        <Button label="Log treatment" isDisabled={isSubmitting} onPress={handleSubmit(onSubmit)} />
      }
    >
      <Text tone="muted">
        Evenday keeps it as your usual treatment, so next time it is one tap.
      </Text>
      <LowTreatmentFields control={control} autoFocus />
    </Sheet>
  );
}
