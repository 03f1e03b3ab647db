import type { Entry } from '@/domain/entries';
import { getTargetRange } from '@/domain/profile';
import { createEntryMatcher } from '@/domain/search';
import { type Episode, findEpisodesOfKind } from '@/domain/statistics/episodes';
import { splitSeriesByLocalDay } from '@/domain/statistics/series';
import { summarizeGlucose } from '@/domain/statistics/summary';
import { compareByTime, DAY_MS, getLocalDayIndex } from '@/domain/time';
import { calculateTotals } from '@/domain/totals';

import type { ServiceContext } from '../serviceContext';
import {
  type DiaryDay,
  type DiaryFilter,
  type DiaryRow,
  hasSearchText,
  includesSensorRows,
} from './diaryDay';

/** Insights counts lows from 15 minutes; the diary must not hide even a single low reading. */
const MIN_LOW_MINUTES = 0;

/** Builds the days of one filter. It caches, so it is valid only until the diary changes. */
export class DiaryDayReader {
  private readonly matchesSearch: (entry: Entry) => boolean;
  private readonly matchingDaysByUtcDay = new Map<number, number[]>();

  constructor(
    private readonly context: ServiceContext,
    private readonly filter: DiaryFilter,
  ) {
    this.matchesSearch = createEntryMatcher(filter.searchText);
  }

  /**
   * The latest local date at or before `dayIndex` that can have rows, or null if none can. A local
   * date overlaps the UTC days from one before it to one after it.
   */
  findCandidateDay(dayIndex: number): number | null {
    const { entries, readings } = this.context.repository;
    const tables = includesSensorRows(this.filter) ? [entries, readings] : [entries];
    let newestUtcDay = -Infinity;
    for (const table of tables) {
      newestUtcDay = Math.max(newestUtcDay, table.findLatestUtcDay(dayIndex + 1) ?? -Infinity);
      if (newestUtcDay + 1 >= dayIndex) return dayIndex;
    }
    return newestUtcDay === -Infinity ? null : newestUtcDay + 1;
  }

  /** Returns null for a day without rows. */
  readDay(dayIndex: number): DiaryDay | null {
    const entries = this.listEntries(dayIndex);
    const { summary, lows } = this.readSensorData(dayIndex);
    const rows = [...lows, ...entries]
      .sort(compareByTime)
      .reverse()
      .map((record) => createRow(dayIndex, record));
    if (summary) rows.unshift({ kind: 'sensor', key: `sensor/${dayIndex}`, dayIndex, summary });
    if (rows.length === 0) return null;

    // A total of search results would be mistaken for the day's total.
    const summedEntries = hasSearchText(this.filter) ? [] : entries;
    const { bolusUnits, basalUnits, carbsG } = calculateTotals(summedEntries);
    const hasType = (type: Entry['type']) => summedEntries.some((entry) => entry.type === type);
    return {
      dayIndex,
      rows,
      insulinUnits: hasType('insulin') ? bolusUnits + basalUnits : null,
      carbsG: hasType('meal') ? carbsG : null,
    };
  }

  private matchesFilter = (entry: Entry): boolean =>
    (this.filter.type === null || entry.type === this.filter.type) && this.matchesSearch(entry);

  private listEntries(dayIndex: number): Entry[] {
    const isFiltered = this.filter.type !== null || hasSearchText(this.filter);
    if (!isFiltered) return this.context.diary.listDayEntries(dayIndex);
    const hasMatch = [dayIndex - 1, dayIndex, dayIndex + 1].some((utcDayIndex) =>
      this.listMatchingDays(utcDayIndex).includes(dayIndex),
    );
    return hasMatch ? this.context.diary.listDayEntries(dayIndex).filter(this.matchesFilter) : [];
  }

  /** The local dates of the matching entries in one UTC day's record. */
  private listMatchingDays(utcDayIndex: number): number[] {
    let dayIndexes = this.matchingDaysByUtcDay.get(utcDayIndex);
    if (!dayIndexes) {
      dayIndexes = this.context.repository.entries.scanUtcDay(utcDayIndex, (entries) =>
        entries.filter(this.matchesFilter).map(getLocalDayIndex),
      );
      this.matchingDaysByUtcDay.set(utcDayIndex, dayIndexes);
    }
    return dayIndexes;
  }

  /** A low that continues past midnight is listed once, whole, on the day of its start. */
  private readSensorData(dayIndex: number) {
    if (!includesSensorRows(this.filter)) return { summary: null, lows: [] };
    const target = getTargetRange(this.context.profile.getSettings());
    const series = this.context.diary.readSensorSeries({
      startMs: (dayIndex - 1) * DAY_MS,
      endMs: (dayIndex + 2) * DAY_MS - 1,
    });
    const daySeries = splitSeriesByLocalDay(series).get(dayIndex);
    if (!daySeries) return { summary: null, lows: [] };
    return {
      summary: summarizeGlucose(daySeries, target),
      lows: findEpisodesOfKind(series, 'low', target, MIN_LOW_MINUTES).filter(
        (low) => getLocalDayIndex(low) === dayIndex,
      ),
    };
  }
}

function createRow(dayIndex: number, record: Entry | Episode): DiaryRow {
  return 'type' in record
    ? { kind: 'entry', key: `entry/${dayIndex}/${record.id}`, dayIndex, entry: record }
    : { kind: 'low', key: `low/${record.timeMs}`, dayIndex, low: record };
}
