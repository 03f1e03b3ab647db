import type { LiveSnapshot } from '@/domain/snapshot';

export interface WatchStatus {
  /** A paired Apple Watch has the app, or a Wear OS watch with the app is in direct range. */
  isAvailable: boolean;
  /** Today's remaining complication transfers. Always 0 on Wear OS, which has no such budget. */
  remainingPriorityCount: number;
}

export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  /** `isPriority` wakes an Apple Watch at once; otherwise the system chooses when to deliver. */
  sendSnapshot(snapshot: LiveSnapshot, isPriority: boolean): Promise<void>;
}
