import { classifyMgdl, GLUCOSE_RANGES, type GlucoseRange, type TargetRange } from '../glucose';
import type { GlucoseSeries } from './series';

export interface GlucoseSummary {
  readingCount: number;
  /** The sum of the weights: covered seconds for a sensor series. */
  totalWeight: number;
  meanMgdl: number;
  /** The sample standard deviation; null for a single reading. */
  sdMgdl: number | null;
  /** Unrounded. Display them through `roundRangePercents`. */
  rangePercents: Record<GlucoseRange, number>;
}

/** Returns null for a series without readings. */
export function summarizeGlucose(
  series: GlucoseSeries,
  target: TargetRange,
): GlucoseSummary | null {
  const { length, valuesMgdl, weights } = series;
  const weightsByMgdl: number[] = [];
  for (let index = 0; index < length; index++) {
    const valueMgdl = valuesMgdl[index]!;
    weightsByMgdl[valueMgdl] = (weightsByMgdl[valueMgdl] ?? 0) + weights[index]!;
  }

  const rangePercents = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  let totalWeight = 0;
  let sum = 0;
  let sumOfSquares = 0;
  weightsByMgdl.forEach((weight, valueMgdl) => {
    totalWeight += weight;
    sum += weight * valueMgdl;
    sumOfSquares += weight * valueMgdl * valueMgdl;
    rangePercents[classifyMgdl(valueMgdl, target)] += weight;
  });
  if (totalWeight === 0) return null;
  for (const range of GLUCOSE_RANGES) rangePercents[range] *= 100 / totalWeight;

  const meanMgdl = sum / totalWeight;
  const variance = Math.max(0, sumOfSquares / totalWeight - meanMgdl * meanMgdl);
  const sdMgdl = length > 1 ? Math.sqrt((variance * length) / (length - 1)) : null;
  return { readingCount: length, totalWeight, meanMgdl, sdMgdl, rangePercents };
}

/** Whole percentages that sum to 100, by the largest remainder method. */
export function roundRangePercents(
  percents: Record<GlucoseRange, number>,
): Record<GlucoseRange, number> {
  const rounded = { ...percents };
  let remainingPoints = 100;
  for (const range of GLUCOSE_RANGES) {
    rounded[range] = Math.floor(percents[range]);
    remainingPoints -= rounded[range];
  }
  const rangesByRemainder = [...GLUCOSE_RANGES].sort(
    (first, second) => (percents[second] % 1) - (percents[first] % 1),
  );
  for (const range of rangesByRemainder.slice(0, remainingPoints)) rounded[range]++;
  return rounded;
}
