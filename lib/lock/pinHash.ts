import { fromByteArray, toByteArray } from 'base64-js';

import type { CryptoProvider } from '@/lib/services';

import type { LockRecord } from './lockRecord';

const ITERATION_COUNT = 100_000;
const SALT_BYTE_COUNT = 16;

export async function createLockRecord(crypto: CryptoProvider, pin: string): Promise<LockRecord> {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  return {
    pinHash: fromByteArray(await crypto.derivePinHash(pin, salt, ITERATION_COUNT)),
    pinSalt: fromByteArray(salt),
    iterationCount: ITERATION_COUNT,
    pinLength: pin.length,
    failedAttempts: 0,
    lockoutUntil: null,
  };
}

export async function isCorrectPin(
  crypto: CryptoProvider,
  pin: string,
  record: LockRecord,
): Promise<boolean> {
  const hash = await crypto.derivePinHash(pin, toByteArray(record.pinSalt), record.iterationCount);
  return fromByteArray(hash) === record.pinHash;
}
