import { wipeSession } from '@/lib/session/wipeSession';
import { saveSettings } from '@/lib/settings/updateSettings';
import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { goBack, submitAddress } from './navigationCommands';
import { selectTabs } from './selectors';
import { createBlankTab } from './tab';

let browser: TestBrowser;

beforeEach(async () => {
  browser = await launchBrowser();
});

describe('a wipe', () => {
  it('leaves one blank tab', async () => {
    browser.openPage('a.test');
    browser.openPageInNewTab('b.test');

    await browser.dispatch(wipeSession('manual'));

    expect(selectTabs(browser.getState())).toEqual([createBlankTab(expect.any(String), null)]);
  });

  it('leaves no URL, title or dialog in the state', async () => {
    const view = browser.openPage('secret.test');
    view.completeLoad({ title: 'secret' });
    view.requestDialog({ message: 'secret' });

    await browser.dispatch(wipeSession('manual'));

    expect(JSON.stringify(browser.getState())).not.toContain('secret');
  });

  it('loads the last address typed meanwhile only after the data is cleared', async () => {
    const wipe = browser.dispatch(wipeSession('manual'));

    browser.dispatch(submitAddress('a.test'));
    browser.dispatch(submitAddress('b.test'));
    expect(browser.getInitialUrls()).toEqual([]);

    await wipe;
    expect(browser.getInitialUrls()).toEqual(['https://b.test/']);
  });

  it('loads no page if it fails', async () => {
    jest.spyOn(browser.services.webDataStore, 'clearAll').mockRejectedValue(new Error('I/O error'));
    await browser.dispatch(wipeSession('manual'));

    browser.dispatch(submitAddress('a.test'));

    expect(browser.getInitialUrls()).toEqual([]);
  });
});

describe('a change of settings', () => {
  it('recreates every live view at its current URL if allowAutofill changed', async () => {
    browser.openPage('a.test').completeLoad({ url: 'https://a.test/next' });
    browser.openPageInNewTab('b.test').completeLoad({ url: 'https://b.test/next' });

    await browser.dispatch(saveSettings({ allowAutofill: true }));

    expect(browser.getInitialUrls()).toEqual(['https://a.test/next', 'https://b.test/next']);
  });

  it('recreates a view when allowAutofill is turned off in a later session', async () => {
    await browser.dispatch(saveSettings({ allowAutofill: true }));
    await browser.dispatch(wipeSession('manual'));
    browser.openPage('a.test');

    await browser.dispatch(saveSettings({ allowAutofill: false }));

    expect(browser.getView().props.allowAutofill).toBe(false);
  });

  it('applies allowAutofill to the page behind an error page', async () => {
    browser.openPage('a.test');
    browser.dispatch(submitAddress('http://b.test'));

    await browser.dispatch(saveSettings({ allowAutofill: true }));
    browser.dispatch(goBack());

    expect(browser.getView().props).toMatchObject({
      initialUrl: 'https://a.test/',
      allowAutofill: true,
    });
  });

  it('keeps the views if another setting changed', async () => {
    const view = browser.openPage('a.test');

    await browser.dispatch(saveSettings({ theme: 'dark' }));

    expect(browser.getView()).toBe(view);
  });
});
