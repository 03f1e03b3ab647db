import { useSyncExternalStore } from 'react';

import type { ReadableState } from '@/domain/state';

export function useServiceState<Value>(state: ReadableState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getState);
}
