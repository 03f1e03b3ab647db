import {
  classifyMgdl,
  createGlucoseValue,
  type GlucoseValue,
  isLowRange,
  type TargetRange,
} from './glucose';
import { type GlucoseSeries, SERIES_FLAGS } from './statistics/series';
import { SECOND_MS, type ZonedTime } from './time';
import { convertMgdlToMmol } from './units';

/** A run of sensor readings below the target. The time is that of its first reading. */
export interface SensorLow extends ZonedTime {
  durationMs: number;
  readingCount: number;
  nadir: GlucoseValue;
}

/** Low readings belong to one run until this long has passed without one. */
const RECOVERY_SECONDS = 15 * 60;
const BELOW_RANGE_FLAG = SERIES_FLAGS.indexOf('belowRange');

function getEndSeconds(series: GlucoseSeries, index: number): number {
  return series.timesSeconds[index]! + series.weights[index]!;
}

function groupLowIndexes(series: GlucoseSeries, target: TargetRange): number[][] {
  const runs: number[][] = [];
  let runEndSeconds = -Infinity;
  for (let index = 0; index < series.length; index++) {
    const isBelowRange = series.flags[index] === BELOW_RANGE_FLAG;
    if (!isBelowRange && !isLowRange(classifyMgdl(series.valuesMgdl[index]!, target))) continue;
    if (series.timesSeconds[index]! - runEndSeconds >= RECOVERY_SECONDS) runs.push([]);
    runs[runs.length - 1]!.push(index);
    runEndSeconds = getEndSeconds(series, index);
  }
  return runs;
}

/** A below-range reading is lower than any measured value. */
function findNadir(series: GlucoseSeries, indexes: readonly number[]): GlucoseValue {
  const belowRangeIndexes = indexes.filter((index) => series.flags[index] === BELOW_RANGE_FLAG);
  const hasBelowRange = belowRangeIndexes.length > 0;
  const valuesMgdl = (hasBelowRange ? belowRangeIndexes : indexes).map(
    (index) => series.valuesMgdl[index]!,
  );
  const nadirMmol = convertMgdlToMmol(Math.min(...valuesMgdl));
  return createGlucoseValue(nadirMmol, hasBelowRange ? 'belowRange' : 'normal');
}

/** Unlike an episode, a low has no minimum duration: the diary must not hide a single reading. */
export function findSensorLows(series: GlucoseSeries, target: TargetRange): SensorLow[] {
  return groupLowIndexes(series, target).map((indexes) => {
    const firstIndex = indexes[0]!;
    const startSeconds = series.timesSeconds[firstIndex]!;
    return {
      timeMs: startSeconds * SECOND_MS,
      offsetMinutes: series.offsetsMinutes[firstIndex]!,
      durationMs: (getEndSeconds(series, indexes.at(-1)!) - startSeconds) * SECOND_MS,
      readingCount: indexes.length,
      nadir: findNadir(series, indexes),
    };
  });
}
