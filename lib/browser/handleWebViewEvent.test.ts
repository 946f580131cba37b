import { wipeSession } from '@/lib/session/wipeSession';
import { saveSettings } from '@/lib/settings/updateSettings';
import { flushPromises } from '@/test/launchApp';
import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { submitAddress } from './navigationCommands';
import { selectLiveViews, selectLoadProgress, selectTabCount, selectTabs } from './selectors';
import { getDisplayTitle } from './tab';
import { closeTab } from './tabCommands';
import type { WebViewEvent } from './webView';

const FILE_URL = 'https://b.test/ticket.pdf';
const DOWNLOAD: WebViewEvent = { type: 'downloadRequested', url: FILE_URL, mimeType: null };
const FIRST_PAGE = { content: 'page', url: 'https://a.test/', icon: 'secure' };
const BLANK_TAB = { content: 'blank', url: null, icon: 'blank' };

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
});

describe('the address bar', () => {
  it("keeps the committed host while a page's own navigation is pending", () => {
    browser.openPage('a.test').tapLink('https://stalled.test/');

    expect(browser.getDisplay()).toEqual(FIRST_PAGE);
  });

  it('shows the host at which a typed address commits', () => {
    browser.dispatch(submitAddress('short.test'));

    browser.getView().completeLoad({ url: 'https://a.test/' });

    expect(browser.getDisplay()).toEqual(FIRST_PAGE);
  });

  it.each(['about:blank', 'blob:https://b.test/1'])('never shows a host above %s', (url) => {
    browser.openPage('a.test').completeLoad({ url });

    expect(browser.getDisplay()).toEqual(BLANK_TAB);
  });
});

describe.each<[string, WebViewEvent]>([
  ['a 204', { type: 'loadFinished' }],
  ['a download', DOWNLOAD],
])('a typed address that is answered with %s', (_name, event) => {
  it('leaves the earlier page', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress(FILE_URL));

    view.emitEvent(event);

    expect(browser.getDisplay()).toEqual(FIRST_PAGE);
  });

  it('leaves a blank tab blank', () => {
    browser.dispatch(submitAddress(FILE_URL));

    browser.getView().emitEvent(event);

    expect(browser.getDisplay()).toEqual(BLANK_TAB);
  });
});

describe('a download', () => {
  it('reaches the vault even if loadFinished precedes it', async () => {
    browser.dispatch(submitAddress(FILE_URL));
    const view = browser.getView();

    view.emitEvent({ type: 'loadFinished' });
    view.emitEvent(DOWNLOAD);
    await flushPromises();

    expect(browser.services.downloadClient.requests).toMatchObject([{ url: FILE_URL }]);
  });

  it("reaches the vault from a page script's message", async () => {
    const data = JSON.stringify({ type: 'link', url: FILE_URL, fileName: null });

    browser.openPage('a.test').emitEvent({ type: 'messageReceived', data });
    await flushPromises();

    expect(browser.services.downloadClient.requests).toMatchObject([{ url: FILE_URL }]);
  });

  it('closes a tab that was opened for it', () => {
    browser.openPage('a.test').emitEvent({ type: 'windowRequested', url: FILE_URL });

    browser.getView().emitEvent(DOWNLOAD);

    expect(selectTabs(browser.getState())).toMatchObject([{ url: 'https://a.test/' }]);
  });

  it("is not requested in a loop if it answers a recreated view's own URL", async () => {
    browser.openPage(FILE_URL);
    await browser.dispatch(saveSettings({ allowAutofill: true }));

    browser.getView().emitEvent(DOWNLOAD);

    expect(browser.getInitialUrls()).toEqual([]);
  });
});

describe('a window request', () => {
  function requestWindow(url: string) {
    browser.openPage('a.test').emitEvent({ type: 'windowRequested', url });
  }

  it.each(['https://b.test/', 'http://b.test/'])('for %s opens a tab over HTTPS', (url) => {
    requestWindow(url);

    expect(browser.getInitialUrls()).toEqual(['https://a.test/', 'https://b.test/']);
  });

  it('shows no host until the new tab commits', () => {
    requestWindow('https://b.test/');

    expect(browser.getDisplay()).toMatchObject({ content: 'loading', url: null });
  });

  it('warns if its upgraded URL cannot connect', () => {
    requestWindow('http://b.test/');

    browser.getView().failLoad('connection');

    expect(browser.getTab().error).toEqual({ type: 'httpWarning', url: 'http://b.test/' });
  });

  it('for another scheme shows a notice instead of a tab', () => {
    requestWindow('tel:123');

    expect(browser.getState().notice.current).toEqual({ type: 'schemeBlocked' });
    expect(selectTabCount(browser.getState())).toBe(1);
  });
});

describe('progress', () => {
  beforeEach(() => void browser.dispatch(submitAddress('a.test')));

  it('is reported while the tab loads', () => {
    browser.getView().emitEvent({ type: 'progressChanged', progress: 0.4 });

    expect(selectLoadProgress(browser.getState())).toBe(0.4);
  });

  it('is null after the load', () => {
    browser.getView().completeLoad();

    expect(selectLoadProgress(browser.getState())).toBeNull();
  });

  it.each([selectTabs, selectLiveViews])('does not change the result of %p', (selectValue) => {
    const value = selectValue(browser.getState());

    browser.getView().emitEvent({ type: 'progressChanged', progress: 0.4 });

    expect(selectValue(browser.getState())).toBe(value);
  });
});

describe('a title', () => {
  it('is one line of at most 200 characters, with no bidirectional override', () => {
    browser.openPage('a.test').completeLoad({ title: `\u202eTop\n${'a'.repeat(1000)}` });

    expect(getDisplayTitle(browser.getTab())).toMatch(/^Top a{1,195}…$/);
  });

  it('is not shown with the host of an error page', () => {
    const view = browser.openPage('a.test');
    view.completeLoad({ title: 'Home' });

    view.failLoad('offline', 'https://b.test/');

    expect(getDisplayTitle(browser.getTab())).toBe('');
  });
});

describe.each([
  ['an ended session', () => browser.dispatch(wipeSession('manual'))],
  ['a closed tab', () => browser.dispatch(closeTab(browser.getTab().id))],
  ['a tab with a newer view', () => browser.dispatch(saveSettings({ allowAutofill: true }))],
])('the view of %s', (_name, removeView) => {
  async function createRemovedView() {
    const view = browser.openPage('a.test');
    await removeView();
    browser.openPage('b.test');
    return view;
  }

  it('changes nothing with its events', async () => {
    const view = await createRemovedView();
    const state = browser.getState();

    view.completeLoad({ url: 'https://c.test/', title: 'Late' });
    view.failLoad('offline');
    view.requestDialog();
    view.emitEvent(DOWNLOAD);
    view.emitEvent({ type: 'windowRequested', url: 'https://c.test/' });
    view.emitEvent({ type: 'rendererTerminated' });

    expect(browser.getState()).toBe(state);
  });

  it('is refused every request', async () => {
    const view = await createRemovedView();

    expect(view.tapLink('https://c.test/')).toBe(false);
  });
});
