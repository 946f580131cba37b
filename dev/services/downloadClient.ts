import { toByteArray } from 'base64-js';

import { type DownloadClient, NetworkError } from '@/lib/vault/vaultServices';

import type { DownloadResult } from '../engineProtocol';
import { engine } from './engine';

function unwrapResult<Value>(result: DownloadResult<Value>): Value {
  if ('failure' in result) throw new NetworkError(result.failure);
  return result.value;
}

export const downloadClient: DownloadClient = {
  async sendRequest({ sessionId, url, signal }) {
    if (signal.aborted) throw new NetworkError('other');
    const downloadId = crypto.randomUUID();
    const closeDownload = () => void engine.closeDownload(downloadId);
    signal.addEventListener('abort', closeDownload);

    return {
      ...unwrapResult(await engine.startDownload(downloadId, sessionId, url)),
      async readChunk() {
        const base64 = unwrapResult(await engine.readDownloadChunk(downloadId));
        return base64 === null ? null : toByteArray(base64);
      },
      close: closeDownload,
    };
  },
};
