import { denyPermissions } from './permissions/denyPermissions';

export interface PageScriptOptions {
  allowAutofill: boolean;
}

export function installPageScript(): void {
  denyPermissions();
}
