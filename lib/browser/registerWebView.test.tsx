import { act, render } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';

import { wipeSession } from '@/lib/session/wipeSession';
import { saveSettings } from '@/lib/settings/updateSettings';
import { launchUnlockedApp, type TestApp } from '@/test/launchApp';

import { handleWebViewEvent } from './handleWebViewEvent';
import { reloadPage, submitAddress } from './navigationCommands';
import { registerWebView } from './registerWebView';
import { selectLiveViews, selectPageDialog } from './selectors';

/** Renders on every action, each time with a new ref callback. */
function LiveViews({ app: { store, services } }: { app: TestApp }) {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return selectLiveViews(state).map((view) => (
    <services.WebView
      key={view.key}
      ref={(handle) => store.dispatch(registerWebView(view, handle))}
      sessionId={state.session.id}
      initialUrl={view.initialUrl}
      pageScript=""
      allowAutofill={state.settings.allowAutofill}
      isVisible
      onNavigationRequest={() => true}
      onEvent={(event) => store.dispatch(handleWebViewEvent(view.key, event))}
    />
  ));
}

async function renderPage() {
  const app = await launchUnlockedApp();
  const { webEngine } = app.services;
  app.store.dispatch(submitAddress('a.test'));
  render(<LiveViews app={app} />);
  act(() => webEngine.getNewestView().completeLoad());
  return { store: app.store, webEngine };
}

it('sends commands to the view that replaced an earlier one', async () => {
  const { store, webEngine } = await renderPage();
  await act(() => store.dispatch(saveSettings({ allowAutofill: true })));
  act(() => webEngine.getNewestView().completeLoad());

  act(() => store.dispatch(reloadPage()));

  expect(webEngine.views.map((view) => view.commands)).toEqual([[{ type: 'reload' }]]);
});

it('keeps a dialog open when only the ref callback changes', async () => {
  const { store, webEngine } = await renderPage();

  act(() => webEngine.getNewestView().requestDialog());

  expect(selectPageDialog(store.getState())).not.toBeNull();
});

it('dismisses the dialog of a view that unmounts', async () => {
  const { store, webEngine } = await renderPage();
  const view = webEngine.getNewestView();
  act(() => view.requestDialog());

  await act(() => store.dispatch(saveSettings({ allowAutofill: true })));

  expect(view.commands).toMatchObject([{ response: { isAccepted: false } }]);
});

it('keeps no handle after a wipe', async () => {
  const { store } = await renderPage();

  await act(() => store.dispatch(wipeSession('manual')));

  expect(store.dispatch((_dispatch, _getState, { webViews }) => webViews.size)).toBe(0);
});
