import { WRONG_PIN, type AppDriver } from '../preview/AppDriver';
import { expect, expectLockScreen, expectOneBlankTab, messages, test } from './fixtures';

async function enterWrongPin(app: AppDriver) {
  await app.enterPin(WRONG_PIN);
  await expect(app.page.getByText(messages.pin.wrong)).toBeVisible();
}

test(
  'locks out for 30 s after five wrong PINs, until the right one resets the counter',
  { tag: '@acceptance-6' },
  async ({ app, page }) => {
    await app.launchLocked();
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) await enterWrongPin(app);

    await app.enterPin(WRONG_PIN);
    await expect(page.getByRole('timer')).toContainText(/0:(30|2\d)/);
    await expect(app.getButton('1')).toBeDisabled();

    await app.advanceClock(30_000);
    await app.unlockApp();
    await expectOneBlankTab(app);

    await app.leaveAndReturn(60_000);
    await enterWrongPin(app);
    await expect(app.getButton('1')).toBeEnabled();
  },
);

test('unlocks after a timeout with the fingerprint that first run turned on', async ({ app }) => {
  await app.launchFirstRun();
  await app.getButton(messages.pin.create).click();
  await app.createPin();
  await app.getButton(messages.biometrics.fingerprint.use).click();
  await app.getButton('Scan').click();
  await expectOneBlankTab(app);
  await app.leaveAndReturn(60_000);
  await expectLockScreen(app);

  await app.getButton(messages.biometrics.fingerprint.use).click();
  await app.getButton('Scan').click();

  await expectOneBlankTab(app);
});
