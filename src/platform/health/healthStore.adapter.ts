import type { CoreAdapters } from '../adapters';
import type { HealthStore } from './healthStore';

export function createNativeHealthStore(_core: CoreAdapters): HealthStore {
  throw new Error('Not implemented');
}
