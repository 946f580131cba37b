import { loadStoredState } from '@/lib/session/loadStoredState';
import { clearEndedSessions, wipeSession } from '@/lib/session/wipeSession';
import type { Settings } from '@/lib/settings/settingsRecord';
import { updateSettings } from '@/lib/settings/updateSettings';
import { closeViewer } from '@/lib/vault/viewer/openViewer';

import { UNLOCKED_SCREENS } from '../Device';
import type { Action } from '../SessionCommand';

export const tapWipe: Action = {
  name: 'tapWipe',
  screens: UNLOCKED_SCREENS,
  performAction(model, device) {
    model.recordWipe();
    void device.dispatch(wipeSession('manual'));
  },
};

export const crashScreen: Action = {
  name: 'crashScreen',
  screens: ['lock', ...UNLOCKED_SCREENS],
  performAction(model, device) {
    model.recordWipeAndLock();
    void device.dispatch(wipeSession('error'));
  },
};

export const retryWipe: Action = {
  name: 'retryWipe',
  screens: UNLOCKED_SCREENS,
  performAction(_model, device) {
    if (!device.getState().session.hasWipeFailed) return;
    // Retry is on the browser screen.
    void device.dispatch(closeViewer());
    void device.dispatch(clearEndedSessions());
  },
};

export const retryLaunch: Action = {
  name: 'retryLaunch',
  screens: ['launch'],
  performAction(_model, device) {
    if (device.getState().launch.status !== 'storageError') return;
    void device.dispatch(clearEndedSessions());
    void device.dispatch(loadStoredState());
  },
};

export const leaveApp: Action = {
  name: 'leaveApp',
  performAction(model, { process: { appLifecycle } }) {
    if (appLifecycle.backgroundedAt !== null) return;
    model.timeout.recordBackground(model.nowMs);
    model.isOwnerPresent = false;
    appLifecycle.moveToBackground();
  },
};

export function advanceTime(durationMs: number): Action {
  return {
    name: `advanceTime ${durationMs} ms`,
    performAction(model, { services }) {
      model.nowMs += durationMs;
      services.clock.advanceTime(durationMs);
    },
  };
}

export function returnToApp(durationMs: number): Action {
  return {
    name: `returnToApp after ${durationMs} ms`,
    screens: ['otherApp'],
    async performAction(model, device) {
      await advanceTime(durationMs).performAction(model, device);
      model.recordForeground();
      device.process.appLifecycle.moveToForeground();
    },
  };
}

export const terminateProcess: Action = {
  name: 'terminateProcess',
  performAction(model, device) {
    // The next process cannot know of a copy whose flag never reached storage.
    if (!model.isCopyFlagStored) device.services.clipboard.content = '';
    model.recordColdStart();
    device.restartProcess();
  },
};

export const rebootDevice: Action = {
  name: 'rebootDevice',
  performAction(model, device) {
    device.services.clock.monotonicMs = 0;
    return terminateProcess.performAction(model, device);
  },
};

export function changeClock(offsetMs: number): Action {
  return {
    name: `changeClock by ${offsetMs} ms`,
    performAction(_model, { services }) {
      services.clock.epochMs += offsetMs;
    },
  };
}

export function changeTimeout(sessionTimeoutSec: Settings['sessionTimeoutSec']): Action {
  return {
    name: `changeTimeout to ${sessionTimeoutSec} s`,
    screens: ['verified'],
    performAction(model, device) {
      model.timeout.recordRequestedTimeout(sessionTimeoutSec * 1000);
      void device.dispatch(updateSettings({ sessionTimeoutSec }));
    },
  };
}
