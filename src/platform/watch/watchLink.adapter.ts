import type { CoreAdapters } from '../adapters';
import type { WatchLink } from './watchLink';

export function createNativeWatchLink(_core: CoreAdapters): WatchLink {
  return {};
}
