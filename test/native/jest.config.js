const { resolve } = require('node:path');

/** Packages that Metro transforms, and that Jest therefore cannot load as published. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@shopify',
  'standard-navigation',
  'lucide-react-native',
  'nanoevents',
];

const SCHEDULING_FUNCTIONS = [
  'nextTick',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  ...['Timeout', 'Interval', 'Immediate'].flatMap((name) => [`set${name}`, `clear${name}`]),
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    // With one id, both platforms share a directory of compiled files.
    id: 'native',
    transform: { '\\.m?[jt]sx?$': '<rootDir>/test/native/support/transformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironment: '<rootDir>/test/native/support/environment.js',
    // renderRouter enables fake timers, but requests to the server take real time.
    fakeTimers: { doNotFake: SCHEDULING_FUNCTIONS, advanceTimers: true },
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/native/support/nativeModules.ts',
      '<rootDir>/test/native/support/setup.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './support/startServer.js',
  globalTeardown: './support/stopServer.js',
  // With an empty cache, two workers would compile the same files at the same time.
  maxWorkers: 1,
  testTimeout: 120_000,
};
