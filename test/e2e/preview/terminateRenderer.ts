import type { Page } from 'playwright-core';

/** Resolves after the app has discarded the view of `site`. */
export async function terminateRenderer(site: Page): Promise<void> {
  const cdp = await site.context().newCDPSession(site);
  const closeEvent = new Promise((resolve) => site.once('close', resolve));
  // The renderer ends before it can answer.
  cdp.send('Page.crash').catch(() => undefined);
  await closeEvent;
}
