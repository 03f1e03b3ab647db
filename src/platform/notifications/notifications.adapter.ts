import type { CoreAdapters } from '../adapters';
import type { Notifications } from './notifications';

export function createNativeNotifications(_core: CoreAdapters): Notifications {
  throw new Error('Not implemented');
}
