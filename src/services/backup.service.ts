import { addToCounts, type RecordCounts, sumCounts } from '@/domain/imports';
import { DEFAULT_PROFILE_SETTINGS, type Profile, type ProfileSettings } from '@/domain/profile';
import type { ReadableState } from '@/domain/state';
import { createZonedTime, getLocalDayIndex } from '@/domain/time';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupLine,
  formatBackupLine,
} from '@/formats/backup/backupRecords';
import { readBackup } from '@/formats/backup/readBackup';
import { encodeReadingRuns } from '@/formats/backup/readingRuns';
import { formatIsoDate } from '@/formats/text/dates';
import type { PickedFile } from '@/platform/files/fileAccess';
import { PROFILE_DOCUMENT } from '@/storage/documents';
import type { Tombstone } from '@/storage/entryRepository';
import { LAST_BACKUP_DOCUMENT } from '@/storage/fileDocuments';
import type { StoredDocument } from '@/storage/storedDocument';

import { planCatalogMerges, readCatalogs } from './files/backupCatalogs';
import { DiaryMerge } from './files/diaryMerge';
import { buildEntryIndex, listStoredDays, runBulkWrite } from './files/diaryScan';
import { runSteps, scaleProgress, startLongTask, type TaskOptions } from './files/longTask';
import { writeAndShareFile } from './files/outputFile';
import type { ServiceContext } from './serviceContext';

const BACKUP_DUE_DAY_COUNT = 30;

/** How the backup's profile relates to the stored one. */
type SettingsComparison = 'same' | 'noneStored' | 'backupIsNewer' | 'storedIsNewer';

/** What restoring a validated backup will change. */
export interface RestorePreview {
  file: PickedFile;
  createdDayIndex: number;
  newCounts: RecordCounts;
  updatedEntryCount: number;
  /** Entries and readings that the diary already has, has edited since or has deleted. */
  unchangedCount: number;
  listItemCounts: Record<'insulins' | 'foods' | 'medications' | 'reminders', number>;
  /** Whether any reading, entry or list item is new or newer. */
  hasAdditions: boolean;
  profile: Profile | null;
  settingsComparison: SettingsComparison;
}

function compareSettings(stored: Profile | null, backup: Profile | null): SettingsComparison {
  if (!backup) return 'same';
  if (!stored) return 'noneStored';
  const keys = Object.keys(DEFAULT_PROFILE_SETTINGS) as (keyof ProfileSettings)[];
  if (keys.every((key) => JSON.stringify(stored[key]) === JSON.stringify(backup[key])))
    return 'same';
  return backup.updatedAtMs > stored.updatedAtMs ? 'backupIsNewer' : 'storedIsNewer';
}

export class BackupService {
  readonly lastBackupDayIndex: ReadableState<number | null>;
  private readonly lastBackup: StoredDocument<number | null>;

  constructor(private readonly context: ServiceContext) {
    this.lastBackup = context.repository.openDocument(LAST_BACKUP_DOCUMENT);
    this.lastBackupDayIndex = this.lastBackup;
  }

  /** True from 30 days after the last backup, or after onboarding if there has been none. */
  isBackupDue(todayIndex: number): boolean {
    const profile = this.context.profile.state.getState();
    if (!profile) return false;
    const sinceDayIndex = this.lastBackup.getState() ?? this.getDayIndex(profile.createdAtMs);
    return todayIndex - sinceDayIndex >= BACKUP_DUE_DAY_COUNT;
  }

