import { bundleScript } from './bundleScript';

/** Hermes keeps no function source, so the page script ships as a string. */
export function bundlePageScripts(): { source: string } {
  return { source: bundleScript('lib/pageScripts/installPageScript.ts', 'pageScript') };
}
