import { useMemo, useSyncExternalStore } from 'react';

import type { ReadableState } from '@/domain/state';
import type { Services } from '@/services/services';

import { useServices } from './ServicesContext';

const QUERY_SOURCES = {
  entries: (services: Services) => services.diary.entryChanges,
  readings: (services: Services) => services.diary.readingChanges,
  profile: (services: Services) => services.profile.state,
  minute: (services: Services) => services.time.tickMs,
  day: (services: Services) => services.time.todayIndex,
  unreadableRecords: (services: Services) => services.diary.unreadableRecordChanges,
};

export type QuerySource = keyof typeof QUERY_SOURCES;

function deriveState<Value>(
  sources: readonly ReadableState<unknown>[],
  computeValue: () => Value,
): ReadableState<Value> {
  let cached: { inputs: unknown[]; value: Value } | null = null;
  return {
    getState() {
      const inputs = sources.map((source) => source.getState());
      if (!cached || cached.inputs.some((input, index) => input !== inputs[index])) {
        cached = { inputs, value: computeValue() };
      }
      return cached.value;
    },
    subscribe(listener) {
      const unsubscribers = sources.map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/**
 * Runs `query` during render, and again when one of `sources` changes. `query` must be stable: a
 * module-level function, or memoised with `useCallback`.
 */
export function useQuery<Value>(query: (services: Services) => Value, sources: QuerySource[]) {
  const services = useServices();
  const sourceNames = sources.join();
  const state = useMemo(() => {
    const names = sourceNames.split(',') as QuerySource[];
    const sourceStates = names.map((name) => QUERY_SOURCES[name](services));
    return deriveState(sourceStates, () => query(services));
  }, [services, query, sourceNames]);
  return useSyncExternalStore(state.subscribe, state.getState);
}
