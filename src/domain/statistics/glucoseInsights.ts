import type { TargetRange } from '../glucose';
import { SECOND_MS } from '../time';
import { calculateGmiPercent, getCoveredMinutes, MIN_A1C_COVERED_MINUTES } from './a1c';
import { type Episode, findEpisodes } from './episodes';
import { evaluateGoals, type RangeGoal, TIGHT_TARGET } from './goals';
import { calculateHourlyProfile, type ProfileHour } from './hourlyProfile';
import { findPatterns, type Pattern } from './patterns';
import type { Period } from './period';
import type { GlucoseSeries, GlucoseSource, GlucoseSources } from './series';
import {
  calculateCvPercent,
  type GlucoseSummary,
  summarizeDistribution,
  summarizeGlucose,
} from './summary';

const MIN_COVERAGE_PERCENT = 70;

/** The figures that only a sensor gives. */
export interface SensorInsights {
  coveragePercent: number;
  tightRangePercent: number;
  cvPercent: number | null;
  gmiPercent: number | null;
  /** Empty unless the target is the standard one. */
  goals: RangeGoal[];
  hours: ProfileHour[];
  episodes: Episode[];
  patterns: Pattern[];
}

/** This period minus the previous one. */
export interface PeriodChange {
  meanMgdl: number;
  inRangePoints: number;
}

export interface GlucoseInsights {
  summary: GlucoseSummary;
  /** Null when `summary` is of manual readings. */
  sensor: SensorInsights | null;
  /** Null unless both periods have enough data from the same source. */
  change: PeriodChange | null;
}

interface GlucoseInsightsInput {
  /** The readings of `period`. */
  sources: GlucoseSources;
  period: Period;
  previousPeriod: Period;
  /** Called only when `period` has enough data for a comparison. */
  readPreviousSeries(source: GlucoseSource): GlucoseSeries;
  target: TargetRange;
}

function calculateCoveragePercent(sensorSummary: GlucoseSummary, period: Period): number {
  return Math.min(100, (100 * sensorSummary.totalWeight * SECOND_MS) / period.elapsedMs);
}

/** 70 % coverage for a sensor; an average of one reading a day for a meter. */
function hasEnoughData(summary: GlucoseSummary, source: GlucoseSource, period: Period): boolean {
  return source === 'sensor'
    ? calculateCoveragePercent(summary, period) >= MIN_COVERAGE_PERCENT
    : summary.readingCount >= period.dayCount;
}

function analyzeSensorSeries(series: GlucoseSeries, period: Period, target: TargetRange) {
  const profile = calculateHourlyProfile(series, target);
  if (!profile) return null;
  const { summary, hours, distribution } = profile;
  const episodes = findEpisodes(series, target);
  const hasGmi =
    hasEnoughData(summary, 'sensor', period) ||
    getCoveredMinutes(summary) >= MIN_A1C_COVERED_MINUTES;
  const sensor: SensorInsights = {
    coveragePercent: calculateCoveragePercent(summary, period),
    tightRangePercent: summarizeDistribution(distribution, series, TIGHT_TARGET)!.rangePercents
      .inRange,
    cvPercent: calculateCvPercent(summary),
    gmiPercent: hasGmi ? calculateGmiPercent(summary.meanMgdl) : null,
    goals: evaluateGoals(summary.rangePercents, target),
    hours,
    episodes,
    patterns: findPatterns(episodes, hours),
  };
  return { summary, sensor };
}

/** Uses sensor readings if `period` has any, and otherwise manual ones. Null without either. */
export function calculateGlucoseInsights(input: GlucoseInsightsInput): GlucoseInsights | null {
  const { sources, period, previousPeriod, readPreviousSeries, target } = input;
  const { summary, sensor } = analyzeSensorSeries(sources.sensor, period, target) ?? {
    summary: summarizeGlucose(sources.manual, target),
    sensor: null,
  };
  if (!summary) return null;

  const source = sensor ? 'sensor' : 'manual';
  const previous = hasEnoughData(summary, source, period)
    ? summarizeGlucose(readPreviousSeries(source), target)
    : null;
  if (!previous || !hasEnoughData(previous, source, previousPeriod)) {
    return { summary, sensor, change: null };
  }
  const change = {
    meanMgdl: summary.meanMgdl - previous.meanMgdl,
    inRangePoints: summary.rangePercents.inRange - previous.rangePercents.inRange,
  };
  return { summary, sensor, change };
}
