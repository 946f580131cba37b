import type { Clock } from '@/lib/services';

import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import type { CallScheduler } from './CallScheduler';

/** Changes state at once, and delivers its events in order but as late as `scheduler` decides. */
export class ScheduledAppLifecycle extends FakeAppLifecycle {
  private readonly eventQueue: (() => void)[] = [];

  constructor(
    clock: Clock,
    private readonly scheduler: CallScheduler,
  ) {
    super(clock);
  }

  protected override deliverEvent(emitEvent: () => void) {
    this.eventQueue.push(emitEvent);
    this.scheduler.scheduleTask(() => this.eventQueue.shift()?.());
  }
}
