import { sessionUnlocked, type Session } from '@/lib/session/sessionSlice';
import type { AppThunk } from '@/lib/store';
import { showTimeoutNotice } from '@/lib/vault/timeoutNotice';

/**
 * Completes an authentication that began in `sessionAtStart`. Authentication is asynchronous, and
 * the phone can change hands meanwhile: after a wipe the result is dropped, and after a background
 * event it opens the browser without verifying the owner.
 */
export function unlockSession(sessionAtStart: Session): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session.id !== sessionAtStart.id) return;
    const hasStayedInForeground =
      session.backgroundedAt === null && session.foregroundCount === sessionAtStart.foregroundCount;
    dispatch(sessionUnlocked({ isOwnerVerified: hasStayedInForeground }));
    dispatch(showTimeoutNotice());
  };
}
