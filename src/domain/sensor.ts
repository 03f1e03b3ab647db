import { z } from 'zod';

import { isStaleTime } from './currentGlucose';
import { getEffectiveMgdl } from './glucose';
import type { SensorReading } from './readings';
import { FUTURE_TOLERANCE_MS, isInTimeRange } from './time';

export const sourceSelectionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('bluetooth'), deviceId: z.string(), name: z.string() }),
  z.object({ kind: z.enum(['xdrip', 'juggluco']), apiSecret: z.string().nullable() }),
  z.object({ kind: z.literal('health'), appId: z.string(), name: z.string() }),
]);

/** The source that the user connected. There is at most one. */
export type SourceSelection = z.infer<typeof sourceSelectionSchema>;
export type BluetoothSelection = Extract<SourceSelection, { kind: 'bluetooth' }>;
export type HealthSelection = Extract<SourceSelection, { kind: 'health' }>;
export type CompanionSelection = Exclude<SourceSelection, BluetoothSelection | HealthSelection>;
/** An Android app that receives the sensor's readings and shares them. */
export type CompanionApp = CompanionSelection['kind'];

export const COMPANION_APP_NAMES: Record<CompanionApp, string> = {
  xdrip: 'xDrip+',
  juggluco: 'Juggluco',
};

export function getSourceName(selection: SourceSelection): string {
  return 'name' in selection ? selection.name : COMPANION_APP_NAMES[selection.kind];
}

/** The state of the link to a source, which is independent of the age of its last reading. */
export type SourceStatus =
  | 'stopped'
  | 'connecting'
  | 'listening'
  | 'unreachable'
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'pairingFailed'
  | 'sensorError'
  | 'sensorEnded'
  | 'secretRejected'
  | 'invalidResponse';

export type SensorStatus = 'disconnected' | 'connected' | 'stale';

export interface ReceivedReading {
  timeMs: number;
  receivedMs: number;
}

export function getSensorStatus(
  selection: SourceSelection | null,
  lastReadingMs: number | null,
  nowMs: number,
): SensorStatus {
  if (!selection) return 'disconnected';
  return lastReadingMs !== null && isLiveTime(lastReadingMs, nowMs) ? 'connected' : 'stale';
}

const PLAUSIBLE_TIME_RANGE = { startMs: Date.UTC(2000, 0), endMs: Date.UTC(2100, 0) };

/** Sensors and apps use values outside these limits as placeholders and status codes. */
export function isPlausibleMgdl(valueMgdl: number): boolean {
  return valueMgdl >= 13 && valueMgdl <= 1000;
}

export function isPlausibleReading({ glucose, timeMs }: SensorReading): boolean {
  return isPlausibleMgdl(getEffectiveMgdl(glucose)) && isInTimeRange(timeMs, PLAUSIBLE_TIME_RANGE);
}

/** Under 15 minutes old, and not in the future. */
export function isLiveTime(timeMs: number, nowMs: number): boolean {
  return !isStaleTime(timeMs, nowMs) && timeMs <= nowMs + FUTURE_TOLERANCE_MS;
}

/** `readings` may be in any order. Ignores readings in the future. */
export function findNewestReading(
  readings: readonly SensorReading[],
  nowMs: number,
): SensorReading | null {
  let newest: SensorReading | null = null;
  for (const reading of readings) {
    const isInFuture = reading.timeMs > nowMs + FUTURE_TOLERANCE_MS;
    if (!isInFuture && (!newest || reading.timeMs >= newest.timeMs)) newest = reading;
  }
  return newest;
}

/**
 * Whether a reading at `timeMs` is older than the `latest` one of its source. A `receivedMs` after
 * `nowMs` means that the clock was set back, and then the timestamps do not give the order.
 */
export function isBackfillTime(
  timeMs: number,
  latest: ReceivedReading | null,
  nowMs: number,
): boolean {
  return latest !== null && latest.receivedMs <= nowMs && timeMs < latest.timeMs;
}

/**
 * How late the `latest` reading of a health-store source arrived, when that was too late to alert.
 * Null for a timely source. The other sources deliver late only after a gap.
 */
export function getSourceDelayMs(
  selection: SourceSelection | null,
  latest: ReceivedReading | null,
): number | null {
  const isDelayed =
    selection?.kind === 'health' && latest && isStaleTime(latest.timeMs, latest.receivedMs);
  return isDelayed ? latest.receivedMs - latest.timeMs : null;
}
