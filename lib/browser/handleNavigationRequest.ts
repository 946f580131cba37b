import { noticeShown } from '@/lib/notices/noticeSlice';
import type { AppThunk } from '@/lib/store';

import { applyDecision } from './applyDecision';
import { browserActions } from './browserSlice';
import { getTab } from './browserState';
import { decideNavigation } from './decideNavigation';
import { selectLiveView } from './selectors';
import { getTabContent, hasUncommittedNavigation } from './tab';
import type { NavigationRequest } from './webView';

// The page supplies the content of these frames itself, so they send no request.
const LOCAL_FRAME_URL = /^(about|blob|data):/i;

/** The web view's `onNavigationRequest`. Returns whether `request` may load. */
export function handleNavigationRequest(
  viewKey: string,
  { url, isMainFrame, hasUserGesture }: NavigationRequest,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const view = selectLiveView(state, viewKey);
    if (!view) return false;
    if (!isMainFrame && LOCAL_FRAME_URL.test(url)) return true;

    const { tabId } = view;
    const tab = getTab(state.browser, tabId);
    const isTap = hasUserGesture && getTabContent(tab) === 'page';
    // An engine can pass a tap's gesture on to its redirects, which must not restart the chain.
    const previous = isTap && !hasUncommittedNavigation(tab) ? null : tab.navigation;
    const decision = decideNavigation(
      { type: 'request', url, source: isTap ? 'tappedLink' : 'link' },
      previous,
      state.session.httpAllowedHosts,
    );
    if (decision.type === 'block') {
      if (isTap) dispatch(noticeShown({ type: 'schemeBlocked' }));
      return false;
    }
    if (!isMainFrame) return decision.type === 'allow';
    // The page behind an error page is still running, and must not replace it.
    if (tab.error) return false;

    if (isTap) dispatch(browserActions.userNavigated({ tabId, typedUrl: null }));
    if (decision.type === 'allow') {
      dispatch(browserActions.navigationAllowed({ tabId, navigation: decision.navigation }));
      return true;
    }
    dispatch(applyDecision(tabId, decision));
    return false;
  };
}
