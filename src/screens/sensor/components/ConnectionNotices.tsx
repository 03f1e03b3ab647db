import Clock from 'lucide-react-native/icons/clock';

import { Notice, showToast } from '@/components';
import { findNewestReading } from '@/domain/sensor';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

import type { Connection } from '../hooks/useConnection';

function UnsavedReadingsNotice() {
  const { sensor, sensorState } = useServices();
  const formatter = useFormatter();
  const newest = findNewestReading(useServiceState(sensorState.unsavedReadings), useNowMs());
  if (!newest) return null;
  const valueText = `${formatter.formatGlucoseValue(newest.glucose)} ${formatter.glucoseUnitLabel}`;
  return (
    <Notice
      kind="error"
      title="New readings can’t be saved"
      message={`The latest is ${valueText} at ${formatter.formatTime(newest)}. Alerts still work. Free some storage on your phone.`}
      action={{ label: 'Try again', onPress: () => void sensor.refresh() }}
    />
  );
}

export function ConnectionNotices({ connection }: { connection: Connection }) {
  const { problem, selection, state } = connection;
  const { sensor } = useServices();
  const navigation = useAppNavigation();

  function retryConnection() {
    showToast({ message: 'Checking for readings…' });
    void sensor.restartSource();
  }

  const actions = {
    retry: { label: 'Try again', onPress: retryConnection },
    openSettings: {
      label: 'Open settings',
      onPress: () => void sensor.openPermissionSettings(selection.kind),
    },
    editSetup: {
      label: 'Enter secret',
      onPress: () => navigation.navigate('SourceSetup', { kind: selection.kind }),
    },
    replaceSensor: {
      label: 'Connect a new sensor',
      onPress: () => navigation.navigate('SourceSetup', { kind: 'bluetooth' }),
    },
  };

  return (
    <>
      <UnsavedReadingsNotice />
      {problem && (
        <Notice
          kind={state === 'failed' ? 'error' : 'warning'}
          icon={state === 'delayed' ? Clock : undefined}
          title={problem.title}
          message={problem.message}
          action={problem.action ? actions[problem.action] : undefined}
        />
      )}
    </>
  );
}
