import type { AppThunk } from '@/lib/store';

import { browserActions } from './browserSlice';
import { findTabView, getTab } from './browserState';
import type { NavigationDecision } from './decideNavigation';
import { dismissDialogs } from './pageDialogs';

/** Loads the URL of `decision` in the tab, or shows its error. */
export function applyDecision(tabId: string, decision: NavigationDecision): AppThunk {
  return (dispatch, getState, { webViews }) => {
    if (decision.type === 'block') return;
    dispatch(dismissDialogs(findTabView(getState().browser, tabId)));
    if (decision.type === 'error') {
      dispatch(browserActions.errorShown({ tabId, error: decision.error }));
      return;
    }

    const { navigation } = decision;
    dispatch(browserActions.navigationAllowed({ tabId, navigation }));
    dispatch(browserActions.loadStarted({ tabId }));
    // An empty view has no history to lose, and may not have been mounted yet.
    if (getTab(getState().browser, tabId).viewState === 'empty') {
      dispatch(browserActions.viewReplaced({ tabId, initialUrl: navigation.url }));
    } else {
      webViews.get(tabId)?.loadUrl(navigation.url);
    }
  };
}
