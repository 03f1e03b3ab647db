const BLUETOOTH_USAGE = 'Evenday uses Bluetooth to receive readings from your glucose sensor.';

/** Adds the native configuration for Bluetooth, notifications and background work. */
module.exports = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios.infoPlist,
      UIBackgroundModes: [...(config.ios.infoPlist.UIBackgroundModes ?? []), 'bluetooth-central'],
    },
    entitlements: {
      ...config.ios.entitlements,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    ...config.android,
    permissions: [...config.android.permissions, 'android.permission.POST_NOTIFICATIONS'],
  },
  plugins: [
    ...config.plugins,
    [
      'react-native-ble-manager',
      { neverForLocation: true, bluetoothAlwaysPermission: BLUETOOTH_USAGE },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['connectedDevice'] },
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    'expo-background-task',
    './config/withLegacyLocationPermission',
    './config/withLoopbackCleartext',
  ],
});
