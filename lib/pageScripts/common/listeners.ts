import { wrapMethod } from './wrapMethod';

/** Adds a capture listener, which runs before the page's listeners and survives `document.open`. */
export function addWindowListener<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): void {
  const addListener = () => window.addEventListener(type, listener, true);
  addListener();
  // document.open erases the window's listeners and the document's children, but no observer.
  new MutationObserver(addListener).observe(document, { childList: true });
}

/** Calls `listener` for each shadow root that a script attaches, closed ones included. */
export function addShadowRootListener(listener: (root: ShadowRoot) => void): void {
  wrapMethod(Element.prototype, 'attachShadow', ({ callOriginal }) => {
    const root = callOriginal() as ShadowRoot;
    listener(root);
    return root;
  });
}
