import { expect, type Page } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';
import { PageFileReader } from '@/lib/vault/pageFiles/PageFileReader';
import { parsePageDownload } from '@/lib/vault/pageFiles/parsePageDownload';
import type { PageDownload } from '@/lib/vault/pageFiles/protocol';

/** Each defines the bridge as one kind of web view does. */
export const BRIDGE_SCRIPTS = {
  android: 'window.ReactNativeWebView = { postMessage: postToTest };',
  ios: 'window.webkit = { messageHandlers: { ReactNativeWebView: { postMessage: postToTest } } };',
  mainFrameOnly: 'if (window === top) window.ReactNativeWebView = { postMessage: postToTest };',
};

/** The app's end of the page file protocol, on a Playwright page. */
export class PageConnection {
  readonly downloads: PageDownload[] = [];
  private readonly readers: PageFileReader[] = [];

  private constructor(private readonly page: Page) {}

  /** Makes each frame of `page` run `setupScript`, then the shipped page script. */
  static async connectToPage(page: Page, setupScript: string): Promise<PageConnection> {
    const connection = new PageConnection(page);
    await page.exposeFunction('postToTest', (data: string) => connection.handleMessage(data));
    await page.addInitScript(setupScript + getPageScript({ allowAutofill: false }));
    return connection;
  }

  async waitForDownload(index = 0): Promise<PageDownload> {
    await expect.poll(() => this.downloads.length, { intervals: [10] }).toBeGreaterThan(index);
    return this.downloads[index] as PageDownload;
  }

  async openReader(index = 0): Promise<PageFileReader> {
    const download = await this.waitForDownload(index);
    if (download.type !== 'file') throw new Error(`Download ${index} has type "${download.type}"`);
    const reader = new PageFileReader({
      ...download,
      // A web view reports no error for a script that its closed page did not run.
      evaluateScript: (source) => void this.page.evaluate(source).catch(() => undefined),
      signal: new AbortController().signal,
    });
    this.readers.push(reader);
    return reader;
  }

  async readFile(index = 0): Promise<Buffer> {
    const reader = await this.openReader(index);
    const chunks: Uint8Array[] = [];
    for (let chunk = await reader.readChunk(); chunk; chunk = await reader.readChunk()) {
      chunks.push(chunk);
    }
    reader.close();
    return Buffer.concat(chunks);
  }

  private handleMessage(data: string): void {
    const download = parsePageDownload(data);
    if (download) this.downloads.push(download);
    for (const reader of this.readers) reader.handleMessage(data);
  }
}
