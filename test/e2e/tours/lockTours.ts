import { LOCK_KEY } from '@/lib/lock/lockRecord';

import { TEST_PIN, WRONG_PIN } from '../preview/AppDriver';
import type { Tour } from './tour';

export const tourFirstRun: Tour = async (app, visitState) => {
  const { biometrics, common, forgotPin, lockout, pin } = app.messages;
  await app.launchFirstRun();
  await app.getButton(pin.create).waitFor();
  await visitState('First run');
  await app.getButton(pin.create).click();
  await app.enterPin(TEST_PIN);
  await visitState('Create PIN');
  await app.getButton(common.continue).click();
  await visitState('Repeat PIN');
  await app.enterPin(WRONG_PIN);
  await app.getButton(common.continue).click();
  await visitState('PIN mismatch');
  await app.createPin();
  await app.getButton(biometrics.notNow).waitFor();
  await visitState('Fingerprint offer');

  await app.getButton(biometrics.fingerprint.use).click();
  await app.getButton('Scan').click();
  await app.getAddressField().waitFor();
  await app.leaveAndReturn(60_000);
  await app.enterPin(WRONG_PIN.slice(1));
  await visitState('Lock');
  await app.enterPin(WRONG_PIN.slice(0, 1));
  await app.page.getByText(pin.wrong).waitFor();
  await visitState('Wrong PIN');
  for (let attempt = 2; attempt <= 5; attempt += 1) {
    await app.page.getByText(pin.wrong).waitFor();
    await app.enterPin(WRONG_PIN);
  }
  await app.getHeading(lockout.title).waitFor();
  await visitState('Lockout');
  await app.getButton(forgotPin.title).click();
  await visitState('Forgotten PIN');
};

function breakStorageReads() {
  Storage.prototype.getItem = (key) => {
    if (key !== 'previewPhone') throw new Error('Injected failure');
    return null;
  };
}

export const tourAppErrors: Tour = async (app, visitState) => {
  const { appError, wipe } = app.messages;
  await app.launchUnlocked();
  await app.page.evaluate(breakStorageReads);
  await app.wipeSession();
  await app.getHeading(wipe.failedTitle).waitFor();
  await visitState('Failed wipe');

  await app.removeFromRecents();
  await app.unlockApp();
  // A phone with no model has no capabilities, so Settings throws while it renders.
  await app.updatePhone({ model: undefined });
  await app.openSettings();
  await app.getHeading(appError.crashTitle).waitFor();
  await visitState('Unexpected error');

  await app.page.evaluate((key) => localStorage.setItem(key, '{}'), LOCK_KEY);
  await app.removeFromRecents();
  await app.getHeading(appError.pinMissingTitle).waitFor();
  await visitState('PIN missing');

  await app.page.addInitScript(breakStorageReads);
  await app.removeFromRecents();
  await app.getHeading(appError.storageTitle).waitFor();
  await visitState('Storage error');
};
