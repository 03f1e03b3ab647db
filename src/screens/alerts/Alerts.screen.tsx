import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import {
  Notice,
  Screen,
  SettingsGroup,
  SettingsLinkRow,
  SettingsSwitchRow,
  showToast,
} from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import { AlertKindRows } from './components/AlertKindRows';
import { AlertPermissionNotice } from './components/AlertPermissionNotice';
import { AlertSourceNotice } from './components/AlertSourceNotice';
import { useAlertsSwitch } from './hooks/useAlertsSwitch';

export function AlertsScreen() {
  const { alerts } = useServices();
  const navigation = useAppNavigation();
  const alertsSwitch = useAlertsSwitch();

  async function sendTestAlert() {
    const isDelivered = await alerts.sendTestAlert();
    showToast(
      isDelivered
        ? { message: 'Test alert sent' }
        : { kind: 'error', message: 'The test alert couldn’t be shown. Check system settings.' },
    );
  }

  return (
    <Screen title="Alerts">
      <SettingsGroup>
        <SettingsSwitchRow
          {...alertsSwitch}
          icon={Bell}
          title="Glucose alerts"
          description={alertsSwitch.value ? 'On' : 'Off'}
        />
      </SettingsGroup>
      <AlertPermissionNotice />
      {alertsSwitch.value && <AlertSourceNotice />}
      <Notice
        kind="warning"
        title="Keep your sensor’s own alarms on"
        message="Your phone’s mute switch or Do Not Disturb can silence Evenday’s alerts."
      />
      {alertsSwitch.value && (
        <SettingsGroup
          title="Alert me for"
          footer="Each kind is sent at most once every 30 minutes."
        >
          <AlertKindRows />
        </SettingsGroup>
      )}
      <SettingsGroup>
        <SettingsLinkRow
          icon={SlidersHorizontal}
          title="Change alert levels"
          onPress={() => navigation.navigate('Thresholds')}
        />
        <SettingsLinkRow
          icon={History}
          title="Alert history"
          onPress={() => navigation.navigate('AlertHistory')}
        />
        <SettingsLinkRow
          icon={BellRing}
          title="Send a test alert"
          titleTone="link"
          description="Check that you can hear it"
          accessory={null}
          onPress={sendTestAlert}
        />
      </SettingsGroup>
    </Screen>
  );
}
