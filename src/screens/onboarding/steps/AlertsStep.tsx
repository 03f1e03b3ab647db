import BellRing from 'lucide-react-native/icons/bell-ring';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Unplug from 'lucide-react-native/icons/unplug';

import { Notice, SettingsGroup, SettingsRow } from '@/components';
import { Formatter } from '@/domain/formatter';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { PermissionStep } from './PermissionStep';
import type { SettingsStepProps } from './SettingsSteps';

export function AlertsStep({ settings, ...stepProps }: SettingsStepProps) {
  const { alerts } = useServices();
  const formatter = new Formatter(useFormatter().locale, settings);
  const formatLevel = (valueMmol: number) =>
    `${formatter.formatGlucose(valueMmol)} ${formatter.glucoseUnitLabel}`;
  return (
    <PermissionStep
      {...stepProps}
      icon={BellRing}
      title="Glucose alerts"
      description="With a sensor connected, Evenday can notify you. Reminders use notifications too."
      requestLabel="Allow notifications"
      requestPermission={async () => (await alerts.requestPermission()) === 'granted'}
      refusalMessage="Notifications are off, so Evenday cannot alert you. You can allow them later in your phone’s settings."
    >
      <SettingsGroup>
        <SettingsRow
          icon={TrendingDown}
          iconTone="low"
          title="Low glucose"
          description={`Below ${formatLevel(settings.alertLowMmol)}`}
        />
        <SettingsRow
          icon={TrendingUp}
          iconTone="high"
          title="High glucose"
          description={`Above ${formatLevel(settings.alertHighMmol)}`}
        />
        <SettingsRow
          icon={Unplug}
          iconTone="muted"
          title="No readings"
          description="After 30 minutes without one"
        />
      </SettingsGroup>
      <Notice
        kind="warning"
        title="Keep your sensor’s own alarms on"
        message="Your phone’s mute switch or Do Not Disturb can silence Evenday’s alerts."
      />
    </PermissionStep>
  );
}
