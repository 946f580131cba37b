import type { CDPSession, FileChooser, Page } from 'playwright-core';

import { createTaskQueue } from '@/lib/common/createTaskQueue';

import type { InputCommand, ViewCommand } from '../engineProtocol';
import { installPageBridge } from './installPageBridge';
import { interceptDocuments } from './interceptDocuments';
import { PageDialogs } from './PageDialogs';
import { reportEngineError } from './reportEngineError';
import { reportLoadEvents } from './reportLoadEvents';
import type { ViewHost } from './viewHost';

/** One Chromium page that behaves as `lib/browser/webView.ts` describes. */
export class ChromiumView {
  private readonly dialogs: PageDialogs;
  private readonly enqueueKeyInput = createTaskQueue();
  private isVisible = false;

  static async attachToPage(page: Page, pageScript: string, host: ViewHost) {
    const cdp = await page.context().newCDPSession(page);
    const view = new ChromiumView(page, cdp, host);
    const mainFrameId = (await cdp.send('Page.getFrameTree')).frameTree.frame.id;
    reportLoadEvents(cdp, mainFrameId, host);
    await Promise.all([
      cdp.send('Page.enable'),
      cdp.send('Network.enable'),
      cdp.send('Runtime.enable'),
      installPageBridge(cdp, host),
      cdp.send('Page.addScriptToEvaluateOnNewDocument', { source: pageScript }),
      interceptDocuments(cdp, mainFrameId, host),
    ]);
    return view;
  }

  private constructor(
    private readonly page: Page,
    private readonly cdp: CDPSession,
    private readonly host: ViewHost,
  ) {
    this.dialogs = new PageDialogs(page, cdp, host);
    page.on('crash', () => host.emitEvent({ type: 'rendererTerminated' }));
    page.on('filechooser', (chooser) => this.uploadFiles(chooser).catch(reportEngineError));
    cdp.on('Page.windowOpen', ({ url, userGesture }) => {
      if (userGesture) host.emitEvent({ type: 'windowRequested', url });
    });
    cdp.on('Page.screencastFrame', ({ data, sessionId }) => {
      host.drawFrame(data);
      cdp.send('Page.screencastFrameAck', { sessionId }).catch(reportEngineError);
    });
    // Chromium refuses to start a screencast while a navigation is committing.
    cdp.on('Page.domContentEventFired', () => {
      if (this.isVisible) this.showPage().catch(reportEngineError);
    });
  }

  async runCommand(command: ViewCommand): Promise<unknown> {
    switch (command.type) {
      case 'loadUrl':
        return this.cdp.send('Page.navigate', { url: command.url });
      case 'goBack':
        return this.traverseHistory(-1);
      case 'goForward':
        return this.traverseHistory(1);
      case 'reload':
        return this.cdp.send('Page.reload');
      case 'stopLoading':
        return this.cdp.send('Page.stopLoading');
      case 'close':
        return this.page.close();
      case 'evaluateScript':
        return this.cdp.send('Runtime.evaluate', { expression: command.source });
      case 'respondToDialog':
        return this.dialogs.respondToDialog(command.dialogId, command.response);
      case 'setSize':
        return this.page.setViewportSize(command.size);
      case 'setVisible':
        this.isVisible = command.isVisible;
        return command.isVisible ? this.showPage() : this.hidePage();
      case 'sendInput':
        return this.sendInput(command.input);
    }
  }

  private async traverseHistory(offset: number) {
    const { entries, currentIndex } = await this.cdp.send('Page.getNavigationHistory');
    const entry = entries[currentIndex + offset];
    if (entry) await this.cdp.send('Page.navigateToHistoryEntry', { entryId: entry.id });
  }

  private showPage() {
    // Starting an active screencast fails, so the two commands are sent together.
    return Promise.all([
      this.cdp.send('Page.stopScreencast'),
      this.cdp.send('Page.startScreencast', { format: 'jpeg', quality: 90 }),
    ]);
  }

  private async hidePage() {
    await this.cdp.send('Page.stopScreencast');
    const frameTrees = [(await this.cdp.send('Page.getFrameTree')).frameTree];
    for (const { frame, childFrames = [] } of frameTrees) {
      frameTrees.push(...childFrames);
      // Playwright's own evaluate counts as a user gesture, which would let the page open a window.
      const world = await this.cdp.send('Page.createIsolatedWorld', { frameId: frame.id });
      await this.cdp.send('Runtime.evaluate', {
        contextId: world.executionContextId,
        expression: `document.querySelectorAll('audio, video').forEach((media) => media.pause())`,
      });
    }
  }

  private sendInput(input: InputCommand) {
    const { keyboard } = this.page;
    switch (input.type) {
      case 'pressKey':
        return this.enqueueKeyInput(() => keyboard.press(input.key));
      case 'typeText':
        return this.enqueueKeyInput(() => keyboard.type(input.text));
      case 'pasteText':
        return this.enqueueKeyInput(() => keyboard.insertText(input.text));
      default:
        return this.cdp.send('Input.dispatchMouseEvent', input);
    }
  }

  private async uploadFiles(chooser: FileChooser) {
    const files = await this.host.chooseFiles(chooser.isMultiple());
    await chooser.setFiles(
      files.map(({ base64, ...file }) => ({ ...file, buffer: Buffer.from(base64, 'base64') })),
    );
  }
}
