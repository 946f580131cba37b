import { expect } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { openHtml } from './openHtml';
import { test } from './sharedContext';

test.beforeEach(async ({ page }) => {
  // Chromium drops -webkit-touch-callout, so the sheet sets a custom property instead.
  await page.addInitScript(() => {
    const { replaceSync } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.replaceSync = function (text) {
      replaceSync.call(this, text.replace('-webkit-touch-callout', '--touch-callout'));
    };
  });
  await page.addInitScript(getPageScript({ allowAutofill: false }));
  await openHtml(page, '<p>Text</p>', { 'content-security-policy': "default-src 'none'" });
});

test('turns the callout off under a policy that refuses all styles', async ({ page }) => {
  await expect(page.getByText('Text')).toHaveCSS('--touch-callout', 'none');
});

test('turns the callout off again after the page replaces its adopted sheets', async ({ page }) => {
  await page.evaluate('document.adoptedStyleSheets = []');

  await page.getByText('Text').click();

  await expect(page.getByText('Text')).toHaveCSS('--touch-callout', 'none');
});
