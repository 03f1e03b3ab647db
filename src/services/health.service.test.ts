import type { HealthSample } from '@/domain/health';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';

const ALL_TIME = {
  startMs: DEFAULT_TEST_TIME_MS - 400 * DAY_MS,
  endMs: DEFAULT_TEST_TIME_MS + DAY_MS,
};

function buildWeight(id: string, weightKg = 75, daysAgo = 1): HealthSample<'weight'> {
  return {
    metric: 'weight',
    id,
    weightKg,
    timeMs: DEFAULT_TEST_TIME_MS - daysAgo * DAY_MS,
    sourceId: 'scale',
  };
}

async function startHealth(fakes = createFakeAdapters()) {
  const { services, application } = await startTestServices({ fakes });
  await services.health.refresh();
  const listEntries = () => services.diary.listEntries(ALL_TIME);
  return { ...services, application, fakes, store: fakes.healthStore, listEntries };
}

const flushPromises = () => new Promise(setImmediate);

describe('summary', () => {
  it.each([
    [null, 1850],
    [1600, null],
  ])('with resting energy %s, has the recorded total %s', async (restingEnergy, expectedKcal) => {
    const { health, store } = await startHealth();
    store.totals.restingEnergy = restingEnergy;
    store.recordedEnergyKcal = 1850;
    await health.refresh();
    expect(health.summary.getState().recordedEnergyKcal).toBe(expectedKcal);
  });

  it('denies only the refused metric', async () => {
    const { health, store } = await startHealth();
    store.deniedReads.add('steps');
    await health.refresh();
    expect(health.summary.getState()).toMatchObject({
      steps: { status: 'denied' },
      activeEnergy: { value: 400 },
    });
  });

  it('reports a week without data as silent when refusals are undisclosed', async () => {
    const { health, store } = await startHealth();
    Object.assign(store, { disclosesReadAccess: false, status: 'denied' });
    await health.refresh();
    expect(health.summary.getState().steps).toEqual({ status: 'silent' });
  });

  it('reports granted access without data as null', async () => {
    const { health, store } = await startHealth();
    store.totals.steps = null;
    await health.refresh();
    expect(health.summary.getState().steps).toEqual({ status: 'ok', value: null });
  });

  it('keeps the figures of today while the phone is locked', async () => {
    const { health, store } = await startHealth();
    store.status = 'locked';
    await health.refresh();
    expect(health.summary.getState().steps).toEqual({ status: 'ok', value: 6240 });
  });

  it('drops the figures of yesterday at midnight, also while the phone is locked', async () => {
    const { health, store, fakes } = await startHealth();
    store.status = 'locked';
    fakes.clock.advanceTime(12 * HOUR_MS);
    await flushPromises();
    expect(health.summary.getState().steps).toEqual({ status: 'loading' });
  });

  it('reads again after five minutes', async () => {
    const { health, store, fakes } = await startHealth();
    store.totals.steps = 7000;
    fakes.clock.advanceTime(5 * MINUTE_MS);
    await flushPromises();
    expect(health.summary.getState().steps).toMatchObject({ value: 7000 });
  });

  it('reads from local midnight to now', async () => {
    const { health, store } = await startHealth();
    const readTotal = jest.spyOn(store, 'readTotal');
    await health.refresh();
    expect(readTotal).toHaveBeenCalledWith('restingEnergy', {
      startMs: DEFAULT_TEST_TIME_MS - 12 * HOUR_MS,
      endMs: DEFAULT_TEST_TIME_MS,
    });
  });

  it('reads nothing in the background', async () => {
    const { health, store, fakes } = await startHealth();
    const readTotal = jest.spyOn(store, 'readTotal');
    fakes.appState.setState('background');
    await health.refresh();
    expect(readTotal).not.toHaveBeenCalled();
  });

  it('does not read a metric that is switched off', async () => {
    const { health, store } = await startHealth();
    const readHeartRateSummary = jest.spyOn(store, 'readHeartRateSummary');
    health.setReadEnabled('heartRate', false);
    await health.refresh();
    expect(readHeartRateSummary).not.toHaveBeenCalled();
  });

  it('requests access before a profile exists', async () => {
    const { services, fakes } = await startTestServices({ profile: null });
    await services.health.requestAccess();
    expect(fakes.healthStore.requestedReads.size).toBe(7);
  });
});

