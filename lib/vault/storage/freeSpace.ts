import type { FileStore } from '../vaultServices';
import { StorageError } from './storageError';

/** Left free for a blob's header and tags, the index and the lock state. */
const RESERVED_BYTES = 4 * 1024 * 1024;

async function requireFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  if ((await fileStore.getFreeBytes()) < byteCount + RESERVED_BYTES) {
    throw new StorageError('notEnoughSpace');
  }
}

/** Rethrows a write's `error`, as `notEnoughSpace` if the disk is full: it has no common code. */
export async function rethrowWriteError(fileStore: FileStore, error: unknown): Promise<never> {
  if (!(error instanceof StorageError)) await requireFreeSpace(fileStore, 0);
  throw error;
}

/** Rejects with `notEnoughSpace` if `byteCount` does not fit, or if the disk fills meanwhile. */
export async function writeWithSpaceCheck(
  fileStore: FileStore,
  byteCount: number,
  writeFile: () => Promise<void>,
): Promise<void> {
  await requireFreeSpace(fileStore, byteCount);
  await writeFile().catch((error: unknown) => rethrowWriteError(fileStore, error));
}
