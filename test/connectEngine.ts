import type { WebViewEvent } from '@/lib/browser/webView';
import type { Engine, LoadHandlers } from '@/native/webView/engine';
import { LoadReporter } from '@/native/webView/LoadReporter';

/** Records what `engine` reports for a sequence of library callbacks and extension events. */
export function connectEngine(engine: Engine) {
  const events: WebViewEvent[] = [];
  const handlers = engine.createLoadHandlers(new LoadReporter((event) => events.push(event)));

  return {
    events,
    emitExtensionEvent: handlers.handleExtensionEvent,
    emitLibraryEvent(name: keyof LoadHandlers['libraryCallbacks'], nativeEvent: object) {
      const callback = handlers.libraryCallbacks[name] as ((event: object) => void) | undefined;
      callback?.({ nativeEvent });
    },
    getLoadEvents: () =>
      events.filter(({ type }) => type !== 'progressChanged' && type !== 'pageInfoChanged'),
    getPageInfo: () => events.findLast(({ type }) => type === 'pageInfoChanged'),
  };
}
