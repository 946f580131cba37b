import { FakeKeyValueStorage } from '@/test/fakes/FakeKeyValueStorage';

import { readSettings, SETTINGS_KEY, writeSettings, type Settings } from './settingsRecord';

const CUSTOM_SETTINGS: Settings = {
  sessionTimeoutSec: 900,
  searchEngine: 'qwant',
  theme: 'dark',
  language: 'sw',
  allowAutofill: true,
  biometricEnabled: true,
  onboarded: true,
};

function readStoredValue(value: object) {
  const storage = new FakeKeyValueStorage();
  storage.items.set(SETTINGS_KEY, JSON.stringify(value));
  return readSettings(storage);
}

it('stores the settings with format version 1', async () => {
  const storage = new FakeKeyValueStorage();
  await writeSettings(storage, CUSTOM_SETTINGS);
  expect(JSON.parse(storage.items.get(SETTINGS_KEY) ?? '')).toEqual({
    version: 1,
    ...CUSTOM_SETTINGS,
  });
});

it.each([
  ['sessionTimeoutSec', 86_400, 60],
  ['sessionTimeoutSec', '900', 60],
  ['sessionTimeoutSec', undefined, 60],
  ['searchEngine', 'constructor', 'duckduckgo'],
  ['theme', 'sepia', 'system'],
  ['language', 'tlh', null],
  ['allowAutofill', 'true', false],
  ['biometricEnabled', 1, false],
])(
  'replaces %s %j with %j and keeps the other settings',
  async (name, storedValue, expectedValue) => {
    expect(await readStoredValue({ ...CUSTOM_SETTINGS, [name]: storedValue })).toEqual({
      ...CUSTOM_SETTINGS,
      [name]: expectedValue,
    });
  },
);

it('ignores an unknown setting', async () => {
  expect(await readStoredValue({ ...CUSTOM_SETTINGS, isLocked: false })).toEqual(CUSTOM_SETTINGS);
});
