import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { initialSession, sessionReset } from '@/lib/session/sessionSlice';
import { DEFAULT_SETTINGS } from '@/lib/settings/settingsRecord';
import { settingsChanged } from '@/lib/settings/settingsSlice';

import {
  activateTab,
  addTab,
  createBrowserState,
  createView,
  endLoad,
  getResumeUrl,
  getTab,
  removeFailedView,
  removeTab,
  resumeTab,
  showError,
  startLoad,
  suspendTab,
  type BrowserState,
} from './browserState';
import type { Navigation, NavigationError } from './decideNavigation';
import type { Tab } from './tab';
import { isSameHost } from './webUrl';

/** Creates the reducer of an action about one tab. It ignores the action if that tab is closed. */
function createTabReducer<Payload = unknown>(
  updateTab: (state: BrowserState, tab: Tab, payload: Payload) => void,
) {
  return (state: BrowserState, { payload }: PayloadAction<{ tabId: string } & Payload>) => {
    const tab = state.tabs.find(({ id }) => id === payload.tabId);
    if (tab) updateTab(state, tab, payload);
  };
}

const tabReducers = {
  tabSelected: createTabReducer(activateTab),
  tabClosed: createTabReducer(removeTab),
  /** The user started a load, with an address or with a link or button (`typedUrl` null). */
  userNavigated: createTabReducer<Pick<Tab, 'typedUrl'>>((state, tab, { typedUrl }) => {
    // With neither an error nor a load, a failed view would show as a blank tab.
    if (tab.viewState === 'failed') startLoad(state, tab);
    tab.typedUrl = typedUrl;
    tab.navigation = null;
    tab.error = null;
    tab.hasRendererTerminated = false;
  }),
  navigationAllowed: createTabReducer<{ navigation: Navigation }>((_state, tab, payload) => {
    tab.navigation = payload.navigation;
  }),
  viewReplaced: createTabReducer<{ initialUrl: string }>((state, tab, { initialUrl }) =>
    createView(state, tab, initialUrl),
  ),
  viewRemoved: createTabReducer(removeFailedView),
  loadStarted: createTabReducer((state, tab) => {
    if (!tab.error) startLoad(state, tab);
  }),
  progressChanged: createTabReducer<{ progress: number }>((state, tab, { progress }) => {
    state.progressByTabId[tab.id] = progress;
  }),
  pageCommitted: createTabReducer<{ url: string }>((_state, tab, { url }) => {
    tab.url = url;
    tab.typedUrl = null;
    tab.viewState = 'committed';
    // The earlier page can change its history while another host is still connecting.
    if (tab.navigation?.isHttpsAssumed && !isSameHost(tab.navigation.url, url)) return;
    // upgradedUrls outlives the commit, because the page can redirect to HTTP by script.
    const upgradedUrls = tab.navigation?.upgradedUrls ?? [];
    tab.navigation = { url, isHttpsAssumed: false, upgradedUrls };
  }),
  /** A document with no host, such as `about:blank`, replaced the page. */
  pageCleared: createTabReducer((_state, tab) => {
    tab.url = null;
    tab.viewState = 'empty';
  }),
  pageInfoChanged: createTabReducer<Pick<Tab, 'title' | 'canGoBack' | 'canGoForward'>>(
    (_state, tab, { title, canGoBack, canGoForward }) => {
      tab.title = title;
      tab.canGoBack = canGoBack;
      tab.canGoForward = canGoForward;
    },
  ),
  loadFinished: createTabReducer((_state, tab) => endLoad(tab)),
  loadFailed: createTabReducer<{ isPageIntact?: boolean }>((state, tab, { isPageIntact }) => {
    endLoad(tab);
    if (tab.viewState === 'empty') removeFailedView(state, tab);
    else if (!isPageIntact) tab.viewState = 'failed';
  }),
  errorShown: createTabReducer<{ error: NavigationError }>((state, tab, { error }) => {
    showError(tab, error);
    if (tab.viewState === 'empty') removeFailedView(state, tab);
  }),
  /** Returns to the last committed page, or to a blank tab if there is none. */
  navigationAbandoned: createTabReducer((state, tab) => {
    endLoad(tab);
    tab.error = null;
    tab.navigation = null;
    if (tab.viewState === 'committed') return;
    removeFailedView(state, tab);
    if (tab.url === null) return;
    startLoad(state, tab);
    createView(state, tab, tab.url);
  }),
  rendererTerminated: createTabReducer((state, tab) => {
    suspendTab(state, tab);
    const url = getResumeUrl(tab);
    // The usual cause is low memory, so a hidden tab reloads only when it is selected.
    if (url === null || tab.id !== state.selectedTabId) return;
    if (tab.hasRendererTerminated) {
      showError(tab, { type: 'rendererTerminated', url });
      tab.url = null;
    } else {
      tab.hasRendererTerminated = true;
      createView(state, tab, url);
    }
  }),
};

export const browserSlice = createSlice({
  name: 'browser',
  initialState: createBrowserState(initialSession.id, DEFAULT_SETTINGS.allowAutofill),
  reducers: {
    ...tabReducers,
    tabOpened(state, { payload }: PayloadAction<Pick<Tab, 'openerId'>>) {
      addTab(state, payload.openerId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionReset, (state, { payload }) =>
      createBrowserState(payload.id, state.allowAutofill),
    );
    // A web view reads allowAutofill only when it is created.
    builder.addCase(settingsChanged, (state, { payload: { allowAutofill } }) => {
      if (allowAutofill === state.allowAutofill) return;
      state.allowAutofill = allowAutofill;
      for (const tab of state.liveViews.map((view) => getTab(state, view.tabId))) {
        suspendTab(state, tab);
        resumeTab(state, tab);
      }
    });
  },
});

export const browserActions = browserSlice.actions;
