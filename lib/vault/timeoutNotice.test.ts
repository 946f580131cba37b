import { updateSettings } from '@/lib/settings/updateSettings';
import { flushPromises, launchUnlockedApp, leaveAndReturn } from '@/test/launchApp';
import { pauseCalls } from '@/test/vault/storageFixtures';
import {
  FILE_URL,
  getNotice,
  openPrompt,
  startDownload,
  unlockApp,
} from '@/test/vault/vaultActions';

describe.each([0, 60] as const)(
  'a download that a timeout of %i s cancels',
  (sessionTimeoutSec) => {
    async function timeOutDownload() {
      const app = await launchUnlockedApp();
      await app.store.dispatch(updateSettings({ sessionTimeoutSec }));
      await startDownload(app, { ending: 'stalled' });
      app.services.appLifecycle.moveToBackground();
      await flushPromises();
      await leaveAndReturn(app.services, 60_000);
      return app;
    }

    it('has no notice on the lock screen', async () => {
      expect(getNotice(await timeOutDownload())).toBeNull();
    });

    it('has a notice after the unlock, also after another timeout', async () => {
      const app = await timeOutDownload();
      await leaveAndReturn(app.services, 60_000);

      await unlockApp(app);

      expect(getNotice(app)).toEqual({ type: 'downloadTimedOut' });
    });

    it('has its notice only once', async () => {
      const app = await timeOutDownload();
      await unlockApp(app);
      await leaveAndReturn(app.services, 60_000);

      await unlockApp(app);

      expect(getNotice(app)).toBeNull();
    });
  },
);

it('shows no notice for a prompt that was never accepted', async () => {
  const app = await launchUnlockedApp();
  app.services.downloadClient.responses.set(FILE_URL, {});
  await openPrompt(app);
  await leaveAndReturn(app.services, 60_000);

  await unlockApp(app);

  expect(getNotice(app)).toBeNull();
});

it.each([
  [1000, 'downloadInterrupted'],
  [60_000, 'downloadTimedOut'],
])(
  'reports a failure in the background, on a return after %i ms, as %s',
  async (elapsedMs, type) => {
    const app = await launchUnlockedApp();
    const resumeCalls = pauseCalls(app.services.fileStore, 'appendBytes');
    await startDownload(app, { ending: 'dropped' });
    app.services.appLifecycle.moveToBackground();
    resumeCalls();
    await flushPromises();

    await leaveAndReturn(app.services, elapsedMs);
    await unlockApp(app);

    expect(getNotice(app)).toEqual({ type });
  },
);
