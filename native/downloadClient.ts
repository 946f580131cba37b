import { Platform } from 'react-native';
import * as v from 'valibot';

import { removeFragment } from '@/lib/browser/webUrl';
import { NetworkError, type DownloadClient } from '@/lib/vault/vaultServices';
import DownloadStreamModule, { type ResponseHead } from '@/modules/download-stream';
import WebSessionModule from '@/modules/web-session';

import { buildCookieHeader } from './cookieHeader';
import { escapeForFoundation } from './escapeForFoundation';

const nativeErrorSchema = v.object({ code: v.picklist(['certificate', 'connection', 'offline']) });

let nextRequestId = 0;

function throwNetworkError(error: unknown): never {
  throw new NetworkError(v.is(nativeErrorSchema, error) ? error.code : 'other');
}

async function getCookieHeader(sessionId: string, url: string): Promise<string | null> {
  if (Platform.OS === 'android') return WebSessionModule.getCookieHeader(sessionId, url);
  // WKHTTPCookieStore can only list every cookie.
  return buildCookieHeader(await WebSessionModule.getCookies(sessionId), url, Date.now());
}

async function getRequestHeaders(sessionId: string, url: string): Promise<Record<string, string>> {
  const cookieHeader = await getCookieHeader(sessionId, url);
  return {
    Accept: '*/*',
    // Content-Length is the file's size only in a response that is not compressed.
    'Accept-Encoding': 'identity',
    'User-Agent': await WebSessionModule.getUserAgent(),
    ...(cookieHeader && { Cookie: cookieHeader }),
  };
}

/** The body arrives decoded, so the length of its encoded form would not match it. */
function removeEncodedLength(headers: ResponseHead['headers']): ResponseHead['headers'] {
  const encoding = headers['content-encoding']?.toLowerCase() ?? 'identity';
  const decodedHeaders = { ...headers };
  if (encoding !== 'identity') delete decodedHeaders['content-length'];
  return decodedHeaders;
}

export const downloadClient: DownloadClient = {
  async sendRequest({ sessionId, url, signal }) {
    const requestHeaders = await getRequestHeaders(sessionId, url).catch(throwNetworkError);
    if (signal.aborted) throw new NetworkError('other');

    const requestId = nextRequestId++;
    const requestUrl = Platform.OS === 'ios' ? escapeForFoundation(removeFragment(url)) : url;
    function closeRequest() {
      signal.removeEventListener('abort', closeRequest);
      DownloadStreamModule.closeRequest(requestId);
    }
    function failRequest(error: unknown): never {
      closeRequest();
      throwNetworkError(error);
    }
    DownloadStreamModule.createRequest(requestId, requestUrl, requestHeaders);
    signal.addEventListener('abort', closeRequest);

    const head = await DownloadStreamModule.sendRequest(requestId).catch(failRequest);
    return {
      status: head.status,
      headers: removeEncodedLength(head.headers),
      readChunk: () => DownloadStreamModule.readChunk(requestId).catch(failRequest),
      close: closeRequest,
    };
  },
};
