import type { GlucoseFlag } from '@/domain/glucose';
import type { BluetoothSelection, SourceSelection } from '@/domain/sensor';
import { createZonedTime } from '@/domain/time';
import type { Trend } from '@/domain/trend';
import type { Clock } from '@/platform/clock/clock';
import type { GetResumeTime } from '@/platform/sensor/sensorSource';
import type { ScanResult, SensorSources } from '@/platform/sensor/sensorSources';

import { buildReading } from './builders';
import { FakeSensorSource } from './FakeSensorSource';

export const SIMULATED_SENSOR: BluetoothSelection = {
  kind: 'bluetooth',
  deviceId: 'simulated-sensor',
  name: 'Simulated sensor',
};

interface ReadingOptions {
  flag?: GlucoseFlag;
  trend?: Trend | null;
  ageMs?: number;
}

export class FakeSensorSources implements SensorSources {
  /** The source of every selection. */
  readonly source = new FakeSensorSource();
  nearbySensors = [SIMULATED_SENSOR];
  /** `pending` keeps the scan running until it is aborted. */
  scanResult: ScanResult | 'pending' = 'finished';
  settingsOpenCount = 0;
  /** The simulator's periodic readings pause until this time. */
  signalLossEndMs = 0;
  /** The callback that the service passed to `createSource`. */
  getResumeTimeMs: GetResumeTime | null = null;

  constructor(readonly clock: Clock) {}

  createSource(_selection: SourceSelection, getResumeTimeMs: GetResumeTime) {
    this.getResumeTimeMs = getResumeTimeMs;
    return this.source;
  }

  async scanForSensors(onFound: (sensor: BluetoothSelection) => void, signal: AbortSignal) {
    const { scanResult } = this;
    if (scanResult === 'finished') this.nearbySensors.forEach((sensor) => onFound(sensor));
    if (scanResult !== 'pending') return scanResult;
    return new Promise<ScanResult>((resolve) => {
      signal.addEventListener('abort', () => resolve('finished'));
    });
  }

  getPackageName() {
    return 'app.evenday.preview';
  }

  async openAppSettings() {
    this.settingsOpenCount++;
  }

  /** Emits one reading, measured `ageMs` before the clock's time. */
  emitReading(valueMgdl: number, { flag, trend = null, ageMs = 0 }: ReadingOptions = {}) {
    const time = createZonedTime(this.clock.getTimeMs() - ageMs, this.clock);
    const overrides = { ...time, flag, trend, origin: SIMULATED_SENSOR.name };
    return this.source.emitReadings([buildReading(time.timeMs, valueMgdl, overrides)]);
  }
}
