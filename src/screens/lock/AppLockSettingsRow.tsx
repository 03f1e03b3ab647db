import Lock from 'lucide-react-native/icons/lock';

import { SettingsSwitchRow, showToast } from '@/components';
import type { ChangeLockResult } from '@/services/appLock.service';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { UNLOCK_METHODS } from './unlockMethods';

const FAILURE_MESSAGES: Partial<Record<ChangeLockResult, string>> = {
  noPasscode: 'Set a passcode in your phone’s settings, then turn on app lock.',
  failed: 'Your phone could not confirm that it is you. App lock is unchanged.',
  notStored: 'That could not be saved. App lock is unchanged.',
};

export function AppLockSettingsRow() {
  const { appLock } = useServices();
  const { isEnabled, method } = useServiceState(appLock.state);

  async function changeSetting(shouldEnable: boolean) {
    const message = FAILURE_MESSAGES[await appLock.setEnabled(shouldEnable)];
    if (message) showToast({ kind: 'error', message });
  }

  return (
    <SettingsSwitchRow
      icon={Lock}
      title="App lock"
      description={method ? UNLOCK_METHODS[method].description : undefined}
      value={isEnabled}
      onValueChange={changeSetting}
    />
  );
}
