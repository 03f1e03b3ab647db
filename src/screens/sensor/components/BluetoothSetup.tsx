import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Search from 'lucide-react-native/icons/search';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Notice,
  SettingsGroup,
  SettingsLinkRow,
  SettingsRow,
  useThemeColors,
} from '@/components';
import { useServices } from '@/stores/ServicesContext';

import { BLUETOOTH_DENIED_PROBLEM, BLUETOOTH_OFF_PROBLEM } from '../connectionSummary';
import { useConnectSource } from '../hooks/useConnectSource';
import { type ScanStatus, useSensorScan } from '../hooks/useSensorScan';

/** Explains why a scan ended without a sensor. */
function ScanNotice({ status }: { status: ScanStatus }) {
  const { sensor } = useServices();
  const openSettings = () => void sensor.openPermissionSettings('bluetooth');
  switch (status) {
    case 'bluetoothOff':
      return <Notice kind="error" icon={BluetoothOff} {...BLUETOOTH_OFF_PROBLEM} />;
    case 'permissionDenied':
      return (
        <Notice
          kind="error"
          {...BLUETOOTH_DENIED_PROBLEM}
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      );
    case 'unsupported':
      return <Notice kind="error" message="This phone doesn’t support Bluetooth sensors." />;
    case 'failed':
      return <Notice kind="error" message="The search didn’t start. Turn Bluetooth off and on." />;
    case 'finished':
      return (
        <Notice
          kind="warning"
          title="No sensor found"
          message="Hold your phone near the sensor, and check that it has started and isn’t connected to another app."
        />
      );
    default:
      return null;
  }
}

export function BluetoothSetup() {
  const { status, sensors, startScan } = useSensorScan();
  const connectSource = useConnectSource();
  const colors = useThemeColors();
  const isSearching = status === 'searching';
  return (
    <>
      {(isSearching || sensors.length > 0) && (
        <SettingsGroup title="Nearby sensors">
          {sensors.map((sensor) => (
            <SettingsLinkRow
              key={sensor.deviceId}
              icon={Bluetooth}
              iconTone="link"
              title={sensor.name}
              description="Tap to connect"
              onPress={() => connectSource(sensor)}
            />
          ))}
          {isSearching && (
            <SettingsRow
              icon={Search}
              iconTone="muted"
              title="Searching…"
              description="Keep your phone near the sensor"
              accessory={<ActivityIndicator aria-hidden color={colors.muted} />}
            />
          )}
        </SettingsGroup>
      )}
      {sensors.length === 0 && <ScanNotice status={status} />}
      {!isSearching && (
        <Button
          label={status === 'idle' ? 'Search for my sensor' : 'Search again'}
          variant={sensors.length > 0 ? 'secondary' : 'primary'}
          icon={Search}
          onPress={startScan}
        />
      )}
    </>
  );
}
