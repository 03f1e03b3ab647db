import { type Unsubscribe, WritableState } from '@/domain/state';
import type { CancelTimer, Clock } from '@/platform/clock/clock';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@/platform/notifications/notifications';

type ResponseListener = (response: NotificationResponse) => void | Promise<void>;
type TimedNotification = LocalNotification & { timeMs: number };

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** What the user answers when `permission` is undetermined. */
  promptResult: NotificationPermission = 'granted';
  blockedChannels: NotificationChannel[] = [];
  hasExactAlarmPermission = true;
  /** Every notification that reached the user, oldest first. */
  readonly delivered: TimedNotification[] = [];
  readonly scheduled = new Map<string, TimedNotification & { cancelTimer: CancelTimer }>();
  readonly revision = new WritableState(0, console.error);
  settingsOpenCount = 0;
  private readonly listeners = new Set<ResponseListener>();

  constructor(private readonly clock: Clock) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }

  async listBlockedChannels() {
    return this.blockedChannels;
  }

  async canScheduleExactAlarms() {
    return this.hasExactAlarmPermission;
  }

  async openExactAlarmSettings() {
    this.settingsOpenCount++;
  }

  async displayNotification(notification: LocalNotification): Promise<'delivered' | 'blocked'> {
    if (this.permission !== 'granted' || this.blockedChannels.includes(notification.channel)) {
      return 'blocked';
    }
    this.delivered.push({ ...notification, timeMs: this.clock.getTimeMs() });
    this.notifyChange();
    return 'delivered';
  }

  async scheduleNotification(notification: LocalNotification, timeMs: number) {
    this.scheduled.get(notification.id)?.cancelTimer();
    const cancelTimer = this.clock.setTimer(() => {
      this.scheduled.delete(notification.id);
      void this.displayNotification(notification);
    }, timeMs - this.clock.getTimeMs());
    this.scheduled.set(notification.id, { ...notification, timeMs, cancelTimer });
    this.notifyChange();
  }

  async cancelNotification(id: string) {
    this.scheduled.get(id)?.cancelTimer();
    this.scheduled.delete(id);
    this.notifyChange();
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  onResponse(listener: ResponseListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  listDeliveredChannels(): NotificationChannel[] {
    return this.delivered.map(({ channel }) => channel);
  }

  async emitResponse(notification: LocalNotification, action: NotificationResponse['action']) {
    const response = { notificationId: notification.id, data: notification.data, action };
    await Promise.all([...this.listeners].map((listener) => listener(response)));
  }

  private notifyChange() {
    this.revision.setState(this.revision.getState() + 1);
  }
}
