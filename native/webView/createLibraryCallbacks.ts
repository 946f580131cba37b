import type { NativeSyntheticEvent } from 'react-native';
import type { WebViewProps as LibraryProps } from 'react-native-webview';

import type { WebViewProps } from '@/lib/browser/webView';
import type { ExtensionEvent } from '@/modules/web-session';

import type { Engine } from './engine';
import { LoadReporter } from './LoadReporter';
import type { PendingDialogs } from './PendingDialogs';

interface LibraryCallbacks extends LibraryProps {
  onExtensionEvent(event: NativeSyntheticEvent<{ json: string }>): void;
}

/** Translates the events of one web view. The result holds that view's load state. */
export function createLibraryCallbacks(
  engine: Engine,
  dialogs: PendingDialogs,
  { onEvent, onNavigationRequest }: Pick<WebViewProps, 'onEvent' | 'onNavigationRequest'>,
): LibraryCallbacks {
  const reporter = new LoadReporter(onEvent);
  const loadHandlers = engine.createLoadHandlers(reporter);

  return {
    ...loadHandlers.libraryCallbacks,
    onShouldStartLoadWithRequest: ({ url, isTopFrame, navigationType }) =>
      onNavigationRequest({
        url,
        isMainFrame: isTopFrame,
        // WebKit has no public gesture flag. On Android, web-session reports a gesture as `click`.
        hasUserGesture: navigationType === 'click',
      }),
    onMessage: ({ nativeEvent }) => onEvent({ type: 'messageReceived', data: nativeEvent.data }),
    onRenderProcessGone: () => onEvent({ type: 'rendererTerminated' }),
    onContentProcessDidTerminate: () => onEvent({ type: 'rendererTerminated' }),
    onExtensionEvent({ nativeEvent }) {
      const event = JSON.parse(nativeEvent.json) as ExtensionEvent;
      switch (event.type) {
        case 'dialogRequested':
          return dialogs.addDialog(event.dialog);
        case 'downloadRequested':
        case 'windowRequested':
          return onEvent(event);
        case 'httpBlocked':
          return reporter.failLoad(event.url, 'httpBlocked');
        default:
          return loadHandlers.handleExtensionEvent(event);
      }
    },
  };
}
