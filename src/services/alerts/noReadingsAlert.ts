import { getSnoozeEndMs, NO_READINGS_TIMEOUT_MS, type Snoozes } from '@/domain/alerts';
import type { ReadableState } from '@/domain/state';
import { createZonedTime } from '@/domain/time';
import { BestEffortDocument } from '@/storage/bestEffortDocument';
import { NO_READINGS_DOCUMENT, type NoReadingsState } from '@/storage/sensorDocuments';

import type { ServiceContext } from '../serviceContext';
import { buildNoReadingsNotification, getAlertNotificationId } from './alertNotifications';

const NOTIFICATION_ID = getAlertNotificationId('noReadings');

/** Keeps one notification scheduled ahead, so that it fires even if the app is terminated. */
export class NoReadingsAlert {
  private readonly state: BestEffortDocument<NoReadingsState>;

  constructor(
    private readonly context: ServiceContext,
    private readonly snoozes: ReadableState<Snoozes>,
    private readonly onFired: (timeMs: number) => void,
  ) {
    this.state = new BestEffortDocument(context.repository, NO_READINGS_DOCUMENT);
  }

  /** Schedules, moves or cancels the notification to match the settings and the last reading. */
  async updateSchedule(lastLiveReadingMs = this.state.getState().lastLiveReadingMs): Promise<void> {
    const { adapters, profile } = this.context;
    this.reportIfFired();
    const previous = this.state.getState();
    const dueMs = this.calculateDueMs(lastLiveReadingMs);
    if (dueMs !== previous.dueMs || lastLiveReadingMs !== previous.lastLiveReadingMs) {
      this.state.setState({ lastLiveReadingMs, dueMs });
    }
    if (dueMs !== null && lastLiveReadingMs !== null) {
      const lastReadingTime = createZonedTime(lastLiveReadingMs, adapters.clock);
      const notification = buildNoReadingsNotification(lastReadingTime, profile.getFormatter());
      await adapters.notifications.scheduleNotification(notification, dueMs);
    } else if (previous.dueMs !== null) {
      await adapters.notifications.cancelNotification(NOTIFICATION_ID);
    }
  }

  async cancelAlert(): Promise<void> {
    this.reportIfFired();
    this.state.resetState();
    await this.context.adapters.notifications.cancelNotification(NOTIFICATION_ID);
  }

  /** The system delivers the notification without running the app, so this records it later. */
  reportIfFired(): void {
    const state = this.state.getState();
    if (state.dueMs === null || state.dueMs > this.context.adapters.clock.getTimeMs()) return;
    this.state.setState({ ...state, dueMs: null });
    this.onFired(state.dueMs);
  }

  private calculateDueMs(lastLiveReadingMs: number | null): number | null {
    if (lastLiveReadingMs === null || !this.context.profile.getSettings().alertsOn) return null;
    const nowMs = this.context.adapters.clock.getTimeMs();
    const snoozeEndMs = getSnoozeEndMs(this.snoozes.getState(), 'noReadings', nowMs) ?? 0;
    const dueMs = Math.max(lastLiveReadingMs + NO_READINGS_TIMEOUT_MS, snoozeEndMs);
    return dueMs > nowMs ? dueMs : null;
  }
}
