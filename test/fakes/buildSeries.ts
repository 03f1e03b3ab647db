import type { SensorReading } from '@/domain/readings';
import { calculateDurationsSeconds } from '@/domain/statistics/durations';
import { createManualSeries, type GlucoseSeries } from '@/domain/statistics/series';

/** A sensor series that applies the duration rule to `readings` as if they were one day. */
export function buildSeries(readings: readonly SensorReading[]): GlucoseSeries {
  const series = createManualSeries(readings);
  series.weights.set(calculateDurationsSeconds([...series.timesSeconds]));
  return series;
}
