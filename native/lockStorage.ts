import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/lib/services';

/** Keeps an entry from moving to another device. The Keychain fixes this at the first write. */
export const DEVICE_ONLY_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

const UNUSED_KEY = 'commitCheck';

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, DEVICE_ONLY_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, DEVICE_ONLY_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, DEVICE_ONLY_OPTIONS),
};

/**
 * On Android, expo-secure-store reports a write that reached memory but not the disk as a success,
 * so a restart would lower failedAttempts. A deletion commits the same file, and can reject.
 */
async function commitItem(key: string, value: string): Promise<void> {
  const previousValue = await secureStorage.getItem(key);
  await secureStorage.setItem(key, value);
  try {
    await secureStorage.removeItem(UNUSED_KEY);
  } catch (error) {
    // Reads would return the rejected value from memory, and the next commit would store it.
    if (previousValue === null) await secureStorage.removeItem(key);
    else await secureStorage.setItem(key, previousValue);
    throw error;
  }
}

export const lockStorage: KeyValueStorage =
  Platform.OS === 'android' ? { ...secureStorage, setItem: commitItem } : secureStorage;
