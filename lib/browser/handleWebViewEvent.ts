import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';
import { handlePageMessage } from '@/lib/vault/downloads/handlePageMessage';
import { requestDownload } from '@/lib/vault/downloads/requestDownload';

import { applyDecision } from './applyDecision';
import { browserActions } from './browserSlice';
import { getTab } from './browserState';
import { decideNavigation, isUrlAllowed } from './decideNavigation';
import { dialogActions } from './dialogSlice';
import { abandonNavigation } from './navigationCommands';
import { queueDialog } from './pageDialogs';
import { selectLiveView, selectSelectedTabId } from './selectors';
import { MAX_TITLE_LENGTH, type Tab } from './tab';
import { openTab } from './tabCommands';
import { sanitizeLine } from './untrustedText';
import { isSameHost, parseWebUrl } from './webUrl';
import type { WebViewEvent } from './webView';

type EventOfType<Type> = Extract<WebViewEvent, { type: Type }>;

/** Checks the URL again, because some requests never reach `onNavigationRequest`. */
function handleCommit(viewKey: string, tab: Tab, event: EventOfType<'committed'>): AppThunk {
  return (dispatch, getState) => {
    // This is the engine's own error page.
    if (tab.error && tab.viewState === 'failed') return;

    const tabId = tab.id;
    const url = parseWebUrl(event.url);
    if (!url) {
      dispatch(browserActions.pageCleared({ tabId }));
    } else if (isUrlAllowed(url, getState().session.httpAllowedHosts)) {
      dispatch(browserActions.pageCommitted({ tabId, url: url.href }));
      if (!isSameHost(url.href, tab.url ?? '')) dispatch(dialogActions.silencingReset({ viewKey }));
    } else {
      // Hiding the view is not enough: the page would go on sending plain HTTP requests.
      dispatch(browserActions.viewRemoved({ tabId }));
      dispatch(browserActions.errorShown({ tabId, error: { type: 'httpWarning', url: url.href } }));
    }
  };
}

function handleLoadFailure(
  tab: Tab,
  { url, reason, isPageIntact }: EventOfType<'loadFailed'>,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(browserActions.loadFailed({ tabId: tab.id, isPageIntact }));
    if (tab.error) return;
    const { httpAllowedHosts } = getState().session;
    const step = { type: 'failure', url, reason } as const;
    dispatch(applyDecision(tab.id, decideNavigation(step, tab.navigation, httpAllowedHosts)));
  };
}

function handleWindowRequest(opener: Tab, { url }: EventOfType<'windowRequested'>): AppThunk {
  return (dispatch, getState) => {
    const step = { type: 'request', url, source: 'link' } as const;
    const decision = decideNavigation(step, null, getState().session.httpAllowedHosts);
    if (decision.type === 'block') {
      dispatch(noticeShown({ type: 'schemeBlocked' }));
    } else if (dispatch(openTab(opener.id))) {
      dispatch(applyDecision(selectSelectedTabId(getState()), decision));
    }
  };
}

function handleDownload(tab: Tab, { url, mimeType }: EventOfType<'downloadRequested'>): AppThunk {
  return (dispatch) => {
    void dispatch(requestDownload({ url, mimeType }));
    if (!tab.error) dispatch(abandonNavigation(tab));
  };
}

/** The web view's `onEvent`. It ignores a view that is no longer live. */
export function handleWebViewEvent(viewKey: string, event: WebViewEvent): AppThunk {
  return (dispatch, getState) => {
    const view = selectLiveView(getState(), viewKey);
    if (!view) return;
    const { tabId } = view;
    const tab = getTab(getState().browser, tabId);

    switch (event.type) {
      case 'loadStarted':
      case 'loadFinished':
      case 'rendererTerminated':
        dispatch(browserActions[event.type]({ tabId }));
        break;
      case 'progressChanged':
        dispatch(browserActions.progressChanged({ tabId, progress: event.progress }));
        break;
      case 'pageInfoChanged': {
        const { canGoBack, canGoForward } = event;
        const title = sanitizeLine(event.title, MAX_TITLE_LENGTH);
        dispatch(browserActions.pageInfoChanged({ tabId, title, canGoBack, canGoForward }));
        break;
      }
      case 'committed':
        dispatch(handleCommit(viewKey, tab, event));
        break;
      case 'loadFailed':
        dispatch(handleLoadFailure(tab, event));
        break;
      case 'windowRequested':
        dispatch(handleWindowRequest(tab, event));
        break;
      case 'downloadRequested':
        dispatch(handleDownload(tab, event));
        break;
      case 'dialogRequested':
        dispatch(queueDialog(view, tab, event.dialog));
        break;
      case 'dialogCancelled':
        dispatch(dialogActions.dialogCancelled({ viewKey, dialogId: event.dialogId }));
        break;
      case 'messageReceived':
        if (tab.url === null) break;
        void dispatch(handlePageMessage({ tabId, pageUrl: tab.url, data: event.data }));
        break;
      default:
        event satisfies never;
    }
  };
}
