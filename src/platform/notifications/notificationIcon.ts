/** The Android drawable that config/sensors.js generates from assets/notification-icon.png. */
export const NOTIFICATION_ICON = 'notification_icon';