describe('daily values', () => {
  it('holds 30 days of heart rate after the first read, without a diary entry', async () => {
    const { health, listEntries } = await startHealth();
    expect(health.dailyValues.getState().map((day) => day.averageBpm)).toEqual(Array(30).fill(72));
    expect(listEntries()).toEqual([]);
  });

  it('keeps at most 90 days', async () => {
    const { health, time, fakes } = await startHealth();
    for (let monthIndex = 1; monthIndex <= 4; monthIndex++) {
      fakes.clock.setTime(DEFAULT_TEST_TIME_MS + monthIndex * 25 * DAY_MS);
      await time.refresh();
      await health.refresh();
    }
    expect(health.dailyValues.getState()).toHaveLength(90);
  });

  it('reads the history when undisclosed access is granted later', async () => {
    const fakes = createFakeAdapters();
    Object.assign(fakes.healthStore, { disclosesReadAccess: false, status: 'denied' });
    const { health, store } = await startHealth(fakes);
    store.status = 'available';
    await health.refresh();
    expect(health.dailyValues.getState()).toHaveLength(30);
  });
});

describe('import', () => {
  async function startWithSamples(...samples: HealthSample[]) {
    const fakes = createFakeAdapters();
    fakes.healthStore.pageSize = 2;
    for (const sample of samples) fakes.healthStore.addSample(sample);
    return startHealth(fakes);
  }

  it('reads every page', async () => {
    const { listEntries } = await startWithSamples(
      ...['a', 'b', 'c', 'd', 'e'].map((id) => buildWeight(id)),
    );
    expect(listEntries()).toHaveLength(5);
  });

  it('imports a blood pressure', async () => {
    const values = { systolic: 124, diastolic: 79 };
    const { listEntries } = await startWithSamples({
      ...values,
      metric: 'bloodPressure',
      id: 'a',
      timeMs: DEFAULT_TEST_TIME_MS,
      sourceId: 'cuff',
    });
    expect(listEntries()).toMatchObject([
      { ...values, type: 'bloodPressure', source: 'health', externalId: 'a' },
    ]);
  });

  it('bounds the first import to 90 days', async () => {
    const { listEntries } = await startWithSamples(
      buildWeight('old', 80, 91),
      buildWeight('new', 75, 89),
    );
    expect(listEntries()).toMatchObject([{ externalId: 'new' }]);
  });

  it('continues from the stored cursor after a restart', async () => {
    const { application, fakes, store } = await startWithSamples(buildWeight('a'));
    application.stop();
    const readSamples = jest.spyOn(store, 'readSamples');
    await startHealth(fakes);
    expect(readSamples.mock.calls[0]).toMatchObject(['weight', { cursor: '1' }]);
  });

  it('moves an entry whose sample changed its day and value', async () => {
    const { health, store, listEntries } = await startWithSamples(buildWeight('a'));
    store.addSample(buildWeight('a', 76, 3));
    await health.refresh();
    expect(listEntries()).toMatchObject([
      { weightKg: 76, timeMs: DEFAULT_TEST_TIME_MS - 3 * DAY_MS },
    ]);
  });

  it('keeps the offset of a sample that is read again after travel', async () => {
    const { health, store, fakes, listEntries } = await startWithSamples(buildWeight('a'));
    fakes.clock.setTimeZone('Asia/Tokyo');
    store.addSample(buildWeight('a'));
    await health.refresh();
    expect(listEntries()).toMatchObject([{ offsetMinutes: 0 }]);
  });

  it('removes an entry whose sample was deleted in the store', async () => {
    const { health, store, listEntries } = await startWithSamples(buildWeight('a'));
    store.removeSample(buildWeight('a'));
    await health.refresh();
    expect(listEntries()).toEqual([]);
  });

  it('does not revive a hidden entry', async () => {
    const { health, diary, store, listEntries } = await startWithSamples(buildWeight('a'));
    diary.deleteEntries(listEntries());
    store.addSample(buildWeight('a', 75, 5));
    await health.refresh();
    expect(listEntries()).toEqual([]);
  });

  it('keeps an entry that the user edited', async () => {
    const { health, diary, store, listEntries } = await startWithSamples(buildWeight('a'));
    diary.editEntries({
      removed: listEntries(),
      saved: listEntries().map((entry) => ({ ...entry, note: 'Clothed' })),
    });
    store.removeSample(buildWeight('a'));
    await health.refresh();
    expect(listEntries()).toMatchObject([{ note: 'Clothed' }]);
  });

  it.each(['locked', 'denied', 'failing'] as const)(
    'catches up after the store was %s',
    async (status) => {
      const { health, store, listEntries } = await startHealth();
      store.addSample(buildWeight('a'));
      store.status = status;
      await health.refresh();
      store.status = 'available';
      await health.refresh();
      expect(listEntries()).toHaveLength(1);
    },
  );

  it('reads a page again when its entries could not be stored', async () => {
    const { health, store, fakes, listEntries } = await startWithSamples(buildWeight('a'));
    store.addSample(buildWeight('b'));
    fakes.store.remainingWriteCount = 0;
    await health.refresh();
    fakes.store.remainingWriteCount = Infinity;
    await health.refresh();
    expect(listEntries()).toHaveLength(2);
  });
});
