import { screen } from '@testing-library/react-native';

import type { InputCapability } from '@/lib/autofill/inputPrivacy';
import { getAndroidCapabilities, IOS_CAPABILITIES } from '@/lib/autofill/platformCapabilities';
import { getPageScript } from '@/lib/pageScripts/getPageScript';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { openPage, pressControls, renderUnlockedApp } from '@/test/renderApp';

const CAPABILITIES = {
  'Android 8': getAndroidCapabilities(26),
  'Android 13': getAndroidCapabilities(33),
  'Android 14': getAndroidCapabilities(34),
  iOS: IOS_CAPABILITIES,
};

function renderAppOnDevice(capabilities: InputCapability[], allowAutofill = false) {
  const services = createFakeServices();
  services.inputPrivacy.capabilities = capabilities;
  return renderUnlockedApp({ services, settings: { allowAutofill } });
}

it.each([
  ['Android 8', false, 'limited', 'BLOCKED, NOT BLOCKED, BLOCKED, REQUESTED'],
  ['Android 13', false, 'limited', 'BLOCKED, NOT BLOCKED, BLOCKED, REQUESTED'],
  ['Android 13', true, 'allowed', 'ALLOWED, ALLOWED, BLOCKED, REQUESTED'],
  ['Android 14', false, 'kept out', 'BLOCKED, BLOCKED, BLOCKED, REQUESTED'],
  ['Android 14', true, 'allowed', 'ALLOWED, ALLOWED, BLOCKED, REQUESTED'],
  ['iOS', false, 'limited', 'BLOCKED, BLOCKED, REQUESTED, REQUESTED, NOT BLOCKED'],
  ['iOS', true, 'allowed', 'BLOCKED, BLOCKED, ALLOWED, REQUESTED, ALLOWED'],
] as const)(
  'on %s with allowAutofill %s, "%s" stands for %s',
  async (device, allowAutofill, summary, expectedBadges) => {
    await renderAppOnDevice(CAPABILITIES[device], allowAutofill);
    await pressControls(`Autofill is ${summary}`);
    const badges = screen.getAllByText(/^(BLOCKED|NOT BLOCKED|REQUESTED|ALLOWED)$/);
    expect(badges.map((badge) => badge.props.children).join(', ')).toBe(expectedBadges);
  },
);

it('says where an iPhone turns off saved account names', async () => {
  await renderAppOnDevice(IOS_CAPABILITIES);
  await pressControls('Autofill is limited');
  expect(screen.getByText(/AutoFill & Passwords/)).toBeVisible();
});

describe.each([true, false])('switching allowAutofill to %s', (allowAutofill) => {
  async function toggleSetting() {
    const services = await renderUnlockedApp({ settings: { allowAutofill: !allowAutofill } });
    const previousView = await openPage(services, 'login.test/account');
    await pressControls('Menu', 'Settings', 'Autofill', 'Allow autofill and password managers');
    return { ...services, previousView };
  }

  it('reaches native code', async () => {
    const { inputPrivacy } = await toggleSetting();
    expect(inputPrivacy.isAutofillAllowed).toBe(allowAutofill);
  });

  it('recreates an open tab in the same session', async () => {
    const { webEngine, previousView } = await toggleSetting();
    expect(webEngine.views).not.toContain(previousView);
    expect(webEngine.getNewestView().props).toMatchObject({
      allowAutofill,
      initialUrl: 'https://login.test/account',
      pageScript: getPageScript({ allowAutofill }),
      sessionId: previousView.props.sessionId,
    });
  });
});
