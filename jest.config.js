const omit = require('lodash/omit');

const { START_TIME, TIME_ZONE } = require('./test/support/test-time');

process.env.TZ = TIME_ZONE;

const SOURCE_PATTERN = '\\.[jt]sx?$';
const DEVICE_TESTS = '<rootDir>/test/lib/services/device/';

/** Packages that ship untranspiled code. Each entry matches the start of a package name. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  'expo',
  'fast-check',
  'gifted-charts-core',
  'immer',
  'pure-rand',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/set-up-random.ts'],
  fakeTimers: {
    now: START_TIME.getTime(),
    // With these faked, Testing Library's queries hang after a gesture, and axios reports no progress.
    doNotFake: ['queueMicrotask', 'nextTick'],
  },
};

/** Returns the preset's transforms with React Compiler enabled, as it is in the bundle. */
function createTransform(preset) {
  const [babelJest, options] = preset.transform[SOURCE_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    [`/node_modules/.+${SOURCE_PATTERN}`]: [babelJest, options],
    ...preset.transform,
    [SOURCE_PATTERN]: [babelJest, { ...options, caller }],
  };
}

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...omit(preset, 'watchPlugins', 'passWithNoTests'),
    ...sharedOptions,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx', `${DEVICE_TESTS}**/*.test.ts`],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: createTransform(preset),
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/SvgMock.tsx',
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/test/support/set-up-phone.ts',
    ],
  };
}

const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: [DEVICE_TESTS],
  fakeTimers: { ...sharedOptions.fakeTimers, enableGlobally: true },
  transform: require('jest-expo/ios/jest-preset').transform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  projects: [unitProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first test of a file also compiles the app when the transform cache is empty.
  testTimeout: 120_000,
  // On a busy machine a worker can need more than the default of 500 ms, which is reported as a leak.
  workerGracefulExitTimeout: 10_000,
};
