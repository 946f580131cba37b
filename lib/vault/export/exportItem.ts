import { ignoreError } from '@/lib/common/ignoreError';
import { throwIfAborted } from '@/lib/common/throwIfAborted';
import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import { decryptItemToFile } from '../decryptItem';
import { loadReadableItem } from '../loadVault';
import { rethrowWriteError } from '../storage/freeSpace';
import { getStorageFailure } from '../storage/storageError';
import { reportInterruption } from '../timeoutNotice';
import { chooseDestination } from './chooseDestination';
import { exportChanged } from './exportSlice';

const OPERATION_ID = 'export';

/** "Save copy outside". Does nothing unless the owner is verified and the export state is idle. */
export function exportItem(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    const { session: sessionAtStart, vaultExport } = getState();
    if (!sessionAtStart.isOwnerVerified || vaultExport.status !== 'idle') return;

    dispatch(exportChanged({ status: 'choosingDestination' }));
    try {
      const item = await dispatch(loadReadableItem(itemId));
      const destination = await dispatch(chooseDestination(item));
      if (destination !== null) vault.pendingExport = { itemId, destination };
    } catch (error) {
      dispatch(noticeShown({ type: getStorageFailure(error) }));
    }

    const { session } = getState();
    if (vault.pendingExport === null) {
      dispatch(exportChanged({ status: 'idle' }));
    } else if (session.id === sessionAtStart.id && session.isOwnerVerified) {
      await dispatch(finishExport());
    } else {
      dispatch(exportChanged({ status: 'awaitingConfirmation', itemId }));
    }
  };
}

/** Decrypts into the chosen destination. A failure deletes the incomplete copy. */
export function finishExport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore, vault }) => {
    const { id: sessionId, isOwnerVerified } = getState().session;
    if (!isOwnerVerified || vault.pendingExport === null) return;
    const { itemId, destination } = vault.pendingExport;
    vault.pendingExport = null;

    const onProgress = (progress: number) =>
      dispatch(exportChanged({ status: 'running', itemId, progress }));
    onProgress(0);
    await vault.operations.runOperation(OPERATION_ID, async (signal) => {
      try {
        const item = await dispatch(loadReadableItem(itemId));
        // The destination can be on another volume, so the free space is not checked beforehand.
        const writer = await destination.openWriter();
        await dispatch(decryptItemToFile({ item, signal, onProgress }, writer)).catch(
          (error: unknown) => rethrowWriteError(fileStore, error),
        );
        throwIfAborted(signal);
        dispatch(noticeShown({ type: 'exportSaved' }));
      } catch (error) {
        await destination.deleteFile().catch(ignoreError);
        void dispatch(
          reportInterruption({
            sessionId,
            failureNotice: signal.aborted ? null : { type: getStorageFailure(error) },
            timeoutNotice: { type: 'exportTimedOut' },
          }),
        );
      }
      dispatch(exportChanged({ status: 'idle' }));
    });
  };
}

/** Declines an export that awaits confirmation, or stops a running one. It leaves no file. */
export function cancelExport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { vault }) => {
    if (vault.pendingExport === null) return vault.operations.cancelOperation(OPERATION_ID);
    const { destination } = vault.pendingExport;
    vault.pendingExport = null;
    dispatch(exportChanged({ status: 'idle' }));
    await destination.deleteFile().catch(() => dispatch(noticeShown({ type: 'storageFailed' })));
  };
}
