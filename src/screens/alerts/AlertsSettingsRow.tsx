import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { SettingsLinkRow, SettingsSwitchRow } from '@/components';
import { formatThresholds } from '@/domain/thresholds';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

import { useAlertsSwitch } from './hooks/useAlertsSwitch';

export function AlertsSettingsRow() {
  const { alerts } = useServices();
  const navigation = useAppNavigation();
  const alertsSwitch = useAlertsSwitch();
  const permission = useServiceState(alerts.permission);
  const { alertLowMmol, alertHighMmol } = formatThresholds(useProfile(), useFormatter());
  return (
    <>
      <SettingsSwitchRow
        {...alertsSwitch}
        icon={Bell}
        title="Alerts"
        description={alertsSwitch.value ? `Below ${alertLowMmol}, above ${alertHighMmol}` : 'Off'}
        onPress={() => navigation.navigate('Alerts')}
      />
      {alertsSwitch.value && permission === 'denied' && (
        <SettingsLinkRow
          icon={BellOff}
          title="Notifications blocked — open system settings"
          titleTone="danger"
          onPress={() => void alerts.openSystemSettings()}
        />
      )}
      {alertsSwitch.value && permission === 'undetermined' && (
        <SettingsLinkRow
          icon={BellOff}
          title="Allow notifications"
          titleTone="link"
          description="Alerts can’t reach you until you do"
          onPress={() => void alerts.requestPermission()}
        />
      )}
    </>
  );
}
