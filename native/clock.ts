import type { Clock } from '@/lib/services';
import WebSession from '@/modules/web-session';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  // performance.now() stops while the device sleeps.
  getMonotonicMs: () => WebSession.getMonotonicMs(),
};
