import type { ChunkCipherInput, CryptoProvider } from '@/lib/services';

const PIN_HASH_BIT_COUNT = 256;

async function runCipher(operation: 'encrypt' | 'decrypt', input: ChunkCipherInput) {
  const key = await crypto.subtle.importKey('raw', input.key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = {
    name: 'AES-GCM',
    iv: input.nonce.slice(),
    additionalData: input.associatedData.slice(),
  };
  return new Uint8Array(await crypto.subtle[operation](algorithm, key, input.data.slice()));
}

export const webCrypto: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async derivePinHash(pin, salt, iterations) {
    const pinBytes = new TextEncoder().encode(pin);
    const key = await crypto.subtle.importKey('raw', pinBytes, 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, PIN_HASH_BIT_COUNT));
  },

  encryptChunk: (input) => runCipher('encrypt', input),
  decryptChunk: (input) => runCipher('decrypt', input).catch(() => null),
};
