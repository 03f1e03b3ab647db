const { withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * react-native-ble-manager declares location for every Android version, although a scan needs it
 * only up to API level 30. These declarations add that limit when the manifests are merged.
 */
module.exports = function withLegacyLocationPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        (permission) => !LOCATION_PERMISSIONS.includes(permission.$['android:name']),
      ),
      ...LOCATION_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': '30' },
      })),
    ];
    return modConfig;
  });
};
