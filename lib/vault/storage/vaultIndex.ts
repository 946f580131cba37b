import * as v from 'valibot';

import { ignoreError } from '@/lib/common/ignoreError';
import { parseJson } from '@/lib/common/parseJson';

import { blobMetadataSchema, type BlobServices } from './blobFormat';
import { readBlob } from './readBlob';
import { isBlobError, StorageError } from './storageError';
import { getIndexFileName, getIndexGenerations, getPartialFileName } from './vaultFileNames';
import { writeBlob } from './writeBlob';

const FORMAT_VERSION = 1;
const INDEX_METADATA = { displayName: 'index', mimeType: 'application/json', createdAt: 0 };

const indexEntrySchema = v.object({
  id: v.string(),
  ...blobMetadataSchema.entries,
  sizeBytes: v.number(),
  iv: v.string(),
  authTag: v.string(),
});

const indexSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  entries: v.array(indexEntrySchema),
});

export type IndexEntry = v.InferOutput<typeof indexEntrySchema>;

export interface VaultIndex {
  /** From the newest readable generation. Empty if there is none. */
  entries: IndexEntry[];
  readableGenerations: number[];
  nextGeneration: number;
}

async function readGeneration(services: BlobServices, generation: number): Promise<IndexEntry[]> {
  const decoder = new TextDecoder();
  let json = '';
  await readBlob(services, getIndexFileName(generation), (blob) =>
    blob.decryptContent((bytes) => {
      json += decoder.decode(bytes, { stream: true });
    }),
  );
  const result = v.safeParse(indexSchema, parseJson(json));
  if (!result.success) throw new StorageError('fileDamaged');
  return result.output.entries;
}

/** Skips a damaged or unreadable generation. Rejects on a transient error. */
export async function readIndex(services: BlobServices, fileNames: string[]): Promise<VaultIndex> {
  const generations = getIndexGenerations(fileNames);
  const entriesByGeneration = new Map<number, IndexEntry[]>();
  for (const generation of generations) {
    try {
      entriesByGeneration.set(generation, await readGeneration(services, generation));
    } catch (error) {
      if (!isBlobError(error)) throw error;
    }
  }
  const [entries = []] = entriesByGeneration.values();
  return {
    entries,
    readableGenerations: [...entriesByGeneration.keys()],
    nextGeneration: (generations[0] ?? 0) + 1,
  };
}

/** Writes and verifies the next generation, then deletes those that `index` was read from. */
export async function replaceIndex(
  services: BlobServices,
  index: VaultIndex,
  entries: IndexEntry[],
): Promise<void> {
  const { fileStore } = services;
  const deleteGeneration = (generation: number) =>
    fileStore.deleteVaultFile(getIndexFileName(generation)).catch(ignoreError);

  const fileName = getIndexFileName(index.nextGeneration);
  const content = new TextEncoder().encode(JSON.stringify({ version: FORMAT_VERSION, entries }));
  const unreadChunks = [content];
  // A terminated process can have left a partial file of the same generation.
  await fileStore.deleteVaultFile(getPartialFileName(fileName));
  await writeBlob(services, fileName, {
    metadata: INDEX_METADATA,
    sizeBytes: content.length,
    readChunk: async () => unreadChunks.shift() ?? null,
  });

  try {
    await readGeneration(services, index.nextGeneration);
  } catch (error) {
    await deleteGeneration(index.nextGeneration);
    // A failed verification is a failed write. None of the user's files is damaged.
    throw isBlobError(error) ? new StorageError('storageFailed') : error;
  }
  await Promise.all(index.readableGenerations.map(deleteGeneration));
}
