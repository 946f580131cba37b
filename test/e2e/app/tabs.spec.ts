import { terminateRenderer } from '../preview/terminateRenderer';
import { expect, messages, test } from './fixtures';

test('shares a login with a second tab', async ({ app }) => {
  await app.launchUnlocked();
  await app.signIn();

  await app.openNewTab();
  const site = await app.openSite('login.test/bookings');

  await expect(site.getByRole('heading')).toHaveText('Your bookings');
});

test('keeps form text when the user switches tabs', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('login.test');
  await site.getByLabel('Username').fill('draft');
  await app.openNewTab();

  await app.openTabs();
  await app.getRow('Sign in').click();

  await expect((await app.getSitePage()).getByLabel('Username')).toHaveValue('draft');
});

test('pauses a video when its tab is hidden', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('device.test/media');
  await site.getByRole('button', { name: 'Play video' }).click();
  await expect(site.locator('video')).toHaveJSProperty('paused', false);

  await app.openNewTab();

  await expect(site.locator('video')).toHaveJSProperty('paused', true);
});

for (const name of ['Link to a new tab', 'Open a window']) {
  test(`opens a tab for a tap on "${name}"`, async ({ app }) => {
    await app.launchUnlocked();
    const site = await app.openSite('links.test');

    await site.getByText(name).click();

    await expect(app.getButton('2 tabs')).toBeVisible();
    await expect(await app.getSitePage()).toHaveURL('https://coast.test/');
  });
}

test('opens no tab for 20 windows without a tap', async ({ app }) => {
  await app.launchUnlocked();

  await app.submitAddress('links.test/popups');

  await app.openTabs();
  await expect(app.getRow('Popups')).toBeVisible();
  await expect(app.getHeading('1 tab')).toBeVisible();
});

test('reloads a tab signed in after its renderer terminates', async ({ app }) => {
  await app.launchUnlocked();

  await terminateRenderer(await app.signIn());

  await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Your account');
});

test('shows an error page after a second renderer termination', async ({ app }) => {
  await app.launchUnlocked();
  await terminateRenderer(await app.openSite('coast.test'));
  const reloadedSite = await app.getSitePage();
  await reloadedSite.waitForURL('https://coast.test/');

  await terminateRenderer(reloadedSite);

  await expect(app.getHeading(messages.pageError.rendererTitle)).toBeVisible();
});
