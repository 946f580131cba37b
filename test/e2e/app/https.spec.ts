import { expect, expectOneBlankTab, getHttpRequests, messages, test } from './fixtures';

const { certificateTitle, connectionTitle, continueOnce, httpTitle } = messages.pageError;

test('sends no HTTP request until "Continue once"', { tag: '@acceptance-7' }, async ({ app }) => {
  await app.launchUnlocked();
  await app.submitAddress('http://plain.test');
  await expect(app.getHeading(httpTitle)).toBeVisible();
  expect(getHttpRequests(app)).toEqual([]);

  await app.getButton(continueOnce).click();

  await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Plain HTTP');
  expect(getHttpRequests(app)).toEqual(['http://plain.test/']);
});

test('warns again after a wipe about a host that has no HTTPS', async ({ app }) => {
  await app.launchUnlocked();
  await app.submitAddress('plain.test');
  await app.getButton(continueOnce).click();
  await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Plain HTTP');

  await app.wipeSession();
  await app.submitAddress('plain.test');

  await expect(app.getHeading(httpTitle)).toBeVisible();
  expect(getHttpRequests(app)).toHaveLength(1);
});

test('upgrades an HTTP link to HTTPS', async ({ app }) => {
  await app.launchUnlocked();
  const site = await app.openSite('links.test');

  await site.getByRole('link', { name: 'HTTP link to a site with HTTPS' }).click();

  await expect(site).toHaveURL('https://coast.test/');
  expect(getHttpRequests(app)).toEqual([]);
});

for (const name of ['HTTP link to a site without HTTPS', 'Post a form over HTTP']) {
  test(`warns and sends nothing for "${name}"`, async ({ app }) => {
    await app.launchUnlocked();
    const site = await app.openSite('links.test');

    await site.getByText(name).click();

    await expect(app.getHeading(httpTitle)).toBeVisible();
    expect(getHttpRequests(app)).toEqual([]);
  });
}

for (const method of ['302', 'script']) {
  test(`warns once when HTTPS redirects to its own HTTP address by ${method}`, async ({
    app,
    preview,
  }) => {
    await app.launchUnlocked();
    await app.submitAddress(`https://downgrade.test/${method}`);

    await app.getButton(continueOnce).click();

    await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Downgraded');
    expect(preview.sites.requestLog).toEqual([
      `https://downgrade.test/${method}`,
      `http://downgrade.test/${method}`,
    ]);
  });
}

test(
  'offers only to close the tab for an expired certificate',
  { tag: '@acceptance-8' },
  async ({ app, page, preview }) => {
    await app.launchUnlocked();

    await app.submitAddress('expired.test');

    await expect(app.getHeading(certificateTitle)).toBeVisible();
    await expect(page.getByRole('button', { name: /continue|proceed|retry/i })).toHaveCount(0);
    await app.getButton(messages.tabs.close).click();
    await expectOneBlankTab(app);
    expect(preview.sites.requestLog).toEqual([]);
  },
);

test('shows "No connection" with Retry for a name that does not resolve', async ({ app }) => {
  await app.launchUnlocked();

  await app.submitAddress('unknown.test');

  await expect(app.getHeading(connectionTitle)).toBeVisible();
  await expect(app.getButton(messages.common.retry)).toBeVisible();
});
