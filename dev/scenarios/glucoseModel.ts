import { createGlucoseValue, type GlucoseValue } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import {
  createZonedTime,
  getLocalDayIndex,
  getLocalMinuteOfDay,
  MINUTE_MS,
  type TimeRange,
  type TimeZone,
  type ZonedTime,
} from '@/domain/time';
import { convertMgdlToMmol } from '@/domain/units';

import { sampleNoise } from './random';
import { type GlucoseEffect, planType1Day, type Type1Day } from './type1Day';

export const SAMPLE_ORIGIN = 'Simulated sensor';

const BASELINE_MGDL = 130;
const LOW_WIDTH_MINUTES = 55;
const MINUTES_PER_DAY = 1440;
const SENSOR_MIN_MGDL = 40;
const SENSOR_MAX_MGDL = 400;

/** Rounds `valueMgdl` and applies the sensor's measurement range. */
export function measureGlucose(valueMgdl: number): GlucoseValue {
  if (valueMgdl < SENSOR_MIN_MGDL) {
    return createGlucoseValue(convertMgdlToMmol(SENSOR_MIN_MGDL), 'belowRange');
  }
  if (valueMgdl > SENSOR_MAX_MGDL) {
    return createGlucoseValue(convertMgdlToMmol(SENSOR_MAX_MGDL), 'aboveRange');
  }
  return createGlucoseValue(convertMgdlToMmol(Math.round(valueMgdl)));
}

export function createSampleReading(time: ZonedTime, valueMgdl: number): SensorReading {
  const glucose = measureGlucose(valueMgdl);
  return { ...time, glucose, trend: null, externalId: null, origin: SAMPLE_ORIGIN };
}

/** Each effect follows a gamma-shaped curve that reaches its amplitude at its peak. */
function sumEffects(effects: readonly GlucoseEffect[], minute: number): number {
  let totalMgdl = 0;
  for (const effect of effects) {
    const phase = (minute - effect.minute) / effect.peakMinutes;
    if (phase > 0) totalMgdl += effect.amplitudeMgdl * (phase * Math.exp(1 - phase)) ** 2;
  }
  return totalMgdl;
}

/** Glucose as a pure function of time, so that live readings continue the stored history. */
export class GlucoseModel {
  private readonly daysByIndex = new Map<number, Type1Day>();

  constructor(private readonly timeZone: TimeZone) {}

  getGlucoseMgdl = (timeMs: number): number =>
    this.calculateMgdl(createZonedTime(timeMs, this.timeZone));

  /** One reading at each multiple of `intervalMinutes` in `range`, except during signal loss. */
  listReadings(range: TimeRange, intervalMinutes: number): SensorReading[] {
    const intervalMs = intervalMinutes * MINUTE_MS;
    const firstTimeMs = Math.ceil(range.startMs / intervalMs) * intervalMs;
    const readings: SensorReading[] = [];
    for (let timeMs = firstTimeMs; timeMs < range.endMs; timeMs += intervalMs) {
      const time = createZonedTime(timeMs, this.timeZone);
      const { signalLoss } = this.getDay(getLocalDayIndex(time));
      const minute = getLocalMinuteOfDay(time);
      if (signalLoss && minute >= signalLoss.startMinute && minute < signalLoss.endMinute) continue;
      readings.push(createSampleReading(time, this.calculateMgdl(time)));
    }
    return readings;
  }

  private calculateMgdl(time: ZonedTime): number {
    const dayIndex = getLocalDayIndex(time);
    const minute = getLocalMinuteOfDay(time);
    const epochMinutes = time.timeMs / MINUTE_MS;
    const { effects, low } = this.getDay(dayIndex);
    const valueMgdl =
      BASELINE_MGDL +
      14 * sampleNoise(epochMinutes / 2000, 1) +
      28 * sampleNoise(epochMinutes / 210, 2) +
      6 * sampleNoise(epochMinutes / 35, 3) +
      sumEffects(effects, minute) +
      sumEffects(this.getDay(dayIndex - 1).effects, minute + MINUTES_PER_DAY);
    const lowWeight = low ? Math.exp(-(((minute - low.minute) / LOW_WIDTH_MINUTES) ** 2)) : 0;
    const sensorNoiseMgdl = 1.5 * sampleNoise(epochMinutes / 5, 4);
    return valueMgdl + lowWeight * ((low?.nadirMgdl ?? 0) - valueMgdl) + sensorNoiseMgdl;
  }

  private getDay(dayIndex: number): Type1Day {
    let day = this.daysByIndex.get(dayIndex);
    if (!day) {
      day = planType1Day(dayIndex);
      this.daysByIndex.set(dayIndex, day);
    }
    return day;
  }
}
