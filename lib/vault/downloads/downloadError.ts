import type { NetworkFailure } from '@/lib/browser/webView';

import { PageFileError } from '../pageFiles/PageFileReader';
import { getStorageFailure, type StorageFailure } from '../storage/storageError';
import { NetworkError } from '../vaultServices';

/** The limit for a `blob:` or `data:` file, which crosses the page's message channel as base64. */
export const MAX_PAGE_FILE_BYTES = 500_000_000;

export type DownloadFailure =
  | 'downloadOffline'
  /** The connection failed or dropped, or the page that held the file is gone. */
  | 'downloadInterrupted'
  | 'downloadCertificateInvalid'
  /** An error status, or a redirect that leads nowhere. */
  | 'downloadRefused'
  /** Status 401, or a web page instead of the file. */
  | 'downloadNeedsSignIn'
  /** A `blob:` or `data:` file over `MAX_PAGE_FILE_BYTES`. */
  | 'downloadTooLarge'
  /** A URL that is neither HTTP nor HTTPS. */
  | 'downloadUnsupported';

export class DownloadError extends Error {
  constructor(readonly reason: DownloadFailure) {
    super(`The download failed with reason "${reason}"`);
  }
}

const FAILURE_BY_NETWORK_FAILURE: Record<NetworkFailure, DownloadFailure> = {
  certificate: 'downloadCertificateInvalid',
  offline: 'downloadOffline',
  connection: 'downloadInterrupted',
  other: 'downloadInterrupted',
};

export function getDownloadFailure(error: unknown): DownloadFailure | StorageFailure {
  if (error instanceof DownloadError) return error.reason;
  if (error instanceof NetworkError) return FAILURE_BY_NETWORK_FAILURE[error.reason];
  if (error instanceof PageFileError) return 'downloadInterrupted';
  return getStorageFailure(error);
}
