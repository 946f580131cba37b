import { createRandomId } from '@/lib/common/createRandomId';
import { throwIfAborted } from '@/lib/common/throwIfAborted';
import { noticeShown } from '@/lib/notices/noticeSlice';
import { httpHostAllowed } from '@/lib/session/sessionSlice';
import type { AppThunk } from '@/lib/store';

import { createProgressCounter } from '../createProgressCounter';
import { loadVault } from '../loadVault';
import { reportInterruption } from '../timeoutNotice';
import { getDownloadFailure } from './downloadError';
import { selectCanOpenPrompt, waitForAcceptance } from './downloadPrompt';
import type { DownloadContext, DownloadSource } from './downloadSource';
import {
  downloadEnded,
  downloadProgressed,
  downloadStarted,
  promptChanged,
} from './downloadsSlice';

/** Returns the id of the new item. */
function saveSource(
  id: string,
  { file, readChunk }: DownloadSource,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { clock, vault: { repository } }) => {
    dispatch(downloadStarted({ id, file }));
    const countBytes = createProgressCounter(clock, (receivedBytes) =>
      dispatch(downloadProgressed({ id, receivedBytes })),
    );
    const { displayName, mimeType, sizeBytes } = file;
    const itemId = await repository.saveItem({
      metadata: { displayName, mimeType, createdAt: clock.getEpochMs() },
      sizeBytes,
      readChunk: async () => {
        const chunk = await readChunk();
        throwIfAborted(signal);
        countBytes(chunk?.length ?? 0);
        return chunk;
      },
    });
    // A cancellation after the last read cannot stop the blob from being completed.
    if (signal.aborted) await repository.deleteItem(itemId);
    throwIfAborted(signal);
    return itemId;
  };
}

/** Takes a download from its prompt to its notice. Resolves when it has ended for any reason. */
export function runDownload(
  requestHost: string,
  openSource: (context: DownloadContext) => Promise<DownloadSource>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crypto, vault }) => {
    if (!selectCanOpenPrompt(getState())) return;
    const sessionId = getState().session.id;
    const id = createRandomId(crypto);
    dispatch(promptChanged({ id, host: requestHost, status: 'connecting' }));

    await vault.operations.runOperation(id, async (signal) => {
      const confirmHttpHost = async (host: string) => {
        await dispatch(waitForAcceptance({ id, host, status: 'httpWarning' }, signal));
        dispatch(httpHostAllowed(host));
        dispatch(promptChanged({ id, host, status: 'connecting' }));
      };
      let isAccepted = false;
      try {
        const source = await openSource({ signal, confirmHttpHost });
        const { host, file } = source;
        await dispatch(waitForAcceptance({ id, host, status: 'ready', file }, signal));
        isAccepted = true;
        const itemId = await dispatch(saveSource(id, source, signal));
        dispatch(noticeShown({ type: 'downloadSaved', itemId }));
        void dispatch(loadVault());
      } catch (error) {
        void dispatch(
          reportInterruption({
            sessionId,
            failureNotice: signal.aborted ? null : { type: getDownloadFailure(error) },
            timeoutNotice: isAccepted ? { type: 'downloadTimedOut' } : null,
          }),
        );
      }
      dispatch(downloadEnded(id));
    });
  };
}
