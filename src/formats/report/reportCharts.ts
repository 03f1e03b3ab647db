import type { Chart, ChartColor, Label, Shape, Size } from '@/domain/charts/drawing';
import type { Trend } from '@/domain/charts/trends';

import { buildMarkup, type Markup, type MarkupValue } from './markup';

/** The range colours differ in lightness from their neighbours, so they survive greyscale. */
export const PRINT_COLORS: Record<ChartColor, string> = {
  veryLowFill: '#6b0a24',
  lowFill: '#f0524f',
  inRangeFill: '#0a7545',
  highFill: '#e5a100',
  veryHighFill: '#b8470b',
  foreground: '#18181b',
  muted: '#52525b',
  separator: '#c4c4cb',
  insulin: '#0862be',
  carbs: '#7a3fd1',
};

const HALF_WIDTH_SIZE = { width: 330, height: 112 };
/** From the vertical centre of a label to its baseline. */
const BASELINE_OFFSET = 3.5;

function renderShape({ path, color, opacity = 1, strokeWidth, isDashed }: Shape): Markup {
  const paint = strokeWidth
    ? buildMarkup`fill="none" stroke="${PRINT_COLORS[color]}" stroke-width="${strokeWidth}" stroke-dasharray="${isDashed ? '3 4' : 'none'}"`
    : buildMarkup`fill="${PRINT_COLORS[color]}"`;
  return buildMarkup`<path d="${path}" opacity="${opacity}" ${paint}/>`;
}

function renderLabel({ text, x, y, anchor }: Label): Markup {
  return buildMarkup`<text x="${x}" y="${y + BASELINE_OFFSET}" text-anchor="${anchor}">${text}</text>`;
}

export function renderSvg(
  shapes: readonly Shape[],
  labels: readonly Label[],
  size: Size,
  summary: string,
): Markup {
  return buildMarkup`<svg viewBox="0 0 ${size.width} ${size.height}" role="img" aria-label="${summary}" stroke-linecap="round" stroke-linejoin="round">${shapes.map(renderShape)}${labels.map(renderLabel)}</svg>`;
}

export function renderChart(chart: Chart, size: Size): Markup {
  const { shapes, labels } = chart.draw(size);
  return renderSvg(shapes, labels, size, chart.summary);
}

function renderTrend(trend: Trend | undefined): Markup {
  if (!trend) return buildMarkup`<figure></figure>`;
  return buildMarkup`<figure>
    <figcaption>${trend.title} <b>${trend.value} ${trend.unit}</b> <small>${trend.caption}</small></figcaption>
    ${renderChart(trend, HALF_WIDTH_SIZE)}
  </figure>`;
}

export function splitIntoRows<Item>(items: readonly Item[], rowLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rowLength) }, (_, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

/** Two charts to a row. */
export function renderTrends(trends: readonly Trend[]): MarkupValue {
  return splitIntoRows(trends, 2).map(
    ([left, right]) =>
      buildMarkup`<div class="columns whole">${renderTrend(left)}${renderTrend(right)}</div>`,
  );
}
