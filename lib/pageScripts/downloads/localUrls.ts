import { wrapMethod } from '../common/wrapMethod';
import { decodeDataUrl } from './decodeDataUrl';
import { offerFile } from './offerFile';

const blobsByUrl = new Map<string, Blob>();

/** Keeps each object URL's Blob until it is revoked: a page's policy can refuse `fetch(blob:)`. */
export function trackObjectUrls(): void {
  wrapMethod(URL, 'createObjectURL', ({ args: [source], callOriginal }) => {
    const url = String(callOriginal());
    if ('size' in source) blobsByUrl.set(url, source);
    return url;
  });
  wrapMethod(URL, 'revokeObjectURL', ({ args: [url], callOriginal }) => {
    blobsByUrl.delete(String(url));
    return callOriginal();
  });
}

/** Whether the content of `url` exists only in the page, where the app cannot request it. */
export function isLocalUrl(url: string): boolean {
  return /^(blob|data):/i.test(url);
}

/** Returns null for a malformed or revoked `url`, and for one from a worker or another frame. */
export function findBlob(url: string): Blob | null {
  const [resourceUrl = ''] = url.split('#', 1);
  if (resourceUrl.startsWith('data:')) return decodeDataUrl(resourceUrl);
  return blobsByUrl.get(resourceUrl) ?? null;
}

async function fetchBlob(url: string): Promise<Blob | null> {
  try {
    return await (await fetch(url)).blob();
  } catch {
    return null;
  }
}

/** Resolves `url` before it returns, so the page can revoke it at once. */
export async function offerLocalUrl(url: string, fileName: string | null): Promise<void> {
  offerFile(findBlob(url) ?? (await fetchBlob(url)), fileName);
}
