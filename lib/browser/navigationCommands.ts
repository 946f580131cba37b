import { noticeShown } from '@/lib/notices/noticeSlice';
import { httpHostAllowed } from '@/lib/session/sessionSlice';
import type { AppThunk } from '@/lib/store';

import { applyDecision } from './applyDecision';
import { browserActions } from './browserSlice';
import { createSearchUrl } from './createSearchUrl';
import { decideNavigation } from './decideNavigation';
import { dialogActions } from './dialogSlice';
import { dismissDialogs } from './pageDialogs';
import { MAX_ADDRESS_LENGTH, parseAddressInput } from './parseAddressInput';
import {
  selectBackTarget,
  selectCanGoForward,
  selectPageDialog,
  selectSelectedTab,
  selectSelectedTabId,
  selectSelectedView,
} from './selectors';
import { getDisplayUrl, getTabContent, type Tab } from './tab';
import { closeTab, switchToTab } from './tabCommands';

function loadAddress(address: { url: string; isSchemeInferred: boolean }): AppThunk {
  return (dispatch, getState) => {
    const { url, isSchemeInferred } = address;
    const tabId = selectSelectedTabId(getState());
    const source = isSchemeInferred ? 'typedWithoutScheme' : 'typed';
    const { httpAllowedHosts } = getState().session;
    const decision = decideNavigation({ type: 'request', url, source }, null, httpAllowedHosts);
    dispatch(browserActions.userNavigated({ tabId, typedUrl: url }));
    dispatch(applyDecision(tabId, decision));
  };
}

function runViewCommand(command: 'goBack' | 'goForward' | 'reload'): AppThunk {
  return (dispatch, getState, { webViews }) => {
    const tabId = selectSelectedTabId(getState());
    dispatch(dismissDialogs(selectSelectedView(getState())));
    dispatch(browserActions.userNavigated({ tabId, typedUrl: null }));
    webViews.get(tabId)?.[command]();
  };
}

function returnToOpener(tab: Tab): AppThunk {
  return (dispatch, getState) => {
    const isSelected = tab.id === selectSelectedTabId(getState());
    if (isSelected && tab.openerId !== null) dispatch(switchToTab(tab.openerId));
    dispatch(closeTab(tab.id));
  };
}

/** Returns to what preceded the tab's error or load: its last page, its opener or a blank tab. */
export function abandonNavigation(tab: Tab): AppThunk {
  return (dispatch) => {
    if (tab.url === null && tab.openerId !== null) dispatch(returnToOpener(tab));
    else dispatch(browserActions.navigationAbandoned({ tabId: tab.id }));
  };
}

/** Opens or searches for the text of the address field. Returns false if it is empty or too long. */
export function submitAddress(input: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (input.length > MAX_ADDRESS_LENGTH) {
      dispatch(noticeShown({ type: 'addressTooLong' }));
      return false;
    }
    const address = parseAddressInput(input);
    if (address.type === 'url') dispatch(loadAddress(address));
    if (address.type === 'search') {
      const url = createSearchUrl(getState().settings.searchEngine, address.query);
      dispatch(loadAddress({ url, isSchemeInferred: false }));
    }
    return address.type !== 'empty';
  };
}

/** "Continue once" on the HTTP warning: allows its host until the next wipe, and loads its URL. */
export function continueOverHttp(): AppThunk {
  return (dispatch, getState) => {
    const { error } = selectSelectedTab(getState());
    if (error?.type !== 'httpWarning') return;
    dispatch(httpHostAllowed(new URL(error.url).hostname));
    dispatch(loadAddress({ url: error.url, isSchemeInferred: false }));
  };
}

/** Back in the menu, and "Go back" on the HTTP warning. Returns false if it leads nowhere. */
export function goBack(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const tab = selectSelectedTab(getState());
    const target = selectBackTarget(getState());
    if (target === 'lastPage') dispatch(abandonNavigation(tab));
    if (target === 'history') dispatch(runViewCommand('goBack'));
    if (target === 'opener') dispatch(returnToOpener(tab));
    return target !== null;
  };
}

/** Android Back. Returns whether the browser consumed the press. */
export function handleBackPress(): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (!selectPageDialog(getState())) return dispatch(goBack());
    dispatch(dismissDialogs(selectSelectedView(getState())));
    return true;
  };
}

export function goForward(): AppThunk {
  return (dispatch, getState) => {
    if (selectCanGoForward(getState())) dispatch(runViewCommand('goForward'));
  };
}

/** Reload in the menu, and Retry on an error page. */
export function reloadPage(): AppThunk {
  return (dispatch, getState) => {
    const tab = selectSelectedTab(getState());
    const view = selectSelectedView(getState());
    const url = getDisplayUrl(tab);
    if (getTabContent(tab) === 'page') {
      dispatch(runViewCommand('reload'));
    } else if (url !== null) {
      dispatch(loadAddress({ url, isSchemeInferred: tab.navigation?.isHttpsAssumed ?? false }));
    }
    if (view) dispatch(dialogActions.silencingReset({ viewKey: view.key }));
  };
}

export function stopLoading(): AppThunk {
  return (dispatch, getState, { webViews }) => {
    const { id: tabId, isLoading } = selectSelectedTab(getState());
    if (!isLoading) return;
    dispatch(dismissDialogs(selectSelectedView(getState())));
    webViews.get(tabId)?.stopLoading();
    dispatch(browserActions.navigationAbandoned({ tabId }));
  };
}
