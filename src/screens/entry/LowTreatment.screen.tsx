import { Button, Screen, Text, useDiscardGuard } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { LowTreatment } from '@/domain/logging/lowTreatment';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';

import { LowTreatmentFields } from './fields/LowTreatmentFields';
import { useLowTreatmentForm } from './hooks/useLowTreatmentForm';

export function LowTreatmentScreen() {
  const { profile } = useServices();
  const isFirstUse = useProfile().lowTreatment === null;
  const { control, formState, handleSubmit } = useLowTreatmentForm();
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function saveTreatment(lowTreatment: LowTreatment) {
    if (attemptWrite(() => profile.updateProfile({ lowTreatment }))) leaveScreen();
  }

  return (
    <Screen
      title="Low treatment"
      footer={<Button label="Save" onPress={handleSubmit(saveTreatment)} />}
    >
      <Text tone="muted" className="px-3 py-1">
        What do you usually take for a low? During a low, you can log it from Today with one tap.
      </Text>
      <LowTreatmentFields control={control} autoFocus={isFirstUse} />
      <Text variant="caption" className="px-3">
        A treatment counts in your carbs and is left out of your insulin-to-carb ratio. Your care
        team can tell you what to take, and how much.
      </Text>
    </Screen>
  );
}
