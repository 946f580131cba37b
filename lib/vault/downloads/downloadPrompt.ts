import { throwIfAborted } from '@/lib/common/throwIfAborted';
import { selectCanLoadPages } from '@/lib/session/sessionSlice';
import type { AppThunk, RootState } from '@/lib/store';

import {
  downloadEnded,
  promptChanged,
  selectDownloadPrompt,
  type DownloadPrompt,
} from './downloadsSlice';

/** A request during another prompt is dropped, which bounds the prompts and idle connections. */
export function selectCanOpenPrompt(state: RootState): boolean {
  return selectCanLoadPages(state) && selectDownloadPrompt(state) === null;
}

/** Resolves on `acceptDownloadPrompt`, and rejects when `signal` aborts. */
export function waitForAcceptance(
  prompt: DownloadPrompt,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { vault }) => {
    throwIfAborted(signal);
    await new Promise<void>((resolve) => {
      vault.acceptPrompt = resolve;
      signal.addEventListener('abort', () => resolve());
      dispatch(promptChanged(prompt));
    });
    throwIfAborted(signal);
  };
}

/** "Save to vault", or "Continue once" on the HTTP warning. */
export function acceptDownloadPrompt(): AppThunk {
  return (_dispatch, _getState, { vault }) => vault.acceptPrompt?.();
}

/** `downloadId` is the id of the prompt or of a running download. It leaves no file. */
export function cancelDownload(downloadId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { vault }) => {
    dispatch(downloadEnded(downloadId));
    return vault.operations.cancelOperation(downloadId);
  };
}
