import { launchUnlockedApp, relaunchApp } from '@/test/launchApp';

import { updateSettings } from './updateSettings';

it('stores both of two concurrent changes', async () => {
  const app = await launchUnlockedApp();
  await Promise.all([
    app.store.dispatch(updateSettings({ theme: 'dark' })),
    app.store.dispatch(updateSettings({ searchEngine: 'bing' })),
  ]);
  const { store } = await relaunchApp(app);
  expect(store.getState().settings).toMatchObject({ theme: 'dark', searchEngine: 'bing' });
});

it('shows a notice instead of applying a change that cannot be stored', async () => {
  const { store, services } = await launchUnlockedApp();
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('Injected failure'));
  await store.dispatch(updateSettings({ sessionTimeoutSec: 0 }));
  expect(store.getState()).toMatchObject({
    settings: { sessionTimeoutSec: 60 },
    notice: { current: { type: 'settingNotSaved' } },
  });
});
