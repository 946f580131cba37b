import { type BirpcReturn, createBirpc } from 'birpc';
import type { Browser, BrowserContext, Page } from 'playwright-core';
import type { WebSocket } from 'ws';

import {
  type EngineFunctions,
  type PreviewFunctions,
  RPC_OPTIONS,
  type ViewCommand,
  type ViewOptions,
} from '../engineProtocol';
import { ChromiumView } from './ChromiumView';
import { HttpDownload, type NetworkOptions } from './HttpDownload';
import { reportEngineError } from './reportEngineError';

export interface EngineOptions extends NetworkOptions {
  pixelRatio: number;
}

/** One preview page, which stands for one app process. Its web data ends with its socket. */
export class EngineConnection {
  private readonly contexts = new Map<string, Promise<BrowserContext>>();
  private readonly views = new Map<string, { sessionId: string; view: Promise<ChromiumView> }>();
  private readonly downloads = new Map<string, HttpDownload>();
  private readonly preview: BirpcReturn<PreviewFunctions, EngineFunctions>;
  private httpAllowedHosts: string[] = [];

  constructor(
    socket: WebSocket,
    private readonly browser: Browser,
    private readonly options: EngineOptions,
    private readonly pagesByViewId: Map<string, Promise<Page>>,
  ) {
    this.preview = createBirpc<PreviewFunctions, EngineFunctions>(
      {
        configureSession: ({ httpAllowedHosts }) => {
          this.httpAllowedHosts = httpAllowedHosts;
        },
        destroyViews: (sessionId) => this.destroyViews(sessionId),
        clearAll: (sessionId) => this.closeContext(sessionId),
        createView: (viewId, viewOptions) => this.createView(viewId, viewOptions),
        runViewCommand: (viewId, command) => this.runViewCommand(viewId, command),
        startDownload: (downloadId, sessionId, url) =>
          this.startDownload(downloadId, sessionId, url),
        readDownloadChunk: async (downloadId) =>
          this.downloads.get(downloadId)?.readChunk() ?? { failure: 'other' },
        closeDownload: (downloadId) => this.closeDownload(downloadId),
      },
      {
        ...RPC_OPTIONS,
        post: (message) => socket.send(message),
        on: (listener) => socket.on('message', listener),
      },
    );
    socket.on('error', reportEngineError);
    socket.on('close', () => void this.closeAll().catch(reportEngineError));
  }

  private getContext(sessionId: string): Promise<BrowserContext> {
    const context =
      this.contexts.get(sessionId) ??
      this.browser.newContext({
        viewport: { width: 390, height: 700 },
        deviceScaleFactor: this.options.pixelRatio,
        isMobile: true,
        userAgent: `Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${this.browser.version()} Mobile Safari/537.36`,
        acceptDownloads: false,
        permissions: [],
      });
    this.contexts.set(sessionId, context);
    return context;
  }

  private async closeContext(sessionId: string) {
    const context = await this.contexts.get(sessionId);
    await context?.close();
    this.contexts.delete(sessionId);
  }

  private createView(viewId: string, { sessionId, pageScript }: ViewOptions) {
    const page = this.getContext(sessionId).then((context) => context.newPage());
    const view = page.then((openedPage) =>
      ChromiumView.attachToPage(openedPage, pageScript, {
        emitEvent: (event) => void this.preview.emitViewEvent.asEvent(viewId, event),
        requestNavigation: (request) => this.preview.requestNavigation(viewId, request),
        isHttpAllowed: (host) => this.httpAllowedHosts.includes(host),
        drawFrame: (jpegBase64) => void this.preview.drawFrame.asEvent(viewId, jpegBase64),
        copyText: this.preview.copyText.asEvent,
        chooseFiles: this.preview.chooseFiles,
      }),
    );
    view.catch(reportEngineError);
    this.views.set(viewId, { sessionId, view });
    this.pagesByViewId.set(viewId, page);
  }

  private async runViewCommand(viewId: string, command: ViewCommand) {
    const entry = this.views.get(viewId);
    if (command.type === 'close') {
      this.views.delete(viewId);
      this.pagesByViewId.delete(viewId);
    }
    await entry?.view.then((view) => view.runCommand(command)).catch(reportEngineError);
  }

  private async destroyViews(sessionId: string) {
    const sessionViews = [...this.views].filter(([, entry]) => entry.sessionId === sessionId);
    await Promise.all(
      sessionViews.map(([viewId]) => this.runViewCommand(viewId, { type: 'close' })),
    );
  }

  private async startDownload(downloadId: string, sessionId: string, url: string) {
    const download = new HttpDownload(this.options);
    this.downloads.set(downloadId, download);
    const context = await this.contexts.get(sessionId);
    return download.sendRequest(new URL(url), (await context?.cookies(url)) ?? []);
  }

  private closeDownload(downloadId: string) {
    this.downloads.get(downloadId)?.close();
    this.downloads.delete(downloadId);
  }

  private async closeAll() {
    this.downloads.forEach((download) => download.close());
    for (const sessionId of this.contexts.keys()) {
      await this.destroyViews(sessionId);
      await this.closeContext(sessionId);
    }
  }
}
