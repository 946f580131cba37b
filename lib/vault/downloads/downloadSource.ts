import { create as createContentDisposition } from 'content-disposition';

import { sanitizeFileName } from '../fileNames/fileName';
import { getHeaderFileName } from '../fileNames/getHeaderFileName';
import { resolveMimeType } from '../fileNames/mimeTypes';
import { resolveFileName } from '../resolveFileName';
import type { DownloadFile } from './downloadsSlice';

/** A file whose name and size are known, and whose content has not been read. */
export interface DownloadSource {
  host: string;
  file: DownloadFile;
  /** Returns null at the end of the content. Rejects if the content is incomplete. */
  readChunk(): Promise<Uint8Array | null>;
}

export interface DownloadContext {
  /** Aborted when the download ends for any reason, which releases the source. */
  signal: AbortSignal;
  /** Shows the HTTP warning. Resolves after "Continue once" has allowed `host`. */
  confirmHttpHost(host: string): Promise<void>;
}

interface FileHints {
  url: string;
  contentDisposition: string | null;
  /** The `download` attribute. A name in `contentDisposition` takes precedence over it. */
  suggestedName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

export function describeFile(hints: FileHints): DownloadFile {
  const { url, suggestedName, mimeType, sizeBytes } = hints;
  const contentDisposition =
    suggestedName === null || getHeaderFileName(hints.contentDisposition ?? '') !== ''
      ? hints.contentDisposition
      : createContentDisposition(sanitizeFileName(suggestedName));
  const displayName = resolveFileName({ url, contentDisposition, mimeType });
  return { displayName, mimeType: resolveMimeType(displayName, mimeType), sizeBytes };
}
