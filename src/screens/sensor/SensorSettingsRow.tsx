import Bluetooth from 'lucide-react-native/icons/bluetooth';

import { SettingsLinkRow } from '@/components';
import { formatAge } from '@/domain/formatter';
import { useAppNavigation } from '@/navigation/navigation';
import { useNowMs } from '@/stores/useNow';

import { type Connection, useConnection } from './hooks/useConnection';

function describeConnection({ state, label, lastSyncMs }: Connection, nowMs: number): string {
  const statusText = state === 'delayed' ? `${label}, can’t alert` : label;
  return lastSyncMs === null
    ? statusText
    : `${statusText} · synced ${formatAge(lastSyncMs, nowMs)}`;
}

export function SensorSettingsRow() {
  const connection = useConnection();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  return (
    <SettingsLinkRow
      icon={Bluetooth}
      title="Sensor connection"
      description={connection ? describeConnection(connection, nowMs) : 'Not connected'}
      descriptionTone={connection?.problem ? connection.tone : undefined}
      onPress={() => navigation.navigate('Sensor')}
    />
  );
}
