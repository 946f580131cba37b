import { ignoreError } from '@/lib/common/ignoreError';
import type { AppThunk } from '@/lib/store';

import { clipboardCleared, contentCopied } from './sessionSlice';

/** Present while the clipboard holds a copy, so the wipe at the next launch clears it too. */
const COPY_FLAG_KEY = 'hasCopiedContent';

export function recordCopy(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { settingsStorage, enqueueWipe }) => {
    dispatch(contentCopied());
    // Queued behind a running wipe, which would remove the flag. If the write fails, copyCount
    // still covers every wipe in this process.
    await enqueueWipe(() => settingsStorage.setItem(COPY_FLAG_KEY, 'true')).catch(ignoreError);
  };
}

/** Clears the clipboard only if something was copied inside the app. */
export function clearCopiedContent(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clipboard, settingsStorage }) => {
    const { copyCount } = getState().session;
    if (copyCount === 0 && (await settingsStorage.getItem(COPY_FLAG_KEY)) === null) return;
    await clipboard.clearContent();
    await settingsStorage.removeItem(COPY_FLAG_KEY);
    dispatch(clipboardCleared(copyCount));
  };
}
