import { createTicketsPdf } from '@/dev/sites/fixtureFiles';

import { expect, expectLockScreen, messages, test } from './fixtures';
import {
  confirmExport,
  deleteHardwareKey,
  exportFile,
  getSha256,
  readVaultFiles,
  TICKETS_FILE_NAME,
  TICKETS_LINK,
} from './vaultSteps';

let exportedFileNames: string[];

test.beforeEach(async ({ app, page }) => {
  exportedFileNames = [];
  page.on('download', (download) => exportedFileNames.push(download.suggestedFilename()));
  await app.launchUnlocked();
  await app.saveDownload(TICKETS_LINK);
});

test(
  'keeps a PDF inside the vault, where it opens after a wipe',
  { tag: '@acceptance-9' },
  async ({ app, page }) => {
    await app.wipeSession();
    await app.openVault();
    await app.unlockApp();

    await app.getRow(TICKETS_FILE_NAME).click();

    await expect(page.getByText('1 of 2')).toBeVisible();
    expect(exportedFileNames).toEqual([]);
  },
);

test(
  'exports a copy with the SHA-256 of the original',
  { tag: '@acceptance-10' },
  async ({ app }) => {
    expect(await exportFile(app, TICKETS_FILE_NAME)).toBe(getSha256(await createTicketsPdf()));
    expect(exportedFileNames).toEqual([TICKETS_FILE_NAME]);
  },
);

test('stores neither the content, the name nor the source of a file', async ({ app, page }) => {
  const pdfText = (await createTicketsPdf()).toString('latin1');
  await app.openVault();
  await expect(app.getRow(TICKETS_FILE_NAME)).toBeVisible();

  const files = await readVaultFiles(page);
  const storedText = [
    ...files.flatMap(({ name, content }) => [name, content]),
    await page.evaluate(() => JSON.stringify(localStorage)),
  ].join();

  expect(files.some(({ content }) => content.length > pdfText.length)).toBe(true);
  const plaintexts = [
    'train-tickets',
    'application/pdf',
    'files.test',
    ...(pdfText.match(/.{16}/gs) ?? []),
  ];
  expect(plaintexts.filter((plaintext) => storedText.includes(plaintext))).toEqual([]);
});

test('shows the keypad instead of file names after a return within the timeout', async ({
  app,
  page,
}) => {
  await app.openVault();
  await expect(app.getRow(TICKETS_FILE_NAME)).toBeVisible();

  await app.leaveAndReturn(10_000);

  await expect(page.getByText(messages.pin.forVault)).toBeVisible();
  await expect(page.getByText(TICKETS_FILE_NAME)).toHaveCount(0);
});

test('opens a new file after the key is lost, and lists the old one as unreadable', async ({
  app,
  page,
}) => {
  await app.removeFromRecents();
  await deleteHardwareKey(page);
  await app.unlockApp();

  await app.saveDownload('Packing list (text)');
  await app.openVault();

  await expect(app.getRow(messages.vault.unreadableName)).toBeVisible();
  await app.getRow('packing-list.txt').click();
  await expect(page.getByText('A tide table')).toBeVisible();
});

test.describe('when the app locks while the save dialog is open', () => {
  test.beforeEach(async ({ app }) => {
    await app.openVault();
    await app.selectFileAction(TICKETS_FILE_NAME, messages.vault.export);
    await app.getButton('Save').waitFor();
    await app.advanceClock(60_000);
    await app.getButton('Save').click();
    await expectLockScreen(app);
    await app.unlockApp();
    await expect(app.getHeading(messages.vault.resumeExportTitle)).toBeVisible();
  });

  test('writes the copy only after the owner agrees', async ({ app }) => {
    expect(exportedFileNames).toEqual([]);

    expect(await confirmExport(app, messages.vault.export)).toBe(
      getSha256(await createTicketsPdf()),
    );
  });

  test('writes no copy if the owner declines', async ({ app }) => {
    await app.getButton(messages.common.cancel).click();

    await app.openVault();
    await expect(app.getRow(TICKETS_FILE_NAME)).toBeVisible();
    expect(exportedFileNames).toEqual([]);
  });
});
