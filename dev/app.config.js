// Expo has no entry point option, so dev/ is a second Expo project that shares the root
// node_modules. It only serves JavaScript and therefore needs no native configuration; `slug` and
// `scheme` match the root project so that a development build opens it.
module.exports = {
  name: 'Evenday',
  slug: 'evenday',
  scheme: 'evenday',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
