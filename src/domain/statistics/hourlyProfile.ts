import type { TargetRange } from '../glucose';
import { listIntegers } from './aggregates';
import { type GlucoseSeries, MAX_SERIES_MGDL, SERIES_EPOCH_DAY_INDEX } from './series';
import { type GlucoseSummary, summarizeDistribution, type WeightedValues } from './summary';

export const MIN_PROFILE_DAY_COUNT = 5;
const MIN_PROFILE_WEIGHT_SECONDS = 2 * 3600;
const BIN_VALUES_MGDL = listIntegers(0, MAX_SERIES_MGDL);
const PERCENTILE_RANKS = [5, 25, 50, 75, 95];

export type Percentiles = Record<'p5' | 'p25' | 'p50' | 'p75' | 'p95', number>;

export interface ProfileHour {
  /** The local dates that have a reading in this hour. */
  dayIndexes: number[];
  /** In mg/dL; null when the hour has too little data. */
  percentiles: Percentiles | null;
}

export interface HourlyProfile {
  summary: GlucoseSummary;
  /** One element for each local hour from 0 to 23. */
  hours: ProfileHour[];
  /** The weight of each value over all hours. */
  distribution: WeightedValues;
}

interface HourHistogram {
  weightsByMgdl: Uint32Array;
  totalWeight: number;
  dayIndexes: number[];
}

function buildHourHistograms(series: GlucoseSeries): HourHistogram[] {
  const { length, timesSeconds, offsetsMinutes, valuesMgdl, weights } = series;
  const histograms = Array.from({ length: 24 }, (): HourHistogram => ({
    weightsByMgdl: new Uint32Array(MAX_SERIES_MGDL + 1),
    totalWeight: 0,
    dayIndexes: [],
  }));
  let index = 0;
  let readingsPerHour = 1;
  while (index < length) {
    // Each iteration takes the consecutive readings of one local hour.
    const offsetMinutes = offsetsMinutes[index]!;
    const hourIndex = Math.floor((timesSeconds[index]! + offsetMinutes * 60) / 3600);
    const hourEndSeconds = (hourIndex + 1) * 3600 - offsetMinutes * 60;

    // The hour usually has as many readings as the one before, so most times are never compared.
    let lastIndex = index + readingsPerHour - 1;
    while (
      offsetsMinutes[lastIndex] !== offsetMinutes ||
      timesSeconds[lastIndex]! >= hourEndSeconds
    ) {
      lastIndex--;
    }
    while (
      timesSeconds[lastIndex + 1]! < hourEndSeconds &&
      offsetsMinutes[lastIndex + 1] === offsetMinutes
    ) {
      lastIndex++;
    }
    readingsPerHour = lastIndex - index + 1;

    const seriesDay = Math.floor(hourIndex / 24);
    const dayIndex = SERIES_EPOCH_DAY_INDEX + seriesDay;
    const histogram = histograms[hourIndex - seriesDay * 24]!;
    const { weightsByMgdl, dayIndexes } = histogram;
    let hourWeight = 0;
    for (; index <= lastIndex; index++) {
      const weight = weights[index]!;
      weightsByMgdl[valuesMgdl[index]!]! += weight;
      hourWeight += weight;
    }
    histogram.totalWeight += hourWeight;
    if (dayIndexes[dayIndexes.length - 1] !== dayIndex) dayIndexes.push(dayIndex);
  }
  return histograms;
}

/**
 * Finds, for each rank, the smallest value whose cumulative weight reaches it. The same scan adds
 * the histogram to `totalWeightsByMgdl`.
 */
function scanHistogram(histogram: HourHistogram, totalWeightsByMgdl: Uint32Array): Percentiles {
  const { weightsByMgdl, totalWeight } = histogram;
  const rankValuesMgdl: number[] = [];
  let valueMgdl = -1;
  let cumulativeWeight = 0;
  for (const rank of [...PERCENTILE_RANKS, 100]) {
    const rankWeight = Math.ceil((totalWeight * rank) / 100);
    while (cumulativeWeight < rankWeight) {
      const weight = weightsByMgdl[++valueMgdl]!;
      if (weight === 0) continue;
      cumulativeWeight += weight;
      totalWeightsByMgdl[valueMgdl]! += weight;
    }
    rankValuesMgdl.push(valueMgdl);
  }
  const [p5 = 0, p25 = 0, p50 = 0, p75 = 0, p95 = 0] = rankValuesMgdl;
  return { p5, p25, p50, p75, p95 };
}

/**
 * The mean, SD, ranges and hourly percentiles of a sensor series, from one pass over its readings.
 * Returns null for a series without readings.
 */
export function calculateHourlyProfile(
  series: GlucoseSeries,
  target: TargetRange,
): HourlyProfile | null {
  const totalWeightsByMgdl = new Uint32Array(MAX_SERIES_MGDL + 1);
  const hours = buildHourHistograms(series).map((histogram) => {
    const { dayIndexes, totalWeight } = histogram;
    const percentiles = scanHistogram(histogram, totalWeightsByMgdl);
    const hasEnoughData =
      dayIndexes.length >= MIN_PROFILE_DAY_COUNT && totalWeight >= MIN_PROFILE_WEIGHT_SECONDS;
    return { dayIndexes, percentiles: hasEnoughData ? percentiles : null };
  });
  const distribution = { valuesMgdl: BIN_VALUES_MGDL, weights: totalWeightsByMgdl };
  const summary = summarizeDistribution(distribution, series, target);
  return summary && { summary, hours, distribution };
}

export function hasPercentiles(hours: readonly ProfileHour[]): boolean {
  return hours.some((hour) => hour.percentiles !== null);
}
