import { parse as parseContentDisposition } from 'content-disposition';

import type { AppThunk } from '@/lib/store';

import { getHeaderFileName } from '../fileNames/getHeaderFileName';
import { getTypeForFileName, parseMimeType } from '../fileNames/mimeTypes';
import { isPdfOrImage } from '../getFileKind';
import type { DownloadResponse } from '../vaultServices';
import { DownloadError } from './downloadError';
import { describeFile, type DownloadContext, type DownloadSource } from './downloadSource';
import type { DownloadFile } from './downloadsSlice';
import { followRedirects } from './followRedirects';

const HTML_TYPE = 'text/html';
const HTML_START_PATTERN = /^\s*<(!doctype html|html|head|body|script|!--)/i;
const SNIFFED_BYTES = 512;

export interface HttpDownload {
  url: string;
  /** The type that the engine saw. The response's own type takes precedence. */
  mimeType: string | null;
  /** The `download` attribute of the link. */
  suggestedName?: string | null;
}

/** Servers also label attachments as HTML by default, and a link can ask for an HTML file. */
function isUnrequestedPage({ headers }: DownloadResponse, download: HttpDownload): boolean {
  const disposition = headers['content-disposition'] ?? '';
  const requestedName = download.suggestedName ?? new URL(download.url).pathname;
  return (
    parseMimeType(headers['content-type'] ?? null) === HTML_TYPE &&
    parseContentDisposition(disposition).type !== 'attachment' &&
    getHeaderFileName(disposition) === '' &&
    getTypeForFileName(requestedName) !== HTML_TYPE
  );
}

function requireFileResponse(response: DownloadResponse, download: HttpDownload): void {
  if (response.status === 401) throw new DownloadError('downloadNeedsSignIn');
  // 204 has no content, and 206 has only a part of it.
  if (![200, 201, 203].includes(response.status)) throw new DownloadError('downloadRefused');
  if (isUnrequestedPage(response, download)) throw new DownloadError('downloadNeedsSignIn');
}

function parseContentLength(contentLength = ''): number | null {
  return /^\d{1,15}$/.test(contentLength.trim()) ? Number(contentLength) : null;
}

function startsWithHtml(bytes: Uint8Array): boolean {
  return HTML_START_PATTERN.test(new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTES)));
}

function createBodyReader(response: DownloadResponse, file: DownloadFile) {
  let receivedBytes = 0;
  return async () => {
    const chunk = await response.readChunk();
    if (chunk === null) {
      if (receivedBytes < (file.sizeBytes ?? 0)) throw new DownloadError('downloadInterrupted');
      return null;
    }
    // Other types are exempt: many sites export HTML tables as .xls or .doc.
    if (receivedBytes === 0 && isPdfOrImage(file) && startsWithHtml(chunk)) {
      throw new DownloadError('downloadNeedsSignIn');
    }
    receivedBytes += chunk.length;
    return chunk;
  };
}

export function openHttpSource(
  download: HttpDownload,
  context: DownloadContext,
): AppThunk<Promise<DownloadSource>> {
  return async (dispatch) => {
    const { url, response } = await dispatch(followRedirects(download.url, context));
    requireFileResponse(response, download);
    const file = describeFile({
      url,
      contentDisposition: response.headers['content-disposition'] ?? null,
      suggestedName: download.suggestedName ?? null,
      mimeType: response.headers['content-type'] ?? download.mimeType,
      sizeBytes: parseContentLength(response.headers['content-length']),
    });
    return { host: new URL(url).hostname, file, readChunk: createBodyReader(response, file) };
  };
}
