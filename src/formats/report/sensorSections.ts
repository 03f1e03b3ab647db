import { createProfileChart, drawDayThumbnail } from '@/domain/charts/timeOfDayCharts';
import { formatDuration, type Formatter } from '@/domain/formatter';
import { calculateMedian, listIntegers } from '@/domain/statistics/aggregates';
import {
  describePattern,
  EPISODE_KIND_LABELS,
  formatMgdl,
  MISSING_VALUE,
} from '@/domain/statistics/descriptions';
import { type Episode, EPISODE_MINUTES, type EpisodeKind } from '@/domain/statistics/episodes';
import { hasPercentiles, MIN_PROFILE_DAY_COUNT } from '@/domain/statistics/hourlyProfile';
import type { Insights } from '@/domain/statistics/insights';
import { allocateSeries, getSeriesTimeMs, splitSeriesByLocalDay } from '@/domain/statistics/series';
import { formatRangePercent, summarizeGlucose } from '@/domain/statistics/summary';
import { getEffectiveMgdl } from '@/domain/glucose';
import { getLocalDayIndex } from '@/domain/time';

import { buildMarkup, type MarkupValue, renderNote, renderTable } from './markup';
import { renderChart, renderSvg, splitIntoRows } from './reportCharts';
import type { ReportSection } from './reportSection';

const PROFILE_SIZE = { width: 690, height: 250 };
const THUMBNAIL_SIZE = { width: 96, height: 80 };
const FIRST_PAGE_DAY_COUNT = 14;
const DAYS_PER_ROW = 7;

const hasSensor = ({ glucose }: Insights) => Boolean(glucose?.sensor);

export const PROFILE_SECTION: ReportSection = {
  title: 'Ambulatory glucose profile',
  isFirstPage: true,
  hasContent: hasSensor,
  render({ glucose, target }, formatter) {
    const { hours } = glucose!.sensor!;
    if (!hasPercentiles(hours))
      return renderNote(`The profile needs ${MIN_PROFILE_DAY_COUNT} days of sensor readings.`);
    return [
      renderNote(
        `${formatter.glucoseUnitLabel} by time of day. Line: median. Dark band: 25th to 75th percentile. Light band: 5th to 95th. The two lower dashed lines mark the target.`,
      ),
      renderChart(createProfileChart(hours, { target, formatter }), PROFILE_SIZE),
    ];
  },
};

/** All thumbnails of a report share one value axis. */
function renderThumbnails(
  dayIndexes: number[],
  { sources, target }: Insights,
  formatter: Formatter,
): MarkupValue {
  const seriesByDay = splitSeriesByLocalDay(sources.sensor);
  const maxMgdl = sources.sensor.valuesMgdl.reduce((max, valueMgdl) => Math.max(max, valueMgdl), 0);
  const renderDay = (dayIndex: number | undefined) => {
    if (dayIndex === undefined) return buildMarkup`<div></div>`;
    const series = seriesByDay.get(dayIndex) ?? allocateSeries(0);
    const summary = summarizeGlucose(series, target);
    const date = `${formatter.formatDate(dayIndex, 'weekday')} ${formatter.formatDate(dayIndex)}`;
    const inRange = summary ? formatRangePercent(summary.rangePercents, 'inRange') : MISSING_VALUE;
    const shapes = drawDayThumbnail(series, maxMgdl, target, THUMBNAIL_SIZE);
    return buildMarkup`<div><p><span>${date}</span><b>${inRange}</b></p>${renderSvg(shapes, [], THUMBNAIL_SIZE, date)}</div>`;
  };
  return splitIntoRows(dayIndexes, DAYS_PER_ROW).map(
    (row) =>
      buildMarkup`<div class="days">${listIntegers(0, DAYS_PER_ROW - 1).map((column) => renderDay(row[column]))}</div>`,
  );
}

function getFirstRecentDay({ period }: Insights): number {
  return Math.max(period.firstDayIndex, period.lastDayIndex - FIRST_PAGE_DAY_COUNT + 1);
}

/** After travel, the first reading's own date can lie before the period. */
function getFirstSensorDay({ period, sources: { sensor } }: Insights): number {
  const dayIndex = getLocalDayIndex({
    timeMs: getSeriesTimeMs(sensor, 0),
    offsetMinutes: sensor.offsetsMinutes[0]!,
  });
  return Math.max(period.firstDayIndex, dayIndex);
}

export const RECENT_DAYS_SECTION: ReportSection = {
  title: 'Daily profiles',
  isFirstPage: true,
  hasContent: hasSensor,
  render(insights, formatter) {
    const { period, target } = insights;
    const dayIndexes = listIntegers(getFirstRecentDay(insights), period.lastDayIndex);
    const targetText = `${formatMgdl(target.lowMgdl, formatter)} to ${formatMgdl(target.highMgdl, formatter)} ${formatter.glucoseUnitLabel}`;
    return [
      renderNote(
        `The last ${dayIndexes.length} days, midnight to midnight, with time in range. The band is ${targetText}.`,
      ),
      renderThumbnails(dayIndexes, insights, formatter),
    ];
  },
};

export const EARLIER_DAYS_SECTION: ReportSection = {
  title: 'Earlier daily profiles',
  isLong: true,
  hasContent: (insights) =>
    hasSensor(insights) && getFirstSensorDay(insights) < getFirstRecentDay(insights),
  render: (insights, formatter) =>
    renderThumbnails(
      listIntegers(getFirstSensorDay(insights), getFirstRecentDay(insights) - 1),
      insights,
      formatter,
    ),
};

function listEpisodeCells(
  kind: EpisodeKind,
  allEpisodes: readonly Episode[],
  formatter: Formatter,
): string[] {
  const episodes = allEpisodes
    .filter((episode) => episode.kind === kind)
    .sort((first, second) => getEffectiveMgdl(first.extreme) - getEffectiveMgdl(second.extreme));
  const mostExtreme = episodes.at(kind === 'low' ? 0 : -1);
  if (!mostExtreme)
    return [EPISODE_KIND_LABELS[kind], '0', MISSING_VALUE, MISSING_VALUE, MISSING_VALUE];
  const durationsMs = episodes.map((episode) => episode.durationMs);
  const date = formatter.formatDate(getLocalDayIndex(mostExtreme));
  return [
    EPISODE_KIND_LABELS[kind],
    String(episodes.length),
    formatDuration(calculateMedian(durationsMs)!),
    formatDuration(Math.max(...durationsMs)),
    `${formatter.formatGlucoseValue(mostExtreme.extreme)} on ${date}`,
  ];
}

export const EPISODES_SECTION: ReportSection = {
  title: 'Lows and highs',
  hasContent: hasSensor,
  render({ glucose }, formatter) {
    const { episodes, patterns } = glucose!.sensor!;
    const headers = [
      '',
      `${EPISODE_MINUTES} min or longer`,
      'Median duration',
      'Longest',
      `Extreme, ${formatter.glucoseUnitLabel}`,
    ];
    const rows = [
      listEpisodeCells('low', episodes, formatter),
      listEpisodeCells('high', episodes, formatter),
    ];
    return [
      renderTable(headers, rows, 'even'),
      patterns.map((pattern) => buildMarkup`<p>${describePattern(pattern, formatter)}.</p>`),
    ];
  },
};
