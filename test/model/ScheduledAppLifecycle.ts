import type { AppLifecycle, BackgroundEvent, Clock, ForegroundEvent } from '@/lib/services';

import { ListenerSet } from '../fakes/ListenerSet';
import type { CallScheduler } from './CallScheduler';

/** Changes state at once, and delivers its events in order but as late as `scheduler` decides. */
export class ScheduledAppLifecycle implements AppLifecycle {
  /** Null in the foreground. */
  backgroundedAt: number | null = null;
  private foregroundCount = 0;
  private readonly backgroundListeners = new ListenerSet<BackgroundEvent>();
  private readonly foregroundListeners = new ListenerSet<ForegroundEvent>();
  private readonly eventQueue: (() => void)[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly scheduler: CallScheduler,
  ) {}

  getForegroundCount = () => this.foregroundCount;
  addBackgroundListener = this.backgroundListeners.addListener;
  addForegroundListener = this.foregroundListeners.addListener;
  addBackListener = new ListenerSet().addListener;

  moveToBackground() {
    const backgroundedAt = this.clock.getMonotonicMs();
    this.backgroundedAt = backgroundedAt;
    this.queueEvent(() => this.backgroundListeners.emitEvent({ backgroundedAt }));
  }

  moveToForeground() {
    if (this.backgroundedAt === null) return;
    this.foregroundCount += 1;
    const event = { backgroundedAt: this.backgroundedAt, foregroundCount: this.foregroundCount };
    this.backgroundedAt = null;
    this.queueEvent(() => this.foregroundListeners.emitEvent(event));
  }

  private queueEvent(emitEvent: () => void) {
    this.eventQueue.push(emitEvent);
    this.scheduler.scheduleTask(() => this.eventQueue.shift()?.());
  }
}
