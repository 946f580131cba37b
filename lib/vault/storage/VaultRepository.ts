import { createRandomId } from '@/lib/common/createRandomId';
import { createTaskQueue } from '@/lib/common/createTaskQueue';
import { ignoreError } from '@/lib/common/ignoreError';

import type { ReadableItem, VaultItem } from '../vaultItem';
import type { BlobServices } from './blobFormat';
import { readBlob, type ChunkHandler } from './readBlob';
import { scanVault } from './scanVault';
import { StorageError } from './storageError';
import { getBlobFileName, isPartialDownload } from './vaultFileNames';
import { replaceIndex } from './vaultIndex';
import { writeBlob, type BlobSource } from './writeBlob';

/** The vault's files. It keeps no name or key in memory between calls. */
export class VaultRepository {
  /** Serializes every change to the index, and the deletion of the blobs that a scan reads. */
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly services: BlobServices) {}

  /**
   * Returns the new item's id. It decrypts nothing, so it needs no owner verification: the next
   * `listItems` adds the item to the index.
   */
  async saveItem(source: BlobSource): Promise<string> {
    const itemId = createRandomId(this.services.crypto);
    await writeBlob(this.services, getBlobFileName(itemId), source);
    return itemId;
  }

  /** Newest first. */
  listItems(): Promise<VaultItem[]> {
    return this.enqueueTask(async () => {
      const { index, entries, unnamedItems, isIndexOutdated } = await scanVault(this.services);
      // The next scan repeats a failed update, and a full disk must not hide the files.
      if (isIndexOutdated) await replaceIndex(this.services, index, entries).catch(ignoreError);
      const items = [...entries.map((entry) => ({ ...entry, failure: null })), ...unnamedItems];
      return items.sort((first, second) => second.createdAt - first.createdAt);
    });
  }

  decryptItem(item: ReadableItem, handleChunk: ChunkHandler): Promise<void> {
    return readBlob(this.services, getBlobFileName(item.id), (blob) => {
      const isIndexedBlob = blob.summary.iv === item.iv && blob.summary.authTag === item.authTag;
      if (!isIndexedBlob) throw new StorageError('fileDamaged');
      return blob.decryptContent(handleChunk);
    });
  }

  renameItem(itemId: string, displayName: string): Promise<void> {
    return this.enqueueTask(async () => {
      const { index, entries } = await scanVault(this.services);
      const entry = entries.find(({ id }) => id === itemId);
      if (!entry) throw new StorageError('fileMissing');
      entry.displayName = displayName;
      await replaceIndex(this.services, index, entries);
    });
  }

  /** The next `listItems` drops the item from the index. */
  deleteItem(itemId: string): Promise<void> {
    return this.enqueueTask(() => this.services.fileStore.deleteVaultFile(getBlobFileName(itemId)));
  }

  /** Deletes every index too. Running downloads continue. */
  deleteAllItems(): Promise<void> {
    return this.enqueueTask(() => this.deleteFiles((fileName) => !isPartialDownload(fileName)));
  }

  /** Requires that no download is running. */
  deletePartialDownloads(): Promise<void> {
    return this.deleteFiles(isPartialDownload);
  }

  private async deleteFiles(shouldDelete: (fileName: string) => boolean): Promise<void> {
    const { fileStore } = this.services;
    const fileNames = (await fileStore.listVaultFiles()).filter(shouldDelete);
    const results = await Promise.allSettled(
      fileNames.map((fileName) => fileStore.deleteVaultFile(fileName)),
    );
    if (results.some(({ status }) => status === 'rejected')) {
      throw new StorageError('storageFailed');
    }
  }
}
