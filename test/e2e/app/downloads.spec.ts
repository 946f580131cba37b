import { createTicketsPdf } from '@/dev/sites/fixtureFiles';

import { expect, getHttpRequests, messages, test } from './fixtures';
import {
  exportFile,
  getSha256,
  listBlobNames,
  TICKETS_FILE_NAME,
  TICKETS_LINK,
} from './vaultSteps';

test.beforeEach(({ app }) => app.launchUnlocked());

for (const { name, fileName, createContent } of [
  { name: 'PDF behind a cookie', fileName: 'statement.pdf', createContent: createTicketsPdf },
  { name: 'PDF on a second host', fileName: 'receipt.pdf', createContent: createTicketsPdf },
  { name: '5 MB blob', fileName: 'ticket.pdf', createContent: () => '%PDF-'.repeat(1e6) },
  { name: 'Data link', fileName: 'note.txt', createContent: () => 'Platform 2' },
]) {
  test(`saves "${name}" byte for byte`, async ({ app }) => {
    await app.saveDownload(name);

    expect(await exportFile(app, fileName)).toBe(getSha256(await createContent()));
  });
}

for (const { name, expectedText } of [
  { name: 'Error status', expectedText: messages.notice.downloadRefused },
  { name: 'Sign-in page instead of the file', expectedText: messages.notice.downloadNeedsSignIn },
]) {
  test(`explains "${name}" and offers nothing to save`, async ({ app, page }) => {
    await app.requestDownload(name);

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(app.getButton(messages.download.save)).toBeHidden();
  });
}

test('warns before a download follows a redirect to HTTP', async ({ app }) => {
  await app.requestDownload('Redirect to HTTP');

  await expect(app.getHeading(messages.download.httpTitle)).toBeVisible();
  expect(getHttpRequests(app)).toEqual([]);
});

test('leaves no file when a download of unknown size drops', async ({ app, page }) => {
  await app.requestDownload('Dropped connection');
  await expect(page.getByRole('dialog')).toContainText(messages.size.unknown);

  await app.getButton(messages.download.save).click();

  await expect(page.getByText(messages.notice.downloadInterrupted)).toBeVisible();
  expect(await listBlobNames(page)).toEqual([]);
});

test('leaves no file after a wipe during a download', async ({ app, page }) => {
  await app.requestDownload('Slow download');
  await app.getButton(messages.download.save).click();
  await expect(page.getByText(/[kM]B of 20 MB/)).toBeVisible();
  expect(await listBlobNames(page)).toHaveLength(1);

  await app.wipeSession();

  await expect.poll(() => listBlobNames(page)).toEqual([]);
});

test('keeps both of two downloads with the same name', async ({ app }) => {
  await app.saveDownload(TICKETS_LINK);

  await (await app.getSitePage()).getByText(TICKETS_LINK).click();
  await app.getButton(messages.download.save).click();

  await app.openVault();
  await expect(app.getRow(TICKETS_FILE_NAME)).toHaveCount(2);
});
