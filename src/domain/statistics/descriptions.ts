import { formatCount, type Formatter } from '../formatter';
import {
  GLUCOSE_RANGES,
  type GlucoseRange,
  type GlucoseValue,
  type TargetRange,
  VERY_HIGH_ABOVE_MGDL,
  VERY_LOW_BELOW_MGDL,
} from '../glucose';
import { convertMgdlToMmol } from '../units';
import type { GlucoseInsights, PeriodChange } from './glucoseInsights';
import type { RangeGoal } from './goals';
import type { ReadingGroup } from './manualReadings';
import type { Pattern } from './patterns';
import type { Period } from './period';
import type { BlockRatio } from './ratio';

// The wording that the screens and the report share.

export const A1C_UNAVAILABLE_MESSAGE = 'Not enough sensor data (need 14 days)';
const RATIO_UNAVAILABLE_MESSAGE = 'Need more data';
export const EPISODE_KIND_LABELS = { low: 'Low', high: 'High' };
/** Stands for a figure that has no data, which is never shown as 0. */
export const MISSING_VALUE = '—';

const NIGHT_END_HOUR = 6;

export function formatMgdl(valueMgdl: number, formatter: Formatter): string {
  return formatter.formatGlucose(convertMgdlToMmol(valueMgdl));
}

export function formatOptionalMgdl(valueMgdl: number | null, formatter: Formatter): string {
  return valueMgdl === null ? MISSING_VALUE : formatMgdl(valueMgdl, formatter);
}

export function formatOptionalGlucose(glucose: GlucoseValue | null, formatter: Formatter): string {
  return glucose === null ? MISSING_VALUE : formatter.formatGlucoseValue(glucose);
}

export function formatMgdlChange(changeMgdl: number, formatter: Formatter): string {
  return formatter.formatGlucoseChange(convertMgdlToMmol(changeMgdl));
}

export function formatMgdlSpan(lowMgdl: number, highMgdl: number, formatter: Formatter): string {
  return `${formatMgdl(lowMgdl, formatter)}–${formatMgdl(highMgdl, formatter)}`;
}

export function formatRatio({ gramsPerUnit }: BlockRatio, formatter: Formatter): string {
  if (gramsPerUnit === null) return RATIO_UNAVAILABLE_MESSAGE;
  return `1 u : ${formatter.formatNumber(gramsPerUnit, 1)} g`;
}

export function describePeriod(period: Period, formatter: Formatter): string {
  const firstDate = formatter.formatDate(period.firstDayIndex);
  return `${firstDate} to ${formatter.formatDate(period.lastDayIndex, 'dayMonthYear')}`;
}

/** "Sensor, 97 % covered" or "12 finger pricks". */
export function describeSource({ sensor, summary }: GlucoseInsights): string {
  if (!sensor) return formatCount(summary.readingCount, 'finger prick');
  const { coveragePercent } = sensor;
  return `Sensor, ${coveragePercent < 1 ? '<1' : Math.round(coveragePercent)} % covered`;
}

/** "5.6 to 8.6", or the value of a single reading. */
export function describeReadingSpan(
  { lowest, highest }: ReadingGroup<unknown>,
  formatter: Formatter,
): string {
  const [lowestText, highestText] = [
    formatter.formatGlucoseValue(lowest),
    formatter.formatGlucoseValue(highest),
  ];
  return lowestText === highestText ? lowestText : `${lowestText} to ${highestText}`;
}

export function describeGoal({ direction, limitPercent }: RangeGoal): string {
  return `${direction} ${limitPercent} %`;
}

/** Highest first. A target that reaches 54 or 250 mg/dL leaves no low or no high range. */
export function listDescendingRanges(target: TargetRange): GlucoseRange[] {
  const isEmpty = (range: GlucoseRange) =>
    (range === 'low' && target.lowMgdl <= VERY_LOW_BELOW_MGDL) ||
    (range === 'high' && target.highMgdl >= VERY_HIGH_ABOVE_MGDL);
  return GLUCOSE_RANGES.filter((range) => !isEmpty(range)).reverse();
}

/** The glucose values of `range`, without a unit. */
export function describeRangeBounds(
  range: GlucoseRange,
  target: TargetRange,
  formatter: Formatter,
): string {
  const [veryLow, low, high, veryHigh] = [
    VERY_LOW_BELOW_MGDL,
    target.lowMgdl,
    target.highMgdl,
    VERY_HIGH_ABOVE_MGDL,
  ].map((valueMgdl) => formatMgdl(valueMgdl, formatter));
  const bounds: Record<GlucoseRange, string> = {
    veryLow: `Below ${veryLow}`,
    low: `${veryLow} to below ${low}`,
    inRange: `${low} to ${high}`,
    high: `Above ${high} to ${veryHigh}`,
    veryHigh: `Above ${veryHigh}`,
  };
  return bounds[range];
}

function describeDirection(change: number, magnitudeText: string): string {
  if (!/[1-9]/.test(magnitudeText)) return 'No change';
  return `${change > 0 ? 'Up' : 'Down'} ${magnitudeText}`;
}

/** "Down 0.3". */
export function describeMeanChange({ meanMgdl }: PeriodChange, formatter: Formatter): string {
  return describeDirection(meanMgdl, formatMgdl(Math.abs(meanMgdl), formatter));
}

/** "Up 4 points". */
export function describeInRangeChange({ inRangePoints }: PeriodChange): string {
  return describeDirection(
    inRangePoints,
    formatCount(Math.round(Math.abs(inRangePoints)), 'point'),
  );
}

/** "Low between 02:00 and 04:00". */
export function describePatternHours(
  { kind, startHour, endHour }: Pattern,
  formatter: Formatter,
): string {
  return `${EPISODE_KIND_LABELS[kind]} between ${formatter.formatHour(startHour)} and ${formatter.formatHour(endHour)}`;
}

/** "4 of 14 nights". */
export function describePatternFrequency({
  endHour,
  dayIndexes,
  observedDayCount,
}: Pattern): string {
  const noun = endHour <= NIGHT_END_HOUR ? 'nights' : 'days';
  return `${dayIndexes.length} of ${observedDayCount} ${noun}`;
}

/** "Low between 02:00 and 04:00 on 4 of 14 nights". */
export function describePattern(pattern: Pattern, formatter: Formatter): string {
  return `${describePatternHours(pattern, formatter)} on ${describePatternFrequency(pattern)}`;
}
