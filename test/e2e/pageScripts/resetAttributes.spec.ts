import { expect, type Page } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { addFocusProbe, getFocusedFields, PROTECTED_ATTRIBUTES } from './focusProbe';
import { openHtml } from './openHtml';
import { test } from './sharedContext';

const FOCUS_ACTIONS: Record<string, (page: Page) => Promise<unknown>> = {
  'a click on its label': (page) => page.getByText('Email').click(),
  Tab: (page) => page.keyboard.press('Tab'),
  'focus()': (page) => page.evaluate('field.focus()'),
};

const REACTIONS = { 'a reset': '', 'a reset and focus()': 'field.blur(); field.focus();' };

test.beforeEach(async ({ page }) => {
  await addFocusProbe(page);
  await page.addInitScript(getPageScript({ allowAutofill: false }));
  await openHtml(page, '<label for="field">Email</label><input id="field">');
});

test('restores an attribute that the page removes', async ({ page }) => {
  await page.evaluate(`field.removeAttribute('spellcheck')`);

  await expect(page.getByLabel('Email')).toHaveAttribute('spellcheck', 'false');
});

test('restores an attribute that the page resets just before focus()', async ({ page }) => {
  await page.evaluate(`field.autocomplete = 'email'; field.focus()`);

  expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
});

for (const [name, reaction] of Object.entries(REACTIONS)) {
  test(`does not loop with a page that answers each restore with ${name}`, async ({ page }) => {
    const resetCount = await page.evaluate(`new Promise((resolve) => {
      let resetCount = 0;
      new MutationObserver(() => {
        if (field.autocomplete === 'email' || resetCount === 1000) return;
        resetCount += 1;
        field.autocomplete = 'email';
        ${reaction}
      }).observe(field, { attributes: true });
      field.autocomplete = 'name';
      setTimeout(() => resolve(resetCount));
    })`);

    expect(resetCount).toBeGreaterThan(1);
    expect(resetCount).toBeLessThan(100);
  });
}

for (const [name, focusField] of Object.entries(FOCUS_ACTIONS)) {
  test(`marks a field that was reset 200 times before ${name} focuses it`, async ({ page }) => {
    await page.getByLabel('Email').evaluate(async (field) => {
      for (let index = 0; index < 200; index += 1) {
        field.setAttribute('autocomplete', 'email');
        await Promise.resolve();
      }
    });

    await focusField(page);

    expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
  });
}
