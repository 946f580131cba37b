import { removeFragment } from '@/lib/browser/webUrl';
import type { NetworkFailure } from '@/lib/browser/webView';

import type { Engine, LoadHandlers } from './engine';
import type { LoadReporter } from './LoadReporter';

const FAILURES_BY_ERROR_CODE: Record<number, NetworkFailure> = {
  [-2]: 'offline', // ERROR_HOST_LOOKUP
  [-6]: 'connection', // ERROR_CONNECT
  [-8]: 'connection', // ERROR_TIMEOUT
  [-11]: 'connection', // ERROR_FAILED_SSL_HANDSHAKE
};

/** `description` is Chromium's name for the error. Many errors have no code of their own. */
function getNetworkFailure(code: number, description: string): NetworkFailure {
  if (/^net::ERR_(CERT|SSL_PINNED_KEY|SSL_SERVER_CERT)/.test(description)) return 'certificate';
  if (/^net::ERR_(SSL_|EMPTY_RESPONSE)/.test(description)) return 'connection';
  return FAILURES_BY_ERROR_CODE[code] ?? 'other';
}

function createLoadHandlers(reporter: LoadReporter): LoadHandlers {
  let isErrorPage = false;
  // An error status with no body gets Chromium's error page, but no onError. It differs from an
  // error status with a body only in that onLoad precedes the commit.
  let uncommittedHttpErrorUrl: string | null = null;
  let emptyResponseUrl: string | null = null;

  return {
    libraryCallbacks: {
      // Progress is the only signal that starts and ends every load, stopped ones included.
      onLoadProgress({ nativeEvent: { progress } }) {
        if (progress < 1) reporter.startLoad();
        reporter.reportProgress(progress);
        if (progress === 1) reporter.finishLoad();
      },
      // The library sends this from doUpdateVisitedHistory, so it is the commit.
      onLoadStart({ nativeEvent }) {
        const { url, title, canGoBack, canGoForward } = nativeEvent;
        const hasLoadFailed = 'hasLoadFailed' in nativeEvent && nativeEvent.hasLoadFailed === true;
        isErrorPage = hasLoadFailed || removeFragment(url) === emptyResponseUrl;
        uncommittedHttpErrorUrl = null;
        emptyResponseUrl = null;
        if (!isErrorPage) reporter.emitEvent({ type: 'committed', url });
        reporter.updatePageInfo({ title: isErrorPage ? '' : title, canGoBack, canGoForward });
      },
      onError({ nativeEvent: { url, code, description } }) {
        reporter.failLoad(url, getNetworkFailure(code, description));
      },
      onHttpError({ nativeEvent: { url } }) {
        uncommittedHttpErrorUrl = removeFragment(url);
      },
      onLoad({ nativeEvent: { url } }) {
        if (removeFragment(url) !== uncommittedHttpErrorUrl) return;
        emptyResponseUrl = uncommittedHttpErrorUrl;
        uncommittedHttpErrorUrl = null;
        reporter.failLoad(url, 'other');
      },
    },

    handleExtensionEvent(event) {
      if (event.type === 'titleChanged' && !isErrorPage) {
        reporter.updatePageInfo({ title: event.title });
      } else if (event.type === 'certificateRejected') {
        const isMainFrame = removeFragment(event.url) === removeFragment(event.mainFrameUrl);
        if (isMainFrame) reporter.failLoad(event.url, 'certificate');
      }
    },
  };
}

export const androidEngine: Engine = {
  // `incognito` is absent: on Android it deletes every tab's cookies at each mount.
  props: {
    allowsFullscreenVideo: true,
    geolocationEnabled: false,
    saveFormDataDisabled: true,
    thirdPartyCookiesEnabled: false,
  },
  hasSharedRenderer: true,
  encodeUrl: (url) => url,
  createLoadHandlers,
};
