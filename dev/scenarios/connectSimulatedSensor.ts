import type { SensorReading } from '@/domain/readings';
import type { Unsubscribe } from '@/domain/state';
import { createZonedTime, MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { SIMULATED_SENSOR } from '../../test/fakes/FakeSensorSources';
import { createSampleReading } from './glucoseModel';

const INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Connects a fake sensor that reports `getGlucoseMgdl` every five minutes. Runs at each launch of
 * a scenario with a sensor. The returned function stops the readings.
 */
export async function connectSimulatedSensor(
  services: Services,
  { clock, sensorSources }: FakeAdapters,
  getGlucoseMgdl: (timeMs: number) => number,
): Promise<Unsubscribe> {
  const { source } = sensorSources;
  const createReading = (timeMs: number) =>
    createSampleReading(createZonedTime(timeMs, clock), getGlucoseMgdl(timeMs));
  const getNextTimeMs = (timeMs: number) => timeMs - (timeMs % INTERVAL_MS) + INTERVAL_MS;
  const hasSignal = () =>
    source.getStatus() === 'listening' && clock.getTimeMs() >= sensorSources.signalLossEndMs;

  /** The last stored reading, and those measured since while the app was closed. */
  function listCatchUpReadings(): SensorReading[] {
    const nowMs = clock.getTimeMs();
    const lastReading = services.diary.getCurrentGlucose()?.reading;
    const readings = lastReading ? [lastReading] : [];
    const firstTimeMs = getNextTimeMs(lastReading?.timeMs ?? nowMs - INTERVAL_MS);
    for (let timeMs = firstTimeMs; timeMs <= nowMs; timeMs += INTERVAL_MS) {
      readings.push(createReading(timeMs));
    }
    return readings;
  }

  let cancelTimer: Unsubscribe;
  function scheduleReading(): void {
    const timeMs = getNextTimeMs(clock.getTimeMs());
    cancelTimer = clock.setTimer(() => {
      scheduleReading();
      if (hasSignal()) void source.emitReadings([createReading(timeMs)]);
    }, timeMs - clock.getTimeMs());
  }

  if (!services.sensorState.selection.getState()) {
    await services.sensor.connectSource(SIMULATED_SENSOR);
  }
  if (hasSignal()) await source.emitReadings(listCatchUpReadings());
  scheduleReading();
  return () => cancelTimer();
}
