const { availableParallelism } = require('node:os');

// Each worker has its own server, which needs CPU time and PostgreSQL connections.
const MAX_WORKER_COUNT = 4;

// The acceptance checks, the upgrade, and the tests of code that reads Platform.OS.
const PLATFORM_TESTS = [
  '<rootDir>/test/{acceptance,adapters,upgrade}/*.test.js',
  '<rootDir>/test/flows/{browser,cpd,sheets}.test.js',
];
const ALL_TESTS = ['<rootDir>/**/*.test.js'];

// These builds have no JSX or types, and Jest runs their worklets as plain functions.
const COMPILED_LIBRARY_PATTERN =
  '/node_modules/(@react-navigation/.+|react-native-(gesture-handler|reanimated|screens))/lib/.+\\.js$';
const COMMONJS_TRANSFORMER = [
  'babel-jest',
  {
    configFile: false,
    comments: false,
    inputSourceMap: false,
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  },
];

// Reading a global is slow in Jest's vm context. No test replaces one of these.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Object',
  'Set',
  'String',
  'Symbol',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dist|dev/dist)/'],
    moduleNameMapper: {
      // The preset's fetch is a stub, so requests go through axios's Node build.
      '^axios$': require.resolve('axios'),
      // Metro resolves this to src/. Jest would load lib/, whose callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { [COMPILED_LIBRARY_PATTERN]: COMMONJS_TRANSFORMER },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: [
      '@testing-library/react-native/dont-cleanup-after-each',
      'react-native-gesture-handler/jestSetup',
      './test/support/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['./test/support/failOnConsole.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios', ALL_TESTS), createProject('android', PLATFORM_TESTS)],
  globalSetup: './test/support/globalSetup.js',
  globalTeardown: './test/support/globalTeardown.js',
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testSequencer: './test/support/sequencer.js',
  testTimeout: 180_000,
};
