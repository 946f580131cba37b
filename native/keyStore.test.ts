import KeyStoreModule from '@/modules/key-store';

import { keyStore } from './keyStore';

jest.mock('@/modules/key-store', () => ({
  createKey: jest.fn(),
  deleteKey: jest.fn(),
  getKeyId: jest.fn(),
  unwrapKey: jest.fn(),
  wrapKey: jest.fn(),
}));

const nativeModule = jest.mocked(KeyStoreModule);
const DATA_KEY = Uint8Array.of(1);
const WRAPPED_KEY = Uint8Array.of(2);

beforeEach(() => {
  let keyId: string | null = null;
  let keyCount = 0;
  nativeModule.getKeyId.mockImplementation(async () => keyId);
  nativeModule.createKey.mockImplementation(async () => {
    keyCount += 1;
    keyId = `key-${keyCount}`;
    return keyId;
  });
  nativeModule.deleteKey.mockImplementation(async () => {
    keyId = null;
  });
  nativeModule.wrapKey.mockResolvedValue(WRAPPED_KEY);
});

it('has no key before the first wrap', async () => {
  expect(await keyStore.getKeyId()).toBeNull();
});

it('creates the key at the first wrap', async () => {
  expect(await keyStore.wrapKey(DATA_KEY)).toEqual({ keyId: 'key-1', wrappedKey: WRAPPED_KEY });
});

it('creates one key for concurrent first wraps', async () => {
  const results = await Promise.all([keyStore.wrapKey(DATA_KEY), keyStore.wrapKey(DATA_KEY)]);

  expect(results.map(({ keyId }) => keyId)).toEqual(['key-1', 'key-1']);
});

it('does not replace the key after a transient error', async () => {
  await keyStore.wrapKey(DATA_KEY);
  nativeModule.getKeyId.mockRejectedValueOnce(new Error('Keystore is busy'));

  await expect(keyStore.wrapKey(DATA_KEY)).rejects.toThrow('Keystore is busy');

  expect(await keyStore.getKeyId()).toBe('key-1');
});

it('creates another key after a deletion', async () => {
  await keyStore.wrapKey(DATA_KEY);
  await keyStore.deleteKey();

  expect(await keyStore.wrapKey(DATA_KEY)).toMatchObject({ keyId: 'key-2' });
});

it.each([DATA_KEY, null])('returns the native result %p of unwrapKey', async (expectedResult) => {
  nativeModule.unwrapKey.mockResolvedValue(expectedResult);

  expect(await keyStore.unwrapKey(WRAPPED_KEY)).toBe(expectedResult);
});
