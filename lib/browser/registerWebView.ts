import type { AppThunk } from '@/lib/store';

import type { LiveView } from './browserState';
import { dialogActions } from './dialogSlice';
import { dismissDialogs } from './pageDialogs';
import { selectLiveView } from './selectors';
import type { WebViewHandle } from './webView';

/** The web view's `ref` callback. `handle` is null when React detaches the ref. */
export function registerWebView(view: LiveView, handle: WebViewHandle | null): AppThunk {
  return (dispatch, getState, { webViews }) => {
    if (handle) {
      webViews.set(view.tabId, handle);
      return;
    }
    // React also detaches the ref of a mounted view whenever the callback changes.
    if (!selectLiveView(getState(), view.key)) {
      dispatch(dismissDialogs(view));
      dispatch(dialogActions.viewUnmounted({ viewKey: view.key }));
    }
    webViews.delete(view.tabId);
  };
}
