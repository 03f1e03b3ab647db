/** Adds the native configuration for the Live Activity, the watch and the app lock. */
module.exports = (config) => ({
  ...config,
  // Signs the app, the Live Activity extension and both watch targets.
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  android: {
    ...config.android,
    // expo-screen-capture declares it to detect screenshots, which this app does not do.
    blockedPermissions: [
      ...config.android.blockedPermissions,
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    ...config.plugins,
    [
      'expo-local-authentication',
      { faceIDPermission: 'Evenday uses Face ID to unlock your diary.' },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.activity`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
      },
    ],
    '@bacons/apple-targets',
  ],
});
