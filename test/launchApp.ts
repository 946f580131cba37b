import { setImmediate } from 'node:timers/promises';

import { createFirstPin } from '@/lib/lock/setPin';
import { startApp } from '@/lib/session/startApp';
import { createAppStore } from '@/lib/store';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

export const OWNER_PIN = '2580';
export const WRONG_PIN = '1111';

/** Resolves after every promise that does not depend on a timer has settled. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Performs a cold start of the app's logic, without screens, on the device that `services` fake. */
export async function launchApp(services: FakeServices = createFakeServices()) {
  const store = createAppStore(services);
  const terminateProcess = startApp(store, services);
  await flushPromises();
  return { store, services, terminateProcess };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** A new install after first run: unlocked, with the owner verified. */
export async function launchUnlockedApp(services?: FakeServices): Promise<TestApp> {
  const app = await launchApp(services);
  await app.store.dispatch(createFirstPin(OWNER_PIN));
  return app;
}

export function relaunchApp(app: TestApp): Promise<TestApp> {
  app.terminateProcess();
  return launchApp(app.services);
}

export async function leaveAndReturn(services: FakeServices, elapsedMs: number): Promise<void> {
  services.appLifecycle.moveToBackground();
  services.clock.advanceTime(elapsedMs);
  services.appLifecycle.moveToForeground();
  await flushPromises();
}
