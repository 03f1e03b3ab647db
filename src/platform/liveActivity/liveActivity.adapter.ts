import type { CoreAdapters } from '../adapters';
import type { LiveActivity } from './liveActivity';

export function createNativeLiveActivity(_core: CoreAdapters): LiveActivity {
  return {};
}
