import { SegmentedControl } from '@/components';
import { PERIOD_DAY_COUNTS } from '@/domain/statistics/period';
import { selectInsightsPeriod, useInsightsPeriodStore } from '@/stores/insightsPeriod.store';

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function PeriodSelector() {
  const dayCount = useInsightsPeriodStore((state) => state.dayCount);
  return (
    <SegmentedControl
      accessibilityLabel="Period"
      options={PERIOD_OPTIONS}
      value={dayCount}
      onChange={selectInsightsPeriod}
    />
  );
}
