import { verifyPin } from '@/lib/lock/verifyPin';
import { openViewer } from '@/lib/vault/viewer/openViewer';
import {
  flushPromises,
  launchUnlockedApp,
  leaveAndReturn,
  OWNER_PIN,
  relaunchApp,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';
import { saveFile } from '@/test/vault/vaultActions';

import { httpHostAllowed, selectCanLoadPages } from './sessionSlice';
import { clearEndedSessions, wipeSession } from './wipeSession';

const INJECTED_ERROR = new Error('Injected failure');

describe('a manual wipe', () => {
  it('configures a new session before it returns', async () => {
    const { store, services } = await launchUnlockedApp();
    const previousId = store.getState().session.id;
    void store.dispatch(wipeSession('manual'));
    expect(services.webDataStore.configuration?.sessionId).not.toBe(previousId);
  });

  it('destroys the views of the previous session, then clears its data', async () => {
    const { store, services } = await launchUnlockedApp();
    const sessionId = store.getState().session.id;
    await store.dispatch(wipeSession('manual'));
    expect(services.webDataStore.calls.slice(-2)).toEqual([
      { method: 'destroyViews', sessionId },
      { method: 'clearAll', sessionId },
    ]);
  });

  it('clears no data until destroyViews has finished', async () => {
    const { store, services } = await launchUnlockedApp();
    const sessionId = store.getState().session.id;
    pauseMethod(services.webDataStore, 'destroyViews');
    void store.dispatch(wipeSession('manual'));
    await flushPromises();
    expect(services.webDataStore.calls).not.toContainEqual({ method: 'clearAll', sessionId });
  });

  it('deletes the temporary files', async () => {
    const { store, services } = await launchUnlockedApp();
    const clearTemporaryFiles = jest.spyOn(services.fileStore, 'clearTemporaryFiles');
    await store.dispatch(wipeSession('manual'));
    expect(clearTemporaryFiles).toHaveBeenCalled();
  });

  it('deletes a temporary file that a cancelled viewer creates late and cannot delete', async () => {
    const app = await launchUnlockedApp();
    const { fileStore } = app.services;
    jest.spyOn(fileStore, 'deleteTemporaryFile').mockRejectedValue(INJECTED_ERROR);
    const resumeCreation = pauseMethod(fileStore, 'createTemporaryFile');
    void app.store.dispatch(openViewer(await saveFile(app, 'ticket.pdf')));
    await flushPromises();
    void app.store.dispatch(wipeSession('manual'));
    await flushPromises();
    resumeCreation();
    await flushPromises();
    expect(fileStore.temporaryFiles.size).toBe(0);
  });

  it('empties httpAllowedHosts', async () => {
    const { store, services } = await launchUnlockedApp();
    store.dispatch(httpHostAllowed('old.test'));
    await store.dispatch(wipeSession('manual'));
    expect(services.webDataStore.configuration?.httpAllowedHosts).toEqual([]);
  });

  it('ends owner verification without locking', async () => {
    const { store } = await launchUnlockedApp();
    await store.dispatch(wipeSession('manual'));
    expect(store.getState().session).toMatchObject({ isLocked: false, isOwnerVerified: false });
  });

  it('never unlocks', async () => {
    const { store } = await relaunchApp(await launchUnlockedApp());
    await store.dispatch(wipeSession('manual'));
    expect(store.getState().session.isLocked).toBe(true);
  });

  it.each(['settingsStorage', 'lockStorage'] as const)(
    'does not change %s',
    async (storageName) => {
      const { store, services } = await launchUnlockedApp();
      const expectedItems = new Map(services[storageName].items);
      await store.dispatch(wipeSession('manual'));
      expect(services[storageName].items).toEqual(expectedItems);
    },
  );

  it('loads no page until clearAll has finished', async () => {
    const { store, services } = await launchUnlockedApp();
    const resumeClearAll = pauseMethod(services.webDataStore, 'clearAll');
    const wipe = store.dispatch(wipeSession('manual'));
    await flushPromises();
    expect(selectCanLoadPages(store.getState())).toBe(false);
    resumeClearAll();
    await wipe;
    expect(selectCanLoadPages(store.getState())).toBe(true);
  });

  it('runs after a wipe that is still clearing', async () => {
    const { store, services } = await launchUnlockedApp();
    services.webDataStore.calls.length = 0;
    await Promise.all([
      store.dispatch(wipeSession('manual')),
      store.dispatch(wipeSession('manual')),
    ]);
    expect(services.webDataStore.calls.map(({ method }) => method)).toEqual([
      'destroyViews',
      'clearAll',
      'destroyViews',
      'clearAll',
    ]);
  });

  it('does not suspend the timeout while it clears', async () => {
    const { store, services } = await launchUnlockedApp();
    pauseMethod(services.webDataStore, 'clearAll');
    void store.dispatch(wipeSession('manual'));
    await leaveAndReturn(services, 60_000);
    expect(store.getState().session.isLocked).toBe(true);
  });
});

describe('a failed wipe', () => {
  async function launchAppWithFailedWipe() {
    const app = await launchUnlockedApp();
    const failedSessionId = app.store.getState().session.id;
    jest.spyOn(app.services.webDataStore, 'destroyViews').mockRejectedValueOnce(INJECTED_ERROR);
    await app.store.dispatch(wipeSession('manual'));
    return { ...app, failedSessionId };
  }

  it('still runs the later steps', async () => {
    const { services, failedSessionId } = await launchAppWithFailedWipe();
    expect(services.webDataStore.calls).toContainEqual({
      method: 'clearAll',
      sessionId: failedSessionId,
    });
  });

  it('is reported', async () => {
    const { store } = await launchAppWithFailedWipe();
    expect(store.getState().session.hasWipeFailed).toBe(true);
  });

  it('is still reported if the next wipe clears only its own session', async () => {
    const { store, services } = await launchAppWithFailedWipe();
    jest.spyOn(services.webDataStore, 'destroyViews').mockRejectedValueOnce(INJECTED_ERROR);
    await store.dispatch(wipeSession('manual'));
    expect(store.getState().session.hasWipeFailed).toBe(true);
  });

  it('loads no page', async () => {
    const { store } = await launchAppWithFailedWipe();
    expect(selectCanLoadPages(store.getState())).toBe(false);
  });

  it.each([
    ['Retry', clearEndedSessions()],
    ['the next wipe', wipeSession('manual')],
  ])('is repeated for the same session by %s', async (_name, command) => {
    const { store, services, failedSessionId } = await launchAppWithFailedWipe();
    await store.dispatch(command);
    expect(services.webDataStore.calls).toContainEqual({
      method: 'destroyViews',
      sessionId: failedSessionId,
    });
  });

  it('is no longer reported after a successful Retry', async () => {
    const { store } = await launchAppWithFailedWipe();
    await store.dispatch(clearEndedSessions());
    expect(store.getState().session).toMatchObject({
      hasWipeFailed: false,
      unclearedSessionIds: [],
    });
  });
});

it('locks after a wipe for an error', async () => {
  const { store } = await launchUnlockedApp();
  await store.dispatch(wipeSession('error'));
  expect(store.getState().session.isLocked).toBe(true);
});

describe('a cold start', () => {
  it('is locked', async () => {
    const { store } = await relaunchApp(await launchUnlockedApp());
    expect(store.getState().session.isLocked).toBe(true);
  });

  it('loads no page before the unlock', async () => {
    const { store } = await relaunchApp(await launchUnlockedApp());
    expect(selectCanLoadPages(store.getState())).toBe(false);
  });

  it('loads no page, even after an unlock, until the earlier data is cleared', async () => {
    const app = await launchUnlockedApp();
    pauseMethod(app.services.webDataStore, 'clearAll');
    const { store } = await relaunchApp(app);
    await store.dispatch(verifyPin(OWNER_PIN));
    expect(selectCanLoadPages(store.getState())).toBe(false);
  });
});