  /** Resolves to the backup's creation time when the share sheet closes; see `markBackupSaved`. */
  async shareBackup(options: TaskOptions = {}): Promise<number> {
    const { adapters, repository, profile } = this.context;
    const createdAtMs = adapters.clock.getTimeMs();
    const description = {
      name: `${BACKUP_FORMAT}-${formatIsoDate(this.getDayIndex(createdAtMs))}.jsonl`,
      mimeType: 'application/octet-stream',
      uti: 'public.data',
    };
    await writeAndShareFile(adapters.fileAccess, description, async (file) => {
      const appendLine = (line: BackupLine) => file.appendText(formatBackupLine(line));
      appendLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAtMs });
      appendLine({
        kind: 'settings',
        profile: profile.state.getState(),
        catalogs: readCatalogs(repository),
      });
      const utcDays = listStoredDays(repository);
      await runSteps(utcDays, startLongTask(adapters.clock, options), (dayIndex) => {
        const { readings, deletedReadings } = repository.readings.readUtcDay(dayIndex);
        appendLine({
          kind: 'day',
          ...repository.entries.readUtcDay(dayIndex),
          readings: encodeReadingRuns(readings),
          deletedReadings: encodeReadingRuns(deletedReadings),
        });
      });
      appendLine({ kind: 'end', dayCount: utcDays.length });
    });
    return createdAtMs;
  }

  /** Separate from `shareBackup`, because the share sheet does not report a cancellation. */
  markBackupSaved(createdAtMs: number): void {
    const dayIndex = this.getDayIndex(createdAtMs);
    this.lastBackup.update((lastDayIndex) => Math.max(lastDayIndex ?? dayIndex, dayIndex));
  }

  /** Validates the whole file and writes nothing. Rejects with a `FileRefusal`. */
  async previewRestore(file: PickedFile, options: TaskOptions = {}): Promise<RestorePreview> {
    const { repository, profile } = this.context;
    const { merge, reportProgress } = await this.startMerge(options);
    const newCounts: RecordCounts = {};
    let updatedEntryCount = 0;
    let unchangedCount = 0;
    const { header, settings } = await readBackup(file, reportProgress, (day) => {
      const { newReadings, newEntries, updatedEntries } = merge.planDay(day);
      addToCounts(newCounts, 'sensor', newReadings.length);
      for (const { type } of newEntries) addToCounts(newCounts, type);
      updatedEntryCount += updatedEntries.length;
      const readingCount = day.readings.reduce((total, run) => total + run.values.length, 0);
      unchangedCount += readingCount - newReadings.length;
      unchangedCount += day.entries.length - newEntries.length - updatedEntries.length;
    });
    const catalogMerges = planCatalogMerges(repository, settings.catalogs);
    const listItemCounts = {
      insulins: catalogMerges.insulins.changedItemCount,
      foods: catalogMerges.foods.changedItemCount,
      medications: catalogMerges.medications.changedItemCount,
      reminders: catalogMerges.reminders.changedItemCount,
    };
    const additionCounts = [
      sumCounts(newCounts),
      updatedEntryCount,
      ...Object.values(listItemCounts),
    ];
    return {
      file,
      createdDayIndex: this.getDayIndex(header.createdAtMs),
      newCounts,
      updatedEntryCount,
      unchangedCount,
      listItemCounts,
      hasAdditions: additionCounts.some((count) => count > 0),
      profile: settings.profile,
      settingsComparison: compareSettings(profile.state.getState(), settings.profile),
    };
  }

  /** The profile is written last: it ends onboarding, which must not happen with half a diary. */
  async applyRestore(
    preview: RestorePreview,
    options: TaskOptions & { shouldRestoreSettings: boolean },
  ): Promise<void> {
    const { repository } = this.context;
    const { merge, reportProgress } = await this.startMerge(options);
    await runBulkWrite(repository, async () => {
      const tombstonesByDay: Tombstone[][] = [];
      const reportReading = scaleProgress(reportProgress, 0, 0.95);
      const { header, settings } = await readBackup(preview.file, reportReading, (day) => {
        merge.writeDay(day);
        if (day.tombstones.length > 0) tombstonesByDay.push(day.tombstones);
      });
      await runSteps(tombstonesByDay, scaleProgress(reportProgress, 0.95, 1), (tombstones) =>
        merge.writeTombstones(tombstones),
      );
      const catalogMerges = Object.values(planCatalogMerges(repository, settings.catalogs));
      for (const { writeCatalog } of catalogMerges) writeCatalog();
      this.markBackupSaved(header.createdAtMs);
      if (options.shouldRestoreSettings && settings.profile) {
        repository.openDocument(PROFILE_DOCUMENT).write(settings.profile);
      }
    });
  }

  private async startMerge(options: TaskOptions) {
    const { adapters, repository } = this.context;
    const reportTask = startLongTask(adapters.clock, options);
    const index = await buildEntryIndex(repository, scaleProgress(reportTask, 0, 0.1));
    return {
      merge: new DiaryMerge(repository, index),
      reportProgress: scaleProgress(reportTask, 0.1, 1),
    };
  }

  private getDayIndex(timeMs: number): number {
    return getLocalDayIndex(createZonedTime(timeMs, this.context.adapters.clock));
  }
}
