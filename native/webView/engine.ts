import type { WebViewProps as LibraryProps } from 'react-native-webview';

import type { ExtensionEvent } from '@/modules/web-session';

import type { LoadReporter } from './LoadReporter';

export interface LoadHandlers {
  /** The library's callbacks that describe a load on this engine. */
  libraryCallbacks: LibraryProps;
  handleExtensionEvent(event: ExtensionEvent): void;
}

/** What differs between Android's WebView and iOS's WKWebView. */
export interface Engine {
  props: LibraryProps;
  /** True if one process runs every tab's page, so that a blocked page blocks them all. */
  hasSharedRenderer: boolean;
  /** Returns `url` in the form that the engine loads unchanged. */
  encodeUrl(url: string): string;
  createLoadHandlers(reporter: LoadReporter): LoadHandlers;
}
