import {
  flushPromises,
  launchUnlockedApp,
  leaveAndReturn,
  relaunchApp,
  type TestApp,
} from '@/test/launchApp';
import { pauseMethod } from '@/test/pauseMethod';

import { wipeSession } from './wipeSession';

const WIPE_TRIGGERS: [string, (app: TestApp) => Promise<unknown>][] = [
  ['a manual wipe', ({ store }) => store.dispatch(wipeSession('manual'))],
  ['the timeout', ({ services }) => leaveAndReturn(services, 60_000)],
  ['a cold start', relaunchApp],
];

async function launchAppWithCopy() {
  const app = await launchUnlockedApp();
  app.services.clipboard.copyInsideApp('copied in a page');
  await flushPromises();
  return app;
}

describe.each(WIPE_TRIGGERS)('%s', (_name, runWipe) => {
  it('clears what was copied during the session', async () => {
    const app = await launchAppWithCopy();
    await runWipe(app);
    expect(app.services.clipboard.content).toBe('');
  });

  it('leaves the clipboard alone if nothing was copied since the last wipe', async () => {
    const app = await launchAppWithCopy();
    await app.store.dispatch(wipeSession('manual'));
    app.services.clipboard.content = 'copied in another app';
    await runWipe(app);
    expect(app.services.clipboard.content).toBe('copied in another app');
  });

  it('clears what was copied while the previous wipe was clearing', async () => {
    const app = await launchAppWithCopy();
    const resumeRemoval = pauseMethod(app.services.settingsStorage, 'removeItem');
    void app.store.dispatch(wipeSession('manual'));
    await flushPromises();
    app.services.clipboard.copyInsideApp('copied in the address field');
    resumeRemoval();
    await flushPromises();
    await runWipe(app);
    expect(app.services.clipboard.content).toBe('');
  });
});

it('hands hasCopiedContent to native code', async () => {
  const { services } = await launchAppWithCopy();
  expect(services.webDataStore.configuration?.hasCopiedContent).toBe(true);
});

it('clears a copy whose flag could not be stored', async () => {
  const { store, services } = await launchUnlockedApp();
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('Injected failure'));
  services.clipboard.copyInsideApp('copied in a page');
  await store.dispatch(wipeSession('manual'));
  expect(services.clipboard.content).toBe('');
});

it('hands native code a copy that was made while a wipe was clearing', async () => {
  const { store, services } = await launchAppWithCopy();
  const resumeRemoval = pauseMethod(services.settingsStorage, 'removeItem');
  const wipe = store.dispatch(wipeSession('manual'));
  await flushPromises();
  services.clipboard.copyInsideApp('copied in the address field');
  resumeRemoval();
  await wipe;
  expect(services.webDataStore.configuration?.hasCopiedContent).toBe(true);
});

it('clears at the next launch a copy that a wipe failed to clear', async () => {
  const app = await launchAppWithCopy();
  const { clipboard } = app.services;
  jest.spyOn(clipboard, 'clearContent').mockRejectedValueOnce(new Error('Injected failure'));
  await app.store.dispatch(wipeSession('manual'));
  await relaunchApp(app);
  expect(clipboard.content).toBe('');
});
