import { runInNewContext } from 'node:vm';

import { selectSelectedTabId } from '@/lib/browser/selectors';
import { openTab } from '@/lib/browser/tabCommands';
import type { WebViewHandle } from '@/lib/browser/webView';
import { flushPromises, launchUnlockedApp, type TestApp } from '@/test/launchApp';
import { createContent, getSha256 } from '@/test/vault/storageFixtures';
import { acceptPrompt, FILE_URL, getNotice, listItems, listNames } from '@/test/vault/vaultActions';

import { COMMAND_HANDLER_KEY, type FileCommand, type PageMessage } from '../pageFiles/protocol';
import { openViewer } from '../viewer/openViewer';
import { MAX_PAGE_FILE_BYTES } from './downloadError';
import { cancelDownload } from './downloadPrompt';
import { selectDownloadPrompt } from './downloadsSlice';
import { handlePageMessage } from './handlePageMessage';

let app: TestApp;
let tabId: string;
/** The files that the page has not been told to release, by id. */
let pageFiles: Map<string, Buffer>;

const getPrompt = () => selectDownloadPrompt(app.store.getState());

function postMessage(message: PageMessage) {
  const data = JSON.stringify(message);
  void app.store.dispatch(handlePageMessage({ tabId, pageUrl: 'https://rail.test/trips', data }));
}

function handleCommand(command: FileCommand) {
  const { fileId } = command;
  const content = pageFiles.get(fileId);
  if (command.type === 'release') {
    pageFiles.delete(fileId);
  } else if (content) {
    const { offset, byteCount } = command;
    const base64 = content.toString('base64', offset, offset + byteCount);
    postMessage({ type: 'chunk', fileId, offset, base64 });
  } else {
    postMessage({ type: 'unavailable', fileId });
  }
}

async function offerFile(
  fileName: string | null,
  content: Buffer = Buffer.from('%PDF'),
  sizeBytes = content.length,
) {
  const fileId = `file-${pageFiles.size}`;
  pageFiles.set(fileId, content);
  postMessage({ type: 'file', fileId, fileName, mimeType: 'application/pdf', sizeBytes });
  await flushPromises();
}

beforeEach(async () => {
  app = await launchUnlockedApp();
  tabId = selectSelectedTabId(app.store.getState());
  pageFiles = new Map();
  const window = { [Symbol.for(COMMAND_HANDLER_KEY)]: handleCommand };
  const handle = { evaluateScript: (source: string) => void runInNewContext(source, { window }) };
  app.store.dispatch((_dispatch, _getState, { webViews }) =>
    webViews.set(tabId, handle as WebViewHandle),
  );
});

describe('a file in the page', () => {
  it('is saved byte for byte', async () => {
    const content = createContent(5_000_000);
    await offerFile('ticket.pdf', content);

    await acceptPrompt(app);

    const [item] = await listItems(app);
    await app.store.dispatch(openViewer(item?.id ?? ''));
    const [savedContent] = app.services.fileStore.temporaryFiles.values();
    expect(item?.displayName).toBe('ticket.pdf');
    expect(getSha256(savedContent)).toBe(getSha256(content));
  });

  it.each([
    [null, 'download.pdf'],
    ['', 'download.pdf'],
    ['ticket', 'ticket.pdf'],
    ['Trip 01/02.pdf', 'Trip 01-02.pdf'],
    ['切符 100%20.pdf', '切符 100%20.pdf'],
    ['\ud800.pdf', '\ufffd.pdf'],
  ])('named %j is offered as %s, from the host of the page', async (fileName, displayName) => {
    await offerFile(fileName);

    expect(getPrompt()).toMatchObject({ host: 'rail.test', file: { displayName, sizeBytes: 4 } });
  });

  it('is offered at the size limit', async () => {
    await offerFile('a.pdf', Buffer.alloc(0), MAX_PAGE_FILE_BYTES);

    expect(getPrompt()?.status).toBe('ready');
  });

  it('is refused and released over the size limit', async () => {
    await offerFile('a.pdf', Buffer.alloc(0), MAX_PAGE_FILE_BYTES + 1);

    expect(getNotice(app)).toEqual({ type: 'downloadTooLarge' });
    expect(pageFiles.size).toBe(0);
  });

  it.each([
    ['saving', () => acceptPrompt(app)],
    ['Cancel', () => app.store.dispatch(cancelDownload(getPrompt()?.id ?? ''))],
  ])('is released after %s', async (_answer, answerPrompt) => {
    await offerFile('a.pdf');

    await answerPrompt();

    expect(pageFiles.size).toBe(0);
  });

  it('is released without a prompt while another prompt is open', async () => {
    for (const name of ['a.pdf', 'b.pdf', 'c.pdf']) await offerFile(name);

    expect(getPrompt()).toMatchObject({ file: { displayName: 'a.pdf' } });
    expect(pageFiles.size).toBe(1);
  });

  it('opens no prompt from a tab that is not selected', async () => {
    app.store.dispatch(openTab());

    await offerFile('a.pdf');

    expect(getPrompt()).toBeNull();
  });

  it('is still read after another tab is selected', async () => {
    await offerFile('a.pdf');
    app.store.dispatch(openTab());

    await acceptPrompt(app);

    expect(await listNames(app)).toEqual(['a.pdf']);
  });

  it('fails and leaves nothing if the page no longer has it', async () => {
    await offerFile('a.pdf');
    pageFiles.clear();

    await acceptPrompt(app);

    expect(getNotice(app)).toEqual({ type: 'downloadInterrupted' });
    expect(app.services.fileStore.vaultFiles.size).toBe(0);
  });
});

describe('a link with a download attribute', () => {
  it.each<[string, Record<string, string>, string]>([
    ['ticket.pdf', {}, 'ticket.pdf'],
    ['ticket.pdf', { 'content-disposition': 'attachment' }, 'ticket.pdf'],
    ['ticket.pdf', { 'content-disposition': 'attachment; filename=server.pdf' }, 'server.pdf'],
    ['page.html', { 'content-type': 'text/html' }, 'page.html'],
  ])('%s with the headers %j is offered as %s', async (fileName, headers, displayName) => {
    app.services.downloadClient.responses.set(FILE_URL, { headers });

    postMessage({ type: 'link', url: FILE_URL, fileName });
    await flushPromises();

    expect(getPrompt()).toMatchObject({ host: 'files.test', file: { displayName } });
  });
});
