import { getEffectiveMgdl } from '@/domain/glucose';
import { DAY_MS, getRecentRange, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildReading } from '../../test/fakes/builders';
import { SIMULATED_SENSOR } from '../../test/fakes/FakeSensorSources';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { startTestServices } from '../../test/fakes/startTestServices';

async function setUp() {
  const started = await startTestSensor();
  const { services, fakes } = started;
  return {
    ...started,
    ...fakes,
    getStatus: () => services.sensorState.state.getState().status,
    listStoredValues: () =>
      services.diary
        .listReadings(getRecentRange(fakes.clock.getTimeMs(), DAY_MS))
        .map(({ glucose }) => getEffectiveMgdl(glucose)),
    async readStatusAfterRestart() {
      started.application.stop();
      const restarted = await startTestServices({ fakes });
      return restarted.services.sensorState.state.getState().status;
    },
  };
}

describe('status', () => {
  it('is disconnected without a source', async () => {
    const { services } = await startTestServices();

    expect(services.sensorState.state.getState().status).toBe('disconnected');
  });

  it.each([
    [14, 'connected'],
    [15, 'stale'],
  ])('after a reading that is %d minutes old is %s', async (ageMinutes, expectedStatus) => {
    const { sensorSources, getStatus } = await setUp();

    await sensorSources.emitReading(100, { ageMs: ageMinutes * MINUTE_MS });

    expect(getStatus()).toBe(expectedStatus);
  });

  it('becomes stale after 15 minutes without a reading', async () => {
    const { clock, sensorSources, getStatus } = await setUp();
    await sensorSources.emitReading(100);

    clock.advanceTime(14 * MINUTE_MS);
    expect(getStatus()).toBe('connected');

    clock.advanceTime(MINUTE_MS);
    expect(getStatus()).toBe('stale');
  });

  it.each([
    [5, 'connected'],
    [20, 'stale'],
  ])('after a restart %d minutes later is %s', async (minuteCount, expectedStatus) => {
    const { clock, sensorSources, readStatusAfterRestart } = await setUp();
    await sensorSources.emitReading(100);

    clock.setTime(clock.getTimeMs() + minuteCount * MINUTE_MS);

    expect(await readStatusAfterRestart()).toBe(expectedStatus);
  });

  it('stays disconnected after removal and a restart, and keeps the readings', async () => {
    const { services, sensorSources, listStoredValues, readStatusAfterRestart } = await setUp();
    await sensorSources.emitReading(100);

    await services.sensor.removeSource();

    expect(await readStatusAfterRestart()).toBe('disconnected');
    expect(listStoredValues()).toEqual([100]);
  });

  it('ignores a reading more than 5 minutes in the future', async () => {
    const { sensorSources, notifications, getStatus } = await setUp();

    await sensorSources.emitReading(50, { ageMs: -6 * MINUTE_MS });

    expect(getStatus()).toBe('stale');
    expect(notifications.delivered).toEqual([]);
  });

  it('keeps the source when its removal cannot be written', async () => {
    const { services, store } = await setUp();
    store.remainingWriteCount = 0;

    expect(() => services.sensor.removeSource()).toThrow();
    expect(services.sensorState.selection.getState()).toEqual(SIMULATED_SENSOR);
  });

  it('stops the source and its alerts when all data is erased', async () => {
    const { services, sensorSources, notifications, getStatus } = await setUp();
    await sensorSources.emitReading(60);

    await services.erase.eraseAllData();

    expect(getStatus()).toBe('disconnected');
    expect(sensorSources.source.getStatus()).toBe('stopped');
    expect(services.alerts.history.getState()).toEqual([]);
    expect(notifications.scheduled.size).toBe(0);
  });
});

describe('backfill', () => {
  it('fires no alert for a recent low that arrives after a newer reading', async () => {
    const { sensorSources, notifications, listStoredValues } = await setUp();
    await sensorSources.emitReading(90);

    await sensorSources.emitReading(60, { ageMs: 10 * MINUTE_MS });

    expect(listStoredValues()).toEqual([60, 90]);
    expect(notifications.delivered).toEqual([]);
  });

  it('does not start the throttle', async () => {
    const { sensorSources, notifications } = await setUp();
    await sensorSources.emitReading(60, { ageMs: 20 * MINUTE_MS });

    await sensorSources.emitReading(60);

    expect(notifications.delivered).toMatchObject([{ body: 'Sensor reading at 12:00.' }]);
  });

  it('resumes before a gap that a live reading has overtaken', async () => {
    const { clock, sensorSources } = await setUp();
    await sensorSources.emitReading(100);
    const expectedResumeMs = clock.getTimeMs();

    clock.advanceTime(HOUR_MS);
    await sensorSources.source.emitReadings([buildReading(clock.getTimeMs(), 110)], true);

    expect(sensorSources.getResumeTimeMs?.()).toBe(expectedResumeMs);
  });

  it('syncs on a return to the foreground', async () => {
    const { appState, clock, sensorSources, listStoredValues } = await setUp();
    sensorSources.source.pendingReadings.push(buildReading(clock.getTimeMs(), 120));

    appState.setState('background');
    appState.setState('active');
    await clock.yieldToEventLoop();

    expect(listStoredValues()).toEqual([120]);
  });
});

