import type { Entry, EntryType } from '@/domain/entries';
import type { Episode } from '@/domain/statistics/episodes';
import type { GlucoseSummary } from '@/domain/statistics/summary';

export interface DiaryFilter {
  /** Null lists every type. */
  type: EntryType | null;
  searchText: string;
  /** The list starts at this local date; null starts at the newest record. */
  newestDayIndex: number | null;
}

export const UNFILTERED: DiaryFilter = { type: null, searchText: '', newestDayIndex: null };

export type DiaryRow = { key: string; dayIndex: number } & (
  | { kind: 'sensor'; summary: GlucoseSummary }
  | { kind: 'low'; low: Episode }
  | { kind: 'entry'; entry: Entry }
);

export interface DiaryDay {
  dayIndex: number;
  /** The totals of the listed entries; null when none of them has that amount. */
  insulinUnits: number | null;
  carbsG: number | null;
  /** The sensor summary, then entries and sensor lows from newest to oldest. */
  rows: DiaryRow[];
}

export function hasSearchText(filter: DiaryFilter): boolean {
  return filter.searchText.trim() !== '';
}

export function includesSensorRows(filter: DiaryFilter): boolean {
  return !hasSearchText(filter) && (filter.type === null || filter.type === 'glucose');
}
