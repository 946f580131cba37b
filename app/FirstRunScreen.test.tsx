import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { enterPin, getHeading, pressControls, renderApp } from '@/test/renderApp';

async function submitPins(...pins: string[]) {
  await pressControls('Create a PIN', ...pins.flatMap((pin) => [...pin, 'Continue']));
}

it('says what the app does not do', async () => {
  await renderApp(createFakeServices());
  expect(screen.getByText(/does not hide you from websites/)).toBeVisible();
});

it('does not continue with three digits', async () => {
  await renderApp(createFakeServices());
  await pressControls('Create a PIN');
  await enterPin('123');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('refuses a ninth digit', async () => {
  await renderApp(createFakeServices());
  await pressControls('Create a PIN');
  await enterPin('123456789');
  expect(screen.getByLabelText('Digits entered: 8')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent('A PIN has at most 8 digits.');
});

it('starts again after two different PINs', async () => {
  await renderApp(createFakeServices());
  await submitPins('1234', '12345');
  expect(getHeading('Create a PIN')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/were different/);
});

it('opens the browser after the same PIN twice', async () => {
  await renderApp(createFakeServices());
  await submitPins('1234', '1234');
  expect(screen.getByLabelText('Search or address')).toBeVisible();
});

it('says so if the PIN cannot be stored', async () => {
  const { lockStorage } = await renderApp(createFakeServices());
  jest.spyOn(lockStorage, 'setItem').mockRejectedValue(new Error('Injected failure'));
  await submitPins('1234', '1234');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

it.each([
  ['fingerprint', 'Use fingerprint'],
  ['faceId', 'Use Face ID'],
] as const)('enables an enrolled %s through "%s"', async (enrolledType, buttonLabel) => {
  const services = createFakeServices();
  services.biometrics.enrolledType = enrolledType;
  await renderApp(services);
  await submitPins('1234', '1234');
  await pressControls(buttonLabel);
  expect(services.biometrics.hasUnlockEntry).toBe(true);
});
