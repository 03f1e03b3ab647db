import type { TargetRange } from '../glucose';
import { type GlucoseSource, type GlucoseSources, splitSeriesByLocalDay } from './series';
import { type GlucoseSummary, summarizeGlucose } from './summary';

export interface DayGlucose {
  source: GlucoseSource;
  summary: GlucoseSummary;
}

/** Each local date uses its sensor readings if it has any, and otherwise its manual ones. */
export function summarizeDays(
  sources: GlucoseSources,
  target: TargetRange,
): Map<number, DayGlucose> {
  const daysByIndex = new Map<number, DayGlucose>();
  for (const source of ['sensor', 'manual'] as const) {
    for (const [dayIndex, series] of splitSeriesByLocalDay(sources[source])) {
      const summary = daysByIndex.has(dayIndex) ? null : summarizeGlucose(series, target);
      if (summary) daysByIndex.set(dayIndex, { source, summary });
    }
  }
  return daysByIndex;
}
