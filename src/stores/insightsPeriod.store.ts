import { create } from 'zustand';

import type { PeriodDayCount } from '@/domain/statistics/period';

/** The period that Insights, its detail screens and the report share. */
export const useInsightsPeriodStore = create<{ dayCount: PeriodDayCount }>(() => ({
  dayCount: 14,
}));

export function selectInsightsPeriod(dayCount: PeriodDayCount): void {
  useInsightsPeriodStore.setState({ dayCount });
}
