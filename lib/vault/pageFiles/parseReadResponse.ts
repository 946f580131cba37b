import * as v from 'valibot';

import { parseJson } from '@/lib/common/parseJson';

import type { ReadResponse } from './protocol';

export const PAGE_CHUNK_SIZE_BYTES = 256 * 1024;

// Base64 takes 4 characters for 3 bytes, which leaves room for the other properties.
const MAX_MESSAGE_LENGTH = 1.5 * PAGE_CHUNK_SIZE_BYTES;

const readResponseSchema = v.variant('type', [
  v.object({
    type: v.literal('chunk'),
    fileId: v.string(),
    offset: v.number(),
    base64: v.string(),
  }),
  v.object({ type: v.literal('unavailable'), fileId: v.string() }),
]);

/** Returns null for any other message. */
export function parseReadResponse(data: string): ReadResponse | null {
  if (data.length > MAX_MESSAGE_LENGTH) return null;
  const result = v.safeParse(readResponseSchema, parseJson(data));
  return result.success ? result.output : null;
}
