import { getLockoutDurationMs } from '@/lib/lock/getLockoutDurationMs';
import type { PinResult } from '@/lib/lock/verifyPin';

import { OWNER_PIN } from '../launchApp';

/** The shortest permitted lockout after the observed results. */
export class ThrottleModel {
  lockoutUntilMs = 0;
  hasCheckedPinDuringLockout = false;
  private wrongAttemptCount = 0;
  private pendingAttempts: { pin: string; enteredAtMs: number }[] = [];

  recordAttempt(pin: string, enteredAtMs: number) {
    this.pendingAttempts.push({ pin, enteredAtMs });
  }

  recordResult(result: PinResult, nowMs: number) {
    const attempt = this.pendingAttempts.shift();
    if (!attempt || result === 'lockedOut' || result === 'storageError') return;
    this.hasCheckedPinDuringLockout ||= nowMs < this.lockoutUntilMs;
    this.wrongAttemptCount = result === 'wrong' ? this.wrongAttemptCount + 1 : 0;
    this.lockoutUntilMs = attempt.enteredAtMs + getLockoutDurationMs(this.wrongAttemptCount);
  }

  recordTermination() {
    // A correct PIN can have reset the stored counter without delivering its result.
    if (this.pendingAttempts.some(({ pin }) => pin === OWNER_PIN)) this.wrongAttemptCount = 0;
    this.pendingAttempts = [];
  }
}
