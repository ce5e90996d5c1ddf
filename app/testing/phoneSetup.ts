// Stand-ins for the native modules that every screen's Jest test needs. The phone is offline throughout.
/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists mock factories above imports. */
import axios, { AxiosError } from 'axios';
import 'react-native-gesture-handler/jestSetup';

axios.defaults.adapter = (config) =>
  Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK, config));

// React Navigation's stack reads this once, and React Native warns of it in every test file.
const { warn } = console;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) warn(...parts);
};

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: false },
  ],
}));
jest.mock('expo-secure-store', () => {
  const saved = new Map();
  return {
    getItemAsync: async (key) => saved.get(key) ?? null,
    setItemAsync: async (key, value) => void saved.set(key, value),
    deleteItemAsync: async (key) => void saved.delete(key),
  };
});
jest.mock('expo-video', () => require('./expoVideo'));
// A phone without sensors, where location has not been asked for yet.
jest.mock('expo-sensors', () => {
  const absent = { isAvailableAsync: async () => false };
  return { Accelerometer: absent, Magnetometer: absent };
});
jest.mock('expo-location', () => {
  const unasked = async () => ({ status: 'undetermined', granted: false, canAskAgain: true });
  return { Accuracy: {}, getForegroundPermissionsAsync: unasked, requestForegroundPermissionsAsync: unasked };
});
