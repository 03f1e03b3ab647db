import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartOff from 'lucide-react-native/icons/heart-off';
import KeyRound from 'lucide-react-native/icons/key-round';

import { EmptyState, Icon, Screen, SettingsGroup, SettingsLinkRow, showToast } from '@/components';
import { PrivacySettingsRow } from '@/screens/privacy/PrivacySettingsRow';
import { useServices } from '@/stores/ServicesContext';

import { AccessCard } from './components/AccessCard';
import { ReadSwitches, WriteSwitches } from './components/MetricSwitches';
import { useHealthStatus } from './hooks/useHealthStatus';

const PLATFORM_TEXTS = {
  ios: {
    unavailable: 'This device has no Apple Health. You can still log everything yourself.',
    settingsPath: 'In the Health app, tap your picture, then Apps, then Evenday.',
  },
  android: {
    unavailable:
      'Install or update Health Connect from Google Play, then come back. You can still log everything yourself.',
    settingsPath: 'In Health Connect, open App permissions, then Evenday.',
  },
};

export function HealthScreen() {
  const { health, adapters } = useServices();
  const status = useHealthStatus();
  const texts = PLATFORM_TEXTS[adapters.operatingSystem];

  async function openSystemSettings() {
    if (await health.openSystemSettings()) return;
    showToast({ kind: 'error', message: `${health.storeName} could not be opened.` });
  }

  if (status.isAvailable === false) {
    return (
      <Screen title={health.storeName}>
        <EmptyState
          icon={HeartOff}
          tone="muted"
          title="Not available on this phone"
          message={texts.unavailable}
          action={
            adapters.operatingSystem === 'android'
              ? { label: 'Open Google Play', onPress: openSystemSettings }
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={health.storeName}>
      <AccessCard
        status={status}
        settingsPath={texts.settingsPath}
        onOpenSettings={openSystemSettings}
      />
      <ReadSwitches status={status} />
      <WriteSwitches status={status} />
      <SettingsGroup title="Access">
        <SettingsLinkRow
          icon={KeyRound}
          title="Manage access"
          description={texts.settingsPath}
          accessory={<Icon icon={ExternalLink} tone="muted" />}
          onPress={openSystemSettings}
        />
        <PrivacySettingsRow />
      </SettingsGroup>
    </Screen>
  );
}
