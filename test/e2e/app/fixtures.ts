import { test as baseTest, expect } from '@playwright/test';

import messages from '@/data/locales/en.json';

import { AppDriver } from '../preview/AppDriver';
import { type Preview, startPreview } from '../preview/startPreview';

export { expect, messages };

export const test = baseTest.extend<{ app: AppDriver }, { preview: Preview }>({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const preview = await startPreview({ pixelRatio: 1 });
      await provideFixture(preview);
      await preview.stopPreview();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, preview }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    preview.sites.requestLog.length = 0;
    await provideFixture(new AppDriver(page, preview));
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function expectLockScreen(app: AppDriver) {
  await expect(app.getHeading(messages.pin.enter)).toBeVisible();
  await expect(app.getButton(messages.wipe.button)).toBeHidden();
}

export async function expectOneBlankTab(app: AppDriver) {
  await expect(app.page.getByText(messages.browser.tagline)).toBeVisible();
  await expect(app.getButton('1 tab')).toBeVisible();
}

export function getHttpRequests(app: AppDriver): string[] {
  return app.preview.sites.requestLog.filter((url) => url.startsWith('http:'));
}
