import { MINUTE_MS } from '@/domain/time';

import { buildReading } from '../../test/fakes/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import {
  emitReadingsFor,
  flushPromises,
  startLiveStatus,
  waitMinutes,
} from '../../test/fakes/startLiveStatus';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { startTestServices } from '../../test/fakes/startTestServices';
import { PUBLISH_TIMEOUT_MS } from './liveStatus.service';

const hangForever = () => new Promise<void>(() => undefined);
const rejectCall = () => Promise.reject(new Error('Injected'));
const resolveCall = () => Promise.resolve();

async function startSurfaces() {
  const started = await startLiveStatus();
  const { liveActivity, watchLink } = started.fakes;
  const getShownValues = () => ({
    lockScreen: liveActivity.content.getState()?.valueText ?? null,
    watch: watchLink.content.getState()?.glucose?.valueText ?? null,
  });
  return { ...started, getShownValues };
}

describe('the published snapshot', () => {
  it('follows each reading', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    await emitReadingsFor(fakes, 5, 63);
    expect(getShownValues()).toEqual({ lockScreen: '3.5', watch: '3.5' });
  });

  it('follows a unit change', async () => {
    const { services, getShownValues } = await startSurfaces();
    services.profile.updateProfile({ unit: 'mgdl' });
    await flushPromises();
    expect(getShownValues()).toEqual({ lockScreen: '108', watch: '108' });
  });

  it('follows a target change', async () => {
    const { services, fakes } = await startSurfaces();
    services.profile.updateProfile({ targetLowMmol: 6.5 });
    await flushPromises();
    expect(fakes.liveActivity.content.getState()?.range).toBe('low');
  });

  it('returns to the previous reading after a deletion', async () => {
    const { services, fakes, getShownValues } = await startSurfaces();
    await emitReadingsFor(fakes, 5, 63);
    services.diary.deleteReading(services.diary.getCurrentGlucose()!.reading);
    await flushPromises();
    expect(getShownValues()).toEqual({ lockScreen: '6.0', watch: '6.0' });
  });

  it('shows a reading whose write failed', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    fakes.store.remainingWriteCount = 0;
    await emitReadingsFor(fakes, 5, 63);
    expect(getShownValues()).toEqual({ lockScreen: '3.5', watch: '3.5' });
  });

  it('ignores an imported reading that is newer than the last sensor reading', async () => {
    const { services, fakes, getShownValues } = await startSurfaces();
    await waitMinutes(fakes, 5);
    services.repository.readings.addReadings([buildReading(fakes.clock.getTimeMs(), 200)]);
    await flushPromises();
    expect(getShownValues()).toEqual({ lockScreen: '6.0', watch: '6.0' });
  });

  it('is empty after an import without a sensor', async () => {
    const { services, fakes } = await startTestServices({ profile: { liveActivityOn: true } });
    services.repository.readings.addReadings([buildReading(fakes.clock.getTimeMs(), 200)]);
    await flushPromises();
    expect(fakes.liveActivity.content.getState()).toBeNull();
    expect(fakes.watchLink.content.getState()?.glucose).toBeNull();
  });

  it('is cleared when the sensor is removed', async () => {
    const { services, getShownValues } = await startSurfaces();
    await services.sensor.removeSource();
    expect(getShownValues()).toEqual({ lockScreen: null, watch: null });
  });

  it('is cleared when all data is erased', async () => {
    const { services, getShownValues } = await startSurfaces();
    await services.erase.eraseAllData();
    await flushPromises();
    expect(getShownValues()).toEqual({ lockScreen: null, watch: null });
  });

  it('is not sent again while it is unchanged', async () => {
    const { services, fakes } = await startSurfaces();
    const countCalls = () => [fakes.liveActivity.updateCount, fakes.watchLink.sendCount];
    const expectedCounts = countCalls();

    services.profile.updateProfile({ theme: 'dark' });
    await waitMinutes(fakes, 14);

    expect(countCalls()).toEqual(expectedCounts);
  });
});

