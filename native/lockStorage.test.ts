import * as SecureStore from 'expo-secure-store';

import { lockStorage } from './lockStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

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
