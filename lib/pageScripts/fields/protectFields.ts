import { addShadowRootListener, addWindowListener } from '../common/listeners';
import { isElement, isShadowRoot } from '../common/nodeTypes';
import { wrapMethod } from '../common/wrapMethod';
import { addBeforeFocusListener } from './addBeforeFocusListener';
import { FieldFinder } from './FieldFinder';
import { FieldMarker } from './FieldMarker';

const KEYBOARD_ATTRIBUTES = {
  autocorrect: 'off',
  spellcheck: 'false',
  writingsuggestions: 'false',
};

// Setting designMode makes the whole document editable, with no mutation record.
function addDesignModeListener(listener: () => void): void {
  const descriptor = Object.getOwnPropertyDescriptor(Document.prototype, 'designMode');
  if (!descriptor) return;
  wrapMethod(descriptor, 'set', ({ callOriginal }) => {
    callOriginal();
    listener();
  });
  Object.defineProperty(Document.prototype, 'designMode', descriptor);
}

/** Turns suggestions, and autofill unless `allowAutofill`, off on each field before it has focus. */
export function protectFields({ allowAutofill }: { allowAutofill: boolean }): void {
  const marker = new FieldMarker(
    allowAutofill ? KEYBOARD_ATTRIBUTES : { ...KEYBOARD_ATTRIBUTES, autocomplete: 'off' },
  );
  const finder = new FieldFinder((field) => marker.markField(field));

  addShadowRootListener((root) => finder.addShadowRoot(root));
  addDesignModeListener(() => finder.scanDocument());
  addWindowListener('readystatechange', () => finder.scanPendingChanges());

  for (const type of ['pointerdown', 'keydown'] as const) {
    addWindowListener(type, ({ isTrusted }) => {
      if (isTrusted) marker.resetRestoreCounts();
    });
  }

  addBeforeFocusListener((targets) => {
    // Declarative and cloned shadow roots do not pass through attachShadow.
    for (const target of targets) {
      const root = isElement(target) ? target.shadowRoot : target;
      if (root && isShadowRoot(root)) finder.addShadowRoot(root);
    }
    finder.scanPendingChanges();
    marker.restoreBeforeFocus();
  });
}
