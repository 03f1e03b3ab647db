import BellOff from 'lucide-react-native/icons/bell-off';

import { Notice } from '@/components';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

/** Appears while alerts are on and cannot be delivered. */
export function AlertPermissionNotice() {
  const { alerts } = useServices();
  const permission = useServiceState(alerts.permission);
  const { alertsOn } = useProfile();
  if (!alertsOn || permission === null || permission === 'granted') return null;
  return permission === 'denied' ? (
    <Notice
      kind="error"
      icon={BellOff}
      title="Notifications blocked"
      message="Alerts can’t reach you until you allow all of Evenday’s alert notifications."
      action={{ label: 'Open system settings', onPress: () => void alerts.openSystemSettings() }}
    />
  ) : (
    <Notice
      kind="warning"
      icon={BellOff}
      title="Alerts need your permission"
      message="Evenday sends low and high alerts as notifications."
      action={{ label: 'Allow notifications', onPress: () => void alerts.requestPermission() }}
    />
  );
}
