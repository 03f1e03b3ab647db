import { getEffectiveMgdl, type GlucoseValue } from './glucose';
import { MINUTE_MS, type ZonedTime } from './time';
import type { Trend } from './trend';

/** A CGM reading. Finger pricks are diary entries instead. Storage keeps whole seconds. */
export interface SensorReading extends ZonedTime {
  glucose: GlucoseValue;
  trend: Trend | null;
  externalId: string | null;
  /** The device, app or import that reported the reading. */
  origin: string;
}

export const DUPLICATE_WINDOW_MS = MINUTE_MS;

function isSameMeasurement(first: SensorReading, second: SensorReading): boolean {
  const intervalMs = Math.abs(first.timeMs - second.timeMs);
  const differenceMgdl = Math.abs(
    getEffectiveMgdl(first.glucose) - getEffectiveMgdl(second.glucose),
  );
  return first.origin === second.origin
    ? intervalMs === 0 && differenceMgdl === 0
    : intervalMs <= DUPLICATE_WINDOW_MS && differenceMgdl <= 1;
}

/**
 * A set of readings under the duplicate rule: a known `externalId`, the same time and value from
 * one origin, or a value within 1 mg/dL and 60 seconds from another origin.
 */
export class ReadingSet {
  private readonly externalIds = new Set<string>();
  private readonly readingsByWindow = new Map<number, SensorReading[]>();

  add(reading: SensorReading): void {
    if (reading.externalId !== null) this.externalIds.add(reading.externalId);
    const windowIndex = Math.floor(reading.timeMs / DUPLICATE_WINDOW_MS);
    const windowReadings = this.readingsByWindow.get(windowIndex);
    if (windowReadings) windowReadings.push(reading);
    else this.readingsByWindow.set(windowIndex, [reading]);
  }

  has(reading: SensorReading): boolean {
    if (reading.externalId !== null && this.externalIds.has(reading.externalId)) return true;
    const windowIndex = Math.floor(reading.timeMs / DUPLICATE_WINDOW_MS);
    for (let index = windowIndex - 1; index <= windowIndex + 1; index++) {
      const candidates = this.readingsByWindow.get(index);
      if (candidates?.some((candidate) => isSameMeasurement(candidate, reading))) return true;
    }
    return false;
  }
}
