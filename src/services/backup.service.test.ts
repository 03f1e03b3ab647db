import { type Entry, filterEntries } from '@/domain/entries';
import { DEFAULT_AFTER_MEAL_REMINDER } from '@/domain/reminders';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { MAX_BACKUP_BYTES } from '@/formats/backup/readBackup';
import { REMINDERS_DOCUMENT } from '@/storage/reminderDocuments';

import { buildEntry, buildReading } from '../../test/fakes/builders';
import { buildClarityCsv, buildClarityReadings } from '../../test/fakes/exportFiles';
import { DEFAULT_TEST_TIME_MS } from '../../test/fakes/FakeClock';
import { buildPickedFile } from '../../test/fakes/FakeFileAccess';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { startTestServices } from '../../test/fakes/startTestServices';
import {
  createBackupText,
  exportCsvText,
  importText,
  listAllEntries,
  listAllReadings,
  restoreText,
  readDiaryState,
} from '../../test/support/fileTransfers';
import type { Services } from './services';

const NOW_MS = DEFAULT_TEST_TIME_MS;
const TODAY_INDEX = Math.floor(NOW_MS / DAY_MS);
const METFORMIN = { id: 'metformin', name: 'Metformin', usualDose: 500, doseUnit: 'mg' };

/** A diary with one dose, one reading and one medication, and its backup. */
async function startWithBackup() {
  const started = await startTestServices();
  const { diary, repository, medications } = started.services;
  diary.addEntries([buildEntry('insulin', { id: 'dose' })]);
  repository.readings.addReadings([buildReading(NOW_MS, 110)]);
  medications.saveItem(METFORMIN);
  const text = await createBackupText(started);
  started.fakes.clock.setTime(NOW_MS + MINUTE_MS);
  return { ...started, text };
}

function editOnlyEntry(services: Services, changes: Partial<Pick<Entry, 'note' | 'timeMs'>>): void {
  const [entry] = listAllEntries(services);
  services.diary.editEntries({ removed: [entry!], saved: [{ ...entry!, ...changes }] });
}

