import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator, Platform } from 'react-native';

import {
  describePlatform,
  INITIAL_URL,
  nativeCommands,
  renderNativeWebView,
  sendNativeDecision,
} from '@/test/renderNativeWebView';

describe('props', () => {
  it("loads initialUrl in the session's profile", () => {
    expect(renderNativeWebView().getNativeProps()).toMatchObject({
      profile: 'a1',
      newSource: { uri: INITIAL_URL },
    });
  });

  it('runs pageScript at document start in every frame', () => {
    expect(renderNativeWebView().getNativeProps()).toMatchObject({
      injectedJavaScriptBeforeContentLoaded: 'installPageScript()',
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    });
  });

  it.each([
    [false, 'noExcludeDescendants'],
    [true, 'auto'],
  ])('maps allowAutofill %s to importantForAutofill %s', (allowAutofill, expectedValue) => {
    const view = renderNativeWebView({ allowAutofill });
    expect(view.getNativeProps().importantForAutofill).toBe(expectedValue);
  });

  it('reads initialUrl, pageScript and allowAutofill once', () => {
    const view = renderNativeWebView();
    view.updateProps({ initialUrl: 'https://other.test/', pageScript: '', allowAutofill: true });
    expect(view.getNativeProps()).toMatchObject({
      newSource: { uri: INITIAL_URL },
      injectedJavaScriptBeforeContentLoaded: 'installPageScript()',
      importantForAutofill: 'noExcludeDescendants',
    });
  });

  it.each([true, false])('pauses the page unless it is visible (isVisible %s)', (isVisible) => {
    const view = renderNativeWebView({ isVisible: !isVisible });
    view.updateProps({ isVisible });
    expect(view.getNativeProps().paused).toBe(!isVisible);
  });

  it.each(['sharedCookiesEnabled', 'basicAuthCredential', 'javaScriptCanOpenWindowsAutomatically'])(
    'does not set %s',
    (propName) => {
      expect(renderNativeWebView().getNativeProps()[propName]).toBeUndefined();
    },
  );

  it.each<[string, unknown]>(
    Platform.OS === 'android'
      ? [
          ['allowsFullscreenVideo', true],
          ['geolocationEnabled', false],
          ['incognito', undefined],
          ['saveFormDataDisabled', true],
          ['thirdPartyCookiesEnabled', false],
        ]
      : [
          ['allowsBackForwardNavigationGestures', true],
          ['allowsInlineMediaPlayback', true],
          ['allowsLinkPreview', false],
          ['allowsPictureInPictureMediaPlayback', false],
          ['dataDetectorTypes', ['none']],
          ['fraudulentWebsiteWarningEnabled', false],
          ['incognito', true],
          ['mediaCapturePermissionGrantType', 'deny'],
        ],
  )('sets %s to %j', (propName, expectedValue) => {
    expect(renderNativeWebView().getNativeProps()[propName]).toEqual(expectedValue);
  });
});

describe('commands', () => {
  it('loads the initial URL again', () => {
    renderNativeWebView().handle.loadUrl(INITIAL_URL);
    expect(nativeCommands.loadUrl).toHaveBeenCalledWith(expect.anything(), INITIAL_URL);
  });

  it.each(['goBack', 'goForward', 'reload', 'stopLoading'] as const)('sends %s', (command) => {
    act(renderNativeWebView().handle[command]);
    expect(nativeCommands[command]).toHaveBeenCalledTimes(1);
  });

  it("does not show the library's spinner during a reload", () => {
    act(renderNativeWebView().handle.reload);
    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
  });

  it('ends an evaluated script with a serializable value', () => {
    renderNativeWebView().handle.evaluateScript('readFile() // comment');
    expect(nativeCommands.injectJavaScript).toHaveBeenCalledWith(
      expect.anything(),
      'readFile() // comment\n;true;',
    );
  });

  describePlatform('ios', () => {
    it.each([
      ['https://a.test/?q=a%20b', 'https://a.test/?q=a%20b'],
      ['https://a.test/?f[0]=a%20b|c', 'https://a.test/?f%5B0%5D=a%20b%7Cc'],
      ['https://a.test/100%?q=%C3%A9', 'https://a.test/100%25?q=%C3%A9'],
      ['http://[::1]:8080/{a}', 'http://[::1]:8080/%7Ba%7D'],
    ])('loads %s as %s', (url, expectedUrl) => {
      renderNativeWebView().handle.loadUrl(url);
      expect(nativeCommands.loadUrl).toHaveBeenCalledWith(expect.anything(), expectedUrl);
    });
  });
});

