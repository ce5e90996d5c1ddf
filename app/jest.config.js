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
  transform: {
    '\\.[jt]sx?$': [
      '<rootDir>/testing/transformer.js',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`, '/@react-native/babel-preset/'],
});

// One process, so that the second phone reuses what Babel did for the first.
// On a new machine the first test waits minutes for Babel.
module.exports = { maxWorkers: 1, testTimeout: 600_000, projects: ['android', 'ios'].map(project) };
