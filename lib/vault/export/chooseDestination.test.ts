import { wipeSession } from '@/lib/session/wipeSession';
import { flushPromises, launchUnlockedApp, leaveAndReturn } from '@/test/launchApp';
import { saveFile, unlockApp } from '@/test/vault/vaultActions';

import { selectVaultListing } from '../vaultSlice';
import { exportItem } from './exportItem';
import { selectExport } from './exportSlice';

async function launchAppWithSaveDialog(dialogType: 'own' | 'external') {
  const app = await launchUnlockedApp();
  app.services.fileStore.isSaveDialogExternal = dialogType === 'external';
  void app.store.dispatch(exportItem(await saveFile(app, 'ticket.pdf')));
  await flushPromises();
  return app;
}

it("ends owner verification on leaving from the app's own dialog", async () => {
  const { store, services } = await launchAppWithSaveDialog('own');

  await leaveAndReturn(services, 1000);

  expect(store.getState().session.isOwnerVerified).toBe(false);
});

it('drops the listing on a second absence before the result arrives', async () => {
  const { store, services } = await launchAppWithSaveDialog('external');
  await leaveAndReturn(services, 1000);

  await leaveAndReturn(services, 1000);

  expect(selectVaultListing(store.getState())).toEqual({ status: 'loading' });
});

it('writes nothing if the result arrives before both lifecycle events', async () => {
  const { appLifecycle, fileStore } = (await launchAppWithSaveDialog('external')).services;
  jest.spyOn(appLifecycle, 'getForegroundCount').mockReturnValue(1);

  fileStore.saveDialog?.confirmDialog();
  await flushPromises();

  expect(fileStore.exportedFiles.get('ticket.pdf')).toHaveLength(0);
});

it('asks the owner if the result arrives after the timeout and the next unlock', async () => {
  const app = await launchAppWithSaveDialog('external');
  await leaveAndReturn(app.services, 60_000);
  await unlockApp(app);

  app.services.fileStore.saveDialog?.confirmDialog();
  await flushPromises();

  expect(selectExport(app.store.getState()).status).toBe('awaitingConfirmation');
});

it('does not delay a wipe while an external dialog is open', async () => {
  const { store } = await launchAppWithSaveDialog('external');

  await store.dispatch(wipeSession('timeout'));

  expect(store.getState().session.unclearedSessionIds).toEqual([]);
});
