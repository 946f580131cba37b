import {
  flushPromises,
  launchUnlockedApp,
  leaveAndReturn,
  OWNER_PIN,
  relaunchApp,
  WRONG_PIN,
  type TestApp,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';

import { endExpiredLockout } from './lockout';
import { readLockRecord } from './lockRecord';
import { verifyPin } from './verifyPin';

async function launchLockedApp(wrongAttemptCount = 0) {
  const app = await relaunchApp(await launchUnlockedApp());
  for (let attempt = 0; attempt < wrongAttemptCount; attempt += 1) {
    await app.store.dispatch(verifyPin(WRONG_PIN));
  }
  return app;
}

function getRemainingLockoutMs({ store, services }: TestApp) {
  const { lockoutUntil } = store.getState().lock;
  return lockoutUntil === null ? 0 : lockoutUntil - services.clock.getMonotonicMs();
}

it('unlocks and verifies the owner with the correct PIN', async () => {
  const { store } = await launchLockedApp();
  await store.dispatch(verifyPin(OWNER_PIN));
  expect(store.getState().session).toMatchObject({ isLocked: false, isOwnerVerified: true });
});

it.each([WRONG_PIN, '', OWNER_PIN.slice(0, -1), `${OWNER_PIN}0`])(
  'stays locked with PIN %j',
  async (pin) => {
    const { store } = await launchLockedApp();
    await store.dispatch(verifyPin(pin));
    expect(store.getState().session.isLocked).toBe(true);
  },
);

it('checks no PIN if the attempt cannot be stored', async () => {
  const { store, services } = await launchLockedApp();
  jest.spyOn(services.lockStorage, 'setItem').mockRejectedValueOnce(new Error('Injected failure'));
  expect(await store.dispatch(verifyPin(OWNER_PIN))).toBe('storageError');
});

it('stays locked if the PIN record disappears after launch', async () => {
  const { store, services } = await launchLockedApp();
  services.lockStorage.items.clear();
  await store.dispatch(verifyPin(WRONG_PIN));
  expect(store.getState().session.isLocked).toBe(true);
});

describe('the throttle', () => {
  it.each([
    [4, 0],
    [5, 30_000],
  ])('after %i wrong PINs waits %i ms', async (wrongAttemptCount, expectedMs) => {
    expect(getRemainingLockoutMs(await launchLockedApp(wrongAttemptCount))).toBe(expectedMs);
  });

  it.each([
    [29_999, 'lockedOut'],
    [30_000, 'correct'],
  ])('answers the correct PIN after %i ms with %s', async (elapsedMs, expectedResult) => {
    const { store, services } = await launchLockedApp(5);
    services.clock.advanceTime(elapsedMs);
    expect(await store.dispatch(verifyPin(OWNER_PIN))).toBe(expectedResult);
  });

  it('keeps the session locked against the correct PIN', async () => {
    const { store } = await launchLockedApp(5);
    await store.dispatch(verifyPin(OWNER_PIN));
    expect(store.getState().session.isLocked).toBe(true);
  });

  it('is not ended early by endExpiredLockout', async () => {
    const app = await launchLockedApp(5);
    app.services.clock.advanceTime(29_999);
    void app.store.dispatch(endExpiredLockout());
    expect(getRemainingLockoutMs(app)).toBe(1);
  });

  it('is ended on time by endExpiredLockout although storage cannot be read', async () => {
    const { store, services } = await launchLockedApp(5);
    services.clock.advanceTime(30_000);
    jest.spyOn(services.lockStorage, 'getItem').mockRejectedValue(new Error('Injected failure'));
    await store.dispatch(endExpiredLockout());
    expect(store.getState().lock.lockoutUntil).toBeNull();
  });

  it('is not restarted by process termination', async () => {
    const app = await launchLockedApp(5);
    app.services.clock.advanceTime(20_000);
    expect(getRemainingLockoutMs(await relaunchApp(app))).toBe(10_000);
  });

  it('doubles after the next wrong PIN', async () => {
    const app = await launchLockedApp(5);
    app.services.clock.advanceTime(30_000);
    await app.store.dispatch(verifyPin(WRONG_PIN));
    expect(getRemainingLockoutMs(app)).toBe(60_000);
  });

  it('resets failedAttempts after the correct PIN', async () => {
    const { store, services } = await launchLockedApp(4);
    await store.dispatch(verifyPin(OWNER_PIN));
    expect(await readLockRecord(services.lockStorage)).toMatchObject({
      failedAttempts: 0,
      lockoutUntil: null,
    });
  });

  it('counts each of several concurrent attempts', async () => {
    const { store } = await launchLockedApp(3);
    const results = await Promise.all([1, 2, 3].map(() => store.dispatch(verifyPin(WRONG_PIN))));
    expect(results).toEqual(['wrong', 'wrong', 'lockedOut']);
  });

  it('counts attempts across process termination', async () => {
    const app = await relaunchApp(await launchLockedApp(4));
    await app.store.dispatch(verifyPin(WRONG_PIN));
    expect(getRemainingLockoutMs(app)).toBe(30_000);
  });

  it('counts an attempt whose check was interrupted by process termination', async () => {
    const app = await launchLockedApp(4);
    pauseMethod(app.services.crypto, 'derivePinHash');
    void app.store.dispatch(verifyPin(WRONG_PIN));
    await flushPromises();
    expect(getRemainingLockoutMs(await relaunchApp(app))).toBe(30_000);
  });

  it('is not shortened by moving the wall clock forward', async () => {
    const { store, services } = await launchLockedApp(5);
    services.clock.epochMs += 7_200_000;
    expect(await store.dispatch(verifyPin(OWNER_PIN))).toBe('lockedOut');
  });

  it.each([
    [29_999, 'lockedOut'],
    [30_000, 'correct'],
  ])('answers the correct PIN %i ms after a reboot with %s', async (elapsedMs, expectedResult) => {
    const app = await launchLockedApp(5);
    app.services.clock.epochMs -= 365 * 86_400_000;
    app.services.clock.monotonicMs = 0;
    const { store, services } = await relaunchApp(app);
    services.clock.advanceTime(elapsedMs);
    expect(await store.dispatch(verifyPin(OWNER_PIN))).toBe(expectedResult);
  });

  it('does not restart an expired lockout after a reboot', async () => {
    const app = await launchLockedApp(5);
    app.services.clock.advanceTime(30_000);
    await app.store.dispatch(endExpiredLockout());
    app.services.clock.monotonicMs = 0;
    expect(getRemainingLockoutMs(await relaunchApp(app))).toBe(0);
  });
});

describe('a check that finishes after leaving', () => {
  async function startSlowCheck() {
    const app = await launchLockedApp();
    const resumeHash = pauseMethod(app.services.crypto, 'derivePinHash');
    const check = app.store.dispatch(verifyPin(OWNER_PIN));
    const finishCheck = () => {
      resumeHash();
      return check;
    };
    return { ...app, finishCheck };
  }

  it('is subject to the timeout', async () => {
    const { store, services, finishCheck } = await startSlowCheck();
    services.appLifecycle.moveToBackground();
    await finishCheck();
    await leaveAndReturn(services, 60_000);
    expect(store.getState().session.isLocked).toBe(true);
  });

  it('does not unlock the session that follows a timeout', async () => {
    const { store, services, finishCheck } = await startSlowCheck();
    await leaveAndReturn(services, 60_000);
    await finishCheck();
    expect(store.getState().session.isLocked).toBe(true);
  });

  it('does not verify the owner in the background', async () => {
    const { store, services, finishCheck } = await startSlowCheck();
    services.appLifecycle.moveToBackground();
    await finishCheck();
    expect(store.getState().session.isOwnerVerified).toBe(false);
  });

  it('does not verify the owner after a return within the timeout', async () => {
    const { store, services, finishCheck } = await startSlowCheck();
    await leaveAndReturn(services, 1000);
    await finishCheck();
    expect(store.getState().session).toMatchObject({ isLocked: false, isOwnerVerified: false });
  });
});
