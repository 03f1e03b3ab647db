import { getEffectiveMgdl } from '@/domain/glucose';
import { DUPLICATE_WINDOW_MS, ReadingSet, type SensorReading } from '@/domain/readings';
import { WritableState } from '@/domain/state';
import { groupItems } from '@/domain/statistics/aggregates';
import { type GlucoseSeries, selectSeriesRange } from '@/domain/statistics/series';
import {
  compareByTime,
  getLocalDayIndex,
  getUtcDayIndex,
  SECOND_MS,
  type TimeRange,
} from '@/domain/time';

import { DayTable } from './dayTable';
import {
  decodeReadingDay,
  encodeReadingDay,
  joinSeriesLines,
  parseSeriesLine,
  type ReadingDay,
  type SeriesLine,
} from './readingCodec';
import type { RecordStore, WriteOptions } from './recordStore';

const EMPTY_DAY: ReadingDay = { readings: [], deletedReadings: [] };
const CACHED_DAY_COUNT = 16;

/** Truncates the time to whole seconds. Throws for a reading that the columns cannot hold. */
function normalizeReading(reading: SensorReading): SensorReading {
  const { timeMs, offsetMinutes } = reading;
  const valueMgdl = getEffectiveMgdl(reading.glucose);
  const isValid = Number.isFinite(timeMs) && Number.isFinite(valueMgdl) && valueMgdl >= 1;
  if (!isValid || !Number.isInteger(offsetMinutes)) {
    throw new RangeError(
      `Invalid reading: timeMs ${timeMs}, offsetMinutes ${offsetMinutes}, valueMgdl ${valueMgdl}`,
    );
  }
  const wholeTimeMs = Math.floor(timeMs / SECOND_MS) * SECOND_MS;
  return wholeTimeMs === timeMs ? reading : { ...reading, timeMs: wholeTimeMs };
}

export class ReadingRepository {
  readonly revision: WritableState<number>;
  private readonly days: DayTable<ReadingDay>;

  constructor(private readonly records: RecordStore) {
    this.days = new DayTable(records, 'readings', decodeReadingDay, CACHED_DAY_COUNT);
    this.revision = new WritableState(0, records.logError);
  }

  listUtcDays(): readonly number[] {
    return this.days.listDays();
  }

  findLatestUtcDay(dayIndex: number): number | undefined {
    return this.days.findLatestDay(dayIndex);
  }

  /** `readings` ascend by time. */
  readUtcDay(dayIndex: number): ReadingDay {
    return this.days.readDay(dayIndex) ?? EMPTY_DAY;
  }

  listInRange({ startMs, endMs }: TimeRange): SensorReading[] {
    return this.listUtcDayReadings(getUtcDayIndex(startMs), getUtcDayIndex(endMs)).filter(
      ({ timeMs }) => timeMs >= startMs && timeMs < endMs,
    );
  }

  /** The readings whose own local date is `dayIndex`. */
  listLocalDay(dayIndex: number): SensorReading[] {
    return this.listUtcDayReadings(dayIndex - 1, dayIndex + 1).filter(
      (reading) => getLocalDayIndex(reading) === dayIndex,
    );
  }

  /** Reads only the columns that statistics need; far faster than `listInRange`. */
  readSeries({ startMs, endMs }: TimeRange): GlucoseSeries {
    const lines: SeriesLine[] = [];
    for (let dayIndex = getUtcDayIndex(startMs); dayIndex <= getUtcDayIndex(endMs); dayIndex++) {
      const line = this.records.read(this.days.getKey(dayIndex), parseSeriesLine);
      if (line) lines.push(line);
    }
    return selectSeriesRange(joinSeriesLines(lines), { startMs, endMs });
  }

  /** The `readings` that duplicate no stored reading, deleted reading or earlier element. */
  filterNewReadings(readings: readonly SensorReading[]): SensorReading[] {
    const knownReadings = new ReadingSet();
    const loadedDays = new Set<number>();
    const loadDay = (dayIndex: number) => {
      if (loadedDays.has(dayIndex)) return;
      loadedDays.add(dayIndex);
      const day = this.readUtcDay(dayIndex);
      for (const reading of day.readings) knownReadings.add(reading);
      for (const reading of day.deletedReadings) knownReadings.add(reading);
    };
    return readings.map(normalizeReading).filter((reading) => {
      loadDay(getUtcDayIndex(reading.timeMs - DUPLICATE_WINDOW_MS));
      loadDay(getUtcDayIndex(reading.timeMs + DUPLICATE_WINDOW_MS));
      if (knownReadings.has(reading)) return false;
      knownReadings.add(reading);
      return true;
    });
  }

  /** Stores and returns the new `readings`. Each day is one write, so a repeat is harmless. */
  addReadings(readings: readonly SensorReading[], options: WriteOptions = {}): SensorReading[] {
    const newReadings = this.filterNewReadings(readings);
    this.updateDays(newReadings, options, (day, additions) => ({
      ...day,
      readings: [...day.readings, ...additions].sort(compareByTime),
    }));
    return newReadings;
  }

  /** Removes `readings`, where stored, and leaves a tombstone for each. */
  deleteReadings(readings: readonly SensorReading[], options: WriteOptions = {}): void {
    this.updateDays(readings.map(normalizeReading), options, (day, deletions) => ({
      readings: subtractReadings(day.readings, deletions),
      deletedReadings: [...subtractReadings(day.deletedReadings, deletions), ...deletions].sort(
        compareByTime,
      ),
    }));
  }

  /** Removes `readings` and their tombstones, so that they can be added again. */
  purgeReadings(readings: readonly SensorReading[], options: WriteOptions = {}): void {
    this.updateDays(readings.map(normalizeReading), options, (day, removals) => ({
      readings: subtractReadings(day.readings, removals),
      deletedReadings: subtractReadings(day.deletedReadings, removals),
    }));
  }

  notifyChange(): void {
    this.revision.setState(this.revision.getState() + 1);
  }

  private updateDays(
    readings: readonly SensorReading[],
    { isSilent }: WriteOptions,
    updateDay: (day: ReadingDay, dayReadings: SensorReading[]) => ReadingDay,
  ): void {
    if (readings.length === 0) return;
    try {
      for (const [dayIndex, dayReadings] of groupItems(readings, ({ timeMs }) =>
        getUtcDayIndex(timeMs),
      )) {
        const day = updateDay(this.readUtcDay(dayIndex), dayReadings);
        const isEmpty = day.readings.length + day.deletedReadings.length === 0;
        const text = isEmpty ? null : encodeReadingDay(day);
        this.records.write(new Map([[this.days.getKey(dayIndex), text]]));
        if (text !== null) this.days.cacheDay(dayIndex, text, day);
      }
    } finally {
      if (!isSilent) this.notifyChange();
    }
  }

  private listUtcDayReadings(firstDayIndex: number, lastDayIndex: number): SensorReading[] {
    const readings: SensorReading[] = [];
    for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
      readings.push(...this.readUtcDay(dayIndex).readings);
    }
    return readings;
  }
}

function getReadingKey(reading: SensorReading): string {
  return `${reading.timeMs}/${getEffectiveMgdl(reading.glucose)}/${reading.origin}`;
}

function subtractReadings(readings: readonly SensorReading[], removals: SensorReading[]) {
  const removedKeys = new Set(removals.map(getReadingKey));
  return readings.filter((reading) => !removedKeys.has(getReadingKey(reading)));
}
