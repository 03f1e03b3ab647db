const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const expoPreset = require('jest-expo/jest-preset');

// Results must not depend on the time zone of the host; tests set offsets through FakeClock.
process.env.TZ = 'UTC';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that are published as ES modules, Flow or JSX. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  '@gorhom',
  '@shopify/flash-list',
  '@kingstinct',
  'lucide-react-native',
  'd3-',
  'internmap',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Runs in plain Node and only strips types, which starts several times faster than Expo's preset. */
function createNodeProject(displayName, options) {
  return {
    ...commonOptions,
    displayName,
    testEnvironment: 'node',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    transform: {
      '\\.(m?js|ts)$': [
        'babel-jest',
        {
          babelrc: false,
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    ...options,
  };
}

function createPlatformProject(platform, { watchPlugins, ...preset }) {
  const [, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
  const transformer = [
    'babel-jest',
    { ...babelOptions, caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    ...preset,
    ...commonOptions,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/common.ts',
      '<rootDir>/test/setup/nativeModules.tsx',
      '<rootDir>/test/setup/screens.ts',
    ],
  };
}

module.exports = {
  // A worker that has loaded React Native several times holds more than 1 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/prebuild/'],
    }),
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
    // Asserts on ios/ and android/, so it runs only after `expo prebuild`.
    createNodeProject('prebuild', { testMatch: ['<rootDir>/test/prebuild/**/*.test.ts'] }),
  ],
};
