import { launchUnlockedApp } from '@/test/launchApp';
import { startDownload } from '@/test/vault/vaultActions';

import { cancelVaultOperations } from './cancelVaultOperations';

it('closes connections before it returns', async () => {
  const app = await launchUnlockedApp();
  await startDownload(app, { ending: 'stalled' });

  void app.store.dispatch(cancelVaultOperations());

  expect(app.services.downloadClient.openConnections.size).toBe(0);
});

it('resolves if every storage call fails', async () => {
  const app = await launchUnlockedApp();
  await startDownload(app, { ending: 'stalled' });
  const throwError = () => {
    throw new Error('Injected failure');
  };
  app.services.fileStore.beforeCall = throwError;
  app.services.fileStore.dismissSaveDialog = throwError;

  await expect(app.store.dispatch(cancelVaultOperations())).resolves.toBeUndefined();
});
