import { z } from 'zod';

import { createGlucoseValue, getEffectiveMmol } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { calculateDurationsSeconds } from '@/domain/statistics/durations';
import { type GlucoseSeries, MAX_SERIES_MGDL, SERIES_FLAGS } from '@/domain/statistics/series';
import { SECOND_MS } from '@/domain/time';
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
type SeriesLine = [number[], number[], number[], Runs<number>, Runs<number>];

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

function fillRuns<
  Value,
  Column extends { fill(value: Value, start: number, end?: number): Column },
>(column: Column, runs: Runs<Value>): Column {
  runs.forEach(([startIndex, value], runIndex) => {
    column.fill(value, startIndex, runs[runIndex + 1]?.[0]);
  });
  return column;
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
    timesSeconds.push(reading.timeMs / SECOND_MS);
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

function decodeSeriesLine(line: string): GlucoseSeries {
  const [times, values, weights, offsetRuns, flagRuns] = JSON.parse(line) as SeriesLine;
  const { length } = times;
  const series: GlucoseSeries = {
    length,
    timesSeconds: new Float64Array(times),
    valuesMgdl: new Uint16Array(values),
    weights: new Uint16Array(weights),
    offsetsMinutes: fillRuns(new Int16Array(length), offsetRuns),
    flags: fillRuns(new Uint8Array(length), flagRuns),
  };
  // For an element that is not a number, an integer array stores 0 and a float array NaN.
  if (
    series.valuesMgdl.length !== length ||
    series.weights.length !== length ||
    series.valuesMgdl.includes(0) ||
    series.timesSeconds.includes(NaN)
  ) {
    throw new Error(`Invalid reading columns; expected ${length} numbers in each`);
  }
  return series;
}

function decodeReadings(seriesLine: string, detailLine = ''): SensorReading[] {
  const { length, timesSeconds, offsetsMinutes, valuesMgdl, flags } = decodeSeriesLine(seriesLine);
  const details = detailLineSchema.parse(JSON.parse(detailLine));
  const origins = fillRuns(new Array<string>(length).fill(''), details.originRuns);
  return origins.map((origin, index) => {
    const exactMmol = details.exactValuesMmol[index];
    const externalId = details.externalIds[index];
    return {
      timeMs: timesSeconds[index]! * SECOND_MS,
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

export function decodeDaySeries(text: string): GlucoseSeries {
  return decodeSeriesLine(text.slice(0, text.indexOf('\n')));
}
