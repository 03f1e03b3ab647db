import { type CurrentGlucose, getCurrentGlucose, STALE_TIMEOUT_MS } from './currentGlucose';
import type { Formatter } from './formatter';
import {
  classifyGlucose,
  getEffectiveMgdl,
  GLUCOSE_RANGE_LABELS,
  type GlucoseRange,
  type TargetRange,
} from './glucose';
import type { SensorReading } from './readings';
import { HOUR_MS, MINUTE_MS } from './time';
import { TREND_ARROWS, TREND_LABELS } from './trend';

/** A watch ignores a snapshot of any other version. Raise it when a field changes its meaning. */
export const SNAPSHOT_VERSION = 1;
export const SPARKLINE_DURATION_MS = 3 * HOUR_MS;
/** How long after the last reading the live activity ends. */
export const LIVE_ACTIVITY_TIMEOUT_MS = 30 * MINUTE_MS;

/** The dark theme's range colours: the live activity and both watches have a dark background. */
export const SNAPSHOT_COLORS: Record<GlucoseRange, string> = {
  veryLow: '#FF4D6D',
  low: '#FF8A80',
  inRange: '#3DD68C',
  high: '#F5C242',
  veryHigh: '#FF9445',
};

// One point per interval bounds the size of a snapshot, also for a one-minute sensor.
const POINT_INTERVAL_MS = 5 * MINUTE_MS;
const AXIS_MARGIN_MGDL = 20;

/** `x` and `y` are fractions of the sparkline's width and height, from its top left corner. */
export interface SnapshotPoint {
  x: number;
  y: number;
  color: string;
}

export interface SnapshotGlucose {
  /** "6.2", "LOW 2.2" or "HIGH 22.2". */
  valueText: string;
  /** "6.2", "LOW" or "HIGH", for layouts that hold four characters. */
  shortValueText: string;
  unitText: string;
  /** Empty when the trend is unknown or the reading is stale. */
  arrow: string;
  range: GlucoseRange;
  rangeText: string;
  color: string;
  accessibilityText: string;
  readingTimeMs: number;
  readingTimeText: string;
  /** From this time a surface shows the age of the reading, and neither its value nor its arrow. */
  staleTimeMs: number;
  /** Whether `staleTimeMs` had already passed when the snapshot was built. */
  isStale: boolean;
  /** The bounds of the target band, on the scale of `SnapshotPoint.y`. */
  targetTopY: number;
  targetBottomY: number;
  /** The three hours up to the reading, oldest first. */
  points: SnapshotPoint[];
}

/**
 * Everything that a surface outside the app draws. targets/_shared/LiveSnapshot.swift and
 * LiveSnapshot.kt in wear/ decode the same fields.
 */
export interface LiveSnapshot {
  version: number;
  /** Orders snapshots, which can reach a watch out of order. */
  createdAtMs: number;
  glucose: SnapshotGlucose | null;
}

export interface SnapshotInput {
  /** Ascending by time. */
  readings: readonly SensorReading[];
  target: TargetRange;
  formatter: Formatter;
  nowMs: number;
}

function roundFraction(fraction: number): number {
  return Math.round(fraction * 1000) / 1000;
}

/** Keeps `latest` and the lowest reading of each earlier interval, so that no low is dropped. */
function sampleReadings(readings: readonly SensorReading[], latest: SensorReading) {
  const lowestByInterval = new Map<number, SensorReading>();
  for (const reading of readings) {
    const ageMs = latest.timeMs - reading.timeMs;
    if (ageMs <= 0 || ageMs > SPARKLINE_DURATION_MS) continue;
    const intervalIndex = Math.round(ageMs / POINT_INTERVAL_MS);
    const lowest = lowestByInterval.get(intervalIndex);
    if (!lowest || getEffectiveMgdl(reading.glucose) <= getEffectiveMgdl(lowest.glucose)) {
      lowestByInterval.set(intervalIndex, reading);
    }
  }
  return [...lowestByInterval.values(), latest];
}

function buildSparkline({ readings, target }: SnapshotInput, latest: SensorReading) {
  const samples = sampleReadings(readings, latest);
  const valuesMgdl = samples.map(({ glucose }) => getEffectiveMgdl(glucose));
  const topMgdl = Math.max(target.highMgdl, ...valuesMgdl) + AXIS_MARGIN_MGDL;
  const bottomMgdl = Math.min(target.lowMgdl, ...valuesMgdl) - AXIS_MARGIN_MGDL;
  const getY = (valueMgdl: number) => roundFraction((topMgdl - valueMgdl) / (topMgdl - bottomMgdl));
  return {
    targetTopY: getY(target.highMgdl),
    targetBottomY: getY(target.lowMgdl),
    points: samples.map(({ timeMs, glucose }) => ({
      x: roundFraction(1 - (latest.timeMs - timeMs) / SPARKLINE_DURATION_MS),
      y: getY(getEffectiveMgdl(glucose)),
      color: SNAPSHOT_COLORS[classifyGlucose(glucose, target)],
    })),
  };
}

function buildGlucose(input: SnapshotInput, current: CurrentGlucose): SnapshotGlucose {
  const { formatter, target } = input;
  const { reading, trend, isStale } = current;
  const range = classifyGlucose(reading.glucose, target);
  const rangeText = GLUCOSE_RANGE_LABELS[range];
  const valueText = formatter.formatGlucoseValue(reading.glucose);
  const unitText = formatter.glucoseUnitLabel;
  const shortValueTexts = { normal: valueText, belowRange: 'LOW', aboveRange: 'HIGH' };
  const trendText = trend ? `, ${TREND_LABELS[trend]}` : '';
  return {
    valueText,
    shortValueText: shortValueTexts[reading.glucose.flag],
    unitText,
    arrow: trend ? TREND_ARROWS[trend] : '',
    range,
    rangeText,
    color: SNAPSHOT_COLORS[range],
    accessibilityText: `${valueText} ${unitText}${trendText}, ${rangeText.toLowerCase()}`,
    readingTimeMs: reading.timeMs,
    readingTimeText: formatter.formatTime(reading),
    staleTimeMs: reading.timeMs + STALE_TIMEOUT_MS,
    isStale,
    ...buildSparkline(input, reading),
  };
}

export function buildSnapshot(input: SnapshotInput): LiveSnapshot {
  const current = getCurrentGlucose(input.readings, input.nowMs);
  return {
    version: SNAPSHOT_VERSION,
    createdAtMs: input.nowMs,
    glucose: current && buildGlucose(input, current),
  };
}

export function hasSameContent(first: LiveSnapshot, second: LiveSnapshot): boolean {
  return JSON.stringify(first.glucose) === JSON.stringify(second.glucose);
}

export function isSnapshotStale(glucose: SnapshotGlucose, nowMs: number): boolean {
  return glucose.isStale || nowMs >= glucose.staleTimeMs;
}

export function getActivityEndMs(glucose: SnapshotGlucose): number {
  return glucose.readingTimeMs + LIVE_ACTIVITY_TIMEOUT_MS;
}
