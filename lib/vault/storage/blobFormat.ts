import * as v from 'valibot';

import type { Services } from '@/lib/services';

import { StorageError } from './storageError';

// docs/storage.md specifies this format.
const MAGIC = 0x424c4e4b; // "BLNK"
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 4;
const KEY_ID_OFFSET = 5;
const NONCE_PREFIX_OFFSET = 37;
const WRAPPED_KEY_LENGTH_OFFSET = 44;
const WRAPPED_KEY_OFFSET = 46;

export const MAX_HEADER_BYTES = 1024;
export const DATA_KEY_BYTES = 32;
export const NONCE_PREFIX_BYTES = 7;
export const TAG_BYTES = 16;
export const METADATA_BYTES = 1024;
export const CHUNK_BYTES = 256 * 1024;

export type BlobServices = Pick<Services, 'crypto' | 'fileStore' | 'keyStore'>;

export interface BlobHeader {
  keyId: string;
  noncePrefix: Uint8Array;
  wrappedKey: Uint8Array;
}

export const blobMetadataSchema = v.object({
  displayName: v.string(),
  mimeType: v.string(),
  createdAt: v.number(),
});

export type BlobMetadata = v.InferOutput<typeof blobMetadataSchema>;

export function encodeHeader({ keyId, noncePrefix, wrappedKey }: BlobHeader): Uint8Array {
  const bytes = new Uint8Array(WRAPPED_KEY_OFFSET + wrappedKey.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC);
  view.setUint8(VERSION_OFFSET, FORMAT_VERSION);
  bytes.set(new TextEncoder().encode(keyId), KEY_ID_OFFSET);
  bytes.set(noncePrefix, NONCE_PREFIX_OFFSET);
  view.setUint16(WRAPPED_KEY_LENGTH_OFFSET, wrappedKey.length);
  bytes.set(wrappedKey, WRAPPED_KEY_OFFSET);
  return bytes;
}

/** `bytes` is the start of a blob, and can continue past the header. */
export function decodeHeader(bytes: Uint8Array): BlobHeader {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isKnownFormat =
    bytes.length >= WRAPPED_KEY_OFFSET &&
    view.getUint32(0) === MAGIC &&
    view.getUint8(VERSION_OFFSET) === FORMAT_VERSION;
  if (!isKnownFormat) throw new StorageError('fileDamaged');

  const headerLength = WRAPPED_KEY_OFFSET + view.getUint16(WRAPPED_KEY_LENGTH_OFFSET);
  if (bytes.length < headerLength) throw new StorageError('fileDamaged');
  return {
    keyId: new TextDecoder().decode(bytes.subarray(KEY_ID_OFFSET, NONCE_PREFIX_OFFSET)),
    noncePrefix: bytes.slice(NONCE_PREFIX_OFFSET, WRAPPED_KEY_LENGTH_OFFSET),
    wrappedKey: bytes.slice(WRAPPED_KEY_OFFSET, headerLength),
  };
}

/** Pads the JSON with spaces, so the size of a blob does not depend on the length of its name. */
export function encodeMetadata(metadata: BlobMetadata): Uint8Array {
  const bytes = new Uint8Array(METADATA_BYTES).fill(' '.charCodeAt(0));
  bytes.set(new TextEncoder().encode(JSON.stringify(metadata)));
  return bytes;
}

export function decodeMetadata(bytes: Uint8Array): BlobMetadata {
  return v.parse(blobMetadataSchema, JSON.parse(new TextDecoder().decode(bytes)));
}
