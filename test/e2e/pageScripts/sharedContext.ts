import { type BrowserContext, test as baseTest } from '@playwright/test';

/** Each test gets a new page in its worker's context. A new context would double its duration. */
export const test = baseTest.extend<object, { sharedContext: BrowserContext }>({
  sharedContext: [
    async ({ browser }, provideFixture) => {
      const context = await browser.newContext();
      // Chromium closes the context's window with its last page.
      await context.newPage();
      await provideFixture(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ sharedContext }, provideFixture) => {
    const page = await sharedContext.newPage();
    await provideFixture(page);
    await page.close();
    await sharedContext.clearPermissions();
  },
});
