import { classifyMgdl, GLUCOSE_RANGES, type GlucoseRange, type TargetRange } from '../glucose';
import { calculateSum } from './aggregates';
import { type GlucoseSeries, SERIES_FLAGS } from './series';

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

/** Values with their weights: the columns of a series, or the bins of a histogram. */
export type WeightedValues = Record<'valuesMgdl' | 'weights', ArrayLike<number>>;

const OUT_OF_RANGE_FLAGS = [
  [SERIES_FLAGS.indexOf('belowRange'), 'veryLow'],
  [SERIES_FLAGS.indexOf('aboveRange'), 'veryHigh'],
] as const;

/** Returns null for a series without readings. */
export function summarizeGlucose(
  series: GlucoseSeries,
  target: TargetRange,
): GlucoseSummary | null {
  return summarizeDistribution(series, series, target);
}

/** `distribution` holds the same total weight per value as `series`, in any order. */
export function summarizeDistribution(
  { valuesMgdl, weights }: WeightedValues,
  series: GlucoseSeries,
  target: TargetRange,
): GlucoseSummary | null {
  const { lowMgdl, highMgdl } = target;
  const rangeWeights = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  let inRangeWeight = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0, { length } = weights; index < length; index++) {
    const weight = weights[index]!;
    if (weight === 0) continue;
    const valueMgdl = valuesMgdl[index]!;
    const weightedValue = weight * valueMgdl;
    sum += weightedValue;
    sumOfSquares += weightedValue * valueMgdl;
    // Most readings are in range, and a call per reading is the main cost on an interpreter.
    if (valueMgdl >= lowMgdl && valueMgdl <= highMgdl) inRangeWeight += weight;
    else rangeWeights[classifyMgdl(valueMgdl, target)] += weight;
  }
  rangeWeights.inRange += inRangeWeight;
  reclassifyOutOfRangeReadings(rangeWeights, series, target);

  const totalWeight = calculateSum(Object.values(rangeWeights));
  if (totalWeight === 0) return null;
  const rangePercents = { ...rangeWeights };
  for (const range of GLUCOSE_RANGES)
    rangePercents[range] = (100 * rangeWeights[range]) / totalWeight;

  const readingCount = series.length;
  const meanMgdl = sum / totalWeight;
  const variance = Math.max(0, sumOfSquares / totalWeight - meanMgdl * meanMgdl);
  const sdMgdl =
    readingCount > 1 ? Math.sqrt((variance * readingCount) / (readingCount - 1)) : null;
  return { readingCount, totalWeight, meanMgdl, sdMgdl, rangePercents };
}

/** A device's limit can lie inside the target, but a reading beyond it is never in range. */
function reclassifyOutOfRangeReadings(
  rangeWeights: Record<GlucoseRange, number>,
  { flags, valuesMgdl, weights }: GlucoseSeries,
  target: TargetRange,
): void {
  for (const [flag, range] of OUT_OF_RANGE_FLAGS) {
    for (let index = flags.indexOf(flag); index >= 0; index = flags.indexOf(flag, index + 1)) {
      rangeWeights[classifyMgdl(valuesMgdl[index]!, target)] -= weights[index]!;
      rangeWeights[range] += weights[index]!;
    }
  }
}

/** The coefficient of variation; null for a single reading. */
export function calculateCvPercent({ sdMgdl, meanMgdl }: GlucoseSummary): number | null {
  return sdMgdl === null ? null : (100 * sdMgdl) / meanMgdl;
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

/** The displayed share of `ranges`, such as "4 %". Time that rounds to nothing reads "<1 %". */
export function formatRangePercent(
  percents: Record<GlucoseRange, number>,
  ...ranges: GlucoseRange[]
): string {
  const roundedPercents = roundRangePercents(percents);
  const roundedPercent = calculateSum(ranges.map((range) => roundedPercents[range]));
  const isRoundedAway = roundedPercent === 0 && ranges.some((range) => percents[range] > 0);
  return `${isRoundedAway ? '<1' : roundedPercent} %`;
}
