import type { Formatter } from '../formatter';
import { createGlucoseValue, getEffectiveMgdl, GLUCOSE_RANGES, type TargetRange } from '../glucose';
import { formatMgdl } from '../statistics/descriptions';
import { MINUTE_MS, type TimeRange } from '../time';
import { convertMgdlToMmol } from '../units';
import {
  buildRectanglePath,
  createGridLine,
  createValueLabel,
  getPlotSize,
  type Shape,
  type Size,
} from './drawing';
import {
  buildDotPaths,
  createGlucoseScales,
  type GlucosePoint,
  type GlucoseScales,
} from './glucosePlot';

const MAX_JOINED_MS = 20 * MINUTE_MS;

export interface GlucoseChartContext {
  target: TargetRange;
  formatter: Formatter;
}

/** Scales whose value axis includes every element of `valuesMgdl`. */
export function createScalesForValues(
  range: TimeRange,
  valuesMgdl: readonly number[],
  target: TargetRange,
  plotSize: Size,
): GlucoseScales {
  const points = valuesMgdl.map((valueMgdl) => ({
    timeMs: range.startMs,
    offsetMinutes: 0,
    glucose: createGlucoseValue(convertMgdlToMmol(valueMgdl)),
  }));
  return createGlucoseScales({ range, points, target, ...plotSize });
}

export function createTargetBand(scales: GlucoseScales, target: TargetRange, width: number): Shape {
  const top = scales.getY(target.highMgdl);
  const path = buildRectanglePath(0, top, width, scales.getY(target.lowMgdl) - top);
  return { path, color: 'inRangeFill', opacity: 0.12 };
}

/** The scales, target and value axis that every glucose chart in Insights starts from. */
export function createGlucoseFrame(
  range: TimeRange,
  valuesMgdl: readonly number[],
  { target, formatter }: GlucoseChartContext,
  size: Size,
) {
  const plotSize = getPlotSize(size);
  const scales = createScalesForValues(range, valuesMgdl, target, plotSize);
  return {
    scales,
    plotSize,
    band: createTargetBand(scales, target, plotSize.width),
    gridLines: scales.gridValuesMgdl.map((valueMgdl) =>
      createGridLine(
        scales.getY(valueMgdl),
        plotSize.width,
        valueMgdl <= target.highMgdl ? 'inRangeFill' : 'separator',
      ),
    ),
    labels: scales.gridValuesMgdl.map((valueMgdl) =>
      createValueLabel(formatMgdl(valueMgdl, formatter), scales.getY(valueMgdl), size),
    ),
  };
}

/** A line that breaks at each gap; a point without a neighbour becomes a dot. */
export function buildTracePath(points: readonly GlucosePoint[], scales: GlucoseScales): string {
  return points
    .map(({ timeMs, glucose }, index) => {
      const position = `${scales.getX(timeMs).toFixed(1)} ${scales.getY(getEffectiveMgdl(glucose)).toFixed(1)}`;
      const spacingMs = Math.abs(timeMs - (points[index - 1]?.timeMs ?? Infinity));
      return spacingMs <= MAX_JOINED_MS ? `L${position}` : `M${position}h0.01`;
    })
    .join('');
}

/** One shape per range that has points. */
export function createRangeDots(
  points: readonly GlucosePoint[],
  scales: GlucoseScales,
  target: TargetRange,
  diameter: number,
): Shape[] {
  const paths = buildDotPaths(points, scales, target);
  return GLUCOSE_RANGES.filter((range) => paths[range] !== '').map((range) => ({
    path: paths[range],
    color: `${range}Fill`,
    strokeWidth: diameter,
  }));
}
