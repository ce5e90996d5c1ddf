// A browser has no keychain. Its storage is private to our origin, where the content policy allows no outside script.
import type { Secrets } from './types';

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`secret:${key}`),
  set: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret:${key}`),
};
