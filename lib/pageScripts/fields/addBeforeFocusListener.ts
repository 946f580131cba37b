import { addWindowListener } from '../common/listeners';
import { wrapMethod } from '../common/wrapMethod';

/**
 * Calls `listener` whenever the focus may be about to move, with the nodes that it may move into.
 * WebKit reads a field's attributes before the focus event, and a script can append and focus a
 * field before any MutationObserver runs.
 */
export function addBeforeFocusListener(listener: (targets: EventTarget[]) => void): void {
  function wrapFocusMethods<Owner extends Element>(prototype: Owner, names: (keyof Owner)[]): void {
    for (const name of names) {
      wrapMethod(prototype, name, ({ receiver, callOriginal }) => {
        listener([receiver, receiver.getRootNode()]);
        return callOriginal();
      });
    }
  }

  wrapFocusMethods(HTMLElement.prototype, ['focus', 'showPopover', 'togglePopover']);
  wrapFocusMethods(HTMLInputElement.prototype, ['select', 'reportValidity']);
  wrapFocusMethods(HTMLTextAreaElement.prototype, ['select', 'reportValidity']);
  wrapFocusMethods(HTMLFormElement.prototype, ['requestSubmit', 'reportValidity']);
  wrapFocusMethods(HTMLDialogElement.prototype, ['show', 'showModal']);

  // A label moves the focus after its click event. The focus event is the fallback for the rest.
  for (const type of ['pointerdown', 'keydown', 'click', 'focus'] as const) {
    addWindowListener(type, (event) => listener(event.composedPath()));
  }
  // The keyboard's Next button sends no key event.
  addWindowListener('focusout', ({ relatedTarget }) =>
    listener(relatedTarget ? [relatedTarget] : []),
  );
}
