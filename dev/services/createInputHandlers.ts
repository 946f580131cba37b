import type { DOMAttributes, MouseEvent } from 'react';

import type { InputCommand } from '../engineProtocol';

const NAMED_KEY_PATTERN = /^(Arrow\w+|Backspace|Delete|End|Enter|Escape|Home|Page(Up|Down)|Tab)$/;
const EDITING_SHORTCUT_PATTERN = /^[acxyz]$/i;

function getPosition({ nativeEvent }: MouseEvent) {
  return { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
}

/** Returns the DOM handlers that forward mouse, wheel, key and paste input to a page. */
export function createInputHandlers(
  sendInput: (input: InputCommand) => void,
): DOMAttributes<HTMLElement> {
  function sendMouseInput(
    type: 'mousePressed' | 'mouseReleased' | 'mouseMoved',
    event: MouseEvent,
  ) {
    const button = type === 'mouseMoved' && event.buttons === 0 ? 'none' : 'left';
    sendInput({ type, ...getPosition(event), button, clickCount: event.detail });
  }

  return {
    onMouseDown: (event) => sendMouseInput('mousePressed', event),
    onMouseUp: (event) => sendMouseInput('mouseReleased', event),
    onMouseMove: (event) => sendMouseInput('mouseMoved', event),
    onWheel: (event) =>
      sendInput({
        type: 'mouseWheel',
        ...getPosition(event),
        deltaX: event.deltaX,
        deltaY: event.deltaY,
      }),
    onPaste: (event) => sendInput({ type: 'pasteText', text: event.clipboardData.getData('text') }),
    onKeyDown(event) {
      const { key } = event;
      const isShortcut = (event.ctrlKey || event.metaKey) && !event.altKey;
      if (NAMED_KEY_PATTERN.test(key) || (isShortcut && EDITING_SHORTCUT_PATTERN.test(key))) {
        const modifiers = `${isShortcut ? 'ControlOrMeta+' : ''}${event.shiftKey ? 'Shift+' : ''}`;
        sendInput({ type: 'pressKey', key: modifiers + key });
        event.preventDefault();
      } else if (key.length === 1 && !isShortcut) {
        sendInput({ type: 'typeText', text: key });
        event.preventDefault();
      }
    },
  };
}
