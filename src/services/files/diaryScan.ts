import type { Entry } from '@/domain/entries';
import type { ReportProgress } from '@/formats/text/textChunks';
import type { Repository } from '@/storage/repository';

import { runSteps } from './longTask';

export function sortDays(dayIndexes: Iterable<number>): number[] {
  return [...new Set(dayIndexes)].sort((first, second) => first - second);
}

/** The UTC days that hold an entry, a reading or a tombstone, ascending. */
export function listStoredDays({ entries, readings }: Repository): number[] {
  return sortDays([...entries.listUtcDays(), ...readings.listUtcDays()]);
}

export interface EntryIndex {
  entriesById: Map<string, Entry>;
  /** The ids with a tombstone on any day. An entry that moved to another day is in both. */
  removedIds: Set<string>;
}

/** Indexes the whole diary, because an edit can move an entry to any other day. */
export async function buildEntryIndex(
  repository: Repository,
  reportProgress: ReportProgress,
): Promise<EntryIndex> {
  const index: EntryIndex = { entriesById: new Map(), removedIds: new Set() };
  await runSteps(repository.entries.listUtcDays(), reportProgress, (dayIndex) => {
    const { entries, tombstones } = repository.entries.readUtcDay(dayIndex);
    for (const entry of entries) index.entriesById.set(entry.id, entry);
    for (const { id } of tombstones) index.removedIds.add(id);
  });
  return index;
}

/** The options of each write inside `runBulkWrite`. */
export const SILENT_WRITE = { isSilent: true };

/** Notifies subscribers once, after `writeDays`, instead of after each of its days. */
export async function runBulkWrite(repository: Repository, writeDays: () => Promise<void>) {
  try {
    await writeDays();
  } finally {
    repository.entries.notifyChange();
    repository.readings.notifyChange();
  }
}
