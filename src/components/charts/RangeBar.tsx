import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

import { GLUCOSE_RANGE_LABELS, GLUCOSE_RANGES, type GlucoseRange } from '@/domain/glucose';
import { formatRangePercent } from '@/domain/statistics/summary';

import { Text } from '../Text';
import { useIsLargeText } from '../theme';

export const RANGE_FILL_CLASSES: Record<GlucoseRange, string> = {
  veryLow: 'bg-very-low-fill',
  low: 'bg-low-fill',
  inRange: 'bg-in-range-fill',
  high: 'bg-high-fill',
  veryHigh: 'bg-very-high-fill',
};

interface RangeBarProps {
  /** Unrounded, as in `GlucoseSummary`. */
  rangePercents: Record<GlucoseRange, number>;
}

/** The share of each of the five glucose ranges, as a bar with its legend. */
export function RangeBar({ rangePercents }: RangeBarProps) {
  const isStacked = useIsLargeText();
  const summary = GLUCOSE_RANGES.map(
    (range) => `${GLUCOSE_RANGE_LABELS[range]} ${formatRangePercent(rangePercents, range)}`,
  ).join(', ');
  return (
    <View accessible role="img" aria-label={summary} className="gap-3">
      <View className="h-3.5 flex-row gap-0.5">
        {GLUCOSE_RANGES.filter((range) => rangePercents[range] > 0).map((range) => (
          <View
            key={range}
            className={cn('min-w-1 rounded-md', RANGE_FILL_CLASSES[range])}
            style={{ flexGrow: rangePercents[range], flexBasis: 0 }}
          />
        ))}
      </View>
      <View className={isStacked ? 'gap-1' : 'flex-row flex-wrap justify-between gap-x-1'}>
        {GLUCOSE_RANGES.map((range) => (
          <View
            key={range}
            className={cn(isStacked && 'flex-row-reverse items-center justify-between')}
          >
            <Text variant="label" className="font-bold">
              {formatRangePercent(rangePercents, range)}
            </Text>
            <Text variant="caption">{GLUCOSE_RANGE_LABELS[range]}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
