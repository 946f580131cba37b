import { wipeSession } from '@/lib/session/wipeSession';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  launchApp,
  launchUnlockedApp,
  leaveAndReturn,
  OWNER_PIN,
  relaunchApp,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';

import { readLockRecord } from './lockRecord';
import { changePin, createFirstPin } from './setPin';
import { verifyPin } from './verifyPin';

const NEW_PIN = '00731942';

it('hashes the PIN with a 16-byte salt and 100,000 iterations', async () => {
  const { store, services } = await launchApp();
  const derivePinHash = jest.spyOn(services.crypto, 'derivePinHash');
  await store.dispatch(createFirstPin(OWNER_PIN));
  expect(derivePinHash).toHaveBeenCalledWith(
    OWNER_PIN,
    expect.objectContaining({ length: 16 }),
    100_000,
  );
});

it('stores a different hash each time that the same PIN is set', async () => {
  const { store, services } = await launchUnlockedApp();
  const firstRecord = await readLockRecord(services.lockStorage);
  await store.dispatch(changePin(OWNER_PIN));
  expect((await readLockRecord(services.lockStorage))?.pinHash).not.toBe(firstRecord?.pinHash);
});

it('refuses createFirstPin after first run', async () => {
  const { store } = await relaunchApp(await launchUnlockedApp());
  await expect(store.dispatch(createFirstPin(NEW_PIN))).rejects.toThrow('firstRun');
});

it('refuses changePin unless the owner is verified', async () => {
  const { store } = await launchUnlockedApp();
  await store.dispatch(wipeSession('manual'));
  await expect(store.dispatch(changePin(NEW_PIN))).rejects.toThrow('isOwnerVerified');
});

it.each([
  [NEW_PIN, 'correct'],
  [OWNER_PIN, 'wrong'],
])('after changePin, answers PIN %s with %s', async (pin, expectedResult) => {
  const { store } = await launchUnlockedApp();
  await store.dispatch(changePin(NEW_PIN));
  expect(await store.dispatch(verifyPin(pin))).toBe(expectedResult);
});

it('keeps the current pinLength if the new PIN cannot be stored', async () => {
  const { store, services } = await launchUnlockedApp();
  jest.spyOn(services.lockStorage, 'setItem').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(store.dispatch(changePin(NEW_PIN))).rejects.toThrow('Injected failure');
  expect(store.getState().lock.pinLength).toBe(OWNER_PIN.length);
});

describe('a first run that finishes after leaving', () => {
  async function finishFirstRunAfter(elapsedMs: number) {
    const services = createFakeServices();
    services.biometrics.enrolledType = 'fingerprint';
    const { store } = await launchApp(services);
    const resumeHash = pauseMethod(services.crypto, 'derivePinHash');
    const creation = store.dispatch(createFirstPin(OWNER_PIN));
    await leaveAndReturn(services, elapsedMs);
    resumeHash();
    await creation;
    return store.getState();
  }

  it('stays locked after the timeout', async () => {
    const { session } = await finishFirstRunAfter(60_000);
    expect(session.isLocked).toBe(true);
  });

  it('does not offer biometric unlock within the timeout', async () => {
    const { lock } = await finishFirstRunAfter(1000);
    expect(lock.isBiometricOfferOpen).toBe(false);
  });
});
