import type { GlucoseRange } from '../glucose';

/** The theme colour on screen; the report has its own palette for each name. */
export type ChartColor =
  `${GlucoseRange}Fill` | 'foreground' | 'muted' | 'separator' | 'insulin' | 'carbs';

export interface Shape {
  /** SVG path data. */
  path: string;
  color: ChartColor;
  opacity?: number;
  /** The path is stroked with round caps when this is set, and filled otherwise. */
  strokeWidth?: number;
  isDashed?: boolean;
}

export interface Label {
  text: string;
  x: number;
  /** The vertical centre. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

/** A position at which the touch cursor can rest. */
export interface CursorStop {
  x: number;
  y: number;
  title: string;
  detail: string;
}

export interface Size {
  width: number;
  height: number;
}

/** A chart as plain data, which both the screens and the report render. */
export interface Drawing {
  /** In painting order. */
  shapes: Shape[];
  labels: Label[];
  stops: CursorStop[];
}

export interface Chart {
  /** What the chart shows, for screen readers. */
  summary: string;
  draw(size: Size): Drawing;
}

const VALUE_AXIS_WIDTH = 40;
export const TIME_AXIS_HEIGHT = 22;

/** The area inside the axes. The value axis is on the right, and the time axis below. */
export function getPlotSize({ width, height }: Size): Size {
  return { width: width - VALUE_AXIS_WIDTH, height: height - TIME_AXIS_HEIGHT };
}

export function createValueLabel(text: string, y: number, size: Size): Label {
  return { text, x: size.width, y, anchor: 'end' };
}

export function createTimeLabel(
  text: string,
  x: number,
  size: Size,
  anchor: Label['anchor'] = 'middle',
): Label {
  return { text, x, y: size.height - 9, anchor };
}

export function createGridLine(y: number, width: number, color: ChartColor = 'separator'): Shape {
  return { path: `M0 ${y.toFixed(1)}H${width}`, color, strokeWidth: 1, isDashed: true };
}

export function buildRectanglePath(x: number, y: number, width: number, height: number): string {
  const widthText = width.toFixed(1);
  return `M${x.toFixed(1)} ${y.toFixed(1)}h${widthText}v${height.toFixed(1)}h-${widthText}Z`;
}

/** The stop nearest to `x`; null when none is within `maxDistance`, as in a gap. */
export function findCursorStop(
  stops: readonly CursorStop[],
  x: number,
  maxDistance: number,
): CursorStop | null {
  const getDistance = (stop: CursorStop) => Math.abs(stop.x - x);
  return stops
    .filter((stop) => getDistance(stop) <= maxDistance)
    .reduce<CursorStop | null>(
      (nearest, stop) => (nearest && getDistance(nearest) <= getDistance(stop) ? nearest : stop),
      null,
    );
}