describe('a low still alerts', () => {
  it('on a full disk, once', async () => {
    const { clock, sensorSources, notifications, store } = await setUp();
    store.remainingWriteCount = 0;

    await sensorSources.emitReading(60);
    clock.advanceTime(5 * MINUTE_MS);
    await sensorSources.emitReading(60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('when it duplicates an imported reading', async () => {
    const { services, clock, sensorSources, notifications, listStoredValues } = await setUp();
    services.repository.readings.addReadings([
      buildReading(clock.getTimeMs(), 60, { origin: 'import' }),
    ]);

    await sensorSources.emitReading(60);

    expect(listStoredValues()).toEqual([60]);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it.each([3, 7, 60, 1440])('after the clock was set back by %d minutes', async (minuteCount) => {
    const { clock, sensorSources, notifications, getStatus } = await setUp();
    await sensorSources.emitReading(100);

    clock.setTime(clock.getTimeMs() - (minuteCount - 1) * MINUTE_MS);
    await sensorSources.emitReading(60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
    expect(getStatus()).toBe('connected');
  });

  it('when the live status throws', async () => {
    const { services, sensorSources, notifications, listStoredValues } = await setUp();
    // Ends the live status's own subscriptions, so that only ingestion calls `refresh`.
    services.liveStatus.stop();
    jest.spyOn(services.liveStatus, 'refresh').mockRejectedValue(new Error('Injected'));

    await sensorSources.emitReading(60);

    expect(listStoredValues()).toEqual([60]);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('while the live status hangs and no timer runs', async () => {
    const { services, clock, sensorSources, notifications, listStoredValues } = await setUp();
    jest.spyOn(services.liveStatus, 'refresh').mockReturnValue(new Promise(() => {}));

    void sensorSources.emitReading(100);
    clock.setTime(clock.getTimeMs() + 5 * MINUTE_MS);
    void sensorSources.emitReading(60);
    await clock.yieldToEventLoop();

    expect(listStoredValues()).toEqual([100, 60]);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('when its batch holds a reading that storage rejects', async () => {
    const { clock, sensorSources, notifications, listStoredValues } = await setUp();
    const nowMs = clock.getTimeMs();

    await sensorSources.source.emitReadings([
      buildReading(nowMs - 5 * MINUTE_MS, 0),
      buildReading(nowMs, 60),
    ]);

    expect(listStoredValues()).toEqual([60]);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });
});

describe('ingestion', () => {
  it('stores the unsaved readings once the disk has space', async () => {
    const { services, sensorSources, store, listStoredValues } = await setUp();
    store.remainingWriteCount = 0;
    await sensorSources.emitReading(60);

    store.remainingWriteCount = Infinity;
    await services.sensor.refresh();

    expect(listStoredValues()).toEqual([60]);
    expect(services.sensorState.unsavedReadings.getState()).toEqual([]);
  });

  it('holds an unsaved reading once, however often the source repeats it', async () => {
    const { services, sensorSources, store } = await setUp();
    store.remainingWriteCount = 0;

    await sensorSources.emitReading(100);
    await sensorSources.emitReading(100);

    expect(services.sensorState.unsavedReadings.getState()).toHaveLength(1);
  });

  it('resolves only after the alert is delivered', async () => {
    const { clock, sensorSources, notifications } = await setUp();
    const events: string[] = [];
    jest.spyOn(notifications, 'displayNotification').mockImplementation(async () => {
      await clock.yieldToEventLoop();
      events.push('delivered');
      return 'delivered';
    });

    await sensorSources.emitReading(60);
    events.push('resolved');

    expect(events).toEqual(['delivered', 'resolved']);
  });

  it('fires no alert for a value of 0, which no sensor measures', async () => {
    const { sensorSources, notifications } = await setUp();

    await sensorSources.emitReading(0);

    expect(notifications.delivered).toEqual([]);
  });
});
