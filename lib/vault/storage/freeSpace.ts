import type { FileStore } from '../vaultServices';
import { StorageError } from './storageError';

/** Left free for a blob's header and tags, the index and the lock state. */
export const RESERVED_BYTES = 4 * 1024 * 1024;

async function requireFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  if ((await fileStore.getFreeBytes()) < byteCount + RESERVED_BYTES) {
    throw new StorageError('notEnoughSpace');
  }
}

/** Rejects with `notEnoughSpace` if `byteCount` does not fit, or if the disk fills meanwhile. */
export async function writeWithSpaceCheck(
  fileStore: FileStore,
  byteCount: number,
  writeFile: () => Promise<void>,
): Promise<void> {
  await requireFreeSpace(fileStore, byteCount);
  try {
    await writeFile();
  } catch (error) {
    // The platforms share no error code for a full disk.
    await requireFreeSpace(fileStore, 0);
    throw error;
  }
}
