import type { NetworkFailure } from '@/lib/browser/webView';

import { escapeForFoundation } from '../escapeForFoundation';
import type { Engine, LoadHandlers } from './engine';
import type { LoadReporter } from './LoadReporter';

/** The codes of NSURLErrorDomain. */
const FAILURES_BY_ERROR_CODE: Record<number, NetworkFailure> = {
  [-1001]: 'connection', // TimedOut
  [-1003]: 'offline', // CannotFindHost
  [-1004]: 'connection', // CannotConnectToHost
  [-1005]: 'connection', // NetworkConnectionLost
  [-1006]: 'offline', // DNSLookupFailed
  [-1009]: 'offline', // NotConnectedToInternet
  [-1018]: 'offline', // InternationalRoamingOff
  [-1020]: 'offline', // DataNotAllowed
  [-1200]: 'connection', // SecureConnectionFailed
  [-1201]: 'certificate', // ServerCertificateHasBadDate
  [-1202]: 'certificate', // ServerCertificateUntrusted
  [-1203]: 'certificate', // ServerCertificateHasUnknownRoot
  [-1204]: 'certificate', // ServerCertificateNotYetValid
};

function createLoadHandlers(reporter: LoadReporter): LoadHandlers {
  let pendingUrl = '';
  let committedUrl: string | null = null;

  function commitUrl(url: string) {
    committedUrl = url;
    reporter.emitEvent({ type: 'committed', url });
  }

  return {
    libraryCallbacks: {
      // The library sends this for each allowed main-frame request and redirect, before any commit.
      onLoadStart({ nativeEvent }) {
        pendingUrl = nativeEvent.url;
      },
      onLoadProgress: ({ nativeEvent }) => reporter.reportProgress(nativeEvent.progress),
      // The error's own `url` is that of the previous page.
      onError({ nativeEvent }) {
        const reason = FAILURES_BY_ERROR_CODE[nativeEvent.code] ?? 'other';
        // WKWebView has no error page of its own.
        reporter.failLoad(pendingUrl, reason, { isPageIntact: true });
      },
    },

    handleExtensionEvent(event) {
      if (event.type === 'committed') commitUrl(event.url);
      if (event.type !== 'stateChanged') return;

      // With no load in progress, a new URL is a same-document navigation.
      const hasUrlChanged = committedUrl !== null && event.url !== '' && event.url !== committedUrl;
      if (hasUrlChanged && !event.isLoading) commitUrl(event.url);
      reporter.updatePageInfo(event);
      if (event.isLoading) reporter.startLoad();
      else reporter.finishLoad();
    },
  };
}

export const iosEngine: Engine = {
  props: {
    allowsBackForwardNavigationGestures: true,
    allowsInlineMediaPlayback: true,
    allowsLinkPreview: false,
    allowsPictureInPictureMediaPlayback: false,
    // The library would restore an old status bar style whenever the cover's window hides.
    autoManageStatusBarEnabled: false,
    dataDetectorTypes: 'none',
    decelerationRate: 'normal',
    fraudulentWebsiteWarningEnabled: false,
    // Keeps the library from opening the persistent store before the session's replaces it.
    incognito: true,
    mediaCapturePermissionGrantType: 'deny',
  },
  hasSharedRenderer: false,
  encodeUrl: escapeForFoundation,
  createLoadHandlers,
};
