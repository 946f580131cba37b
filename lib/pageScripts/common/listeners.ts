import { wrapMethod } from './wrapMethod';

// An event on the document passes the window in its capture phase.
type CapturedEventMap = WindowEventMap &
  Pick<DocumentEventMap, 'fullscreenchange' | 'readystatechange'>;

const listenerRegistrations: (() => void)[] = [];

/** Adds a capture listener, which runs before the page's listeners. */
export function addWindowListener<Type extends keyof CapturedEventMap>(
  type: Type,
  listener: (event: CapturedEventMap[Type]) => void,
): void {
  const registerListener = () => window.addEventListener(type, listener as EventListener, true);
  registerListener();
  listenerRegistrations.push(registerListener);
}

/** `document.open` erases the window's listeners and the document's children, but no observer. */
export function restoreListenersAfterDocumentOpen(): void {
  new MutationObserver(() => {
    for (const registerListener of listenerRegistrations) registerListener();
  }).observe(document, { childList: true });
}

/** Calls `listener` for each shadow root that a script attaches, closed ones included. */
export function addShadowRootListener(listener: (root: ShadowRoot) => void): void {
  wrapMethod(Element.prototype, 'attachShadow', ({ callOriginal }) => {
    const root = callOriginal() as ShadowRoot;
    listener(root);
    return root;
  });
}
