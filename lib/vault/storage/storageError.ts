export type StorageFailure =
  /** The blob fails authentication. */
  | 'fileDamaged'
  /** The blob was written with a hardware key that no longer exists. */
  | 'fileUnreadable'
  | 'fileMissing'
  /** A transient keystore error, which says nothing about the blob. */
  | 'keyStoreUnavailable'
  | 'notEnoughSpace'
  /** Any other file system error. */
  | 'storageFailed';

export class StorageError extends Error {
  constructor(readonly reason: StorageFailure) {
    super(`The vault operation failed with reason "${reason}"`);
  }
}

export function getStorageFailure(error: unknown): StorageFailure {
  return error instanceof StorageError ? error.reason : 'storageFailed';
}

export type BlobFailure = Extract<StorageFailure, 'fileDamaged' | 'fileUnreadable'>;

/** True if `error` is a property of one blob, so a retry has the same result. */
export function isBlobError(error: unknown): error is StorageError & { reason: BlobFailure } {
  const reason = getStorageFailure(error);
  return reason === 'fileDamaged' || reason === 'fileUnreadable';
}

export function throwKeyStoreError(): never {
  throw new StorageError('keyStoreUnavailable');
}
