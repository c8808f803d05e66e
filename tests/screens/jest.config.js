const { join } = require('node:path');

const { watchPlugins, ...preset } = require('jest-expo/android/jest-preset');

module.exports = {
  ...preset,
  displayName: 'screens',
  rootDir: join(__dirname, '../..'),
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  resolver: '<rootDir>/tests/screens/support/resolver.js',
  // Without the preset's redirect of react-native-vector-icons.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@notifee|supercluster|kdbush)',
    ...preset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/screens/support/set-up.js'],
};
