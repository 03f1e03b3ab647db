import { ChartCard, ValueText } from '@/components';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { DrawnChart } from '@/components/charts/DrawnChart';
import type { Trend } from '@/domain/charts/trends';

export function TrendCard({ trend }: { trend: Trend }) {
  return (
    <ChartCard title={trend.title} caption={trend.caption}>
      <ValueText variant="title" className="-mt-2" value={trend.value} unit={trend.unit} />
      <DrawnChart chart={trend} height={132} />
      {trend.layers.length > 1 && <ChartLegend items={trend.layers} />}
    </ChartCard>
  );
}
