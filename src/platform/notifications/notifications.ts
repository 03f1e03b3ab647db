import type { Unsubscribe } from '@/domain/state';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Every channel except `reminder` is time-sensitive. */
export type NotificationChannel = 'urgentLow' | 'low' | 'high' | 'noReadings' | 'reminder';

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data: Record<string, string>;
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
  displayNotification(notification: LocalNotification): Promise<void>;
  /** The system delivers it at `timeMs`, even if the app has been terminated. */
  scheduleNotification(notification: LocalNotification, timeMs: number): Promise<void>;
  /** Removes the displayed and the scheduled notification with `id`. */
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Every listener receives every response, including the one that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void | Promise<void>): Unsubscribe;
}
