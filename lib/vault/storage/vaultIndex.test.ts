import { createStorage } from '@/test/vault/storageFixtures';

import { readIndex, replaceIndex } from './vaultIndex';

it('replaces the partial index that a terminated process left', async () => {
  const storage = createStorage();
  storage.fileStore.vaultFiles.set('index.1.partial', new Uint8Array(10));

  await replaceIndex(storage, await readIndex(storage, []), []);

  expect([...storage.fileStore.vaultFiles.keys()]).toEqual(['index.1']);
});
