import { MAX_FILE_NAME_LENGTH, MAX_URL_LENGTH } from '@/lib/vault/pageFiles/protocol';

import { wrapMethod } from '../common/wrapMethod';
import { addLinkActivationListener } from './addLinkActivationListener';
import { postToApp, relayFrameMessages } from './appBridge';
import { routeFileCommands } from './fileCommandRouter';
import { isMainFrame } from './frameMessages';
import { findBlob, isLocalUrl, offerLocalUrl, trackObjectUrls } from './localUrls';

const DISPLAYABLE_TYPE_PATTERN = /^(text\/(html|plain|xml)|application\/xhtml|image|audio|video)/;

interface PageNavigation {
  url: string;
  /** The name of the browsing context that would load `url`. */
  target: string;
  /** The `download` attribute, or null if there is none. */
  downloadName: string | null;
}

function isSubframeTarget(target: string): boolean {
  if (target === '' || target === '_self') return !isMainFrame;
  if (target === '_parent') return window.parent !== window.top;
  return document.querySelector(`iframe[name="${CSS.escape(target)}"]`) !== null;
}

// A tab loads no blob: or data: URL, but a frame can display one as part of the page.
function isDisplayedInSubframe({ url, target }: PageNavigation): boolean {
  if (!isSubframeTarget(target)) return false;
  const blob = findBlob(url);
  return !blob || DISPLAYABLE_TYPE_PATTERN.test(blob.type);
}

/** Hands `navigation` to the app if it is a download, and returns whether it did. */
function offerDownload(navigation: PageNavigation): boolean {
  const { url, downloadName } = navigation;
  // Cutting the start keeps the extension.
  const fileName = downloadName?.slice(-MAX_FILE_NAME_LENGTH) || null;
  if (isLocalUrl(url)) {
    if (downloadName === null && isDisplayedInSubframe(navigation)) return false;
    void offerLocalUrl(url, fileName);
    return true;
  }
  if (downloadName === null || !/^https?:/.test(url) || url.length > MAX_URL_LENGTH) return false;
  postToApp({ type: 'link', url, fileName });
  return true;
}

/** Hands the app the downloads that a web view does not report, or reports without content. */
export function interceptDownloads(): void {
  trackObjectUrls();
  if (isMainFrame) {
    relayFrameMessages();
    routeFileCommands();
  }

  addLinkActivationListener((link, event) => {
    const downloadName = link.getAttribute('download');
    if (offerDownload({ url: link.href, target: link.target, downloadName })) {
      event.preventDefault();
    }
  });

  wrapMethod(window, 'open', ({ args: [url, target], callOriginal }) => {
    if (!url || !isLocalUrl(String(url))) return callOriginal();
    const navigation = { url: new URL(url).href, target: target || '_blank', downloadName: null };
    return offerDownload(navigation) ? null : callOriginal();
  });

  // `location` cannot be wrapped, so only an engine with the Navigation API reports an assignment.
  window.navigation?.addEventListener('navigate', (event) => {
    const { cancelable, destination, downloadRequest: downloadName } = event;
    if (!cancelable || destination.sameDocument) return;
    if (offerDownload({ url: destination.url, target: '_self', downloadName })) {
      event.preventDefault();
    }
  });
}
