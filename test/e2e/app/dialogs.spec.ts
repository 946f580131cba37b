import { TEST_LOGIN } from '@/dev/sites/testLogin';

import type { AppDriver } from '../preview/AppDriver';
import { expect, expectOneBlankTab, messages, test } from './fixtures';

/** Presses a button of dialogs.test through the app. A click on the site would block on its dialog. */
async function openDialog(app: AppDriver, name: string) {
  await app.launchUnlocked();
  const site = await app.openSite('dialogs.test');
  await site.getByText(name, { exact: true }).focus();
  await app.getWebView().press('Enter');
  await expect(app.page.getByRole('dialog', { name: 'dialogs.test' })).toBeVisible();
  return site;
}

test('answers confirm with false on Cancel', async ({ app }) => {
  const site = await openDialog(app, 'Confirm');

  await app.getButton(messages.common.cancel).click();

  await expect(site.getByRole('status')).toHaveText('false');
});

test('answers prompt with the typed text', async ({ app, page }) => {
  const site = await openDialog(app, 'Prompt');

  await page.getByRole('dialog').getByRole('textbox').fill('Dunes');
  await app.getButton(messages.common.ok).click();

  await expect(site.getByRole('status')).toHaveText('Dunes');
});

test('silences a page that calls alert in a loop', async ({ app, page }) => {
  const site = await openDialog(app, '50 alerts in a loop');
  await app.getButton(messages.common.ok).click();

  await app.getButton(messages.pageDialog.silence).click();

  await expect(site.getByRole('status')).toHaveText('loop ended');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('wipes with one tap while a page calls alert in a loop', async ({ app }) => {
  const site = await openDialog(app, '50 alerts in a loop');

  await app.wipeSession();

  await expectOneBlankTab(app);
  await expect.poll(() => site.isClosed()).toBe(true);
});

test('holds the dialog of a hidden tab until that tab is selected', async ({ app, page }) => {
  await app.launchUnlocked();
  const site = await app.openSite('dialogs.test');
  await app.openNewTab();
  const dialogEvent = site.waitForEvent('dialog');

  await site.evaluate(() => void setTimeout(() => confirm('Give up this seat?')));
  await dialogEvent;

  await app.openSite('coast.test');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.openTabs();
  await app.getRow('Dialogs').click();
  await expect(page.getByRole('dialog')).toContainText('Give up this seat?');
});

test.describe('HTTP sign-in', () => {
  test.beforeEach(async ({ app, page }) => {
    await openDialog(app, 'HTTP sign-in');
    await page.getByLabel(messages.pageDialog.username).fill(TEST_LOGIN.username);
    await page.getByLabel(messages.pageDialog.password).fill(TEST_LOGIN.password);
    await app.getButton(messages.pageDialog.signIn).click();
  });

  test('opens the page with the typed credentials', async ({ app }) => {
    await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Members');
  });

  test('asks again after a wipe', async ({ app, page }) => {
    await (await app.getSitePage()).waitForURL('**/members');

    await app.wipeSession();
    await app.submitAddress('dialogs.test/members');

    await expect(page.getByRole('dialog')).toContainText(messages.pageDialog.signInText);
  });
});
