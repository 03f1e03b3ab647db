import {
  createPressureTrend,
  createWeightTrend,
  listActivityTrends,
  listIntakeTrends,
} from '@/domain/charts/trends';
import { type Entry, type EntryType, filterEntries } from '@/domain/entries';
import { describeEntry } from '@/domain/entryTypes';
import { formatCount, type Formatter } from '@/domain/formatter';
import { groupItems } from '@/domain/statistics/aggregates';
import { formatOptionalMgdl, formatRatio } from '@/domain/statistics/descriptions';
import { listIntakeFigures } from '@/domain/statistics/figures';
import { getLocalDayIndex, MEAL_BLOCK_LABELS } from '@/domain/time';

import { buildMarkup, renderNote, renderTable } from './markup';
import { renderTrends } from './reportCharts';
import type { ReportSection } from './reportSection';

const MAX_LAB_RESULT_COUNT = 8;
/** The types that another section summarises. Every other type is listed entry by entry. */
const SUMMARIZED_TYPES: readonly EntryType[] = [
  'meal',
  'glucose',
  'insulin',
  'medication',
  'bloodPressure',
  'weight',
  'heartRate',
  'activity',
  'labA1c',
];

export const RATIO_SECTION: ReportSection = {
  title: 'Insulin-to-carbohydrate ratio',
  hasContent: ({ intake }) => intake.bolusUnits.mean !== null,
  render({ ratios }, formatter) {
    const unit = formatter.glucoseUnitLabel;
    const rows = ratios.map((ratio) => [
      MEAL_BLOCK_LABELS[ratio.block],
      ratio.gramsPerUnit === null
        ? formatRatio(ratio, formatter)
        : buildMarkup`<b>${formatRatio(ratio, formatter)}</b>`,
      ratio.pairs.length,
      formatOptionalMgdl(ratio.outcome?.beforeMgdl ?? null, formatter),
      formatOptionalMgdl(ratio.outcome?.afterMgdl ?? null, formatter),
    ]);
    return [
      renderTable(
        ['', 'As logged', 'Meals with a bolus', `Before, ${unit}`, `3 h after, ${unit}`],
        rows,
        'even',
      ),
      renderNote(
        'Meals with a bolus within 30 minutes, without corrections and low treatments. Glucose is the median of meals that no more food followed for 3 hours.',
      ),
    ];
  },
};

export const INTAKE_SECTION: ReportSection = {
  title: 'Insulin and food',
  hasContent: ({ intake }) => intake.insulinUnits.mean !== null || intake.carbsG.mean !== null,
  render({ intake, period, entries }, formatter) {
    const figures = listIntakeFigures(intake, formatter);
    const cells = figures.map(
      ({ value, unit, explanation }) =>
        buildMarkup`<b>${value} ${unit}</b> a day<br><small>${explanation}</small>`,
    );
    const treatmentCount = filterEntries(entries, 'meal').filter(
      (meal) => meal.isLowTreatment,
    ).length;
    return [
      renderTable(
        figures.map((figure) => figure.label),
        [cells],
        'even',
      ),
      renderTrends(listIntakeTrends(intake, period, formatter)),
      intake.basalUnits.mean !== null && renderNote('Basal is the light part of each insulin bar.'),
      treatmentCount > 0 &&
        renderNote(`Carbohydrates include ${formatCount(treatmentCount, 'low treatment')}.`),
    ];
  },
};

export const MEDICATION_SECTION: ReportSection = {
  title: 'Medication',
  hasContent: ({ entries }) => entries.some((entry) => entry.type === 'medication'),
  render({ entries, period }, formatter) {
    const dosesByText = groupItems(filterEntries(entries, 'medication'), (entry) => {
      const { title, value, unit } = describeEntry(entry, formatter);
      return `${title} ${value} ${unit}`;
    });
    const rows = Array.from(dosesByText, ([text, doses]) => [
      text,
      doses.length,
      `${new Set(doses.map(getLocalDayIndex)).size} of ${period.dayCount}`,
    ]);
    return renderTable(['Name and dose', 'Doses logged', 'Days'], rows, 'even');
  },
};

export const VITALS_SECTION: ReportSection = {
  title: 'Vitals and activity',
  hasContent: ({ vitals }) => Object.values(vitals).some((series) => series.mean !== null),
  render({ vitals, period }, formatter) {
    const bodyTrends = [
      createWeightTrend(vitals, period, formatter),
      createPressureTrend(vitals, period, formatter),
    ];
    return renderTrends([
      ...bodyTrends.filter((trend) => trend !== null),
      ...listActivityTrends(vitals, period, formatter),
    ]);
  },
};

export const LAB_SECTION: ReportSection = {
  title: 'Lab HbA1c',
  hasContent: ({ a1c }) => a1c.labResults.length > 0,
  render({ a1c }, formatter) {
    const results = a1c.labResults.slice(-MAX_LAB_RESULT_COUNT);
    return renderTable(
      results.map((result) => formatter.formatDate(getLocalDayIndex(result), 'dayMonthYear')),
      [
        results.map(
          (result) =>
            buildMarkup`<b>${formatter.formatA1c(result.percent)} ${formatter.a1cUnitLabel}</b>`,
        ),
      ],
      'even',
    );
  },
};

const isListedEntry = (entry: Entry) => !SUMMARIZED_TYPES.includes(entry.type);

function listEntryCells(entry: Entry, formatter: Formatter): string[] {
  const { title, value, unit } = describeEntry(entry, formatter);
  const time = `${formatter.formatDate(getLocalDayIndex(entry))}, ${formatter.formatTime(entry)}`;
  return [time, title, `${value} ${unit}`, entry.note];
}

export const OTHER_ENTRIES_SECTION: ReportSection = {
  title: 'Ketones and notes',
  isLong: true,
  hasContent: ({ entries }) => entries.some(isListedEntry),
  render: ({ entries }, formatter) =>
    renderTable(
      ['Time', 'Entry', 'Value', 'Note'],
      entries.filter(isListedEntry).map((entry) => listEntryCells(entry, formatter)),
      'entries',
    ),
};
