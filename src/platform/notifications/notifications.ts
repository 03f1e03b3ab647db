import type { AlertKind } from '@/domain/alerts';
import type { Unsubscribe } from '@/domain/state';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `reminder` is an ordinary notification and `status` is silent; the rest are time-sensitive. */
export type NotificationChannel = AlertKind | 'recheck' | 'reminder' | 'status';

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data: Record<string, string>;
  /** Adds a Snooze action. Has an effect only on the channel of an `AlertKind`. */
  isSnoozable?: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  data: Record<string, string>;
  action: 'open' | 'snooze';
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** The channels that the user turned off one by one, which only Android allows. */
  listBlockedChannels(): Promise<NotificationChannel[]>;
  /** False when Android may deliver a scheduled notification late, as it does by default from 14. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<'delivered' | 'blocked'>;
  /** The system delivers it at `timeMs`, even if the app has been terminated. */
  scheduleNotification(notification: LocalNotification, timeMs: number): Promise<void>;
  /** Removes the displayed and the scheduled notification with `id`. */
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Every listener receives every response, including the one that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void | Promise<void>): Unsubscribe;
}
