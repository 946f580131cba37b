import type { AppLifecycle, BackgroundEvent, Clock, ForegroundEvent } from '@/lib/services';

import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  /** Null in the foreground. */
  backgroundedAt: number | null = null;
  private foregroundCount = 0;
  private readonly backgroundListeners = new ListenerSet<BackgroundEvent>();
  private readonly foregroundListeners = new ListenerSet<ForegroundEvent>();
  private backListeners: (() => boolean)[] = [];

  constructor(private readonly clock: Clock) {}

  getForegroundCount = () => this.foregroundCount;
  addBackgroundListener = this.backgroundListeners.addListener;
  addForegroundListener = this.foregroundListeners.addListener;

  addBackListener(listener: () => boolean) {
    this.backListeners.unshift(listener);
    return () => {
      this.backListeners = this.backListeners.filter((other) => other !== listener);
    };
  }

  moveToBackground() {
    if (this.backgroundedAt !== null) return;
    const backgroundedAt = this.clock.getMonotonicMs();
    this.backgroundedAt = backgroundedAt;
    this.deliverEvent(() => this.backgroundListeners.emitEvent({ backgroundedAt }));
  }

  moveToForeground({ isSessionWiped = false } = {}) {
    const { backgroundedAt } = this;
    if (backgroundedAt === null) return;
    this.backgroundedAt = null;
    this.foregroundCount += 1;
    const event = { backgroundedAt, foregroundCount: this.foregroundCount, isSessionWiped };
    this.deliverEvent(() => this.foregroundListeners.emitEvent(event));
  }

  /** Returns false if no listener consumed the press, in which case Android finishes the activity. */
  pressBack(): boolean {
    return this.backListeners.some((listener) => listener());
  }

  protected deliverEvent(emitEvent: () => void) {
    emitEvent();
  }
}
