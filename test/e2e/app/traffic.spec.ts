import { expect, expectOneBlankTab, messages, test } from './fixtures';

test('makes no request for first run, unlock, settings, the vault or a wipe', async ({
  app,
  page,
  preview,
}) => {
  const requestUrls: string[] = [];
  const engineMessages: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => {
    requestUrls.push(socket.url());
    socket.on('framesent', ({ payload }) => engineMessages.push(String(payload)));
  });

  await app.launchFirstRun();
  await app.getButton(messages.pin.create).click();
  await app.createPin();
  await app.getButton(messages.biometrics.notNow).click();
  await app.removeFromRecents();
  await app.unlockApp();
  await app.openSettings();
  await app.goBack();
  await app.openVault();
  await expect(page.getByText(messages.vault.empty)).toBeVisible();
  await app.wipeSession();
  await expectOneBlankTab(app);

  // The preview's own server stands for the files inside the installed app.
  expect(requestUrls.filter((url) => new URL(url).host !== new URL(preview.url).host)).toEqual([]);
  expect(engineMessages.join()).toContain('clearAll');
  expect(engineMessages.join()).not.toMatch(/createView|startDownload/);
});
