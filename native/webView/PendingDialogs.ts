import type { DialogResponse, PageDialog, WebViewEvent } from '@/lib/browser/webView';
import WebSession from '@/modules/web-session';

const CANCELLATION: DialogResponse = { isAccepted: false };

/** One view's unanswered dialogs. All but `httpAuth` block the page's renderer. */
export class PendingDialogs {
  private readonly blockingDialogIds = new Set<string>();
  private canBlockPage = true;

  constructor(private readonly emitEvent: (event: WebViewEvent) => void) {}

  addDialog(dialog: PageDialog) {
    if (dialog.type !== 'httpAuth') {
      if (!this.canBlockPage) return this.respondToDialog(dialog.id, CANCELLATION);
      this.blockingDialogIds.add(dialog.id);
    }
    this.emitEvent({ type: 'dialogRequested', dialog });
  }

  respondToDialog(dialogId: string, { isAccepted, text = '', password = '' }: DialogResponse) {
    this.blockingDialogIds.delete(dialogId);
    void WebSession.respondToDialog(dialogId, { isAccepted, text, password });
  }

  /** False cancels the blocking dialogs that are open, and each new one. */
  setCanBlockPage(canBlockPage: boolean) {
    this.canBlockPage = canBlockPage;
    if (canBlockPage) return;
    for (const dialogId of [...this.blockingDialogIds]) {
      this.respondToDialog(dialogId, CANCELLATION);
      this.emitEvent({ type: 'dialogCancelled', dialogId });
    }
  }
}
