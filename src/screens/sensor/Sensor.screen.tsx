import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Unplug from 'lucide-react-native/icons/unplug';

import {
  attemptWrite,
  requestConfirmation,
  Screen,
  SettingsGroup,
  SettingsLinkRow,
  showToast,
} from '@/components';
import { getSourceName, type SourceSelection } from '@/domain/sensor';
import { useAppNavigation } from '@/navigation/navigation';
import { AlertPermissionNotice } from '@/screens/alerts/components/AlertPermissionNotice';
import { useServices } from '@/stores/ServicesContext';

import { ConnectionCard } from './components/ConnectionCard';
import { ConnectionNotices } from './components/ConnectionNotices';
import { HealthLimitNotice } from './components/HealthLimitNotice';
import { SourcePicker } from './components/SourcePicker';
import { useConnection } from './hooks/useConnection';

function SourceActions({ selection }: { selection: SourceSelection }) {
  const { sensor } = useServices();
  const navigation = useAppNavigation();

  async function removeSource() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${getSourceName(selection)}?`,
      message: 'New readings and alerts stop. The readings you already have stay in your diary.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed && attemptWrite(() => sensor.removeSource())) {
      showToast({ message: 'Sensor removed. Your readings are kept.' });
    }
  }

  return (
    <SettingsGroup>
      <SettingsLinkRow
        icon={ListChecks}
        title="Set-up steps"
        onPress={() => navigation.navigate('SourceSetup', { kind: selection.kind })}
      />
      <SettingsLinkRow
        icon={Repeat}
        title="Change sensor or source"
        onPress={() => navigation.navigate('ChangeSource')}
      />
      <SettingsLinkRow
        icon={Unplug}
        title="Remove sensor"
        titleTone="danger"
        accessory={null}
        onPress={removeSource}
      />
    </SettingsGroup>
  );
}

export function SensorScreen() {
  const connection = useConnection();
  return (
    <Screen title="Sensor">
      {connection ? (
        <>
          <ConnectionCard connection={connection} />
          <ConnectionNotices connection={connection} />
          {connection.selection.kind === 'health' && !connection.problem && <HealthLimitNotice />}
          <AlertPermissionNotice />
          <SourceActions selection={connection.selection} />
        </>
      ) : (
        <SourcePicker />
      )}
    </Screen>
  );
}
