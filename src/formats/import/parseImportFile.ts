import type { PickedFile } from '@/platform/files/fileAccess';

import { isBackupText } from '../backup/backupRecords';
import { EXPORT_AGAIN_ADVICE, FileRefusal } from '../text/fileRefusal';
import { MEGABYTE, readLeadingText, validateTextFile } from '../text/textChunks';
import { findCsvHeader } from './csvHeader';
import { parseCsvFile } from './csvImport';
import { parseNightscoutFile } from './nightscout';
import { describeFirstSkippedRow, type ParsedFile, SKIP_REASONS } from './parsedFile';
import type { ParseOptions, ParseResult } from './parseOptions';

/** Parsed rows stay in memory until the preview is confirmed. Ten years of CSV need 80 MB. */
export const MAX_IMPORT_BYTES = 100 * MEGABYTE;

const UNKNOWN_LAYOUT_MESSAGE =
  'The columns of this file do not match an export from Dexcom Clarity, LibreView, mySugr, Nightscout (entries JSON) or Evenday. If columns were moved, added, removed or renamed, export the file again and choose it without editing it.';

/** A file that is mostly unreadable has been altered, so its remaining rows are not trusted. */
function validateReadableShare(file: ParsedFile): void {
  const faults = [...file.skippedRows.values()]
    .filter(({ reason }) => SKIP_REASONS[reason].isFault)
    .sort((first, second) => second.count - first.count);
  const faultCount = faults.reduce((total, { count }) => total + count, 0);
  if (!faults[0] || faultCount <= file.recordCount) return;
  const position = describeFirstSkippedRow(faults[0], file.format);
  throw new FileRefusal(
    `Most of this file cannot be read. ${SKIP_REASONS[faults[0].reason].label}, first in ${position}. ${EXPORT_AGAIN_ADVICE}`,
  );
}

async function parseByFormat(file: PickedFile, options: ParseOptions): Promise<ParseResult> {
  const leadingText = await readLeadingText(file);
  if (isBackupText(leadingText)) {
    throw new FileRefusal('This is an Evenday backup. Open it with “Restore from backup”.');
  }
  if (/^\s*\[\s*[{\]]/.test(leadingText)) {
    return { status: 'parsed', file: await parseNightscoutFile(file, options) };
  }
  const header = findCsvHeader(leadingText);
  if (header) return parseCsvFile(file, header, options);
  throw new FileRefusal(
    /^\s*(\{|\/\/)/.test(leadingText)
      ? 'This JSON file is not a plain list of Nightscout entries. Download entries.json from your Nightscout site and choose it without editing it.'
      : UNKNOWN_LAYOUT_MESSAGE,
  );
}

/** Recognises the format of `file` from its content and parses it. Rejects with a `FileRefusal`. */
export async function parseImportFile(
  file: PickedFile,
  options: ParseOptions,
): Promise<ParseResult> {
  await validateTextFile(file, MAX_IMPORT_BYTES, 'Export a shorter period and import it in parts.');
  const result = await parseByFormat(file, options);
  if (result.status === 'parsed') validateReadableShare(result.file);
  return result;
}
