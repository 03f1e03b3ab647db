import { requireNativeModule } from 'expo';

import type { CoreAdapters } from '../adapters';
import type { WatchLink, WatchStatus } from './watchLink';

/** The functions that modules/watch-link defines on both platforms. */
export interface WatchLinkModule {
  getStatus(): Promise<WatchStatus>;
  sendSnapshot(snapshotJson: string, isPriority: boolean): Promise<void>;
}

export function createNativeWatchLink(_core: CoreAdapters): WatchLink {
  const nativeModule = requireNativeModule<WatchLinkModule>('WatchLink');
  return {
    getStatus: () => nativeModule.getStatus(),
    sendSnapshot: (snapshot, isPriority) =>
      nativeModule.sendSnapshot(JSON.stringify(snapshot), isPriority),
  };
}
