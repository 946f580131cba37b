import { useSyncExternalStore } from 'react';

import type { Clock } from '@/lib/services';
import { FakeAppLifecycle } from '@/test/fakes/FakeAppLifecycle';
import { ListenerSet } from '@/test/fakes/ListenerSet';

import { DEFAULT_PHONE_SETTINGS, PHONE_SETTINGS_KEY, type PhoneSettings } from './phoneSettings';

interface SystemDialog {
  title: string;
  message: string;
  confirmLabel: string;
  onClose(isConfirmed: boolean): void;
}

interface PhoneState {
  settings: PhoneSettings;
  isInBackground: boolean;
  isCovered: boolean;
  dialog: SystemDialog | null;
}

/** The operating system around the app: its clock, lifecycle, settings and dialogs. */
class PreviewPhone {
  readonly stateListeners = new ListenerSet();
  state: PhoneState = {
    settings: {
      ...DEFAULT_PHONE_SETTINGS,
      ...JSON.parse(localStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}'),
    },
    isInBackground: false,
    isCovered: false,
    dialog: null,
  };
  readonly clock: Clock = {
    getEpochMs: () => Date.now() + this.state.settings.clockOffsetMs,
    getMonotonicMs: () =>
      Math.floor(performance.timeOrigin + performance.now()) + this.state.settings.clockOffsetMs,
  };
  readonly appLifecycle = new FakeAppLifecycle(this.clock);

  constructor() {
    this.appLifecycle.addBackgroundListener(() =>
      this.updateState({ isInBackground: true, isCovered: true }),
    );
    document.addEventListener('visibilitychange', () =>
      document.hidden ? this.leaveApp() : this.returnToApp(),
    );
  }

  get isIphone(): boolean {
    return this.state.settings.model === 'iPhone';
  }

  advanceClock(durationMs: number) {
    this.updateSettings({ clockOffsetMs: this.state.settings.clockOffsetMs + durationMs });
  }

  leaveApp() {
    this.appLifecycle.moveToBackground();
  }

  returnToApp(elapsedMs = 0) {
    this.advanceClock(elapsedMs);
    this.appLifecycle.moveToForeground();
    this.updateState({ isInBackground: false });
  }

  /** A reload discards the JavaScript state and closes the engine's socket, as termination does. */
  removeFromRecents() {
    location.reload();
  }

  pressBack() {
    if (this.state.dialog) this.state.dialog.onClose(false);
    else if (!this.state.isInBackground && !this.appLifecycle.pressBack()) this.removeFromRecents();
  }

  lowerCover(foregroundCount: number) {
    if (this.state.isInBackground || foregroundCount !== this.appLifecycle.getForegroundCount())
      return;
    this.updateState({ isCovered: false });
  }

  /** Returns whether the user confirmed the dialog. */
  showDialog(content: Omit<SystemDialog, 'onClose'>): Promise<boolean> {
    this.state.dialog?.onClose(false);
    return new Promise((resolve) => {
      const onClose = (isConfirmed: boolean) => {
        this.updateState({ dialog: null });
        resolve(isConfirmed);
      };
      this.updateState({ dialog: { ...content, onClose } });
    });
  }

  /** The system's Settings is another app, so the app is in the background during the change. */
  changeSystemSettings(changes: Partial<PhoneSettings>) {
    this.leaveApp();
    this.updateSettings(changes);
    this.returnToApp();
  }

  updateSettings(changes: Partial<PhoneSettings>) {
    const settings = { ...this.state.settings, ...changes };
    localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings));
    this.updateState({ settings });
  }

  private updateState(changes: Partial<PhoneState>) {
    this.state = { ...this.state, ...changes };
    this.stateListeners.emitEvent();
  }
}

export const previewPhone = new PreviewPhone();

declare global {
  interface Window {
    /** Scripts and tests use this in a window that has no room for the control strip. */
    previewPhone: PreviewPhone;
  }
}
window.previewPhone = previewPhone;

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(previewPhone.stateListeners.addListener, () => previewPhone.state);
}
