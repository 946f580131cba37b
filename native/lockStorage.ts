import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/lib/services';

/** Keeps an entry from moving to another device. The Keychain fixes this at the first write. */
export const DEVICE_ONLY_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const lockStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, DEVICE_ONLY_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, DEVICE_ONLY_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, DEVICE_ONLY_OPTIONS),
};
