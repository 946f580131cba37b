import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { WRONG_PIN } from '@/test/launchApp';
import {
  enterPin,
  installApp,
  leaveApp,
  pressControls,
  renderApp,
  renderUnlockedApp,
  runAction,
} from '@/test/renderApp';

async function renderTimedOutAppWithFingerprint() {
  const services = createFakeServices();
  services.biometrics.enrolledType = 'fingerprint';
  await renderUnlockedApp({ services, settings: { biometricEnabled: true, sessionTimeoutSec: 0 } });
  await services.biometrics.enableUnlock();
  await leaveApp(services, 0);
  return services;
}

it('announces a wrong PIN', async () => {
  await renderApp(await installApp());
  await enterPin(WRONG_PIN);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wrong PIN. Try again.',
  );
});

it('enters one digit for each of two overlapping touches', async () => {
  await renderApp(await installApp());
  fireEvent(screen.getByLabelText('2'), 'touchStart');
  fireEvent(screen.getByLabelText('5'), 'touchStart');
  fireEvent.press(screen.getByLabelText('2'));
  expect(screen.getByLabelText('Digits entered: 2')).toBeVisible();
});

it('discards the typed digits on leaving', async () => {
  const services = await renderApp(await installApp());
  await enterPin('258');
  await leaveApp(services, 1000);
  expect(screen.getByLabelText('Digits entered: 0')).toBeVisible();
});

it('offers no reset for a forgotten PIN', async () => {
  await renderApp(await installApp());
  await pressControls('Forgot your PIN?');

  expect(screen.getAllByRole('button')).toEqual(
    screen.getAllByRole('button', { name: /^(OK|Close)$/ }),
  );
});

it('unlocks with one fingerprint prompt when sessionTimeoutSec is 0', async () => {
  const { biometrics } = await renderTimedOutAppWithFingerprint();
  await pressControls('Use fingerprint');
  expect(screen.getByLabelText('Search or address')).toBeVisible();
  expect(biometrics.promptCount).toBe(1);
});

it('asks for the PIN after an enrolment change', async () => {
  const { biometrics } = await renderTimedOutAppWithFingerprint();
  biometrics.changeEnrolment();
  await pressControls('Use fingerprint');
  expect(screen.getByRole('alert')).toHaveTextContent(/fingerprints on this phone changed/);
});

describe('after five wrong PINs', () => {
  it('disables the keypad and the fingerprint', async () => {
    await renderTimedOutAppWithFingerprint();
    await enterPin(WRONG_PIN.repeat(5));
    expect(screen.getByLabelText('1')).toBeDisabled();
    expect(screen.getByLabelText('Use fingerprint')).toBeDisabled();
  });

  it('announces the countdown', async () => {
    await renderApp(await installApp());
    await enterPin(WRONG_PIN.repeat(5));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too many tries. Try again in 0:30.',
    );
  });

  it('enables the keypad after 30 s', async () => {
    const { clock } = await renderApp(await installApp());
    await enterPin(WRONG_PIN.repeat(5));
    clock.advanceTime(30_000);
    await runAction(() => jest.runOnlyPendingTimers());
    expect(screen.getByLabelText('1')).toBeEnabled();
  });
});
