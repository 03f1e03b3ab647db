import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';

import type { ServiceContext } from '../serviceContext';
import { type DiaryDay, type DiaryFilter, includesSensorRows } from './diaryDay';
import { DiaryDayReader } from './diaryDayReader';

export interface DiaryPages {
  /** From newest to oldest. */
  days: readonly DiaryDay[];
  /** `partial` means that `loadNextPage` may find older days. */
  status: 'loading' | 'partial' | 'complete';
}

/** One pass over the diary, from the newest day backwards. */
interface Scan {
  reader: DiaryDayReader;
  days: DiaryDay[];
  rowCount: number;
  /** Null after the oldest record. */
  nextDayIndex: number | null;
}

const PAGE_ROW_COUNT = 30;

// A slice is the work between two yields. Its cost is counted in days that have no matching row.
const SLICE_COST_LIMIT = 80;
const LISTED_DAY_COST = 8;

/** Loads the days of one filter page by page, in slices that are short enough not to block input. */
export class DiaryPager {
  readonly pages: WritableState<DiaryPages>;
  private scan: Scan;
  private targetRowCount = PAGE_ROW_COUNT;
  private isStopped = false;
  /** The state of each source when updates stopped; null before the first start. */
  private statesAtStop: unknown[] | null = null;

  /** Reads the first slice, normally the whole first page, without listing the stored keys. */
  constructor(
    private readonly context: ServiceContext,
    private readonly filter: DiaryFilter,
  ) {
    this.pages = new WritableState<DiaryPages>(
      { days: [], status: 'loading' },
      context.adapters.logError,
    );
    this.scan = this.createScan(filter.newestDayIndex ?? context.time.todayIndex.getState());
    this.readSlice();
  }

  /** Keeps the pages current, until the returned function is called. */
  startUpdates(): Unsubscribe {
    const { diary, profile } = this.context;
    const sources: ReadableState<unknown>[] = [diary.entryChanges];
    if (includesSensorRows(this.filter)) sources.push(diary.readingChanges, profile.state);
    const unsubscribers = sources.map((source) => source.subscribe(() => void this.reloadPages()));
    this.isStopped = false;
    const isCurrent =
      this.pages.getState().status !== 'loading' &&
      this.statesAtStop?.every((state, index) => state === sources[index]?.getState());
    if (!isCurrent) void this.reloadPages();
    return () => {
      this.isStopped = true;
      this.statesAtStop = sources.map((source) => source.getState());
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  /** Reads the loaded pages again. Resolves when they are current, or when superseded. */
  reloadPages(): Promise<void> {
    this.scan = this.createScan(this.filter.newestDayIndex ?? this.findNewestDay());
    return this.continueScan();
  }

  async loadNextPage(): Promise<void> {
    if (this.pages.getState().status !== 'partial') return;
    this.targetRowCount = this.scan.rowCount + PAGE_ROW_COUNT;
    await this.continueScan();
  }

  /** Records can be dated after today, as after westward travel or a clock that was set back. */
  private findNewestDay(): number {
    const { repository, time } = this.context;
    const newestUtcDays = [repository.entries, repository.readings].flatMap(
      (table) => table.listUtcDays().at(-1) ?? [],
    );
    return Math.max(time.todayIndex.getState(), ...newestUtcDays) + 1;
  }

  private createScan(newestDayIndex: number): Scan {
    const reader = new DiaryDayReader(this.context, this.filter);
    return { reader, days: [], rowCount: 0, nextDayIndex: reader.findCandidateDay(newestDayIndex) };
  }

  private async continueScan(): Promise<void> {
    const { scan } = this;
    while (this.readSlice() === 'loading') {
      await this.context.adapters.clock.yieldToEventLoop();
      if (this.scan !== scan || this.isStopped) return;
    }
  }

  private readSlice(): DiaryPages['status'] {
    const { scan } = this;
    let cost = 0;
    while (
      scan.nextDayIndex !== null &&
      scan.rowCount < this.targetRowCount &&
      cost < SLICE_COST_LIMIT
    ) {
      const day = scan.reader.readDay(scan.nextDayIndex);
      if (day) {
        scan.days.push(day);
        scan.rowCount += day.rows.length;
      }
      cost += day ? LISTED_DAY_COST : 1;
      scan.nextDayIndex = scan.reader.findCandidateDay(scan.nextDayIndex - 1);
    }
    return this.publishPages();
  }

  /** During a reload, the days that the scan has not reached stay, so the list keeps its length. */
  private publishPages(): DiaryPages['status'] {
    const { days, nextDayIndex, rowCount } = this.scan;
    if (nextDayIndex === null || rowCount >= this.targetRowCount) {
      const status = nextDayIndex === null ? 'complete' : 'partial';
      this.pages.setState({ days: [...days], status });
      return status;
    }
    const previous = this.pages.getState();
    const olderDays = previous.days.filter((day) => day.dayIndex <= nextDayIndex);
    const nextDays = [...days, ...olderDays];
    const isUnchanged =
      previous.status === 'loading' &&
      nextDays.length === previous.days.length &&
      nextDays.every((day, index) => day === previous.days[index]);
    if (!isUnchanged) this.pages.setState({ days: nextDays, status: 'loading' });
    return 'loading';
  }
}
