import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { lockStorage } from './lockStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('writes an entry that needs no prompt and cannot move to another device', async () => {
  await lockStorage.setItem('lockState', '{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('lockState', '{}', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

it('rejects if the store cannot be read, so a failure is not taken for a missing PIN', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('I/O error.'));

  await expect(lockStorage.getItem('lockState')).rejects.toThrow('I/O error.');
});

it('deletes an entry', async () => {
  await lockStorage.removeItem('lockState');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('lockState', expect.anything());
});

// The iOS Keychain reports a failed write itself.
if (Platform.OS === 'android') {
  describe('on a full disk', () => {
    const valuesInMemory = new Map<string, string>();

    beforeEach(() => {
      valuesInMemory.clear();
      const { deleteItemAsync, getItemAsync, setItemAsync } = jest.mocked(SecureStore);
      getItemAsync.mockImplementation(async (key) => valuesInMemory.get(key) ?? null);
      setItemAsync.mockImplementation(async (key, value) => void valuesInMemory.set(key, value));
      deleteItemAsync.mockImplementation(async (key) => {
        valuesInMemory.delete(key);
        throw new Error('Could not delete the item from SecureStore');
      });
    });

    it('rejects a first write and keeps no value', async () => {
      await expect(lockStorage.setItem('lockState', 'new')).rejects.toThrow();

      expect(await lockStorage.getItem('lockState')).toBeNull();
    });

    it('rejects an update and keeps the previous value', async () => {
      valuesInMemory.set('lockState', 'previous');

      await expect(lockStorage.setItem('lockState', 'new')).rejects.toThrow();

      expect(await lockStorage.getItem('lockState')).toBe('previous');
    });
  });
}
