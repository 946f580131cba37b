import type { AppThunk } from '@/lib/store';

import { addFailedAttempt, isLockedOut } from './lockout';
import { readLockRecord, writeLockRecord } from './lockRecord';
import { lockRecordChanged, pinAccepted } from './lockSlice';
import { isCorrectPin } from './pinHash';
import { unlockSession } from './unlockSession';

export type PinResult = 'correct' | 'wrong' | 'lockedOut' | 'storageError';

function checkPinAttempt(pin: string): AppThunk<Promise<PinResult>> {
  return async (dispatch, _getState, { clock, crypto, lockStorage }) => {
    const record = await readLockRecord(lockStorage);
    if (record === null) return 'storageError';
    const setLockoutUntil = (lockoutUntil: number | null) =>
      dispatch(lockRecordChanged({ pinLength: record.pinLength, lockoutUntil }));

    if (isLockedOut(record.lockoutUntil, clock.getMonotonicMs())) {
      setLockoutUntil(record.lockoutUntil);
      return 'lockedOut';
    }

    // Stored before the check, so terminating the process does not undo the increment.
    const failedRecord = addFailedAttempt(record, clock.getMonotonicMs());
    await writeLockRecord(lockStorage, failedRecord);
    if (!(await isCorrectPin(crypto, pin, record))) {
      setLockoutUntil(failedRecord.lockoutUntil);
      return 'wrong';
    }

    await writeLockRecord(lockStorage, { ...record, failedAttempts: 0, lockoutUntil: null });
    setLockoutUntil(null);
    return 'correct';
  };
}

/** The one throttled PIN check, for the lock screen, owner verification and Change PIN. */
export function verifyPin(pin: string): AppThunk<Promise<PinResult>> {
  return async (dispatch, getState, { enqueueLockTask }) => {
    const sessionAtStart = getState().session;
    const result = await enqueueLockTask(() => dispatch(checkPinAttempt(pin))).catch(
      (): PinResult => 'storageError',
    );
    if (result === 'correct') {
      dispatch(pinAccepted());
      dispatch(unlockSession(sessionAtStart));
    }
    return result;
  };
}
