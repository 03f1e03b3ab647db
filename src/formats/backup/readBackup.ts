import type { PickedFile } from '@/platform/files/fileAccess';

import { FileRefusal } from '../text/fileRefusal';
import { parseJson } from '../text/jsonElements';
import {
  MEGABYTE,
  readLeadingText,
  readLines,
  readTextChunks,
  type ReportProgress,
  validateTextFile,
} from '../text/textChunks';
import {
  BACKUP_VERSION,
  type BackupDay,
  type BackupHeader,
  backupHeaderSchema,
  backupRecordSchema,
  type BackupSettings,
  isBackupText,
} from './backupRecords';

/** Ten years need about 40 MB with a five-minute sensor and 250 MB with a one-minute sensor. */
export const MAX_BACKUP_BYTES = 500 * MEGABYTE;

const CHOOSE_BACKUP_ADVICE = 'Choose the file whose name starts with “evenday-backup”.';

function createDamageRefusal(): FileRefusal {
  return new FileRefusal(
    'This backup is incomplete or damaged, so nothing was restored. Download it again, or choose another backup.',
  );
}

function parseHeader(line: string): BackupHeader {
  const header = backupHeaderSchema.safeParse(parseJson(line)).data;
  if (!header) throw createDamageRefusal();
  if (header.version > BACKUP_VERSION) {
    throw new FileRefusal(
      'This backup was made by a newer version of Evenday. Update the app and try again.',
    );
  }
  return header;
}

/**
 * Passes each day of a backup to `handleDay`. The file is known to be whole only when the promise
 * resolves, so a caller that writes must have read it once before. Rejects with a `FileRefusal`.
 */
export async function readBackup(
  file: PickedFile,
  reportProgress: ReportProgress,
  handleDay: (day: BackupDay) => void,
): Promise<{ header: BackupHeader; settings: BackupSettings }> {
  await validateTextFile(file, MAX_BACKUP_BYTES, CHOOSE_BACKUP_ADVICE);
  if (!isBackupText(await readLeadingText(file))) {
    throw new FileRefusal(
      `This is not an Evenday backup. ${CHOOSE_BACKUP_ADVICE} For a CSV or Nightscout file, use “Import history”.`,
    );
  }

  let header: BackupHeader | undefined;
  let settings: BackupSettings | undefined;
  let dayCount = 0;
  let expectedDayCount: number | undefined;
  for await (const line of readLines(readTextChunks(file, reportProgress))) {
    if (!header) {
      header = parseHeader(line);
      continue;
    }
    const record = backupRecordSchema.safeParse(parseJson(line)).data;
    if (!record || expectedDayCount !== undefined) throw createDamageRefusal();
    if (record.kind === 'settings') settings = record;
    if (record.kind === 'end') expectedDayCount = record.dayCount;
    if (record.kind === 'day') {
      dayCount++;
      handleDay(record);
    }
  }
  if (!header || !settings || dayCount !== expectedDayCount) throw createDamageRefusal();
  return { header, settings };
}
