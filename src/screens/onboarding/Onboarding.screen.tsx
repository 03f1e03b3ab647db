import { useState, type ComponentType } from 'react';

import { DEFAULT_PROFILE_SETTINGS, type ProfileSettings } from '@/domain/profile';
import { getRegionalUnits } from '@/domain/regionalUnits';
import { useFormatter } from '@/stores/useFormatter';

import { useIsHealthAvailable } from './hooks/useIsHealthAvailable';
import { AlertsStep } from './steps/AlertsStep';
import { FinishStep } from './steps/FinishStep';
import { HealthStep } from './steps/HealthStep';
import {
  ProfileStep,
  ThresholdsStep,
  UnitsStep,
  type SettingsStepProps,
} from './steps/SettingsSteps';
import { WelcomeStep } from './steps/WelcomeStep';

/** Collects the settings in memory. The last step stores them as the profile. */
export function OnboardingScreen() {
  const { regionCode } = useFormatter().locale;
  const [settings, setSettings] = useState<ProfileSettings>({
    ...DEFAULT_PROFILE_SETTINGS,
    ...getRegionalUnits(regionCode),
  });
  // 0 is the welcome step, which has no progress bar.
  const [stepNumber, setStepNumber] = useState(0);
  const steps: ComponentType<SettingsStepProps>[] = [
    ProfileStep,
    UnitsStep,
    ThresholdsStep,
    AlertsStep,
    ...(useIsHealthAvailable() ? [HealthStep] : []),
    FinishStep,
  ];

  const Step = steps[stepNumber - 1];
  if (!Step) return <WelcomeStep onNext={() => setStepNumber(1)} />;
  return (
    <Step
      stepNumber={stepNumber}
      stepCount={steps.length}
      settings={settings}
      onChange={(changes) => setSettings((current) => ({ ...current, ...changes }))}
      onBack={() => setStepNumber(stepNumber - 1)}
      onNext={() => setStepNumber(stepNumber + 1)}
    />
  );
}
