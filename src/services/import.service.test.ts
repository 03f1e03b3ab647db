import { DAY_MS, SECOND_MS } from '@/domain/time';

import { buildEntry, buildReading } from '../../test/fakes/builders';
import {
  buildClarityCsv,
  buildClarityReadings,
  type ClarityRow,
  PATIENT_BIRTH_DATE,
  PATIENT_NAME,
} from '../../test/fakes/exportFiles';
import { DEFAULT_TEST_TIME_MS } from '../../test/fakes/FakeClock';
import { buildPickedFile } from '../../test/fakes/FakeFileAccess';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { startTestServices } from '../../test/fakes/startTestServices';
import {
  importText,
  listAllEntries,
  listAllReadings,
  planImportOf,
  readDiaryState,
} from '../../test/support/fileTransfers';
import { TaskCancellation } from './files/longTask';
import type { Services } from './services';

const NOW = '2026-06-15T12:00:00';
const DOSE: ClarityRow = { time: NOW, type: 'Insulin', subtype: 'Fast-Acting', insulin: 4 };
const FILE_TEXT = buildClarityCsv([...buildClarityReadings(NOW, 10), DOSE]);
const LOW_NOW_TEXT = buildClarityCsv(buildClarityReadings(NOW, 3, () => 50));
const LONGER_TEXT = buildClarityCsv([...buildClarityReadings(NOW, 15), DOSE]);
const HUNDRED_DAYS_TEXT = buildClarityCsv(buildClarityReadings(NOW, 100 * 288));

const undoLastImport = ({ fileImport }: Services) =>
  fileImport.undoImport(fileImport.history.getState().at(-1)!);

describe('import preview', () => {
  it('gives the format, unit, period, counts, duplicates and skipped rows', async () => {
    const { services } = await startTestServices();
    services.repository.readings.addReadings([buildReading(DEFAULT_TEST_TIME_MS, 154)]);
    const plan = await planImportOf(services, `${FILE_TEXT},${NOW},Carbs,,,,,,,0,,,,\n`);
    expect(plan).toMatchObject({
      format: 'clarity',
      unit: 'mgdl',
      firstDayIndex: Date.parse('2026-06-15') / DAY_MS,
      lastDayIndex: Date.parse('2026-06-15') / DAY_MS,
      newCounts: { sensor: 9, insulin: 1 },
      duplicateCount: 1,
      skippedRows: [{ reason: 'zeroAmount', count: 1, firstRowNumber: 16 }],
    });
  });

  it('writes nothing', async () => {
    const { services } = await startTestServices();
    const initialState = readDiaryState(services);
    await planImportOf(services, FILE_TEXT);
    expect(readDiaryState(services)).toEqual(initialState);
  });

  it('refuses a file without records', async () => {
    const { services } = await startTestServices();
    await expect(planImportOf(services, buildClarityCsv([]))).rejects.toThrow(
      /no readings or entries/,
    );
  });
});

describe('import deduplication', () => {
  it('adds only the new part of an overlapping file', async () => {
    const { services } = await startTestServices();
    await importText(services, FILE_TEXT);
    const plan = await importText(services, LONGER_TEXT);
    expect(plan.newCounts).toEqual({ sensor: 5 });
  });

  it('adds nothing when the file is imported again in another time zone', async () => {
    const { services, fakes } = await startTestServices();
    await importText(services, FILE_TEXT);
    fakes.clock.setTimeZone('Asia/Tokyo');
    expect((await planImportOf(services, FILE_TEXT)).newCounts).toEqual({});
  });

  it('does not repeat readings that the sensor delivered in another time zone', async () => {
    const { services } = await startTestServices();
    const tokyoTimeMs = Date.parse(`${NOW}+09:00`) + 20 * SECOND_MS;
    services.repository.readings.addReadings([
      buildReading(tokyoTimeMs, 154, { offsetMinutes: 540 }),
    ]);
    expect((await planImportOf(services, FILE_TEXT)).newCounts).toEqual({ sensor: 9, insulin: 1 });
  });

  it('does not repeat a dose from an hour that daylight saving skips in one zone', async () => {
    const { services, fakes } = await startTestServices();
    const text = buildClarityCsv([{ ...DOSE, time: '2026-03-08T02:30:00' }]);
    await importText(services, text);
    fakes.clock.setTimeZone('America/New_York');
    expect((await planImportOf(services, text)).newCounts).toEqual({});
  });

  it('keeps two equal doses of the same minute', async () => {
    const { services } = await startTestServices();
    await importText(services, buildClarityCsv([DOSE, DOSE]));
    expect(listAllEntries(services)).toHaveLength(2);
  });

  it('does not repeat a dose that was also logged by hand', async () => {
    const { services } = await startTestServices();
    services.diary.addEntries([buildEntry('insulin', { units: 4 })]);
    expect((await planImportOf(services, buildClarityCsv([DOSE]))).newCounts).toEqual({});
  });

  it('keeps one of the readings that two uploaders stored', async () => {
    const { services } = await startTestServices();
    const entries = ['phone', 'pump'].map((device, index) => ({
      type: 'sgv',
      sgv: 110,
      device,
      date: DEFAULT_TEST_TIME_MS - index * 3000,
    }));
    expect((await planImportOf(services, JSON.stringify(entries))).newCounts).toEqual({
      sensor: 1,
    });
  });

  it('revives neither a deleted entry nor a deleted reading', async () => {
    const { services } = await startTestServices();
    await importText(services, FILE_TEXT);
    services.diary.deleteEntries(listAllEntries(services));
    services.diary.deleteReading(listAllReadings(services)[0]!);
    expect((await planImportOf(services, FILE_TEXT)).newCounts).toEqual({});
  });
});

