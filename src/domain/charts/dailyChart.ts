import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { Formatter } from '../formatter';
import { calculateSum } from '../statistics/aggregates';
import type { DailyValue } from '../statistics/dailyValues';
import {
  buildRectanglePath,
  type ChartColor,
  createGridLine,
  createTimeLabel,
  createValueLabel,
  type Drawing,
  getPlotSize,
  type Shape,
  type Size,
} from './drawing';

export interface DailyLayer {
  label: string;
  days: readonly DailyValue[];
  color: ChartColor;
  opacity?: number;
}

export interface DailyChartOptions {
  /** Bars are stacked from zero, with the first layer at the bottom. */
  style: 'line' | 'bars';
  layers: readonly DailyLayer[];
  firstDayIndex: number;
  lastDayIndex: number;
  /** The value axis of a line spans at least this, so that a small change looks small. */
  minSpan?: number;
  /** The cursor's text for one date, from the value of each layer. */
  formatValues(values: (number | undefined)[]): string;
}

interface DailyScales {
  getX(dayIndex: number): number;
  getY(value: number): number;
  dayWidth: number;
}

const VERTICAL_INSET = 8;
const DOT_DIAMETER = 7;
const MAX_BAR_WIDTH = 22;
const MAX_DAYS_WITHOUT_YEAR = 120;

/** For each date with a value, the value of each layer. */
function collectValuesByDay(layers: readonly DailyLayer[]): Map<number, (number | undefined)[]> {
  const valuesByDay = new Map<number, (number | undefined)[]>();
  layers.forEach(({ days }, layerIndex) => {
    for (const { dayIndex, value } of days) {
      if (!valuesByDay.has(dayIndex))
        valuesByDay.set(
          dayIndex,
          layers.map(() => undefined),
        );
      valuesByDay.get(dayIndex)![layerIndex] = value;
    }
  });
  return valuesByDay;
}

function sumLayers(values: (number | undefined)[]): number {
  return calculateSum(values.map((value) => value ?? 0));
}

function getLineDomain({ layers, minSpan = 1 }: DailyChartOptions): [number, number] {
  const values = layers.flatMap(({ days }) => days.map((day) => day.value));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

function createLineShapes({ days, color }: DailyLayer, scales: DailyScales): Shape[] {
  const points = days.map(({ dayIndex, value }): [number, number] => [
    scales.getX(dayIndex),
    scales.getY(value),
  ]);
  const dotsPath = points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join('');
  return [
    { path: line()(points) ?? '', color, strokeWidth: 2 },
    { path: dotsPath, color, strokeWidth: days.length > 31 ? DOT_DIAMETER / 2 : DOT_DIAMETER },
  ];
}

function createBarShapes(
  layers: readonly DailyLayer[],
  valuesByDay: Map<number, (number | undefined)[]>,
  { getX, getY, dayWidth }: DailyScales,
): Shape[] {
  const barWidth = Math.min(MAX_BAR_WIDTH, dayWidth * 0.7);
  return layers.map(({ color, opacity }, layerIndex) => {
    const barPaths = Array.from(valuesByDay, ([dayIndex, values]) => {
      const bottom = getY(sumLayers(values.slice(0, layerIndex)));
      const top = getY(sumLayers(values.slice(0, layerIndex + 1)));
      return buildRectanglePath(getX(dayIndex) - barWidth / 2, top, barWidth, bottom - top);
    });
    return { path: barPaths.join(''), color, opacity };
  });
}

/** Values by date on a true time axis. At least one layer has a value. */
export function drawDailyChart(
  options: DailyChartOptions,
  formatter: Formatter,
  size: Size,
): Drawing {
  const { style, layers, formatValues } = options;
  const plotSize = getPlotSize(size);
  const valuesByDay = collectValuesByDay(layers);
  // After travel, an entry's own date can lie just outside the period.
  const firstDayIndex = Math.min(options.firstDayIndex, ...valuesByDay.keys());
  const lastDayIndex = Math.max(options.lastDayIndex, ...valuesByDay.keys());
  const dayCount = lastDayIndex - firstDayIndex + 1;
  const valueDomain =
    style === 'line'
      ? getLineDomain(options)
      : [0, Math.max(1, ...Array.from(valuesByDay.values(), sumLayers))];
  const getY = scaleLinear(valueDomain, [plotSize.height - VERTICAL_INSET, VERTICAL_INSET]).nice(3);
  const getX = scaleLinear(
    [firstDayIndex - 0.5, lastDayIndex + 0.5],
    [DOT_DIAMETER / 2, plotSize.width],
  );
  const scales = { getX, getY, dayWidth: plotSize.width / dayCount };
  const ticks = getY.ticks(3);
  const dateStyle = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'dayMonthYear' : 'dayMonth';
  const formatTick = (tick: number) =>
    tick >= 1000 ? `${formatter.formatNumber(tick / 1000, 1)}k` : formatter.formatNumber(tick, 1);

  return {
    shapes: [
      ...ticks.map((tick) => createGridLine(getY(tick), plotSize.width)),
      ...(style === 'line'
        ? layers.flatMap((layer) => createLineShapes(layer, scales))
        : createBarShapes(layers, valuesByDay, scales)),
    ],
    labels: [
      ...ticks.map((tick) => createValueLabel(formatTick(tick), getY(tick), size)),
      createTimeLabel(formatter.formatDate(firstDayIndex, dateStyle), 0, size, 'start'),
      createTimeLabel(formatter.formatDate(lastDayIndex, dateStyle), plotSize.width, size, 'end'),
    ],
    stops: Array.from(valuesByDay, ([dayIndex, values]) => ({
      x: getX(dayIndex),
      y: getY(style === 'line' ? (values[0] ?? 0) : sumLayers(values)),
      title: formatValues(values),
      detail: formatter.formatDate(dayIndex, dateStyle),
    })),
  };
}
