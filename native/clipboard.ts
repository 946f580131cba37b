import { addClipboardListener } from 'expo-clipboard';

import type { Clipboard } from '@/lib/services';
import WebSession from '@/modules/web-session';

export const clipboard: Clipboard = {
  addCopyListener(listener) {
    const subscription = addClipboardListener(({ contentTypes }) => {
      // Clearing is a change too, with no content type.
      if (contentTypes.length > 0) listener();
    });
    return () => subscription.remove();
  },

  // expo-clipboard can only write an empty string, which Android announces as a new copy.
  clearContent: () => WebSession.clearClipboard(),
};
