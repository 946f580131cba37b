import { createBlankTab, type PageError, type Tab } from './tab';

export const MAX_TAB_COUNT = 100;
export const MAX_LIVE_VIEW_COUNT = 8;

/** One instance of a web view. The object never changes: a recreated view has a new `key`. */
export interface LiveView {
  key: string;
  tabId: string;
  initialUrl: string;
}

export interface BrowserState {
  sessionId: string;
  idCount: number;
  /** In the order of opening. Never empty. */
  tabs: Tab[];
  selectedTabId: string;
  /** Every tab's id, from the least to the most recently selected. */
  recentTabIds: string[];
  /** In the order of creation, because reordering a native view detaches it. */
  liveViews: LiveView[];
  /** Kept outside `tabs`, so that a progress event changes no tab. */
  progressByTabId: Record<string, number>;
  /** The setting with which `liveViews` were created. */
  allowAutofill: boolean;
}

// The functions below mutate their arguments, which are the drafts of browserSlice's reducers.

function createId(state: BrowserState): string {
  state.idCount += 1;
  return `${state.sessionId}-${state.idCount}`;
}

export function getTab(state: BrowserState, tabId: string): Tab {
  const tab = state.tabs.find(({ id }) => id === tabId);
  if (!tab) throw new RangeError(`No tab has tabId ${tabId}`);
  return tab;
}

export function findTabView(state: BrowserState, tabId: string): LiveView | undefined {
  return state.liveViews.find((view) => view.tabId === tabId);
}

export function startLoad(state: BrowserState, tab: Tab): void {
  tab.isLoading = true;
  state.progressByTabId[tab.id] = 0;
}

export function endLoad(tab: Tab): void {
  tab.isLoading = false;
  tab.typedUrl = null;
}

export function showError(tab: Tab, error: PageError): void {
  endLoad(tab);
  tab.error = error;
}

function removeView(state: BrowserState, tab: Tab): void {
  state.liveViews = state.liveViews.filter((view) => view.tabId !== tab.id);
  tab.viewState = 'empty';
  tab.canGoBack = false;
  tab.canGoForward = false;
}

/** Removes a view whose load produced no page. */
export function removeFailedView(state: BrowserState, tab: Tab): void {
  // If that load was of the last page itself, Back must not lead to it again.
  const initialUrl = findTabView(state, tab.id)?.initialUrl;
  if (tab.viewState === 'empty' && initialUrl === tab.url) tab.url = null;
  removeView(state, tab);
}

/** Removes the view, and leaves the load of its page pending until `resumeTab`. */
export function suspendTab(state: BrowserState, tab: Tab): void {
  if (tab.viewState === 'committed' && !tab.error) startLoad(state, tab);
  removeView(state, tab);
}

export function createView(state: BrowserState, tab: Tab, initialUrl: string): void {
  removeView(state, tab);
  state.liveViews.push({ key: createId(state), tabId: tab.id, initialUrl });

  const liveTabIds = state.liveViews.map((view) => view.tabId);
  const excessTabIds = state.recentTabIds
    .filter((tabId) => liveTabIds.includes(tabId))
    .slice(0, -MAX_LIVE_VIEW_COUNT);
  for (const tabId of excessTabIds) suspendTab(state, getTab(state, tabId));
}

/** The URL at which a suspended tab resumes, or null if it is blank or shows an error. */
export function getResumeUrl(tab: Tab): string | null {
  return tab.isLoading ? (tab.typedUrl ?? tab.url ?? tab.navigation?.url ?? null) : null;
}

export function resumeTab(state: BrowserState, tab: Tab): void {
  const url = getResumeUrl(tab);
  if (url !== null && !findTabView(state, tab.id)) createView(state, tab, url);
}

export function activateTab(state: BrowserState, tab: Tab): void {
  state.selectedTabId = tab.id;
  state.recentTabIds = [...state.recentTabIds.filter((tabId) => tabId !== tab.id), tab.id];
  resumeTab(state, tab);
}

export function addTab(state: BrowserState, openerId: string | null): void {
  const tab = createBlankTab(createId(state), openerId);
  state.tabs.push(tab);
  activateTab(state, tab);
}

export function removeTab(state: BrowserState, tab: Tab): void {
  removeView(state, tab);
  delete state.progressByTabId[tab.id];
  state.tabs = state.tabs.filter(({ id }) => id !== tab.id);
  state.recentTabIds = state.recentTabIds.filter((tabId) => tabId !== tab.id);
  for (const otherTab of state.tabs) {
    if (otherTab.openerId === tab.id) otherTab.openerId = null;
  }

  const mostRecentTabId = state.recentTabIds.at(-1);
  if (mostRecentTabId === undefined) addTab(state, null);
  else activateTab(state, getTab(state, mostRecentTabId));
}

export function createBrowserState(sessionId: string, allowAutofill: boolean): BrowserState {
  const state: BrowserState = {
    sessionId,
    idCount: 0,
    tabs: [],
    selectedTabId: '',
    recentTabIds: [],
    liveViews: [],
    progressByTabId: {},
    allowAutofill,
  };
  addTab(state, null);
  return state;
}
