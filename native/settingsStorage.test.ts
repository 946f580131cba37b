import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsStorage } from './settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('keeps settings in async-storage, which an uninstall deletes', async () => {
  await settingsStorage.setItem('settings', '{}');

  expect(await AsyncStorage.getItem('settings')).toBe('{}');
});
