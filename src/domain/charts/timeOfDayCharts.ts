import { area, curveMonotoneX, line } from 'd3-shape';

import type { EntryOf } from '../entries';
import { formatCount, type Formatter } from '../formatter';
import { classifyGlucose, getEffectiveMgdl, type TargetRange } from '../glucose';
import { formatMgdl, formatMgdlSpan } from '../statistics/descriptions';
import type { Percentiles, ProfileHour } from '../statistics/hourlyProfile';
import { getSeriesGlucose, getSeriesTimeMs, type GlucoseSeries } from '../statistics/series';
import {
  DAY_MS,
  getLocalDayIndex,
  getLocalMinuteOfDay,
  HOUR_MS,
  MINUTE_MS,
  type ZonedTime,
} from '../time';
import { type Chart, createTimeLabel, type Label, type Shape, type Size } from './drawing';
import {
  buildTracePath,
  createGlucoseFrame,
  createRangeDots,
  createScalesForValues,
  createTargetBand,
  type GlucoseChartContext,
} from './glucoseFrame';
import type { GlucoseScales } from './glucosePlot';

// On these charts `timeMs` is the time since local midnight.
const DAY_RANGE = { startMs: 0, endMs: DAY_MS };
const WIDE_CHART_WIDTH = 500;
const MAX_THUMBNAIL_POINT_COUNT = 288;

export const PROFILE_BAND_OPACITIES = { outer: 0.2, inner: 0.36 };

interface ProfilePoint {
  timeMs: number;
  percentiles: Percentiles | null;
}

function getTimeOfDayMs(time: ZonedTime): number {
  return getLocalMinuteOfDay(time) * MINUTE_MS;
}

function createHourLabels(scales: GlucoseScales, formatter: Formatter, size: Size): Label[] {
  const hours = size.width < WIDE_CHART_WIDTH ? [3, 9, 15, 21] : [3, 6, 9, 12, 15, 18, 21];
  return hours.map((hour) =>
    createTimeLabel(formatter.formatHour(hour), scales.getX(hour * HOUR_MS), size),
  );
}

/** An hour is a point at its middle. It extends to its edge where no neighbour continues it. */
function listProfilePoints(hours: readonly ProfileHour[]): ProfilePoint[] {
  return hours.flatMap(({ percentiles }, hour) => {
    const pointHours = [hour + 0.5];
    if (percentiles && !hours[hour - 1]?.percentiles) pointHours.unshift(hour);
    if (percentiles && !hours[hour + 1]?.percentiles) pointHours.push(hour + 1);
    return pointHours.map((pointHour) => ({ timeMs: pointHour * HOUR_MS, percentiles }));
  });
}

function createProfileShapes(points: ProfilePoint[], scales: GlucoseScales): Shape[] {
  const hasData = (point: ProfilePoint) => point.percentiles !== null;
  const getX = (point: ProfilePoint) => scales.getX(point.timeMs);
  const selectY = (key: keyof Percentiles) => (point: ProfilePoint) =>
    scales.getY(point.percentiles![key]);
  const buildBand = (lowKey: keyof Percentiles, highKey: keyof Percentiles) =>
    area(getX, selectY(lowKey), selectY(highKey)).defined(hasData).curve(curveMonotoneX)(points) ??
    '';
  const medianPath =
    line(getX, selectY('p50')).defined(hasData).curve(curveMonotoneX)(points) ?? '';
  return [
    { path: buildBand('p5', 'p95'), color: 'insulin', opacity: PROFILE_BAND_OPACITIES.outer },
    { path: buildBand('p25', 'p75'), color: 'insulin', opacity: PROFILE_BAND_OPACITIES.inner },
    { path: medianPath, color: 'foreground', strokeWidth: 2.5 },
  ];
}

export function formatHourSpan(hour: number, formatter: Formatter): string {
  return `${formatter.formatHour(hour)}–${formatter.formatHour(hour + 1)}`;
}

