import type { LiveSnapshot } from '@/domain/snapshot';
import { getDayRange, getLocalDayIndex } from '@/domain/time';
import { shouldUsePriorityTransfer } from '@/domain/watchTransfers';

import type { ServiceContext } from '../serviceContext';

export type WatchDeliveryStatus = 'unavailable' | 'sent' | 'failed';

export class WatchPublisher {
  private published: LiveSnapshot | null = null;
  private lastPriorityMs = -Infinity;

  constructor(private readonly context: ServiceContext) {}

  /** Sends `snapshot` unless it was sent already. A later call retries a failed or skipped one. */
  async publishSnapshot(snapshot: LiveSnapshot): Promise<WatchDeliveryStatus> {
    const { watchLink, clock } = this.context.adapters;
    const { isAvailable, remainingPriorityCount } = await watchLink.getStatus();
    if (!isAvailable) {
      // The next available watch may be another one, or may have had the app reinstalled.
      this.published = null;
      return 'unavailable';
    }
    if (snapshot === this.published) return 'sent';

    const now = this.context.time.getNow();
    const isPriority = shouldUsePriorityTransfer({
      previous: this.published,
      next: snapshot,
      remainingCount: remainingPriorityCount,
      sinceLastPriorityMs: now.timeMs - this.lastPriorityMs,
      untilMidnightMs: getDayRange(getLocalDayIndex(now), clock).endMs - now.timeMs,
    });
    await watchLink.sendSnapshot(snapshot, isPriority);
    this.published = snapshot;
    if (isPriority) this.lastPriorityMs = now.timeMs;
    return 'sent';
  }
}
