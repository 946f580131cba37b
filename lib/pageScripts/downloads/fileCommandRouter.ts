import { COMMAND_HANDLER_KEY, type FileCommand } from '@/lib/vault/pageFiles/protocol';

import { postToApp } from './appBridge';
import { addFrameMessageListener, isMainFrame, postToMainFrame } from './frameMessages';

/** `registered` comes first, and means that the app's commands now reach the port. */
export type FilePortMessage = FileCommand | { type: 'registered' };

const portsByFileId = new Map<string, MessagePort>();

function routeCommand(command: FileCommand): void {
  const { type, fileId } = command;
  const port = portsByFileId.get(fileId);
  port?.postMessage(command);
  if (type === 'release') portsByFileId.delete(fileId);
  else if (!port) postToApp({ type: 'unavailable', fileId });
}

/** Asks the main frame to send the app's commands for `fileId` to `port`. */
export function registerFile(fileId: string, port: MessagePort): void {
  if (!isMainFrame) {
    postToMainFrame('pageScript.registerFile', fileId, [port]);
    return;
  }
  portsByFileId.set(fileId, port);
  port.postMessage({ type: 'registered' } satisfies FilePortMessage);
}

/** Runs in the main frame, the only one in which the app can evaluate a script. */
export function routeFileCommands(): void {
  Reflect.set(window, Symbol.for(COMMAND_HANDLER_KEY), routeCommand);
  addFrameMessageListener('pageScript.registerFile', (fileId, [port]) => {
    if (port) registerFile(fileId, port);
  });
}
