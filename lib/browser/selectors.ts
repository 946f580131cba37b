import { selectCanLoadPages } from '@/lib/session/sessionSlice';
import type { RootState } from '@/lib/store';

import { findTabView, getTab, type LiveView } from './browserState';
import { NO_DIALOGS, type ViewDialogs } from './dialogSlice';
import { getTabContent, type Tab } from './tab';
import type { PageDialog } from './webView';

// None of these is memoized, because a cache would keep URLs after a wipe. Each returns a
// primitive or an object that is already in the state, so its result is stable without one.

const NO_VIEWS: LiveView[] = [];

export function selectTabs(state: RootState): Tab[] {
  return state.browser.tabs;
}

export function selectTabCount(state: RootState): number {
  return state.browser.tabs.length;
}

export function selectSelectedTabId(state: RootState): string {
  return state.browser.selectedTabId;
}

export function selectSelectedTab(state: RootState): Tab {
  return getTab(state.browser, state.browser.selectedTabId);
}

/** The web views to mount, in render order. */
export function selectLiveViews(state: RootState): LiveView[] {
  return selectCanLoadPages(state) ? state.browser.liveViews : NO_VIEWS;
}

export function selectSelectedView(state: RootState): LiveView | undefined {
  return findTabView(state.browser, state.browser.selectedTabId);
}

/** Null while the selected tab is blank, shows an error or has no document yet. */
export function selectVisibleViewKey(state: RootState): string | null {
  if (getTabContent(selectSelectedTab(state)) !== 'page') return null;
  return selectSelectedView(state)?.key ?? null;
}

/** Undefined if the view was replaced, its tab was closed or its session has ended. */
export function selectLiveView(state: RootState, viewKey: string): LiveView | undefined {
  return selectLiveViews(state).find((view) => view.key === viewKey);
}

/** The selected tab's progress from 0 to 1, or null if it is not loading. */
export function selectLoadProgress(state: RootState): number | null {
  const tab = selectSelectedTab(state);
  return tab.isLoading ? (state.browser.progressByTabId[tab.id] ?? 0) : null;
}

/** Where Back leads from the selected tab, or null if it leads nowhere. */
export function selectBackTarget(state: RootState): 'lastPage' | 'history' | 'opener' | null {
  const tab = selectSelectedTab(state);
  // The engine's error page is a history entry, so going back from it keeps the tab's history.
  if (tab.viewState === 'failed') return tab.canGoBack ? 'history' : 'lastPage';
  if (tab.error) return 'lastPage';
  if (tab.canGoBack) return 'history';
  return tab.openerId === null ? null : 'opener';
}

export function selectCanGoBack(state: RootState): boolean {
  return selectBackTarget(state) !== null;
}

export function selectCanGoForward(state: RootState): boolean {
  const tab = selectSelectedTab(state);
  return tab.canGoForward && getTabContent(tab) === 'page';
}

export function selectViewDialogs(state: RootState, view: LiveView | undefined): ViewDialogs {
  return (view && state.pageDialogs[view.key]) ?? NO_DIALOGS;
}

/** The dialog to show. Those of other tabs wait until their tab is selected. */
export function selectPageDialog(state: RootState): PageDialog | null {
  return selectViewDialogs(state, selectSelectedView(state)).queue[0] ?? null;
}

/** True from the second dialog of a site on. */
export function selectCanSilenceDialogs(state: RootState): boolean {
  return selectViewDialogs(state, selectSelectedView(state)).answeredCount > 0;
}
