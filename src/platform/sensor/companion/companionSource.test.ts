import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getEffectiveMgdl } from '@/domain/glucose';
import type { CompanionSelection } from '@/domain/sensor';
import { DAY_MS, getRecentRange, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { SensorSources } from '@/platform/sensor/sensorSources';

import { createFakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../../../../test/fakes/FakeClock';
import { startTestServices } from '../../../../test/fakes/startTestServices';
import {
  type BroadcastListener,
  CompanionSensorSource,
  REQUEST_TIMEOUT_MS,
} from './companionSource';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void;

const server = createServer((request, response) => {
  requests.push(request);
  handleRequest(request, response);
});
let handleRequest: RequestHandler;
let requests: IncomingMessage[];

const buildEntry = (ageMinutes: number, sgv: unknown) => ({
  _id: `id-${ageMinutes}`,
  date: DEFAULT_TEST_TIME_MS - ageMinutes * MINUTE_MS,
  sgv,
  direction: 'Flat',
});

function serveText(text: string, statusCode = 200): void {
  handleRequest = (_request, response) => response.writeHead(statusCode).end(text);
}

/** Serves the first `count` of `entries`, as both apps do. */
function serveEntries(entries: unknown[]): void {
  handleRequest = (request, response) => {
    const count = Number(/count=(\d+)/.exec(request.url ?? '')?.[1]);
    response.end(JSON.stringify(entries.slice(0, count)));
  };
}

async function closeServer(): Promise<void> {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
}

beforeEach(async () => {
  requests = [];
  serveEntries([]);
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(closeServer);

/** Runs the real services on the real source, which reads from the test's server. */
async function setUp(selection: CompanionSelection = { kind: 'xdrip', apiSecret: null }) {
  const fakes = createFakeAdapters({ operatingSystem: 'android' });
  const listeners = new Set<BroadcastListener>();
  const createSource: SensorSources['createSource'] = (_selection, getResumeTimeMs) =>
    new CompanionSensorSource({
      ...fakes,
      selection,
      getResumeTimeMs,
      baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      calculateSha1Hex: async (text) => createHash('sha1').update(text).digest('hex'),
      subscribeToBroadcasts(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    });
  Object.assign(fakes.sensorSources, { createSource });
  const { services } = await startTestServices({ fakes });
  await services.sensor.connectSource(selection);
  return {
    ...fakes,
    services,
    sendBroadcast: (timeMs: number | null = null) =>
      Promise.all([...listeners].map((listener) => listener(timeMs))),
    getStatus: () => services.sensorState.sourceStatus.getState(),
    listValues: () =>
      services.diary
        .listReadings(getRecentRange(fakes.clock.getTimeMs(), 7 * DAY_MS))
        .map(({ glucose }) => getEffectiveMgdl(glucose)),
  };
}

describe('CompanionSensorSource', () => {
  it('stores and alerts before the broadcast is finished', async () => {
    const { sendBroadcast, notifications, listValues } = await setUp();
    serveEntries([buildEntry(0, 39), buildEntry(5, 58)]);

    await sendBroadcast();

    expect(listValues()).toEqual([58, 40]);
    expect(notifications.delivered).toMatchObject([{ title: 'Urgent low: LOW 2.2 mmol/L' }]);
  });

  it('stores a repeated entry once, even when the app has revised its value', async () => {
    const { sendBroadcast, listValues } = await setUp();
    serveEntries([buildEntry(0, 100)]);
    await sendBroadcast();

    serveEntries([buildEntry(0, 104)]);
    await sendBroadcast();

    expect(listValues()).toEqual([100]);
  });

  it('evaluates the newest entry of an out-of-order reply', async () => {
    const { sendBroadcast, notifications, listValues } = await setUp();
    serveEntries([buildEntry(5, 60), buildEntry(0, 80), buildEntry(10, 55)]);

    await sendBroadcast();

    expect(listValues()).toEqual([55, 60, 80]);
    expect(notifications.delivered).toEqual([]);
  });

  it.each(['xdrip', 'juggluco'] as const)('backfills a gap of 20 hours from %s', async (kind) => {
    const { sendBroadcast, listValues } = await setUp({ kind, apiSecret: null });
    const entries = Array.from({ length: 241 }, (_, index) => buildEntry(index * 5, 100));
    serveEntries(entries.slice(-1));
    await sendBroadcast();

    serveEntries(entries);
    await sendBroadcast();

    expect(listValues()).toHaveLength(241);
  });

  it('retries a backfill that failed after the recent entries arrived', async () => {
    const { sendBroadcast, listValues } = await setUp();
    const entries = Array.from({ length: 60 }, (_, index) => buildEntry(index * 5, 100));
    handleRequest = (_request, response) => {
      serveText('', 500);
      response.end(JSON.stringify(entries.slice(0, 24)));
    };
    await sendBroadcast();

    serveEntries(entries);
    await sendBroadcast();

    expect(listValues()).toHaveLength(60);
  });

  it('alerts for a new low behind entries from before the clock was set back', async () => {
    const { clock, sendBroadcast, notifications } = await setUp();
    const oldEntries = Array.from({ length: 36 }, (_, index) => buildEntry(index * 5 + 2, 120));
    serveEntries(oldEntries);
    await sendBroadcast();

    clock.setTime(DEFAULT_TEST_TIME_MS - 3 * HOUR_MS);
    serveEntries([...oldEntries, buildEntry(180, 60)]);
    await sendBroadcast(clock.getTimeMs());

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('accepts a broadcast reading whose time is two minutes ahead', async () => {
    const { sendBroadcast, notifications } = await setUp();
    const entry = buildEntry(-2, 60);
    serveEntries([entry]);

    await sendBroadcast(entry.date);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('sends the SHA-1 of the secret', async () => {
    await setUp({ kind: 'juggluco', apiSecret: 'abc' });

    expect(requests[0]?.headers['api-secret']).toBe('a9993e364706816aba3e25717850c26c9cd0d89d');
  });

  it('sends no secret header without a secret', async () => {
    await setUp();

    expect(requests[0]?.headers).not.toHaveProperty('api-secret');
  });

  it.each([
    ['an empty array', '[]', 200, 'listening'],
    ['an empty body', '', 200, 'listening'],
    ['status 403', 'Authentication failed', 403, 'secretRejected'],
    ['status 500', '[]', 500, 'invalidResponse'],
    ['truncated JSON', '[{"date":17', 200, 'invalidResponse'],
    ['an object', '{"sgv":50}', 200, 'invalidResponse'],
    ['only malformed entries', '[{"sgv":50},null]', 200, 'invalidResponse'],
  ])('stores nothing from %s', async (_name, text, statusCode, expectedStatus) => {
    const { sendBroadcast, getStatus, listValues } = await setUp();
    serveText(text, statusCode);

    await sendBroadcast();

    expect(getStatus()).toBe(expectedStatus);
    expect(listValues()).toEqual([]);
  });

  it('keeps the valid entries beside malformed ones', async () => {
    const { sendBroadcast, listValues } = await setUp();
    serveEntries([buildEntry(0, null), buildEntry(5, '50'), buildEntry(10, 90)]);

    await sendBroadcast();

    expect(listValues()).toEqual([90]);
  });

  it('reports unreachable when the connection is refused', async () => {
    const { sendBroadcast, getStatus } = await setUp();
    await closeServer();

    await sendBroadcast();

    expect(getStatus()).toBe('unreachable');
  });

  it('aborts a slow reply at the timeout', async () => {
    const { clock, sendBroadcast, getStatus } = await setUp();
    handleRequest = (_request, response) => {
      response.write('[');
      clock.advanceTime(REQUEST_TIMEOUT_MS);
    };

    await sendBroadcast();

    expect(getStatus()).toBe('unreachable');
  });

  it('handles the next broadcast while a request hangs', async () => {
    const { sendBroadcast, notifications } = await setUp();
    handleRequest = () => undefined;
    void sendBroadcast();
    await once(server, 'request');

    serveEntries([buildEntry(0, 60)]);
    await sendBroadcast();

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('ignores a reply that arrives after the source was removed', async () => {
    const { services, sendBroadcast, listValues } = await setUp();
    handleRequest = (_request, response) => {
      void services.sensor.removeSource();
      response.end(JSON.stringify([buildEntry(0, 60)]));
    };

    await sendBroadcast();

    expect(listValues()).toEqual([]);
  });
});
