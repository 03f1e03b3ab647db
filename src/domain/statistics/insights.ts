import { type Entry, type EntryOf, filterEntries } from '../entries';
import type { TargetRange } from '../glucose';
import type { HealthDay } from '../health';
import { DAY_MS, getLocalDayIndex, getRecentRange, type TimeRange, type TimeZone } from '../time';
import { A1C_WINDOW_MS, estimateA1cPercent, getCoveredMinutes } from './a1c';
import { calculateIntake, calculateVitals, type Intake, type Vitals } from './dailyValues';
import { calculateGlucoseInsights, type GlucoseInsights } from './glucoseInsights';
import { calculateManualInsights, type ManualInsights } from './manualReadings';
import { getCurrentPeriod, getPreviousPeriod, type Period } from './period';
import { type BlockRatio, calculateRatios } from './ratio';
import {
  createManualSeries,
  type GlucoseSeries,
  type GlucoseSource,
  type GlucoseSources,
  selectSeriesRange,
} from './series';
import { summarizeGlucose } from './summary';

/** Read access to the diary. Every list ascends by time. */
export interface DiaryReader {
  readSensorSeries(range: TimeRange): GlucoseSeries;
  listEntries(range: TimeRange): Entry[];
  listLabResults(): EntryOf<'labA1c'>[];
  listHealthDays(): readonly HealthDay[];
}

export interface A1cInsights {
  /** From the last 14 days, whichever period is selected; null when coverage is too low. */
  estimatePercent: number | null;
  coveredMinutes: number;
  /** From the whole diary, ascending by time. */
  labResults: EntryOf<'labA1c'>[];
}

export interface Insights {
  period: Period;
  target: TargetRange;
  entries: Entry[];
  sources: GlucoseSources;
  glucose: GlucoseInsights | null;
  manual: ManualInsights;
  a1c: A1cInsights;
  ratios: BlockRatio[];
  intake: Intake;
  vitals: Vitals;
}

export interface InsightsRequest {
  dayCount: number;
  nowMs: number;
  timeZone: TimeZone;
  target: TargetRange;
}

export function createManualSeriesFromEntries(entries: readonly Entry[]): GlucoseSeries {
  return createManualSeries(filterEntries(entries, 'glucose'));
}

export function calculateInsights(diary: DiaryReader, request: InsightsRequest): Insights {
  const { dayCount, nowMs, timeZone, target } = request;
  const period = getCurrentPeriod(dayCount, nowMs, timeZone);
  const a1cRange = getRecentRange(nowMs, A1C_WINDOW_MS);
  // The margin covers every UTC offset, and keeps a meal and its bolus together across midnight.
  const extendedRange = { startMs: (period.firstDayIndex - 1) * DAY_MS, endMs: period.endMs };
  const extendedEntries = diary.listEntries(extendedRange);
  const extendedSources = {
    sensor: diary.readSensorSeries({
      startMs: Math.min(extendedRange.startMs, a1cRange.startMs),
      endMs: period.endMs,
    }),
    manual: createManualSeriesFromEntries(extendedEntries),
  };
  // An entry counts by its own date, as in the diary, so that travel cuts no day's totals in two.
  const entries = extendedEntries.filter(
    (entry) => getLocalDayIndex(entry) >= period.firstDayIndex,
  );
  const sources = {
    sensor: selectSeriesRange(extendedSources.sensor, period),
    manual: createManualSeriesFromEntries(entries),
  };
  const a1cSummary = summarizeGlucose(selectSeriesRange(extendedSources.sensor, a1cRange), target);

  const previousPeriod = getPreviousPeriod(period, timeZone);
  const readPreviousSeries = (source: GlucoseSource) =>
    source === 'sensor'
      ? diary.readSensorSeries(previousPeriod)
      : createManualSeriesFromEntries(diary.listEntries(previousPeriod));

  return {
    period,
    target,
    entries,
    sources,
    glucose: calculateGlucoseInsights({
      sources,
      period,
      previousPeriod,
      readPreviousSeries,
      target,
    }),
    manual: calculateManualInsights(filterEntries(entries, 'glucose')),
    a1c: {
      estimatePercent: estimateA1cPercent(a1cSummary),
      coveredMinutes: getCoveredMinutes(a1cSummary),
      labResults: diary.listLabResults(),
    },
    ratios: calculateRatios(extendedEntries, extendedSources, period.firstDayIndex),
    intake: calculateIntake(entries),
    vitals: calculateVitals(
      entries,
      diary.listHealthDays().filter(({ dayIndex }) => dayIndex >= period.firstDayIndex),
    ),
  };
}
