import type { ExportPeriod } from '@/services/export.service';
import { readCatalogs } from '@/services/files/backupCatalogs';
import { listStoredDays } from '@/services/files/diaryScan';
import type { ImportPlan } from '@/services/files/importPlan';
import type { Services } from '@/services/services';

import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { buildPickedFile } from '../fakes/FakeFileAccess';

interface StartedServices {
  services: Services;
  fakes: FakeAdapters;
}

export async function planImportOf(services: Services, text: string): Promise<ImportPlan> {
  const preview = await services.fileImport.previewImport(buildPickedFile(text));
  if (preview.status !== 'planned') throw new Error(`Unexpected preview status ${preview.status}`);
  return preview.plan;
}

export async function importText(services: Services, text: string): Promise<ImportPlan> {
  const plan = await planImportOf(services, text);
  await services.fileImport.applyImport(plan);
  return plan;
}

export async function exportCsvText(
  { services, fakes }: StartedServices,
  period: ExportPeriod | null = null,
): Promise<string> {
  await services.csvExport.shareCsv(period);
  return fakes.fileAccess.sharedFiles.at(-1)!.text;
}

export async function createBackupText({ services, fakes }: StartedServices): Promise<string> {
  await services.backup.shareBackup();
  return fakes.fileAccess.sharedFiles.at(-1)!.text;
}

export async function restoreText(services: Services, text: string, shouldRestoreSettings = true) {
  const preview = await services.backup.previewRestore(buildPickedFile(text));
  await services.backup.applyRestore(preview, { shouldRestoreSettings });
  return preview;
}

export function listAllEntries({ repository }: Services) {
  return listStoredDays(repository).flatMap((day) => repository.entries.readUtcDay(day).entries);
}

export function listAllReadings({ repository }: Services) {
  return listStoredDays(repository).flatMap((day) => repository.readings.readUtcDay(day).readings);
}

/** Everything that a backup must carry, read through the repository. */
export function readDiaryState({ repository, profile }: Services) {
  return {
    profile: profile.state.getState(),
    catalogs: readCatalogs(repository),
    days: listStoredDays(repository).map((dayIndex) => ({
      ...repository.entries.readUtcDay(dayIndex),
      ...repository.readings.readUtcDay(dayIndex),
    })),
    labResults: repository.entries.listLabResults(),
  };
}
