import { randomUUID } from 'node:crypto';

import type { CDPSession, Page } from 'playwright-core';

import type { DialogResponse, PageDialog } from '@/lib/browser/webView';

import { reportEngineError } from './reportEngineError';
import type { ViewHost } from './viewHost';

type SendResponse = (response: DialogResponse) => Promise<unknown>;

function getHostname(url: string): string {
  return URL.canParse(url) ? new URL(url).hostname : '';
}

/** Routes a page's JavaScript dialogs and HTTP authentication to the app. */
export class PageDialogs {
  private readonly pendingDialogs = new Map<string, SendResponse>();

  constructor(
    page: Page,
    cdp: CDPSession,
    private readonly host: ViewHost,
  ) {
    // Playwright dismisses a dialog that has no listener, and its event does not name the frame.
    page.on('dialog', (dialog) => {
      if (dialog.type() === 'beforeunload') dialog.accept().catch(reportEngineError);
    });

    cdp.on('Page.javascriptDialogOpening', ({ type, url, message, defaultPrompt = '' }) => {
      if (type === 'beforeunload') return;
      this.requestDialog(
        { type, host: getHostname(url), message, defaultValue: defaultPrompt },
        ({ isAccepted, text }) =>
          cdp.send('Page.handleJavaScriptDialog', { accept: isAccepted, promptText: text }),
      );
    });

    cdp.on('Fetch.authRequired', ({ requestId, authChallenge: { origin, realm } }) => {
      this.requestDialog(
        { type: 'httpAuth', host: getHostname(origin), message: realm, defaultValue: '' },
        ({ isAccepted, text, password }) =>
          cdp.send('Fetch.continueWithAuth', {
            requestId,
            authChallengeResponse: isAccepted
              ? { response: 'ProvideCredentials', username: text, password }
              : { response: 'CancelAuth' },
          }),
      );
    });
  }

  async respondToDialog(dialogId: string, response: DialogResponse) {
    const sendResponse = this.pendingDialogs.get(dialogId);
    this.pendingDialogs.delete(dialogId);
    await sendResponse?.(response);
  }

  private requestDialog(dialog: Omit<PageDialog, 'id'>, sendResponse: SendResponse) {
    const id = randomUUID();
    this.pendingDialogs.set(id, sendResponse);
    this.host.emitEvent({ type: 'dialogRequested', dialog: { id, ...dialog } });
  }
}
