import type { CoreAdapters } from '../adapters';
import type { DeviceLock } from './deviceLock';

export function createNativeDeviceLock(_core: CoreAdapters): DeviceLock {
  return {};
}
