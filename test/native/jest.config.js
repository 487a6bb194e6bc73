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
  const babelOptions = {
    presets: [require.resolve('expo/internal/babel-preset')],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': [
        'babel-jest',
        { ...babelOptions, caller: { ...babelOptions.caller, isNodeModule: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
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
  maxWorkers: 2,
  testTimeout: 120_000,
};
