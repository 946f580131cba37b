import { updateSettings } from '@/lib/settings/updateSettings';
import { launchUnlockedApp } from '@/test/launchApp';

import { httpHostAllowed } from './sessionSlice';

it('hands httpAllowedHosts to native code', async () => {
  const { store, services } = await launchUnlockedApp();
  store.dispatch(httpHostAllowed('old.test'));
  expect(services.webDataStore.configuration?.httpAllowedHosts).toEqual(['old.test']);
});

it.each([true, false])(
  'hands a change of allowAutofill to %s to native code',
  async (allowAutofill) => {
    const { store, services } = await launchUnlockedApp();
    await store.dispatch(updateSettings({ allowAutofill: !allowAutofill }));
    await store.dispatch(updateSettings({ allowAutofill }));
    expect(services.inputPrivacy.isAutofillAllowed).toBe(allowAutofill);
  },
);

it('leaves the app without finishing the activity if no screen consumes Back', async () => {
  const { appLifecycle } = (await launchUnlockedApp()).services;
  expect(appLifecycle.pressBack()).toBe(true);
  expect(appLifecycle.backgroundedAt).not.toBeNull();
});
