import { expect } from '@playwright/test';

import { CREATE_LINK_SCRIPT, openStrictHtml, test } from './downloadFixture';
import { CROSS_ORIGIN_FRAME_HTML, getInnermostFrame, openHtml } from './openHtml';
import { BRIDGE_SCRIPTS, PageConnection } from './PageConnection';

const CLICK_LINK_SCRIPT = `${CREATE_LINK_SCRIPT} link.click(); URL.revokeObjectURL(url);`;

const DATA_URLS: [name: string, url: string, expectedBytes: Buffer][] = [
  ['base64', 'data:application/pdf;base64,AP%2BA gQ', Buffer.from([0, 255, 128, 129])],
  ['percent-encoded', 'data:,%00%ff,100%#fragment', Buffer.from('\x00\xff,100%', 'latin1')],
  ['non-ASCII', 'data:text/csv;charset=utf-8,é,日本', Buffer.from('é,日本')],
  ['empty', 'data:,', Buffer.alloc(0)],
];

test('reports the name, type and size of a blob', async ({ connection, page }) => {
  await openStrictHtml(page);

  await page.evaluate(CLICK_LINK_SCRIPT);

  expect(await connection.waitForDownload()).toMatchObject({
    fileName: 'ticket.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 7,
  });
});

test('hands over a 5 MB blob byte for byte', async ({ connection, page }) => {
  const expectedBytes = new Uint8Array(5_000_000).map((_byte, index) => index % 257);
  await openStrictHtml(page);

  await page.evaluate(`${CREATE_LINK_SCRIPT}
    const bytes = new Uint8Array(5_000_000).map((_byte, index) => index % 257);
    link.href = URL.createObjectURL(new Blob([bytes]));
    link.click();
    URL.revokeObjectURL(link.href);`);

  expect((await connection.readFile()).equals(expectedBytes)).toBe(true);
});

for (const [name, url, expectedBytes] of DATA_URLS) {
  test(`hands over a data: URL that is ${name}`, async ({ connection, page }) => {
    await openStrictHtml(page, `<a href="${url}" download>Download</a>`);

    await page.getByRole('link').click();

    expect(await connection.readFile()).toEqual(expectedBytes);
  });
}

test('hands over a blob whose URL another frame created', async ({ connection, page }) => {
  await openHtml(page, '<iframe></iframe>');

  await page.evaluate(`const url = frames[0].URL.createObjectURL(new Blob(['content']));
    window.open(url); URL.revokeObjectURL(url);`);

  expect(String(await connection.readFile())).toBe('content');
});

test('hands over a blob from a frame that has no bridge', async ({ connection, page }) => {
  await openStrictHtml(page, CROSS_ORIGIN_FRAME_HTML);

  await getInnermostFrame(page).evaluate(CLICK_LINK_SCRIPT);

  expect(String(await connection.readFile())).toBe('content');
});

for (const platform of ['android', 'ios'] as const) {
  test(`a frame's file bypasses the embedding page with the ${platform} bridge`, async ({
    page,
  }) => {
    const setupScript = `if (window !== top) ${BRIDGE_SCRIPTS[platform]}`;
    const connection = await PageConnection.connectToPage(page, setupScript);
    await openStrictHtml(page, CROSS_ORIGIN_FRAME_HTML);

    await getInnermostFrame(page).evaluate(CLICK_LINK_SCRIPT);

    expect(String(await connection.readFile())).toBe('content');
  });
}

test('waits for a bridge that is defined after the click', async ({ page }) => {
  const connection = await PageConnection.connectToPage(page, '');
  await openStrictHtml(page, `<script>${CLICK_LINK_SCRIPT}</script>`);

  await page.evaluate(BRIDGE_SCRIPTS.android);

  expect(String(await connection.readFile())).toBe('content');
});

test('fails a download whose URL was revoked before the click', async ({ connection, page }) => {
  await openStrictHtml(page);

  await page.evaluate(`${CREATE_LINK_SCRIPT} URL.revokeObjectURL(url); link.click();`);

  await expect(connection.readFile()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('fails a download whose page has gone', async ({ connection, page }) => {
  await openStrictHtml(page);
  await page.evaluate(CLICK_LINK_SCRIPT);
  await connection.waitForDownload();

  await page.reload();

  await expect(connection.readFile()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('retains no revoked blob after the reader closes', async ({ connection, page }) => {
  await openStrictHtml(page);
  await page.evaluate(`window.blobReference = new WeakRef(new Blob(['content']));
    const url = URL.createObjectURL(blobReference.deref());
    window.open(url); URL.revokeObjectURL(url);`);

  await connection.readFile();

  await expect(async () => {
    await page.requestGC();
    expect(await page.evaluate('blobReference.deref() === undefined')).toBe(true);
  }).toPass();
});

test('releases a file that the app ignores for 30 minutes', async ({ context }) => {
  // The clock applies to a whole context, so this test has its own.
  await context.clock.install();
  const page = await context.newPage();
  const connection = await PageConnection.connectToPage(page, BRIDGE_SCRIPTS.android);
  await openStrictHtml(page);
  await page.evaluate(CLICK_LINK_SCRIPT);
  await connection.waitForDownload();

  await page.clock.fastForward('30:00');

  await expect(connection.readFile()).rejects.toMatchObject({ reason: 'unavailable' });
});
