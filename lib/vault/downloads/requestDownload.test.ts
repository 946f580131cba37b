import { wipeSession } from '@/lib/session/wipeSession';
import type { FakeResponse } from '@/test/fakes/FakeDownloadClient';
import { flushPromises, launchUnlockedApp, type TestApp } from '@/test/launchApp';
import { createContent, failCalls, pauseCalls, readAllItems } from '@/test/vault/storageFixtures';
import {
  acceptPrompt,
  FILE_URL,
  getNotice,
  listItems,
  listNames,
  openPrompt,
  promptForResponse,
  saveFile,
  startDownload,
} from '@/test/vault/vaultActions';

import { VaultRepository } from '../storage/VaultRepository';
import { selectVaultListing } from '../vaultSlice';
import { acceptDownloadPrompt, cancelDownload } from './downloadPrompt';
import { selectDownloadPrompt, selectRunningDownloads } from './downloadsSlice';

const LARGE_BODY = createContent(20_000_000);
const SIGN_IN_PAGE = '\n<!DOCTYPE html><title>Sign in</title>';
const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };

let app: TestApp;

beforeEach(async () => {
  app = await launchUnlockedApp();
});

const getPrompt = () => selectDownloadPrompt(app.store.getState());
const getRunningDownloads = () => selectRunningDownloads(app.store.getState());

function expectNothingLeft() {
  expect(app.store.getState().downloads).toEqual({ prompt: null, running: [] });
  expect([...app.services.fileStore.vaultFiles.keys()]).toEqual([]);
  expect(app.services.downloadClient.openConnections.size).toBe(0);
}

describe('saving', () => {
  it('shows a notice that has no name', async () => {
    const itemId = await saveFile(app, 'a.txt', 'text');

    expect(getNotice(app)).toEqual({ type: 'downloadSaved', itemId });
  });

  it('adds the item to the listing', async () => {
    const itemId = await saveFile(app, 'a.txt', 'text');

    expect(selectVaultListing(app.store.getState())).toMatchObject({
      items: [
        { id: itemId, displayName: 'a.txt', sizeBytes: 4, createdAt: app.services.clock.epochMs },
      ],
    });
  });

  it('stores no source URL', async () => {
    await saveFile(app, 'a.txt');

    expect(JSON.stringify(await listItems(app))).not.toContain('files.test');
  });

  it('saves once for a double tap', async () => {
    await promptForResponse(app, { body: '%PDF' });

    app.store.dispatch(acceptDownloadPrompt());
    await acceptPrompt(app);

    expect(await listNames(app)).toEqual(['report.pdf']);
  });

  it('keeps two downloads with the same name', async () => {
    await saveFile(app, 'a.txt', '1');
    await saveFile(app, 'a.txt', '22');

    expect(await listNames(app)).toEqual(['a.txt', 'a.txt']);
  });

  it('keeps every concurrent download', async () => {
    const resumeCalls = pauseCalls(app.services.fileStore, 'appendBytes');
    for (const name of ['a', 'b', 'c']) {
      await startDownload(app, { body: name }, `https://files.test/${name}.txt`);
    }
    expect(getRunningDownloads()).toHaveLength(3);

    resumeCalls();
    await flushPromises();

    const files = await readAllItems(new VaultRepository(app.services));
    expect(files).toEqual({ 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c' });
  });

  it('reports the received bytes of a file of unknown size', async () => {
    await startDownload(app, { body: createContent(5000), ending: 'stalled' });

    expect(getRunningDownloads()).toMatchObject([
      { file: { sizeBytes: null }, receivedBytes: 5000 },
    ]);
  });

  it.each([
    ['a.pdf', '%PDF-1.7'],
    ['a.html', SIGN_IN_PAGE],
    ['a.xls', '<html><table></table></html>'],
  ])('accepts the attachment %s with the type text/html', async (name, body) => {
    const headers = { ...HTML_HEADERS, 'content-disposition': `attachment; filename=${name}` };

    await startDownload(app, { headers, body });

    expect(await listNames(app)).toEqual([name]);
  });
});

describe.each([
  ['Cancel', (downloadId: string) => cancelDownload(downloadId)],
  ['a wipe', () => wipeSession('manual')],
])('%s', (_event, createThunk) => {
  function interruptDownload() {
    return app.store.dispatch(createThunk((getPrompt() ?? getRunningDownloads()[0])?.id ?? ''));
  }

  it.each([
    ['while connecting', () => promptForResponse(app, 'stalled')],
    ['at the prompt', () => promptForResponse(app, {})],
    [
      'during the transfer',
      () => startDownload(app, { body: createContent(600_000), ending: 'stalled' }),
    ],
  ])('leaves nothing %s', async (_phase, enterPhase) => {
    await enterPhase();

    await interruptDownload();
    await flushPromises();

    expectNothingLeft();
    expect(getNotice(app)).toBeNull();
  });

  it('removes the download from the state before its cleanup has finished', async () => {
    await startDownload(app, { ending: 'stalled' });

    void interruptDownload();

    expect(getRunningDownloads()).toEqual([]);
  });

  it('leaves nothing after the last byte', async () => {
    const resumeCalls = pauseCalls(app.services.fileStore, 'renameVaultFile');
    await startDownload(app, { body: '%PDF' });

    const completion = interruptDownload();
    resumeCalls();
    await completion;

    expectNothingLeft();
  });
});

describe('a failure', () => {
  it.each<[string, string, FakeResponse]>([
    ['status 404', 'downloadRefused', { status: 404, body: 'Not found' }],
    ['status 204', 'downloadRefused', { status: 204 }],
    ['status 206', 'downloadRefused', { status: 206, body: '%PDF' }],
    ['status 401', 'downloadNeedsSignIn', { status: 401 }],
    ['a sign-in page', 'downloadNeedsSignIn', { headers: HTML_HEADERS, body: 'Sign in' }],
    [
      'a sign-in page labelled as PDF',
      'downloadNeedsSignIn',
      { headers: { 'content-type': 'application/pdf' }, body: SIGN_IN_PAGE },
    ],
    ['a dropped connection', 'downloadInterrupted', { body: LARGE_BODY, ending: 'dropped' }],
    ['a short body', 'downloadInterrupted', { headers: { 'content-length': '5' }, body: '%PDF' }],
    [
      'a length over the free space',
      'notEnoughSpace',
      { headers: { 'content-length': '99000000000' }, ending: 'stalled' },
    ],
  ])('by %s is %s and leaves nothing', async (_cause, type, response) => {
    await startDownload(app, response);

    expect(getNotice(app)).toEqual({ type });
    expectNothingLeft();
  });

  it.each([
    ['offline', 'downloadOffline'],
    ['certificate', 'downloadCertificateInvalid'],
    ['connection', 'downloadInterrupted'],
  ] as const)('by the network error %s is %s', async (reason, type) => {
    app.services.downloadClient.responses.set(FILE_URL, reason);

    await openPrompt(app);

    expect(getNotice(app)).toEqual({ type });
    expectNothingLeft();
  });

  it.each([
    ['notEnoughSpace', () => (app.services.fileStore.capacityBytes = 10_000_000)],
    ['keyStoreUnavailable', () => (app.services.keyStore.isAvailable = false)],
    ['storageFailed', () => failCalls(app.services.fileStore, 'appendBytes')],
  ])('of the device is %s and leaves nothing', async (type, injectFailure) => {
    injectFailure();

    await startDownload(app, { body: LARGE_BODY });

    expect(getNotice(app)).toEqual({ type });
    expectNothingLeft();
  });
});
