import { ignoreError } from '@/lib/common/ignoreError';

import type { FileWriter } from '../vaultServices';
import {
  CHUNK_BYTES,
  DATA_KEY_BYTES,
  encodeMetadata,
  NONCE_PREFIX_BYTES,
  type BlobMetadata,
  type BlobServices,
} from './blobFormat';
import { ChunkCipher, type Chunk } from './ChunkCipher';
import { writeWithSpaceCheck } from './freeSpace';
import { throwKeyStoreError } from './storageError';
import { getPartialFileName } from './vaultFileNames';

export interface BlobSource {
  metadata: BlobMetadata;
  /** Null if unknown. */
  sizeBytes: number | null;
  /** Returns any number of bytes, or null at the end of the content. */
  readChunk(): Promise<Uint8Array | null>;
}

async function createCipher({ crypto, keyStore }: BlobServices): Promise<ChunkCipher> {
  const dataKey = crypto.getRandomBytes(DATA_KEY_BYTES);
  const noncePrefix = crypto.getRandomBytes(NONCE_PREFIX_BYTES);
  const { keyId, wrappedKey } = await keyStore.wrapKey(dataKey).catch(throwKeyStoreError);
  return new ChunkCipher(crypto, dataKey, { keyId, noncePrefix, wrappedKey });
}

async function encryptSource(source: BlobSource, cipher: ChunkCipher, writer: FileWriter) {
  const appendChunk = async (chunk: Chunk) =>
    writer.appendBytes(await cipher.encryptNextChunk(chunk));

  await writer.appendBytes(cipher.headerBytes);
  await appendChunk({ data: encodeMetadata(source.metadata), isFinal: false });

  const buffer = new Uint8Array(CHUNK_BYTES);
  let bufferedBytes = 0;
  for (let bytes = await source.readChunk(); bytes !== null; bytes = await source.readChunk()) {
    for (let offset = 0; offset < bytes.length;) {
      const slice = bytes.subarray(offset, offset + CHUNK_BYTES - bufferedBytes);
      buffer.set(slice, bufferedBytes);
      bufferedBytes += slice.length;
      offset += slice.length;
      if (bufferedBytes === CHUNK_BYTES) {
        await appendChunk({ data: buffer, isFinal: false });
        bufferedBytes = 0;
      }
    }
  }
  await appendChunk({ data: buffer.slice(0, bufferedBytes), isFinal: true });
}

/** Encrypts `source` as it streams. `fileName` exists only if the blob is complete. */
export async function writeBlob(
  services: BlobServices,
  fileName: string,
  source: BlobSource,
): Promise<void> {
  const { fileStore } = services;
  const partialFileName = getPartialFileName(fileName);
  const cipher = await createCipher(services);
  try {
    await writeWithSpaceCheck(fileStore, source.sizeBytes ?? 0, async () => {
      const writer = await fileStore.createVaultFile(partialFileName);
      await encryptSource(source, cipher, writer).finally(() => writer.close());
    });
    await fileStore.renameVaultFile(partialFileName, fileName);
  } catch (error) {
    await fileStore.deleteVaultFile(partialFileName).catch(ignoreError);
    throw error;
  }
}
