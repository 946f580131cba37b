import { NodeCryptoProvider } from '@/test/fakes/NodeCryptoProvider';
import { OWNER_PIN } from '@/test/launchApp';

import { createLockRecord, isCorrectPin } from './pinHash';

it('checks a PIN with the iterationCount of its record', async () => {
  const iterationCount = 7;
  const record = await createLockRecord(new NodeCryptoProvider(iterationCount), OWNER_PIN);
  const crypto = new NodeCryptoProvider();
  expect(await isCorrectPin(crypto, OWNER_PIN, { ...record, iterationCount })).toBe(true);
});
