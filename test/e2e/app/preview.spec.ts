import { once } from 'node:events';

import { WebSocket } from 'ws';

import { expect, expectLockScreen, test } from './fixtures';

test('refuses an engine connection from another origin', async ({ preview }) => {
  const socket = new WebSocket(preview.url.replace('http', 'ws'), { origin: 'https://coast.test' });

  await expect(once(socket, 'open')).rejects.toThrow('401');
});

test.describe('in a desktop window, where the frame is scaled down', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test('forwards a click, typing and a paste to the page', async ({ app, page }) => {
    await app.launchUnlocked();
    const site = await app.openSite('login.test');
    const fieldBox = (await site.getByLabel('Password').boundingBox())!;
    const viewBox = (await app.getWebView().boundingBox())!;
    const scale = viewBox.width / site.viewportSize()!.width;
    await page.evaluate(() => navigator.clipboard.writeText(' pasted'));

    await app
      .getWebView()
      .click({ position: { x: (fieldBox.x + 8) * scale, y: (fieldBox.y + 8) * scale } });
    await expect(site.getByLabel('Password')).toBeFocused();
    await page.keyboard.type('Typed');
    await page.keyboard.press('ControlOrMeta+v');

    await expect(site.getByLabel('Password')).toHaveValue('Typed pasted');
  });

  test('leaves the app and returns after the time chosen in the strip', async ({ app, page }) => {
    await app.launchUnlocked();

    await app.getButton('Leave app').click();
    await page.getByRole('group', { name: 'Return after' }).getByText('2 min').click();

    await expectLockScreen(app);
  });
});
