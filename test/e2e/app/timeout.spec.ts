import { expect, expectLockScreen, expectOneBlankTab, messages, test } from './fixtures';

test(
  'wipes and locks 40 s after leaving with a 30 s timeout',
  { tag: '@acceptance-2' },
  async ({ app, page }) => {
    await app.launchUnlocked();
    await app.openSettings();
    await app.getRow(messages.timeout.title).click();
    await page.getByRole('radio', { name: messages.timeout.option[30] }).click();
    await app.goBack();
    await app.openSite('coast.test');

    await app.leaveAndReturn(40_000);

    await expectLockScreen(app);
    await app.unlockApp();
    await expectOneBlankTab(app);
  },
);

test(
  'keeps the tab 10 s after leaving with a 5 min timeout',
  { tag: '@acceptance-3' },
  async ({ app }) => {
    await app.launchUnlocked({ sessionTimeoutSec: 300 });
    const site = await app.openSite('login.test');
    await site.getByLabel('Username').fill('draft');

    await app.leaveAndReturn(10_000);

    await expect((await app.getSitePage()).getByLabel('Username')).toHaveValue('draft');
    await expect(app.getHeading(messages.pin.enter)).toBeHidden();
  },
);

test(
  'shows the same cover over a page as over a blank tab',
  { tag: '@acceptance-5' },
  async ({ app, page }) => {
    await app.launchUnlocked();
    await app.leaveApp();
    const coveredBlankTab = await page.screenshot();
    await app.returnToApp();
    await app.openSite('coast.test');

    await app.leaveApp();

    expect((await page.screenshot()).equals(coveredBlankTab)).toBe(true);
  },
);

test('lowers the cover only once the lock screen has replaced the page', async ({ app }) => {
  await app.launchUnlocked();
  await app.openSite('coast.test');
  await app.leaveApp();

  const firstUncoveredText = await app.getButton('Return to the app').evaluate(
    (cover) =>
      new Promise<string>((resolve) => {
        new MutationObserver(() => {
          if (!cover.isConnected) resolve(document.body.innerText);
        }).observe(document.body, { childList: true, subtree: true });
        window.previewPhone.returnToApp(60_000);
      }),
  );

  expect(firstUncoveredText).toContain(messages.pin.enter.toUpperCase());
  expect(firstUncoveredText).not.toContain('coast.test');
});

test('discards a page dialog that is open at the timeout', async ({ app, page }) => {
  await app.launchUnlocked();
  const site = await app.openSite('dialogs.test');
  await site.evaluate(() => void setTimeout(() => alert('Your seat is booked.')));
  await expect(page.getByRole('dialog')).toBeVisible();

  await app.leaveAndReturn(60_000);
  await app.unlockApp();

  await expectOneBlankTab(app);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('pauses audio when the app is left', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('device.test/media');
  await site.getByRole('button', { name: 'Play audio' }).click();
  await expect(site.locator('audio')).toHaveJSProperty('paused', false);

  await app.leaveApp();

  await expect(site.locator('audio')).toHaveJSProperty('paused', true);
});
