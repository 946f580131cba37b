import { sessionUnlocked } from '@/lib/session/sessionSlice';
import { wipeSession } from '@/lib/session/wipeSession';
import { flushPromises, launchUnlockedApp, leaveAndReturn, type TestApp } from '@/test/launchApp';
import { dumpStoredBytes, pauseCalls } from '@/test/vault/storageFixtures';
import { listNames, saveFile, unlockApp } from '@/test/vault/vaultActions';

import { deleteAllItems, deleteItem } from './deleteItems';
import { exportItem } from './export/exportItem';
import { loadVault } from './loadVault';
import { renameItem } from './renameItem';
import { selectVaultListing } from './vaultSlice';
import { openViewer } from './viewer/openViewer';

it('lists the newest item first', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'old.txt');
  app.services.clock.advanceTime(1000);
  await saveFile(app, 'new.txt');

  expect(await listNames(app)).toEqual(['new.txt', 'old.txt']);
});

describe('a transient keystore error', () => {
  async function launchAppWithFailedListing() {
    const app = await launchUnlockedApp();
    await saveFile(app, 'a.txt');
    app.services.keyStore.isAvailable = false;
    await app.store.dispatch(loadVault());
    return app;
  }

  it('fails the listing', async () => {
    const { store } = await launchAppWithFailedListing();

    expect(selectVaultListing(store.getState())).toEqual({
      status: 'failed',
      reason: 'keyStoreUnavailable',
    });
  });

  it('does not affect the retry', async () => {
    const app = await launchAppWithFailedListing();

    app.services.keyStore.isAvailable = true;

    expect(await listNames(app)).toEqual(['a.txt']);
  });
});

it('drops the listing after a late unlock that does not verify the owner', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'secret.txt');

  app.store.dispatch(sessionUnlocked({ isOwnerVerified: false }));

  expect(JSON.stringify(app.store.getState())).not.toContain('secret');
});

describe.each([
  ['a manual wipe', (app: TestApp) => app.store.dispatch(wipeSession('manual'))],
  ['a return within the timeout', (app: TestApp) => leaveAndReturn(app.services, 1000)],
  ['the timeout', (app: TestApp) => leaveAndReturn(app.services, 60_000)],
])('after %s', (_event, endVerification) => {
  it('holds no name or content in the state', async () => {
    const app = await launchUnlockedApp();
    await app.store.dispatch(openViewer(await saveFile(app, 'secret.txt', 'secret text')));

    await endVerification(app);

    expect(JSON.stringify(app.store.getState())).not.toContain('secret');
  });

  it('drops the results of a listing and a viewer that were still loading', async () => {
    const app = await launchUnlockedApp();
    const itemId = await saveFile(app, 'secret.txt', 'secret text');
    const resumeCalls = pauseCalls(app.services.fileStore, 'readBytes');
    void app.store.dispatch(loadVault());
    void app.store.dispatch(openViewer(itemId));
    await flushPromises();

    void endVerification(app);
    resumeCalls();
    await flushPromises();

    expect(JSON.stringify(app.store.getState())).not.toContain('secret');
  });

  it('neither lists, opens, renames, deletes nor exports', async () => {
    const app = await launchUnlockedApp();
    const { fileStore, keyStore } = app.services;
    const itemId = await saveFile(app, 'secret.pdf');
    await endVerification(app);
    const expectedBytes = dumpStoredBytes(fileStore);
    keyStore.unwrapCount = 0;

    await app.store.dispatch(loadVault());
    await app.store.dispatch(openViewer(itemId));
    await app.store.dispatch(renameItem(itemId, 'b'));
    await app.store.dispatch(exportItem(itemId));
    await app.store.dispatch(deleteItem(itemId));
    await app.store.dispatch(deleteAllItems());

    expect(keyStore.unwrapCount).toBe(0);
    expect(dumpStoredBytes(fileStore)).toBe(expectedBytes);
  });

  it.each([
    ['openViewer', openViewer],
    ['exportItem', exportItem],
  ])('ignores %s', async (_name, createThunk) => {
    const app = await launchUnlockedApp();
    const itemId = await saveFile(app, 'secret.pdf');
    await endVerification(app);
    const expectedState = app.store.getState();

    await app.store.dispatch(createThunk(itemId));

    expect(app.store.getState()).toEqual(expectedState);
  });

  it('saves a download without decrypting anything', async () => {
    const app = await launchUnlockedApp();
    await saveFile(app, 'secret.txt');
    await endVerification(app);
    app.services.keyStore.unwrapCount = 0;
    app.store.dispatch(sessionUnlocked({ isOwnerVerified: false }));

    await saveFile(app, 'secret too.txt');

    expect(app.services.keyStore.unwrapCount).toBe(0);
    expect(JSON.stringify(app.store.getState())).not.toContain('secret');
  });

  it('lists the items again once the owner is verified', async () => {
    const app = await launchUnlockedApp();
    await saveFile(app, 'a.txt');
    await endVerification(app);

    await unlockApp(app);

    expect(await listNames(app)).toEqual(['a.txt']);
  });
});
