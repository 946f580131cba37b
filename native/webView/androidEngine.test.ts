import { connectEngine } from '@/test/connectEngine';

import { androidEngine } from './androidEngine';

// The sequences follow the library's RNCWebViewClient and RNCWebChromeClient, and Chromium's
// AwWebContentsObserver and AwContentsClientBridge. The codes follow ErrorCodeConversionHelper.

const PAGE_URL = 'https://first.test/';
const STARTED = { type: 'loadStarted' };
const FINISHED = { type: 'loadFinished' };
const COMMITTED = { type: 'committed', url: PAGE_URL };

let view: ReturnType<typeof connectEngine>;

beforeEach(() => {
  view = connectEngine(androidEngine);
});

function emitProgress(progress: number) {
  view.emitLibraryEvent('onLoadProgress', { progress });
}

function emitCommit(url: string, changes = {}) {
  const page = { url, title: 'First', canGoBack: true, canGoForward: false, hasLoadFailed: false };
  view.emitLibraryEvent('onLoadStart', { ...page, ...changes });
}

function loadPage() {
  emitProgress(0.1);
  emitCommit(PAGE_URL);
  emitProgress(0.7);
  emitProgress(1);
  emitProgress(1);
  view.emitLibraryEvent('onLoad', { url: PAGE_URL });
}

function failLoad(code: number, description: string) {
  emitProgress(0.1);
  view.emitLibraryEvent('onLoad', { url: PAGE_URL });
  view.emitLibraryEvent('onError', { url: PAGE_URL, code, description });
  emitCommit(PAGE_URL, { hasLoadFailed: true });
  view.emitExtensionEvent({ type: 'titleChanged', title: 'Webpage not available' });
  emitProgress(1);
}

it('reports one start, commit and finish for a page', () => {
  loadPage();
  expect(view.getLoadEvents()).toEqual([STARTED, COMMITTED, FINISHED]);
});

it('reports progress during a load', () => {
  emitProgress(0.1);
  expect(view.events).toEqual([STARTED, { type: 'progressChanged', progress: 0.1 }]);
});

it('commits a same-document navigation', () => {
  loadPage();
  emitCommit(`${PAGE_URL}inbox`);
  expect(view.getLoadEvents().at(-1)).toEqual({ type: 'committed', url: `${PAGE_URL}inbox` });
});

it('reports a title that changes after the load', () => {
  loadPage();
  view.emitExtensionEvent({ type: 'titleChanged', title: 'Inbox' });
  expect(view.getPageInfo()).toMatchObject({ title: 'Inbox', canGoBack: true });
});

it('finishes a stopped load or a 204 without a commit', () => {
  emitProgress(0.1);
  view.emitLibraryEvent('onLoad', { url: PAGE_URL });
  emitProgress(1);
  expect(view.getLoadEvents()).toEqual([STARTED, FINISHED]);
});

it.each([
  [-2, 'net::ERR_NAME_NOT_RESOLVED', 'offline'],
  [-2, 'net::ERR_INTERNET_DISCONNECTED', 'offline'],
  [-6, 'net::ERR_CONNECTION_REFUSED', 'connection'],
  [-8, 'net::ERR_CONNECTION_TIMED_OUT', 'connection'],
  [-11, 'net::ERR_SSL_PROTOCOL_ERROR', 'connection'],
  [-1, 'net::ERR_SSL_UNRECOGNIZED_NAME_ALERT', 'connection'],
  [-1, 'net::ERR_EMPTY_RESPONSE', 'connection'],
  [0, 'net::ERR_CERT_INVALID', 'certificate'],
  [-1, 'net::ERR_CERTIFICATE_TRANSPARENCY_REQUIRED', 'certificate'],
  [-1, 'net::ERR_SSL_PINNED_KEY_NOT_IN_CERT_CHAIN', 'certificate'],
  [-1, 'net::ERR_SSL_SERVER_CERT_BAD_FORMAT', 'certificate'],
  [-9, 'net::ERR_TOO_MANY_REDIRECTS', 'other'],
])('reports error %d %s as %s, and no commit of the error page', (code, description, reason) => {
  failLoad(code, description);
  expect(view.getLoadEvents()).toEqual([STARTED, { type: 'loadFailed', url: PAGE_URL, reason }]);
});

it("hides the error page's title", () => {
  failLoad(-2, 'net::ERR_NAME_NOT_RESOLVED');
  expect(view.getPageInfo()).toMatchObject({ title: '' });
});

it('commits the failed URL when a retry succeeds', () => {
  failLoad(-2, 'net::ERR_NAME_NOT_RESOLVED');
  loadPage();
  expect(view.getLoadEvents().slice(2)).toEqual([STARTED, COMMITTED, FINISHED]);
});

it('reports an invalid certificate of the main frame', () => {
  emitProgress(0.1);
  const mainFrameUrl = `${PAGE_URL}#top`;
  view.emitExtensionEvent({ type: 'certificateRejected', url: PAGE_URL, mainFrameUrl });
  view.emitLibraryEvent('onLoad', { url: mainFrameUrl });
  emitProgress(1);
  expect(view.getLoadEvents()).toEqual([
    STARTED,
    { type: 'loadFailed', url: PAGE_URL, reason: 'certificate' },
  ]);
});

it('ignores an invalid certificate of a subresource', () => {
  const url = 'https://expired.test/logo.png';
  view.emitExtensionEvent({ type: 'certificateRejected', url, mainFrameUrl: PAGE_URL });
  expect(view.events).toEqual([]);
});

it("commits a site's own 404 page", () => {
  view.emitLibraryEvent('onHttpError', { url: PAGE_URL, statusCode: 404 });
  loadPage();
  expect(view.getLoadEvents()).toEqual([STARTED, COMMITTED, FINISHED]);
});

it('fails an error status with no body, for which Chromium shows its error page', () => {
  emitProgress(0.1);
  view.emitLibraryEvent('onHttpError', { url: PAGE_URL, statusCode: 500 });
  view.emitLibraryEvent('onLoad', { url: PAGE_URL });
  emitCommit(PAGE_URL);
  emitProgress(1);
  expect(view.getLoadEvents()).toEqual([
    STARTED,
    { type: 'loadFailed', url: PAGE_URL, reason: 'other' },
  ]);
});
