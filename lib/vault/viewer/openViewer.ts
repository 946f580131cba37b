import { createRandomId } from '@/lib/common/createRandomId';
import { ignoreError } from '@/lib/common/ignoreError';
import { throwIfAborted } from '@/lib/common/throwIfAborted';
import type { AppThunk } from '@/lib/store';

import { decryptItem, decryptItemToFile, type Decryption } from '../decryptItem';
import { getExtensionForType } from '../fileNames/mimeTypes';
import { getFileKind } from '../getFileKind';
import { loadReadableItem } from '../loadVault';
import { writeWithSpaceCheck } from '../storage/freeSpace';
import { getStorageFailure } from '../storage/storageError';
import { viewerChanged } from '../vaultSlice';
import { TextEncodingError, TextSegmenter } from './TextSegmenter';
import { MAX_TEXT_BYTES, type ViewerState } from './viewerState';

const OPERATION_ID = 'viewer';

function decryptText(decryption: Decryption): AppThunk<Promise<ViewerState>> {
  return async (dispatch) => {
    if (decryption.item.sizeBytes > MAX_TEXT_BYTES) {
      return { status: 'unsupported', reason: 'textTooLarge' };
    }
    const segmenter = new TextSegmenter();
    await dispatch(decryptItem(decryption, (plaintext) => segmenter.appendBytes(plaintext)));
    return { status: 'text', segments: segmenter.finishSegments() };
  };
}

/** Returns the URI of the file, which `closeViewer` deletes. */
function decryptToTemporaryFile(decryption: Decryption): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { crypto, enqueueWipe, fileStore, vault }) => {
    const { item, signal } = decryption;
    // A running wipe would delete the file. One that aborted signal waits for this operation.
    throwIfAborted(signal);
    await enqueueWipe(() => Promise.resolve());

    const fileName = createRandomId(crypto) + getExtensionForType(item.mimeType);
    try {
      await writeWithSpaceCheck(fileStore, item.sizeBytes, async () =>
        dispatch(decryptItemToFile(decryption, await fileStore.createTemporaryFile(fileName))),
      );
      throwIfAborted(signal);
      vault.viewerFileName = fileName;
      return fileStore.getTemporaryFileUri(fileName);
    } catch (error) {
      await fileStore.deleteTemporaryFile(fileName).catch(ignoreError);
      throw error;
    }
  };
}

function loadContent(itemId: string, signal: AbortSignal): AppThunk<Promise<ViewerState>> {
  return async (dispatch) => {
    try {
      const decryption: Decryption = {
        item: await dispatch(loadReadableItem(itemId)),
        signal,
        onProgress: (progress) => dispatch(viewerChanged({ status: 'decrypting', progress })),
      };
      const kind = getFileKind(decryption.item);
      if (kind === 'other') return { status: 'unsupported', reason: 'fileType' };
      if (kind === 'text') return await dispatch(decryptText(decryption));
      return { status: kind, uri: await dispatch(decryptToTemporaryFile(decryption)) };
    } catch (error) {
      return error instanceof TextEncodingError
        ? { status: 'unsupported', reason: 'textEncoding' }
        : { status: 'failed', reason: getStorageFailure(error) };
    }
  };
}

/** Replaces the open viewer. Does nothing unless the owner is verified. */
export function openViewer(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { appLifecycle, vault }) => {
    if (!getState().session.isOwnerVerified) return;
    void dispatch(closeViewer());
    dispatch(viewerChanged({ status: 'decrypting', progress: 0 }));

    // The screen closes the viewer too, but it may not unmount until the app returns.
    const unsubscribe = appLifecycle.addBackgroundListener(() => {
      if (!getState().session.isOwnerVerified) void dispatch(closeViewer());
    });
    await vault.operations.runOperation(OPERATION_ID, async (signal) => {
      const viewer = await dispatch(loadContent(itemId, signal));
      if (!signal.aborted && getState().session.isOwnerVerified) dispatch(viewerChanged(viewer));
    });
    unsubscribe();
  };
}

/** Cancels the decryption, drops the content and deletes the temporary file. */
export function closeViewer(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore, vault }) => {
    const fileName = vault.viewerFileName;
    vault.viewerFileName = null;
    dispatch(viewerChanged(null));
    await vault.operations.cancelOperation(OPERATION_ID);
    // If this fails, the next wipe deletes the file or reports that it cannot.
    if (fileName !== null) await fileStore.deleteTemporaryFile(fileName).catch(ignoreError);
  };
}
