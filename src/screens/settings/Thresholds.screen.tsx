import { Button, Screen, showToast, useDiscardGuard } from '@/components';
import type { Thresholds } from '@/domain/thresholds';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

import { ThresholdFields } from './components/ThresholdFields';
import { useProfileUpdate } from './hooks/useProfileUpdate';
import { useThresholdsForm } from './hooks/useThresholdsForm';

export function ThresholdsScreen() {
  const formatter = useFormatter();
  const updateProfile = useProfileUpdate();
  const { control, formState, handleSubmit } = useThresholdsForm(useProfile(), formatter);
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function saveThresholds(thresholds: Thresholds) {
    if (!updateProfile(thresholds)) return;
    showToast({ message: 'Thresholds saved' });
    leaveScreen();
  }

  return (
    <Screen
      title="Thresholds"
      footer={<Button label="Save" onPress={handleSubmit(saveThresholds)} />}
    >
      <ThresholdFields control={control} formatter={formatter} />
    </Screen>
  );
}
