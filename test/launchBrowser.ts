import { getAddressIcon } from '@/lib/browser/addressBar';
import type { LiveView } from '@/lib/browser/browserState';
import { handleNavigationRequest } from '@/lib/browser/handleNavigationRequest';
import { handleWebViewEvent } from '@/lib/browser/handleWebViewEvent';
import { submitAddress } from '@/lib/browser/navigationCommands';
import { registerWebView } from '@/lib/browser/registerWebView';
import { selectLiveViews, selectSelectedTab, selectSelectedView } from '@/lib/browser/selectors';
import { getDisplayUrl, getTabContent } from '@/lib/browser/tab';
import { openTab } from '@/lib/browser/tabCommands';
import type { AppStore } from '@/lib/store';

import { FakeWebView } from './fakes/FakeWebView';
import { launchUnlockedApp } from './launchApp';

function mountView(store: AppStore, liveView: LiveView): FakeWebView {
  const view = new FakeWebView({
    sessionId: store.getState().session.id,
    initialUrl: liveView.initialUrl,
    pageScript: '',
    allowAutofill: store.getState().settings.allowAutofill,
    isVisible: true,
    onNavigationRequest: (request) =>
      store.dispatch(handleNavigationRequest(liveView.key, request)),
    onEvent: (event) => store.dispatch(handleWebViewEvent(liveView.key, event)),
  });
  store.dispatch(registerWebView(liveView, view.handle));
  return view;
}

/** Keeps one fake mounted for each live view, as the browser screen does. */
export function mountLiveViews(store: AppStore): Map<LiveView, FakeWebView> {
  const mountedViews = new Map<LiveView, FakeWebView>();
  // registerWebView dispatches actions, and React never starts a commit inside another.
  let isCommitting = false;
  store.subscribe(() => {
    if (isCommitting) return;
    isCommitting = true;
    const liveViews = selectLiveViews(store.getState());
    for (const liveView of mountedViews.keys()) {
      if (liveViews.includes(liveView)) continue;
      mountedViews.delete(liveView);
      store.dispatch(registerWebView(liveView, null));
    }
    for (const liveView of liveViews) {
      if (!mountedViews.has(liveView)) mountedViews.set(liveView, mountView(store, liveView));
    }
    isCommitting = false;
  });
  return mountedViews;
}

/** An unlocked app with web views but no screens. Its functions act on the selected tab. */
export async function launchBrowser() {
  const { store, services } = await launchUnlockedApp();
  const { dispatch, getState } = store;
  const mountedViews = mountLiveViews(store);
  const getTab = () => selectSelectedTab(getState());

  function getView(): FakeWebView {
    const liveView = selectSelectedView(getState());
    const view = liveView && mountedViews.get(liveView);
    if (!view) throw new Error('The selected tab has no web view');
    return view;
  }

  function openPage(address: string): FakeWebView {
    dispatch(submitAddress(address));
    getView().completeLoad();
    return getView();
  }

  function openPageInNewTab(address: string): FakeWebView {
    dispatch(openTab());
    return openPage(address);
  }

  return {
    dispatch,
    getState,
    services,
    getTab,
    getView,
    openPage,
    openPageInNewTab,
    getInitialUrls: () => selectLiveViews(getState()).map((view) => view.initialUrl),
    getDisplay: () => ({
      content: getTabContent(getTab()),
      url: getDisplayUrl(getTab()),
      icon: getAddressIcon(getTab()),
    }),
  };
}

export type TestBrowser = Awaited<ReturnType<typeof launchBrowser>>;
