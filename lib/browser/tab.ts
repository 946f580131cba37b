import type { Navigation, NavigationError } from './decideNavigation';

export const MAX_TITLE_LENGTH = 200;

export type PageError = NavigationError | { type: 'rendererTerminated'; url: string };

export interface Tab {
  id: string;
  /** The tab whose link opened this one, while it is open. */
  openerId: string | null;
  /** The last page that committed. */
  url: string | null;
  /** An address that the user asked for, until its load commits or ends. */
  typedUrl: string | null;
  title: string;
  navigation: Navigation | null;
  error: PageError | null;
  /** What the web view holds. After a `failed` load, that can be the engine's own error page. */
  viewState: 'empty' | 'committed' | 'failed';
  isLoading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  /** True from a renderer termination until the user next starts a load. */
  hasRendererTerminated: boolean;
}

/** What fills the tab. Its web view is visible for `page` alone. */
export type TabContent = 'blank' | 'loading' | 'page' | 'error';

export function createBlankTab(id: string, openerId: string | null): Tab {
  return {
    id,
    openerId,
    url: null,
    typedUrl: null,
    title: '',
    navigation: null,
    error: null,
    viewState: 'empty',
    isLoading: false,
    canGoBack: false,
    canGoForward: false,
    hasRendererTerminated: false,
  };
}

export function getTabContent(tab: Tab): TabContent {
  if (tab.error) return 'error';
  if (tab.viewState === 'committed') return 'page';
  return tab.isLoading ? 'loading' : 'blank';
}

export function hasUncommittedNavigation({ navigation, url }: Tab): boolean {
  return navigation !== null && (navigation.isHttpsAssumed || navigation.url !== url);
}

/** The address of the tab, or null for a blank one. It is never a page's uncommitted request. */
export function getDisplayUrl(tab: Tab): string | null {
  if (getTabContent(tab) === 'blank') return null;
  return tab.error?.url ?? tab.typedUrl ?? tab.url;
}

/** The title of the page at `getDisplayUrl`, or an empty string if there is none. */
export function getDisplayTitle(tab: Tab): string {
  return tab.url !== null && getDisplayUrl(tab) === tab.url ? tab.title : '';
}
