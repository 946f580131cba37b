import { noticeShown } from '@/lib/notices/noticeSlice';
import { launchStatusChanged } from '@/lib/session/launchSlice';
import { saveSettings } from '@/lib/settings/updateSettings';
import type { AppThunk } from '@/lib/store';

import { writeLockRecord } from './lockRecord';
import { biometricOfferOpened, lockRecordChanged, pinAccepted } from './lockSlice';
import { createLockRecord } from './pinHash';
import { unlockSession } from './unlockSession';

function savePin(pin: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { crypto, lockStorage, enqueueLockTask }) =>
    enqueueLockTask(async () => {
      await writeLockRecord(lockStorage, await createLockRecord(crypto, pin));
      dispatch(lockRecordChanged({ pinLength: pin.length, lockoutUntil: null }));
    });
}

/** Completes first run. Rejects if the PIN cannot be stored. */
export function createFirstPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { launch, session: sessionAtStart } = getState();
    if (launch.status !== 'firstRun') {
      throw new Error(`createFirstPin requires status "firstRun", not "${launch.status}"`);
    }
    await dispatch(savePin(pin));
    await dispatch(saveSettings({ onboarded: true, biometricEnabled: false }));
    dispatch(pinAccepted());
    dispatch(unlockSession(sessionAtStart));
    if (getState().session.isOwnerVerified) dispatch(biometricOfferOpened());
    dispatch(launchStatusChanged('ready'));
  };
}

/** Rejects, and keeps the current PIN, if `newPin` cannot be stored. */
export function changePin(newPin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().session.isOwnerVerified) throw new Error('changePin requires isOwnerVerified');
    await dispatch(savePin(newPin));
    dispatch(noticeShown({ type: 'pinChanged' }));
  };
}
