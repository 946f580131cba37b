import type { AppThunk } from '@/lib/store';

import { parseNameInput, type NameInputFailure } from './fileNames/parseNameInput';
import { loadReadableItem, loadVault } from './loadVault';
import { getStorageFailure, type StorageFailure } from './storage/storageError';

type RenameResult = 'renamed' | NameInputFailure | StorageFailure;

/** Shows no notice: the form keeps `input` and shows the result beside it. */
export function renameItem(itemId: string, input: string): AppThunk<Promise<RenameResult>> {
  return async (dispatch, _getState, { vault }) => {
    try {
      const item = await dispatch(loadReadableItem(itemId));
      const name = parseNameInput(input, item.displayName);
      if (name.failure !== null) return name.failure;
      await vault.repository.renameItem(itemId, name.fileName);
    } catch (error) {
      return getStorageFailure(error);
    }
    await dispatch(loadVault());
    return 'renamed';
  };
}
