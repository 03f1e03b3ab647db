import { View } from 'react-native';

import { ChartCard, Divider, Text, ValueText } from '@/components';
import { RangeBar } from '@/components/charts/RangeBar';
import { describeGoal, describeSource } from '@/domain/statistics/descriptions';
import type { GlucoseInsights } from '@/domain/statistics/glucoseInsights';
import { formatRangePercent, roundRangePercents } from '@/domain/statistics/summary';

interface TimeInRangeCardProps {
  glucose: GlucoseInsights;
  onPress?: () => void;
}

export function TimeInRangeCard({ glucose, onPress }: TimeInRangeCardProps) {
  const { rangePercents } = glucose.summary;
  const inRangeGoal = glucose.sensor?.goals[0];
  return (
    <ChartCard
      title="Time in range"
      caption={describeSource(glucose)}
      onPress={onPress}
      testID="time-in-range"
    >
      <View className="-my-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <ValueText
          variant="display"
          value={String(roundRangePercents(rangePercents).inRange)}
          unit="%"
        />
        {inRangeGoal && <Text variant="caption">{`Goal: ${describeGoal(inRangeGoal)}`}</Text>}
      </View>
      <RangeBar rangePercents={rangePercents} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{`Below range ${formatRangePercent(rangePercents, 'veryLow', 'low')}`}</Text>
        <Text variant="caption">{`Above range ${formatRangePercent(rangePercents, 'high', 'veryHigh')}`}</Text>
      </View>
    </ChartCard>
  );
}
