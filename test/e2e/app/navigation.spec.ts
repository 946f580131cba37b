import { OTHER_SCHEME_URLS } from '@/dev/sites/linksSite';

import { expect, messages, test } from './fixtures';

test('searches with the chosen engine', { tag: '@acceptance-11' }, async ({ app, page }) => {
  await app.launchUnlocked();
  const site = await app.openSite('coast.test');
  await app.openSettings();
  await app.getRow(messages.settings.searchEngine).click();
  await page.getByRole('radio', { name: 'Ecosia' }).click();
  await app.goBack();
  const request = site.waitForEvent('request');

  await app.submitAddress('weather');

  expect((await request).url()).toBe('https://www.ecosia.org/search?q=weather');
});

test('loads the first address again after a link was followed', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('coast.test');
  await site.getByRole('link', { name: 'What to pack' }).click();
  await expect(site).toHaveURL('https://coast.test/packing');

  await app.submitAddress('coast.test');

  await expect(site).toHaveURL('https://coast.test/');
});

test('keeps the committed host in the address bar while navigations never commit', async ({
  app,
  preview,
}) => {
  await app.launchUnlocked();
  const site = await app.openSite('links.test');

  for (const path of ['no-content', 'train-tickets.pdf', 'stalled']) {
    const url = `https://files.test/${path}`;
    await test.step(path, async () => {
      await site.evaluate((href) => location.assign(href), url);
      await expect.poll(() => preview.sites.requestLog).toContain(url);
      await expect(app.getAddressField()).toHaveValue('https://links.test/');
    });
  }
});

test('opens nothing for a redirect to another scheme', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('links.test');

  for (const url of Object.values(OTHER_SCHEME_URLS)) {
    const failedRequest = site.waitForEvent('requestfailed');
    await site.evaluate((to) => location.assign(`/redirect?to=${encodeURIComponent(to)}`), url);
    await failedRequest;
  }

  await expect(await app.getSitePage()).toHaveURL('https://links.test/');
  await expect(app.getButton('1 tab')).toBeVisible();
});

test('explains why a tapped link to another app does not open', async ({ app, page }) => {
  await app.launchUnlocked();
  const site = await app.openSite('links.test');

  await site.getByRole('link', { name: 'tel:' }).click();

  await expect(page.getByText(messages.notice.schemeBlocked)).toBeVisible();
});

test('keeps the history when Android Back leaves an error page', async ({ app }) => {
  await app.launchUnlocked();
  await app.openSite('coast.test');
  const site = await app.openSite('coast.test/packing');
  await app.submitAddress('unknown.test');
  await app.getHeading(messages.pageError.connectionTitle).waitFor();
  await expect.poll(() => site.url()).toMatch(/^chrome-error:/);

  await app.pressAndroidBack();
  await expect(app.getAddressField()).toHaveValue('https://coast.test/packing');
  await app.getWebView().waitFor();
  await app.pressAndroidBack();

  await expect(site).toHaveURL('https://coast.test/');
});
