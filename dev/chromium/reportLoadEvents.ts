import type { CDPSession } from 'playwright-core';

import type { NetworkFailure } from '@/lib/browser/webView';

import { reportEngineError } from './reportEngineError';
import type { ViewHost } from './viewHost';

function getFailureReason(errorText: string): NetworkFailure {
  if (/ERR_CERT_/.test(errorText)) return 'certificate';
  if (/ERR_(NAME_|INTERNET_DISCONNECTED)/.test(errorText)) return 'offline';
  if (/ERR_(CONNECTION_|SSL_|TIMED_OUT|EMPTY_RESPONSE)/.test(errorText)) return 'connection';
  return 'other';
}

export function reportPageInfo(cdp: CDPSession, host: ViewHost): void {
  cdp.send('Page.getNavigationHistory').then(({ entries, currentIndex }) => {
    host.emitEvent({
      type: 'pageInfoChanged',
      title: entries[currentIndex]?.title ?? '',
      // Entry 0 is the about:blank with which Chromium creates a page.
      canGoBack: currentIndex > 1,
      canGoForward: currentIndex < entries.length - 1,
    });
  }, reportEngineError);
}

/** Turns the main frame's CDP events into the load events of `WebViewEvent`. */
export function reportLoadEvents(cdp: CDPSession, mainFrameId: string, host: ViewHost): void {
  let pendingRequest: { requestId: string; url: string } | null = null;
  let hasLoadFailed = false;

  function reportCommit(url: string) {
    host.emitEvent({ type: 'committed', url });
    reportPageInfo(cdp, host);
  }

  cdp.on('Network.requestWillBeSent', ({ frameId, type, requestId, request, redirectResponse }) => {
    if (frameId !== mainFrameId || type !== 'Document') return;
    pendingRequest = { requestId, url: request.url + (request.urlFragment ?? '') };
    if (redirectResponse) return;
    hasLoadFailed = false;
    host.emitEvent({ type: 'loadStarted' });
    host.emitEvent({ type: 'progressChanged', progress: 0.1 });
  });

  cdp.on('Network.loadingFailed', ({ requestId, errorText }) => {
    if (requestId !== pendingRequest?.requestId || errorText === 'net::ERR_ABORTED') return;
    hasLoadFailed = true;
    const { url } = pendingRequest;
    host.emitEvent({ type: 'loadFailed', url, reason: getFailureReason(errorText) });
  });

  cdp.on('Page.frameNavigated', ({ frame }) => {
    // unreachableUrl marks Chromium's own error page.
    if (frame.id !== mainFrameId || frame.unreachableUrl) return;
    if (frame.loaderId === pendingRequest?.requestId) pendingRequest = null;
    reportCommit(frame.url + (frame.urlFragment ?? ''));
    host.emitEvent({ type: 'progressChanged', progress: 0.6 });
  });

  cdp.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
    if (frameId === mainFrameId) reportCommit(url);
  });

  cdp.on('Page.frameStoppedLoading', ({ frameId }) => {
    if (frameId !== mainFrameId) return;
    reportPageInfo(cdp, host);
    if (hasLoadFailed) return;
    host.emitEvent({ type: 'progressChanged', progress: 1 });
    host.emitEvent({ type: 'loadFinished' });
  });
}
