/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'EvendayWatchWidget',
  displayName: config.name,
  // An extension's identifier must extend that of the app that embeds it.
  bundleIdentifier: '.watch.widget',
  deploymentTarget: '10.0',
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
