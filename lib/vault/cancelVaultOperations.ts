import { ignoreError } from '@/lib/common/ignoreError';
import type { AppThunk } from '@/lib/store';

/**
 * Aborts downloads, viewers and running exports before it returns. The promise never rejects, and
 * resolves when they have cleaned up. It does not wait for an external save dialog.
 */
export function cancelVaultOperations(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { fileStore, vault }) => {
    const dismissSaveDialog = async () => fileStore.dismissSaveDialog();
    await Promise.allSettled([vault.operations.cancelAllOperations(), dismissSaveDialog()]);
    // A terminated process leaves these. They are encrypted, and the next wipe tries again.
    await vault.repository.deletePartialDownloads().catch(ignoreError);
  };
}
