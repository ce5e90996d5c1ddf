// The phone's locator against a stand-in for expo-location.
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { locator } from './locator';
import { LOCATE_TIMEOUT_MS } from './types';

const phone = vi.hoisted(() => ({ granted: false, prompts: 0, indoors: false, hasLastFix: false }));

vi.mock('react-native', () => ({}));
vi.mock('expo-localization', () => ({}));
vi.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: phone.granted }),
  requestForegroundPermissionsAsync: async () =>
    Object.assign(phone, { granted: true, prompts: phone.prompts + 1 }),
  getCurrentPositionAsync: () =>
    new Promise((resolve) => phone.indoors || resolve({ coords: { latitude: 1, longitude: 2 } })),
  getLastKnownPositionAsync: async () =>
    phone.hasLastFix ? { coords: { latitude: 3, longitude: 4 } } : null,
}));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('it prompts only when told to ask', async () => {
  Object.assign(phone, { granted: false, prompts: 0, indoors: false });
  expect([await locator.locate({ ask: false }), phone.prompts]).toEqual(['refused', 0]);
  expect([await locator.locate({ ask: true }), phone.prompts]).toEqual([{ lat: 1, lng: 2 }, 1]);
});

test.each([
  [true, { lat: 3, lng: 4 }],
  [false, 'unavailable'],
])('a fix that never comes ends in a recent one (%s) or in %j', async (hasLastFix, expected) => {
  Object.assign(phone, { granted: true, indoors: true, hasLastFix });
  const search = locator.locate({ ask: false });
  await vi.advanceTimersByTimeAsync(LOCATE_TIMEOUT_MS);
  expect(await search).toEqual(expected);
});
