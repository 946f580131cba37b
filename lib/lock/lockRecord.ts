import * as v from 'valibot';

import { parseJson } from '@/lib/common/parseJson';
import type { KeyValueStorage } from '@/lib/services';

export const LOCK_KEY = 'lockState';
const FORMAT_VERSION = 1;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const base64Schema = v.pipe(v.string(), v.nonEmpty(), v.base64());
const integerSchema = v.pipe(v.number(), v.safeInteger());

const lockRecordSchema = v.object({
  pinHash: base64Schema,
  pinSalt: base64Schema,
  iterationCount: v.pipe(integerSchema, v.minValue(1)),
  pinLength: v.pipe(integerSchema, v.minValue(MIN_PIN_LENGTH), v.maxValue(MAX_PIN_LENGTH)),
  failedAttempts: v.fallback(v.pipe(integerSchema, v.minValue(0)), 0),
  /** On the monotonic clock. */
  lockoutUntil: v.fallback(v.nullable(v.number()), null),
});

export type LockRecord = v.InferOutput<typeof lockRecordSchema>;

/** Returns null if there is no record, or if no PIN can be checked against it. */
export async function readLockRecord(storage: KeyValueStorage): Promise<LockRecord | null> {
  const text = await storage.getItem(LOCK_KEY);
  if (text === null) return null;
  const result = v.safeParse(lockRecordSchema, parseJson(text));
  return result.success ? result.output : null;
}

export function writeLockRecord(storage: KeyValueStorage, record: LockRecord): Promise<void> {
  return storage.setItem(LOCK_KEY, JSON.stringify({ version: FORMAT_VERSION, ...record }));
}
