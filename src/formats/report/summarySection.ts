import { buildRectanglePath, type Shape } from '@/domain/charts/drawing';
import type { Formatter } from '@/domain/formatter';
import { GLUCOSE_RANGE_LABELS, type GlucoseRange, type TargetRange } from '@/domain/glucose';
import {
  A1C_UNAVAILABLE_MESSAGE,
  describeGoal,
  describeRangeBounds,
  describeSource,
  listDescendingRanges,
} from '@/domain/statistics/descriptions';
import { CV_LABEL, listGlucoseFigures } from '@/domain/statistics/figures';
import type { GlucoseInsights } from '@/domain/statistics/glucoseInsights';
import { MAX_CV_GOAL_PERCENT } from '@/domain/statistics/goals';
import type { Insights } from '@/domain/statistics/insights';
import { formatRangePercent } from '@/domain/statistics/summary';
import { getLocalDayIndex } from '@/domain/time';

import { buildMarkup, type Markup, type MarkupValue, renderNote, renderTable } from './markup';
import { PRINT_COLORS, renderSvg } from './reportCharts';
import type { ReportSection } from './reportSection';

const BAR_SIZE = { width: 30, height: 110 };
const MIN_SEGMENT_HEIGHT = 1.5;
const SEGMENT_GAP = 1;

/** A vertical bar in the order of the table beside it. */
function renderRangeBar(rangePercents: Record<GlucoseRange, number>, target: TargetRange): Markup {
  const ranges = listDescendingRanges(target).filter((range) => rangePercents[range] > 0);
  const sharedHeight = BAR_SIZE.height - ranges.length * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP);
  const shapes: Shape[] = [];
  let top = 0;
  for (const range of ranges) {
    const height = MIN_SEGMENT_HEIGHT + (sharedHeight * rangePercents[range]) / 100;
    shapes.push({
      path: buildRectanglePath(0, top, BAR_SIZE.width, height),
      color: `${range}Fill`,
    });
    top += height + SEGMENT_GAP;
  }
  return renderSvg(shapes, [], BAR_SIZE, 'Time in each range');
}

function renderRanges(
  glucose: GlucoseInsights,
  { target }: Insights,
  formatter: Formatter,
): Markup {
  const { rangePercents } = glucose.summary;
  const rows = listDescendingRanges(target).map((range) => [
    buildMarkup`<svg class="swatch" viewBox="0 0 1 1"><rect width="1" height="1" fill="${PRINT_COLORS[`${range}Fill`]}"/></svg>${GLUCOSE_RANGE_LABELS[range]}`,
    describeRangeBounds(range, target, formatter),
    buildMarkup`<b>${formatRangePercent(rangePercents, range)}</b>`,
  ]);
  const headers = ['Range', formatter.glucoseUnitLabel, glucose.sensor ? 'Time' : 'Readings'];
  return buildMarkup`<div class="ranges">${renderRangeBar(rangePercents, target)}${renderTable(headers, rows, 'figures')}</div>`;
}

function listA1cRows({ a1c, glucose }: Insights, formatter: Formatter): MarkupValue[][] {
  const formatPercent = (percent: number) =>
    buildMarkup`<b>${formatter.formatA1c(percent)} ${formatter.a1cUnitLabel}</b>`;
  const labResult = a1c.labResults.at(-1);
  const rows: MarkupValue[][] = [];
  if (labResult) {
    const date = formatter.formatDate(getLocalDayIndex(labResult), 'dayMonthYear');
    rows.push([`Lab HbA1c, ${date}`, formatPercent(labResult.percent)]);
  }
  if (a1c.estimatePercent !== null) {
    rows.push(['HbA1c estimate, last 14 days', formatPercent(a1c.estimatePercent)]);
  } else if (glucose?.sensor) {
    rows.push(['HbA1c estimate', buildMarkup`<small>${A1C_UNAVAILABLE_MESSAGE}</small>`]);
  }
  return rows;
}

function renderGoals({ sensor }: GlucoseInsights, formatter: Formatter): MarkupValue {
  if (!sensor)
    return renderNote('Finger pricks count equally and describe only the moments of testing.');
  const { goals } = sensor;
  if (goals.length === 0) return null;
  const cells = goals.map(
    (goal) =>
      buildMarkup`<b>${formatter.formatFixed(goal.percent, 1)} %</b> <small>goal ${describeGoal(goal)}</small>`,
  );
  return renderTable(
    goals.map((goal) => goal.label),
    [cells],
    'even spaced',
  );
}

export const SUMMARY_SECTION: ReportSection = {
  title: 'Glucose summary',
  isFirstPage: true,
  hasContent: ({ glucose }) => glucose !== null,
  render(insights, formatter) {
    const glucose = insights.glucose!;
    const figureRows = listGlucoseFigures(glucose, formatter).map(({ label, value, unit }) => [
      label === CV_LABEL
        ? buildMarkup`${label} <small>goal at most ${MAX_CV_GOAL_PERCENT} %</small>`
        : label,
      buildMarkup`<b>${value} ${unit}</b>`,
    ]);
    const rows = [...figureRows, ...listA1cRows(insights, formatter)];
    return buildMarkup`<div class="columns">
      <div>${renderTable([describeSource(glucose), ''], rows, 'figures')}</div>
      <div>${renderRanges(glucose, insights, formatter)}</div>
    </div>${renderGoals(glucose, formatter)}`;
  },
};
