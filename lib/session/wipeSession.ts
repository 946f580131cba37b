import { createRandomId } from '@/lib/common/createRandomId';
import type { AppThunk } from '@/lib/store';
import { cancelVaultOperations } from '@/lib/vault/cancelVaultOperations';

import { clearCopiedContent } from './sessionClipboard';
import { sessionDataCleared, sessionReset, wipeFailed, type WipeTrigger } from './sessionSlice';

type WipeStep = () => Promise<void>;

/** Runs every step in order, even after one fails. Returns whether all of them succeeded. */
async function runAllSteps(steps: WipeStep[]): Promise<boolean> {
  let hasSucceeded = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch {
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}

/** Clears the data of every ended session. One that fails stays uncleared until the next call. */
export function clearEndedSessions(): AppThunk<Promise<void>> {
  return (dispatch, getState, { webDataStore, fileStore, enqueueWipe }) => {
    const vaultCancellation = dispatch(cancelVaultOperations());
    const { unclearedSessionIds } = getState().session;

    return enqueueWipe(async () => {
      for (const sessionId of unclearedSessionIds) {
        if (!getState().session.unclearedSessionIds.includes(sessionId)) continue;
        const hasSucceeded = await runAllSteps([
          // A page that is still running can write to its stores after they are cleared.
          () => webDataStore.destroyViews(sessionId),
          () => webDataStore.clearAll(sessionId),
          () => dispatch(clearCopiedContent()),
          // A viewer that is still decrypting can create a temporary file after they are cleared.
          () => vaultCancellation,
          () => fileStore.clearTemporaryFiles(),
        ]);
        dispatch(hasSucceeded ? sessionDataCleared(sessionId) : wipeFailed());
      }
    });
  };
}

/** Starts a new session before it returns, then clears the data of the previous one. */
export function wipeSession(trigger: WipeTrigger): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, crypto }) => {
    dispatch(sessionReset({ id: createRandomId(crypto), startedAt: clock.getEpochMs(), trigger }));
    return dispatch(clearEndedSessions());
  };
}
