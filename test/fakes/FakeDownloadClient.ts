import type { NetworkFailure } from '@/lib/browser/webView';
import {
  NetworkError,
  type DownloadClient,
  type DownloadRequest,
  type DownloadResponse,
} from '@/lib/vault/vaultServices';

const CHUNK_BYTES = 64 * 1024;

export interface FakeResponse {
  status?: number;
  /** Nothing is added: without `content-length`, the size is unknown. */
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  /** What happens after the last byte of `body`. The default is `complete`. */
  ending?: 'complete' | 'dropped' | 'stalled';
}

export class FakeDownloadClient implements DownloadClient {
  /** By URL. `stalled` never answers, and any other URL refuses the connection. */
  readonly responses = new Map<string, FakeResponse | NetworkFailure | 'stalled'>();
  readonly requests: { sessionId: string; url: string }[] = [];
  readonly openConnections = new Set<DownloadRequest>();

  async sendRequest(request: DownloadRequest): Promise<DownloadResponse> {
    const { sessionId, url, signal } = request;
    this.requests.push({ sessionId, url });
    const response = this.responses.get(url) ?? 'connection';
    if (typeof response === 'string' && response !== 'stalled') throw new NetworkError(response);

    const closeConnection = () => {
      this.openConnections.delete(request);
      signal.removeEventListener('abort', closeConnection);
    };
    this.openConnections.add(request);
    signal.addEventListener('abort', closeConnection);
    if (response === 'stalled') return rejectOnAbort(signal);

    const { status = 200, headers = {}, body = '', ending = 'complete' } = response;
    let unreadBytes = typeof body === 'string' ? Buffer.from(body) : body;
    const readChunk = async () => {
      if (!this.openConnections.has(request)) throw new NetworkError('other');
      const chunk = unreadBytes.subarray(0, CHUNK_BYTES);
      unreadBytes = unreadBytes.subarray(CHUNK_BYTES);
      if (chunk.length > 0) return chunk;
      if (ending === 'dropped') throw new NetworkError('connection');
      return ending === 'stalled' ? rejectOnAbort(signal) : null;
    };
    return { status, headers, readChunk, close: closeConnection };
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new NetworkError('other')));
  });
}
