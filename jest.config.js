const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const transform = { '\\.mjs$': 'babel-jest' };

// These packages ship ES modules only, or resolve to them under React Native's export conditions.
const ES_MODULE_PACKAGES = [
  'd3-[a-z]+',
  'internmap',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  '@?firebase/',
];

const createIgnorePatterns = (packages) => [
  `/node_modules/(?!(${packages.join('|')}))`,
];

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  transform: { ...transform, '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

const nativeProject = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
  transform,
  transformIgnorePatterns: createIgnorePatterns([
    ...ES_MODULE_PACKAGES,
    ...REACT_NATIVE_PACKAGES,
  ]),
};

// Jest runs each hook once, however many projects list it.
const emulatorHooks = {
  globalSetup: '<rootDir>/dev/testing/jestGlobalSetup.js',
  globalTeardown: '<rootDir>/dev/testing/jestGlobalTeardown.js',
};

module.exports = {
  // Long enough for a busy machine, and for the emulator to start a function's process.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{unit,integration}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/__tests__/{rules,emulator}/**/*.test.ts'],
      ...emulatorHooks,
      setupFiles: ['<rootDir>/__tests__/helpers/emulatorSetup.ts'],
    },
    {
      ...nativeProject,
      displayName: 'native',
      testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
    },
    {
      ...nativeProject,
      ...emulatorHooks,
      displayName: 'boot',
      testMatch: ['<rootDir>/__tests__/boot/*.test.ts'],
    },
  ],
};
