import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import type { FailureNotice, TimeoutNotice } from './vaultNotice';
import { waitForTimeoutCheck } from './waitForTimeoutCheck';

const initialState: { pending: TimeoutNotice | null } = { pending: null };

/** It ignores `sessionReset`, because more wipes can follow before the unlock. */
export const timeoutNoticeSlice = createSlice({
  name: 'timeoutNotice',
  initialState,
  reducers: {
    timeoutNoticeChanged: (_state, action: PayloadAction<TimeoutNotice | null>) => ({
      pending: action.payload,
    }),
  },
});

const { timeoutNoticeChanged } = timeoutNoticeSlice.actions;

/** Dispatched after every unlock. Says once that the timeout cancelled a download or an export. */
export function showTimeoutNotice(): AppThunk {
  return (dispatch, getState) => {
    const { session, timeoutNotice } = getState();
    if (session.isLocked || timeoutNotice.pending === null) return;
    dispatch(noticeShown(timeoutNotice.pending));
    dispatch(timeoutNoticeChanged(null));
  };
}

interface Interruption {
  /** The session in which the operation started. */
  sessionId: string;
  /** Null if the operation was cancelled. */
  failureNotice: FailureNotice | null;
  /** Null if the user had not asked for the operation yet. */
  timeoutNotice: TimeoutNotice | null;
}

/**
 * Says why a download or an export did not finish. A failure in the background waits for the
 * return, because a timeout wipe at that moment would clear its notice.
 */
export function reportInterruption(interruption: Interruption): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitForTimeoutCheck());
    const { session } = getState();
    if (session.id === interruption.sessionId) {
      if (interruption.failureNotice) dispatch(noticeShown(interruption.failureNotice));
    } else if (session.trigger === 'timeout' && interruption.timeoutNotice) {
      dispatch(timeoutNoticeChanged(interruption.timeoutNotice));
      dispatch(showTimeoutNotice());
    }
  };
}
