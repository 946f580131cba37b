import { parseWebUrl } from '@/lib/browser/webUrl';
import type { AppThunk } from '@/lib/store';

import { openHttpSource, type HttpDownload } from './openHttpSource';
import { runDownload } from './runDownload';

/** Opens the download prompt. It never rejects, and resolves when the download has ended. */
export function requestDownload(download: HttpDownload): AppThunk<Promise<void>> {
  return (dispatch) => {
    const host = parseWebUrl(download.url)?.hostname ?? '';
    return dispatch(runDownload(host, (context) => dispatch(openHttpSource(download, context))));
  };
}
