const applyHealthConfig = require('./config/health');
const applyLiveStatusConfig = require('./config/liveStatus');
const applySensorsConfig = require('./config/sensors');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.evenday.diary';

/** @type {import('expo/config').ExpoConfig} */
const baseConfig = {
  name: 'Evenday',
  slug: 'evenday',
  scheme: 'evenday',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    infoPlist: {},
    entitlements: {},
  },
  android: {
    package: APPLICATION_ID,
    // The diary's key stays in the Keystore, so a system backup of its file could never be opened.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0A72DB',
    },
    permissions: [],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './config/withoutPushEntitlement',
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F5F5',
        dark: { backgroundColor: '#060607' },
      },
    ],
    'expo-secure-store',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

module.exports = [applySensorsConfig, applyHealthConfig, applyLiveStatusConfig].reduce(
  (config, applyConfig) => applyConfig(config),
  baseConfig,
);
