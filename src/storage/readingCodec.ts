import { z } from 'zod';

import { createGlucoseValue, getEffectiveMmol } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { calculateDurationsSeconds } from '@/domain/statistics/durations';
import {
  allocateSeries,
  convertToSeriesSeconds,
  getSeriesTimeMs,
  type GlucoseSeries,
  limitWeightBefore,
  MAX_SERIES_MGDL,
  SERIES_FLAGS,
} from '@/domain/statistics/series';
import { TRENDS } from '@/domain/trend';
import { convertMgdlToMmol, roundToMgdl } from '@/domain/units';

/*
 * A list of readings is two lines of JSON. Statistics parse only the first:
 *   1. [timesSeconds, valuesMgdl, weights, offsetRuns, flagRuns]
 *   2. {exactValuesMmol, trends, externalIds, originRuns}
 * A day record is its readings, followed by its deleted readings in the same form, if any.
 * A run is [startIndex, value] and lasts until the next run.
 */

export interface ReadingDay {
  readings: readonly SensorReading[];
  /** Kept as tombstones, so that a later sync does not restore them. */
  deletedReadings: readonly SensorReading[];
}

type Runs<Value> = [startIndex: number, value: Value][];
export type SeriesLine = [number[], number[], number[], Runs<number>, Runs<number>];

const NO_TREND = '-';

// The long columns are checked as they are read: zod costs more per element than parsing does.
const detailLineSchema = z.object({
  /** By reading index, for each value that integer mg/dL does not reproduce exactly. */
  exactValuesMmol: z.custom<Record<number, unknown>>((value) => value instanceof Object),
  /** One character per reading: an index into `TRENDS`, or `NO_TREND`. */
  trends: z.string(),
  /** Empty when no reading has an id. */
  externalIds: z.custom<unknown[]>(Array.isArray),
  originRuns: z.array(z.tuple([z.number(), z.string()])),
});

function appendRun<Value>(runs: Runs<Value>, index: number, value: Value): void {
  if (runs.length === 0 || runs[runs.length - 1]![1] !== value) runs.push([index, value]);
}

/** Each run fills `column` from `startIndex` plus its own index. The last one ends at `endIndex`. */
function fillRuns<Value>(
  column: { fill(value: Value, start: number, end: number): unknown },
  runs: Runs<Value>,
  startIndex: number,
  endIndex: number,
): void {
  runs.forEach((run, runIndex) => {
    const nextRun = runs[runIndex + 1];
    column.fill(run[1], startIndex + run[0], nextRun ? startIndex + nextRun[0] : endIndex);
  });
}

function encodeReadings(readings: readonly SensorReading[]): string {
  const timesSeconds: number[] = [];
  const valuesMgdl: number[] = [];
  const offsetRuns: Runs<number> = [];
  const flagRuns: Runs<number> = [];
  const originRuns: Runs<string> = [];
  const exactValuesMmol: Record<number, number> = {};
  let trends = '';
  readings.forEach((reading, index) => {
    const valueMmol = getEffectiveMmol(reading.glucose);
    const valueMgdl = Math.min(roundToMgdl(valueMmol), MAX_SERIES_MGDL);
    timesSeconds.push(convertToSeriesSeconds(reading.timeMs));
    valuesMgdl.push(valueMgdl);
    if (convertMgdlToMmol(valueMgdl) !== valueMmol) exactValuesMmol[index] = valueMmol;
    trends += reading.trend === null ? NO_TREND : TRENDS.indexOf(reading.trend);
    appendRun(offsetRuns, index, reading.offsetMinutes);
    appendRun(flagRuns, index, SERIES_FLAGS.indexOf(reading.glucose.flag));
    appendRun(originRuns, index, reading.origin);
  });
  const hasExternalIds = readings.some((reading) => reading.externalId !== null);
  const externalIds = hasExternalIds ? readings.map((reading) => reading.externalId) : [];
  const weights = calculateDurationsSeconds(timesSeconds);
  const seriesLine: SeriesLine = [timesSeconds, valuesMgdl, weights, offsetRuns, flagRuns];
  const detailLine = { exactValuesMmol, trends, externalIds, originRuns };
  return `${JSON.stringify(seriesLine)}\n${JSON.stringify(detailLine)}`;
}

/** Parses the first line of `text`. */
export function parseSeriesLine(text: string): SeriesLine {
  const line = JSON.parse(text.split('\n', 1)[0]!) as SeriesLine;
  const [times, values, weights, offsetRuns, flagRuns] = line;
  // Math.min returns NaN for an element that is not a number, and checks a column in one call.
  const isValid =
    values.length === times.length &&
    weights.length === times.length &&
    Math.min(...values) >= 1 &&
    !Number.isNaN(Math.min(...times)) &&
    offsetRuns.every(Array.isArray) &&
    flagRuns.every(Array.isArray);
  if (!isValid)
    throw new Error(`Invalid reading columns; expected ${times.length} numbers in each`);
  return line;
}

/** `lines` belong to ascending days. */
export function joinSeriesLines(lines: readonly SeriesLine[]): GlucoseSeries {
  const series = allocateSeries(lines.reduce((total, line) => total + line[0].length, 0));
  let startIndex = 0;
  for (const [times, values, weights, offsetRuns, flagRuns] of lines) {
    if (times.length === 0) continue;
    const endIndex = startIndex + times.length;
    series.timesSeconds.set(times, startIndex);
    series.valuesMgdl.set(values, startIndex);
    series.weights.set(weights, startIndex);
    fillRuns(series.offsetsMinutes, offsetRuns, startIndex, endIndex);
    fillRuns(series.flags, flagRuns, startIndex, endIndex);
    limitWeightBefore(series, startIndex);
    startIndex = endIndex;
  }
  return series;
}

function decodeReadings(seriesLine: string, detailLine = ''): SensorReading[] {
  const series = joinSeriesLines([parseSeriesLine(seriesLine)]);
  const { length, offsetsMinutes, valuesMgdl, flags } = series;
  const details = detailLineSchema.parse(JSON.parse(detailLine));
  const origins = new Array<string>(length).fill('');
  fillRuns(origins, details.originRuns, 0, length);
  return origins.map((origin, index) => {
    const exactMmol = details.exactValuesMmol[index];
    const externalId = details.externalIds[index];
    return {
      timeMs: getSeriesTimeMs(series, index),
      offsetMinutes: offsetsMinutes[index]!,
      glucose: createGlucoseValue(
        typeof exactMmol === 'number' ? exactMmol : convertMgdlToMmol(valuesMgdl[index]!),
        SERIES_FLAGS[flags[index]!],
      ),
      trend: TRENDS[Number(details.trends[index])] ?? null,
      externalId: typeof externalId === 'string' ? externalId : null,
      origin,
    };
  });
}

export function encodeReadingDay({ readings, deletedReadings }: ReadingDay): string {
  const text = encodeReadings(readings);
  return deletedReadings.length === 0 ? text : `${text}\n${encodeReadings(deletedReadings)}`;
}

export function decodeReadingDay(text: string): ReadingDay {
  const [seriesLine = '', detailLine, deletedSeriesLine, deletedDetailLine] = text.split('\n');
  return {
    readings: decodeReadings(seriesLine, detailLine),
    deletedReadings:
      deletedSeriesLine === undefined ? [] : decodeReadings(deletedSeriesLine, deletedDetailLine),
  };
}
