import { type CurrentGlucose, getCurrentGlucose } from '@/domain/currentGlucose';
import type { CommonEntryFields, Entry, EntryOf } from '@/domain/entries';
import type { SensorReading } from '@/domain/readings';
import { type ReadableState, WritableState } from '@/domain/state';
import { type GlucoseSeries, splitSeriesByLocalDay } from '@/domain/statistics/series';
import {
  compareByTime,
  createZonedTime,
  DAY_MS,
  getRecentRange,
  getUtcDayIndex,
  isInTimeRange,
  type TimeRange,
} from '@/domain/time';
import type { PlatformAdapters } from '@/platform/adapters';
import type { EntryChangeEvent, Tombstone } from '@/storage/entryRepository';
import type { Repository } from '@/storage/repository';

export interface EntryEdit {
  /** New entries, and new versions of stored entries. */
  saved?: readonly Entry[];
  /** The stored versions of edited entries, and entries to delete. */
  removed?: readonly Entry[];
}

/** Reads and writes entries and sensor readings. Lists ascend by time. A failed write throws. */
export class DiaryService {
  readonly entryChanges: ReadableState<EntryChangeEvent>;
  readonly readingChanges: ReadableState<number>;
  readonly unreadableRecordChanges: ReadableState<number>;
  /** Sensor readings that are held in memory because their write failed, in any order. */
  readonly unsavedReadings: WritableState<readonly SensorReading[]>;

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly repository: Repository,
  ) {
    this.entryChanges = repository.entries.lastChange;
    this.readingChanges = repository.readings.revision;
    this.unreadableRecordChanges = repository.records.unreadableRevision;
    this.unsavedReadings = new WritableState<readonly SensorReading[]>([], adapters.logError);
    this.unsavedReadings.subscribe(() => repository.readings.notifyChange());
  }

  /** The common fields of a new manual entry. Saving one id twice on a day stores one entry. */
  createEntryFields(timeMs = this.adapters.clock.getTimeMs()): CommonEntryFields {
    return {
      ...createZonedTime(timeMs, this.adapters.clock),
      id: this.adapters.createId(),
      note: '',
      source: 'manual',
      externalId: null,
      importId: null,
      updatedAtMs: this.adapters.clock.getTimeMs(),
    };
  }

  /** Applies the whole edit or none of it. An entry in both lists is updated, or moved. */
  editEntries({ saved = [], removed = [] }: EntryEdit): void {
    const nowMs = this.adapters.clock.getTimeMs();
    // A version is always newer than the one before it, even after the clock was set back.
    const getVersionMs = (entry: Entry) => Math.max(nowMs, entry.updatedAtMs + 1);
    const tombstones = removed.map((entry): Tombstone => ({
      id: entry.id,
      timeMs: entry.timeMs,
      deletedAtMs: getVersionMs(entry),
    }));
    this.repository.entries.applyChanges({
      isUserEdit: true,
      removed,
      tombstones,
      saved: saved.map((entry) => ({ ...entry, updatedAtMs: getVersionMs(entry) })),
    });
  }

  /** Adds new entries, or restores deleted ones. */
  addEntries(entries: readonly Entry[]): void {
    this.editEntries({ saved: entries });
  }

  deleteEntries(entries: readonly Entry[]): void {
    this.editEntries({ removed: entries });
  }

  listEntries(range: TimeRange): Entry[] {
    return this.repository.entries.listInRange(range);
  }

  listDayEntries(firstDayIndex: number, lastDayIndex = firstDayIndex): Entry[] {
    return this.repository.entries.listLocalDays(firstDayIndex, lastDayIndex);
  }

  listLabResults(): EntryOf<'labA1c'>[] {
    return this.repository.entries.listLabResults();
  }

  /** The newest entry of the last `dayCount` days for which `predicate` holds. */
  findLatestEntry<Match extends Entry>(
    predicate: (entry: Entry) => entry is Match,
    dayCount: number,
  ): Match | undefined {
    const { startMs, endMs } = getRecentRange(this.adapters.clock.getTimeMs(), dayCount * DAY_MS);
    for (let dayIndex = getUtcDayIndex(endMs); dayIndex >= getUtcDayIndex(startMs); dayIndex--) {
      const match = this.repository.entries
        .readUtcDay(dayIndex)
        .entries.filter((entry) => entry.timeMs < endMs)
        .findLast(predicate);
      if (match) return match;
    }
    return undefined;
  }

  /** Includes unsaved readings, so that a full disk never leaves an old value on display. */
  listReadings(range: TimeRange): SensorReading[] {
    const storedReadings = this.repository.readings.listInRange(range);
    const unsavedReadings = this.unsavedReadings
      .getState()
      .filter(({ timeMs }) => isInTimeRange(timeMs, range));
    if (unsavedReadings.length === 0) return storedReadings;
    return [...storedReadings, ...unsavedReadings].sort(compareByTime);
  }

  listDayReadings(dayIndex: number): SensorReading[] {
    return this.repository.readings.listLocalDay(dayIndex);
  }

  readSensorSeries(range: TimeRange): GlucoseSeries {
    return this.repository.readings.readSeries(range);
  }

  /** The sensor series of each local date from `firstDayIndex` to `lastDayIndex` that has one. */
  readDailySensorSeries(firstDayIndex: number, lastDayIndex: number): Map<number, GlucoseSeries> {
    const seriesByDay = splitSeriesByLocalDay(
      this.readSensorSeries({
        startMs: (firstDayIndex - 1) * DAY_MS,
        endMs: (lastDayIndex + 2) * DAY_MS - 1,
      }),
    );
    return new Map(
      [...seriesByDay].filter(
        ([dayIndex]) => dayIndex >= firstDayIndex && dayIndex <= lastDayIndex,
      ),
    );
  }

  /** The newest sensor reading of the last 24 hours, with its trend and staleness. */
  getCurrentGlucose(): CurrentGlucose | null {
    const nowMs = this.adapters.clock.getTimeMs();
    return getCurrentGlucose(this.listReadings(getRecentRange(nowMs, DAY_MS)), nowMs);
  }

  deleteReading(reading: SensorReading): void {
    this.repository.readings.deleteReadings([reading]);
  }

  restoreReading(reading: SensorReading): void {
    this.repository.readings.purgeReadings([reading]);
    this.repository.readings.addReadings([reading]);
  }

  listUnreadableRecordKeys(): string[] {
    return this.repository.records.listUnreadableKeys();
  }
}
