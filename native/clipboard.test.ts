import { addClipboardListener, type ContentType } from 'expo-clipboard';

import WebSession from '@/modules/web-session';

import { clipboard } from './clipboard';

// The mock has no function that reads the clipboard, so a read fails these tests.
jest.mock('expo-clipboard', () => ({ addClipboardListener: jest.fn() }));
jest.mock('@/modules/web-session', () => ({ clearClipboard: jest.fn() }));

it.each([
  { change: 'copied text', contentTypes: ['plain-text'], expectedCopyCount: 1 },
  { change: 'a copied image', contentTypes: ['image'], expectedCopyCount: 1 },
  { change: 'a cleared clipboard', contentTypes: [], expectedCopyCount: 0 },
])('counts $change as $expectedCopyCount copies', ({ contentTypes, expectedCopyCount }) => {
  const listener = jest.fn();
  clipboard.addCopyListener(listener);
  const [emitChange] = jest.mocked(addClipboardListener).mock.lastCall!;
  emitChange({ contentTypes: contentTypes as ContentType[] });
  expect(listener).toHaveBeenCalledTimes(expectedCopyCount);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addClipboardListener).mockReturnValueOnce({ remove });
  clipboard.addCopyListener(jest.fn())();
  expect(remove).toHaveBeenCalled();
});

it('clears the clipboard natively', async () => {
  await clipboard.clearContent();
  expect(WebSession.clearClipboard).toHaveBeenCalled();
});
