import type { Entry } from '@/domain/entries';
import {
  addToCounts,
  getImportOrigin,
  type ImportFormat,
  type RecordCounts,
  sumCounts,
} from '@/domain/imports';
import { ReadingSet, type SensorReading } from '@/domain/readings';
import type { GlucoseUnit } from '@/domain/units';
import type { ParsedFile, SkippedRows } from '@/formats/import/parsedFile';
import type { ReportProgress } from '@/formats/text/textChunks';
import type { Repository } from '@/storage/repository';

import { buildEntryIndex, type EntryIndex, sortDays } from './diaryScan';
import { createImportedEntryId, getContentKey, hashText } from './importKeys';
import { runSteps, scaleProgress } from './longTask';
import { listNearbyReadings, removeZoneShiftedReadings } from './zoneShiftedReadings';

/** What an import will add, and what it leaves out. */
export interface ImportPlan {
  importId: string;
  format: ImportFormat;
  unit: GlucoseUnit;
  firstDayIndex: number;
  lastDayIndex: number;
  /** See `ImportRecord.updatedAtMs`. */
  updatedAtMs: number;
  newCounts: RecordCounts;
  /** Records that the diary has or has deleted, and records that the file repeats. */
  duplicateCount: number;
  skippedRows: SkippedRows[];
  /** One element per UTC day with something new. `updatedAtMs` is set when the day is written. */
  days: { readings: SensorReading[]; entries: Entry[] }[];
}

/** The same file gets the same id, so a repeat completes an interrupted import. */
function createImportId(file: ParsedFile, sizeBytes: number): string {
  return hashText([file.format, sizeBytes, file.recordCount, file.firstDayIndex].join('/'));
}

/**
 * Evenday's CSV holds every edit up to its newest record, and another app's file holds none. The
 * time of the import would make a restore take the file's value for newer than a later correction.
 */
function getEntryVersionMs(file: ParsedFile): number {
  return file.format === 'evenday' ? file.lastTimeMs : 0;
}

/** Keeps one of the readings that several uploaders stored for the same measurement. */
function removeRepeatedUploads(readings: readonly SensorReading[]): readonly SensorReading[] {
  if (readings.every(({ origin }) => origin === readings[0]!.origin)) return readings;
  const knownReadings = new ReadingSet();
  return readings.filter((reading) => {
    if (knownReadings.has(reading)) return false;
    knownReadings.add(reading);
    return true;
  });
}

function planReadings(
  repository: Repository,
  file: ParsedFile,
  dayIndex: number,
  importId: string,
) {
  const origin = getImportOrigin(importId);
  const readings = removeRepeatedUploads(file.readingsByDay.get(dayIndex) ?? []).map(
    ({ timeMs, offsetMinutes, glucose, trend }) => ({
      timeMs,
      offsetMinutes,
      glucose,
      trend,
      externalId: null,
      origin,
    }),
  );
  const newReadings = repository.readings.filterNewReadings(readings);
  const hasLocalTimes = file.format === 'clarity' || file.format === 'libreview';
  if (!hasLocalTimes) return newReadings;
  return removeZoneShiftedReadings(newReadings, listNearbyReadings(repository, newReadings));
}

/** `usedIds` collects the ids of the whole file. */
function createEntries(
  file: ParsedFile,
  dayIndex: number,
  importId: string,
  usedIds: Set<string>,
): Entry[] {
  const occurrencesByKey = new Map<string, number>();
  return (file.entriesByDay.get(dayIndex) ?? []).map(({ values, id: fileId, ...fields }) => {
    const contentKey = getContentKey(fields, values, fields.note);
    const occurrence = occurrencesByKey.get(contentKey) ?? 0;
    occurrencesByKey.set(contentKey, occurrence + 1);
    // A row that was copied in a spreadsheet repeats the id of its original.
    const id =
      fileId && !usedIds.has(fileId) ? fileId : createImportedEntryId(contentKey, occurrence);
    usedIds.add(id);
    return {
      ...fields,
      ...values,
      id,
      source: 'import',
      externalId: null,
      importId,
      updatedAtMs: 0,
    };
  });
}

/** An entry is known by its id, or by a stored entry with the same content and another id. */
function planEntries(
  repository: Repository,
  index: EntryIndex,
  dayIndex: number,
  entries: Entry[],
) {
  if (entries.length === 0) return entries;
  const fileIds = new Set(entries.map(({ id }) => id));
  // A stored entry accounts for one row only, so two equal doses in one minute stay two.
  const unmatchedKeys = [dayIndex - 1, dayIndex, dayIndex + 1]
    .flatMap((nearbyDayIndex) => repository.entries.readUtcDay(nearbyDayIndex).entries)
    .filter(({ id }) => !fileIds.has(id))
    .map((entry) => getContentKey(entry, entry, entry.note));
  return entries.filter((entry) => {
    if (index.entriesById.has(entry.id) || index.removedIds.has(entry.id)) return false;
    const matchIndex = unmatchedKeys.indexOf(getContentKey(entry, entry, entry.note));
    if (matchIndex !== -1) unmatchedKeys.splice(matchIndex, 1);
    return matchIndex === -1;
  });
}

/** Compares `file` with the diary. Writes nothing, and empties `file` to release its memory. */
export async function planImport(
  repository: Repository,
  file: ParsedFile,
  sizeBytes: number,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const importId = createImportId(file, sizeBytes);
  const index = await buildEntryIndex(repository, scaleProgress(reportProgress, 0, 0.2));
  const newCounts: RecordCounts = {};
  const usedIds = new Set<string>();
  const days: ImportPlan['days'] = [];
  const utcDays = sortDays([...file.readingsByDay.keys(), ...file.entriesByDay.keys()]);
  await runSteps(utcDays, scaleProgress(reportProgress, 0.2, 1), (dayIndex) => {
    const readings = planReadings(repository, file, dayIndex, importId);
    const fileEntries = createEntries(file, dayIndex, importId, usedIds);
    const entries = planEntries(repository, index, dayIndex, fileEntries);
    file.readingsByDay.delete(dayIndex);
    file.entriesByDay.delete(dayIndex);

    addToCounts(newCounts, 'sensor', readings.length);
    for (const { type } of entries) addToCounts(newCounts, type);
    if (readings.length + entries.length > 0) days.push({ readings, entries });
  });
  const { format, unit, firstDayIndex, lastDayIndex } = file;
  const duplicateCount = file.recordCount - sumCounts(newCounts);
  const skippedRows = [...file.skippedRows.values()];
  return {
    importId,
    format,
    unit,
    firstDayIndex,
    lastDayIndex,
    updatedAtMs: getEntryVersionMs(file),
    newCounts,
    duplicateCount,
    skippedRows,
    days,
  };
}
