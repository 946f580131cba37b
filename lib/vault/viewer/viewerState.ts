import type { StorageFailure } from '../storage/storageError';

/** Text is held in memory, so a larger file can only be exported. */
export const MAX_TEXT_BYTES = 20_000_000;

type UnsupportedReason = 'fileType' | 'textEncoding' | 'textTooLarge';

export type ViewerState =
  /** `progress` runs from 0 to 1. */
  | { status: 'decrypting'; progress: number }
  | { status: 'image' | 'pdf'; uri: string }
  /** Each segment is one list row. It is empty for an empty file. */
  | { status: 'text'; segments: string[] }
  /** No viewer can show the file, but it can be exported. */
  | { status: 'unsupported'; reason: UnsupportedReason }
  | { status: 'failed'; reason: StorageFailure };
