import fc from 'fast-check';

import type { Entry } from '@/domain/entries';
import { getEffectiveMgdl } from '@/domain/glucose';
import { sumCounts } from '@/domain/imports';
import { getLocalDayIndex, HOUR_MS } from '@/domain/time';

import { buildEntry, buildReading, buildReadings } from '../../test/fakes/builders';
import { BRITISH_LOCALE, createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';
import {
  diaryArbitrary,
  entriesArbitrary,
  storeGeneratedDiary,
} from '../../test/support/diaryArbitraries';
import {
  exportCsvText,
  importText,
  listAllEntries,
  listAllReadings,
  planImportOf,
} from '../../test/support/fileTransfers';
import { TaskCancellation } from './files/longTask';

const NOW_MS = DEFAULT_TEST_TIME_MS;
const GERMAN_LOCALE = { ...BRITISH_LOCALE, decimalSeparator: ',', groupingSeparator: '.' };
const PROPERTY_TIMEOUT_MS = 60_000;

const localeArbitrary = fc.constantFrom(BRITISH_LOCALE, GERMAN_LOCALE);
const unitArbitrary = fc.constantFrom('mmol', 'mgdl');

/** Leaves out what an import sets anew, and compares glucose in integer mg/dL. */
function getExportedFields({ source, importId, updatedAtMs, ...fields }: Entry) {
  if (!('glucose' in fields)) return fields;
  return { ...fields, glucose: [fields.glucose.flag, getEffectiveMgdl(fields.glucose)] };
}

describe('ExportService', () => {
  it('writes a byte order mark, the unit, the offset, the range flag and the trend', async () => {
    const started = await startTestServices({ profile: { unit: 'mgdl' } });
    const reading = buildReading(NOW_MS, 40, {
      flag: 'belowRange',
      offsetMinutes: 120,
      trend: 'down',
    });
    started.services.repository.readings.addReadings([reading]);
    const [header, row] = (await exportCsvText(started)).split('\r\n');
    expect(header).toMatch(/^\uFEFFTime,Type,Glucose \(mg\/dL\),Range flag,Trend,/);
    expect(row).toBe(`2026-06-15T14:00:00+02:00,Sensor glucose,40,LOW,falling${','.repeat(25)}`);
  });

  it('writes semicolons and decimal commas in a locale with a decimal comma', async () => {
    const started = await startTestServices({
      fakes: createFakeAdapters({ locale: GERMAN_LOCALE }),
    });
    started.services.diary.addEntries([buildEntry('glucose')]);
    expect(await exportCsvText(started)).toContain(';Glucose;5,5;');
  });

  it('selects a period by the local date of each record', async () => {
    const started = await startTestServices();
    const timeMs = NOW_MS - 13 * HOUR_MS;
    const inside = buildEntry('note', { timeMs, offsetMinutes: 120, note: 'inside' });
    started.services.diary.addEntries([inside, buildEntry('note', { timeMs, note: 'outside' })]);
    const dayIndex = getLocalDayIndex(inside);
    const text = await exportCsvText(started, { firstDayIndex: dayIndex, lastDayIndex: dayIndex });
    expect(text.match(/inside|outside/g)).toEqual(['inside']);
  });

  it('shares nothing for an empty diary', async () => {
    const { services, fakes } = await startTestServices();
    expect(await services.csvExport.shareCsv(null)).toBe('empty');
    expect(fakes.fileAccess.sharedFiles).toEqual([]);
  });

  it('discards the file when it is cancelled', async () => {
    const { services, fakes } = await startTestServices();
    services.diary.addEntries([buildEntry('meal')]);
    await expect(
      services.csvExport.shareCsv(null, { signal: AbortSignal.abort() }),
    ).rejects.toThrow(TaskCancellation);
    expect(fakes.fileAccess).toMatchObject({ sharedFiles: [], cachedFileName: null });
  });

  it('leaves no file in the cache after all data is erased', async () => {
    const started = await startTestServices();
    started.services.diary.addEntries([buildEntry('meal')]);
    await exportCsvText(started);
    await started.services.erase.eraseAllData();
    expect(started.fakes.fileAccess.cachedFileName).toBeNull();
  });
});

describe('CSV round trip', () => {
  it(
    'preserves every field of every entry type',
    async () => {
      await fc.assert(
        fc.asyncProperty(
          entriesArbitrary,
          localeArbitrary,
          unitArbitrary,
          async (entries, locale, unit) => {
            const source = await startTestServices({
              fakes: createFakeAdapters({ locale }),
              profile: { unit },
            });
            source.services.diary.addEntries(entries);
            const { services } = await startTestServices();
            await importText(services, await exportCsvText(source));
            expect(listAllEntries(services).map(getExportedFields)).toEqual(
              listAllEntries(source.services).map(getExportedFields),
            );
          },
        ),
      );
    },
    PROPERTY_TIMEOUT_MS,
  );

  it('preserves each integer mg/dL value through mmol/L', async () => {
    const valuesMgdl = Array.from({ length: 583 }, (_, index) => 18 + index);
    const source = await startTestServices({ profile: { unit: 'mmol' } });
    source.services.repository.readings.addReadings(buildReadings(NOW_MS, valuesMgdl));
    const { services } = await startTestServices();
    await importText(services, await exportCsvText(source));
    expect(listAllReadings(services).map(({ glucose }) => getEffectiveMgdl(glucose))).toEqual(
      valuesMgdl,
    );
  });

  it('gives a row that was copied to another day its own id', async () => {
    const source = await startTestServices();
    source.services.diary.addEntries([buildEntry('meal')]);
    const text = await exportCsvText(source);
    const copiedRow = text.split('\r\n')[1]!.replace('2026-06-15', '2026-06-14');
    const { services } = await startTestServices();
    await importText(services, text + copiedRow);
    expect(new Set(listAllEntries(services).map(({ id }) => id)).size).toBe(2);
  });

  it('converts pounds and mmol/mol back', async () => {
    const source = await startTestServices({ profile: { weightUnit: 'lb', a1cUnit: 'mmolMol' } });
    source.services.diary.addEntries([
      buildEntry('weight', { weightKg: 75 }),
      buildEntry('labA1c', { percent: 7.4 }),
    ]);
    const { services } = await startTestServices();
    await importText(services, await exportCsvText(source));
    expect(listAllEntries(services)).toMatchObject([
      { weightKg: expect.closeTo(75, 2) },
      { percent: expect.closeTo(7.4, 2) },
    ]);
  });

  it(
    'adds nothing to the diary that produced the file',
    async () => {
      await fc.assert(
        fc.asyncProperty(
          diaryArbitrary,
          localeArbitrary,
          unitArbitrary,
          async (diary, locale, unit) => {
            const source = await startTestServices({
              fakes: createFakeAdapters({ locale }),
              profile: { unit },
            });
            storeGeneratedDiary(source.services, diary);
            source.services.diary.addEntries([buildEntry('meal')]);
            const plan = await planImportOf(source.services, await exportCsvText(source));
            expect(sumCounts(plan.newCounts)).toBe(0);
          },
        ),
      );
    },
    PROPERTY_TIMEOUT_MS,
  );
});
