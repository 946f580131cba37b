import { expect } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { addFocusProbe, getFocusedFields, PROTECTED_ATTRIBUTES } from './focusProbe';
import { getInnermostFrame, openHtml } from './openHtml';
import { test } from './sharedContext';

const BOX_HTML = '<div id="box"></div>';
const LARGE_BATCH_SCRIPT = `for (let index = 0; index < 200; index += 1) document.body.append(' ');
  box.innerHTML = '<input id="field">'; field.focus()`;
const DECLARATIVE_ROOT_HTML = '<div><template shadowrootmode="open"><input></template></div>';

const FOCUS_SCRIPTS = {
  'a large batch of changes': LARGE_BATCH_SCRIPT,
  'a cloned template': `box.innerHTML = '<template><p><input id="field"></p></template>';
    box.append(box.firstChild.content.cloneNode(true)); field.focus()`,
  'an element made editable later': `box.contentEditable = 'plaintext-only'; box.focus()`,
  'a new label that is clicked': `box.innerHTML = '<label>A<input></label>'; box.firstChild.click()`,
  'a new text area that is selected': `box.innerHTML = '<textarea></textarea>';
    box.firstChild.select()`,
  'a new dialog': `box.innerHTML = '<dialog><input></dialog>'; box.firstChild.showModal()`,
  'a new invalid form': `box.innerHTML = '<form><input required></form>';
    box.firstChild.reportValidity()`,
  'a host that delegates focus': `box.attachShadow({ mode: 'closed', delegatesFocus: true })
    .innerHTML = '<input>'; box.focus()`,
  'a blank frame': `box.innerHTML = '<iframe></iframe>';
    frames[0].document.body.appendChild(document.createElement('input')).focus()`,
};

const CLICKED_FIELDS = {
  'a srcdoc frame': '<iframe srcdoc="<input>"></iframe>',
  'a frame written by its parent': `<iframe></iframe>
    <script>frames[0].document.write('<input>'); frames[0].document.close()</script>`,
  'a declarative open shadow root': DECLARATIVE_ROOT_HTML,
  'a page that resets it on mousedown': `<input onmousedown="this.autocomplete = 'email'">`,
};

test.beforeEach(async ({ page }) => {
  await addFocusProbe(page);
  await page.addInitScript(getPageScript({ allowAutofill: false }));
});

for (const [name, script] of Object.entries(FOCUS_SCRIPTS)) {
  test(`marks the field of ${name} before a script focuses it`, async ({ page }) => {
    await openHtml(page, BOX_HTML);

    await page.evaluate(script);

    expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
  });
}

for (const [name, html] of Object.entries(CLICKED_FIELDS)) {
  test(`marks the field of ${name} before a click focuses it`, async ({ page }) => {
    await openHtml(page, html);

    await getInnermostFrame(page).getByRole('textbox').click();

    expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
  });
}

test('marks the field of a declarative open shadow root before Tab focuses it', async ({
  page,
}) => {
  await openHtml(page, `<button>First</button>${DECLARATIVE_ROOT_HTML}`);

  await page.getByRole('button').press('Tab');

  expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
});

test('marks a field that a large batch inserts before its first node', async ({ page }) => {
  await openHtml(page, `${BOX_HTML}<script>${LARGE_BATCH_SCRIPT}</script>`);

  expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
});

test('marks a field of a large document when parsing ends', async ({ page }) => {
  await openHtml(page, `<script>;</script>${'<i></i>'.repeat(200)}<input><script>;</script>`);

  await expect(page.getByRole('textbox')).toHaveAttribute('autocomplete', 'off');
});

test('marks an autofocus field of a large document that is still loading', async ({ page }) => {
  await openHtml(
    page,
    `<div><script>;</script>${'<i></i>'.repeat(200)}</div><p><input id="field" autofocus></p>
    <script>document.title = field.autocomplete</script>`,
  );

  await expect(page).toHaveTitle('off');
});

test('keeps its listeners after document.open', async ({ page }) => {
  await openHtml(page, '');
  await page.evaluate((html) => {
    document.open().write(html);
    document.close();
  }, DECLARATIVE_ROOT_HTML);

  await page.getByRole('textbox').click();

  expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
});

test('marks the body of a document in design mode', async ({ page }) => {
  await openHtml(page, BOX_HTML);

  const spellcheck = await page.evaluate(() => {
    document.designMode = 'on';
    return document.body.getAttribute('spellcheck');
  });

  expect(spellcheck).toBe('false');
});

test('turns autocomplete off on a form', async ({ page }) => {
  await openHtml(page, '<form aria-label="Login" autocomplete="on"><input></form>');

  await expect(page.getByRole('form')).toHaveAttribute('autocomplete', 'off');
});

test("marks the fields of a form whose field names hide the form's methods", async ({ page }) => {
  await openHtml(page, BOX_HTML);

  await page.evaluate(`box.innerHTML = '<form><input id="field" name="matches">' +
    '<input name="contains"><input name="nodeType"></form><p></p>'; field.focus()`);

  expect(await getFocusedFields(page)).toEqual([PROTECTED_ATTRIBUTES]);
});
