import type { Clock } from '@/platform/clock/clock';
import type { SensorSources } from '@/platform/sensor/sensorSources';

export class FakeSensorSources implements SensorSources {
  constructor(readonly clock: Clock) {}
}
