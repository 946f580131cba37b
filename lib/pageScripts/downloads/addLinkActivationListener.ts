import { addShadowRootListener, addWindowListener } from '../common/listeners';
import { wrapMethod } from '../common/wrapMethod';

type Link = HTMLAnchorElement | HTMLAreaElement;

function isLink(target: EventTarget): target is Link {
  const { localName, href } = target as Partial<Link>;
  // The href of an SVG link is an object.
  return (localName === 'a' || localName === 'area') && typeof href === 'string';
}

/** Calls `callback` after the page's last listener for `event`, before the default action. */
function runAfterListeners(event: Event, callback: () => void): void {
  const path = event.composedPath();
  const lastTarget = path[event.bubbles ? path.length - 1 : 0];
  const controller = new AbortController();
  for (const target of path) {
    for (const capture of [true, false]) {
      const handleEvent = (currentEvent: Event) => {
        const isLastListener = event.cancelBubble || (target === lastTarget && !capture);
        if (currentEvent === event && isLastListener) callback();
      };
      target.addEventListener(event.type, handleEvent, { capture, signal: controller.signal });
    }
  }
  setTimeout(() => controller.abort());

  // This call skips the listeners above. During a user's click, a microtask still runs in time.
  wrapMethod(event, 'stopImmediatePropagation', ({ callOriginal }) => {
    queueMicrotask(() => {
      if (event.eventPhase !== Event.NONE) callback();
    });
    return callOriginal();
  });
}

/** Calls `listener` for each click that will follow a link unless `listener` cancels it. */
export function addLinkActivationListener(listener: (link: Link, event: Event) => void): void {
  function handleClick(event: Event): void {
    const link = event.composedPath().find(isLink);
    // Only a MouseEvent follows a link.
    if (!link || !('button' in event)) return;
    runAfterListeners(event, () => {
      if (event.cancelable && !event.defaultPrevented) listener(link, event);
    });
  }

  // The window sees no link that is detached or in a closed shadow root.
  function listenToRoot(root: Node): void {
    if (root !== document) root.addEventListener('click', handleClick, true);
  }

  addWindowListener('click', handleClick);
  addShadowRootListener(listenToRoot);
  wrapMethod(HTMLElement.prototype, 'click', ({ receiver, callOriginal }) => {
    listenToRoot(receiver.getRootNode());
    return callOriginal();
  });
  wrapMethod(HTMLAnchorElement.prototype, 'dispatchEvent', ({ receiver, args, callOriginal }) => {
    const [event] = args;
    if (event.type === 'click') {
      listenToRoot(receiver.getRootNode());
      // `new MouseEvent('click')`, which FileSaver.js dispatches, is not cancelable.
      if (!event.cancelable) event.initEvent('click', event.bubbles, true);
    }
    return callOriginal();
  });
}
