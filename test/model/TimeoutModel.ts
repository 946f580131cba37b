/** When the timeout must lock the app, and when it may. They differ while a change is being saved. */
export class TimeoutModel {
  private possibleTimeoutsMs = [60_000];
  /** The start of each absence since the app was last seen unlocked and idle. */
  private absenceStartsMs: number[] = [];

  recordRequestedTimeout(timeoutMs: number) {
    this.possibleTimeoutsMs.push(timeoutMs);
  }

  recordBackground(nowMs: number) {
    this.absenceStartsMs.push(nowMs);
  }

  recordIdleSession(storedTimeoutMs: number) {
    this.possibleTimeoutsMs = [storedTimeoutMs];
    this.absenceStartsMs = [];
  }

  mustExpire(nowMs: number): boolean {
    return nowMs - Math.max(...this.absenceStartsMs) >= Math.max(...this.possibleTimeoutsMs);
  }

  mayExpire(nowMs: number): boolean {
    const timeoutMs = Math.min(...this.possibleTimeoutsMs);
    return this.absenceStartsMs.some((startMs) => nowMs - startMs >= timeoutMs);
  }
}
