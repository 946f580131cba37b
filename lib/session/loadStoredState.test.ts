import { LOCK_KEY } from '@/lib/lock/lockRecord';
import { createFirstPin } from '@/lib/lock/setPin';
import { SETTINGS_KEY } from '@/lib/settings/settingsRecord';
import { deleteAllItems } from '@/lib/vault/deleteItems';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  flushPromises,
  launchApp,
  launchUnlockedApp,
  OWNER_PIN,
  relaunchApp,
  type TestApp,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';
import { saveFile, unlockApp } from '@/test/vault/vaultActions';

import { loadStoredState } from './loadStoredState';

async function getStatusAfterRelaunch(app: TestApp) {
  const { store } = await relaunchApp(app);
  return store.getState().launch.status;
}

it('starts first run on a new install', async () => {
  const { store } = await launchApp();
  expect(store.getState().launch.status).toBe('firstRun');
});

it('asks for the PIN after first run', async () => {
  expect(await getStatusAfterRelaunch(await launchUnlockedApp())).toBe('ready');
});

it('asks for the PIN if the settings are gone but the vault has a file', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'notes.txt');
  app.services.settingsStorage.items.clear();
  expect(await getStatusAfterRelaunch(app)).toBe('ready');
});

it('still asks for the PIN if the settings were gone and the vault is then emptied', async () => {
  const firstApp = await launchUnlockedApp();
  await saveFile(firstApp, 'notes.txt');
  firstApp.services.settingsStorage.items.clear();
  const app = await relaunchApp(firstApp);
  await unlockApp(app);
  await app.store.dispatch(deleteAllItems());
  expect(await getStatusAfterRelaunch(app)).toBe('ready');
});

it('keeps a new PIN if a second Retry finishes after first run', async () => {
  const services = createFakeServices();
  jest.spyOn(services.lockStorage, 'getItem').mockRejectedValueOnce(new Error('Injected failure'));
  const app = await launchApp(services);
  const firstRetry = app.store.dispatch(loadStoredState());
  const resumeFirstRemoval = pauseMethod(services.lockStorage, 'removeItem');
  await flushPromises();
  const resumeSecondRemoval = pauseMethod(services.lockStorage, 'removeItem');
  const secondRetry = app.store.dispatch(loadStoredState());
  await flushPromises();

  resumeFirstRemoval();
  await firstRetry;
  await app.store.dispatch(createFirstPin(OWNER_PIN));
  resumeSecondRemoval();
  await secondRetry;

  expect(await getStatusAfterRelaunch(app)).toBe('ready');
});

it.each(['', '{', 'null', '[]', '{}', '{"onboarded":"no"}', '{"onboarded":0}'])(
  'asks for the PIN if the settings are %j',
  async (text) => {
    const app = await launchUnlockedApp();
    app.services.settingsStorage.items.set(SETTINGS_KEY, text);
    expect(await getStatusAfterRelaunch(app)).toBe('ready');
  },
);

it('refuses first run if the PIN record is missing and the vault has a file', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'notes.txt');
  app.services.lockStorage.items.clear();
  expect(await getStatusAfterRelaunch(app)).toBe('pinMissing');
});

it('keeps the vault key if the PIN record is missing and the vault has a file', async () => {
  const app = await launchUnlockedApp();
  await saveFile(app, 'notes.txt');
  app.services.lockStorage.items.clear();
  await relaunchApp(app);
  expect(await app.services.keyStore.getKeyId()).not.toBeNull();
});

it('starts first run if a damaged PIN record is all that an earlier install left', async () => {
  const services = createFakeServices();
  services.lockStorage.items.set(LOCK_KEY, '{');
  const { store } = await launchApp(services);
  expect(store.getState().launch.status).toBe('firstRun');
});

it('refuses first run if the PIN record is damaged', async () => {
  const app = await launchUnlockedApp();
  app.services.lockStorage.items.set(LOCK_KEY, '{"version":1,"pinHash":""}');
  expect(await getStatusAfterRelaunch(app)).toBe('pinMissing');
});

describe('with a stored PIN, empty settings and no vault', () => {
  async function reinstallApp() {
    const app = await launchUnlockedApp();
    await app.services.biometrics.enableUnlock();
    await app.services.keyStore.wrapKey(new Uint8Array(32));
    app.services.settingsStorage.items.clear();
    return relaunchApp(app);
  }

  it('starts first run', async () => {
    const { store } = await reinstallApp();
    expect(store.getState().launch.status).toBe('firstRun');
  });

  it('deletes the secrets of the earlier install', async () => {
    const { services } = await reinstallApp();
    expect(services.lockStorage.items.size).toBe(0);
    expect(services.biometrics.hasUnlockEntry).toBe(false);
    expect(await services.keyStore.getKeyId()).toBeNull();
  });
});

describe.each(['settingsStorage', 'lockStorage'] as const)(
  'if %s cannot be read',
  (storageName) => {
    async function relaunchWithReadFailure() {
      const app = await launchUnlockedApp();
      const getItem = jest
        .spyOn(app.services[storageName], 'getItem')
        .mockRejectedValue(new Error('Injected failure'));
      return { ...(await relaunchApp(app)), getItem };
    }

    it('reports a storage error', async () => {
      const { store } = await relaunchWithReadFailure();
      expect(store.getState().launch.status).toBe('storageError');
    });

    it('asks for the PIN after a successful retry', async () => {
      const { store, getItem } = await relaunchWithReadFailure();
      getItem.mockRestore();
      await store.dispatch(loadStoredState());
      expect(store.getState()).toMatchObject({
        launch: { status: 'ready' },
        session: { isLocked: true },
      });
    });
  },
);
