import type { Clipboard } from '@/lib/services';
import { ListenerSet } from '@/test/fakes/ListenerSet';

const copyListeners = new ListenerSet();

for (const type of ['copy', 'cut'])
  document.addEventListener(type, () => copyListeners.emitEvent());

// A desktop browser refuses the write while its tab has no focus. A phone does not.
function writeText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text).catch(() => undefined);
}

export function copyPageText(text: string): void {
  void writeText(text);
  copyListeners.emitEvent();
}

export const clipboard: Clipboard = {
  addCopyListener: copyListeners.addListener,
  clearContent: () => writeText(''),
};
