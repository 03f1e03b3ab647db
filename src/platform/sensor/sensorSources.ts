import type { BluetoothSelection, CompanionSelection } from '@/domain/sensor';

import type { GetResumeTime, SensorSource } from './sensorSource';

export type ScanResult = 'finished' | 'bluetoothOff' | 'permissionDenied' | 'unsupported';

/** The sources that need native code. The health-store source is built on `HealthStore`. */
export interface SensorSources {
  createSource(
    selection: BluetoothSelection | CompanionSelection,
    getResumeTimeMs: GetResumeTime,
  ): SensorSource;
  /** Asks for the Bluetooth permission, then reports CGM sensors until a timeout or `signal`. */
  scanForSensors(
    onFound: (sensor: BluetoothSelection) => void,
    signal: AbortSignal,
  ): Promise<ScanResult>;
  /** Android only: the destination that xDrip+ and Juggluco need for their broadcast. */
  getPackageName(): string;
  openAppSettings(): Promise<void>;
}
