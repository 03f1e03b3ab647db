import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';

import { confirmDiscard } from '@/components';
import { Formatter } from '@/domain/formatter';
import type { Thresholds } from '@/domain/thresholds';
import {
  ProfileFields,
  type SettingsFieldsProps,
} from '@/screens/settings/components/ProfileFields';
import { ThresholdFields } from '@/screens/settings/components/ThresholdFields';
import { UnitFields } from '@/screens/settings/components/UnitFields';
import { useThresholdsForm } from '@/screens/settings/hooks/useThresholdsForm';
import { useFormatter } from '@/stores/useFormatter';

import { StepLayout, type StepProps } from '../StepLayout';

export type SettingsStepProps = StepProps & SettingsFieldsProps;

export function ProfileStep({ settings, onChange, ...stepProps }: SettingsStepProps) {
  return (
    <StepLayout
      {...stepProps}
      icon={User}
      title="About you"
      description="Keeping the diary for a child or someone else? Answer for them."
    >
      <ProfileFields settings={settings} onChange={onChange} />
    </StepLayout>
  );
}

export function UnitsStep({ settings, onChange, ...stepProps }: SettingsStepProps) {
  return (
    <StepLayout
      {...stepProps}
      icon={Ruler}
      title="Your units"
      description="Choose the glucose unit that your meter or sensor shows."
    >
      <UnitFields settings={settings} onChange={onChange} />
    </StepLayout>
  );
}

export function ThresholdsStep({ settings, onChange, ...stepProps }: SettingsStepProps) {
  const formatter = new Formatter(useFormatter().locale, settings);
  const { control, handleSubmit } = useThresholdsForm(settings, formatter);

  const keepThresholdsThen = (changeStep: () => void) => (thresholds: Thresholds) => {
    onChange(thresholds);
    changeStep();
  };

  async function confirmGoingBack() {
    if (await confirmDiscard()) stepProps.onBack();
  }

  return (
    <StepLayout
      {...stepProps}
      icon={Target}
      title="Your thresholds"
      description="These are common starting values. Use the ones agreed with your care team."
      onNext={handleSubmit(keepThresholdsThen(stepProps.onNext))}
      onBack={handleSubmit(keepThresholdsThen(stepProps.onBack), confirmGoingBack)}
    >
      <ThresholdFields control={control} formatter={formatter} />
    </StepLayout>
  );
}
