import { formatCount, type Formatter } from '../formatter';
import type { Intake } from './dailyValues';
import {
  describeInRangeChange,
  describeMeanChange,
  formatMgdl,
  formatMgdlSpan,
  MISSING_VALUE,
} from './descriptions';
import type { GlucoseInsights, SensorInsights } from './glucoseInsights';
import { MAX_CV_GOAL_PERCENT, TIGHT_TARGET } from './goals';
import type { Period } from './period';

export const CV_LABEL = 'Variability (CV)';

/** A statistic as text, with one plain sentence on what it means. */
export interface Figure {
  label: string;
  value: string;
  /** Empty when `value` is missing or includes its unit. */
  unit: string;
  explanation: string;
}

function createFigure(
  label: string,
  value: string | null,
  unit: string,
  explanation: string,
): Figure {
  return { label, value: value ?? MISSING_VALUE, unit: value === null ? '' : unit, explanation };
}

function listSensorFigures(sensor: SensorInsights, formatter: Formatter): Figure[] {
  const { cvPercent, gmiPercent, tightRangePercent, coveragePercent } = sensor;
  const tightSpan = formatMgdlSpan(TIGHT_TARGET.lowMgdl, TIGHT_TARGET.highMgdl, formatter);
  return [
    createFigure(
      'GMI',
      gmiPercent === null ? null : formatter.formatA1c(gmiPercent),
      formatter.a1cUnitLabel,
      gmiPercent === null
        ? 'The glucose management indicator needs more sensor data.'
        : 'Glucose management indicator: the average on the HbA1c scale.',
    ),
    createFigure(
      CV_LABEL,
      cvPercent === null ? null : formatter.formatFixed(cvPercent, 1),
      '%',
      `How far readings spread around the average. Goal: at most ${MAX_CV_GOAL_PERCENT} %.`,
    ),
    createFigure(
      'Time in tight range',
      formatter.formatNumber(tightRangePercent),
      '%',
      `Time spent at ${tightSpan} ${formatter.glucoseUnitLabel}.`,
    ),
    createFigure(
      'Sensor coverage',
      formatter.formatNumber(coveragePercent, coveragePercent < 1 ? 2 : 0),
      '%',
      'How much of the period has sensor readings.',
    ),
  ];
}

export function listGlucoseFigures(
  { summary, sensor }: GlucoseInsights,
  formatter: Formatter,
): Figure[] {
  const average = createFigure(
    'Average glucose',
    formatMgdl(summary.meanMgdl, formatter),
    formatter.glucoseUnitLabel,
    `The mean of the ${sensor ? 'sensor readings' : 'finger pricks'} in this period.`,
  );
  if (sensor) return [average, ...listSensorFigures(sensor, formatter)];
  const countText = formatter.formatNumber(summary.readingCount);
  const explanation = 'Each counts equally, so they describe only the moments of testing.';
  return [average, createFigure('Finger pricks', countText, '', explanation)];
}

/** Empty unless both periods have enough data. */
export function listChangeFigures(
  { change }: GlucoseInsights,
  period: Period,
  formatter: Formatter,
): Figure[] {
  if (!change) return [];
  const explanation = `Compared with the ${period.dayCount} days before`;
  return [
    createFigure('Time in range', describeInRangeChange(change), '', explanation),
    createFigure('Average', describeMeanChange(change, formatter), '', explanation),
  ];
}

const INTAKE_DEFINITIONS: [
  key: keyof Intake,
  label: string,
  unit: string,
  fractionDigits: number,
][] = [
  ['bolusUnits', 'Bolus and corrections', 'u', 1],
  ['basalUnits', 'Basal', 'u', 1],
  ['carbsG', 'Carbohydrates', 'g', 0],
  ['kcal', 'Energy', 'kcal', 0],
  ['proteinG', 'Protein', 'g', 0],
  ['fatG', 'Fat', 'g', 0],
];

/** The daily averages of whatever was logged. */
export function listIntakeFigures(intake: Intake, formatter: Formatter): Figure[] {
  return INTAKE_DEFINITIONS.filter(([key]) => intake[key].mean !== null).map(
    ([key, label, unit, fractionDigits]) =>
      createFigure(
        label,
        formatter.formatNumber(intake[key].mean!, fractionDigits),
        unit,
        `Logged on ${formatCount(intake[key].days.length, 'day')}`,
      ),
  );
}
