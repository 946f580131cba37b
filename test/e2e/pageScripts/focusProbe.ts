import type { Page } from '@playwright/test';

import { getInnermostFrame } from './openHtml';

type FieldAttributes = Record<string, string | null>;

export const PROTECTED_ATTRIBUTES = {
  autocomplete: 'off',
  autocorrect: 'off',
  spellcheck: 'false',
  writingsuggestions: 'false',
};

function recordFocusedFields(attributeNames: string[]): void {
  const records: FieldAttributes[] = [];
  Reflect.set(window, 'focusedFields', records);

  const shadowRoots = new WeakMap<Element, ShadowRoot>();
  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function (options) {
    const root = attachShadow.call(this, options);
    shadowRoots.set(this, root);
    // The window sees no focus move that stays inside one shadow root.
    const recordInnerMove = (event: Event) => {
      if (root.contains((event as FocusEvent).relatedTarget as Node | null)) recordField(event);
    };
    root.addEventListener('focus', recordInnerMove, true);
    return root;
  };

  function findFocusedElement({ activeElement }: DocumentOrShadowRoot): Element | null {
    const root = activeElement && (activeElement.shadowRoot ?? shadowRoots.get(activeElement));
    return root ? findFocusedElement(root) : activeElement;
  }

  function recordField(event: Event): void {
    const field = event.target === window ? null : findFocusedElement(document);
    if (!field?.matches('input, textarea, select, [contenteditable]')) return;
    records.push(
      Object.fromEntries(attributeNames.map((name) => [name, field.getAttribute(name)])),
    );
  }

  const addListener = () => window.addEventListener('focus', recordField, true);
  addListener();
  new MutationObserver(addListener).observe(document, { childList: true });
}

/**
 * Records each field's attributes as it takes the focus. Call it before adding the page script,
 * so that it reads them before that script's own focus listener runs.
 */
export async function addFocusProbe(page: Page): Promise<void> {
  await page.addInitScript(recordFocusedFields, Object.keys(PROTECTED_ATTRIBUTES));
}

export function getFocusedFields(page: Page): Promise<FieldAttributes[]> {
  return getInnermostFrame(page).evaluate('window.focusedFields');
}
