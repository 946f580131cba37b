import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Services, SessionConfiguration, Unsubscribe } from '@/lib/services';
import { selectTimeoutMs } from '@/lib/settings/settingsSlice';
import type { AppStore, RootState } from '@/lib/store';

import { loadStoredState } from './loadStoredState';
import { recordCopy } from './sessionClipboard';
import { handleBackground, handleForeground } from './sessionTimeout';
import { wipeSession } from './wipeSession';

const selectSessionConfiguration = createSelector(
  [
    (state: RootState) => state.session.id,
    selectTimeoutMs,
    (state: RootState) => state.session.copyCount > 0,
    (state: RootState) => state.session.httpAllowedHosts,
  ],
  (sessionId, timeoutMs, hasCopiedContent, httpAllowedHosts): SessionConfiguration => ({
    sessionId,
    timeoutMs,
    hasCopiedContent,
    httpAllowedHosts,
  }),
  // The default cache keeps an entry for every sessionId. This one keeps the last result alone.
  { memoize: lruMemoize },
);

/** Calls `listener` with the selected value now, and again whenever the value changes. */
function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selectValue(store.getState());
  listener(previousValue);
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}

/** Performs a cold start and connects `store` to the device. The result disconnects it. */
export function startApp(store: AppStore, services: Services): Unsubscribe {
  const { appLifecycle, clipboard, inputPrivacy, webDataStore } = services;

  void store.dispatch(wipeSession('launch'));
  void store.dispatch(loadStoredState());

  // Store listeners run before React renders, so native code is configured before a view mounts.
  const subscriptions = [
    observeStore(store, selectSessionConfiguration, (configuration) =>
      webDataStore.configureSession(configuration),
    ),
    observeStore(
      store,
      (state) => state.settings.allowAutofill,
      (isAllowed) => inputPrivacy.setAutofillAllowed(isAllowed),
    ),
    appLifecycle.addBackgroundListener((event) => store.dispatch(handleBackground(event))),
    appLifecycle.addForegroundListener((event) => store.dispatch(handleForeground(event))),
    // The oldest listener: it gets the Back presses that no screen consumes.
    appLifecycle.addBackListener(() => {
      appLifecycle.moveToBackground();
      return true;
    }),
    clipboard.addCopyListener(() => void store.dispatch(recordCopy())),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
