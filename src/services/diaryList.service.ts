import type { EntryType } from '@/domain/entries';

import { type DiaryDay, type DiaryFilter, UNFILTERED } from './diaryList/diaryDay';
import { DiaryDayReader } from './diaryList/diaryDayReader';
import { DiaryPager } from './diaryList/diaryPager';
import type { ServiceContext } from './serviceContext';

const SCANNED_DAYS_PER_SLICE = 60;

/** The Diary tab's view of the diary: local days of rows, filtered, searched and paged. */
export class DiaryListService {
  constructor(private readonly context: ServiceContext) {}

  createPager(filter: DiaryFilter = UNFILTERED): DiaryPager {
    return new DiaryPager(this.context, filter);
  }

  /** Returns null for a day without entries and readings. */
  readDay(dayIndex: number): DiaryDay | null {
    return new DiaryDayReader(this.context, UNFILTERED).readDay(dayIndex);
  }

  /** Reports each entry type in the diary, the recently used ones first, until `signal` aborts. */
  async scanEntryTypes(onType: (type: EntryType) => void, signal?: AbortSignal): Promise<void> {
    const { adapters, repository } = this.context;
    const foundTypes = new Set<EntryType>();
    const dayIndexes = [...repository.entries.listUtcDays()].reverse();
    for (const [index, dayIndex] of dayIndexes.entries()) {
      if (index > 0 && index % SCANNED_DAYS_PER_SLICE === 0)
        await adapters.clock.yieldToEventLoop();
      if (signal?.aborted) return;
      const types = repository.entries.scanUtcDay(dayIndex, (entries) =>
        entries.map((entry) => entry.type),
      );
      for (const type of types) {
        if (!foundTypes.has(type)) onType(type);
        foundTypes.add(type);
      }
    }
  }
}
