import type { Entry } from '@/domain/entries';
import { getImportOrigin } from '@/domain/imports';
import type { SensorReading } from '@/domain/readings';
import type { BackupDay } from '@/formats/backup/backupRecords';
import { decodeReadingRuns } from '@/formats/backup/readingRuns';
import type { Tombstone } from '@/storage/entryRepository';
import { IMPORTS_DOCUMENT } from '@/storage/fileDocuments';
import type { Repository } from '@/storage/repository';

import { type EntryIndex, SILENT_WRITE } from './diaryScan';
import { listNearbyReadings, removeZoneShiftedReadings } from './zoneShiftedReadings';

export interface DayMerge {
  newReadings: SensorReading[];
  newEntries: Entry[];
  /** Entries whose version in the backup is newer than the stored one. */
  updatedEntries: Entry[];
}

/** Merges a backup's days into the diary. It removes nothing, and revives nothing that was removed. */
export class DiaryMerge {
  private readonly undoneImportIds: Set<string | null>;
  private readonly undoneOrigins: Set<string>;
  /** The imports from before this restore, whose readings can have a wrong UTC offset. */
  private readonly importedOrigins: Set<string>;

  constructor(
    private readonly repository: Repository,
    private readonly index: EntryIndex,
  ) {
    const { items, deletedIds } = repository.openDocument(IMPORTS_DOCUMENT).getState();
    this.undoneImportIds = new Set(deletedIds);
    this.undoneOrigins = new Set(deletedIds.map(getImportOrigin));
    this.importedOrigins = new Set(items.map(({ id }) => getImportOrigin(id)));
  }

  planDay(day: BackupDay): DayMerge {
    const { entriesById, removedIds } = this.index;
    return {
      newReadings: this.planReadings(day),
      newEntries: day.entries.filter(
        ({ id, importId }) =>
          !entriesById.has(id) && !removedIds.has(id) && !this.undoneImportIds.has(importId),
      ),
      updatedEntries: day.entries.filter(
        ({ id, updatedAtMs }) => updatedAtMs > (entriesById.get(id)?.updatedAtMs ?? Infinity),
      ),
    };
  }

  writeDay(day: BackupDay): void {
    const { entries, readings } = this.repository;
    const { newReadings, newEntries, updatedEntries } = this.planDay(day);
    // The stored version can be on another day; it is replaced in the same atomic write.
    const tombstones = updatedEntries.map(({ id, updatedAtMs }) => ({
      id,
      timeMs: this.index.entriesById.get(id)!.timeMs,
      deletedAtMs: updatedAtMs,
    }));
    entries.applyChanges({ tombstones, saved: [...newEntries, ...updatedEntries] }, SILENT_WRITE);
    readings.addReadings(newReadings, SILENT_WRITE);

    const deletedReadings = decodeReadingRuns(day.deletedReadings);
    const unknownReadings = readings.filterNewReadings(deletedReadings);
    readings.deleteReadings(unknownReadings, SILENT_WRITE);
  }

  /**
   * Call this after every `writeDay`. A moved entry has a tombstone on its former day, which would
   * make a repeat of an interrupted restore skip the entry if it were written first.
   */
  writeTombstones(tombstones: readonly Tombstone[]): void {
    const { entries } = this.repository;
    const unknownTombstones = tombstones.filter((tombstone) => !entries.isKnown(tombstone));
    entries.applyChanges({ tombstones: unknownTombstones }, SILENT_WRITE);
  }

  private planReadings(day: BackupDay): SensorReading[] {
    const runs = day.readings.filter(({ origin }) => !this.undoneOrigins.has(origin));
    const newReadings = this.repository.readings.filterNewReadings(decodeReadingRuns(runs));
    if (this.importedOrigins.size === 0) return newReadings;
    const importedReadings = listNearbyReadings(this.repository, newReadings).filter(({ origin }) =>
      this.importedOrigins.has(origin),
    );
    return removeZoneShiftedReadings(newReadings, importedReadings);
  }
}
