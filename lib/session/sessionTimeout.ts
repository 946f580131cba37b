import { refreshBiometricType } from '@/lib/lock/biometricUnlock';
import type { BackgroundEvent, ForegroundEvent } from '@/lib/services';
import { selectTimeoutMs } from '@/lib/settings/settingsSlice';
import type { AppThunk } from '@/lib/store';

import { appBackgrounded, appForegrounded, externalSaveDialogClosed } from './sessionSlice';
import { wipeSession } from './wipeSession';

// No event tells the app that the owner went from the save dialog to the home screen.
const MAX_VERIFIED_SAVE_DIALOG_MS = 30_000;

export function handleBackground({ backgroundedAt }: BackgroundEvent): AppThunk {
  return (dispatch, getState) => {
    dispatch(appBackgrounded(backgroundedAt));
    if (selectTimeoutMs(getState()) === 0) void dispatch(wipeSession('timeout'));
  };
}

export function handleForeground(event: ForegroundEvent): AppThunk {
  return (dispatch, getState, { clock }) => {
    const elapsedMs = clock.getMonotonicMs() - event.backgroundedAt;
    if (event.isSessionWiped || elapsedMs >= selectTimeoutMs(getState())) {
      void dispatch(wipeSession('timeout'));
    } else if (elapsedMs >= MAX_VERIFIED_SAVE_DIALOG_MS) {
      // Counts the absence as ordinary leaving, which ends owner verification.
      dispatch(externalSaveDialogClosed());
      dispatch(appBackgrounded(event.backgroundedAt));
    }
    // The new foregroundCount lowers the cover, so it is dispatched after the lock.
    dispatch(appForegrounded(event.foregroundCount));
    void dispatch(refreshBiometricType());
  };
}
