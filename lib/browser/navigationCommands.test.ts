import { saveSettings } from '@/lib/settings/updateSettings';
import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import {
  goForward,
  handleBackPress,
  reloadPage,
  stopLoading,
  submitAddress,
} from './navigationCommands';
import { selectTabCount } from './selectors';

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
});

describe('submitAddress', () => {
  it('shows a typed address without the lock until it commits', () => {
    browser.dispatch(submitAddress('a.test'));

    expect(browser.getDisplay()).toEqual({
      content: 'loading',
      url: 'https://a.test/',
      icon: 'neutral',
    });
  });

  it('searches with the engine in the settings', async () => {
    await browser.dispatch(saveSettings({ searchEngine: 'ecosia' }));

    browser.dispatch(submitAddress('weather'));

    expect(browser.getInitialUrls()).toEqual(['https://www.ecosia.org/search?q=weather']);
  });

  it('loads the first address again after a link was followed', () => {
    const view = browser.openPage('a.test');
    view.completeLoad({ url: 'https://a.test/next' });

    browser.dispatch(submitAddress('a.test'));

    expect(view.commands).toEqual([{ type: 'loadUrl', url: 'https://a.test/' }]);
  });

  it.each([
    [0, false],
    [8192, true],
    [8193, false],
  ])('for %i characters, returns and loads: %s', (length, isAccepted) => {
    expect(browser.dispatch(submitAddress('a'.repeat(length)))).toBe(isAccepted);
    expect(browser.getTab().isLoading).toBe(isAccepted);
  });

  it('says that an address is too long', () => {
    browser.dispatch(submitAddress('a'.repeat(8193)));

    expect(browser.getState().notice.current).toEqual({ type: 'addressTooLong' });
  });
});

describe('handleBackPress', () => {
  it('is not consumed on a blank tab', () => {
    expect(browser.dispatch(handleBackPress())).toBe(false);
  });

  it("is not consumed on a tab's first page", () => {
    browser.openPage('a.test');

    expect(browser.dispatch(handleBackPress())).toBe(false);
  });

  it("goes back in the page's history", () => {
    const view = browser.openPage('a.test');
    view.completeLoad({ url: 'https://a.test/next', canGoBack: true });

    expect(browser.dispatch(handleBackPress())).toBe(true);
    expect(view.commands).toEqual([{ type: 'goBack' }]);
  });

  it('dismisses a dialog before it goes back', () => {
    const view = browser.openPage('a.test');
    view.completeLoad({ canGoBack: true });
    view.requestDialog();

    expect(browser.dispatch(handleBackPress())).toBe(true);
    expect(view.commands).toMatchObject([{ type: 'respondToDialog' }]);
  });

  it('dismisses an error page', () => {
    browser.openPage('a.test').failLoad('certificate', 'https://b.test/');

    expect(browser.dispatch(handleBackPress())).toBe(true);
    expect(browser.getDisplay().url).toBe('https://a.test/');
  });

  it('closes a tab that a link opened and returns to its opener', () => {
    const openerView = browser.openPage('a.test');
    browser.openPageInNewTab('b.test');
    openerView.emitEvent({ type: 'windowRequested', url: 'https://c.test/' });
    browser.getView().completeLoad();

    expect(browser.dispatch(handleBackPress())).toBe(true);
    expect(browser.getTab().url).toBe('https://a.test/');
    expect(selectTabCount(browser.getState())).toBe(2);
  });
});

describe('goForward', () => {
  it.each([
    [true, [{ type: 'goForward' }]],
    [false, []],
  ])('with canGoForward %s sends %j', (canGoForward, expectedCommands) => {
    const view = browser.openPage('a.test');
    view.completeLoad({ canGoForward });

    browser.dispatch(goForward());

    expect(view.commands).toEqual(expectedCommands);
  });
});

describe('reloadPage', () => {
  it('reloads a page', () => {
    const view = browser.openPage('a.test');

    browser.dispatch(reloadPage());

    expect(view.commands).toEqual([{ type: 'reload' }]);
  });

  it('leaves a blank tab blank', () => {
    browser.dispatch(reloadPage());

    expect(browser.getDisplay().content).toBe('blank');
  });
});

describe('stopLoading', () => {
  it('stops the view and shows the address of the earlier page', () => {
    const view = browser.openPage('a.test');
    browser.dispatch(submitAddress('b.test'));

    browser.dispatch(stopLoading());

    expect(view.commands.at(-1)).toEqual({ type: 'stopLoading' });
    expect(browser.getDisplay().url).toBe('https://a.test/');
  });

  it('leaves a blank tab with no view if no page has committed', () => {
    browser.dispatch(submitAddress('a.test'));

    browser.dispatch(stopLoading());

    expect(browser.getDisplay().content).toBe('blank');
    expect(browser.getInitialUrls()).toEqual([]);
  });
});