describe('navigation requests', () => {
  const REQUEST = {
    url: INITIAL_URL,
    isTopFrame: true,
    navigationType: 'click',
    lockIdentifier: 7,
  };

  it.each([true, false])('returns the decision %s to native code', (isAllowed) => {
    const view = renderNativeWebView({ onNavigationRequest: () => isAllowed });
    view.emitNativeEvent('onShouldStartLoadWithRequest', REQUEST);
    expect(sendNativeDecision).toHaveBeenCalledWith(isAllowed, 7);
  });

  it.each([
    [{}, { url: INITIAL_URL, isMainFrame: true, hasUserGesture: true }],
    [{ isTopFrame: false }, { isMainFrame: false }],
    [{ navigationType: 'other' }, { hasUserGesture: false }],
    [{ url: 'tel:123' }, { url: 'tel:123' }],
    [{ url: 'intent://scan#Intent;end' }, { url: 'intent://scan#Intent;end' }],
  ])('reports a request with %j as %j', (changes, expectedRequest) => {
    const onNavigationRequest = jest.fn();
    const view = renderNativeWebView({ onNavigationRequest });
    view.emitNativeEvent('onShouldStartLoadWithRequest', { ...REQUEST, ...changes });
    expect(onNavigationRequest).toHaveBeenCalledWith(expect.objectContaining(expectedRequest));
  });
});

describe('events', () => {
  const LOAD_ERROR = { url: INITIAL_URL, code: -1, description: '' };

  it.each([
    { type: 'windowRequested', url: 'https://other.test/' },
    { type: 'downloadRequested', url: 'https://first.test/a.pdf', mimeType: 'application/pdf' },
  ] as const)('reports $type', (event) => {
    const view = renderNativeWebView();
    view.emitExtensionEvent(event);
    expect(view.events).toEqual([event]);
  });

  it('reports an HTTP request that native code refused', () => {
    const view = renderNativeWebView();
    view.emitExtensionEvent({ type: 'httpBlocked', url: 'http://plain.test/' });
    expect(view.events).toEqual([
      { type: 'loadFailed', url: 'http://plain.test/', reason: 'httpBlocked' },
    ]);
  });

  it("keeps a page's message as text, even if it looks like a native event", () => {
    const view = renderNativeWebView();
    const data = JSON.stringify({ type: 'committed', url: 'https://other.test/' });
    view.emitNativeEvent('onMessage', { data });
    expect(view.events).toEqual([{ type: 'messageReceived', data }]);
  });

  it('reports a terminated renderer', () => {
    const view = renderNativeWebView();
    const isAndroid = Platform.OS === 'android';
    view.emitNativeEvent(isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate', {});
    expect(view.events).toEqual([{ type: 'rendererTerminated' }]);
  });

  it('calls the latest onEvent', () => {
    const view = renderNativeWebView();
    const onEvent = jest.fn();
    view.updateProps({ onEvent });
    view.emitNativeEvent('onMessage', { data: '' });
    expect(onEvent).toHaveBeenCalledTimes(1);
  });

  it("does not show the library's error page", () => {
    renderNativeWebView().emitNativeEvent('onLoadingError', LOAD_ERROR);
    expect(screen.queryByText('Error loading page')).toBeNull();
  });

  it('does not log the URL of a failed load', () => {
    const logWarning = jest.spyOn(console, 'warn');
    renderNativeWebView().emitNativeEvent('onLoadingError', LOAD_ERROR);
    expect(logWarning).not.toHaveBeenCalled();
  });
});
