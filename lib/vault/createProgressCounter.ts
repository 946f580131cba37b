import type { Clock } from '@/lib/services';

export const PROGRESS_INTERVAL_MS = 100;

/** Returns a function that adds bytes to a total, and reports it at most once an interval. */
export function createProgressCounter(
  clock: Clock,
  onProgress: (totalBytes: number) => void,
): (byteCount: number) => void {
  let totalBytes = 0;
  let reportedAt = -Infinity;
  return (byteCount) => {
    totalBytes += byteCount;
    const nowMs = clock.getMonotonicMs();
    if (nowMs - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = nowMs;
    onProgress(totalBytes);
  };
}
