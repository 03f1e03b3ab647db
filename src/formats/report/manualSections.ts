import { createManualReadingsChart } from '@/domain/charts/timeOfDayCharts';
import type { Entry, EntryType } from '@/domain/entries';
import { describeEntry, GLUCOSE_CONTEXT_LABELS } from '@/domain/entryTypes';
import type { Formatter } from '@/domain/formatter';
import { classifyGlucose, type GlucoseRange, type TargetRange } from '@/domain/glucose';
import { groupItems } from '@/domain/statistics/aggregates';
import { describeReadingSpan } from '@/domain/statistics/descriptions';
import type { Insights } from '@/domain/statistics/insights';
import type { ReadingGroup } from '@/domain/statistics/manualReadings';
import { MEAL_BLOCKS } from '@/domain/statistics/ratio';
import { getLocalDayIndex, getMealBlock, MEAL_BLOCK_LABELS } from '@/domain/time';

import { buildMarkup, type Markup, renderNote, renderTable } from './markup';
import { renderChart } from './reportCharts';
import type { ReportSection } from './reportSection';

const CHART_SIZE = { width: 690, height: 200 };
const LOGBOOK_TYPES: readonly EntryType[] = ['glucose', 'meal', 'insulin', 'medication', 'ketones'];
const RANGE_MARKS: Record<GlucoseRange, string> = {
  veryLow: '▼▼',
  low: '▼',
  inRange: '',
  high: '▲',
  veryHigh: '▲▲',
};

const isMeterUser = ({ glucose }: Insights) => glucose !== null && glucose.sensor === null;

function renderGroupTable<Key extends string>(
  heading: string,
  groups: readonly ReadingGroup<Key>[],
  labels: Record<Key, string>,
  formatter: Formatter,
): Markup {
  const rows = groups.map((group) => [
    labels[group.key],
    group.readingCount,
    describeReadingSpan(group, formatter),
    buildMarkup`<b>${formatter.formatGlucose(group.meanMmol)}</b>`,
  ]);
  return buildMarkup`<div>${renderTable([heading, 'Readings', formatter.glucoseUnitLabel, 'Average'], rows, 'figures')}</div>`;
}

export const FINGER_PRICK_SECTION: ReportSection = {
  title: 'Finger pricks by time of day',
  hasContent: ({ manual }) => manual.readings.length > 0,
  render(insights, formatter) {
    const { manual, target } = insights;
    return [
      isMeterUser(insights) &&
        renderChart(createManualReadingsChart(manual.readings, { target, formatter }), CHART_SIZE),
      buildMarkup`<div class="columns spaced">
        ${manual.contexts.length > 0 && renderGroupTable('Context', manual.contexts, GLUCOSE_CONTEXT_LABELS, formatter)}
        ${renderGroupTable('Part of the day', manual.blocks, MEAL_BLOCK_LABELS, formatter)}
      </div>`,
    ];
  },
};

function renderLogbookEntry(entry: Entry, target: TargetRange, formatter: Formatter): Markup {
  const { title, detail, value, unit } = describeEntry(entry, formatter);
  const time = buildMarkup`<small>${formatter.formatTime(entry)}</small>`;
  if (entry.type === 'glucose') {
    const mark = RANGE_MARKS[classifyGlucose(entry.glucose, target)];
    return buildMarkup`<div>${time} <b>${value} ${mark}</b> ${entry.context !== null && detail}</div>`;
  }
  const isDetailShown = entry.type === 'insulin' || (entry.type === 'meal' && entry.isLowTreatment);
  return buildMarkup`<div>${time} ${isDetailShown ? detail : title} ${value}&nbsp;${unit}</div>`;
}

export const LOGBOOK_SECTION: ReportSection = {
  title: 'Logbook',
  isLong: true,
  hasContent: isMeterUser,
  render({ entries, target }, formatter) {
    const logbookEntries = entries.filter((entry) => LOGBOOK_TYPES.includes(entry.type));
    const rows = Array.from(
      groupItems(logbookEntries, getLocalDayIndex),
      ([dayIndex, dayEntries]) => [
        formatter.formatDate(dayIndex, 'weekdayDayMonth'),
        ...MEAL_BLOCKS.map((block) =>
          dayEntries
            .filter((entry) => getMealBlock(entry) === block)
            .map((entry) => renderLogbookEntry(entry, target, formatter)),
        ),
      ],
    );
    return [
      renderNote(
        `Glucose is in bold, in ${formatter.glucoseUnitLabel}. ▲ is above the target and ▼ below it; two marks are very high or very low.`,
      ),
      renderTable(
        ['Day', ...MEAL_BLOCKS.map((block) => MEAL_BLOCK_LABELS[block])],
        rows,
        'logbook',
      ),
    ];
  },
};
