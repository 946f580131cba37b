import { expect } from '@playwright/test';

import { CREATE_LINK_SCRIPT, openStrictHtml, test } from './downloadFixture';
import { getInnermostFrame, PAGE_URL } from './openHtml';
import { BRIDGE_SCRIPTS, PageConnection } from './PageConnection';

const TRIGGER_SCRIPTS = {
  'click() on a detached link': 'link.click()',
  'click() on an attached link': 'document.body.append(link); link.click(); link.remove()',
  'an event that cannot be cancelled': `link.dispatchEvent(new MouseEvent('click'))`,
  'a click whose propagation is stopped': `document.body.append(link);
    link.onclick = (event) => event.stopPropagation(); link.click()`,
  'a link that gets its URL during the click': `link.href = '#';
    link.onclick = () => { link.href = url; }; link.click()`,
  'a link with no download attribute': `link.removeAttribute('download'); link.click()`,
  'window.open': 'window.open(url)',
};

const IGNORED_SCRIPTS = {
  'a click that the link cancels': `link.onclick = () => false; link.click()`,
  'a click that the window cancels': `document.body.append(link);
    addEventListener('click', (event) => event.preventDefault()); link.click()`,
  'a click that is stopped, then cancelled': `link.onclick = (event) => {
    event.stopImmediatePropagation(); event.preventDefault(); }; link.click()`,
  'an ordinary link': `link.removeAttribute('download'); link.href = '#section'; link.click()`,
};

for (const [name, script] of Object.entries(TRIGGER_SCRIPTS)) {
  test(`hands over a blob that is revoked straight after ${name}`, async ({ connection, page }) => {
    await openStrictHtml(page);

    await page.evaluate(`${CREATE_LINK_SCRIPT} ${script}; URL.revokeObjectURL(url);`);

    expect(String(await connection.readFile())).toBe('content');
  });
}

for (const [name, script] of Object.entries(IGNORED_SCRIPTS)) {
  test(`offers nothing for ${name}`, async ({ connection, page }) => {
    await openStrictHtml(page);

    await page.evaluate(CREATE_LINK_SCRIPT + script);
    await page.evaluate(`setTimeout(() => window.open('data:text/x-sentinel,'))`);

    expect(await connection.waitForDownload()).toMatchObject({ mimeType: 'text/x-sentinel' });
  });
}

test('hands over a tapped link in a closed shadow root', async ({ connection, page }) => {
  await openStrictHtml(page, '<span role="group" id="host"></span>');
  await page.evaluate(`${CREATE_LINK_SCRIPT} host.attachShadow({ mode: 'closed' }).append(link)`);

  await page.getByRole('group').click();

  expect(String(await connection.readFile())).toBe('content');
});

test('hands over a tapped link that stops immediate propagation', async ({ connection, page }) => {
  await openStrictHtml(page);
  await page.evaluate(`${CREATE_LINK_SCRIPT}
    link.onclick = (event) => event.stopImmediatePropagation(); document.body.append(link)`);

  await page.getByRole('link').click();

  expect(String(await connection.readFile())).toBe('content');
});

test('reports a tapped HTTPS download link by its URL', async ({ connection, page }) => {
  await openStrictHtml(page, '<a href="/report" download><b>Report</b></a>');

  await page.getByText('Report').click();

  const expectedDownload = { type: 'link', url: `${PAGE_URL}report`, fileName: null };
  expect(await connection.waitForDownload()).toEqual(expectedDownload);
});

test("cancels the engine's own download", async ({ connection, page }) => {
  await openStrictHtml(page);

  const isDefaultAllowed = await page.evaluate(
    `${CREATE_LINK_SCRIPT} link.dispatchEvent(new MouseEvent('click'))`,
  );
  await connection.waitForDownload();

  expect(isDefaultAllowed).toBe(false);
});

test('lets a frame display an HTML blob', async ({ connection, page }) => {
  await openStrictHtml(page, '<iframe name="preview"></iframe>');

  await page.evaluate(() => {
    window.open(URL.createObjectURL(new Blob(['Preview'], { type: 'text/html' })), 'preview');
  });

  await expect(getInnermostFrame(page).getByText('Preview')).toBeVisible();
  expect(connection.downloads).toEqual([]);
});

test('hands over a blob that is assigned to location, with the Navigation API', async ({
  page,
}) => {
  const connection = await PageConnection.connectToPage(page, BRIDGE_SCRIPTS.android);
  await openStrictHtml(page);

  await page.evaluate(`${CREATE_LINK_SCRIPT} location.href = url; URL.revokeObjectURL(url);`);

  expect(String(await connection.readFile())).toBe('content');
});
