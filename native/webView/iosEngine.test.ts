import { connectEngine } from '@/test/connectEngine';

import { iosEngine } from './iosEngine';

// The sequences follow the library's RNCWebViewImpl, and web-session's SessionNavigationDelegate
// and PageStateObserver.

const FIRST_URL = 'https://first.test/';
const NEXT_URL = 'https://next.test/';
const STARTED = { type: 'loadStarted' };
const FINISHED = { type: 'loadFinished' };
const PAGE_INFO = { title: 'First', canGoBack: true, canGoForward: false };

let view: ReturnType<typeof connectEngine>;

function emitState(state: { url: string; isLoading: boolean }) {
  view.emitExtensionEvent({ type: 'stateChanged', ...PAGE_INFO, ...state });
}

function startLoad(url: string) {
  view.emitLibraryEvent('onLoadStart', { url });
  emitState({ url, isLoading: true });
}

function loadPage(url: string) {
  startLoad(url);
  view.emitExtensionEvent({ type: 'committed', url });
  view.emitLibraryEvent('onLoadProgress', { progress: 1 });
  emitState({ url, isLoading: false });
}

function failLoad(code: number) {
  view.emitLibraryEvent('onError', { url: FIRST_URL, domain: 'NSURLErrorDomain', code });
  view.emitLibraryEvent('onLoadProgress', { progress: 1 });
  emitState({ url: FIRST_URL, isLoading: false });
}

beforeEach(() => {
  view = connectEngine(iosEngine);
  loadPage(FIRST_URL);
  view.events.length = 0;
});

it('reports one start, commit and finish for a page', () => {
  loadPage(NEXT_URL);
  expect(view.getLoadEvents()).toEqual([STARTED, { type: 'committed', url: NEXT_URL }, FINISHED]);
});

it('reports progress during a load', () => {
  startLoad(NEXT_URL);
  view.emitLibraryEvent('onLoadProgress', { progress: 0.5 });
  expect(view.events.at(-1)).toEqual({ type: 'progressChanged', progress: 0.5 });
});

it('reports the title and the history state', () => {
  emitState({ url: FIRST_URL, isLoading: false });
  expect(view.events).toEqual([{ type: 'pageInfoChanged', ...PAGE_INFO }]);
});

it('commits a same-document navigation', () => {
  emitState({ url: `${FIRST_URL}inbox`, isLoading: false });
  expect(view.getLoadEvents()).toEqual([{ type: 'committed', url: `${FIRST_URL}inbox` }]);
});

it('does not commit a pending URL when the old page calls pushState', () => {
  startLoad(NEXT_URL);
  view.emitLibraryEvent('onLoad', { url: NEXT_URL, navigationType: 'other' });
  emitState({ url: NEXT_URL, isLoading: true });
  expect(view.getLoadEvents()).toEqual([STARTED]);
});

it('finishes a stopped load or a download, for which the library sends nothing', () => {
  startLoad(NEXT_URL);
  emitState({ url: FIRST_URL, isLoading: false });
  expect(view.getLoadEvents()).toEqual([STARTED, FINISHED]);
});

it('does not commit the empty URL of a terminated renderer', () => {
  emitState({ url: '', isLoading: false });
  expect(view.getLoadEvents()).toEqual([]);
});

it.each([
  [-1001, 'connection'],
  [-1003, 'offline'],
  [-1004, 'connection'],
  [-1005, 'connection'],
  [-1007, 'other'],
  [-1009, 'offline'],
  [-1200, 'connection'],
  [-1201, 'certificate'],
  [-1202, 'certificate'],
  [-1203, 'certificate'],
  [-1204, 'certificate'],
  [-1206, 'other'],
])('reports error %d as %s, for the pending URL', (code, reason) => {
  startLoad(NEXT_URL);
  failLoad(code);
  expect(view.getLoadEvents()).toEqual([
    STARTED,
    { type: 'loadFailed', url: NEXT_URL, reason, isPageIntact: true },
  ]);
});

it("reports a failure for the redirect's target", () => {
  startLoad(NEXT_URL);
  startLoad('https://expired.test/');
  failLoad(-1202);
  expect(view.getLoadEvents().at(-1)).toMatchObject({ url: 'https://expired.test/' });
});
