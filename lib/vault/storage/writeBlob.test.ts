import { createSource, createStorage } from '@/test/vault/storageFixtures';

import { writeBlob } from './writeBlob';

it.each(['key', 'nonce'] as const)('encrypts each blob with its own %s', async (field) => {
  const storage = createStorage();
  const encryptChunk = jest.spyOn(storage.crypto, 'encryptChunk');
  await writeBlob(storage, 'first', createSource('a.txt'));
  const firstValue = encryptChunk.mock.lastCall?.[0][field];

  await writeBlob(storage, 'second', createSource('a.txt'));

  expect(encryptChunk.mock.lastCall?.[0][field]).not.toEqual(firstValue);
});
