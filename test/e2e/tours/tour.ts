import type { Page } from 'playwright-core';

import type { AppDriver } from '../preview/AppDriver';

/** Drives the app in English through some of its states, and calls `visitState` in each. */
export type Tour = (app: AppDriver, visitState: (name: string) => Promise<void>) => Promise<void>;

/** Changes the language of the system, which the app follows without losing its state. */
export function setSystemLanguage(page: Page, languageTag: string): Promise<void> {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { configurable: true, value: [tag] });
    window.dispatchEvent(new Event('languagechange'));
    // React renders in a message task that it has already posted, so this one runs after it.
    const { port1, port2 } = new MessageChannel();
    port2.postMessage(null);
    return new Promise<void>((resolve) => (port1.onmessage = () => resolve()));
  }, languageTag);
}
