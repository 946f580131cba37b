import type { BlobFailure } from './storage/storageError';
import type { IndexEntry } from './storage/vaultIndex';

/** Damage to its content is found only when it is decrypted. */
export interface ReadableItem extends IndexEntry {
  failure: null;
}

/** A blob whose name cannot be decrypted. Its size and date come from the file system. */
export interface UnnamedItem {
  id: string;
  displayName: null;
  mimeType: null;
  sizeBytes: number;
  createdAt: number;
  failure: BlobFailure;
}

export type VaultItem = ReadableItem | UnnamedItem;
