import { fromByteArray } from 'base64-js';
import { createBirpc } from 'birpc';

import type { WebViewProps } from '@/lib/browser/webView';

import {
  type EngineFunctions,
  type PreviewFunctions,
  RPC_OPTIONS,
  type UploadedFile,
} from '../engineProtocol';
import { copyPageText } from './clipboard';

/** The bundler's page is told where the engine is. An export is served by the engine's server. */
export const ENGINE_URL = process.env.EXPO_PUBLIC_ENGINE_URL ?? location.origin;

interface ViewListener extends Pick<WebViewProps, 'onEvent' | 'onNavigationRequest'> {
  onFrame(jpegBase64: string): void;
}

export const viewListeners = new Map<string, ViewListener>();

async function chooseFiles(isMultiple: boolean): Promise<UploadedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = isMultiple;
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      mimeType: file.type,
      base64: fromByteArray(new Uint8Array(await file.arrayBuffer())),
    })),
  );
}

const socket = new WebSocket(ENGINE_URL.replace('http', 'ws'));
const openEvent = new Promise((resolve) => socket.addEventListener('open', resolve));

export const engine = createBirpc<EngineFunctions, PreviewFunctions>(
  {
    requestNavigation: (viewId, request) =>
      viewListeners.get(viewId)?.onNavigationRequest(request) ?? false,
    emitViewEvent: (viewId, event) => viewListeners.get(viewId)?.onEvent(event),
    drawFrame: (viewId, jpegBase64) => viewListeners.get(viewId)?.onFrame(jpegBase64),
    copyText: copyPageText,
    chooseFiles,
  },
  {
    ...RPC_OPTIONS,
    post: (message) => openEvent.then(() => socket.send(message)),
    on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
  },
);

socket.addEventListener('close', () => engine.$close());
