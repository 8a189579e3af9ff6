import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '..';

/** Background location sends positions while an iPhone is locked, so the token must be readable then. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
