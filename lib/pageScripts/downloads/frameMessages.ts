import { addWindowListener } from '../common/listeners';

type FrameMessageType = 'pageScript.relayMessage' | 'pageScript.registerFile';

export const isMainFrame = window === window.top;

/** The main frame's own scripts can read `text`, whatever their origin. */
export function postToMainFrame(
  type: FrameMessageType,
  text: string,
  ports: MessagePort[] = [],
): void {
  window.top?.postMessage({ type, text }, '*', ports);
}

/** Receives `postToMainFrame` calls, and keeps them from the page's message listeners. */
export function addFrameMessageListener(
  type: FrameMessageType,
  listener: (text: string, ports: readonly MessagePort[]) => void,
): void {
  addWindowListener('message', (event) => {
    if (event.data?.type !== type || typeof event.data.text !== 'string') return;
    event.stopImmediatePropagation();
    listener(event.data.text, event.ports);
  });
}
