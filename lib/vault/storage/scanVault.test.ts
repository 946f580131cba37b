import { createSource, createStorage } from '@/test/vault/storageFixtures';

import { scanVault } from './scanVault';

it.each(['getKeyId', 'unwrapKey'] as const)(
  'attributes a transient error of %s to the keystore, not to the blob',
  async (methodName) => {
    const storage = createStorage();
    await storage.repository.saveItem(createSource('a.txt'));
    jest.spyOn(storage.keyStore, methodName).mockRejectedValue(new Error('Injected failure'));

    await expect(scanVault(storage)).rejects.toMatchObject({ reason: 'keyStoreUnavailable' });
  },
);
