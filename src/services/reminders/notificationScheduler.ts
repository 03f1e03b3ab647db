import type { PlatformAdapters } from '@/platform/adapters';

import { type PlannedNotification, REMINDER_ID_PREFIX } from './reminderPlan';

/** Makes the system's reminder notifications equal a plan. It never touches another id. */
export class NotificationScheduler {
  /** The JSON of each planned notification that this process has scheduled or seen as due. */
  private readonly appliedTexts = new Map<string, string>();

  constructor(private readonly adapters: PlatformAdapters) {}

  /** Resolves to the notifications that could not be scheduled; the next call retries them. */
  async applyPlan(plan: readonly PlannedNotification[]): Promise<PlannedNotification[]> {
    const { notifications, logError } = this.adapters;
    const pendingIds = new Set(
      (await notifications.listScheduledIds()).filter((id) => id.startsWith(REMINDER_ID_PREFIX)),
    );
    // Cancellations go first, so that the number of pending notifications never exceeds the plan's.
    const plannedIds = new Set(plan.map(({ notification }) => notification.id));
    for (const id of new Set([...pendingIds, ...this.appliedTexts.keys()])) {
      if (plannedIds.has(id)) continue;
      await notifications.cancelNotification(id);
      this.appliedTexts.delete(id);
    }

    const failures: PlannedNotification[] = [];
    for (const planned of plan) {
      try {
        await this.applyNotification(planned, pendingIds.has(planned.notification.id));
      } catch (error) {
        logError(`schedule ${planned.notification.id}`, error);
        failures.push(planned);
      }
    }
    return failures;
  }

  private async applyNotification(planned: PlannedNotification, isPending: boolean): Promise<void> {
    const { notifications, clock } = this.adapters;
    const { notification, timeMs } = planned;
    const text = JSON.stringify(planned);
    const appliedText = this.appliedTexts.get(notification.id);
    if (timeMs > clock.getTimeMs()) {
      if (!isPending || appliedText !== text)
        await notifications.scheduleNotification(notification, timeMs);
    } else if (isPending && appliedText !== undefined && appliedText !== text) {
      // Its time was changed to the past. An unchanged one stays, because Android can deliver late.
      await notifications.cancelNotification(notification.id);
    }
    this.appliedTexts.set(notification.id, text);
  }
}
