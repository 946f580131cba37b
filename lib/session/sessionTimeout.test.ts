import { verifyPin } from '@/lib/lock/verifyPin';
import { SESSION_TIMEOUTS_SEC, type Settings } from '@/lib/settings/settingsRecord';
import { updateSettings } from '@/lib/settings/updateSettings';
import { launchUnlockedApp, leaveAndReturn, OWNER_PIN } from '@/test/launchApp';

import { externalSaveDialogOpened } from './sessionSlice';
import { wipeSession } from './wipeSession';

async function launchAppWithTimeout(sessionTimeoutSec: Settings['sessionTimeoutSec']) {
  const app = await launchUnlockedApp();
  await app.store.dispatch(updateSettings({ sessionTimeoutSec }));
  return { ...app, sessionId: app.store.getState().session.id };
}

describe.each(SESSION_TIMEOUTS_SEC)('sessionTimeoutSec %i', (timeoutSec) => {
  const timeoutMs = timeoutSec * 1000;

  it('is handed to native code', async () => {
    const { services } = await launchAppWithTimeout(timeoutSec);
    expect(services.webDataStore.configuration?.timeoutMs).toBe(timeoutMs);
  });

  it.each([timeoutMs, timeoutMs + 1])('wipes and locks after %i ms', async (elapsedMs) => {
    const { store, services, sessionId } = await launchAppWithTimeout(timeoutSec);
    await leaveAndReturn(services, elapsedMs);
    expect(services.webDataStore.calls).toContainEqual({ method: 'clearAll', sessionId });
    expect(store.getState().session.isLocked).toBe(true);
  });
});

it.each([30, 60, 300, 900] as const)(
  'keeps the session 1 ms before a timeout of %i s',
  async (timeoutSec) => {
    const { store, services, sessionId } = await launchAppWithTimeout(timeoutSec);
    await leaveAndReturn(services, timeoutSec * 1000 - 1);
    expect(store.getState().session).toMatchObject({ id: sessionId, isLocked: false });
  },
);

it('locks on leaving when sessionTimeoutSec is 0', async () => {
  const { store, services } = await launchAppWithTimeout(0);
  services.appLifecycle.moveToBackground();
  expect(store.getState().session.isLocked).toBe(true);
});

it('measures each absence separately', async () => {
  const { store, services } = await launchAppWithTimeout(30);
  await leaveAndReturn(services, 20_000);
  await leaveAndReturn(services, 20_000);
  expect(store.getState().session.isLocked).toBe(false);
});

it('locks although the wall clock was set back to 10 s after leaving', async () => {
  const { store, services } = await launchAppWithTimeout(60);
  services.appLifecycle.moveToBackground();
  services.clock.monotonicMs += 600_000;
  services.clock.epochMs += 10_000;
  services.appLifecycle.moveToForeground();
  expect(store.getState().session.isLocked).toBe(true);
});

it('locks within the timeout if native code has wiped the session', async () => {
  const { store, services } = await launchAppWithTimeout(900);
  services.appLifecycle.moveToBackground();
  services.appLifecycle.moveToForeground({ isSessionWiped: true });
  expect(store.getState().session.isLocked).toBe(true);
});

it('has no state that lowers the cover over an expired session', async () => {
  const { store, services } = await launchAppWithTimeout(30);
  const lockStatesWithoutCover = new Set<boolean>();
  store.subscribe(() => {
    const { foregroundCount, isLocked } = store.getState().session;
    if (foregroundCount === 1) lockStatesWithoutCover.add(isLocked);
  });
  await leaveAndReturn(services, 40_000);
  expect([...lockStatesWithoutCover]).toEqual([true]);
});

describe('owner verification', () => {
  it('ends on leaving', async () => {
    const { store, services } = await launchAppWithTimeout(60);
    await leaveAndReturn(services, 1000);
    expect(store.getState().session.isOwnerVerified).toBe(false);
  });

  it.each([
    [29_999, true],
    [30_000, false],
  ])('after %i ms in the save dialog is %s', async (elapsedMs, expectedValue) => {
    const { store, services } = await launchAppWithTimeout(60);
    store.dispatch(externalSaveDialogOpened());
    await leaveAndReturn(services, elapsedMs);
    expect(store.getState().session.isOwnerVerified).toBe(expectedValue);
  });

  it('ends on leaving if the save dialog belongs to an ended session', async () => {
    const { store, services } = await launchAppWithTimeout(60);
    store.dispatch(externalSaveDialogOpened());
    await store.dispatch(wipeSession('manual'));
    await store.dispatch(verifyPin(OWNER_PIN));
    await leaveAndReturn(services, 1000);
    expect(store.getState().session.isOwnerVerified).toBe(false);
  });

  it('ends on leaving again after the save dialog', async () => {
    const { store, services } = await launchAppWithTimeout(60);
    store.dispatch(externalSaveDialogOpened());
    await leaveAndReturn(services, 1000);
    await leaveAndReturn(services, 1000);
    expect(store.getState().session.isOwnerVerified).toBe(false);
  });
});
