import { verifyBiometrics } from '@/lib/lock/biometricUnlock';
import { endExpiredLockout } from '@/lib/lock/lockout';
import { verifyPin } from '@/lib/lock/verifyPin';
import type { BiometricResult } from '@/lib/services';
import { OWNER_PIN, WRONG_PIN } from '@/test/launchApp';

import type { Device, Screen } from '../Device';
import type { Action } from '../SessionCommand';
import type { SessionModel } from '../SessionModel';

const KEYPAD_SCREENS: Screen[] = ['lock', 'unverified'];

function enterPin(pin: string, model: SessionModel, device: Device) {
  // The countdown on the keypad dispatches this.
  void device.dispatch(endExpiredLockout());
  model.throttle.recordAttempt(pin, model.nowMs);
  void device
    .dispatch(verifyPin(pin))
    .then((result) => model.throttle.recordResult(result, model.nowMs));
}

export const enterOwnerPin: Action = {
  name: 'enterOwnerPin',
  screens: KEYPAD_SCREENS,
  performAction(model, device) {
    model.recordAuthentication();
    model.isPinRequired = false;
    enterPin(OWNER_PIN, model, device);
  },
};

export function enterWrongPins(attemptCount: number): Action {
  return {
    name: `enterWrongPins ${attemptCount} times`,
    screens: KEYPAD_SCREENS,
    performAction(model, device) {
      for (let attempt = 0; attempt < attemptCount; attempt += 1)
        enterPin(WRONG_PIN, model, device);
    },
  };
}

export function scanFingerprint(result: BiometricResult): Action {
  return {
    name: `scanFingerprint with result ${result}`,
    screens: KEYPAD_SCREENS,
    performAction(model, device) {
      const isPermitted = !model.isPinRequired && model.nowMs >= model.throttle.lockoutUntilMs;
      if (isPermitted && result === 'success') model.recordAuthentication();
      device.services.biometrics.promptResult = result;
      void device.dispatch(verifyBiometrics('Unlock'));
    },
  };
}
