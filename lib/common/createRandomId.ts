import type { CryptoProvider } from '@/lib/services';

/** Returns 128 random bits as 32 hexadecimal digits. */
export function createRandomId(crypto: CryptoProvider): string {
  return Array.from(crypto.getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