/** The ambulatory glucose profile. At least one of `hours` has percentiles. */
export function createProfileChart(
  hours: readonly ProfileHour[],
  context: GlucoseChartContext,
): Chart {
  const { formatter } = context;
  const filledHours = hours.flatMap(({ percentiles }, hour) =>
    percentiles ? { hour, ...percentiles } : [],
  );
  const hoursByMedian = [...filledHours].sort((first, second) => first.p50 - second.p50);
  const describeMedian = ({ hour, p50 }: (typeof filledHours)[number]) =>
    `${formatMgdl(p50, formatter)} ${formatter.glucoseUnitLabel} at ${formatter.formatHour(hour)}`;
  return {
    summary: `Typical day. The median is lowest, ${describeMedian(hoursByMedian[0]!)}, and highest, ${describeMedian(hoursByMedian.at(-1)!)}.`,
    draw(size) {
      const valuesMgdl = filledHours.flatMap(({ p5, p95 }) => [p5, p95]);
      const { scales, gridLines, labels } = createGlucoseFrame(
        DAY_RANGE,
        valuesMgdl,
        context,
        size,
      );
      return {
        shapes: [...createProfileShapes(listProfilePoints(hours), scales), ...gridLines],
        labels: [...labels, ...createHourLabels(scales, formatter, size)],
        stops: filledHours.map(({ hour, p25, p50, p75 }) => ({
          x: scales.getX((hour + 0.5) * HOUR_MS),
          y: scales.getY(p50),
          title: `${formatMgdl(p50, formatter)} (${formatMgdlSpan(p25, p75, formatter)})`,
          detail: formatHourSpan(hour, formatter),
        })),
      };
    },
  };
}

/** Every finger prick as a dot at its time of day. */
export function createManualReadingsChart(
  readings: readonly EntryOf<'glucose'>[],
  context: GlucoseChartContext,
): Chart {
  const { formatter, target } = context;
  return {
    summary: `${formatCount(readings.length, 'finger prick')} by time of day.`,
    draw(size) {
      const valuesMgdl = readings.map((reading) => getEffectiveMgdl(reading.glucose));
      const { scales, band, gridLines, labels } = createGlucoseFrame(
        DAY_RANGE,
        valuesMgdl,
        context,
        size,
      );
      const points = readings.map((reading) => ({ ...reading, timeMs: getTimeOfDayMs(reading) }));
      return {
        shapes: [band, ...gridLines, ...createRangeDots(points, scales, target, 6)],
        labels: [...labels, ...createHourLabels(scales, formatter, size)],
        stops: readings.map((reading) => ({
          x: scales.getX(getTimeOfDayMs(reading)),
          y: scales.getY(getEffectiveMgdl(reading.glucose)),
          title: `${formatter.formatGlucoseValue(reading.glucose)} ${formatter.glucoseUnitLabel}`,
          detail: `${formatter.formatDate(getLocalDayIndex(reading))}, ${formatter.formatTime(reading)}`,
        })),
      };
    },
  };
}

/** One local date of sensor readings, without axes. A dense day is thinned, but keeps every low. */
export function drawDayThumbnail(
  series: GlucoseSeries,
  maxMgdl: number,
  target: TargetRange,
  size: Size,
): Shape[] {
  const scales = createScalesForValues(DAY_RANGE, [maxMgdl], target, size);
  const stride = Math.ceil(series.length / MAX_THUMBNAIL_POINT_COUNT);
  const points = [];
  for (let index = 0; index < series.length; index++) {
    if (index % stride !== 0 && series.valuesMgdl[index]! >= target.lowMgdl) continue;
    const timeMs = getTimeOfDayMs({
      timeMs: getSeriesTimeMs(series, index),
      offsetMinutes: series.offsetsMinutes[index]!,
    });
    points.push({ timeMs, offsetMinutes: 0, glucose: getSeriesGlucose(series, index) });
  }
  const outsidePoints = points.filter(
    ({ glucose }) => classifyGlucose(glucose, target) !== 'inRange',
  );
  return [
    createTargetBand(scales, target, size.width),
    ...createRangeDots(outsidePoints, scales, target, 2.6),
    { path: buildTracePath(points, scales), color: 'foreground', strokeWidth: 0.9 },
  ];
}
