import { createRandomId } from '@/lib/common/createRandomId';
import type { KeyStore } from '@/lib/vault/vaultServices';

import { NodeCryptoProvider } from './NodeCryptoProvider';

const NONCE_BYTES = 12;
const crypto = new NodeCryptoProvider();
const associatedData = new Uint8Array();

/** Wraps with real AES-GCM, under a key in memory. `deleteKey` simulates a lost key. */
export class FakeKeyStore implements KeyStore {
  hardwareKey: { keyId: string; key: Uint8Array } | null = null;
  /** False makes every call reject, as a transient keystore error does. */
  isAvailable = true;
  unwrapCount = 0;

  async getKeyId() {
    this.requireAvailability();
    return this.hardwareKey?.keyId ?? null;
  }

  async wrapKey(dataKey: Uint8Array): Promise<{ keyId: string; wrappedKey: Uint8Array }> {
    this.requireAvailability();
    this.hardwareKey ??= { keyId: createRandomId(crypto), key: crypto.getRandomBytes(32) };
    const { keyId, key } = this.hardwareKey;
    const nonce = crypto.getRandomBytes(NONCE_BYTES);
    const ciphertext = await crypto.encryptChunk({ key, nonce, associatedData, data: dataKey });
    return { keyId, wrappedKey: Buffer.concat([nonce, ciphertext]) };
  }

  async unwrapKey(wrappedKey: Uint8Array) {
    this.requireAvailability();
    this.unwrapCount += 1;
    if (this.hardwareKey === null) return null;
    return crypto.decryptChunk({
      key: this.hardwareKey.key,
      nonce: wrappedKey.subarray(0, NONCE_BYTES),
      associatedData,
      data: wrappedKey.subarray(NONCE_BYTES),
    });
  }

  async deleteKey() {
    this.requireAvailability();
    this.hardwareKey = null;
  }

  private requireAvailability() {
    if (!this.isAvailable) throw new Error('The keystore is unavailable');
  }
}
