import { ignoreError } from '@/lib/common/ignoreError';
import type { AppThunk } from '@/lib/store';

import { getLockoutDurationMs } from './getLockoutDurationMs';
import { readLockRecord, writeLockRecord, type LockRecord } from './lockRecord';
import { lockRecordChanged } from './lockSlice';

export function isLockedOut(lockoutUntil: number | null, nowMs: number): boolean {
  return lockoutUntil !== null && nowMs < lockoutUntil;
}

export function addFailedAttempt(record: LockRecord, nowMs: number): LockRecord {
  const failedAttempts = record.failedAttempts + 1;
  const durationMs = getLockoutDurationMs(failedAttempts);
  return { ...record, failedAttempts, lockoutUntil: durationMs > 0 ? nowMs + durationMs : null };
}

// A reboot restarts the monotonic clock, which can leave lockoutUntil far in the future.
function clampLockoutUntil(record: LockRecord, nowMs: number): number | null {
  if (record.lockoutUntil === null || record.lockoutUntil <= nowMs) return null;
  return Math.min(record.lockoutUntil, nowMs + getLockoutDurationMs(record.failedAttempts));
}

/** Ends an expired lockout and limits a running one to its duration, in storage and in the state. */
export function refreshLockout(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, lockStorage, enqueueLockTask }) =>
    enqueueLockTask(async () => {
      const record = await readLockRecord(lockStorage);
      if (record === null) return;
      const lockoutUntil = clampLockoutUntil(record, clock.getMonotonicMs());
      dispatch(lockRecordChanged({ pinLength: record.pinLength, lockoutUntil }));
      if (lockoutUntil !== record.lockoutUntil) {
        await writeLockRecord(lockStorage, { ...record, lockoutUntil });
      }
    });
}

/** Enables the keypad when the countdown has ended, even if storage cannot be updated. */
export function endExpiredLockout(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const { pinLength, lockoutUntil } = getState().lock;
    if (lockoutUntil === null || isLockedOut(lockoutUntil, clock.getMonotonicMs())) return;
    dispatch(lockRecordChanged({ pinLength, lockoutUntil: null }));
    await dispatch(refreshLockout()).catch(ignoreError);
  };
}
