import { noticeShown } from '@/lib/notices/noticeSlice';
import type { BiometricResult, BiometricType } from '@/lib/services';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { AppThunk, RootState } from '@/lib/store';

import { isLockedOut } from './lockout';
import { biometricTypeChanged } from './lockSlice';
import { unlockSession } from './unlockSession';

/** The biometric that the keypad offers, or null if it accepts the PIN alone. */
export function selectUnlockBiometricType({ lock, settings }: RootState): BiometricType | null {
  return settings.biometricEnabled && lock.hasEnteredPin ? lock.biometricType : null;
}

export function refreshBiometricType(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { biometrics }) => {
    dispatch(biometricTypeChanged(await biometrics.getAvailability()));
  };
}

export function verifyBiometrics(promptText: string): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, getState, { biometrics, clock }) => {
    const state = getState();
    if (selectUnlockBiometricType(state) === null) return 'failed';
    if (isLockedOut(state.lock.lockoutUntil, clock.getMonotonicMs())) return 'failed';

    const result = await biometrics.authenticateOwner(promptText);
    if (result === 'success') dispatch(unlockSession(state.session));
    if (result === 'invalidated') await dispatch(updateSettings({ biometricEnabled: false }));
    return result;
  };
}

export function enableBiometricUnlock(promptText: string): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, getState, { biometrics }) => {
    if (!getState().session.isOwnerVerified) return 'cancelled';
    const result = await biometrics.enableUnlock(promptText);
    if (result === 'success') await dispatch(updateSettings({ biometricEnabled: true }));
    else if (result !== 'cancelled') dispatch(noticeShown({ type: 'biometricsNotEnabled' }));
    return result;
  };
}
