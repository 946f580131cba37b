import { createTaskQueue } from '@/lib/common/createTaskQueue';
import type { KeyStore } from '@/lib/vault/vaultServices';
import KeyStoreModule from '@/modules/key-store';

// Without the queue, two first downloads would each create a key, and one would be lost.
const enqueueTask = createTaskQueue();

export const keyStore: KeyStore = {
  getKeyId: () => enqueueTask(() => KeyStoreModule.getKeyId()),
  wrapKey: (dataKey) =>
    enqueueTask(async () => {
      const keyId = (await KeyStoreModule.getKeyId()) ?? (await KeyStoreModule.createKey());
      return { keyId, wrappedKey: await KeyStoreModule.wrapKey(dataKey) };
    }),
  unwrapKey: (wrappedKey) => enqueueTask(() => KeyStoreModule.unwrapKey(wrappedKey)),
  deleteKey: () => enqueueTask(() => KeyStoreModule.deleteKey()),
};