describe('import side effects', () => {
  it('fires no alert for a current low', async () => {
    const { services, fakes } = await startTestSensor();
    const initialNotifications = [...fakes.notifications.delivered];
    await importText(services, LOW_NOW_TEXT);
    await services.lifecycle.runHook('refresh');
    expect(fakes.notifications.delivered).toEqual(initialNotifications);
  });

  it('does not mark the sensor connected', async () => {
    const { services } = await startTestSensor();
    await importText(services, LOW_NOW_TEXT);
    await services.lifecycle.runHook('refresh');
    expect(services.sensorState.state.getState().status).toBe('stale');
  });

  it('writes nothing to the health store', async () => {
    const { services, fakes } = await startTestServices();
    services.health.setWriteEnabled('insulin', true);
    await importText(services, FILE_TEXT);
    services.diary.addEntries([buildEntry('insulin')]);
    await services.lifecycle.runHook('refresh');
    expect([...fakes.healthStore.writtenSamples.values()]).toHaveLength(1);
  });

  it('stores no name or birth date, from the rows or the file name', async () => {
    const { services, fakes } = await startTestServices();
    const preview = await services.fileImport.previewImport(
      buildPickedFile(FILE_TEXT, `${PATIENT_NAME}.csv`),
    );
    if (preview.status === 'planned') await services.fileImport.applyImport(preview.plan);
    expect(listAllReadings(services)).toHaveLength(10);
    expect([...fakes.store.values].join()).not.toMatch(
      new RegExp(`${PATIENT_NAME}|${PATIENT_BIRTH_DATE}`),
    );
  });
});

describe('long import', () => {
  it('reports ascending progress', async () => {
    const { services } = await startTestServices();
    const fractions: number[] = [];
    await services.fileImport.previewImport(buildPickedFile(HUNDRED_DAYS_TEXT), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  }, 30_000);

  it('is listed as incomplete after a cancellation', async () => {
    const { services } = await startTestServices();
    const plan = await planImportOf(services, HUNDRED_DAYS_TEXT);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(services.fileImport.applyImport(plan, options)).rejects.toThrow(TaskCancellation);
    expect(services.fileImport.history.getState()).toMatchObject([{ isComplete: false }]);
  }, 30_000);
});

describe('undoImport', () => {
  it('removes what the import added and nothing else', async () => {
    const { services } = await startTestServices();
    services.diary.addEntries([buildEntry('meal')]);
    services.repository.readings.addReadings([buildReading(DEFAULT_TEST_TIME_MS, 154)]);
    const initialRecords = [listAllEntries(services), listAllReadings(services)];
    await importText(services, FILE_TEXT);
    await undoLastImport(services);
    expect([listAllEntries(services), listAllReadings(services)]).toEqual(initialRecords);
  });

  it('keeps an imported entry that the user has edited', async () => {
    const { services } = await startTestServices();
    await importText(services, FILE_TEXT);
    const [dose] = listAllEntries(services);
    services.diary.editEntries({ removed: [dose!], saved: [{ ...dose!, note: 'Edited' }] });
    await undoLastImport(services);
    expect(listAllEntries(services)).toMatchObject([{ note: 'Edited' }]);
  });

  it('allows the file to be imported again', async () => {
    const { services } = await startTestServices();
    await importText(services, FILE_TEXT);
    await undoLastImport(services);
    expect((await planImportOf(services, FILE_TEXT)).newCounts).toEqual({ sensor: 10, insulin: 1 });
  });
});

describe('undoImport with a later, overlapping import', () => {
  async function startWithUndoneFirstImport(laterText: string) {
    const { services } = await startTestServices();
    await importText(services, FILE_TEXT);
    await importText(services, laterText);
    await services.fileImport.undoImport(services.fileImport.history.getState()[0]!);
    return services;
  }

  it('lists the later import as incomplete', async () => {
    const services = await startWithUndoneFirstImport(LONGER_TEXT);
    expect(services.fileImport.history.getState()).toMatchObject([{ isComplete: false }]);
  });

  it('completes the later import when its file is imported again', async () => {
    const services = await startWithUndoneFirstImport(LONGER_TEXT);
    await importText(services, LONGER_TEXT);
    expect(listAllReadings(services)).toHaveLength(15);
    expect(services.fileImport.history.getState()).toMatchObject([{ isComplete: true }]);
  });

  it('leaves an import of another period complete', async () => {
    const mayText = buildClarityCsv(buildClarityReadings('2026-05-15T12:00:00', 10));
    const services = await startWithUndoneFirstImport(mayText);
    expect(services.fileImport.history.getState()).toMatchObject([{ isComplete: true }]);
  });
});