describe('a faulty adapter', () => {
  it('does not delay the watch when the live activity hangs', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    await waitMinutes(fakes, 5);
    fakes.liveActivity.interceptCall = hangForever;

    void fakes.sensorSources.emitReading(63);
    await flushPromises();

    expect(getShownValues()).toEqual({ lockScreen: '6.0', watch: '3.5' });
  });

  it('does not delay the live activity when the watch hangs', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    await waitMinutes(fakes, 5);
    fakes.watchLink.interceptCall = hangForever;

    void fakes.sensorSources.emitReading(63);
    await flushPromises();

    expect(getShownValues()).toEqual({ lockScreen: '3.5', watch: '6.0' });
  });

  it('is reported as failed after the timeout', async () => {
    const { services, fakes } = await startSurfaces();
    fakes.liveActivity.interceptCall = hangForever;
    services.profile.updateProfile({ unit: 'mgdl' });
    await flushPromises();

    fakes.clock.advanceTime(PUBLISH_TIMEOUT_MS);
    await flushPromises();

    expect(services.liveStatus.activityStatus.getState()).toBe('failed');
  });

  it('is called again on the next minute', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    fakes.liveActivity.interceptCall = rejectCall;
    fakes.watchLink.interceptCall = rejectCall;
    await emitReadingsFor(fakes, 5, 63);

    fakes.liveActivity.interceptCall = resolveCall;
    fakes.watchLink.interceptCall = resolveCall;
    await waitMinutes(fakes, 1);

    expect(getShownValues()).toEqual({ lockScreen: '3.5', watch: '3.5' });
  });

  it('has a late update corrected on the next minute', async () => {
    const { services, fakes, getShownValues } = await startSurfaces();
    let finishLateCall = () => {};
    fakes.liveActivity.interceptCall = () => new Promise((resolve) => (finishLateCall = resolve));
    services.profile.updateProfile({ unit: 'mgdl' });
    await flushPromises();
    fakes.liveActivity.interceptCall = resolveCall;
    await emitReadingsFor(fakes, 5, 63);

    finishLateCall();
    await flushPromises();
    await waitMinutes(fakes, 1);

    expect(getShownValues().lockScreen).toBe('63');
  });
});

describe('the watch', () => {
  it('receives readings while the live activity is off', async () => {
    const { fakes } = await startTestSensor({ profile: { liveActivityOn: false } });
    await fakes.sensorSources.emitReading(108);
    expect(fakes.watchLink.content.getState()?.glucose?.valueText).toBe('6.0');
  });

  it('receives the missed snapshot when it becomes available', async () => {
    const { fakes, getShownValues } = await startSurfaces();
    fakes.watchLink.isAvailable = false;
    await emitReadingsFor(fakes, 5, 63);
    expect(getShownValues().watch).toBe('6.0');

    fakes.watchLink.isAvailable = true;
    await waitMinutes(fakes, 1);

    expect(getShownValues().watch).toBe('3.5');
  });

  it('is reported as unavailable without a new reading', async () => {
    const { services, fakes } = await startSurfaces();
    fakes.watchLink.isAvailable = false;
    await waitMinutes(fakes, 1);
    expect(services.liveStatus.watchStatus.getState()).toBe('unavailable');
  });

  it('has a priority transfer left for a low after a day of range changes', async () => {
    const fakes = createFakeAdapters();
    fakes.clock.setTime(Date.parse('2026-06-15T00:00:00Z'));
    await startTestSensor({ fakes });
    for (let index = 0; index < 280; index++) {
      await emitReadingsFor(fakes, 5, index % 2 === 0 ? 175 : 185);
    }

    await emitReadingsFor(fakes, 5, 63);

    expect(fakes.watchLink.prioritySnapshots.at(-1)?.glucose?.valueText).toBe('3.5');
    expect(fakes.watchLink.countRemaining()).toBe(4);
  });

  it('keeps the reserve through a day without a range change', async () => {
    const fakes = createFakeAdapters();
    fakes.clock.setTime(Date.parse('2026-06-15T00:00:00Z'));
    await startTestSensor({ fakes });

    await emitReadingsFor(fakes, 23 * 60 + 55);

    const times = fakes.watchLink.prioritySnapshots.map(({ createdAtMs }) => createdAtMs);
    const gapsMs = times.slice(1).map((timeMs, index) => timeMs - times[index]!);
    expect(fakes.watchLink.countRemaining()).toBeGreaterThanOrEqual(15);
    expect(Math.max(...gapsMs)).toBeLessThanOrEqual(45 * MINUTE_MS);
  });
});
