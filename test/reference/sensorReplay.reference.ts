import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getEffectiveMgdl } from '@/domain/glucose';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { buildReading } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { startTestSensor } from '../fakes/startTestSensor';
import { startTestServices } from '../fakes/startTestServices';
import type { CreateReferenceChecks } from './referenceCheck';

const TRACE_FILE = 'cgm/t1d_uom_2313.csv';
const RESTART_INTERVAL = 97;
const THROTTLE_MS = 30 * MINUTE_MS;

interface TracePoint {
  timeMs: number;
  valueMgdl: number;
}

/** The file's local times are read as UTC. */
function readTrace(dataDirectory: string): TracePoint[] {
  const [, ...lines] = readFileSync(path.join(dataDirectory, TRACE_FILE), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => {
    const [time, value] = line.split(',');
    return { timeMs: Date.parse(`${time}Z`), valueMgdl: Number(value) };
  });
}

const createReading = ({ timeMs, valueMgdl }: TracePoint) => buildReading(timeMs, valueMgdl);

function assertStoredOnce(services: Services, trace: TracePoint[]): void {
  const range = { startMs: trace[0]!.timeMs, endMs: trace.at(-1)!.timeMs + 1 };
  const storedPoints = services.diary
    .listReadings(range)
    .map(({ timeMs, glucose }) => ({ timeMs, valueMgdl: getEffectiveMgdl(glucose) }));
  assert.deepEqual(storedPoints, trace);
}

async function checkLiveReplay(trace: TracePoint[]): Promise<void> {
  const fakes = createFakeAdapters({ clock: new FakeClock(trace[0]!.timeMs) });
  let { application, services } = await startTestSensor({ fakes });
  for (const [index, point] of trace.entries()) {
    const isRestart = index % RESTART_INTERVAL === 0;
    if (isRestart) {
      application.stop();
      ({ application, services } = await startTestServices({ fakes }));
    }
    fakes.clock.advanceTime(point.timeMs - fakes.clock.getTimeMs());
    // After a restart, a source repeats its recent readings.
    const points = isRestart ? trace.slice(Math.max(0, index - 12), index + 1) : [point];
    await fakes.sensorSources.source.emitReadings(points.map(createReading));
  }
  assertStoredOnce(services, trace);

  const listAlertTimes = (channel: string) =>
    fakes.notifications.delivered
      .filter((item) => item.channel === channel)
      .map(({ timeMs }) => timeMs);
  const urgentTimes = listAlertTimes('urgentLow');
  const lowTimes = listAlertTimes('low');
  const lows = trace.filter(({ valueMgdl }) => valueMgdl < 70);
  const unalertedLows = lows.filter(({ timeMs, valueMgdl }) => {
    // An urgent low also stands for the low alert that it throttles.
    const alertTimes = valueMgdl < 54 ? urgentTimes : [...urgentTimes, ...lowTimes];
    return !alertTimes.some((alertMs) => alertMs <= timeMs && timeMs - alertMs < THROTTLE_MS);
  });
  assert.ok(lows.length > 0, `Expected lows in ${TRACE_FILE}`);
  assert.deepEqual(unalertedLows, []);
  for (const times of [urgentTimes, lowTimes, listAlertTimes('high')]) {
    assert.deepEqual(
      times.filter((timeMs, index) => index > 0 && timeMs - times[index - 1]! < THROTTLE_MS),
      [],
    );
  }
  assert.deepEqual(fakes.loggedErrors, []);
}

async function checkBackfillReplay(trace: TracePoint[]): Promise<void> {
  const fakes = createFakeAdapters({ clock: new FakeClock(trace.at(-1)!.timeMs + HOUR_MS) });
  const { services } = await startTestSensor({ fakes });

  await fakes.sensorSources.source.emitReadings(trace.map(createReading));

  assertStoredOnce(services, trace);
  assert.deepEqual(fakes.notifications.delivered, []);
}

export const createChecks: CreateReferenceChecks = (dataDirectory) => [
  {
    name: 't1d_uom_2313 live, with restarts: every reading stored once, every low alerted',
    run: () => checkLiveReplay(readTrace(dataDirectory)),
  },
  {
    name: 't1d_uom_2313 as one backfill: every reading stored once, no alert',
    run: () => checkBackfillReplay(readTrace(dataDirectory)),
  },
];
