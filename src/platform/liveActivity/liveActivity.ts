import type { SnapshotGlucose } from '@/domain/snapshot';
import { HOUR_MS } from '@/domain/time';

/** iOS ends a Live Activity this long after its start. */
export const IOS_ACTIVITY_LIFETIME_MS = 8 * HOUR_MS;

/** `blocked` means that system settings do not allow the activity. */
export type StartActivityResult = 'started' | 'blocked';

/**
 * Glucose on the lock screen: a Live Activity on iOS, an ongoing notification on Android. Both
 * advance the age and hide the value at `staleTimeMs` without the app.
 */
export interface LiveActivity {
  /** True also for an activity from an earlier launch; false after a dismissal by the user. */
  isRunning(): Promise<boolean>;
  /** Replaces any running activity. iOS rejects the call while the app is in the background. */
  startActivity(glucose: SnapshotGlucose): Promise<StartActivityResult>;
  updateActivity(glucose: SnapshotGlucose): Promise<void>;
  /** Removes the activity at once. Does nothing when none is running. */
  endActivity(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
