import type { Clock } from '@/lib/services';

export class FakeClock implements Clock {
  epochMs = Date.UTC(2027, 0, 15, 12);
  monotonicMs = 86_400_000;

  getEpochMs = () => this.epochMs;
  getMonotonicMs = () => this.monotonicMs;

  advanceTime(durationMs: number) {
    this.epochMs += durationMs;
    this.monotonicMs += durationMs;
  }
}
