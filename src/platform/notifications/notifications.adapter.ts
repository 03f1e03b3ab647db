import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import { ALERT_KINDS, ALERT_LABELS, type AlertKind, SNOOZE_MINUTES } from '@/domain/alerts';
import { formatDuration } from '@/domain/formatter';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { CoreAdapters } from '../adapters';
import { ReplayEmitter } from '../replayEmitter';
import { NOTIFICATION_ICON } from './notificationIcon';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from './notifications';

const SNOOZE_ACTION_ID = 'snooze';

// Android fixes a channel's importance and sound when the channel is created.
const URGENCY_SETTINGS = {
  timeSensitive: { importance: AndroidImportance.HIGH, sound: 'default' },
  active: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  passive: { importance: AndroidImportance.LOW, sound: undefined },
} as const;

/** `urgency` is the iOS interruption level. */
const CHANNELS: Record<
  NotificationChannel,
  { name: string; urgency: keyof typeof URGENCY_SETTINGS }
> = {
  urgentLow: { name: ALERT_LABELS.urgentLow, urgency: 'timeSensitive' },
  low: { name: ALERT_LABELS.low, urgency: 'timeSensitive' },
  high: { name: ALERT_LABELS.high, urgency: 'timeSensitive' },
  noReadings: { name: ALERT_LABELS.noReadings, urgency: 'timeSensitive' },
  recheck: { name: 'Recheck after a low', urgency: 'timeSensitive' },
  reminder: { name: 'Reminders', urgency: 'active' },
  status: { name: 'Status', urgency: 'passive' },
};

const CHANNEL_IDS = Object.keys(CHANNELS) as NotificationChannel[];

function buildAndroidChannel(id: NotificationChannel): AndroidChannel {
  const { name, urgency } = CHANNELS[id];
  const { importance, sound } = URGENCY_SETTINGS[urgency];
  return { id, name, importance, vibration: sound !== undefined, ...(sound && { sound }) };
}

function getSnoozeTitle(kind: AlertKind): string {
  return `Snooze ${formatDuration(SNOOZE_MINUTES[kind][0] * MINUTE_MS)}`;
}

function buildNativeNotification(notification: LocalNotification): Notification {
  const { id, channel, title, body, data, isSnoozable } = notification;
  const { urgency } = CHANNELS[channel];
  const { sound } = URGENCY_SETTINGS[urgency];
  const snoozeKind = isSnoozable ? ALERT_KINDS.find((kind) => kind === channel) : undefined;
  return {
    id,
    title,
    body,
    data,
    ios: {
      interruptionLevel: urgency,
      ...(sound && { sound }),
      ...(snoozeKind && { categoryId: snoozeKind }),
    },
    android: {
      channelId: channel,
      smallIcon: NOTIFICATION_ICON,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Do Not Disturb lets the alarm category through unless the user has blocked alarms too.
      ...(urgency === 'timeSensitive' && {
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
      }),
      ...(snoozeKind && {
        actions: [{ title: getSnoozeTitle(snoozeKind), pressAction: { id: SNOOZE_ACTION_ID } }],
      }),
    },
  };
}

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function toResponse(notification: Notification, actionId?: string): NotificationResponse {
  const dataEntries = Object.entries(notification.data ?? {});
  return {
    notificationId: notification.id ?? '',
    data: Object.fromEntries(dataEntries.map(([key, value]) => [key, String(value)])),
    action: actionId === SNOOZE_ACTION_ID ? 'snooze' : 'open',
  };
}

class NotifyKitNotifications implements Notifications {
  private readonly responses: ReplayEmitter<NotificationResponse>;

  /** Registers the library's single background handler, so create one instance per process. */
  constructor(private readonly core: CoreAdapters) {
    this.responses = new ReplayEmitter(core);
    notifee.onForegroundEvent((event) => void this.handleEvent(event));
    notifee.onBackgroundEvent((event) => this.handleEvent(event));
    Promise.all([
      notifee.createChannels(CHANNEL_IDS.map(buildAndroidChannel)),
      notifee.setNotificationCategories(
        ALERT_KINDS.map((kind) => ({
          id: kind,
          actions: [{ id: SNOOZE_ACTION_ID, title: getSnoozeTitle(kind) }],
        })),
      ),
      this.emitLaunchResponse(),
    ]).catch((error: unknown) => core.logError('set up notifications', error));
  }

  async getPermission() {
    return toPermission(await notifee.getNotificationSettings());
  }

  async requestPermission() {
    return toPermission(
      await notifee.requestPermission({ alert: true, sound: true, badge: false }),
    );
  }

  openSystemSettings() {
    // The library's method does nothing on iOS.
    return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
  }

  async listBlockedChannels() {
    const blockedFlags = await Promise.all(CHANNEL_IDS.map((id) => notifee.isChannelBlocked(id)));
    return CHANNEL_IDS.filter((_id, index) => blockedFlags[index]);
  }

  async canScheduleExactAlarms() {
    if (Platform.OS === 'ios') return true;
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  openExactAlarmSettings() {
    return notifee.openAlarmPermissionSettings();
  }

  async displayNotification(notification: LocalNotification) {
    // Android drops a notification whose channel is missing, as after a failed set-up.
    await notifee.createChannel(buildAndroidChannel(notification.channel));
    await notifee.displayNotification(buildNativeNotification(notification));
    // Android resolves a blocked notification without an error.
    const [permission, isChannelBlocked] = await Promise.all([
      this.getPermission(),
      notifee.isChannelBlocked(notification.channel),
    ]);
    return permission === 'granted' && !isChannelBlocked ? 'delivered' : 'blocked';
  }

  async scheduleNotification(notification: LocalNotification, timeMs: number) {
    // The library rejects a timestamp that is not in the future.
    const timestamp = Math.max(timeMs, this.core.clock.getTimeMs() + 2 * SECOND_MS);
    await notifee.createTriggerNotification(buildNativeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Without the exact-alarm permission, the library falls back to an inexact alarm.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
    await notifee.cancelDisplayedNotification(notification.id);
  }

  cancelNotification(id: string) {
    return notifee.cancelNotification(id);
  }

  listScheduledIds() {
    return notifee.getTriggerNotificationIds();
  }

  onResponse(listener: (response: NotificationResponse) => void | Promise<void>) {
    return this.responses.subscribe(listener);
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    const isResponse = type === EventType.PRESS || type === EventType.ACTION_PRESS;
    if (!isResponse || !detail.notification) return;
    await this.emitResponse(toResponse(detail.notification, detail.pressAction?.id));
  }

  private async emitLaunchResponse(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    // Despite its type, `pressAction` is absent when Android reads the notification from an intent.
    if (launch) await this.emitResponse(toResponse(launch.notification, launch.pressAction?.id));
  }

  /** The response that launches the app can arrive both as an event and as the initial one. */
  private async emitResponse(response: NotificationResponse): Promise<void> {
    const isRepeat = this.responses.hasRecentEvent(
      ({ notificationId, action }) =>
        notificationId === response.notificationId && action === response.action,
    );
    if (!isRepeat) await this.responses.emitEvent(response);
  }
}

export function createNativeNotifications(core: CoreAdapters): Notifications {
  return new NotifyKitNotifications(core);
}
