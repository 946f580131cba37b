import { expect } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { openHtml } from './openHtml';
import { test } from './sharedContext';

test.beforeEach(async ({ page }) => {
  await page.addInitScript(getPageScript({ allowAutofill: false }));
  await openHtml(
    page,
    '<main><button onclick="parentNode.requestFullscreen()">Expand</button><input><input type="range"></main>',
  );
  await page.getByRole('button').click();
  await page.locator('main:fullscreen').waitFor();
});

test('ends full screen when a text field gets the focus', async ({ page }) => {
  await page.getByRole('textbox').focus();

  await expect(page.locator('main:fullscreen')).toHaveCount(0);
});

test('stays in full screen when a slider gets the focus', async ({ page }) => {
  await page.evaluate('document.exitFullscreen = () => (document.title = "exited"); undefined');

  await page.getByRole('slider').focus();

  expect(await page.title()).toBe('');
});
