import type { LiveSnapshot } from '@/domain/snapshot';
import { WritableState } from '@/domain/state';
import { createZonedTime, getLocalDayIndex } from '@/domain/time';
import type { Clock } from '@/platform/clock/clock';
import type { WatchLink, WatchStatus } from '@/platform/watch/watchLink';

const DAILY_PRIORITY_COUNT = 50;

export class FakeWatchLink implements WatchLink {
  /** The latest snapshot that the watch received. */
  readonly content = new WritableState<LiveSnapshot | null>(null, () => undefined);
  readonly prioritySnapshots: LiveSnapshot[] = [];
  isAvailable = true;
  /** Runs before each send; a test replaces it to fail or delay the call. */
  interceptCall: () => Promise<void> = async () => undefined;
  sendCount = 0;

  constructor(readonly clock: Clock) {}

  async getStatus(): Promise<WatchStatus> {
    return { isAvailable: this.isAvailable, remainingPriorityCount: this.countRemaining() };
  }

  async sendSnapshot(snapshot: LiveSnapshot, isPriority: boolean): Promise<void> {
    await this.interceptCall();
    this.sendCount++;
    if (isPriority) this.prioritySnapshots.push(snapshot);
    this.content.setState(snapshot);
  }

  countRemaining(): number {
    const getDayIndex = (timeMs: number) => getLocalDayIndex(createZonedTime(timeMs, this.clock));
    const todayIndex = getDayIndex(this.clock.getTimeMs());
    const usedToday = this.prioritySnapshots.filter(
      ({ createdAtMs }) => getDayIndex(createdAtMs) === todayIndex,
    );
    return DAILY_PRIORITY_COUNT - usedToday.length;
  }
}
