import { useEffect, useState } from 'react';

import type { InsulinName } from '@/platform/insulinNames/insulinNames';
import { useServices } from '@/stores/ServicesContext';

export type InsulinSearch =
  { status: 'idle' | 'failed' } | { status: 'completed'; matches: InsulinName[] };

/** Returns the previous query's result until the search for `query` has finished. */
export function useInsulinSearch(query: string): InsulinSearch {
  const { insulinNames, logError } = useServices().adapters;
  const [search, setSearch] = useState<InsulinSearch>({ status: 'idle' });

  useEffect(() => {
    let isCurrent = true;
    async function runSearch(): Promise<InsulinSearch> {
      if (query === '') return { status: 'idle' };
      try {
        return { status: 'completed', matches: await insulinNames.searchInsulins(query) };
      } catch (error) {
        logError('search insulins', error);
        return { status: 'failed' };
      }
    }
    void runSearch().then((result) => isCurrent && setSearch(result));
    return () => {
      isCurrent = false;
    };
  }, [insulinNames, logError, query]);

  return search;
}
