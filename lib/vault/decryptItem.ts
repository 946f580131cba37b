import { throwIfAborted } from '@/lib/common/throwIfAborted';
import type { AppThunk } from '@/lib/store';

import { createProgressCounter } from './createProgressCounter';
import type { ChunkHandler } from './storage/readBlob';
import type { ReadableItem } from './vaultItem';
import type { FileWriter } from './vaultServices';

export interface Decryption {
  item: ReadableItem;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
}

export function decryptItem(
  { item, signal, onProgress }: Decryption,
  handleChunk: ChunkHandler,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { clock, vault }) => {
    const countBytes = createProgressCounter(clock, (totalBytes) =>
      onProgress(item.sizeBytes === 0 ? 1 : totalBytes / item.sizeBytes),
    );
    throwIfAborted(signal);
    await vault.repository.decryptItem(item, async (plaintext) => {
      throwIfAborted(signal);
      await handleChunk(plaintext);
      throwIfAborted(signal);
      countBytes(plaintext.length);
    });
  };
}

/** Closes `writer`, also on a failure. */
export function decryptItemToFile(
  decryption: Decryption,
  writer: FileWriter,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(decryptItem(decryption, (plaintext) => writer.appendBytes(plaintext)));
    } finally {
      await writer.close();
    }
  };
}
