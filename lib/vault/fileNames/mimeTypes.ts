import mime from 'mime';

import { splitFileName } from './fileName';

const BINARY_TYPE = 'application/octet-stream';
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

/** Unregistered types that servers send, and `audio/mpeg`, whose first extension is `mpga`. */
const EXTENSION_OVERRIDES = new Map([
  ['application/x-gzip', 'gz'],
  ['application/x-pdf', 'pdf'],
  ['audio/mpeg', 'mp3'],
  ['image/jpg', 'jpg'],
]);

/** Returns the type in lower case without parameters, or null if it describes no format. */
export function parseMimeType(contentType: string | null): string | null {
  const mimeType = MIME_TYPE_PATTERN.exec(contentType?.trim().toLowerCase() ?? '')?.[0] ?? null;
  return mimeType === BINARY_TYPE ? null : mimeType;
}

/** Includes the dot. Empty if `mimeType` is unknown. */
export function getExtensionForType(mimeType: string | null): string {
  if (mimeType === null) return '';
  const extension = EXTENSION_OVERRIDES.get(mimeType) ?? mime.getExtension(mimeType);
  return extension === null ? '' : `.${extension}`;
}

export function getTypeForFileName(fileName: string): string | null {
  return mime.getType(splitFileName(fileName).extension);
}

/**
 * The extension takes precedence: servers often send a default `contentType`, and Android's save
 * dialog appends a second extension if the two disagree.
 */
export function resolveMimeType(fileName: string, contentType: string | null): string {
  return getTypeForFileName(fileName) ?? parseMimeType(contentType) ?? BINARY_TYPE;
}
