import { STALE_TIMEOUT_MS } from '@/domain/currentGlucose';
import { getActivityEndMs, type SnapshotGlucose } from '@/domain/snapshot';
import { FUTURE_TOLERANCE_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { PlatformAdapters } from '@/platform/adapters';
import { IOS_ACTIVITY_LIFETIME_MS } from '@/platform/liveActivity/liveActivity';
import type { LocalNotification } from '@/platform/notifications/notifications';
import { BestEffortDocument } from '@/storage/bestEffortDocument';
import { ACTIVITY_START_DOCUMENT } from '@/storage/liveStatusDocuments';

import type { ServiceContext } from '../serviceContext';

/** `waiting` means that the setting is on and no fresh reading or no foreground allows a start. */
export type ActivityStatus = 'off' | 'waiting' | 'running' | 'blocked' | 'failed';

/** In the foreground an older activity is replaced, which restarts its eight hours. */
const RENEWAL_AGE_MS = 30 * MINUTE_MS;
const PROMPT_AGE_MS = 7 * HOUR_MS;
// An activity that iOS ends stays on the lock screen for hours, frozen and out of the app's reach.
// After this age there is no update, so the last value has turned stale before that can happen.
const MAX_AGE_MS = IOS_ACTIVITY_LIFETIME_MS - STALE_TIMEOUT_MS - FUTURE_TOLERANCE_MS;

export const RENEWAL_PROMPT: LocalNotification = {
  id: 'live-activity-renewal',
  channel: 'status',
  title: 'Keep glucose on your lock screen',
  body: 'A live activity lasts less than 8 hours. Open Evenday to renew it.',
  data: {},
};

/**
 * Brings the lock screen in line with a snapshot. Fields change only after an adapter call has
 * settled, so the next `publishGlucose` repairs the effect of a call that finished late.
 */
export class ActivityPublisher {
  private readonly adapters: PlatformAdapters;
  private readonly startMs: BestEffortDocument<number | null>;
  /** Only iOS limits an activity's lifetime and requires the foreground for a start. */
  private readonly isIos: boolean;
  /** `unknown` until the first call, because an earlier launch may have left an activity. */
  private published: SnapshotGlucose | 'ended' | 'unknown' = 'unknown';

  constructor({ adapters, repository }: ServiceContext) {
    this.adapters = adapters;
    this.isIos = adapters.operatingSystem === 'ios';
    this.startMs = new BestEffortDocument(repository, ACTIVITY_START_DOCUMENT);
  }

  async publishGlucose(glucose: SnapshotGlucose | null, isOn: boolean): Promise<ActivityStatus> {
    const { clock, appState, liveActivity } = this.adapters;
    if (!isOn || !glucose || clock.getTimeMs() >= getActivityEndMs(glucose)) {
      await this.endActivity();
      return isOn ? 'waiting' : 'off';
    }

    const isRunning = await liveActivity.isRunning();
    const canStart = !glucose.isStale && (!this.isIos || appState.getState() === 'active');
    if (!isRunning) {
      if (canStart) return this.startActivity(glucose);
      if (!this.hasReachedAge(MAX_AGE_MS)) this.cancelRenewalPrompt();
      return 'waiting';
    }
    if (canStart && this.hasReachedAge(RENEWAL_AGE_MS)) return this.renewActivity(glucose);
    return this.updateActivity(glucose);
  }

  /** An unknown start time, or one in the future after a clock change, counts as too old. */
  private hasReachedAge(limitMs: number): boolean {
    if (!this.isIos) return false;
    const startMs = this.startMs.getState();
    if (startMs === null) return true;
    const ageMs = this.adapters.clock.getTimeMs() - startMs;
    return ageMs >= limitMs || ageMs < -FUTURE_TOLERANCE_MS;
  }

  private async startActivity(glucose: SnapshotGlucose): Promise<ActivityStatus> {
    const startMs = this.adapters.clock.getTimeMs();
    if ((await this.adapters.liveActivity.startActivity(glucose)) === 'blocked') return 'blocked';
    this.published = glucose;
    if (this.isIos) {
      this.startMs.setState(startMs);
      this.scheduleRenewalPrompt(startMs);
    }
    return 'running';
  }

  /** If the replacement cannot start, the running activity still receives the reading. */
  private async renewActivity(glucose: SnapshotGlucose): Promise<ActivityStatus> {
    try {
      if ((await this.startActivity(glucose)) === 'running') return 'running';
    } catch (error) {
      this.adapters.logError('renew live activity', error);
    }
    return this.updateActivity(glucose);
  }

  private async updateActivity(glucose: SnapshotGlucose): Promise<ActivityStatus> {
    if (this.hasReachedAge(MAX_AGE_MS)) {
      // The renewal prompt stays, as the only explanation of the missing activity.
      await this.adapters.liveActivity.endActivity();
      return 'waiting';
    }
    if (this.published !== glucose) {
      await this.adapters.liveActivity.updateActivity(glucose);
      this.published = glucose;
    }
    return 'running';
  }

  private async endActivity(): Promise<void> {
    if (this.published === 'ended') return;
    await this.adapters.liveActivity.endActivity();
    this.published = 'ended';
    this.cancelRenewalPrompt();
  }

  private scheduleRenewalPrompt(startMs: number): void {
    const { notifications, logError } = this.adapters;
    notifications
      .cancelNotification(RENEWAL_PROMPT.id)
      .then(() => notifications.scheduleNotification(RENEWAL_PROMPT, startMs + PROMPT_AGE_MS))
      .catch((error: unknown) => logError('schedule renewal prompt', error));
  }

  private cancelRenewalPrompt(): void {
    if (this.startMs.getState() === null) return;
    const { notifications, logError } = this.adapters;
    this.startMs.resetState();
    notifications
      .cancelNotification(RENEWAL_PROMPT.id)
      .catch((error: unknown) => logError('cancel renewal prompt', error));
  }
}
