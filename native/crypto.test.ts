import * as ExpoCrypto from 'expo-crypto';

import KeyStoreModule from '@/modules/key-store';

import { crypto } from './crypto';

jest.mock('@/modules/key-store', () => ({ derivePinHash: jest.fn() }));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn(async (bytes) => ({ bytes })) },
  AESSealedData: { fromParts: (...parts: unknown[]) => parts },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(async () => ({
    ciphertext: async ({ includeTag = false }) => new Uint8Array(includeTag ? 19 : 3),
  })),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
}));

const expoCrypto = jest.mocked(ExpoCrypto);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const SEALED_CHUNK = new Uint8Array(PLAINTEXT.length + 16);

function createInput(data: Uint8Array) {
  const key = new Uint8Array(32);
  return { key, nonce: new Uint8Array(12), associatedData: Uint8Array.of(9), data };
}

beforeEach(() => jest.clearAllMocks());

it('takes random bytes from getRandomValues', () => {
  expect(crypto.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

it('hashes the PIN natively', async () => {
  await crypto.derivePinHash('1234', Uint8Array.of(5), 100_000);

  expect(KeyStoreModule.derivePinHash).toHaveBeenCalledWith('1234', Uint8Array.of(5), 100_000);
});

it('encrypts with the given key, nonce and associated data', async () => {
  const input = createInput(PLAINTEXT);

  await crypto.encryptChunk(input);

  expect(expoCrypto.aesEncryptAsync).toHaveBeenCalledWith(
    PLAINTEXT,
    { bytes: input.key },
    { nonce: { bytes: input.nonce }, additionalData: input.associatedData },
  );
});

it('returns the ciphertext with its tag', async () => {
  expect(await crypto.encryptChunk(createInput(PLAINTEXT))).toEqual(SEALED_CHUNK);
});

it('imports a key once for all chunks of a file', async () => {
  const input = createInput(PLAINTEXT);

  await crypto.encryptChunk(input);
  await crypto.encryptChunk(input);

  expect(expoCrypto.AESEncryptionKey.import).toHaveBeenCalledTimes(1);
});

it('decrypts with the given key, nonce and associated data', async () => {
  const input = createInput(SEALED_CHUNK);

  await crypto.decryptChunk(input);

  expect(expoCrypto.aesDecryptAsync).toHaveBeenCalledWith(
    [input.nonce, SEALED_CHUNK, 16],
    { bytes: input.key },
    { additionalData: input.associatedData },
  );
});

it.each([0, 16])('returns the plaintext from a buffer with %i spare bytes', async (spareCount) => {
  const outputBuffer = Uint8Array.of(...PLAINTEXT, ...new Uint8Array(spareCount));
  expoCrypto.aesDecryptAsync.mockResolvedValueOnce(outputBuffer);

  expect(await crypto.decryptChunk(createInput(SEALED_CHUNK))).toEqual(PLAINTEXT);
});

it('returns null if authentication fails', async () => {
  expoCrypto.aesDecryptAsync.mockRejectedValueOnce(new Error('AES decryption failed'));

  expect(await crypto.decryptChunk(createInput(SEALED_CHUNK))).toBeNull();
});

it('refuses a chunk that is shorter than a tag without a native call', async () => {
  expect(await crypto.decryptChunk(createInput(new Uint8Array(15)))).toBeNull();
  expect(expoCrypto.aesDecryptAsync).not.toHaveBeenCalled();
});

it('rejects if the key cannot be imported, which is not damage to the chunk', async () => {
  expoCrypto.AESEncryptionKey.import.mockRejectedValueOnce(new Error('Invalid key'));

  await expect(crypto.decryptChunk(createInput(SEALED_CHUNK))).rejects.toThrow('Invalid key');
});
