import { useMemo } from 'react';

import { ChartCard, Text } from '@/components';
import { DrawnChart } from '@/components/charts/DrawnChart';
import { createManualReadingsChart, createProfileChart } from '@/domain/charts/timeOfDayCharts';
import { formatCount } from '@/domain/formatter';
import type { TargetRange } from '@/domain/glucose';
import {
  hasPercentiles,
  MIN_PROFILE_DAY_COUNT,
  type ProfileHour,
} from '@/domain/statistics/hourlyProfile';
import type { Insights } from '@/domain/statistics/insights';
import { useFormatter } from '@/stores/useFormatter';

interface ProfileChartProps {
  hours: readonly ProfileHour[];
  target: TargetRange;
  height: number;
}

export function ProfileChart({ hours, target, height }: ProfileChartProps) {
  const formatter = useFormatter();
  const chart = useMemo(
    () => (hasPercentiles(hours) ? createProfileChart(hours, { target, formatter }) : null),
    [hours, target, formatter],
  );
  if (chart) return <DrawnChart chart={chart} height={height} />;
  return (
    <Text tone="muted">{`Your typical day appears after ${MIN_PROFILE_DAY_COUNT} days of sensor readings.`}</Text>
  );
}

export function FingerPricksCard({
  insights,
  onPress,
}: {
  insights: Insights;
  onPress?: () => void;
}) {
  const { target, manual } = insights;
  const formatter = useFormatter();
  const chart = useMemo(
    () => createManualReadingsChart(manual.readings, { target, formatter }),
    [manual, target, formatter],
  );
  return (
    <ChartCard
      title="By time of day"
      caption={formatCount(manual.readings.length, 'finger prick')}
      onPress={onPress}
    >
      <DrawnChart chart={chart} height={onPress ? 160 : 220} />
    </ChartCard>
  );
}
