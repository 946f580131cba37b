import { fromByteArray } from 'base64-js';

import { ignoreError } from '@/lib/common/ignoreError';

import type { FileReader, KeyStore } from '../vaultServices';
import {
  CHUNK_BYTES,
  decodeHeader,
  decodeMetadata,
  MAX_HEADER_BYTES,
  METADATA_BYTES,
  TAG_BYTES,
  type BlobHeader,
  type BlobMetadata,
  type BlobServices,
} from './blobFormat';
import { ChunkCipher } from './ChunkCipher';
import { StorageError, throwKeyStoreError } from './storageError';

const STORED_METADATA_BYTES = METADATA_BYTES + TAG_BYTES;
const STORED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

export type ChunkHandler = (plaintext: Uint8Array) => void | Promise<void>;

interface OpenBlob {
  /** `iv` is the nonce prefix and `authTag` is the tag of the final chunk, both in base64. */
  summary: BlobMetadata & { sizeBytes: number; iv: string; authTag: string };
  /** Passes each chunk on after authenticating it. The content is complete only if it resolves. */
  decryptContent(handleChunk: ChunkHandler): Promise<void>;
}

async function unwrapDataKey(keyStore: KeyStore, header: BlobHeader): Promise<Uint8Array> {
  const keyId = await keyStore.getKeyId().catch(throwKeyStoreError);
  if (keyId !== header.keyId) throw new StorageError('fileUnreadable');
  const dataKey = await keyStore.unwrapKey(header.wrappedKey).catch(throwKeyStoreError);
  if (dataKey === null) throw new StorageError('fileDamaged');
  return dataKey;
}

async function openBlob({ crypto, keyStore }: BlobServices, file: FileReader): Promise<OpenBlob> {
  const header = decodeHeader(await file.readBytes(0, MAX_HEADER_BYTES));
  const cipher = new ChunkCipher(crypto, await unwrapDataKey(keyStore, header), header);

  const metadataOffset = cipher.headerBytes.length;
  const contentOffset = metadataOffset + STORED_METADATA_BYTES;
  const storedContentBytes = file.sizeBytes - contentOffset;
  if (storedContentBytes < TAG_BYTES) throw new StorageError('fileDamaged');
  const chunkCount = Math.ceil(storedContentBytes / STORED_CHUNK_BYTES);

  const storedMetadata = await file.readBytes(metadataOffset, STORED_METADATA_BYTES);
  return {
    summary: {
      ...decodeMetadata(await cipher.decryptNextChunk({ data: storedMetadata, isFinal: false })),
      sizeBytes: storedContentBytes - chunkCount * TAG_BYTES,
      iv: fromByteArray(header.noncePrefix),
      authTag: fromByteArray(await file.readBytes(file.sizeBytes - TAG_BYTES, TAG_BYTES)),
    },
    async decryptContent(handleChunk) {
      for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
        const offset = contentOffset + chunkIndex * STORED_CHUNK_BYTES;
        const data = await file.readBytes(offset, STORED_CHUNK_BYTES);
        const isFinal = chunkIndex === chunkCount - 1;
        await handleChunk(await cipher.decryptNextChunk({ data, isFinal }));
      }
    },
  };
}

/** Keeps `fileName` open while `consumeBlob` runs. */
export async function readBlob<Result>(
  services: BlobServices,
  fileName: string,
  consumeBlob: (blob: OpenBlob) => Result | Promise<Result>,
): Promise<Result> {
  const file = await services.fileStore.openVaultFile(fileName);
  try {
    return await consumeBlob(await openBlob(services, file));
  } finally {
    await file.close().catch(ignoreError);
  }
}
