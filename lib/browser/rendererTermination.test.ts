import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { goBack, reloadPage } from './navigationCommands';
import { switchToTab } from './tabCommands';

const PAGE_URL = 'https://a.test/next';

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
  browser.openPage('a.test').completeLoad({ url: PAGE_URL });
});

function terminateRenderer() {
  browser.getView().emitEvent({ type: 'rendererTerminated' });
}

it('reloads the current URL in a new view of the same session', () => {
  const { sessionId } = browser.getView().props;

  terminateRenderer();

  expect(browser.getView().props).toMatchObject({ sessionId, initialUrl: PAGE_URL });
});

it('shows an error page the second time', () => {
  terminateRenderer();
  browser.getView().completeLoad();

  terminateRenderer();

  expect(browser.getTab().error).toEqual({ type: 'rendererTerminated', url: PAGE_URL });
  expect(browser.getInitialUrls()).toEqual([]);
});

it('loads the page again on Retry', () => {
  terminateRenderer();
  terminateRenderer();

  browser.dispatch(reloadPage());

  expect(browser.getInitialUrls()).toEqual([PAGE_URL]);
});

it('goes back from the error page to a blank tab', () => {
  terminateRenderer();
  terminateRenderer();

  browser.dispatch(goBack());

  expect(browser.getDisplay().content).toBe('blank');
});

it('reloads once more after the user opened another page', () => {
  terminateRenderer();
  browser.openPage('b.test');

  terminateRenderer();

  expect(browser.getDisplay()).toMatchObject({ content: 'loading', url: 'https://b.test/' });
});

it('reloads a hidden tab only when it is selected', () => {
  const { id: tabId } = browser.getTab();
  const view = browser.getView();
  browser.openPageInNewTab('b.test');

  view.emitEvent({ type: 'rendererTerminated' });
  expect(browser.getInitialUrls()).not.toContain(PAGE_URL);

  browser.dispatch(switchToTab(tabId));
  expect(browser.getInitialUrls()).toContain(PAGE_URL);
});
