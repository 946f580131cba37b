import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/constants/colors';
import arabicMessages from '@/data/locales/ar.json';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { OWNER_PIN, WRONG_PIN } from '@/test/launchApp';
import { enterPin, getHeading, leaveApp, pressControls, renderUnlockedApp } from '@/test/renderApp';

const NEW_PIN = '739104';

async function openSettings() {
  const services = createFakeServices();
  services.biometrics.enrolledType = 'fingerprint';
  await renderUnlockedApp({ services, files: { 'notes.txt': 'text' } });
  await pressControls('Menu', 'Settings');
  return services;
}

it('applies the chosen session timeout', async () => {
  const { webDataStore } = await openSettings();
  await pressControls('Session timeout', '30 seconds');
  expect(webDataStore.configuration?.timeoutMs).toBe(30_000);
});

it.each([true, false])(
  'says that choosing a file counts as leaving if isSaveDialogExternal (%s)',
  async (isExternal) => {
    const { fileStore } = await openSettings();
    fileStore.isSaveDialogExternal = isExternal;
    await pressControls('Session timeout');
    expect(screen.queryByText(/counts as leaving/) !== null).toBe(isExternal);
  },
);

it('asks for the PIN before it turns on fingerprint unlock', async () => {
  await openSettings();
  await pressControls('Fingerprint unlock');
  expect(screen.queryByLabelText('Use fingerprint')).toBeNull();
  await pressControls(...OWNER_PIN, 'Use fingerprint');
  expect(screen.getByRole('switch', { name: 'Fingerprint unlock' })).toBeChecked();
});

it('unlocks with the new PIN after Change PIN', async () => {
  const services = await openSettings();
  await pressControls('Change PIN', ...OWNER_PIN, ...NEW_PIN, 'Continue', ...NEW_PIN, 'Continue');
  await leaveApp(services, 60_000);
  await enterPin(NEW_PIN);
  expect(screen.getByLabelText('Search or address')).toBeVisible();
});

it('starts a lockout after five wrong PINs in Change PIN', async () => {
  await openSettings();
  await pressControls('Change PIN', ...WRONG_PIN.repeat(5));
  expect(screen.getByRole('timer')).toHaveTextContent(/0:30/);
});

it('applies the chosen theme to the screens and the system', async () => {
  const { systemAppearance } = await openSettings();
  await pressControls('Theme', 'Dark');
  expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.text });
  expect(systemAppearance.setTheme).toHaveBeenLastCalledWith('dark');
});

it('applies a right-to-left language without leaving the screen', async () => {
  await openSettings();
  await pressControls('Language', 'العربية');
  expect(getHeading(arabicMessages.settings.language)).toHaveStyle({ writingDirection: 'rtl' });
});

it('upper-cases headings by the rules of the chosen language', async () => {
  await openSettings();
  await pressControls('Language', 'Türkçe');
  expect(screen.getByRole('heading')).toHaveTextContent('DİL');
});

it.each([
  ['Delete', /No files/],
  ['Cancel', 'notes.txt'],
])(
  'answers %s on "Delete all vault files" with %s in the vault',
  async (buttonLabel, expectedText) => {
    await openSettings();
    await pressControls('Delete all vault files', buttonLabel, 'Back', 'Menu', 'Vault');
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('shows the licence of a library', async () => {
  await openSettings();
  await pressControls('About and limitations', 'Open-source licences', 'react');
  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});
