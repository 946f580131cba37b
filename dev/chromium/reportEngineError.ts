// A tab can close, crash or navigate while a command for it is in flight.
const STALE_TARGET_PATTERN =
  /closed|crashed|detached|Invalid InterceptionId|Not attached|No frame|No dialog/i;

export function reportEngineError(error: unknown): void {
  if (!STALE_TARGET_PATTERN.test(String(error))) console.error(error);
}
