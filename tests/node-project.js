const { join } = require('node:path');

/** A Jest project that runs one folder's tests against the source, with no React Native preset. */
module.exports = (name) => ({
  displayName: name,
  rootDir: join(__dirname, '..'),
  testMatch: [`<rootDir>/tests/${name}/**/*.test.js`],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }] },
  transformIgnorePatterns: ['/node_modules/(?!supercluster|kdbush|expo/virtual)'],
});
