import { getItemIds } from './storage/vaultFileNames';
import type { FileStore } from './vaultServices';

/** Counts complete content blobs only: neither an index nor a partial download. */
export async function hasVaultBlobs(fileStore: FileStore): Promise<boolean> {
  return getItemIds(await fileStore.listVaultFiles()).length > 0;
}
