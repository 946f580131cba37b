const FIRST_THROTTLED_ATTEMPT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 3_600_000;

export function getLockoutDurationMs(failedAttempts: number): number {
  if (failedAttempts < FIRST_THROTTLED_ATTEMPT) return 0;
  const durationMs = FIRST_LOCKOUT_MS * 2 ** (failedAttempts - FIRST_THROTTLED_ATTEMPT);
  return Math.min(durationMs, MAX_LOCKOUT_MS);
}
