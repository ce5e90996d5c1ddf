// Draws the Android and iOS component trees (*.test.tsx) against stand-ins for the phone.
const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
  'adhan',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['<rootDir>/testing/phoneSetup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`, '/@react-native/babel-preset/'],
});

module.exports = { maxWorkers: 2, testTimeout: 180_000, projects: ['android', 'ios'].map(project) };
