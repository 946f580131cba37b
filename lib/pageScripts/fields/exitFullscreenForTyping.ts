import { addWindowListener } from '../common/listeners';

function getFocusedElement(root: DocumentOrShadowRoot): Element | null {
  const { activeElement } = root;
  return activeElement?.shadowRoot ? getFocusedElement(activeElement.shadowRoot) : activeElement;
}

/**
 * Android shows a full-screen element in a view of Chromium's own, which does not ask the keyboard
 * to stop learning. Full screen therefore ends while a text field has the focus.
 */
export function exitFullscreenForTyping(): void {
  for (const type of ['focusin', 'fullscreenchange'] as const) {
    addWindowListener(type, () => {
      if (document.fullscreenElement && getFocusedElement(document)?.matches(':read-write')) {
        void document.exitFullscreen();
      }
    });
  }
}
