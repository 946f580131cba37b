import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { submitAddress } from './navigationCommands';
import { selectCanGoBack, selectLiveViews, selectTabCount } from './selectors';
import { closeTab, openTab, switchToTab } from './tabCommands';

let browser: TestBrowser;
let firstTabId: string;

beforeEach(async () => {
  browser = await launchBrowser();
  browser.openPage('first.test');
  firstTabId = browser.getTab().id;
});

function openPages(pageCount: number) {
  for (let index = 0; index < pageCount; index++) browser.openPageInNewTab(`page${index}.test`);
}

function openBlankTabs(tabCount: number) {
  for (let index = 0; index < tabCount; index++) browser.dispatch(openTab());
}

describe('openTab', () => {
  it('selects a blank tab that mounts no view', () => {
    browser.dispatch(openTab());

    expect(browser.getDisplay().content).toBe('blank');
    expect(browser.getInitialUrls()).toEqual(['https://first.test/']);
  });

  it('refuses the 101st tab with a notice', () => {
    openBlankTabs(99);

    expect(browser.dispatch(openTab())).toBe(false);
    expect(selectTabCount(browser.getState())).toBe(100);
    expect(browser.getState().notice.current).toEqual({ type: 'tabLimitReached' });
  });

  it('loads nothing for a link that would open the 101st tab', () => {
    const view = browser.getView();
    openBlankTabs(99);

    view.emitEvent({ type: 'windowRequested', url: 'https://b.test/' });

    expect(browser.getInitialUrls()).toEqual(['https://first.test/']);
  });
});

describe('closeTab', () => {
  it('replaces the last tab with a blank one', () => {
    browser.dispatch(closeTab(firstTabId));

    expect(selectTabCount(browser.getState())).toBe(1);
    expect(JSON.stringify(browser.getState())).not.toContain('first.test');
  });

  it('selects the most recently used tab', () => {
    openPages(2);
    browser.dispatch(switchToTab(firstTabId));
    browser.dispatch(openTab());

    browser.dispatch(closeTab(browser.getTab().id));

    expect(browser.getTab().id).toBe(firstTabId);
  });

  it('keeps the selection when another tab closes', () => {
    openPages(2);

    browser.dispatch(closeTab(firstTabId));

    expect(browser.getTab().url).toBe('https://page1.test/');
  });

  it('leaves no way back to a closed opener', () => {
    browser.getView().emitEvent({ type: 'windowRequested', url: 'https://b.test/' });

    browser.dispatch(closeTab(firstTabId));

    expect(selectCanGoBack(browser.getState())).toBe(false);
  });

  it.each([closeTab, switchToTab])('makes a later %p for that tab do nothing', (createAction) => {
    browser.dispatch(closeTab(firstTabId));
    const state = browser.getState();

    browser.dispatch(createAction(firstTabId));

    expect(browser.getState()).toBe(state);
  });
});

describe('live views', () => {
  it('stay mounted in the same order when tabs are switched', () => {
    openPages(7);
    const liveViews = selectLiveViews(browser.getState());

    browser.dispatch(switchToTab(firstTabId));

    expect(selectLiveViews(browser.getState())).toBe(liveViews);
  });

  it('are limited to the 8 most recently used', () => {
    openPages(7);
    browser.dispatch(switchToTab(firstTabId));

    browser.openPageInNewTab('ninth.test');

    expect(browser.getInitialUrls()).toHaveLength(8);
    expect(browser.getInitialUrls()).not.toContain('https://page0.test/');
  });

  it('are not discarded for blank tabs', () => {
    openBlankTabs(8);

    browser.openPage('b.test');

    expect(browser.getInitialUrls()).toContain('https://first.test/');
  });

  it("are recreated at a discarded tab's current URL", () => {
    browser.getView().completeLoad({ url: 'https://first.test/next' });
    openPages(8);

    browser.dispatch(switchToTab(firstTabId));

    expect(browser.getView().props.initialUrl).toBe('https://first.test/next');
  });

  it('are recreated at a typed address that had not committed', () => {
    browser.dispatch(submitAddress('slow.test'));
    openPages(8);

    browser.dispatch(switchToTab(firstTabId));

    expect(browser.getView().props.initialUrl).toBe('https://slow.test/');
  });
});
