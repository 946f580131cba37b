import { createHash, X509Certificate } from 'node:crypto';

import { generate } from 'selfsigned';

const DAY_MS = 86_400_000;
const DNS_NAME_TYPE = 2;

/** Creates a self-signed certificate with a new key. A negative `remainingDays` makes it expired. */
export async function createCertificate(hosts: string[], remainingDays: number) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Fixture sites' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - 30 * DAY_MS),
    notAfterDate: new Date(Date.now() + remainingDays * DAY_MS),
    extensions: [
      { name: 'subjectAltName', altNames: hosts.map((value) => ({ type: DNS_NAME_TYPE, value })) },
    ],
  });
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return { cert, key, publicKeyHash: createHash('sha256').update(publicKey).digest('base64') };
}
