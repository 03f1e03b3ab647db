import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from 'react-native-notify-kit';

import type { GlucoseRange } from '@/domain/glucose';
import { getActivityEndMs, isSnapshotStale, type SnapshotGlucose } from '@/domain/snapshot';

import type { Clock } from '../clock/clock';
import { NOTIFICATION_ICON } from '../notifications/notificationIcon';
import type { LiveActivity, StartActivityResult } from './liveActivity';

const CHANNEL_ID = 'live-status';
const VALUE_ID = 'live-status';
const STALE_ID = 'live-status-stale';

/** The light theme's chart colours. Android adjusts their contrast to the notification shade. */
export const NOTIFICATION_COLORS: Record<GlucoseRange, string> = {
  veryLow: '#B4123C',
  low: '#F0524F',
  inRange: '#17A865',
  high: '#E5A100',
  veryHigh: '#EE6C1A',
};
const STALE_COLOR = '#65656E';

function buildAndroidOptions(glucose: SnapshotGlucose): NotificationAndroid {
  return {
    channelId: CHANNEL_ID,
    smallIcon: NOTIFICATION_ICON,
    category: AndroidCategory.STATUS,
    visibility: AndroidVisibility.PUBLIC,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    // The watch has its own tile and complication.
    localOnly: true,
    timestamp: glucose.readingTimeMs,
    showTimestamp: true,
    showChronometer: true,
    pressAction: { id: 'default' },
  };
}

function buildValueNotification(glucose: SnapshotGlucose, nowMs: number): Notification {
  return {
    id: VALUE_ID,
    title: `${glucose.valueText} ${glucose.unitText} ${glucose.arrow}`.trim(),
    body: `${glucose.rangeText} · ${glucose.readingTimeText}`,
    android: {
      ...buildAndroidOptions(glucose),
      color: NOTIFICATION_COLORS[glucose.range],
      timeoutAfter: glucose.staleTimeMs - nowMs,
    },
  };
}

function buildStaleNotification(glucose: SnapshotGlucose, displayTimeMs: number): Notification {
  return {
    id: STALE_ID,
    title: 'No recent reading',
    body: `No reading since ${glucose.readingTimeText}`,
    android: {
      ...buildAndroidOptions(glucose),
      color: STALE_COLOR,
      // The library rejects a timeout that is not positive.
      timeoutAfter: Math.max(1, getActivityEndMs(glucose) - displayTimeMs),
    },
  };
}

/**
 * Android cannot restyle a posted notification, so there are two. The system removes the one with
 * the value at the stale time, and an alarm posts the one without, which the system removes 30
 * minutes after the reading. A late alarm therefore never leaves an old value on the screen.
 */
export class OngoingNotification implements LiveActivity {
  constructor(private readonly clock: Clock) {}

  async isRunning(): Promise<boolean> {
    const notifications = await notifee.getDisplayedNotifications();
    return notifications.some(({ id }) => id === VALUE_ID || id === STALE_ID);
  }

  async startActivity(glucose: SnapshotGlucose): Promise<StartActivityResult> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Glucose on the lock screen',
      // Android hides channels of lower importance from the lock screen by default. A channel
      // without `sound` is silent.
      importance: AndroidImportance.DEFAULT,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      lights: false,
      badge: false,
    });
    if (!(await this.hasPermission()) || (await notifee.isChannelBlocked(CHANNEL_ID))) {
      return 'blocked';
    }
    await this.updateActivity(glucose);
    return 'started';
  }

  async updateActivity(glucose: SnapshotGlucose): Promise<void> {
    await notifee.cancelNotification(STALE_ID);
    const nowMs = this.clock.getTimeMs();
    if (isSnapshotStale(glucose, nowMs)) {
      await notifee.cancelNotification(VALUE_ID);
      await notifee.displayNotification(buildStaleNotification(glucose, nowMs));
      return;
    }
    await notifee.displayNotification(buildValueNotification(glucose, nowMs));
    await notifee.createTriggerNotification(buildStaleNotification(glucose, glucose.staleTimeMs), {
      type: TriggerType.TIMESTAMP,
      timestamp: glucose.staleTimeMs,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  async endActivity(): Promise<void> {
    await Promise.all([notifee.cancelNotification(VALUE_ID), notifee.cancelNotification(STALE_ID)]);
  }

  async openSystemSettings(): Promise<void> {
    await notifee.openNotificationSettings((await this.hasPermission()) ? CHANNEL_ID : undefined);
  }

  private async hasPermission(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }
}
