import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import type { ChunkCipherInput, CryptoProvider } from '@/lib/services';

const TAG_BYTE_COUNT = 16;

/** Real PBKDF2 and AES-GCM. */
export class NodeCryptoProvider implements CryptoProvider {
  /** `maxIterationCount` keeps tests that enter many PINs quick. */
  constructor(private readonly maxIterationCount = Infinity) {}

  getRandomBytes(byteCount: number): Uint8Array {
    return new Uint8Array(randomBytes(byteCount));
  }

  async derivePinHash(pin: string, salt: Uint8Array, iterationCount: number): Promise<Uint8Array> {
    return pbkdf2Sync(pin, salt, Math.min(iterationCount, this.maxIterationCount), 32, 'sha256');
  }

  async encryptChunk({ key, nonce, associatedData, data }: ChunkCipherInput): Promise<Uint8Array> {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return Buffer.concat([cipher.update(data), cipher.final(), cipher.getAuthTag()]);
  }

  async decryptChunk({
    key,
    nonce,
    associatedData,
    data,
  }: ChunkCipherInput): Promise<Uint8Array | null> {
    if (data.length < TAG_BYTE_COUNT) return null;
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(associatedData)
      .setAuthTag(data.subarray(-TAG_BYTE_COUNT));
    const plaintext = decipher.update(data.subarray(0, -TAG_BYTE_COUNT));
    try {
      decipher.final();
      return plaintext;
    } catch {
      return null;
    }
  }
}
