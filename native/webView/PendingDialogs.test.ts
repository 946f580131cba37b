import type { PageDialog } from '@/lib/browser/webView';
import {
  describePlatform,
  renderNativeWebView,
  sendNativeDialogResponse,
} from '@/test/renderNativeWebView';

const CANCELLATION = { isAccepted: false, text: '', password: '' };

function requestDialog(type: PageDialog['type'], { isVisible = true } = {}) {
  const view = renderNativeWebView({ isVisible });
  const dialog = { id: 'd1', type, host: 'first.test', message: 'Sure?', defaultValue: '' };
  const request = { type: 'dialogRequested', dialog } as const;
  view.emitExtensionEvent(request);
  return { view, request };
}

it.each(['alert', 'confirm', 'prompt', 'httpAuth'] as const)('hands %s to the app', (type) => {
  const { view, request } = requestDialog(type);
  expect(view.events).toEqual([request]);
});

it('sends credentials to the challenge that asked for them', () => {
  const response = { isAccepted: true, text: 'ada', password: 'secret' };
  requestDialog('httpAuth').view.handle.respondToDialog('d1', response);
  expect(sendNativeDialogResponse.mock.calls).toEqual([['d1', response]]);
});

it("keeps a hidden tab's HTTP sign-in, which blocks no renderer", () => {
  const { view, request } = requestDialog('httpAuth', { isVisible: false });
  expect(view.events).toEqual([request]);
});

describePlatform('android', () => {
  it("cancels a hidden tab's dialog, which would block every tab", () => {
    const { view } = requestDialog('confirm', { isVisible: false });
    expect(sendNativeDialogResponse.mock.calls).toEqual([['d1', CANCELLATION]]);
    expect(view.events).toEqual([]);
  });

  it('cancels an open dialog when its tab is hidden', () => {
    const { view } = requestDialog('confirm');
    view.updateProps({ isVisible: false });
    expect(sendNativeDialogResponse.mock.calls).toEqual([['d1', CANCELLATION]]);
    expect(view.events.at(-1)).toEqual({ type: 'dialogCancelled', dialogId: 'd1' });
  });

  it('does not cancel a dialog that was answered', () => {
    const { view } = requestDialog('confirm');
    view.handle.respondToDialog('d1', { isAccepted: true });
    view.updateProps({ isVisible: false });
    expect(sendNativeDialogResponse).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  it("keeps a hidden tab's dialog", () => {
    const { view, request } = requestDialog('confirm', { isVisible: false });
    expect(view.events).toEqual([request]);
  });
});
