import { expect, type Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { handleFormsRequest } from '@/dev/sites/forms';
import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { addFocusProbe, getFocusedFields, PROTECTED_ATTRIBUTES } from './focusProbe';
import { getInnermostFrame } from './openHtml';
import { test } from './sharedContext';

const LOGIN_DATA = 'username=u&current-password=p';
const CARD_DATA = 'cc-number=4&cc-exp=5&cc-csc=6&order=17';

const FORMS = [
  { path: '/sign-in', keys: 'u Tab p', fieldCount: 2, expectedData: LOGIN_DATA },
  { path: '/two-step', keys: 'Tab u Tab Space p', fieldCount: 2, expectedData: LOGIN_DATA },
  { path: '/card', keys: 'Tab 4 Tab 5 Tab 6', fieldCount: 3, expectedData: CARD_DATA },
  {
    path: '/address',
    keys: 'Tab a @ b Tab s Tab K',
    fieldCount: 3,
    expectedData: 'email=a%40b&street-address=s&country=Kenya',
  },
  { path: '/one-time-code', keys: 'Tab 1 2', fieldCount: 1, expectedData: 'one-time-code=12' },
  { path: '/react', keys: 'Tab u Tab p Shift+Tab Tab', fieldCount: 4, expectedData: LOGIN_DATA },
  {
    path: '/cross-origin-frame',
    keys: 'Tab 4 Tab 5 Tab 6',
    fieldCount: 3,
    expectedData: CARD_DATA,
  },
  { path: '/open-shadow-root', keys: 'Tab u Tab p', fieldCount: 2, expectedData: LOGIN_DATA },
  { path: '/closed-shadow-root', keys: 'Tab u Tab p', fieldCount: 2, expectedData: LOGIN_DATA },
  { path: '/appended-field', keys: 'Tab Space u', fieldCount: 1, expectedData: 'username=u' },
];

const server = createServer(handleFormsRequest);

// No locator reaches into a closed shadow root, so every form is filled in with the keyboard.
async function submitForm(page: Page, path: string, keys: string) {
  await page.goto(`http://forms.test:${(server.address() as AddressInfo).port}${path}`);
  const frame = getInnermostFrame(page);
  if (path === '/react') await frame.getByLabel('Password').waitFor();
  if (path === '/sign-in') await expect(frame.getByLabel('User name')).toBeFocused();
  else await frame.getByRole('heading').click();

  for (const key of [...keys.split(' '), 'Tab']) await page.keyboard.press(key);
  const focusedFields = await getFocusedFields(page);
  await page.keyboard.press('Enter');
  await frame.waitForURL('**/submit');
  return { focusedFields, data: await frame.evaluate(() => document.body.textContent) };
}

test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => server.close().closeAllConnections());
test.beforeEach(({ page }) => addFocusProbe(page));

for (const { path, keys, fieldCount, expectedData } of FORMS) {
  test(`${path} has each field marked before focus, and submits its data`, async ({ page }) => {
    await page.addInitScript(getPageScript({ allowAutofill: false }));

    expect(await submitForm(page, path, keys)).toEqual({
      focusedFields: Array(fieldCount).fill(PROTECTED_ATTRIBUTES),
      data: expectedData,
    });
  });

  test(`${path} without the script has no field marked, and the same data`, async ({ page }) => {
    expect(await submitForm(page, path, keys)).toEqual({
      focusedFields: Array(fieldCount).fill(expect.not.objectContaining({ autocomplete: 'off' })),
      data: expectedData,
    });
  });
}

test('allowAutofill keeps autocomplete and still turns suggestions off', async ({ page }) => {
  await page.addInitScript(getPageScript({ allowAutofill: true }));

  const { focusedFields } = await submitForm(page, '/sign-in', 'u Tab p');

  expect(focusedFields).toEqual([
    { ...PROTECTED_ATTRIBUTES, autocomplete: 'username' },
    { ...PROTECTED_ATTRIBUTES, autocomplete: 'current-password' },
  ]);
});
