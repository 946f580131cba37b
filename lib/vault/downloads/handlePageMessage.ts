import { selectSelectedTabId } from '@/lib/browser/selectors';
import { parseWebUrl } from '@/lib/browser/webUrl';
import type { AppThunk } from '@/lib/store';

import { PageFileReader } from '../pageFiles/PageFileReader';
import { parsePageDownload } from '../pageFiles/parsePageDownload';
import type { PageDownload } from '../pageFiles/protocol';
import { DownloadError, MAX_PAGE_FILE_BYTES } from './downloadError';
import { selectCanOpenPrompt } from './downloadPrompt';
import { describeFile } from './downloadSource';
import { requestDownload } from './requestDownload';
import { runDownload } from './runDownload';

type PageFile = Extract<PageDownload, { type: 'file' }>;

interface TabMessage {
  tabId: string;
  pageUrl: string;
  /** Untrusted. */
  data: string;
}

function createReader(
  tabId: string,
  { fileId, sizeBytes }: PageFile,
  signal = new AbortController().signal,
): AppThunk<PageFileReader> {
  return (_dispatch, _getState, { webViews }) => {
    const evaluateScript = (source: string) => webViews.get(tabId)?.evaluateScript(source);
    return new PageFileReader({ fileId, sizeBytes, evaluateScript, signal });
  };
}

function downloadPageFile(
  { tabId, pageUrl }: TabMessage,
  pageFile: PageFile,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { vault: { tabIdsByFileReader } }) => {
    const host = parseWebUrl(pageUrl)?.hostname ?? '';
    const { fileName: suggestedName, mimeType, sizeBytes } = pageFile;
    return dispatch(
      runDownload(host, async ({ signal }) => {
        const reader = dispatch(createReader(tabId, pageFile, signal));
        if (sizeBytes > MAX_PAGE_FILE_BYTES) throw new DownloadError('downloadTooLarge');
        tabIdsByFileReader.set(reader, tabId);
        signal.addEventListener('abort', () => tabIdsByFileReader.delete(reader));

        const hints = { url: '', contentDisposition: null, suggestedName, mimeType, sizeBytes };
        return { host, file: describeFile(hints), readChunk: () => reader.readChunk() };
      }),
    );
  };
}

/** Handles a page script's download offer, or a chunk of an accepted one. It never rejects. */
export function handlePageMessage(message: TabMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { vault }) => {
    const { tabId, data } = message;
    const download = parsePageDownload(data);
    const canPrompt = tabId === selectSelectedTabId(getState()) && selectCanOpenPrompt(getState());

    if (download === null) {
      for (const [reader, readerTabId] of vault.tabIdsByFileReader) {
        if (readerTabId === tabId) reader.handleMessage(data);
      }
    } else if (!canPrompt) {
      // Closing a reader lets the page release the file.
      if (download.type === 'file') dispatch(createReader(tabId, download)).close();
    } else if (download.type === 'file') {
      await dispatch(downloadPageFile(message, download));
    } else {
      const { url, fileName: suggestedName } = download;
      await dispatch(requestDownload({ url, mimeType: null, suggestedName }));
    }
  };
}
