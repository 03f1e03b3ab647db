import type { RecordStore } from './recordStore';

// Listing keys costs more as the diary grows, so nearby days are probed first.
const PROBED_DAY_COUNT = 8;

/** One record family, with one record per UTC day under the key `family/dayIndex`. */
export class DayTable<DayRecord> {
  private readonly decodedByDay = new Map<number, { text: string; record: DayRecord }>();
  private dayList: { keySetRevision: number; dayIndexes: number[] } | null = null;

  constructor(
    private readonly records: RecordStore,
    private readonly family: string,
    private readonly decodeRecord: (text: string) => DayRecord,
    private readonly cacheSize: number,
  ) {}

  getKey(dayIndex: number): string {
    return `${this.family}/${dayIndex}`;
  }

  /** The result is shared between callers and must not be modified. */
  readDay(dayIndex: number): DayRecord | undefined {
    return this.records.read(this.getKey(dayIndex), (text) => {
      const cached = this.decodedByDay.get(dayIndex);
      if (cached?.text === text) return cached.record;
      const record = this.decodeRecord(text);
      this.cacheDay(dayIndex, text, record);
      return record;
    });
  }

  /** Declares that `text` decodes to `record`, which saves decoding a record just written. */
  cacheDay(dayIndex: number, text: string, record: DayRecord): void {
    this.decodedByDay.delete(dayIndex);
    this.decodedByDay.set(dayIndex, { text, record });
    if (this.decodedByDay.size > this.cacheSize) {
      this.decodedByDay.delete(this.decodedByDay.keys().next().value!);
    }
  }

  /** The UTC days that have a record, ascending. */
  listDays(): readonly number[] {
    const { keySetRevision } = this.records;
    if (this.dayList?.keySetRevision !== keySetRevision) {
      const prefix = `${this.family}/`;
      const dayIndexes = this.records
        .listKeys(prefix)
        .map((key) => Number(key.slice(prefix.length)))
        .sort((first, second) => first - second);
      this.dayList = { keySetRevision, dayIndexes };
    }
    return this.dayList.dayIndexes;
  }

  /** The latest UTC day at or before `dayIndex` that has a record. */
  findLatestDay(dayIndex: number): number | undefined {
    for (let candidate = dayIndex; candidate > dayIndex - PROBED_DAY_COUNT; candidate--) {
      if (this.records.contains(this.getKey(candidate))) return candidate;
    }
    return this.listDays().findLast((candidate) => candidate <= dayIndex);
  }
}
