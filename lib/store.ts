import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { browserReducers } from './browser/browserReducers';
import type { WebViewHandle } from './browser/webView';
import { createTaskQueue, type TaskQueue } from './common/createTaskQueue';
import { lockSlice } from './lock/lockSlice';
import { noticeSlice } from './notices/noticeSlice';
import type { Services } from './services';
import { launchSlice } from './session/launchSlice';
import { initialSession, sessionSlice } from './session/sessionSlice';
import { settingsSlice } from './settings/settingsSlice';
import { vaultReducers } from './vault/vaultReducers';
import { createVaultRuntime, type VaultRuntime } from './vault/vaultRuntime';

/** The thunks' extra argument: the services, and the objects that cannot be Redux state. */
interface ThunkContext extends Services {
  /** The mounted web views, by tab id. */
  webViews: Map<string, WebViewHandle>;
  vault: VaultRuntime;
  enqueueWipe: TaskQueue;
  enqueueLockTask: TaskQueue;
  enqueueSettingsTask: TaskQueue;
}

const rootReducer = combineReducers({
  launch: launchSlice.reducer,
  lock: lockSlice.reducer,
  notice: noticeSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  ...browserReducers,
  ...vaultReducers,
});

export function createAppStore(services: Services) {
  const extraArgument: ThunkContext = {
    ...services,
    webViews: new Map(),
    vault: createVaultRuntime(services),
    enqueueWipe: createTaskQueue(),
    enqueueLockTask: createTaskQueue(),
    enqueueSettingsTask: createTaskQueue(),
  };
  const foregroundCount = services.appLifecycle.getForegroundCount();
  return configureStore({
    reducer: rootReducer,
    preloadedState: { session: { ...initialSession, foregroundCount } },
    // The development checks traverse the whole state, every vault item included, on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The DevTools keep past states, which a wipe cannot reach.
    devTools: false,
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
