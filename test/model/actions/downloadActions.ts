import { acceptDownloadPrompt } from '@/lib/vault/downloads/downloadPrompt';
import { requestDownload } from '@/lib/vault/downloads/requestDownload';

import { UNLOCKED_SCREENS } from '../Device';
import type { Action } from '../SessionCommand';
import { VAULT_MARKER } from '../SessionModel';

/** The file's content is its name. A `txt` file opens from memory, and a `png` from a file. */
export function offerDownload(scheme: 'https' | 'http', extension: 'txt' | 'png'): Action {
  return {
    name: `offerDownload of ${extension} over ${scheme}`,
    screens: UNLOCKED_SCREENS,
    performAction(model, device) {
      const { responses } = device.services.downloadClient;
      const fileName = `${VAULT_MARKER}-${responses.size}.${extension}`;
      const url = `${scheme}://files.${model.getSessionMarker()}.test/${fileName}`;
      responses.set(url, { body: fileName });
      void device.dispatch(requestDownload({ url, mimeType: null })).then(() => {
        const notice = device.getState().notice.current;
        if (notice?.type === 'downloadSaved') model.savedItemIds.add(notice.itemId);
      });
    },
  };
}

export const acceptDownload: Action = {
  name: 'acceptDownload',
  screens: UNLOCKED_SCREENS,
  performAction(model, device) {
    if (device.getState().downloads.prompt?.status === 'ready') model.downloadCount += 1;
    device.dispatch(acceptDownloadPrompt());
  },
};

export function startDownload(extension: 'txt' | 'png'): Action {
  return {
    name: `startDownload of ${extension}`,
    screens: UNLOCKED_SCREENS,
    async performAction(model, device) {
      await offerDownload('https', extension).performAction(model, device);
      await device.process.scheduler.runAllTasks();
      await acceptDownload.performAction(model, device);
    },
  };
}
