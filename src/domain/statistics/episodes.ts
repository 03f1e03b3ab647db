import type { GlucoseValue, TargetRange } from '../glucose';
import { compareByTime, MINUTE_MS, SECOND_MS, type ZonedTime } from '../time';
import { getSeriesGlucose, type GlucoseSeries, SERIES_FLAGS } from './series';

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

/** Consecutive readings on the same side of a threshold, without a gap. */
interface Run {
  firstIndex: number;
  lastIndex: number;
  isBeyond: boolean;
  isAfterGap: boolean;
}

const OUT_OF_RANGE_FLAGS = {
  low: SERIES_FLAGS.indexOf('belowRange'),
  high: SERIES_FLAGS.indexOf('aboveRange'),
};

function splitIntoRuns(series: GlucoseSeries, kind: EpisodeKind, target: TargetRange): Run[] {
  const { length, timesSeconds, valuesMgdl, flags, weights } = series;
  const { lowMgdl, highMgdl } = target;
  const outOfRangeFlag = OUT_OF_RANGE_FLAGS[kind];
  const isLowKind = kind === 'low';
  const runs: Run[] = [];
  let run: Run | undefined;
  let gapStartSeconds = 0;
  for (let index = 0; index < length; index++) {
    const timeSeconds = timesSeconds[index]!;
    const isAfterGap = timeSeconds - gapStartSeconds > MAX_GAP_SECONDS;
    const isBeyond =
      (isLowKind ? valuesMgdl[index]! < lowMgdl : valuesMgdl[index]! > highMgdl) ||
      flags[index] === outOfRangeFlag;
    if (run && !isAfterGap && run.isBeyond === isBeyond) {
      run.lastIndex = index;
    } else {
      run = { firstIndex: index, lastIndex: index, isBeyond, isAfterGap };
      runs.push(run);
    }
    gapStartSeconds = timeSeconds + weights[index]!;
  }
  return runs;
}

/** Rounded, because three readings 299 seconds apart stand for 15 minutes. */
function measureMinutes({ timesSeconds, weights }: GlucoseSeries, run: Run): number {
  const endSeconds = timesSeconds[run.lastIndex]! + weights[run.lastIndex]!;
  return Math.round((endSeconds - timesSeconds[run.firstIndex]!) / 60);
}

function mergeEpisodeRuns(
  series: GlucoseSeries,
  runs: readonly Run[],
  minimumMinutes: number,
): Run[] {
  const episodeRuns: Run[] = [];
  let openRun: Run | null = null;
  for (const run of runs) {
    const minutes = measureMinutes(series, run);
    if (run.isAfterGap || (!run.isBeyond && minutes >= EPISODE_MINUTES)) openRun = null;
    if (!run.isBeyond) continue;
    if (openRun) {
      openRun.lastIndex = run.lastIndex;
    } else if (minutes >= minimumMinutes) {
      openRun = { ...run };
      episodeRuns.push(openRun);
    }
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
  const runs = splitIntoRuns(series, kind, target);
  return mergeEpisodeRuns(series, runs, minimumMinutes).map((run) => ({
    kind,
    timeMs: series.timesSeconds[run.firstIndex]! * SECOND_MS,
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
