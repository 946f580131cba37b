import type { LoadFailure, WebViewEvent } from '@/lib/browser/webView';

type PageInfo = Omit<Extract<WebViewEvent, { type: 'pageInfoChanged' }>, 'type'>;

/** Gives each load one start and one end, however many signals the engine sends for them. */
export class LoadReporter {
  private isLoading = false;
  private pageInfo: PageInfo = { title: '', canGoBack: false, canGoForward: false };

  constructor(readonly emitEvent: (event: WebViewEvent) => void) {}

  startLoad() {
    if (this.isLoading) return;
    this.isLoading = true;
    this.emitEvent({ type: 'loadStarted' });
  }

  reportProgress(progress: number) {
    if (this.isLoading) this.emitEvent({ type: 'progressChanged', progress });
  }

  finishLoad() {
    if (!this.isLoading) return;
    this.isLoading = false;
    this.emitEvent({ type: 'loadFinished' });
  }

  failLoad(url: string, reason: LoadFailure, options?: { isPageIntact: boolean }) {
    this.isLoading = false;
    this.emitEvent({ type: 'loadFailed', url, reason, ...options });
  }

  updatePageInfo(changes: Partial<PageInfo>) {
    const { title, canGoBack, canGoForward } = { ...this.pageInfo, ...changes };
    this.pageInfo = { title, canGoBack, canGoForward };
    this.emitEvent({ type: 'pageInfoChanged', ...this.pageInfo });
  }
}
