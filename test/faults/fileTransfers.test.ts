import fc from 'fast-check';

import type { Services } from '@/services/services';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { startTestServices } from '../fakes/startTestServices';
import {
  diaryArbitrary,
  type GeneratedDiary,
  storeGeneratedDiary,
} from '../support/diaryArbitraries';
import {
  createBackupText,
  exportCsvText,
  importText,
  listAllEntries,
  listAllReadings,
  readDiaryState,
  restoreText,
} from '../support/fileTransfers';

const INTERRUPTION_RUNS = { numRuns: 10 };
const TIMEOUT_MS = 120_000;

/** Afterwards every counted write belongs to the transfer under test. */
const finishStartupWrites = (services: Services) => services.lifecycle.runHook('refresh');

async function startWithDiary(diary: GeneratedDiary) {
  const started = await startTestServices();
  storeGeneratedDiary(started.services, diary);
  await finishStartupWrites(started.services);
  return started;
}

/**
 * Fails `transfer` at each of its writes in turn, on a phone that holds `diary`. After a restart
 * nothing of `diary` may be lost, and a repeat must give the result of an uninterrupted transfer.
 */
async function assertInterruptible(
  diary: GeneratedDiary,
  transfer: (services: Services) => Promise<unknown>,
) {
  const original = await startWithDiary(diary);
  const initialValues = new Map(original.fakes.store.values);
  const initialRecords = [
    ...listAllEntries(original.services),
    ...listAllReadings(original.services),
  ];
  original.fakes.store.writeCount = 0;
  await transfer(original.services);
  const { writeCount } = original.fakes.store;

  for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
    const fakes = createFakeAdapters();
    initialValues.forEach((value, key) => fakes.store.values.set(key, value));
    const interrupted = await startTestServices({ fakes });
    await finishStartupWrites(interrupted.services);
    fakes.store.remainingWriteCount = allowedWriteCount;
    await Promise.allSettled([transfer(interrupted.services)]);
    interrupted.application.stop();

    fakes.store.remainingWriteCount = Infinity;
    const { services } = await startTestServices({ fakes });
    expect([...listAllEntries(services), ...listAllReadings(services)]).toEqual(
      expect.arrayContaining(initialRecords),
    );
    await transfer(services);
    expect(readDiaryState(services)).toEqual(readDiaryState(original.services));
  }
}

describe('file transfer properties', () => {
  it(
    'restores a backup to an identical diary',
    async () => {
      await fc.assert(
        fc.asyncProperty(diaryArbitrary, async (diary) => {
          const source = await startWithDiary(diary);
          const { services } = await startTestServices({ profile: null });
          await restoreText(services, await createBackupText(source));
          expect(readDiaryState(services)).toEqual(readDiaryState(source.services));
        }),
      );
    },
    TIMEOUT_MS,
  );

  it(
    'loses nothing when a restore is interrupted, and completes it when repeated',
    async () => {
      await fc.assert(
        fc.asyncProperty(diaryArbitrary, diaryArbitrary, async (backupDiary, phoneDiary) => {
          const text = await createBackupText(await startWithDiary(backupDiary));
          await assertInterruptible(phoneDiary, (services) => restoreText(services, text));
        }),
        INTERRUPTION_RUNS,
      );
    },
    TIMEOUT_MS,
  );

  it(
    'loses nothing when an import is interrupted, and completes it when repeated',
    async () => {
      await fc.assert(
        fc.asyncProperty(diaryArbitrary, diaryArbitrary, async (fileDiary, phoneDiary) => {
          fc.pre(fileDiary.entries.some(([, action]) => action === 'keep'));
          const text = await exportCsvText(await startWithDiary(fileDiary));
          await assertInterruptible(phoneDiary, (services) => importText(services, text));
        }),
        INTERRUPTION_RUNS,
      );
    },
    TIMEOUT_MS,
  );
});
