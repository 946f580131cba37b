import type { PageMessage } from '@/lib/vault/pageFiles/protocol';

import { addFrameMessageListener, isMainFrame, postToMainFrame } from './frameMessages';

const BRIDGE_RETRY_INTERVAL_MS = 100;

interface Bridge {
  postMessage(data: string): void;
}

interface BridgeWindow extends Window {
  ReactNativeWebView?: Partial<Bridge>;
  /** iOS defines `window.ReactNativeWebView` in the main frame alone, but this in every frame. */
  webkit?: { messageHandlers?: { ReactNativeWebView?: Bridge } };
}

function findBridge({ ReactNativeWebView, webkit }: BridgeWindow): Partial<Bridge> | undefined {
  return webkit?.messageHandlers?.ReactNativeWebView ?? ReactNativeWebView;
}

function postData(data: string): void {
  const bridge = findBridge(window);
  // A frame prefers its own bridge, which keeps its file from the origin that embeds it.
  if (bridge?.postMessage) bridge.postMessage(data);
  else if (!isMainFrame) postToMainFrame('pageScript.relayMessage', data);
  // The web view can define the bridge after the page's first scripts have run.
  else setTimeout(() => postData(data), BRIDGE_RETRY_INTERVAL_MS);
}

export function postToApp(message: PageMessage): void {
  postData(JSON.stringify(message));
}

/** Runs in the main frame, for frames that have no bridge. */
export function relayFrameMessages(): void {
  addFrameMessageListener('pageScript.relayMessage', postData);
}
