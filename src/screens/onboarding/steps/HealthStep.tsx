import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';

import { SettingsGroup, SettingsRow } from '@/components';
import { HEALTH_STORE_NAMES } from '@/domain/health';
import { useServices } from '@/stores/ServicesContext';

import type { StepProps } from '../StepLayout';
import { PermissionStep } from './PermissionStep';

export function HealthStep(stepProps: StepProps) {
  const { health, adapters } = useServices();
  const storeName = HEALTH_STORE_NAMES[adapters.operatingSystem];

  // HealthKit does not disclose whether reading was refused, so any answer leads on.
  async function requestAccess() {
    await health.requestAccess();
    return true;
  }

  return (
    <PermissionStep
      {...stepProps}
      icon={Heart}
      title={storeName}
      description={`Evenday can read from ${storeName} to show your activity next to your glucose.`}
      requestLabel="Allow access"
      requestPermission={requestAccess}
      refusalMessage={`${storeName} could not be opened. You can connect it later in Settings.`}
    >
      <SettingsGroup footer="You choose what Evenday may read, and you can change it in Settings. Logging works without it.">
        <SettingsRow
          icon={Footprints}
          iconTone="link"
          title="Activity"
          description="Steps and active minutes"
        />
        <SettingsRow
          icon={HeartPulse}
          iconTone="low"
          title="Heart rate"
          description="From your watch or phone"
        />
        <SettingsRow
          icon={Flame}
          iconTone="veryHigh"
          title="Energy"
          description="Resting and total, each day"
        />
        <SettingsRow
          icon={Weight}
          iconTone="carbs"
          title="Weight and blood pressure"
          description="Added to your diary"
        />
      </SettingsGroup>
    </PermissionStep>
  );
}
