import { deleteHardwareKey } from '../app/vaultSteps';
import type { Tour } from './tour';

const FILE_LINKS = [
  'Timetables (zip)',
  'Packing list (text)',
  'Picture (PNG)',
  'Train tickets (PDF)',
];

export const tourDownloads: Tour = async (app, visitState) => {
  const { common, download, notice, vault } = app.messages;
  await app.launchUnlocked();
  await app.openVault();
  await app.page.getByText(vault.empty).waitFor();
  await visitState('Empty vault');
  await app.goBack();

  await app.requestDownload('Redirect to HTTP');
  await app.getHeading(download.httpTitle).waitFor();
  await visitState('HTTP download');
  await app.getButton(common.cancel).click();
  await app.requestDownload('Sign-in page instead of the file');
  await app.page.getByText(notice.downloadNeedsSignIn).waitFor();
  await visitState('Failed download');
  await app.getButton(common.close).click();

  await app.requestDownload('Slow download');
  await app.page.getByText('slow.bin').waitFor();
  await visitState('Download prompt');
  await app.getButton(download.save).click();
  await app.saveDownload('Train tickets (PDF)');
  await visitState('Download progress');
  await app.openVault();
  await app.getRow('train-tickets.pdf').waitFor();
  await visitState('Vault with a download');
};

export const tourVault: Tour = async (app, visitState) => {
  const { common, vault, viewer } = app.messages;
  const { page } = app;
  await app.launchUnlocked();
  for (const link of FILE_LINKS) {
    await app.saveDownload(link);
    await app.getButton(common.close).click();
  }
  await app.openVault();
  await page.getByText(vault.note).waitFor();
  await visitState('Vault');

  await app.getButton(vault.actions.replace('{{name}}', 'train-tickets.pdf')).click();
  await visitState('File actions');
  await app.getRow(vault.rename).click();
  await page.getByLabel(vault.fileName).fill('');
  await app.getButton(common.save).click();
  await visitState('Rename');
  await app.getButton(common.cancel).click();

  const viewerContents = {
    'train-tickets.pdf': page.getByText('1 of 2'),
    'coast.png': page.getByRole('img', { name: 'coast.png' }).first(),
    'packing-list.txt': page.getByText('A tide table'),
    'timetables.zip': app.getHeading(viewer.noPreviewTitle),
  };
  for (const [fileName, content] of Object.entries(viewerContents)) {
    await app.getRow(fileName).click();
    await content.waitFor();
    await visitState(fileName);
    await app.goBack();
  }
};

export const tourVaultFailures: Tour = async (app, visitState) => {
  const { common, vault, viewer } = app.messages;
  await app.launchUnlocked();
  await app.saveDownload('Picture (PNG)');
  await app.getButton(common.close).click();
  await app.openVault();
  await app.getRow('coast.png').waitFor();

  await app.page.evaluate(() => {
    crypto.subtle.decrypt = () => Promise.reject(new DOMException('', 'OperationError'));
  });
  await app.getRow('coast.png').click();
  await app.getHeading(viewer.damagedTitle).waitFor();
  await visitState('File damaged');

  await app.removeFromRecents();
  await app.unlockApp();
  await app.openVault();
  await app.getRow('coast.png').waitFor();

  await app.page.evaluate(() => {
    crypto.subtle.decrypt = () => new Promise(() => undefined);
  });
  await app.selectFileAction('coast.png', vault.export);
  await app.getButton('Save').waitFor();
  await app.advanceClock(60_000);
  await app.getButton('Save').click();
  await app.unlockApp();
  await app.getHeading(vault.resumeExportTitle).waitFor();
  await visitState('Interrupted export');
  await app.getButton(vault.export).click();
  await visitState('Export progress');
};

export const tourDecryption: Tour = async (app, visitState) => {
  await app.launchUnlocked();
  await app.saveDownload('Picture (PNG)');
  await app.page.evaluate(() => {
    crypto.subtle.decrypt = () => new Promise(() => undefined);
  });
  await app.getButton(app.messages.common.open).click();
  await visitState('Decrypting');

  await app.removeFromRecents();
  await deleteHardwareKey(app.page);
  await app.unlockApp();
  await app.openVault();
  await app.getRow(app.messages.vault.unreadableName).click();
  await app.getHeading(app.messages.viewer.unreadableTitle).waitFor();
  await visitState('Key lost');
};
