import type { Ref } from 'react';

export interface NavigationRequest {
  url: string;
  isMainFrame: boolean;
  hasUserGesture: boolean;
}

export type NetworkFailure =
  /** The certificate is invalid. */
  | 'certificate'
  /** The device is offline, or the name does not resolve. */
  | 'offline'
  /** The host refused, reset or timed out the connection, or the TLS handshake failed. */
  | 'connection'
  | 'other';

/** `httpBlocked`: native code refused an HTTP request that skipped `onNavigationRequest`. */
export type LoadFailure = NetworkFailure | 'httpBlocked';

export interface PageDialog {
  id: string;
  type: 'alert' | 'confirm' | 'prompt' | 'httpAuth';
  /** The host of the frame or server that asked. Empty for an opaque origin. */
  host: string;
  /** Untrusted text. The realm, for `httpAuth`. */
  message: string;
  defaultValue: string;
}

export interface DialogResponse {
  isAccepted: boolean;
  /** The value of a `prompt`, or the user name for `httpAuth`. */
  text?: string;
  password?: string;
}

/**
 * Events about the main frame, in the same form for every engine. A load is `loadStarted`, then
 * `committed` if a document arrives, then `loadFinished` or `loadFailed`. A load that is stopped,
 * refused by `onNavigationRequest` or turned into a download ends with `loadFinished`.
 */
export type WebViewEvent =
  | { type: 'loadStarted' }
  /** The document at `url` is on screen. Same-document history changes emit it too. */
  | { type: 'committed'; url: string }
  | { type: 'loadFinished' }
  /** Unless `isPageIntact`, the engine's own error page can replace the last document. */
  | { type: 'loadFailed'; url: string; reason: LoadFailure; isPageIntact?: boolean }
  /** `progress` runs from 0 to 1. */
  | { type: 'progressChanged'; progress: number }
  | { type: 'pageInfoChanged'; title: string; canGoBack: boolean; canGoForward: boolean }
  /** `target="_blank"` or `window.open` after a tap. Without a tap there is no event. */
  | { type: 'windowRequested'; url: string }
  /** A response that is an attachment, a PDF or a type that the engine cannot display. */
  | { type: 'downloadRequested'; url: string; mimeType: string | null }
  /** The page is blocked until `respondToDialog` is called with `dialog.id`. */
  | { type: 'dialogRequested'; dialog: PageDialog }
  /** The view cancelled an unanswered dialog as it was hidden. The dialog must not be shown again. */
  | { type: 'dialogCancelled'; dialogId: string }
  /** `window.ReactNativeWebView.postMessage(data)`, from any frame of any origin: untrusted. */
  | { type: 'messageReceived'; data: string }
  /** The view is unusable, and must be replaced by a new one. */
  | { type: 'rendererTerminated' };

export interface WebViewHandle {
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  /** Runs `source` in the main frame. */
  evaluateScript(source: string): void;
  respondToDialog(dialogId: string, response: DialogResponse): void;
}

/** The view fills its parent. It reads `initialUrl`, `pageScript` and `allowAutofill` once. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  sessionId: string;
  initialUrl: string;
  /** Runs at document start in every frame. */
  pageScript: string;
  allowAutofill: boolean;
  /** False pauses the page's media and takes the keyboard focus from it. */
  isVisible: boolean;
  /** Returns whether the request may load. An engine may also call it for the app's own loads. */
  onNavigationRequest(request: NavigationRequest): boolean;
  onEvent(event: WebViewEvent): void;
}
