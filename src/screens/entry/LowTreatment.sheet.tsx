import { useRef } from 'react';

import { Button, confirmDiscard, Sheet, Text } from '@/components';
import type { LowTreatment } from '@/domain/logging/lowTreatment';

import { LowTreatmentFields } from './fields/LowTreatmentFields';
import { useLowTreatmentForm } from './hooks/useLowTreatmentForm';

interface LowTreatmentSheetProps {
  /** Returns whether the treatment was logged. */
  onSubmit: (treatment: LowTreatment) => boolean;
  onClose: () => void;
}

/** Asks for the usual treatment during the user's first low. */
export function LowTreatmentSheet({ onSubmit, onClose }: LowTreatmentSheetProps) {
  const { control, formState, handleSubmit } = useLowTreatmentForm();
  const { isDirty } = formState;
  // A second press can arrive before the sheet has closed.
  const isLoggedRef = useRef(false);

  function submitTreatment(treatment: LowTreatment) {
    isLoggedRef.current ||= onSubmit(treatment);
    if (isLoggedRef.current) onClose();
  }

  return (
    <Sheet
      isOpen
      title="What did you take?"
      onClose={onClose}
      confirmClose={() => !isDirty || confirmDiscard()}
      footer={<Button label="Log treatment" onPress={() => handleSubmit(submitTreatment)()} />}
    >
      <Text tone="muted">
        Evenday keeps it as your usual treatment, so next time it is one tap.
      </Text>
      <LowTreatmentFields control={control} autoFocus />
    </Sheet>
  );
}
