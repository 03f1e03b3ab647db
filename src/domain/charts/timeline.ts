import { type Entry, type EntryOf, filterEntries } from '../entries';
import { formatCount, formatDuration, type Formatter } from '../formatter';
import { getEffectiveMmol } from '../glucose';
import type { SensorReading } from '../readings';
import type { TimeRange, TimeZone } from '../time';

export interface TimedAmount {
  timeMs: number;
  amount: number;
}

/** What the glucose chart draws. Each list ascends by time. */
export interface GlucoseTimeline {
  range: TimeRange;
  timeZone: TimeZone;
  readings: readonly SensorReading[];
  fingerPricks: readonly EntryOf<'glucose'>[];
  carbs: readonly TimedAmount[];
  /** Includes corrections. Kept apart from `basals`, so that merged markers never add the two. */
  boluses: readonly TimedAmount[];
  basals: readonly TimedAmount[];
}

function getDoseAmount({ timeMs, units }: EntryOf<'insulin'>): TimedAmount {
  return { timeMs, amount: units };
}

export function createTimeline(
  range: TimeRange,
  timeZone: TimeZone,
  readings: readonly SensorReading[],
  entries: readonly Entry[],
): GlucoseTimeline {
  const lastTimeMs = Math.max(readings.at(-1)?.timeMs ?? 0, entries.at(-1)?.timeMs ?? 0);
  const doses = filterEntries(entries, 'insulin');
  const firstTimeMs = Math.min(readings[0]?.timeMs ?? Infinity, entries[0]?.timeMs ?? Infinity);
  return {
    range: {
      startMs: Math.min(range.startMs, firstTimeMs),
      endMs: Math.max(range.endMs, lastTimeMs),
    },
    timeZone,
    readings,
    fingerPricks: filterEntries(entries, 'glucose'),
    carbs: filterEntries(entries, 'meal').map(({ timeMs, carbsG }) => ({ timeMs, amount: carbsG })),
    boluses: doses.filter(({ kind }) => kind !== 'basal').map(getDoseAmount),
    basals: doses.filter(({ kind }) => kind === 'basal').map(getDoseAmount),
  };
}

export function isTimelineEmpty(timeline: GlucoseTimeline): boolean {
  const { readings, fingerPricks, carbs, boluses, basals } = timeline;
  return [readings, fingerPricks, carbs, boluses, basals].every((list) => list.length === 0);
}

/** The chart's text for screen readers. */
export function describeTimeline(timeline: GlucoseTimeline, formatter: Formatter): string {
  const { range, readings, fingerPricks, carbs, boluses, basals } = timeline;
  const sentences = [`Glucose chart, ${formatDuration(range.endMs - range.startMs)}`];
  if (readings.length > 0) {
    const valuesMmol = readings.map((reading) => getEffectiveMmol(reading.glucose));
    const lowest = formatter.formatGlucose(Math.min(...valuesMmol));
    const highest = formatter.formatGlucose(Math.max(...valuesMmol));
    const count = formatCount(readings.length, 'sensor reading');
    sentences.push(`${count} from ${lowest} to ${highest} ${formatter.glucoseUnitLabel}`);
  }
  if (fingerPricks.length > 0) {
    const values = fingerPricks.map(
      (entry) => `${formatter.formatGlucoseValue(entry.glucose)} at ${formatter.formatTime(entry)}`,
    );
    sentences.push(`Finger pricks: ${values.join(', ')}`);
  }
  if (readings.length + fingerPricks.length === 0) sentences.push('No readings');
  const doseCount = boluses.length + basals.length;
  sentences.push(`${formatCount(carbs.length, 'meal')} and ${formatCount(doseCount, 'dose')}`);
  return `${sentences.join('. ')}.`;
}
