import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { CryptoProvider } from '@/lib/services';
import KeyStoreModule from '@/modules/key-store';

const TAG_BYTE_COUNT = 16;

const importedKeys = new WeakMap<Uint8Array, AESEncryptionKey>();

async function importKey(keyBytes: Uint8Array): Promise<AESEncryptionKey> {
  const key = importedKeys.get(keyBytes) ?? (await AESEncryptionKey.import(keyBytes));
  importedKeys.set(keyBytes, key);
  return key;
}

export const crypto: CryptoProvider = {
  // expo-crypto's getRandomBytes falls back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  derivePinHash: (pin, salt, iterationCount) =>
    KeyStoreModule.derivePinHash(pin, salt, iterationCount),

  async encryptChunk({ key, nonce, associatedData, data }) {
    const sealedData = await aesEncryptAsync(data, await importKey(key), {
      nonce: { bytes: nonce },
      additionalData: associatedData,
    });
    return sealedData.ciphertext({ includeTag: true });
  },

  async decryptChunk({ key, nonce, associatedData, data }) {
    if (data.length < TAG_BYTE_COUNT) return null;
    const importedKey = await importKey(key);
    const sealedData = AESSealedData.fromParts(nonce, data, TAG_BYTE_COUNT);
    try {
      const plaintext = await aesDecryptAsync(sealedData, importedKey, {
        additionalData: associatedData,
      });
      // expo-crypto returns the cipher's whole output buffer, which older Android versions
      // allocate with room for the tag.
      return plaintext.subarray(0, data.length - TAG_BYTE_COUNT);
    } catch {
      // A wrong tag has no error code of its own, and the other inputs were accepted above.
      return null;
    }
  },
};
