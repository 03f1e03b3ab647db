import { Notice } from '@/components';
import { useServices } from '@/stores/ServicesContext';

import { useLiveActivity } from './useLiveActivity';

const BLOCKED_MESSAGES = {
  ios: 'Live Activities are turned off for Evenday in system settings.',
  android: 'Its notification is turned off for Evenday in system settings.',
};

/** Appears when the live activity is switched on and the lock screen cannot show it. */
export function LiveActivityNotice() {
  const { adapters, liveStatus } = useServices();
  const { status } = useLiveActivity();

  if (status === 'blocked') {
    return (
      <Notice
        kind="warning"
        title="The live activity is blocked"
        message={BLOCKED_MESSAGES[adapters.operatingSystem]}
        action={{ label: 'Open system settings', onPress: () => liveStatus.openSystemSettings() }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        kind="warning"
        title="The lock screen could not be updated"
        message="It may be missing your latest reading. Evenday will keep trying."
        action={{ label: 'Try now', onPress: () => liveStatus.refresh() }}
      />
    );
  }
  return null;
}
