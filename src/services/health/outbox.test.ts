import { createGlucoseValue } from '@/domain/glucose';
import { getUtcDayIndex, MINUTE_MS } from '@/domain/time';

import { buildEntry } from '../../../test/fakes/builders';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../../../test/fakes/FakeClock';
import { startTestServices } from '../../../test/fakes/startTestServices';

const flushPromises = () => new Promise(setImmediate);

async function startWriting() {
  const { services, fakes, application } = await startTestServices();
  for (const metric of services.health.writableMetrics)
    services.health.setWriteEnabled(metric, true);
  await flushPromises();
  async function listWrittenSamples() {
    await flushPromises();
    return [...fakes.healthStore.writtenSamples.values()];
  }
  return { ...services, fakes, application, store: fakes.healthStore, listWrittenSamples };
}

it('writes nothing by default', async () => {
  const { services, fakes } = await startTestServices();
  services.diary.addEntries([buildEntry('glucose')]);
  await services.health.refresh();
  expect(fakes.healthStore.writeCount).toBe(0);
});

it('offers no insulin switch on Android', async () => {
  const { services } = await startTestServices({
    fakes: createFakeAdapters({ operatingSystem: 'android' }),
  });
  expect(services.health.writableMetrics).not.toContain('insulin');
});

it.each([
  ['glucose', { metric: 'glucose', valueMmol: 5.5 }],
  ['insulin', { metric: 'insulin', units: 6, isBasal: false }],
  ['meal', { metric: 'carbs', carbsG: 60 }],
  ['weight', { metric: 'weight', weightKg: 75 }],
  ['bloodPressure', { metric: 'bloodPressure', systolic: 120, diastolic: 80 }],
  ['heartRate', { metric: 'heartRate', bpm: 65 }],
] as const)('writes a %s entry', async (type, expected) => {
  const { diary, listWrittenSamples } = await startWriting();
  diary.addEntries([buildEntry(type)]);
  expect(await listWrittenSamples()).toMatchObject([expected]);
});

it('replaces the sample of an edited entry', async () => {
  const { diary, listWrittenSamples } = await startWriting();
  diary.addEntries([buildEntry('insulin', { id: 'dose', units: 4 })]);
  await flushPromises();
  const [stored] = diary.listDayEntries(getUtcDayIndex(DEFAULT_TEST_TIME_MS));
  diary.editEntries({
    removed: [stored!],
    saved: [buildEntry('insulin', { id: 'dose', units: 5, updatedAtMs: stored!.updatedAtMs })],
  });
  expect(await listWrittenSamples()).toMatchObject([{ units: 5 }]);
});

it('deletes the sample of a deleted entry', async () => {
  const { diary, listWrittenSamples } = await startWriting();
  const entry = buildEntry('meal');
  diary.addEntries([entry]);
  expect(await listWrittenSamples()).toHaveLength(1);
  diary.deleteEntries([entry]);
  expect(await listWrittenSamples()).toEqual([]);
});

it('deletes the sample of a reading that was edited to LO', async () => {
  const { diary, listWrittenSamples } = await startWriting();
  const entry = buildEntry('glucose');
  diary.addEntries([entry]);
  expect(await listWrittenSamples()).toHaveLength(1);
  diary.editEntries({
    removed: [entry],
    saved: [{ ...entry, glucose: createGlucoseValue(1.1, 'belowRange') }],
  });
  expect(await listWrittenSamples()).toEqual([]);
});

it('sends a deletion that arrives while its write is in progress', async () => {
  const { diary, store, listWrittenSamples } = await startWriting();
  const entry = buildEntry('insulin');
  const writeSample = store.writeSample.bind(store);
  jest.spyOn(store, 'writeSample').mockImplementationOnce((sample) => {
    diary.deleteEntries([entry]);
    return writeSample(sample);
  });
  diary.addEntries([entry]);
  expect(await listWrittenSamples()).toEqual([]);
  expect(store.writeCount).toBe(1);
});

it('writes no restored entry', async () => {
  const { repository, listWrittenSamples } = await startWriting();
  repository.entries.applyChanges({ saved: [buildEntry('glucose')] });
  expect(await listWrittenSamples()).toEqual([]);
});

it.each(['health', 'import'] as const)(
  'writes no edit of an entry with source %s',
  async (source) => {
    const { diary, listWrittenSamples } = await startWriting();
    diary.addEntries([buildEntry('weight', { source })]);
    expect(await listWrittenSamples()).toEqual([]);
  },
);

it('retries a failed write after five minutes', async () => {
  const { diary, store, fakes, listWrittenSamples } = await startWriting();
  store.status = 'failing';
  diary.addEntries([buildEntry('meal')]);
  expect(await listWrittenSamples()).toEqual([]);
  store.status = 'available';
  fakes.clock.advanceTime(5 * MINUTE_MS);
  expect(await listWrittenSamples()).toHaveLength(1);
});

it('retries a failed write after a restart', async () => {
  const { diary, store, fakes, application, listWrittenSamples } = await startWriting();
  store.status = 'failing';
  diary.addEntries([buildEntry('meal')]);
  await flushPromises();
  application.stop();
  store.status = 'available';
  await startTestServices({ fakes });
  expect(await listWrittenSamples()).toHaveLength(1);
});

it('writes the other metrics while one is refused', async () => {
  const { diary, health, store, listWrittenSamples } = await startWriting();
  store.deniedWrites.add('carbs');
  diary.addEntries([buildEntry('meal'), buildEntry('insulin')]);
  expect(await listWrittenSamples()).toMatchObject([{ metric: 'insulin' }]);
  expect(health.pendingItems.getState()).toMatchObject([{ sample: { metric: 'carbs' } }]);
});

it('discards the pending items of a metric that is switched off', async () => {
  const { diary, health, store } = await startWriting();
  store.status = 'denied';
  diary.addEntries([buildEntry('meal')]);
  health.setWriteEnabled('carbs', false);
  expect(health.pendingItems.getState()).toEqual([]);
});

it('discards the pending items when all data is erased', async () => {
  const { diary, health, erase, store } = await startWriting();
  store.status = 'denied';
  diary.addEntries([buildEntry('meal')]);
  await erase.eraseAllData();
  expect(health.pendingItems.getState()).toEqual([]);
});
