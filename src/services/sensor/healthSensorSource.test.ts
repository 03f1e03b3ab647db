import { getEffectiveMmol } from '@/domain/glucose';
import { getSourceDelayMs } from '@/domain/sensor';
import { DAY_MS, getRecentRange, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { FAKE_SOURCE_APP } from '../../../test/fakes/FakeHealthStore';
import { startTestSensor } from '../../../test/fakes/startTestSensor';
import { startTestServices } from '../../../test/fakes/startTestServices';

const SELECTION = {
  kind: 'health',
  appId: FAKE_SOURCE_APP.id,
  name: FAKE_SOURCE_APP.name,
} as const;

async function setUp() {
  const { services, fakes } = await startTestServices();
  await services.sensor.connectSource(SELECTION);
  const nowMs = fakes.clock.getTimeMs();
  const range = getRecentRange(nowMs, DAY_MS);
  return {
    ...fakes,
    services,
    nowMs,
    listValues: () =>
      services.diary.listReadings(range).map(({ glucose }) => getEffectiveMmol(glucose)),
    listEntries: () => services.diary.listEntries(range),
  };
}

describe('HealthSensorSource', () => {
  it('reads only the selected app', async () => {
    const { healthStore, nowMs, listValues } = await setUp();
    healthStore.addGlucoseSample(nowMs - 5 * MINUTE_MS, 6);
    healthStore.addGlucoseSample(nowMs, 9, { sourceApp: { id: 'other', name: 'Other' } });

    await healthStore.emitGlucoseChange();

    expect(listValues()).toEqual([6]);
  });

  it('alerts for a timely low and reports no delay', async () => {
    const { services, healthStore, notifications, nowMs } = await setUp();
    healthStore.addGlucoseSample(nowMs - MINUTE_MS, 3.4);

    await healthStore.emitGlucoseChange();

    const { latestReading } = services.sensorState.progress.getState();
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
    expect(getSourceDelayMs(SELECTION, latestReading)).toBeNull();
  });

  it.each([
    ['active', ['low']],
    ['background', []],
  ] as const)('polls a store without an observer while %s: %j', async (state, expectedChannels) => {
    const { appState, clock, healthStore, notifications, nowMs } = await setUp();
    appState.setState(state);
    await clock.yieldToEventLoop();
    healthStore.addGlucoseSample(nowMs, 3.4);

    clock.advanceTime(MINUTE_MS);
    await clock.yieldToEventLoop();

    expect(notifications.listDeliveredChannels()).toEqual(expectedChannels);
  });

  it('fires the no-readings alert when a locked phone stops the readings', async () => {
    const { clock, healthStore, notifications, nowMs } = await setUp();
    healthStore.addGlucoseSample(nowMs, 6);
    await healthStore.emitGlucoseChange();

    healthStore.status = 'locked';
    clock.advanceTime(HOUR_MS);

    expect(notifications.listDeliveredChannels()).toEqual(['noReadings']);
  });

  it('cancels the no-readings alert of the source that it replaces', async () => {
    const { services, fakes } = await startTestSensor();
    await fakes.sensorSources.emitReading(110);

    await services.sensor.connectSource(SELECTION);
    fakes.clock.advanceTime(HOUR_MS);

    expect(fakes.notifications.delivered).toEqual([]);
  });

  it('fires no alert for a low on an earlier page than the newest sample', async () => {
    const { healthStore, notifications, nowMs, listValues } = await setUp();
    healthStore.pageSize = 1;
    healthStore.addGlucoseSample(nowMs - 5 * MINUTE_MS, 3.4);
    healthStore.addGlucoseSample(nowMs, 4.5);

    await healthStore.emitGlucoseChange();

    expect(listValues()).toEqual([3.4, 4.5]);
    expect(notifications.delivered).toEqual([]);
  });

  it('imports a low finger prick as an entry, without an alert', async () => {
    const { healthStore, notifications, nowMs, listValues, listEntries } = await setUp();
    healthStore.addGlucoseSample(nowMs, 3.2, { isFingerPrick: true });

    await healthStore.emitGlucoseChange();

    expect(listEntries()).toMatchObject([{ type: 'glucose', glucose: { valueMmol: 3.2 } }]);
    expect(listValues()).toEqual([]);
    expect(notifications.delivered).toEqual([]);
  });

  it('does not restore a finger prick that the user deleted', async () => {
    const { services, healthStore, nowMs, listEntries } = await setUp();
    healthStore.addGlucoseSample(nowMs, 6, { isFingerPrick: true });
    await healthStore.emitGlucoseChange();
    services.diary.deleteEntries(listEntries());

    await services.sensor.connectSource(SELECTION);

    expect(listEntries()).toEqual([]);
  });

  it('replaces a sample that the app revised by deleting it', async () => {
    const { healthStore, nowMs, listValues } = await setUp();
    const sample = healthStore.addGlucoseSample(nowMs, 6);
    await healthStore.emitGlucoseChange();

    healthStore.removeSample(sample);
    healthStore.addGlucoseSample(nowMs + 1000, 6.4);
    await healthStore.emitGlucoseChange();

    expect(listValues()).toEqual([6.4]);
  });

  it('reads the same samples again after their write failed', async () => {
    const { services, healthStore, store, nowMs, listValues } = await setUp();
    healthStore.addGlucoseSample(nowMs, 6);
    store.remainingWriteCount = 0;
    await healthStore.emitGlucoseChange();

    store.remainingWriteCount = Infinity;
    services.sensorState.unsavedReadings.setState([]);
    await healthStore.emitGlucoseChange();

    expect(listValues()).toEqual([6]);
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['unavailable', 'unreachable'],
    ['failing', 'unreachable'],
    ['locked', 'listening'],
  ] as const)('maps the store status %s to %s', async (storeStatus, expectedStatus) => {
    const { services, healthStore } = await setUp();
    healthStore.status = storeStatus;

    await services.sensor.refresh();

    expect(services.sensorState.sourceStatus.getState()).toBe(expectedStatus);
  });
});
