import { scaleLinear } from 'd3-scale';

import {
  classifyGlucose,
  getEffectiveMgdl,
  type GlucoseRange,
  type GlucoseValue,
  type TargetRange,
  VERY_HIGH_ABOVE_MGDL,
} from '../glucose';
import type { TimeRange, ZonedTime } from '../time';

export interface GlucosePoint extends ZonedTime {
  glucose: GlucoseValue;
}

export interface GlucoseScales {
  getX(timeMs: number): number;
  getY(valueMgdl: number): number;
  /** The target bounds and one upper gridline, ascending. */
  gridValuesMgdl: number[];
}

interface PlotOptions {
  range: TimeRange;
  points: readonly GlucosePoint[];
  target: TargetRange;
  width: number;
  height: number;
}

const MIN_AXIS_MGDL = 40;
const UPPER_GRID_STEP_MGDL = 50;
// Keeps a dot at either end of the value axis whole.
const VERTICAL_INSET = 8;

/** The value axis always includes 40 to 250 mg/dL, so that a steady day looks steady. */
export function createGlucoseScales(options: PlotOptions): GlucoseScales {
  const { range, points, target, width, height } = options;
  const valuesMgdl = points.map((point) => getEffectiveMgdl(point.glucose));
  const minMgdl = Math.min(MIN_AXIS_MGDL, ...valuesMgdl);
  const highestMgdl = Math.max(
    VERY_HIGH_ABOVE_MGDL,
    target.highMgdl + UPPER_GRID_STEP_MGDL,
    ...valuesMgdl,
  );
  const maxMgdl = Math.ceil(highestMgdl / UPPER_GRID_STEP_MGDL) * UPPER_GRID_STEP_MGDL;
  return {
    getX: scaleLinear([range.startMs, range.endMs], [0, width]),
    getY: scaleLinear([minMgdl, maxMgdl], [height - VERTICAL_INSET, VERTICAL_INSET]),
    gridValuesMgdl: [target.lowMgdl, target.highMgdl, maxMgdl],
  };
}

/** One SVG path per range. Each point is a short segment that a round line cap draws as a dot. */
export function buildDotPaths(
  points: readonly GlucosePoint[],
  scales: GlucoseScales,
  target: TargetRange,
): Record<GlucoseRange, string> {
  const paths = { veryLow: '', low: '', inRange: '', high: '', veryHigh: '' };
  for (const { timeMs, glucose } of points) {
    const x = scales.getX(timeMs).toFixed(1);
    const y = scales.getY(getEffectiveMgdl(glucose)).toFixed(1);
    paths[classifyGlucose(glucose, target)] += `M${x} ${y}h0.01`;
  }
  return paths;
}

/** The point nearest to `x`; null when none is within `maxDistance`, as in a gap. */
export function findNearestPoint<Point extends { timeMs: number }>(
  points: readonly Point[],
  getX: (timeMs: number) => number,
  x: number,
  maxDistance: number,
): Point | null {
  let nearestPoint: Point | null = null;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = Math.abs(getX(point.timeMs) - x);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
