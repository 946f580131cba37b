import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { continueOverHttp, submitAddress } from './navigationCommands';

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
});

describe('in the main frame', () => {
  it('allows an HTTPS link', () => {
    expect(browser.openPage('a.test').tapLink('https://b.test/')).toBe(true);
  });

  it('refuses an HTTP link and loads it over HTTPS', () => {
    const view = browser.openPage('a.test');

    expect(view.tapLink('http://b.test/')).toBe(false);
    expect(view.commands).toEqual([{ type: 'loadUrl', url: 'https://b.test/' }]);
  });

  it("upgrades a tapped link to the page's own HTTP address", () => {
    const view = browser.openPage('a.test');

    view.tapLink('http://a.test/');

    expect(view.commands).toEqual([{ type: 'loadUrl', url: 'https://a.test/' }]);
  });

  it('shows no warning for a double tap on an HTTP link', () => {
    const view = browser.openPage('a.test');

    view.tapLink('http://b.test/');
    view.tapLink('http://b.test/');

    expect(browser.getTab().error).toBeNull();
  });

  it('ends a redirect loop in which every request has the gesture of the first', () => {
    const view = browser.openPage('a.test');

    for (let index = 0; index < 3; index++) {
      for (const url of ['http://b.test/', 'https://b.test/', 'https://c.test/']) {
        view.requestNavigation(url, { hasUserGesture: true });
      }
    }

    expect(browser.getTab().error).toEqual({ type: 'httpWarning', url: 'http://b.test/' });
  });

  it("keeps loading when a tab's first load is redirected to HTTP", () => {
    browser.dispatch(submitAddress('a.test'));

    browser.getView().requestNavigation('http://b.test/');

    expect(browser.getInitialUrls()).toEqual(['https://b.test/']);
    expect(browser.getDisplay().content).toBe('loading');
  });

  it('warns if an upgraded link cannot connect', () => {
    const view = browser.openPage('a.test');
    view.tapLink('http://b.test/');

    view.failLoad('connection');

    expect(browser.getTab().error).toEqual({ type: 'httpWarning', url: 'http://b.test/' });
  });

  it('refuses a request from the page behind an error page', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress('http://b.test'));

    expect(view.requestNavigation('https://c.test/')).toBe(false);
  });

  it.each(['intent://a#Intent;end', 'market://details?id=a', 'tel:123', 'file:///a', 'data:,a'])(
    'refuses a redirect to %s and shows nothing',
    (url) => {
      const view = browser.openPage('a.test');
      const state = browser.getState();

      expect(view.requestNavigation(url)).toBe(false);
      expect(browser.getState()).toBe(state);
    },
  );

  it('shows a notice for a tapped link with another scheme', () => {
    browser.openPage('a.test').tapLink('tel:123');

    expect(browser.getState().notice.current).toEqual({ type: 'schemeBlocked' });
  });
});

describe.each([
  ['a 302', () => browser.dispatch(submitAddress('https://a.test'))],
  ['a script', () => browser.openPage('https://a.test')],
])('an HTTPS page that redirects to its own HTTP address by %s', (_name, requestPage) => {
  beforeEach(() => {
    requestPage();
    browser.getView().requestNavigation('http://a.test/');
  });

  it('gets the HTTP warning', () => {
    expect(browser.getTab().error).toEqual({ type: 'httpWarning', url: 'http://a.test/' });
  });

  it('loads after "Continue once"', () => {
    browser.dispatch(continueOverHttp());

    expect(browser.getView().getRequestedUrl()).toBe('http://a.test/');
    expect(browser.getView().requestNavigation('http://a.test/')).toBe(true);
  });
});

describe('in a subframe', () => {
  it.each([
    ['https://b.test/', true],
    ['about:blank', true],
    ['about:srcdoc', true],
    ['blob:https://a.test/1', true],
    ['data:text/html,a', true],
    ['http://b.test/', false],
    ['intent://a#Intent;end', false],
    ['file:///a', false],
  ])('answers %s with %s and leaves the tab unchanged', (url, isAllowed) => {
    const view = browser.openPage('a.test');
    const tab = browser.getTab();

    expect(view.requestNavigation(url, { isMainFrame: false })).toBe(isAllowed);
    expect(browser.getTab()).toBe(tab);
  });

  it('allows HTTP for an allowed host', () => {
    browser.dispatch(submitAddress('http://a.test'));
    browser.dispatch(continueOverHttp());
    const view = browser.getView();

    expect(view.requestNavigation('http://a.test/frame', { isMainFrame: false })).toBe(true);
  });
});
