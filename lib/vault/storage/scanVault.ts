import type { UnnamedItem } from '../vaultItem';
import type { FileStore } from '../vaultServices';
import type { BlobServices } from './blobFormat';
import { readBlob } from './readBlob';
import { isBlobError, type BlobFailure } from './storageError';
import { getBlobFileName, getItemIds } from './vaultFileNames';
import { readIndex, type IndexEntry, type VaultIndex } from './vaultIndex';

interface VaultScan {
  index: VaultIndex;
  /** What the index should hold. */
  entries: IndexEntry[];
  unnamedItems: UnnamedItem[];
  isIndexOutdated: boolean;
}

function readEntryFromBlob(services: BlobServices, id: string): Promise<IndexEntry> {
  return readBlob(services, getBlobFileName(id), ({ summary }) => ({ id, ...summary }));
}

async function readUnnamedItem(
  fileStore: FileStore,
  id: string,
  failure: BlobFailure,
): Promise<UnnamedItem> {
  const file = await fileStore.openVaultFile(getBlobFileName(id));
  const { sizeBytes, modifiedAt: createdAt } = file;
  await file.close();
  return { id, displayName: null, mimeType: null, sizeBytes, createdAt, failure };
}

/** Matches the index to the blobs: a blob with no entry gains one, and the reverse is dropped. */
export async function scanVault(services: BlobServices): Promise<VaultScan> {
  const fileNames = await services.fileStore.listVaultFiles();
  const index = await readIndex(services, fileNames);
  const indexedEntries = new Map(index.entries.map((entry) => [entry.id, entry]));

  const entries: IndexEntry[] = [];
  const unnamedItems: UnnamedItem[] = [];
  for (const id of getItemIds(fileNames)) {
    try {
      entries.push(indexedEntries.get(id) ?? (await readEntryFromBlob(services, id)));
    } catch (error) {
      if (!isBlobError(error)) throw error;
      unnamedItems.push(await readUnnamedItem(services.fileStore, id, error.reason));
    }
  }

  const isIndexOutdated =
    index.readableGenerations.length > 1 ||
    entries.length !== indexedEntries.size ||
    entries.some(({ id }) => !indexedEntries.has(id));
  return { index, entries, unnamedItems, isIndexOutdated };
}
