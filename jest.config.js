const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages resolve to ES modules on React Native, so Babel has to transform them too.
const esModulePackages = [
  '@reduxjs',
  'immer',
  'react-redux',
  '@bam.tech',
  'd3-',
  'react-error-boundary',
  '@notifee',
  '@sentry',
];
const [ignoredPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    ignoredPackagesPattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  // The first test of a file also waits for Babel to transform React Native's lazy imports.
  testTimeout: 60_000,
};
