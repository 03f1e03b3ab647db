import type { GlucoseValue, TargetRange } from '../glucose';
import { compareByTime, MINUTE_MS, type ZonedTime } from '../time';
import { getSeriesGlucose, getSeriesTimeMs, type GlucoseSeries, SERIES_FLAGS } from './series';

export const EPISODE_MINUTES = 15;
/** Longer than one missed reading of a 15-minute sensor. */
const MAX_GAP_SECONDS = 20 * 60;

export type EpisodeKind = 'low' | 'high';

/** The time is that of the first reading beyond the target. */
export interface Episode extends ZonedTime {
  kind: EpisodeKind;
  /** Until the end of the last reading beyond the target, in whole minutes. */
  durationMs: number;
  /** The lowest reading of a low episode, or the highest of a high one. */
  extreme: GlucoseValue;
}

/** Consecutive readings of a series; both indexes are included. */
interface Run {
  firstIndex: number;
  lastIndex: number;
}

const OUT_OF_RANGE_FLAGS = {
  low: SERIES_FLAGS.indexOf('belowRange'),
  high: SERIES_FLAGS.indexOf('aboveRange'),
};

function isAfterGap({ timesSeconds, weights }: GlucoseSeries, index: number): boolean {
  return timesSeconds[index]! - timesSeconds[index - 1]! - weights[index - 1]! > MAX_GAP_SECONDS;
}

/** The runs of readings beyond the target. A gap ends a run. */
function findRunsBeyondTarget(
  series: GlucoseSeries,
  kind: EpisodeKind,
  target: TargetRange,
): Run[] {
  const { length, valuesMgdl, flags } = series;
  const { lowMgdl, highMgdl } = target;
  const outOfRangeFlag = OUT_OF_RANGE_FLAGS[kind];
  const isLowKind = kind === 'low';
  const runs: Run[] = [];
  let run: Run | undefined;
  for (let index = 0; index < length; index++) {
    const isInside = isLowKind ? valuesMgdl[index]! >= lowMgdl : valuesMgdl[index]! <= highMgdl;
    if (isInside && flags[index] !== outOfRangeFlag) continue;
    if (run?.lastIndex === index - 1 && !isAfterGap(series, index)) {
      run.lastIndex = index;
    } else {
      run = { firstIndex: index, lastIndex: index };
      runs.push(run);
    }
  }
  return runs;
}

/** Rounded, because three readings 299 seconds apart stand for 15 minutes. */
function measureMinutes({ timesSeconds, weights }: GlucoseSeries, run: Run): number {
  const endSeconds = timesSeconds[run.lastIndex]! + weights[run.lastIndex]!;
  return Math.round((endSeconds - timesSeconds[run.firstIndex]!) / 60);
}

/** Whether only a short stay inside the target, and no gap, separates the two runs. */
function isContinuation(series: GlucoseSeries, earlier: Run, later: Run): boolean {
  const inside = { firstIndex: earlier.lastIndex + 1, lastIndex: later.firstIndex - 1 };
  if (isAfterGap(series, inside.firstIndex) || isAfterGap(series, later.firstIndex)) return false;
  return measureMinutes(series, inside) < EPISODE_MINUTES;
}

function mergeEpisodeRuns(
  series: GlucoseSeries,
  runs: readonly Run[],
  minimumMinutes: number,
): Run[] {
  const episodeRuns: Run[] = [];
  for (const run of runs) {
    const lastEpisode = episodeRuns.at(-1);
    if (lastEpisode && isContinuation(series, lastEpisode, run))
      lastEpisode.lastIndex = run.lastIndex;
    else if (measureMinutes(series, run) >= minimumMinutes) episodeRuns.push({ ...run });
  }
  return episodeRuns;
}

function findExtremeIndex(series: GlucoseSeries, run: Run, kind: EpisodeKind): number {
  const { valuesMgdl, flags } = series;
  const outOfRangeFlag = OUT_OF_RANGE_FLAGS[kind];
  const direction = kind === 'low' ? -1 : 1;
  let extremeIndex = run.firstIndex;
  for (let index = run.firstIndex; index <= run.lastIndex; index++) {
    if (flags[index] === outOfRangeFlag) return index;
    if ((valuesMgdl[index]! - valuesMgdl[extremeIndex]!) * direction > 0) extremeIndex = index;
  }
  return extremeIndex;
}

/**
 * An episode starts after `minimumMinutes` in a row beyond the target. It ends after 15 minutes
 * back inside, or at a gap in the readings.
 */
export function findEpisodesOfKind(
  series: GlucoseSeries,
  kind: EpisodeKind,
  target: TargetRange,
  minimumMinutes = EPISODE_MINUTES,
): Episode[] {
  const runs = findRunsBeyondTarget(series, kind, target);
  return mergeEpisodeRuns(series, runs, minimumMinutes).map((run) => ({
    kind,
    timeMs: getSeriesTimeMs(series, run.firstIndex),
    offsetMinutes: series.offsetsMinutes[run.firstIndex]!,
    durationMs: measureMinutes(series, run) * MINUTE_MS,
    extreme: getSeriesGlucose(series, findExtremeIndex(series, run, kind)),
  }));
}

/** The low and high episodes of a sensor series, ascending by time. */
export function findEpisodes(series: GlucoseSeries, target: TargetRange): Episode[] {
  return [
    ...findEpisodesOfKind(series, 'low', target),
    ...findEpisodesOfKind(series, 'high', target),
  ].sort(compareByTime);
}
