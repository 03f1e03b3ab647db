import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import { NOTIFICATION_ICON } from './notificationIcon';

const SERVICE_ID = 'sensor-connection';

/** Keeps the Android process, and with it the Bluetooth connection, alive in the background. */
export interface ForegroundService {
  /** Requires the Bluetooth permission. Android 12 and later reject a start from the background. */
  startService(sensorName: string): Promise<void>;
  stopService(): Promise<void>;
}

/** Null on iOS, where the `bluetooth-central` background mode does this job. */
export function createForegroundService(): ForegroundService | null {
  if (Platform.OS !== 'android') return null;
  // The service runs until `stopForegroundService`; the work is done by Bluetooth event handlers.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  return {
    async startService(sensorName) {
      const channelId = await notifee.createChannel({
        id: SERVICE_ID,
        name: 'Sensor connection',
        importance: AndroidImportance.LOW,
        vibration: false,
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title: `Listening for ${sensorName}`,
        body: 'Evenday keeps running so that it can alert you.',
        android: {
          channelId,
          smallIcon: NOTIFICATION_ICON,
          ongoing: true,
          onlyAlertOnce: true,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
        },
      });
    },
    stopService: () => notifee.stopForegroundService(),
  };
}
