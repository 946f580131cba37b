import { createStore, del, get, update } from 'idb-keyval';

import { createRandomId } from '@/lib/common/createRandomId';
import type { KeyStore } from '@/lib/vault/vaultServices';

import { webCrypto } from './webCrypto';

const KEY_ALIAS = 'vaultKey';
const NONCE_BYTE_COUNT = 12;

interface StoredKey {
  keyId: string;
  key: CryptoKey;
}

// IndexedDB stores a CryptoKey without making it extractable.
const keyDatabase = createStore('keyStore', 'keys');

async function getOrCreateKey(): Promise<StoredKey> {
  let storedKey: StoredKey = {
    keyId: createRandomId(webCrypto),
    key: await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]),
  };
  // One transaction, so two first downloads cannot each store a key.
  await update<StoredKey>(
    KEY_ALIAS,
    (existingKey) => {
      storedKey = existingKey ?? storedKey;
      return storedKey;
    },
    keyDatabase,
  );
  return storedKey;
}

export const keyStore: KeyStore = {
  async getKeyId() {
    return (await get<StoredKey>(KEY_ALIAS, keyDatabase))?.keyId ?? null;
  },

  async wrapKey(dataKey) {
    const { keyId, key } = await getOrCreateKey();
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, dataKey.slice());
    return { keyId, wrappedKey: Uint8Array.of(...iv, ...new Uint8Array(ciphertext)) };
  },

  async unwrapKey(wrappedKey) {
    const storedKey = await get<StoredKey>(KEY_ALIAS, keyDatabase);
    if (!storedKey) return null;
    const iv = wrappedKey.slice(0, NONCE_BYTE_COUNT);
    return crypto.subtle
      .decrypt({ name: 'AES-GCM', iv }, storedKey.key, wrappedKey.slice(NONCE_BYTE_COUNT))
      .then((dataKey) => new Uint8Array(dataKey))
      .catch(() => null);
  },

  deleteKey: () => del(KEY_ALIAS, keyDatabase),
};
