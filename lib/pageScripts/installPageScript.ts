import { restoreListenersAfterDocumentOpen } from './common/listeners';
import { disableTouchCallout } from './disableTouchCallout';
import { interceptDownloads } from './downloads/interceptDownloads';
import { exitFullscreenForTyping } from './fields/exitFullscreenForTyping';
import { protectFields } from './fields/protectFields';
import { denyPermissions } from './permissions/denyPermissions';

const INSTALLED_KEY = Symbol.for('pageScript.isInstalled');

export interface PageScriptOptions {
  allowAutofill: boolean;
}

/** The entry point of the bundle. It runs in a page, never in the app. */
export function installPageScript({ allowAutofill }: PageScriptOptions): void {
  // An engine can inject again when document.write replaces the root element.
  if (INSTALLED_KEY in document) return;
  Object.defineProperty(document, INSTALLED_KEY, { value: true });

  protectFields({ allowAutofill });
  exitFullscreenForTyping();
  denyPermissions();
  interceptDownloads();
  disableTouchCallout();
  restoreListenersAfterDocumentOpen();
}
