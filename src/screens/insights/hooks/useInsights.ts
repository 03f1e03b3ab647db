import { useCallback } from 'react';

import type { Insights } from '@/domain/statistics/insights';
import type { Services } from '@/services/services';
import { useInsightsPeriodStore } from '@/stores/insightsPeriod.store';
import { useQuery } from '@/stores/useQuery';

import { useIsVisible } from './useIsVisible';

/** The figures of the selected period. A hidden screen causes no calculation. */
export function useInsights(): Insights {
  const dayCount = useInsightsPeriodStore((state) => state.dayCount);
  const isVisible = useIsVisible();
  const queryInsights = useCallback(
    ({ insights }: Services) =>
      isVisible ? insights.getInsights(dayCount) : insights.getCachedInsights(dayCount),
    [dayCount, isVisible],
  );
  return useQuery(queryInsights, ['entries', 'readings', 'profile', 'minute']);
}
