import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { WebViewEvent, WebViewHandle, WebViewProps } from '@/lib/browser/webView';
import type { ExtensionEvent } from '@/modules/web-session';
import { NativeWebView } from '@/native/webView/NativeWebView';

// Jest resolves the library's prebuilt lib/. Metro bundles src/, which has the patch.
jest.mock('react-native-webview', () => jest.requireActual('react-native-webview/src'));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: Object.fromEntries(
    ['loadUrl', 'goBack', 'goForward', 'reload', 'stopLoading', 'injectJavaScript'].map((name) => [
      name,
      jest.fn(),
    ]),
  ),
}));
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('@/modules/web-session', () => ({ respondToDialog: jest.fn() }));

export const INITIAL_URL = 'https://first.test/';

export const nativeCommands: Record<string, jest.Mock> = jest.requireMock(
  'react-native-webview/src/RNCWebViewNativeComponent',
).Commands;
export const sendNativeDecision: jest.Mock = jest.requireMock(
  'react-native-webview/src/NativeRNCWebViewModule',
).shouldStartLoadWithLockIdentifier;
export const sendNativeDialogResponse: jest.Mock =
  jest.requireMock('@/modules/web-session').respondToDialog;

/** Defines tests under one of the two Jest presets. */
export function describePlatform(platform: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

/** Renders the adapter and the library's real JavaScript above a mock of the native view. */
export function renderNativeWebView(overrides: Partial<WebViewProps> = {}) {
  jest.clearAllMocks();
  const events: WebViewEvent[] = [];
  const ref = createRef<WebViewHandle>();
  const props: WebViewProps = {
    ref,
    sessionId: 'a1',
    initialUrl: INITIAL_URL,
    pageScript: 'installPageScript()',
    allowAutofill: false,
    isVisible: true,
    onNavigationRequest: () => true,
    onEvent: (event) => events.push(event),
    ...overrides,
  };
  render(<NativeWebView {...props} />, { createNodeMock: () => ({}) });

  const getNativeProps = () => screen.UNSAFE_getByProps({ messagingEnabled: true }).props;

  function emitNativeEvent(propName: string, nativeEvent: object) {
    const event = { nativeEvent, persist: () => undefined, isDefaultPrevented: () => false };
    act(() => getNativeProps()[propName](event));
  }

  return {
    events,
    handle: ref.current!,
    getNativeProps,
    emitNativeEvent,
    emitExtensionEvent: (event: ExtensionEvent) =>
      emitNativeEvent('onExtensionEvent', { json: JSON.stringify(event) }),
    updateProps: (changes: Partial<WebViewProps>) =>
      screen.rerender(<NativeWebView {...props} {...changes} />),
  };
}
