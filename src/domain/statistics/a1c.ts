import { DAY_MS } from '../time';
import type { GlucoseSummary } from './summary';

export const A1C_WINDOW_MS = 14 * DAY_MS;
/** 2,822 five-minute readings: 70 % of 14 days. */
export const MIN_A1C_COVERED_MINUTES = 14_110;

export function getCoveredMinutes(sensorSummary: GlucoseSummary | null): number {
  return (sensorSummary?.totalWeight ?? 0) / 60;
}

/** `sensorSummary` covers the last 14 days. Returns null when its coverage is too low. */
export function estimateA1cPercent(sensorSummary: GlucoseSummary | null): number | null {
  if (!sensorSummary || getCoveredMinutes(sensorSummary) < MIN_A1C_COVERED_MINUTES) return null;
  return (sensorSummary.meanMgdl + 46.7) / 28.7;
}

/** The glucose management indicator. */
export function calculateGmiPercent(meanMgdl: number): number {
  return 3.31 + 0.02392 * meanMgdl;
}
