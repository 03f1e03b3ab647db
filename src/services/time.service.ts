import { WritableState } from '@/domain/state';
import { createZonedTime, getLocalDayIndex, MINUTE_MS, type ZonedTime } from '@/domain/time';
import type { PlatformAdapters } from '@/platform/adapters';
import type { CancelTimer } from '@/platform/clock/clock';

import type { ServiceLifecycle } from './serviceContext';

/** The current time, and the one timer that keeps every age and daily total current. */
export class TimeService implements ServiceLifecycle {
  /** The time of the latest tick: at each minute boundary and each return to the foreground. */
  readonly tickMs: WritableState<number>;
  readonly todayIndex: WritableState<number>;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly adapters: PlatformAdapters) {
    this.tickMs = new WritableState(adapters.clock.getTimeMs(), adapters.logError);
    this.todayIndex = new WritableState(getLocalDayIndex(this.getNow()), adapters.logError);
  }

  getNow(): ZonedTime {
    const { clock } = this.adapters;
    return createZonedTime(clock.getTimeMs(), clock);
  }

  async refresh(): Promise<void> {
    this.publishTick();
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private publishTick(): void {
    const now = this.getNow();
    this.cancelTimer?.();
    this.cancelTimer = this.adapters.clock.setTimer(
      () => this.publishTick(),
      MINUTE_MS - (now.timeMs % MINUTE_MS),
    );
    this.todayIndex.setState(getLocalDayIndex(now));
    this.tickMs.setState(now.timeMs);
  }
}
