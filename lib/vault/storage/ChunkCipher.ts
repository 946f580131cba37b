import type { ChunkCipherInput, CryptoProvider } from '@/lib/services';

import { encodeHeader, NONCE_PREFIX_BYTES, TAG_BYTES, type BlobHeader } from './blobFormat';
import { StorageError } from './storageError';

const NONCE_BYTES = 12;

export interface Chunk {
  data: Uint8Array;
  isFinal: boolean;
}

/** Encrypts or decrypts the chunks of one blob, in order. Each call advances the chunk index. */
export class ChunkCipher {
  readonly headerBytes: Uint8Array;
  private chunkIndex = 0;

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly dataKey: Uint8Array,
    private readonly header: BlobHeader,
  ) {
    this.headerBytes = encodeHeader(header);
  }

  encryptNextChunk(chunk: Chunk): Promise<Uint8Array> {
    return this.crypto.encryptChunk(this.createNextInput(chunk));
  }

  async decryptNextChunk(chunk: Chunk): Promise<Uint8Array> {
    if (chunk.data.length < TAG_BYTES) throw new StorageError('fileDamaged');
    const plaintext = await this.crypto.decryptChunk(this.createNextInput(chunk));
    if (plaintext === null) throw new StorageError('fileDamaged');
    return plaintext;
  }

  // chunkIndex in the nonce detects reordering, and isFinal detects truncation and extension.
  private createNextInput({ data, isFinal }: Chunk): ChunkCipherInput {
    const nonce = new Uint8Array(NONCE_BYTES);
    const view = new DataView(nonce.buffer);
    nonce.set(this.header.noncePrefix);
    view.setUint32(NONCE_PREFIX_BYTES, this.chunkIndex);
    view.setUint8(NONCE_BYTES - 1, isFinal ? 1 : 0);
    this.chunkIndex += 1;
    return { key: this.dataKey, nonce, associatedData: this.headerBytes, data };
  }
}
