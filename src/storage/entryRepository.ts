import { z } from 'zod';

import { type Entry, type EntryOf, entrySchema, filterEntries } from '@/domain/entries';
import { WritableState } from '@/domain/state';
import {
  compareByTime,
  getLocalDayIndex,
  getUtcDayIndex,
  isInTimeRange,
  type TimeRange,
} from '@/domain/time';

import { DayTable } from './dayTable';
import type { Changes } from './journaledStore';
import type { RecordStore, WriteOptions } from './recordStore';

export const tombstoneSchema = z.object({
  id: z.string(),
  /** The time of the deleted entry, which selects the day record. */
  timeMs: z.number(),
  deletedAtMs: z.number(),
});

const entryDaySchema = z.object({
  entries: z.array(entrySchema),
  tombstones: z.array(tombstoneSchema),
});

/** Marks an id as deleted from, or moved out of, a day, so that no sync or restore revives it. */
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type EntryDay = z.infer<typeof entryDaySchema>;

/** Applied in the order of the fields. */
export interface EntryChanges {
  /** Removed without a tombstone. */
  purged?: readonly Entry[];
  /** Each one also removes the entry with its id from its day. */
  tombstones?: readonly Tombstone[];
  /** Each one replaces the entry or tombstone with its id on its day. */
  saved?: readonly Entry[];
  /** False for an import, a restore or a sync, which trigger no health write and no reminder. */
  isUserEdit?: boolean;
  /** For listeners only: the entries that a user's edit deleted or replaced. */
  removed?: readonly Entry[];
}

export interface EntryChangeEvent {
  revision: number;
  changes: EntryChanges;
}

const EMPTY_DAY: EntryDay = { entries: [], tombstones: [] };
const CACHED_DAY_COUNT = 200;

export class EntryRepository {
  readonly lastChange: WritableState<EntryChangeEvent>;
  private readonly days: DayTable<EntryDay>;
  /** An index of the days with a lab result, whose history spans the whole diary. */
  private readonly labDays: DayTable<string>;

  constructor(private readonly records: RecordStore) {
    const decodeDay = (text: string) => entryDaySchema.parse(JSON.parse(text));
    this.days = new DayTable(records, 'entries', decodeDay, CACHED_DAY_COUNT);
    this.labDays = new DayTable(records, 'labDays', String, 0);
    this.lastChange = new WritableState({ revision: 0, changes: {} }, records.logError);
  }

  listUtcDays(): readonly number[] {
    return this.days.listDays();
  }

  findLatestUtcDay(dayIndex: number): number | undefined {
    return this.days.findLatestDay(dayIndex);
  }

  /** `entries` ascend by time. The result must not be modified. */
  readUtcDay(dayIndex: number): EntryDay {
    return this.days.readDay(dayIndex) ?? EMPTY_DAY;
  }

  /**
   * Maps the entries of a day without validating them, which is about ten times faster than
   * `readUtcDay`. Use the result only to decide which days to read; never display it.
   */
  scanUtcDay<Result>(
    dayIndex: number,
    mapEntries: (entries: readonly Entry[]) => Result[],
  ): Result[] {
    const text = this.records.read(this.days.getKey(dayIndex), String);
    if (text === undefined) return [];
    try {
      return mapEntries((JSON.parse(text) as EntryDay).entries);
    } catch {
      // The validated read moves an unreadable record aside and reports it.
      return mapEntries(this.readUtcDay(dayIndex).entries);
    }
  }

  listInRange(range: TimeRange): Entry[] {
    return this.listUtcDayEntries(
      getUtcDayIndex(range.startMs),
      getUtcDayIndex(range.endMs),
    ).filter((entry) => isInTimeRange(entry.timeMs, range));
  }

  /** The entries whose own local date is from `firstDayIndex` to `lastDayIndex`, inclusive. */
  listLocalDays(firstDayIndex: number, lastDayIndex: number): Entry[] {
    return this.listUtcDayEntries(firstDayIndex - 1, lastDayIndex + 1).filter((entry) => {
      const dayIndex = getLocalDayIndex(entry);
      return dayIndex >= firstDayIndex && dayIndex <= lastDayIndex;
    });
  }

  listLabResults(): EntryOf<'labA1c'>[] {
    return this.labDays
      .listDays()
      .flatMap((dayIndex) => filterEntries(this.readUtcDay(dayIndex).entries, 'labA1c'));
  }

  /** Whether the id of `entry` is stored or has a tombstone on the entry's UTC day. */
  isKnown(entry: Pick<Entry, 'id' | 'timeMs'>): boolean {
    const { entries, tombstones } = this.readUtcDay(getUtcDayIndex(entry.timeMs));
    return (
      entries.some(({ id }) => id === entry.id) || tombstones.some(({ id }) => id === entry.id)
    );
  }

  /** Stores all of `changes`, or throws and stores none. */
  applyChanges(changes: EntryChanges, { isSilent }: WriteOptions = {}): void {
    const changedDays = new Map<number, EntryDay>();
    const removeId = ({ id, timeMs }: { id: string; timeMs: number }): EntryDay => {
      const dayIndex = getUtcDayIndex(timeMs);
      const { entries, tombstones } = changedDays.get(dayIndex) ?? this.readUtcDay(dayIndex);
      const day = {
        entries: entries.filter((entry) => entry.id !== id),
        tombstones: tombstones.filter((tombstone) => tombstone.id !== id),
      };
      changedDays.set(dayIndex, day);
      return day;
    };
    // Parsing here keeps one invalid entry from making its whole day unreadable.
    for (const entry of changes.purged ?? []) removeId(entry);
    for (const tombstone of changes.tombstones ?? []) {
      removeId(tombstone).tombstones.push(tombstoneSchema.parse(tombstone));
    }
    for (const entry of changes.saved ?? []) removeId(entry).entries.push(entrySchema.parse(entry));
    if (changedDays.size === 0) return;

    this.records.write(this.encodeDays(changedDays));
    if (!isSilent) this.notifyChange(changes);
  }

  notifyChange(changes: EntryChanges = {}): void {
    this.lastChange.setState({ revision: this.lastChange.getState().revision + 1, changes });
  }

  private encodeDays(changedDays: Map<number, EntryDay>): Changes {
    const writes: Changes = new Map();
    for (const [dayIndex, day] of changedDays) {
      day.entries.sort(compareByTime);
      const isEmpty = day.entries.length + day.tombstones.length === 0;
      writes.set(this.days.getKey(dayIndex), isEmpty ? null : JSON.stringify(day));

      const labKey = this.labDays.getKey(dayIndex);
      const hasLabResult = day.entries.some((entry) => entry.type === 'labA1c');
      if (hasLabResult !== this.records.contains(labKey)) {
        writes.set(labKey, hasLabResult ? '1' : null);
      }
    }
    return writes;
  }

  private listUtcDayEntries(firstDayIndex: number, lastDayIndex: number): Entry[] {
    const entries: Entry[] = [];
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
      entries.push(...this.readUtcDay(dayIndex).entries);
    }
    return entries;
  }
}
