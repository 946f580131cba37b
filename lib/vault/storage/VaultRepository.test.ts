import {
  createSource,
  createStorage,
  damageFile,
  dumpStoredBytes,
  readAllItems,
} from '@/test/vault/storageFixtures';

import { hasVaultBlobs } from '../hasVaultBlobs';
import { getBlobFileName, getIndexGenerations } from './vaultFileNames';

const METADATA_OFFSET = 200;

async function createIndexedVault() {
  const storage = createStorage();
  const firstId = await storage.repository.saveItem(createSource('first.txt'));
  const secondId = await storage.repository.saveItem(createSource('second.txt'));
  await storage.repository.listItems();
  const listGenerations = async () => getIndexGenerations(await storage.fileStore.listVaultFiles());
  const listNames = async () => Object.keys(await readAllItems(storage.repository)).sort();
  return { ...storage, firstId, secondId, listGenerations, listNames };
}

describe('stored bytes', () => {
  it('contain neither a name nor content', async () => {
    const { repository, fileStore, firstId } = await createIndexedVault();

    await repository.renameItem(firstId, 'renamed.txt');

    expect(dumpStoredBytes(fileStore)).not.toMatch(/first|second|renamed|content of|text\/plain/);
  });

  it('are all deleted by deleteAllItems', async () => {
    const { repository, fileStore } = await createIndexedVault();

    await repository.deleteAllItems();

    expect(fileStore.vaultFiles.size).toBe(0);
  });

  it.each([
    [`${'a'.repeat(32)}.blob`, true],
    [`${'a'.repeat(32)}.blob.partial`, false],
    ['index.1', false],
  ])('named %s make hasVaultBlobs %s', async (fileName, expected) => {
    const { fileStore } = createStorage();
    fileStore.vaultFiles.set(fileName, new Uint8Array(1));

    expect(await hasVaultBlobs(fileStore)).toBe(expected);
  });
});

describe('the index', () => {
  it('lists 2,000 items with one unwrapped key', async () => {
    const { repository, keyStore } = createStorage();
    for (let index = 0; index < 2000; index += 1) {
      await repository.saveItem(createSource(`${index}.txt`));
    }
    await repository.listItems();
    keyStore.unwrapCount = 0;

    expect(await repository.listItems()).toHaveLength(2000);
    expect(keyStore.unwrapCount).toBe(1);
  });

  it('keeps one generation', async () => {
    const { repository, firstId, listGenerations } = await createIndexedVault();

    await repository.renameItem(firstId, 'renamed.txt');

    expect(await listGenerations()).toEqual([2]);
  });

  it('loses nothing to concurrent saves, listings and renames', async () => {
    const { repository, firstId, secondId, listNames } = await createIndexedVault();

    await Promise.all([
      repository.renameItem(firstId, 'a.txt'),
      repository.renameItem(secondId, 'b.txt'),
      ...['c.txt', 'd.txt', 'e.txt'].map((name) =>
        repository.saveItem(createSource(name)).then(() => repository.listItems()),
      ),
    ]);

    expect(await listNames()).toEqual(['a.txt', 'b.txt', 'c.txt', 'd.txt', 'e.txt']);
  });

  it('drops an entry with no blob', async () => {
    const { fileStore, firstId, listNames } = await createIndexedVault();

    fileStore.vaultFiles.delete(getBlobFileName(firstId));

    expect(await listNames()).toEqual(['second.txt']);
  });

  it('is rebuilt with the original names if it is damaged', async () => {
    const { repository, fileStore, firstId, listNames } = await createIndexedVault();
    await repository.renameItem(firstId, 'renamed.txt');

    damageFile(fileStore, 'index.2');

    expect(await listNames()).toEqual(['first.txt', 'second.txt']);
  });

  it('is not overwritten if it is damaged', async () => {
    const { repository, fileStore, listGenerations } = await createIndexedVault();
    damageFile(fileStore, 'index.1');

    await repository.listItems();

    expect(await listGenerations()).toEqual([2, 1]);
  });

  it('keeps the current generation if the next one fails verification', async () => {
    const { repository, fileStore, firstId, listGenerations } = await createIndexedVault();
    fileStore.beforeCall = (method) => {
      if (method === 'renameVaultFile') damageFile(fileStore, 'index.2.partial');
    };

    await expect(repository.renameItem(firstId, 'a.txt')).rejects.toThrow('storageFailed');
    expect(await listGenerations()).toEqual([1]);
  });

  it('does not block a deletion on a full disk', async () => {
    const { repository, fileStore, firstId, listNames } = await createIndexedVault();
    fileStore.capacityBytes = 0;

    await repository.deleteItem(firstId);

    expect(await listNames()).toEqual(['second.txt']);
  });
});

describe('a blob', () => {
  it('is damaged if another valid blob replaces it', async () => {
    const { repository, fileStore, firstId, secondId } = await createIndexedVault();
    await fileStore.deleteVaultFile(getBlobFileName(firstId));

    await fileStore.renameVaultFile(getBlobFileName(secondId), getBlobFileName(firstId));

    await expect(readAllItems(repository)).rejects.toThrow('fileDamaged');
  });

  it('is listed as damaged if it has no entry and its name fails authentication', async () => {
    const { repository, fileStore } = createStorage();
    const id = await repository.saveItem(createSource('a.txt'));

    damageFile(fileStore, getBlobFileName(id), METADATA_OFFSET);

    expect(await repository.listItems()).toMatchObject([
      { id, displayName: null, failure: 'fileDamaged', createdAt: fileStore.modifiedAt },
    ]);
  });
});

describe('the hardware key', () => {
  it('makes every item unreadable when it is lost', async () => {
    const { repository, keyStore } = await createIndexedVault();

    await keyStore.deleteKey();

    const failures = (await repository.listItems()).map((item) => item.failure);
    expect(failures).toEqual(['fileUnreadable', 'fileUnreadable']);
  });

  it('changes no file during a transient error', async () => {
    const { repository, fileStore, keyStore } = await createIndexedVault();
    const expectedBytes = dumpStoredBytes(fileStore);
    keyStore.isAvailable = false;

    await expect(repository.listItems()).rejects.toThrow('keyStoreUnavailable');
    expect(dumpStoredBytes(fileStore)).toBe(expectedBytes);
  });
});
