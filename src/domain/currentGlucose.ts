import { getEffectiveMgdl } from './glucose';
import type { SensorReading } from './readings';
import { FUTURE_TOLERANCE_MS, MINUTE_MS } from './time';
import { classifyTrend, type Trend } from './trend';

export const STALE_TIMEOUT_MS = 15 * MINUTE_MS;

// 15 minutes, plus one minute for the timing jitter of 15-minute sensors.
const TREND_WINDOW_MS = 16 * MINUTE_MS;
// Sensor noise dominates the difference between readings that are closer than this.
const MIN_TREND_INTERVAL_MS = 4.5 * MINUTE_MS;

export interface CurrentGlucose {
  reading: SensorReading;
  isStale: boolean;
  /** Null when the reading is stale or too few readings precede it. */
  trend: Trend | null;
  /** The difference from the reading about five minutes earlier; null like `trend`. */
  changeMmol: number | null;
}

export function isStaleTime(timeMs: number, nowMs: number): boolean {
  return nowMs - timeMs >= STALE_TIMEOUT_MS;
}

function listTrendReadings(readings: readonly SensorReading[], latest: SensorReading) {
  if (latest.glucose.flag !== 'normal') return [];
  return readings.filter(({ timeMs, glucose }) => {
    const intervalMs = latest.timeMs - timeMs;
    return (
      intervalMs <= TREND_WINDOW_MS &&
      intervalMs >= MIN_TREND_INTERVAL_MS &&
      glucose.flag === 'normal'
    );
  });
}

function deriveTrend(earlier: SensorReading, latest: SensorReading): Trend {
  const changeMgdl = getEffectiveMgdl(latest.glucose) - getEffectiveMgdl(earlier.glucose);
  return classifyTrend(changeMgdl / ((latest.timeMs - earlier.timeMs) / MINUTE_MS));
}

/** Selects the newest of `readings` (ascending by time) that is not in the future. */
export function getCurrentGlucose(
  readings: readonly SensorReading[],
  nowMs: number,
): CurrentGlucose | null {
  const reading = readings.findLast(({ timeMs }) => timeMs <= nowMs + FUTURE_TOLERANCE_MS);
  if (!reading) return null;
  if (isStaleTime(reading.timeMs, nowMs)) {
    return { reading, isStale: true, trend: null, changeMmol: null };
  }
  const earlierReadings = listTrendReadings(readings, reading);
  const oldest = earlierReadings[0];
  const previousMmol = earlierReadings.at(-1)?.glucose.valueMmol ?? null;
  const latestMmol = reading.glucose.valueMmol;
  return {
    reading,
    isStale: false,
    trend: reading.trend ?? (oldest ? deriveTrend(oldest, reading) : null),
    changeMmol: previousMmol === null || latestMmol === null ? null : latestMmol - previousMmol,
  };
}
