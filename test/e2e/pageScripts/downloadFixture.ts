import type { Page } from '@playwright/test';

import { openHtml } from './openHtml';
import { BRIDGE_SCRIPTS, PageConnection } from './PageConnection';
import { test as baseTest } from './sharedContext';

/** Declares `url`, the object URL of a file that contains "content", and a detached `link` to it. */
export const CREATE_LINK_SCRIPT = `
  var url = URL.createObjectURL(new Blob(['content'], { type: 'application/pdf' }));
  var link = Object.assign(document.createElement('a'), { href: url, download: 'ticket.pdf' });
  link.append('Download');`;

/** The least capable engine: no bridge in frames and, like iOS 18, no Navigation API. */
export const test = baseTest.extend<{ connection: PageConnection }>({
  connection: async ({ page }, provideFixture) => {
    const setupScript = `${BRIDGE_SCRIPTS.mainFrameOnly} window.navigation = undefined;`;
    await provideFixture(await PageConnection.connectToPage(page, setupScript));
  },
});

/** Opens `html` under a policy that refuses `fetch` for `blob:` and `data:` URLs. */
export function openStrictHtml(page: Page, html = ''): Promise<void> {
  return openHtml(page, html, { 'content-security-policy': "connect-src 'none'" });
}
