import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import type { Unsubscribe } from '@/domain/state';

import type { CoreAdapters } from '../../adapters';
import { ReplayEmitter } from '../../replayEmitter';
import type { BroadcastListener } from './companionSource';

/** Must equal `TASK_KEY` in modules/glucose-broadcast. */
const HEADLESS_TASK_KEY = 'GlucoseBroadcast';

export interface GlucoseBroadcastModule {
  getPackageName(): string;
  /** The setting persists. While it is false, a broadcast does not start JavaScript. */
  setTaskEnabled(isEnabled: boolean): void;
}

const requireBroadcastModule = () =>
  requireNativeModule<GlucoseBroadcastModule>('GlucoseBroadcast');

/** Android only. */
export function getPackageName(): string {
  return requireBroadcastModule().getPackageName();
}

/**
 * Android only. Call while the bundle loads, because a broadcast can launch the app. The task lasts
 * until the listener has stored and alerted, which keeps the process and its timers running.
 */
export function registerGlucoseBroadcasts(
  core: CoreAdapters,
): (listener: BroadcastListener) => Unsubscribe {
  const nativeModule = requireBroadcastModule();
  const broadcasts = new ReplayEmitter<number | null>(core);
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_KEY,
    () =>
      ({ readingTimeMs }: { readingTimeMs?: number }) =>
        broadcasts.emitEvent(readingTimeMs ?? null),
  );
  return (listener) => {
    nativeModule.setTaskEnabled(true);
    const unsubscribe = broadcasts.subscribe(listener);
    return () => {
      unsubscribe();
      nativeModule.setTaskEnabled(false);
    };
  };
}
