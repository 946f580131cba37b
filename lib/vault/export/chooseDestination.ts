import { externalSaveDialogClosed, externalSaveDialogOpened } from '@/lib/session/sessionSlice';
import type { AppThunk } from '@/lib/store';

import type { ReadableItem } from '../vaultItem';
import type { ExportDestination } from '../vaultServices';
import { waitForTimeoutCheck } from '../waitForTimeoutCheck';

/** Shows the save dialog. It settles only after the time spent there has been checked. */
export function chooseDestination(item: ReadableItem): AppThunk<Promise<ExportDestination | null>> {
  return async (dispatch, _getState, { appLifecycle, fileStore }) => {
    if (fileStore.isSaveDialogExternal) dispatch(externalSaveDialogOpened());
    // The app's own dialog would show the file name to whoever returns to the app.
    const unsubscribe = appLifecycle.addBackgroundListener(() => fileStore.dismissSaveDialog());
    try {
      return await fileStore.openSaveDialog(item.displayName, item.mimeType);
    } finally {
      unsubscribe();
      await dispatch(waitForTimeoutCheck());
      if (fileStore.isSaveDialogExternal) dispatch(externalSaveDialogClosed());
    }
  };
}
