// The iOS keychain and the Android keystore.
import * as SecureStore from 'expo-secure-store';

import type { Secrets } from './types';

// Background work runs while the phone is locked, and a backup must not carry a token to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
