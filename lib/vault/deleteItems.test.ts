import { flushPromises, launchUnlockedApp } from '@/test/launchApp';
import { failCalls, pauseCalls } from '@/test/vault/storageFixtures';
import { getNotice, listNames, saveFile, startDownload } from '@/test/vault/vaultActions';

import { deleteAllItems, deleteItem } from './deleteItems';
import { selectVaultListing } from './vaultSlice';

it('removes one item from the listing', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'kept.txt');

  await app.store.dispatch(deleteItem(await saveFile(app, 'deleted.txt')));

  const listing = selectVaultListing(app.store.getState());
  expect(listing).toMatchObject({ items: [{ displayName: 'kept.txt' }] });
});

it('reports a failed deletion', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'a.txt');
  failCalls(app.services.fileStore, 'deleteVaultFile');

  expect(await app.store.dispatch(deleteAllItems())).toBe(false);
  expect(getNotice(app)).toEqual({ type: 'storageFailed' });
});

it('deletes all files after the key is lost', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'a.txt');
  await app.services.keyStore.deleteKey();

  await app.store.dispatch(deleteAllItems());

  expect(app.services.fileStore.vaultFiles.size).toBe(0);
});

it('lets a running download finish after all files are deleted', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'a.txt');
  const resumeCalls = pauseCalls(app.services.fileStore, 'appendBytes');
  await startDownload(app, { body: '%PDF' });

  await app.store.dispatch(deleteAllItems());
  resumeCalls();
  await flushPromises();

  expect(await listNames(app)).toEqual(['report.pdf']);
});
