import { z } from 'zod';

import {
  getEffectiveMgdl,
  type GlucoseValue,
  glucoseValueSchema,
  VERY_LOW_BELOW_MGDL,
} from './glucose';
import type { ProfileSettings } from './profile';
import { isInTimeRange, MINUTE_MS, type TimeRange } from './time';
import { roundToMgdl } from './units';

export const ALERT_KINDS = ['urgentLow', 'low', 'high', 'noReadings'] as const;
export const alertKindSchema = z.enum(ALERT_KINDS);
export type AlertKind = (typeof ALERT_KINDS)[number];
export type GlucoseAlertKind = Exclude<AlertKind, 'noReadings'>;

export const ALERT_LABELS: Record<AlertKind, string> = {
  urgentLow: 'Urgent low',
  low: 'Low glucose',
  high: 'High glucose',
  noReadings: 'No readings',
};

export const ALERT_THROTTLE_MS = 30 * MINUTE_MS;
export const NO_READINGS_TIMEOUT_MS = 30 * MINUTE_MS;
export const MAX_ALERT_RECORD_COUNT = 100;

/** Ascending. The Snooze action of a notification uses the first; the last is the maximum. */
export const SNOOZE_MINUTES: Record<AlertKind, readonly [number, ...number[]]> = {
  urgentLow: [30],
  low: [30, 45, 60],
  high: [60, 90, 120, 240],
  noReadings: [60, 120, 240],
};

export const alertRecordSchema = z.object({
  kind: alertKindSchema,
  timeMs: z.number(),
  offsetMinutes: z.number(),
  /** The reading that fired the alert; null for `noReadings`. */
  reading: z.object({ timeMs: z.number(), glucose: glucoseValueSchema }).nullable(),
  /** False when the notification was blocked or failed. */
  isDelivered: z.boolean(),
});

export type AlertRecord = z.infer<typeof alertRecordSchema>;
export type Snoozes = Partial<Record<AlertKind, TimeRange>>;

export function classifyAlert(
  glucose: GlucoseValue,
  thresholds: Pick<ProfileSettings, 'alertLowMmol' | 'alertHighMmol'>,
): GlucoseAlertKind | null {
  if (glucose.flag === 'belowRange') return 'urgentLow';
  if (glucose.flag === 'aboveRange') return 'high';
  const valueMgdl = getEffectiveMgdl(glucose);
  if (valueMgdl < VERY_LOW_BELOW_MGDL) return 'urgentLow';
  if (valueMgdl < roundToMgdl(thresholds.alertLowMmol)) return 'low';
  return valueMgdl > roundToMgdl(thresholds.alertHighMmol) ? 'high' : null;
}

/**
 * Whether one of `records` suppresses an alert of `kind`. An urgent low also throttles `low`, but
 * not the reverse. A record after `nowMs` predates a clock change and suppresses nothing.
 */
export function isThrottled(
  kind: AlertKind,
  records: readonly AlertRecord[],
  nowMs: number,
): boolean {
  return records.some(
    (record) =>
      (record.kind === kind || (record.kind === 'urgentLow' && kind === 'low')) &&
      isInTimeRange(nowMs, { startMs: record.timeMs, endMs: record.timeMs + ALERT_THROTTLE_MS }),
  );
}

/** Limits `durationMinutes` to the maximum for `kind`. */
export function createSnooze(kind: AlertKind, durationMinutes: number, nowMs: number): TimeRange {
  const limitedMinutes = Math.min(durationMinutes, Math.max(...SNOOZE_MINUTES[kind]));
  return { startMs: nowMs, endMs: nowMs + limitedMinutes * MINUTE_MS };
}

/** Null when `kind` is not snoozed. Setting the clock back to before its start ends a snooze. */
export function getSnoozeEndMs(snoozes: Snoozes, kind: AlertKind, nowMs: number): number | null {
  const snooze = snoozes[kind];
  return snooze && isInTimeRange(nowMs, snooze) ? snooze.endMs : null;
}
