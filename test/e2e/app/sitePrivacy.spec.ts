import { expect, messages, test } from './fixtures';

test(
  'denies location, camera, microphone and notifications with no prompt',
  { tag: '@acceptance-12' },
  async ({ app, page }) => {
    await app.launchUnlocked();
    const site = await app.openSite('device.test');

    for (const name of ['Location', 'Camera', 'Microphone', 'Notifications']) {
      await site.getByRole('button', { name }).click();
      await expect(site.getByRole('status')).toHaveText(`${name} denied`);
    }

    await expect(page.getByRole('dialog')).toBeHidden();
  },
);

test('blocks a cookie in a third-party frame that it accepts from the first party', async ({
  app,
}) => {
  await app.launchUnlocked();
  await app.submitAddress('tracker.test');
  await expect((await app.getSitePage()).getByRole('heading')).toHaveText('Cookie received');

  const site = await app.openSite('cookies.test');

  await expect(site.frameLocator('iframe').getByRole('heading')).toHaveText('Cookie blocked');
});

test('reloads an open tab signed in, with its fields open, when autofill is allowed', async ({
  app,
  page,
}) => {
  await app.launchUnlocked();
  const site = await app.signIn();
  await expect(site.getByLabel('Email for tickets')).toHaveAttribute('autocomplete', 'off');

  await app.openSettings();
  await app.getRow(messages.autofill.title).click();
  await page.getByRole('switch', { name: messages.autofill.allow }).click();
  await app.goBack();
  await app.goBack();

  const reloadedSite = await app.getSitePage();
  await expect(reloadedSite.getByRole('heading')).toHaveText('Your account');
  await expect(reloadedSite.getByLabel('Email for tickets')).toHaveAttribute(
    'autocomplete',
    'email',
  );
});

test('uploads the file that the user picks', async ({ app, page }) => {
  await app.launchUnlocked();
  const site = await app.openSite('device.test/upload');
  await site.getByLabel('Document').focus();
  const picker = page.waitForEvent('filechooser');
  await app.getWebView().press('Enter');

  await (
    await picker
  ).setFiles({ name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('tide') });

  await expect(site.getByRole('status')).toHaveText('note.txt, 4 bytes');
});
