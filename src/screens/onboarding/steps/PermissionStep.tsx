import { useState, type ReactNode } from 'react';

import { Button, Notice, type IconComponent } from '@/components';
import { useServices } from '@/stores/ServicesContext';

import { StepLayout, type StepProps } from '../StepLayout';

interface PermissionStepProps extends StepProps {
  icon: IconComponent;
  title: string;
  description: string;
  requestLabel: string;
  /** Shows the system's prompt and resolves to false if the permission is refused. */
  requestPermission: () => Promise<boolean>;
  /** Says what follows from a refusal or a failed request. */
  refusalMessage: string;
  children: ReactNode;
}

/** A skippable step that explains a permission before the system asks for it. */
export function PermissionStep({
  requestLabel,
  requestPermission,
  refusalMessage,
  children,
  ...stepProps
}: PermissionStepProps) {
  const { logError } = useServices().adapters;
  const [status, setStatus] = useState<'idle' | 'pending' | 'refused'>('idle');

  async function runRequest() {
    setStatus('pending');
    const isGranted = await requestPermission().catch((error: unknown) => {
      logError('request permission', error);
      return false;
    });
    if (isGranted) stepProps.onNext();
    else setStatus('refused');
  }

  const isRefused = status === 'refused';
  return (
    <StepLayout
      {...stepProps}
      nextButton={
        isRefused
          ? undefined
          : { label: requestLabel, isLoading: status === 'pending', onPress: runRequest }
      }
      extraButton={
        !isRefused && <Button label="Not now" variant="ghost" onPress={stepProps.onNext} />
      }
    >
      {isRefused && <Notice kind="error" message={refusalMessage} />}
      {children}
    </StepLayout>
  );
}
