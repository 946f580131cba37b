import type { AppDriver } from '../preview/AppDriver';
import { expect, expectLockScreen, expectOneBlankTab, test } from './fixtures';

const WIPE_TRIGGERS = [
  {
    name: 'the wipe button',
    sessionTimeoutSec: 60,
    triggerWipe: (app: AppDriver) => app.wipeSession(),
  },
  {
    name: 'the session timeout',
    sessionTimeoutSec: 60,
    triggerWipe: (app: AppDriver) => app.leaveAndReturn(60_000).then(() => app.unlockApp()),
  },
  {
    name: 'leaving with the immediate timeout',
    sessionTimeoutSec: 0,
    triggerWipe: (app: AppDriver) => app.leaveAndReturn(0).then(() => app.unlockApp()),
  },
  {
    name: 'removal from recents',
    sessionTimeoutSec: 60,
    triggerWipe: (app: AppDriver) => app.removeFromRecents().then(() => app.unlockApp()),
  },
  {
    name: 'a cold start after termination in the background',
    sessionTimeoutSec: 60,
    triggerWipe: (app: AppDriver) => app.leaveApp().then(() => app.launchUnlocked()),
  },
] as const;

test('closes three tabs and signs out with one tap', { tag: '@acceptance-1' }, async ({ app }) => {
  await app.launchUnlocked();
  await app.signIn();
  for (const address of ['login.test/bookings', 'login.test']) {
    await app.openNewTab();
    await app.openSite(address);
  }
  await expect(app.getButton('3 tabs')).toBeVisible();

  await app.wipeSession();

  await expectOneBlankTab(app);
  const site = await app.openSite('login.test');
  await expect(site.getByRole('heading')).toHaveText('Sign in');
});

test(
  'starts locked and empty after removal from recents',
  { tag: '@acceptance-4' },
  async ({ app }) => {
    await app.launchUnlocked();
    await app.openSite('coast.test');

    await app.removeFromRecents();

    await expectLockScreen(app);
    await app.unlockApp();
    await expectOneBlankTab(app);
  },
);

for (const { name, sessionTimeoutSec, triggerWipe } of WIPE_TRIGGERS) {
  test(`leaves no storage marker after ${name}`, async ({ app, preview }) => {
    await app.launchUnlocked({ sessionTimeoutSec });
    const site = await app.openSite('markers.test/rewrite');
    await expect(site.getByRole('status')).toHaveText('10 of 10');

    await triggerWipe(app);

    const reopenedSite = await app.openSite('markers.test');
    await expect(reopenedSite.getByRole('status')).toHaveText('0 of 10');
    // A new session has an empty store even if nothing deleted the previous one.
    await expect.poll(() => preview.engine.browser.contexts().includes(site.context())).toBe(false);
  });
}

test('clears text that was copied from a page', async ({ app, page }) => {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await app.launchUnlocked();
  await app.openSite('coast.test/packing');
  await app.getWebView().press('ControlOrMeta+a');
  await app.getWebView().press('ControlOrMeta+c');
  await expect.poll(readClipboard).toContain('What to pack');

  await app.wipeSession();

  await expect.poll(readClipboard).toBe('');
});
