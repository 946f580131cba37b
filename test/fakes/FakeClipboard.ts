import type { Clipboard } from '@/lib/services';

import { ListenerSet } from './ListenerSet';

export class FakeClipboard implements Clipboard {
  content = '';
  private readonly copyListeners = new ListenerSet();

  addCopyListener = this.copyListeners.addListener;

  async clearContent() {
    this.content = '';
  }

  copyInsideApp(content: string) {
    this.content = content;
    this.copyListeners.emitEvent();
  }
}
