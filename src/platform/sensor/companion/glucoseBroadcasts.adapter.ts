import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import type { Unsubscribe } from '@/domain/state';

import type { CoreAdapters } from '../../adapters';
import { ReplayEmitter } from '../../replayEmitter';
import type { BroadcastListener } from './companionSource';

/** Must equal `TASK_KEY` in modules/glucose-broadcast. */
const HEADLESS_TASK_KEY = 'GlucoseBroadcast';

export interface GlucoseBroadcastModule {
  /** The setting persists, so a disabled receiver never launches the app. */
  setReceiverEnabled(isEnabled: boolean): void;
}

/**
 * Android only. Call while the bundle loads, because a broadcast can launch the app. The task lasts
 * until the listener has stored and alerted, which keeps the process and its timers running.
 */
export function registerGlucoseBroadcasts(
  core: CoreAdapters,
): (listener: BroadcastListener) => Unsubscribe {
  const nativeModule = requireNativeModule<GlucoseBroadcastModule>('GlucoseBroadcast');
  const broadcasts = new ReplayEmitter<number | null>(core);
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_KEY,
    () =>
      ({ readingTimeMs }: { readingTimeMs?: number }) =>
        broadcasts.emitEvent(readingTimeMs ?? null),
  );
  return (listener) => {
    nativeModule.setReceiverEnabled(true);
    const unsubscribe = broadcasts.subscribe(listener);
    return () => {
      unsubscribe();
      nativeModule.setReceiverEnabled(false);
    };
  };
}
