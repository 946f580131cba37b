import type { Page } from 'playwright-core';

import type { AppDriver } from '../preview/AppDriver';

/** Drives the app in English through some of its states, and calls `visitState` in each. */
export type Tour = (app: AppDriver, visitState: (name: string) => Promise<void>) => Promise<void>;

/** Changes the language of the system, which the app follows without losing its state. */
export function setSystemLanguage(page: Page, languageTag: string): Promise<void> {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { configurable: true, value: [tag] });
    window.dispatchEvent(new Event('languagechange'));
    // React renders in a later task, and a measured layout needs one more frame.
    return new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, languageTag);
}
