import { MAX_MIME_TYPE_LENGTH, type ReadCommand } from '@/lib/vault/pageFiles/protocol';

import { postToApp } from './appBridge';
import { type FilePortMessage, registerFile } from './fileCommandRouter';

/** Releases a file that the app neither reads nor releases. A prompt can stay open this long. */
const IDLE_TIMEOUT_MS = 30 * 60 * 1000;

const blobsByFileId = new Map<string, Blob>();

function postChunk({ fileId, offset, byteCount }: ReadCommand): void {
  const postFailure = () => postToApp({ type: 'unavailable', fileId });
  const blob = blobsByFileId.get(fileId);
  if (!blob) {
    postFailure();
    return;
  }
  const reader = new FileReader();
  reader.onerror = postFailure;
  reader.onload = () => {
    const [, base64 = ''] = String(reader.result).split(',');
    postToApp({ type: 'chunk', fileId, offset, base64 });
  };
  reader.readAsDataURL(blob.slice(offset, offset + byteCount));
}

/**
 * Tells the app about a download, and holds `blob` for it to read. A null `blob` is a file that
 * could not be read: the app's first read fails, so the user sees a failed download.
 */
export function offerFile(blob: Blob | null, fileName: string | null): void {
  // crypto.randomUUID is absent on HTTP pages.
  const fileId = crypto.getRandomValues(new Uint32Array(4)).join('-');
  const mimeType = blob?.type.slice(0, MAX_MIME_TYPE_LENGTH) || 'application/octet-stream';
  const sizeBytes = blob?.size ?? 0;
  if (blob) blobsByFileId.set(fileId, blob);

  const { port1: ownPort, port2: routerPort } = new MessageChannel();
  let idleTimeoutId: number | undefined;
  ownPort.onmessage = ({ data: message }: MessageEvent<FilePortMessage>) => {
    clearTimeout(idleTimeoutId);
    if (message.type === 'release') {
      blobsByFileId.delete(fileId);
      ownPort.close();
      return;
    }
    idleTimeoutId = window.setTimeout(() => blobsByFileId.delete(fileId), IDLE_TIMEOUT_MS);
    if (message.type === 'read') postChunk({ ...message, fileId });
    else postToApp({ type: 'file', fileId, fileName, mimeType, sizeBytes });
  };
  registerFile(fileId, routerPort);
}
