import * as v from 'valibot';

import { parseJson } from '@/lib/common/parseJson';

import {
  MAX_FILE_NAME_LENGTH,
  MAX_MIME_TYPE_LENGTH,
  MAX_URL_LENGTH,
  type PageDownload,
} from './protocol';

// Leaves room for JSON escapes in the longest URL and file name.
const MAX_MESSAGE_LENGTH = 4 * MAX_URL_LENGTH;

const fileNameSchema = v.nullable(v.pipe(v.string(), v.maxLength(MAX_FILE_NAME_LENGTH)));

const pageDownloadSchema = v.variant('type', [
  v.object({
    type: v.literal('link'),
    url: v.pipe(v.string(), v.maxLength(MAX_URL_LENGTH), v.regex(/^https?:\/\//), v.url()),
    fileName: fileNameSchema,
  }),
  v.object({
    type: v.literal('file'),
    fileId: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
    fileName: fileNameSchema,
    mimeType: v.pipe(v.string(), v.maxLength(MAX_MIME_TYPE_LENGTH)),
    sizeBytes: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  }),
]);

/** Returns null for any other message. Every frame can post, so the result is only a claim. */
export function parsePageDownload(data: string): PageDownload | null {
  if (data.length > MAX_MESSAGE_LENGTH) return null;
  const result = v.safeParse(pageDownloadSchema, parseJson(data));
  return result.success ? result.output : null;
}
