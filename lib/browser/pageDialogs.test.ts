import { wipeSession } from '@/lib/session/wipeSession';
import { saveSettings } from '@/lib/settings/updateSettings';
import type { FakeWebView } from '@/test/fakes/FakeWebView';
import { launchUnlockedApp } from '@/test/launchApp';
import { launchBrowser, type TestBrowser } from '@/test/launchBrowser';

import { dialogActions } from './dialogSlice';
import { reloadPage, submitAddress } from './navigationCommands';
import { answerDialog, MAX_QUEUED_DIALOG_COUNT, silenceDialogs } from './pageDialogs';
import { selectCanSilenceDialogs, selectPageDialog } from './selectors';
import { closeTab, openTab, switchToTab } from './tabCommands';

const ACCEPTED = { isAccepted: true };
const DISMISSED = { isAccepted: false };

let browser: TestBrowser;
let view: FakeWebView;

beforeEach(async () => {
  browser = await launchBrowser();
  view = browser.openPage('a.test');
});

function getDialog() {
  return selectPageDialog(browser.getState());
}

function getResponses() {
  return view.commands
    .filter((command) => command.type === 'respondToDialog')
    .map(({ dialogId, response }) => [dialogId, response]);
}

describe('a dialog', () => {
  it.each([
    ['frame.test', 'frame.test'],
    ['bücher.de', 'xn--bcher-kva.de'],
    ['a.test:8443', 'a.test:8443'],
    ['::1', '[::1]'],
    ['', ''],
  ])('from the host %j names %j', (host, expectedHost) => {
    view.requestDialog({ host });

    expect(getDialog()?.host).toBe(expectedHost);
  });

  it.each(['message', 'defaultValue'] as const)('has its %s cut to 2,000 characters', (field) => {
    view.requestDialog({ type: 'prompt', [field]: 'a'.repeat(100_000) });

    expect(getDialog()?.[field]).toHaveLength(2000);
  });

  it('has no bidirectional override in its message', () => {
    view.requestDialog({ message: 'Pay \u202etset.knab' });

    expect(getDialog()?.message).toBe('Pay tset.knab');
  });

  it('of a hidden tab waits until that tab is selected', () => {
    const { id: tabId } = browser.getTab();
    browser.dispatch(openTab());

    view.requestDialog({ type: 'confirm' });
    expect(getDialog()).toBeNull();

    browser.dispatch(switchToTab(tabId));
    expect(getDialog()?.type).toBe('confirm');
  });

  it('leaves the state at a wipe, before its view unmounts', async () => {
    const { store } = await launchUnlockedApp();
    store.dispatch(
      dialogActions.dialogQueued({
        viewKey: 'view',
        dialog: { id: 'dialog', type: 'alert', host: 'a.test', message: '', defaultValue: '' },
      }),
    );

    await store.dispatch(wipeSession('manual'));

    expect(JSON.stringify(store.getState())).not.toContain('a.test');
  });

  it('is withdrawn when its view cancels it', () => {
    view.requestDialog({ id: 'signIn', type: 'httpAuth' });
    view.requestDialog({ id: 'alert' });

    view.emitEvent({ type: 'dialogCancelled', dialogId: 'alert' });
    browser.dispatch(answerDialog('signIn', ACCEPTED));

    expect(getDialog()).toBeNull();
  });

  it('is answered once by a double tap, which leaves the next one open', () => {
    view.requestDialog({ id: 'first' });
    view.requestDialog({ id: 'second' });

    browser.dispatch(answerDialog('first', ACCEPTED));
    browser.dispatch(answerDialog('first', ACCEPTED));

    expect(getResponses()).toEqual([['first', ACCEPTED]]);
    expect(getDialog()?.id).toBe('second');
  });

  it.each([
    ['an address is typed', () => browser.dispatch(submitAddress('b.test'))],
    ['the HTTP warning opens', () => browser.dispatch(submitAddress('http://b.test'))],
    ['the page is reloaded', () => browser.dispatch(reloadPage())],
    ['its tab closes', () => browser.dispatch(closeTab(browser.getTab().id))],
    ['its view is recreated', () => browser.dispatch(saveSettings({ allowAutofill: true }))],
  ])('is dismissed once when %s', async (_name, runAction) => {
    view.requestDialog({ id: 'first' });

    await runAction();

    expect(getResponses()).toEqual([['first', DISMISSED]]);
    expect(getDialog()).toBeNull();
  });

  it('from the page behind an error page is dismissed', () => {
    browser.dispatch(submitAddress('http://b.test'));

    view.requestDialog({ id: 'first' });

    expect(getResponses()).toEqual([['first', DISMISSED]]);
  });

  it('is dismissed if the queue is full', () => {
    for (let index = 0; index < MAX_QUEUED_DIALOG_COUNT; index++) {
      view.requestDialog({ id: String(index) });
    }

    view.requestDialog({ id: 'excess' });

    expect(getResponses()).toEqual([['excess', DISMISSED]]);
  });
});

describe('HTTP sign-in', () => {
  const credentials = { isAccepted: true, text: 'secret-name', password: 'secret-password' };

  beforeEach(() => {
    view.requestDialog({ id: 'auth', type: 'httpAuth' });
    browser.dispatch(answerDialog('auth', credentials));
  });

  it('sends the credentials to the challenge that asked', () => {
    expect(getResponses()).toEqual([['auth', credentials]]);
  });

  it('keeps the credentials out of the state', () => {
    expect(JSON.stringify(browser.getState())).not.toContain('secret');
  });
});

describe('silencing', () => {
  beforeEach(() => view.requestDialog({ id: 'first' }));

  it('is not offered on the first dialog', () => {
    expect(selectCanSilenceDialogs(browser.getState())).toBe(false);
  });

  it('is offered on the second dialog', () => {
    browser.dispatch(answerDialog('first', ACCEPTED));

    view.requestDialog({ id: 'second' });

    expect(selectCanSilenceDialogs(browser.getState())).toBe(true);
  });

  it('dismisses the open dialog and each later one', () => {
    browser.dispatch(silenceDialogs());

    view.requestDialog({ id: 'second' });

    expect(getResponses()).toEqual([
      ['first', DISMISSED],
      ['second', DISMISSED],
    ]);
  });

  it('continues after the page reloads itself', () => {
    browser.dispatch(silenceDialogs());

    view.completeLoad();
    view.requestDialog({ id: 'second' });

    expect(getDialog()).toBeNull();
  });

  it.each([
    ['after the user reloads', () => browser.dispatch(reloadPage())],
    ['on another host', () => view.completeLoad({ url: 'https://b.test/' })],
    ['in another tab', () => browser.openPageInNewTab('a.test')],
  ])('does not apply %s', (_name, runAction) => {
    browser.dispatch(silenceDialogs());

    runAction();
    browser.getView().requestDialog({ id: 'second' });

    expect(getDialog()?.id).toBe('second');
  });

  it('does not apply to the HTTP sign-in of a typed address, which precedes its commit', () => {
    browser.dispatch(silenceDialogs());

    browser.dispatch(submitAddress('b.test'));
    view.requestDialog({ id: 'auth', type: 'httpAuth' });

    expect(getDialog()?.id).toBe('auth');
  });
});
