import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import { loadVault } from './loadVault';
import { getStorageFailure } from './storage/storageError';
import type { VaultRepository } from './storage/VaultRepository';

function runDeletion(
  deleteFiles: (repository: VaultRepository) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { vault }) => {
    if (!getState().session.isOwnerVerified) return false;
    try {
      await deleteFiles(vault.repository);
      return true;
    } catch (error) {
      dispatch(noticeShown({ type: getStorageFailure(error) }));
      return false;
    } finally {
      await dispatch(loadVault());
    }
  };
}

/** Returns whether the item was deleted. A failure shows a notice. */
export function deleteItem(itemId: string): AppThunk<Promise<boolean>> {
  return runDeletion((repository) => repository.deleteItem(itemId));
}

/** Returns whether every item was deleted. A failure shows a notice. */
export function deleteAllItems(): AppThunk<Promise<boolean>> {
  return runDeletion((repository) => repository.deleteAllItems());
}
