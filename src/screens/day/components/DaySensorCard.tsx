import { ChartCard, Text } from '@/components';
import { RangeBar } from '@/components/charts/RangeBar';
import { formatCount } from '@/domain/formatter';
import type { GlucoseSummary } from '@/domain/statistics/summary';
import { convertMgdlToMmol } from '@/domain/units';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';

export function DaySensorCard({
  dayIndex,
  summary,
}: {
  dayIndex: number;
  summary: GlucoseSummary;
}) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const average = formatter.formatGlucose(convertMgdlToMmol(summary.meanMgdl));
  return (
    <ChartCard
      title="Sensor"
      caption={formatCount(summary.readingCount, 'reading')}
      onPress={() => navigation.navigate('DayReadings', { dayIndex })}
    >
      <RangeBar rangePercents={summary.rangePercents} />
      <Text variant="caption">{`Average ${average} ${formatter.glucoseUnitLabel}`}</Text>
    </ChartCard>
  );
}
