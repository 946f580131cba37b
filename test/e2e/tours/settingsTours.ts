import type { Tour } from './tour';

export const tourSettings: Tour = async (app, visitState) => {
  const { about, autofill, biometrics, settings, timeout, vault } = app.messages;
  await app.launchUnlocked();
  await app.wipeSession();
  await app.openSettings();
  await visitState('Owner verification');
  await app.unlockApp();
  await visitState('Settings');

  const rowTitles = [
    timeout.title,
    autofill.title,
    biometrics.fingerprint.setting,
    settings.searchEngine,
    settings.theme,
    settings.language,
    vault.deleteAll,
  ];
  for (const title of rowTitles) {
    await app.page.getByText(title, { exact: true }).click();
    await visitState(title);
    await app.pressAndroidBack();
  }

  await app.getRow(settings.changePin).click();
  await app.enterPin();
  await app.getHeading(app.messages.pin.new).waitFor();
  await visitState(settings.changePin);
  await app.goBack();
  await app.getRow(about.title).click();
  await visitState(about.title);
  await app.getRow(about.licenses).click();
  await visitState(about.licenses);
  await app.getRow('react').click();
  await visitState('Licence text');
};

export const tourAutofill: Tour = async (app, visitState) => {
  await app.launchUnlocked();
  await app.openSettings();
  for (const model of ['Android 13', 'iPhone'] as const) {
    await app.updatePhone({ model });
    await app.getRow(app.messages.autofill.title).click();
    await visitState(`Autofill (${model})`);
    await app.goBack();
  }
  await app.getRow(app.messages.autofill.title).click();
  await app.page.getByRole('switch').click();
  await visitState('Autofill allowed (iPhone)');
};
