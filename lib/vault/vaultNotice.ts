import type { DownloadFailure } from './downloads/downloadError';
import type { StorageFailure } from './storage/storageError';

/** The session timeout cancelled the operation. Shown after the next unlock. */
export interface TimeoutNotice {
  type: 'downloadTimedOut' | 'exportTimedOut';
}

export interface FailureNotice {
  type: DownloadFailure | StorageFailure;
}

export type VaultNotice =
  | { type: 'downloadSaved'; itemId: string }
  | { type: 'exportSaved' }
  | TimeoutNotice
  | FailureNotice;
