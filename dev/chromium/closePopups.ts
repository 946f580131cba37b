import type { Browser } from 'playwright-core';

import { reportEngineError } from './reportEngineError';

/** Closes each window that a page opens before it sends a request. The app opens a tab instead. */
export async function closePopups(browser: Browser): Promise<void> {
  // A popup's first request starts before a CDP session can attach to its page.
  const cdp = await browser.newBrowserCDPSession();

  async function handleRequest(requestId: string, frameId: string) {
    const { targetInfos } = await cdp.send('Target.getTargets');
    if (targetInfos.some(({ targetId, openerId }) => targetId === frameId && openerId)) {
      await cdp.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
      await cdp.send('Target.closeTarget', { targetId: frameId });
    } else {
      await cdp.send('Fetch.continueRequest', { requestId });
    }
  }

  cdp.on('Fetch.requestPaused', ({ requestId, frameId }) => {
    handleRequest(requestId, frameId).catch(reportEngineError);
  });
  await cdp.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
}
