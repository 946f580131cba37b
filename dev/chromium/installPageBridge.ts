import type { CDPSession } from 'playwright-core';

import { reportEngineError } from './reportEngineError';
import { reportPageInfo } from './reportLoadEvents';
import type { ViewHost } from './viewHost';

// Runs in every frame. It provides the phone's postMessage, and reports what CDP has no event for.
const BRIDGE_SCRIPT = `
  window.ReactNativeWebView = { postMessage: (data) => previewPostMessage(String(data)) };

  for (const type of ['copy', 'cut']) {
    addEventListener(type, () => previewCopyText(String(getSelection())), true);
  }

  addEventListener('DOMContentLoaded', () => {
    previewReportTitle('');
    const title = document.querySelector('title');
    if (title) new MutationObserver(() => previewReportTitle('')).observe(title, { childList: true });
  });

  // Chromium would hand another scheme to the operating system.
  navigation.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (/^(https?|about|blob|data):/.test(url)) return;
    event.preventDefault();
    if (window !== top) return;
    if (navigator.userActivation.isActive) previewReportTappedUrl(url);
    else previewReportScriptedUrl(url);
  });
`;

export function installPageBridge(cdp: CDPSession, host: ViewHost) {
  function reportRefusedUrl(url: string, hasUserGesture: boolean) {
    host.requestNavigation({ url, isMainFrame: true, hasUserGesture }).catch(reportEngineError);
  }

  const bindings: Record<string, (payload: string) => void> = {
    previewPostMessage: (data) => host.emitEvent({ type: 'messageReceived', data }),
    previewCopyText: (text) => host.copyText(text),
    previewReportTitle: () => reportPageInfo(cdp, host),
    previewReportTappedUrl: (url) => reportRefusedUrl(url, true),
    previewReportScriptedUrl: (url) => reportRefusedUrl(url, false),
  };
  cdp.on('Runtime.bindingCalled', ({ name, payload }) => bindings[name]?.(payload));

  return Promise.all([
    ...Object.keys(bindings).map((name) => cdp.send('Runtime.addBinding', { name })),
    cdp.send('Page.addScriptToEvaluateOnNewDocument', { source: BRIDGE_SCRIPT }),
  ]);
}
