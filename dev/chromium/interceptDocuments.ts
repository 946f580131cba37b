import type { CDPSession } from 'playwright-core';

import { reportEngineError } from './reportEngineError';
import type { ViewHost } from './viewHost';

const DISPLAYABLE_TYPE_PATTERN =
  /^(text\/(?!csv)|image\/|audio\/|video\/)|[/+](json|xml|javascript)$/;

/** Pauses each document's request and response, to apply the app's policy and to find downloads. */
export function interceptDocuments(cdp: CDPSession, mainFrameId: string, host: ViewHost) {
  let hasUserGesture = false;

  async function isRequestAllowed(url: string, method: string, isMainFrame: boolean) {
    // As on Android, a form post skips onNavigationRequest and meets the native HTTP check alone.
    if (method === 'GET' && !(await host.requestNavigation({ url, isMainFrame, hasUserGesture }))) {
      return false;
    }
    const { protocol, hostname } = new URL(url);
    if (!isMainFrame || protocol !== 'http:' || host.isHttpAllowed(hostname)) return true;
    host.emitEvent({ type: 'loadFailed', url, reason: 'httpBlocked', isPageIntact: true });
    return false;
  }

  async function isResponseAllowed(url: string, headers: Map<string, string>) {
    const location = headers.get('location');
    if (location) {
      // Chromium hands another scheme to the operating system, with no request to intercept.
      if (!URL.canParse(location) || /^https?:/i.test(location)) return true;
      await host.requestNavigation({ url: location, isMainFrame: true, hasUserGesture });
      return false;
    }
    const mimeType = headers.get('content-type')?.split(';')[0]?.trim().toLowerCase() ?? null;
    const isAttachment = /^attachment/i.test(headers.get('content-disposition') ?? '');
    if (!isAttachment && (!mimeType || DISPLAYABLE_TYPE_PATTERN.test(mimeType))) return true;
    host.emitEvent({ type: 'downloadRequested', url, mimeType });
    return false;
  }

  cdp.on('Network.requestWillBeSent', (event) => {
    if (event.type === 'Document') hasUserGesture = event.hasUserGesture ?? false;
  });

  cdp.on('Fetch.requestPaused', async (event) => {
    const { requestId, request, responseHeaders, responseErrorReason } = event;
    const isMainFrame = event.frameId === mainFrameId;
    const url = request.url + (request.urlFragment ?? '');
    try {
      let isAllowed = true;
      if (!responseHeaders && !responseErrorReason) {
        isAllowed = await isRequestAllowed(url, request.method, isMainFrame);
      } else if (responseHeaders && isMainFrame) {
        const headers = new Map(
          responseHeaders.map(({ name, value }) => [name.toLowerCase(), value]),
        );
        isAllowed = await isResponseAllowed(url, headers);
      }
      if (isAllowed) await cdp.send('Fetch.continueRequest', { requestId });
      else await cdp.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' });
    } catch (error) {
      reportEngineError(error);
    }
  });

  return cdp.send('Fetch.enable', {
    handleAuthRequests: true,
    patterns: [
      { resourceType: 'Document', requestStage: 'Request' },
      { resourceType: 'Document', requestStage: 'Response' },
    ],
  });
}
