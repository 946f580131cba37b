import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { WebViewProps } from '@/lib/browser/webView';

import type { ViewCommand } from '../engineProtocol';
import { usePhoneState } from '../phone/previewPhone';
import { createInputHandlers } from './createInputHandlers';
import { engine, viewListeners } from './engine';

function sendCommand(viewId: string, command: ViewCommand) {
  void engine.runViewCommand(viewId, command);
}

function sendSize(viewId: string, { offsetWidth: width, offsetHeight: height }: HTMLElement) {
  if (width > 0 && height > 0) sendCommand(viewId, { type: 'setSize', size: { width, height } });
}

/** Draws the screencast of a page in the engine's Chromium, and forwards input to it. */
export function WebView({ ref, isVisible, onEvent, onNavigationRequest, ...props }: WebViewProps) {
  const [{ viewId, sessionId, initialUrl, pageScript }] = useState(() => ({
    ...props,
    viewId: crypto.randomUUID(),
  }));
  const [jpegBase64, setJpegBase64] = useState<string>();
  const elementRef = useRef<HTMLDivElement>(null);
  const { isInBackground } = usePhoneState();
  const handleEvent = useEffectEvent(onEvent);
  const handleNavigationRequest = useEffectEvent(onNavigationRequest);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    viewListeners.set(viewId, {
      onEvent: (event) => handleEvent(event),
      onNavigationRequest: (request) => handleNavigationRequest(request),
      onFrame: setJpegBase64,
    });
    void engine.createView(viewId, { sessionId, pageScript });
    sendSize(viewId, element);
    sendCommand(viewId, { type: 'loadUrl', url: initialUrl });
    const resizeObserver = new ResizeObserver(() => sendSize(viewId, element));
    resizeObserver.observe(element);
    return () => {
      resizeObserver.disconnect();
      viewListeners.delete(viewId);
      sendCommand(viewId, { type: 'close' });
    };
  }, [viewId, sessionId, initialUrl, pageScript]);

  useEffect(() => {
    if (!isVisible) elementRef.current?.blur();
    sendCommand(viewId, { type: 'setVisible', isVisible: isVisible && !isInBackground });
  }, [viewId, isVisible, isInBackground]);

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: (url) => sendCommand(viewId, { type: 'loadUrl', url }),
      goBack: () => sendCommand(viewId, { type: 'goBack' }),
      goForward: () => sendCommand(viewId, { type: 'goForward' }),
      reload: () => sendCommand(viewId, { type: 'reload' }),
      stopLoading: () => sendCommand(viewId, { type: 'stopLoading' }),
      evaluateScript: (source) => sendCommand(viewId, { type: 'evaluateScript', source }),
      respondToDialog: (dialogId, response) =>
        sendCommand(viewId, { type: 'respondToDialog', dialogId, response }),
    }),
    [viewId],
  );

  return (
    <div
      ref={elementRef}
      className="web-view"
      data-view-id={viewId}
      role="document"
      aria-label="Web page"
      aria-hidden={!isVisible}
      tabIndex={isVisible ? 0 : -1}
      {...createInputHandlers((input) => sendCommand(viewId, { type: 'sendInput', input }))}
    >
      {jpegBase64 && <img alt="" src={`data:image/jpeg;base64,${jpegBase64}`} />}
    </div>
  );
}
