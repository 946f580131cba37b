import { wipeSession } from '@/lib/session/wipeSession';
import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { continueOverHttp, goBack, reloadPage, submitAddress } from './navigationCommands';
import { selectVisibleViewKey } from './selectors';

const HTTP_URL = 'http://old.test/';
const HTTP_WARNING = { type: 'httpWarning', url: HTTP_URL };

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
});

describe('the HTTP warning', () => {
  it('mounts no view for a typed HTTP address', () => {
    browser.dispatch(submitAddress(HTTP_URL));

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
    expect(browser.getInitialUrls()).toEqual([]);
  });

  it('follows a failed HTTPS connection to a host typed without a scheme', () => {
    browser.dispatch(submitAddress('old.test'));

    browser.getView().failLoad('connection');

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
  });

  it('follows that failure even if the earlier page changed its history meanwhile', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress('old.test'));
    view.emitEvent({ type: 'committed', url: 'https://a.test/#section' });

    view.failLoad('connection');

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
  });

  it('loads the page with the HTTP badge after "Continue once"', () => {
    browser.dispatch(submitAddress(HTTP_URL));

    browser.dispatch(continueOverHttp());
    browser.getView().completeLoad();

    expect(browser.getDisplay()).toEqual({ content: 'page', url: HTTP_URL, icon: 'http' });
  });

  it('loads an address with a port after "Continue once"', () => {
    browser.dispatch(submitAddress('http://old.test:8080/'));

    browser.dispatch(continueOverHttp());

    expect(browser.getInitialUrls()).toEqual(['http://old.test:8080/']);
  });

  it('returns after a wipe', async () => {
    browser.dispatch(submitAddress(HTTP_URL));
    browser.dispatch(continueOverHttp());
    await browser.dispatch(wipeSession('manual'));

    browser.dispatch(submitAddress(HTTP_URL));

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
  });

  it('goes back to a blank tab if there is no earlier page', () => {
    browser.dispatch(submitAddress(HTTP_URL));

    browser.dispatch(goBack());

    expect(browser.getDisplay()).toEqual({ content: 'blank', url: null, icon: 'blank' });
  });

  it('goes back to the earlier page without reloading it', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress(HTTP_URL));

    browser.dispatch(goBack());

    expect(browser.getDisplay()).toMatchObject({ content: 'page', url: 'https://a.test/' });
    expect(view.commands).toEqual([]);
  });

  it('stays when the page behind it changes its history', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress(HTTP_URL));

    view.completeLoad({ url: 'https://a.test/#section' });

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
  });

  it('replaces an unapproved HTTP page that commits, and destroys its view', () => {
    browser.openPage('a.test').emitEvent({ type: 'committed', url: HTTP_URL });

    expect(browser.getTab()).toMatchObject({ error: HTTP_WARNING, url: 'https://a.test/' });
    expect(browser.getInitialUrls()).toEqual([]);
  });
});

describe('the certificate page', () => {
  it('has no override', () => {
    browser.dispatch(submitAddress('expired.test'));
    browser.getView().failLoad('certificate');

    browser.dispatch(continueOverHttp());

    expect(browser.getTab().error).toEqual({ type: 'certificate', url: 'https://expired.test/' });
    expect(browser.getState().session.httpAllowedHosts).toEqual([]);
  });

  it('is not replaced by a second failure of the same load', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress('expired.test'));

    view.failLoad('certificate');
    view.failLoad('connection');

    expect(browser.getTab().error?.type).toBe('certificate');
  });
});

describe('"No connection"', () => {
  it('retries the URL that failed', () => {
    const view = browser.openPage('a.test');
    view.failLoad('offline', 'https://b.test/');

    browser.dispatch(reloadPage());

    expect(view.commands).toEqual([{ type: 'loadUrl', url: 'https://b.test/' }]);
  });

  it("hides the engine's own error page during the retry", () => {
    const view = browser.openPage('a.test');
    view.failLoad('offline', 'https://b.test/');
    view.emitEvent({ type: 'committed', url: 'https://b.test/' });

    browser.dispatch(reloadPage());

    expect(selectVisibleViewKey(browser.getState())).toBeNull();
  });

  it('still offers HTTP when the retry of a host without a scheme cannot connect', () => {
    browser.dispatch(submitAddress('old.test'));
    browser.getView().failLoad('offline');

    browser.dispatch(reloadPage());
    browser.getView().failLoad('connection');

    expect(browser.getTab().error).toEqual(HTTP_WARNING);
  });

  it('goes back by loading the earlier page again', () => {
    const view = browser.openPage('a.test');
    view.completeLoad({ url: 'https://a.test/next' });
    view.failLoad('offline', 'https://b.test/');

    browser.dispatch(goBack());

    expect(browser.getInitialUrls()).toEqual(['https://a.test/next']);
  });

  it('goes back through the history if the engine shows its own error page', () => {
    const view = browser.openPage('a.test');
    view.failLoad('offline', 'https://b.test/');
    view.emitEvent({ type: 'pageInfoChanged', title: '', canGoBack: true, canGoForward: false });

    browser.dispatch(goBack());

    expect(view.commands).toEqual([{ type: 'goBack' }]);
    expect(browser.getDisplay().content).toBe('loading');
  });

  it('goes back to an intact page without reloading it', () => {
    const view = browser.openPage('a.test');
    view.emitEvent({
      type: 'loadFailed',
      url: 'https://b.test/',
      reason: 'offline',
      isPageIntact: true,
    });

    browser.dispatch(goBack());

    expect(browser.getDisplay()).toMatchObject({ content: 'page', url: 'https://a.test/' });
  });

  it('goes back to a blank tab if the earlier page fails too', () => {
    browser.openPage('a.test').failLoad('offline', 'https://b.test/');
    browser.dispatch(goBack());
    browser.getView().failLoad('offline');

    browser.dispatch(goBack());

    expect(browser.getDisplay().content).toBe('blank');
  });
});
