import type { CoreAdapters } from '../adapters';
import type { SensorSources } from './sensorSources';

export function createNativeSensorSources(_core: CoreAdapters): SensorSources {
  return {};
}
