import { wipeSession } from '@/lib/session/wipeSession';
import { updateSettings } from '@/lib/settings/updateSettings';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import {
  launchUnlockedApp,
  leaveAndReturn,
  OWNER_PIN,
  relaunchApp,
  WRONG_PIN,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';

import {
  enableBiometricUnlock,
  selectUnlockBiometricType,
  verifyBiometrics,
} from './biometricUnlock';
import { verifyPin } from './verifyPin';

const PROMPT_TEXT = 'Unlock Blanko';

function launchAppWithSensor() {
  const services = createFakeServices();
  services.biometrics.enrolledType = 'fingerprint';
  return launchUnlockedApp(services);
}

async function launchTimedOutApp() {
  const app = await launchAppWithSensor();
  await app.store.dispatch(enableBiometricUnlock(PROMPT_TEXT));
  await leaveAndReturn(app.services, 60_000);
  return app;
}

it('unlocks and verifies the owner after a timeout', async () => {
  const { store } = await launchTimedOutApp();
  await store.dispatch(verifyBiometrics(PROMPT_TEXT));
  expect(store.getState().session).toMatchObject({ isLocked: false, isOwnerVerified: true });
});

it.each(['cancelled', 'failed', 'invalidated'] as const)(
  'stays locked if the result is %s',
  async (promptResult) => {
    const { store, services } = await launchTimedOutApp();
    services.biometrics.promptResult = promptResult;
    await store.dispatch(verifyBiometrics(PROMPT_TEXT));
    expect(store.getState().session.isLocked).toBe(true);
  },
);

it('is refused after a cold start', async () => {
  const { store } = await relaunchApp(await launchTimedOutApp());
  expect(await store.dispatch(verifyBiometrics(PROMPT_TEXT))).toBe('failed');
});

it('is still refused after a cold start and a wrong PIN', async () => {
  const { store } = await relaunchApp(await launchTimedOutApp());
  await store.dispatch(verifyPin(WRONG_PIN));
  expect(await store.dispatch(verifyBiometrics(PROMPT_TEXT))).toBe('failed');
});

it('does not unlock the session that follows a timeout during the prompt', async () => {
  const { store, services } = await launchTimedOutApp();
  const resumePrompt = pauseMethod(services.biometrics, 'authenticateOwner');
  const verification = store.dispatch(verifyBiometrics(PROMPT_TEXT));
  await leaveAndReturn(services, 60_000);
  resumePrompt();
  await verification;
  expect(store.getState().session.isLocked).toBe(true);
});

it('is offered again once the PIN was entered after a cold start', async () => {
  const { store } = await relaunchApp(await launchTimedOutApp());
  await store.dispatch(verifyPin(OWNER_PIN));
  expect(selectUnlockBiometricType(store.getState())).toBe('fingerprint');
});

it('is refused during a lockout', async () => {
  const { store } = await launchTimedOutApp();
  await Promise.all([1, 2, 3, 4, 5].map(() => store.dispatch(verifyPin(WRONG_PIN))));
  expect(await store.dispatch(verifyBiometrics(PROMPT_TEXT))).toBe('failed');
});

it('is refused while biometricEnabled is false', async () => {
  const { store } = await launchTimedOutApp();
  await store.dispatch(updateSettings({ biometricEnabled: false }));
  expect(await store.dispatch(verifyBiometrics(PROMPT_TEXT))).toBe('failed');
});

it('is turned off by an enrolment change', async () => {
  const { store, services } = await launchTimedOutApp();
  services.biometrics.changeEnrolment();
  await store.dispatch(verifyBiometrics(PROMPT_TEXT));
  expect(store.getState().settings.biometricEnabled).toBe(false);
});

it('is not offered after the last enrolment was removed in the background', async () => {
  const { store, services } = await launchTimedOutApp();
  services.biometrics.enrolledType = null;
  await leaveAndReturn(services, 1000);
  expect(selectUnlockBiometricType(store.getState())).toBeNull();
});

it('cannot be turned on unless the owner is verified', async () => {
  const { store } = await launchAppWithSensor();
  await store.dispatch(wipeSession('manual'));
  await store.dispatch(enableBiometricUnlock(PROMPT_TEXT));
  expect(store.getState().settings.biometricEnabled).toBe(false);
});

it.each(['cancelled', 'failed'] as const)(
  'is not turned on if the result is %s',
  async (promptResult) => {
    const { store, services } = await launchAppWithSensor();
    services.biometrics.promptResult = promptResult;
    await store.dispatch(enableBiometricUnlock(PROMPT_TEXT));
    expect(store.getState().settings.biometricEnabled).toBe(false);
  },
);

it('is off after a first run that replaces a lost PIN record', async () => {
  const { services, terminateProcess } = await launchTimedOutApp();
  terminateProcess();
  services.lockStorage.items.clear();
  const { store } = await launchUnlockedApp(services);
  expect(store.getState().settings.biometricEnabled).toBe(false);
});

it('withdraws the first-run offer on a wipe', async () => {
  const { store } = await launchAppWithSensor();
  await store.dispatch(wipeSession('error'));
  expect(store.getState().lock.isBiometricOfferOpen).toBe(false);
});

it('withdraws the first-run offer on leaving', async () => {
  const { store, services } = await launchAppWithSensor();
  await leaveAndReturn(services, 1000);
  expect(store.getState().lock.isBiometricOfferOpen).toBe(false);
});
