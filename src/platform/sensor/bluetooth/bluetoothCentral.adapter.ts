import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';

import type { BluetoothSelection } from '@/domain/sensor';
import { SECOND_MS } from '@/domain/time';

import type { Clock } from '../../clock/clock';
import type { ScanResult } from '../sensorSources';
import { CGM_SERVICE } from './cgmProtocol';

const RESTORE_IDENTIFIER = 'evenday.sensor';
const ANDROID_12_API_LEVEL = 31;
export const SCAN_TIMEOUT_MS = 30 * SECOND_MS;

export type BluetoothAvailability = 'ready' | Exclude<ScanResult, 'finished'>;

/** Null while the state is still changing. */
export function toAvailability(state: BleState): BluetoothAvailability | null {
  switch (state) {
    case BleState.On:
      return 'ready';
    case BleState.Off:
    case BleState.TurningOff:
      return 'bluetoothOff';
    case BleState.Unauthorized:
      return 'permissionDenied';
    case BleState.Unsupported:
      return 'unsupported';
    default:
      return null;
  }
}

function isAndroid12OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** iOS shows its own prompt when the manager starts. Before Android 12, a scan needs location. */
async function requestScanPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const permissions: Permission[] = isAndroid12OrLater()
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((name) => results[name] === PermissionsAndroid.RESULTS.GRANTED);
}

/** Never prompts, so it is safe in the background. */
export async function hasConnectPermission(): Promise<boolean> {
  return (
    !isAndroid12OrLater() ||
    PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT)
  );
}

/** The phone's Bluetooth radio. It starts on first use, because starting prompts the user on iOS. */
export class BluetoothCentral {
  private starting: Promise<void> | null = null;

  constructor(private readonly clock: Clock) {}

  /** Waits while the state is changing, which on iOS includes the permission prompt. */
  async getAvailability(): Promise<BluetoothAvailability> {
    try {
      // With a restore identifier, iOS relaunches a terminated app for the sensor's events.
      this.starting ??= BleManager.start({
        showAlert: false,
        restoreIdentifierKey: RESTORE_IDENTIFIER,
      });
      await this.starting;
    } catch {
      this.starting = null;
      return 'unsupported';
    }
    return new Promise((resolve) => {
      const handleState = (state: BleState) => {
        const availability = toAvailability(state);
        if (availability === null) return;
        subscription.remove();
        resolve(availability);
      };
      const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
      void BleManager.checkState().then(handleState);
    });
  }

  async scanForSensors(
    onFound: (sensor: BluetoothSelection) => void,
    signal: AbortSignal,
  ): Promise<ScanResult> {
    if (!(await requestScanPermission())) return 'permissionDenied';
    const availability = await this.getAvailability();
    if (availability !== 'ready') return availability;
    if (signal.aborted) return 'finished';

    const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
      const sensorName = name || advertising.localName || 'Glucose sensor';
      onFound({ kind: 'bluetooth', deviceId: id, name: sensorName });
    });
    try {
      await BleManager.scan({ serviceUUIDs: [CGM_SERVICE] });
      return await this.waitForScanEnd(signal);
    } finally {
      subscription.remove();
      // The call rejects when Bluetooth was turned off, which has already ended the scan.
      await BleManager.stopScan().catch(() => undefined);
    }
  }

  private waitForScanEnd(signal: AbortSignal): Promise<ScanResult> {
    return new Promise((resolve) => {
      const endScan = (result: ScanResult) => {
        cancelTimer();
        subscription.remove();
        resolve(result);
      };
      const cancelTimer = this.clock.setTimer(() => endScan('finished'), SCAN_TIMEOUT_MS);
      const subscription = BleManager.onDidUpdateState(({ state }) => {
        if (toAvailability(state) === 'bluetoothOff') endScan('bluetoothOff');
      });
      if (signal.aborted) endScan('finished');
      else signal.addEventListener('abort', () => endScan('finished'));
    });
  }
}
