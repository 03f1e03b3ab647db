import {
  createGlucoseValue,
  getEffectiveMgdl,
  type GlucoseFlag,
  type GlucoseValue,
} from '../glucose';
import { DAY_MS, SECOND_MS, type TimeRange, type ZonedTime } from '../time';
import { convertMgdlToMmol } from '../units';

/** `GlucoseSeries.flags` holds indexes into this list. The order is part of the stored format. */
export const SERIES_FLAGS: readonly GlucoseFlag[] = ['normal', 'belowRange', 'aboveRange'];

/** No sensor reports this much. A larger stored value counts as this one in a sensor series. */
export const MAX_SERIES_MGDL = 1000;

/**
 * Series times count from 2020-01-01 UTC, which is part of the stored format. They then have nine
 * digits, and JSON.parse reads those three times faster than the ten digits of Unix time.
 */
export const SERIES_EPOCH_DAY_INDEX = 18_262;
const SERIES_EPOCH_MS = SERIES_EPOCH_DAY_INDEX * DAY_MS;

/** Glucose readings as columns of equal length, ascending by time. The input of all statistics. */
export interface GlucoseSeries {
  length: number;
  /** Since the series epoch. `getSeriesTimeMs` gives Unix time. */
  timesSeconds: Float64Array;
  offsetsMinutes: Int16Array;
  /** Integer mg/dL; the device's limit for an out-of-range reading. */
  valuesMgdl: Uint16Array;
  flags: Uint8Array;
  /** The seconds that a sensor reading counts for; 1 for every manual reading. */
  weights: Uint16Array;
}

export type GlucoseSource = 'sensor' | 'manual';

/** The two sources are never mixed in one figure, because their weights differ. */
export type GlucoseSources = Record<GlucoseSource, GlucoseSeries>;

export function convertToSeriesSeconds(timeMs: number): number {
  return Math.floor((timeMs - SERIES_EPOCH_MS) / SECOND_MS);
}

export function getSeriesTimeMs(series: GlucoseSeries, index: number): number {
  return SERIES_EPOCH_MS + series.timesSeconds[index]! * SECOND_MS;
}

export function allocateSeries(length: number): GlucoseSeries {
  return {
    length,
    timesSeconds: new Float64Array(length),
    offsetsMinutes: new Int16Array(length),
    valuesMgdl: new Uint16Array(length),
    flags: new Uint8Array(length),
    weights: new Uint16Array(length),
  };
}

function copySeries(source: GlucoseSeries, target: GlucoseSeries, targetIndex: number): void {
  target.timesSeconds.set(source.timesSeconds, targetIndex);
  target.offsetsMinutes.set(source.offsetsMinutes, targetIndex);
  target.valuesMgdl.set(source.valuesMgdl, targetIndex);
  target.flags.set(source.flags, targetIndex);
  target.weights.set(source.weights, targetIndex);
}

/** Where two parts of a series meet at `index`, the earlier one counts only until the later one. */
export function limitWeightBefore({ timesSeconds, weights }: GlucoseSeries, index: number): void {
  if (index === 0) return;
  const spacingSeconds = timesSeconds[index]! - timesSeconds[index - 1]!;
  weights[index - 1] = Math.min(weights[index - 1]!, spacingSeconds);
}

function concatenateSeries(parts: readonly GlucoseSeries[]): GlucoseSeries {
  const series = allocateSeries(parts.reduce((total, part) => total + part.length, 0));
  let startIndex = 0;
  for (const part of parts.filter(({ length }) => length > 0)) {
    copySeries(part, series, startIndex);
    limitWeightBefore(series, startIndex);
    startIndex += part.length;
  }
  return series;
}

/** A view of the readings from `startIndex` up to, and excluding, `endIndex`. */
function sliceSeries(series: GlucoseSeries, startIndex: number, endIndex: number): GlucoseSeries {
  return {
    length: Math.max(0, endIndex - startIndex),
    timesSeconds: series.timesSeconds.subarray(startIndex, endIndex),
    offsetsMinutes: series.offsetsMinutes.subarray(startIndex, endIndex),
    valuesMgdl: series.valuesMgdl.subarray(startIndex, endIndex),
    flags: series.flags.subarray(startIndex, endIndex),
    weights: series.weights.subarray(startIndex, endIndex),
  };
}

/** The index of the first reading at or after `timeMs`; `series.length` if there is none. */
export function findSeriesIndex(series: GlucoseSeries, timeMs: number): number {
  let lowIndex = 0;
  let highIndex = series.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (getSeriesTimeMs(series, middleIndex) < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** A view of the readings inside `range`. */
export function selectSeriesRange(series: GlucoseSeries, range: TimeRange): GlucoseSeries {
  const startIndex = findSeriesIndex(series, range.startMs);
  return sliceSeries(series, startIndex, findSeriesIndex(series, range.endMs));
}

/** The reading at `index`, at the resolution of the series. */
export function getSeriesGlucose(series: GlucoseSeries, index: number): GlucoseValue {
  const valueMmol = convertMgdlToMmol(series.valuesMgdl[index]!);
  return createGlucoseValue(valueMmol, SERIES_FLAGS[series.flags[index]!]);
}

/** Splits by local date. Westward travel across midnight can give one date several parts. */
export function splitSeriesByLocalDay(series: GlucoseSeries): Map<number, GlucoseSeries> {
  const { timesSeconds, offsetsMinutes, length } = series;
  const seriesByDay = new Map<number, GlucoseSeries>();
  let startIndex = 0;
  while (startIndex < length) {
    const offsetMinutes = offsetsMinutes[startIndex]!;
    const seriesDay = Math.floor((timesSeconds[startIndex]! + offsetMinutes * 60) / 86_400);
    const dayIndex = SERIES_EPOCH_DAY_INDEX + seriesDay;
    const dayEndSeconds = (seriesDay + 1) * 86_400 - offsetMinutes * 60;
    let endIndex = startIndex + 1;
    while (offsetsMinutes[endIndex] === offsetMinutes && timesSeconds[endIndex]! < dayEndSeconds) {
      endIndex++;
    }
    const part = sliceSeries(series, startIndex, endIndex);
    const earlierPart = seriesByDay.get(dayIndex);
    seriesByDay.set(dayIndex, earlierPart ? concatenateSeries([earlierPart, part]) : part);
    startIndex = endIndex;
  }
  return seriesByDay;
}

/** A series in which every reading has the same weight. `readings` ascend by time. */
export function createManualSeries(
  readings: readonly (ZonedTime & { glucose: GlucoseValue })[],
): GlucoseSeries {
  const series = allocateSeries(readings.length);
  series.weights.fill(1);
  readings.forEach((reading, index) => {
    series.timesSeconds[index] = convertToSeriesSeconds(reading.timeMs);
    series.offsetsMinutes[index] = reading.offsetMinutes;
    series.valuesMgdl[index] = getEffectiveMgdl(reading.glucose);
    series.flags[index] = SERIES_FLAGS.indexOf(reading.glucose.flag);
  });
  return series;
}
