import type { EntryOf } from '../entries';
import { formatCount, type Formatter } from '../formatter';
import {
  type DailySeries,
  type DailyValue,
  type Intake,
  type Vitals,
} from '../statistics/dailyValues';
import type { Period } from '../statistics/period';
import { getLocalDayIndex } from '../time';
import { convertFromA1cPercent, convertFromKg } from '../units';
import { type DailyChartOptions, type DailyLayer, drawDailyChart } from './dailyChart';
import type { Chart } from './drawing';

/** A chart of values by date, with its headline figure. */
export interface Trend extends Chart {
  title: string;
  value: string;
  unit: string;
  /** What `value` is, such as "Average of 12 days". */
  caption: string;
  layers: readonly DailyLayer[];
}

type TrendText = Pick<Trend, 'title' | 'value' | 'unit' | 'caption'>;
type DayRange = Pick<Period, 'firstDayIndex' | 'lastDayIndex'>;

const MIN_WEIGHT_SPAN_KG = 3;
const MIN_LAB_HISTORY_DAYS = 180;

function createTrend(
  text: TrendText,
  options: Omit<DailyChartOptions, keyof DayRange>,
  { firstDayIndex, lastDayIndex }: DayRange,
  formatter: Formatter,
): Trend {
  return {
    ...text,
    layers: options.layers,
    summary: `${text.title} chart. ${text.caption}: ${text.value} ${text.unit}.`,
    draw: (size) => drawDailyChart({ ...options, firstDayIndex, lastDayIndex }, formatter, size),
  };
}

function describeAverage({ days }: DailySeries): string {
  return `Average of ${formatCount(days.length, 'day')}`;
}

function convertDays(
  days: readonly DailyValue[],
  convert: (value: number) => number,
): DailyValue[] {
  return days.map(({ dayIndex, value }) => ({ dayIndex, value: convert(value) }));
}

// Each of the following returns null when it has no value to draw.

export function createWeightTrend(
  { weightKg }: Vitals,
  period: Period,
  formatter: Formatter,
): Trend | null {
  const latest = weightKg.days.at(-1);
  if (!latest) return null;
  const convert = (valueKg: number) => convertFromKg(valueKg, formatter.units.weightUnit);
  const unit = formatter.weightUnitLabel;
  const caption = `On ${formatter.formatDate(latest.dayIndex)}`;
  return createTrend(
    { title: 'Weight', value: formatter.formatWeight(latest.value), unit, caption },
    {
      style: 'line',
      layers: [{ label: 'Weight', days: convertDays(weightKg.days, convert), color: 'insulin' }],
      minSpan: convert(MIN_WEIGHT_SPAN_KG),
      formatValues: ([value = 0]) => `${formatter.formatFixed(value, 1)} ${unit}`,
    },
    period,
    formatter,
  );
}

export function createPressureTrend(
  { systolic, diastolic }: Vitals,
  period: Period,
  formatter: Formatter,
): Trend | null {
  if (systolic.mean === null || diastolic.mean === null) return null;
  const formatPressure = (values: (number | undefined)[]) =>
    values.map((value = 0) => formatter.formatNumber(value)).join('/');
  const value = formatPressure([systolic.mean, diastolic.mean]);
  return createTrend(
    { title: 'Blood pressure', value, unit: 'mmHg', caption: describeAverage(systolic) },
    {
      style: 'line',
      layers: [
        { label: 'Systolic', days: systolic.days, color: 'insulin' },
        { label: 'Diastolic', days: diastolic.days, color: 'carbs' },
      ],
      formatValues: (values) => `${formatPressure(values)} mmHg`,
    },
    period,
    formatter,
  );
}

const SINGLE_SERIES_TRENDS = {
  bpm: { title: 'Heart rate', unit: 'bpm', style: 'line', color: 'lowFill', minSpan: 20 },
  activityMin: { title: 'Activity', unit: 'min', style: 'bars', color: 'inRangeFill' },
  steps: { title: 'Steps', unit: 'steps', style: 'bars', color: 'inRangeFill' },
  carbsG: { title: 'Carbohydrates', unit: 'g', style: 'bars', color: 'carbs' },
} as const;

function createSeriesTrend(
  key: keyof typeof SINGLE_SERIES_TRENDS,
  series: DailySeries,
  period: Period,
  formatter: Formatter,
): Trend | null {
  if (series.mean === null) return null;
  const { title, unit, color, ...options } = SINGLE_SERIES_TRENDS[key];
  return createTrend(
    { title, value: formatter.formatNumber(series.mean), unit, caption: describeAverage(series) },
    {
      ...options,
      layers: [{ label: title, days: series.days, color }],
      formatValues: ([value = 0]) => `${formatter.formatNumber(value)} ${unit}`,
    },
    period,
    formatter,
  );
}

function createInsulinTrend(intake: Intake, period: Period, formatter: Formatter): Trend | null {
  const { insulinUnits, basalUnits, bolusUnits } = intake;
  if (insulinUnits.mean === null) return null;
  const allLayers: DailyLayer[] = [
    { label: 'Basal', days: basalUnits.days, color: 'insulin', opacity: 0.4 },
    { label: 'Bolus', days: bolusUnits.days, color: 'insulin' },
  ];
  const layers = allLayers.filter((layer) => layer.days.length > 0);
  const value = formatter.formatNumber(insulinUnits.mean, 1);
  return createTrend(
    { title: 'Insulin', value, unit: 'u', caption: describeAverage(insulinUnits) },
    {
      style: 'bars',
      layers,
      formatValues: (values) =>
        values
          .flatMap((units, index) =>
            units === undefined
              ? []
              : `${layers[index]!.label} ${formatter.formatNumber(units, 1)} u`,
          )
          .join('\n'),
    },
    period,
    formatter,
  );
}

/** Also returns null for a single result. */
export function createLabTrend(
  labResults: readonly EntryOf<'labA1c'>[],
  todayIndex: number,
  formatter: Formatter,
): Trend | null {
  if (labResults.length < 2) return null;
  const latest = labResults.at(-1)!;
  const { a1cUnit } = formatter.units;
  const unit = formatter.a1cUnitLabel;
  const days = labResults.map((result) => ({
    dayIndex: getLocalDayIndex(result),
    value: convertFromA1cPercent(result.percent, a1cUnit),
  }));
  const caption = `On ${formatter.formatDate(getLocalDayIndex(latest), 'dayMonthYear')}`;
  return createTrend(
    { title: 'Lab history', value: formatter.formatA1c(latest.percent), unit, caption },
    {
      style: 'line',
      layers: [{ label: 'Lab HbA1c', days, color: 'insulin' }],
      minSpan: a1cUnit === 'percent' ? 1.5 : 16,
      formatValues: ([value = 0]) =>
        `${formatter.formatFixed(value, a1cUnit === 'percent' ? 1 : 0)} ${unit}`,
    },
    { firstDayIndex: todayIndex - MIN_LAB_HISTORY_DAYS, lastDayIndex: todayIndex },
    formatter,
  );
}

export function listIntakeTrends(intake: Intake, period: Period, formatter: Formatter): Trend[] {
  return [
    createInsulinTrend(intake, period, formatter),
    createSeriesTrend('carbsG', intake.carbsG, period, formatter),
  ].filter((trend) => trend !== null);
}

export function listActivityTrends(vitals: Vitals, period: Period, formatter: Formatter): Trend[] {
  return (['bpm', 'activityMin', 'steps'] as const).flatMap(
    (key) => createSeriesTrend(key, vitals[key], period, formatter) ?? [],
  );
}
