import type { AppThunk } from '@/lib/store';

/**
 * Resolves once the app is in the foreground and has decided whether the session expired. The
 * result of a dialog or a request can arrive before the lifecycle events that precede it.
 */
export function waitForTimeoutCheck(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { appLifecycle }) => {
    const { backgroundedAt, foregroundCount } = getState().session;
    if (backgroundedAt === null && foregroundCount === appLifecycle.getForegroundCount()) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = appLifecycle.addForegroundListener(() => {
        unsubscribe();
        resolve();
      });
    });
  };
}
