import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import useLatestCallback from 'use-latest-callback';

import type { WebViewProps } from '@/lib/browser/webView';

import { androidEngine } from './androidEngine';
import { createLibraryCallbacks } from './createLibraryCallbacks';
import { iosEngine } from './iosEngine';
import { PendingDialogs } from './PendingDialogs';

/** Props that the react-native-webview patch adds. */
interface PatchedProps {
  importantForAutofill: 'auto' | 'noExcludeDescendants';
  paused: boolean;
}

const engine = Platform.OS === 'android' ? androidEngine : iosEngine;

// The library hands a URL outside this list to another app, without asking onNavigationRequest.
const ALL_ORIGINS = ['*'];

// The library's defaults are a white overlay and an error page in English.
const renderNothing = () => <></>;

export function NativeWebView({ ref, isVisible, ...props }: WebViewProps) {
  const libraryRef = useRef<WebView<PatchedProps>>(null);
  const [{ sessionId, initialUrl, pageScript, allowAutofill }] = useState(props);
  const onEvent = useLatestCallback(props.onEvent);
  const onNavigationRequest = useLatestCallback(props.onNavigationRequest);
  const [dialogs] = useState(() => new PendingDialogs(onEvent));
  const [callbacks] = useState(() =>
    createLibraryCallbacks(engine, dialogs, { onEvent, onNavigationRequest }),
  );

  useEffect(() => {
    dialogs.setCanBlockPage(isVisible || !engine.hasSharedRenderer);
  }, [dialogs, isVisible]);

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: (url) => libraryRef.current?.loadUrl(engine.encodeUrl(url)),
      goBack: () => libraryRef.current?.goBack(),
      goForward: () => libraryRef.current?.goForward(),
      reload: () => libraryRef.current?.reload(),
      stopLoading: () => libraryRef.current?.stopLoading(),
      // WebKit reports an error if it cannot serialize the script's last value.
      evaluateScript: (source) => libraryRef.current?.injectJavaScript(`${source}\n;true;`),
      respondToDialog: (dialogId, response) => dialogs.respondToDialog(dialogId, response),
    }),
    [dialogs],
  );

  return (
    <WebView<PatchedProps>
      {...engine.props}
      {...callbacks}
      ref={libraryRef}
      profile={sessionId}
      source={{ uri: engine.encodeUrl(initialUrl) }}
      injectedJavaScriptBeforeContentLoaded={pageScript}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      importantForAutofill={allowAutofill ? 'auto' : 'noExcludeDescendants'}
      paused={!isVisible}
      originWhitelist={ALL_ORIGINS}
      renderError={renderNothing}
      renderLoading={renderNothing}
    />
  );
}
