import type {
  DialogResponse,
  LoadFailure,
  NavigationRequest,
  PageDialog,
  WebViewEvent,
  WebViewHandle,
  WebViewProps,
} from '@/lib/browser/webView';

type WebViewCommand =
  | { type: 'loadUrl'; url: string }
  | { type: 'goBack' | 'goForward' | 'reload' | 'stopLoading' }
  | { type: 'evaluateScript'; source: string }
  | { type: 'respondToDialog'; dialogId: string; response: DialogResponse };

/** One web view. It records the app's commands, and emits an event only when a test asks. */
export class FakeWebView {
  readonly commands: WebViewCommand[] = [];

  readonly handle: WebViewHandle = {
    loadUrl: (url) => this.commands.push({ type: 'loadUrl', url }),
    goBack: () => this.commands.push({ type: 'goBack' }),
    goForward: () => this.commands.push({ type: 'goForward' }),
    reload: () => this.commands.push({ type: 'reload' }),
    stopLoading: () => this.commands.push({ type: 'stopLoading' }),
    evaluateScript: (source) => this.commands.push({ type: 'evaluateScript', source }),
    respondToDialog: (dialogId, response) =>
      this.commands.push({ type: 'respondToDialog', dialogId, response }),
  };

  constructor(public props: Omit<WebViewProps, 'ref'>) {}

  setProps(props: Omit<WebViewProps, 'ref'>) {
    this.props = props;
  }

  /** The URL that the app last asked this view to load. */
  getRequestedUrl(): string {
    const loads = this.commands.filter((command) => command.type === 'loadUrl');
    return loads.at(-1)?.url ?? this.props.initialUrl;
  }

  emitEvent(event: WebViewEvent) {
    this.props.onEvent(event);
  }

  /** By default, a redirect of the main frame. Returns whether the app allows it. */
  requestNavigation(url: string, options: Partial<NavigationRequest> = {}): boolean {
    const request = { url, isMainFrame: true, hasUserGesture: false, ...options };
    const isAllowed = this.props.onNavigationRequest(request);
    if (request.isMainFrame) this.emitEvent({ type: isAllowed ? 'loadStarted' : 'loadFinished' });
    return isAllowed;
  }

  tapLink(url: string): boolean {
    return this.requestNavigation(url, { hasUserGesture: true });
  }

  /** Emits every event of a successful load. */
  completeLoad({
    url = this.getRequestedUrl(),
    title = '',
    canGoBack = false,
    canGoForward = false,
  } = {}) {
    this.emitEvent({ type: 'loadStarted' });
    this.emitEvent({ type: 'committed', url });
    this.emitEvent({ type: 'pageInfoChanged', title, canGoBack, canGoForward });
    this.emitEvent({ type: 'progressChanged', progress: 1 });
    this.emitEvent({ type: 'loadFinished' });
  }

  failLoad(reason: LoadFailure, url = this.getRequestedUrl()) {
    this.emitEvent({ type: 'loadStarted' });
    this.emitEvent({ type: 'loadFailed', url, reason });
  }

  requestDialog(dialog: Partial<PageDialog> = {}) {
    const { host } = new URL(this.getRequestedUrl());
    this.emitEvent({
      type: 'dialogRequested',
      dialog: { id: 'dialog-1', type: 'alert', host, message: '', defaultValue: '', ...dialog },
    });
  }
}
