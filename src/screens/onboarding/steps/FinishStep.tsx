import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';

import { attemptWrite, SettingsGroup, SettingsRow } from '@/components';
import { OnboardingImportButton } from '@/screens/data/OnboardingImportButton';
import { useServices } from '@/stores/ServicesContext';

import { StepLayout } from '../StepLayout';
import type { SettingsStepProps } from './SettingsSteps';

export function FinishStep({ settings, ...stepProps }: SettingsStepProps) {
  const { profile } = useServices();
  return (
    <StepLayout
      {...stepProps}
      icon={Check}
      title="You’re ready"
      description="You can change all of your answers later in Settings."
      nextButton={{ label: 'Open my diary' }}
      onNext={() => attemptWrite(() => profile.createProfile(settings))}
    >
      <SettingsGroup title="Where to begin">
        <SettingsRow
          icon={Plus}
          iconTone="link"
          title="Log something"
          description="Tap + for a reading, a meal or a dose"
        />
        <SettingsRow
          icon={Bluetooth}
          iconTone="inRange"
          title="Wearing a sensor?"
          description="Connect it in Settings"
        />
        {settings.usesInsulin && (
          <SettingsRow
            icon={Syringe}
            iconTone="insulin"
            title="Name your insulins"
            description="Find them in Settings, under Insulins"
          />
        )}
      </SettingsGroup>
      <OnboardingImportButton />
    </StepLayout>
  );
}