describe('restore preview', () => {
  it('counts what will be added and writes nothing', async () => {
    const { text } = await startWithBackup();
    const { services } = await startTestServices({ profile: null });
    const initialState = readDiaryState(services);
    expect(await services.backup.previewRestore(buildPickedFile(text))).toMatchObject({
      createdDayIndex: TODAY_INDEX,
      newCounts: { sensor: 1, insulin: 1 },
      listItemCounts: { medications: 1 },
      settingsComparison: 'noneStored',
    });
    expect(readDiaryState(services)).toEqual(initialState);
  });

  it.each<[string, (text: string) => string, RegExp]>([
    ['a newer version', (text) => text.replace('"version":1', '"version":2'), /newer version/],
    ['a missing day', (text) => text.replace(/\{"kind":"day".*\n/, ''), /incomplete or damaged/],
    [
      'an invalid entry',
      (text) => text.replace('"units":6', '"units":"6"'),
      /incomplete or damaged/,
    ],
    ['an invalid reading', (text) => text.replace('[110]', '[0]'), /incomplete or damaged/],
    ['another kind of file', () => buildClarityCsv([]), /not an Evenday backup/],
  ])('refuses %s', async (_, alterText, expectedMessage) => {
    const { services, text } = await startWithBackup();
    await expect(restoreText(services, alterText(text))).rejects.toThrow(expectedMessage);
  });

  it('refuses an oversized file without reading it', async () => {
    const { services } = await startTestServices();
    const file = { name: 'large.jsonl', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
    await expect(services.backup.previewRestore(file)).rejects.toThrow(/limit is 500 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('restore merge', () => {
  it('keeps an edit that is newer than the backup', async () => {
    const { services, text } = await startWithBackup();
    editOnlyEntry(services, { note: 'Edited' });
    await restoreText(services, text);
    expect(listAllEntries(services)).toMatchObject([{ note: 'Edited' }]);
  });

  it('does not duplicate an entry that has since moved to another day', async () => {
    const { services, text } = await startWithBackup();
    editOnlyEntry(services, { timeMs: NOW_MS - 3 * DAY_MS });
    await restoreText(services, text);
    expect(listAllEntries(services)).toMatchObject([{ timeMs: NOW_MS - 3 * DAY_MS }]);
  });

  it('moves an entry whose newer version in the backup is on another day', async () => {
    const source = await startWithBackup();
    const { services } = await startTestServices();
    await restoreText(services, source.text);
    editOnlyEntry(source.services, { timeMs: NOW_MS - 3 * DAY_MS });
    await restoreText(services, await createBackupText(source));
    expect(listAllEntries(services)).toMatchObject([{ timeMs: NOW_MS - 3 * DAY_MS }]);
  });

  it('revives no deleted entry, reading or list item', async () => {
    const { services, text } = await startWithBackup();
    services.diary.deleteEntries(listAllEntries(services));
    services.diary.deleteReading(listAllReadings(services)[0]!);
    services.medications.removeItem(METFORMIN.id);
    await restoreText(services, text);
    expect([
      listAllEntries(services),
      listAllReadings(services),
      services.medications.items.getState(),
    ]).toEqual([[], [], []]);
  });

  it('removes nothing that the backup has as deleted', async () => {
    const source = await startWithBackup();
    source.services.diary.deleteEntries(listAllEntries(source.services));
    source.services.diary.deleteReading(listAllReadings(source.services)[0]!);
    const { services } = await startWithBackup();
    await restoreText(services, await createBackupText(source));
    expect([listAllEntries(services).length, listAllReadings(services).length]).toEqual([1, 1]);
  });

  it('does not bring back an import that was undone', async () => {
    const started = await startTestServices();
    const { services } = started;
    const time = '2026-06-15T11:00:00';
    await importText(
      services,
      buildClarityCsv([...buildClarityReadings(time, 3), { time, type: 'Carbs', carbs: 20 }]),
    );
    const text = await createBackupText(started);
    await services.fileImport.undoImport(services.fileImport.history.getState()[0]!);
    expect((await restoreText(services, text)).hasAdditions).toBe(false);
  });

  it('keeps the stored settings unless asked to replace them', async () => {
    const { services, text } = await startWithBackup();
    services.profile.updateProfile({ alertLowMmol: 4.5 });
    const preview = await restoreText(services, text, false);
    expect(preview.settingsComparison).toBe('storedIsNewer');
    expect(services.profile.getSettings().alertLowMmol).toBe(4.5);
  });

  it('restores reminders', async () => {
    const source = await startTestServices();
    const reminder = source.services.reminders.saveReminder({
      name: 'Basal insulin',
      kind: 'basal',
      medicationId: null,
      context: null,
      isEnabled: true,
      minutes: 1320,
    });
    const { services } = await startTestServices();
    await restoreText(services, await createBackupText(source));
    expect(services.reminders.listReminders()).toEqual([reminder]);
  });

  it('does not carry the sensor connection to another phone', async () => {
    const { services } = await startTestServices({ profile: null });
    await restoreText(services, await createBackupText(await startTestSensor()));
    expect(services.sensorState.state.getState().status).toBe('disconnected');
  });
});

describe('restore after an import on a new phone', () => {
  const CLARITY_TEXT = buildClarityCsv([
    { time: '2026-06-15T08:00:00', type: 'Insulin', subtype: 'Fast-Acting', insulin: 6 },
  ]);

  function correctDose(services: Services, units: number): void {
    const [dose] = filterEntries(listAllEntries(services), 'insulin');
    services.diary.editEntries({ removed: [dose!], saved: [{ ...dose!, units }] });
  }

  async function importThenRestore(fileText: string, backupText: string) {
    const { services, fakes } = await startTestServices();
    fakes.clock.advanceTime(7 * DAY_MS);
    await importText(services, fileText);
    await restoreText(services, backupText);
    return listAllEntries(services);
  }

  it('restores a correction to a dose from another app', async () => {
    const oldPhone = await startTestServices();
    await importText(oldPhone.services, CLARITY_TEXT);
    correctDose(oldPhone.services, 4);
    const entries = await importThenRestore(CLARITY_TEXT, await createBackupText(oldPhone));
    expect(entries).toMatchObject([{ units: 4 }]);
  });

  it('does not repeat readings that the two phones imported in different time zones', async () => {
    const fileText = buildClarityCsv(buildClarityReadings('2026-06-14T08:00:00', 10));
    const oldPhone = await startTestServices();
    oldPhone.fakes.clock.setTimeZone('Asia/Tokyo');
    await importText(oldPhone.services, fileText);
    const { services } = await startTestServices();
    await importText(services, fileText);
    await restoreText(services, await createBackupText(oldPhone));
    expect(listAllReadings(services)).toHaveLength(10);
  });

  it('restores a correction that was made after the CSV export', async () => {
    const oldPhone = await startTestServices();
    oldPhone.services.diary.addEntries([buildEntry('insulin', { units: 6 })]);
    const csvText = await exportCsvText(oldPhone);
    correctDose(oldPhone.services, 4);
    const entries = await importThenRestore(csvText, await createBackupText(oldPhone));
    expect(entries).toMatchObject([{ units: 4 }]);
  });

  it('keeps a correction in a CSV export that is newer than the backup', async () => {
    const oldPhone = await startTestServices();
    oldPhone.services.diary.addEntries([buildEntry('insulin', { units: 6 })]);
    const backupText = await createBackupText(oldPhone);
    correctDose(oldPhone.services, 4);
    oldPhone.fakes.clock.advanceTime(DAY_MS);
    oldPhone.services.repository.readings.addReadings([buildReading(NOW_MS + DAY_MS, 110)]);
    const entries = await importThenRestore(await exportCsvText(oldPhone), backupText);
    expect(entries).toMatchObject([{ units: 4 }]);
  });
});

describe('restore on a phone whose lists were set up again', () => {
  async function startWithMedication(id: string, reminderMinutes: number) {
    const started = await startTestServices();
    started.services.medications.saveItem({ ...METFORMIN, id });
    started.services.repository.openDocument(REMINDERS_DOCUMENT).write({
      items: [
        {
          ...DEFAULT_AFTER_MEAL_REMINDER,
          id: `${id}-reminder`,
          kind: 'medication',
          medicationId: id,
          minutes: reminderMinutes,
        },
      ],
      deletedIds: [],
    });
    return started;
  }

  async function restoreCatalogs(backupReminderMinutes: number) {
    const text = await createBackupText(await startWithMedication('old', backupReminderMinutes));
    const { services } = await startWithMedication('new', 480);
    await restoreText(services, text);
    return readDiaryState(services).catalogs;
  }

  it('does not list a medication twice', async () => {
    expect((await restoreCatalogs(480)).medications.items).toMatchObject([{ id: 'new' }]);
  });

  it('does not remind of one dose twice', async () => {
    expect((await restoreCatalogs(480)).reminders.items).toHaveLength(1);
  });

  it('links a restored reminder to the stored medication', async () => {
    expect((await restoreCatalogs(1200)).reminders.items).toMatchObject([
      { medicationId: 'new', minutes: 480 },
      { medicationId: 'new', minutes: 1200 },
    ]);
  });
});

describe('backup reminder', () => {
  it('is due 30 days after onboarding when there is no backup', async () => {
    const { backup } = (await startTestServices()).services;
    expect([29, 30].map((dayCount) => backup.isBackupDue(TODAY_INDEX + dayCount))).toEqual([
      false,
      true,
    ]);
  });

  it('is due 30 days after the last saved backup', async () => {
    const { backup } = (await startTestServices()).services;
    backup.markBackupSaved(NOW_MS + 10 * DAY_MS);
    expect([39, 40].map((dayCount) => backup.isBackupDue(TODAY_INDEX + dayCount))).toEqual([
      false,
      true,
    ]);
  });

  it('does not count a backup that was only shared', async () => {
    const { services } = await startWithBackup();
    expect(services.backup.lastBackupDayIndex.getState()).toBeNull();
  });
});
