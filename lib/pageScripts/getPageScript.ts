import pageScripts from '@/data/generated/pageScripts.json';

import type { PageScriptOptions } from './installPageScript';

/**
 * Returns the script that a web view runs at document start in every frame. The other files in
 * this directory are its source: run `npm run generate` after changing one.
 */
export function getPageScript({ allowAutofill }: PageScriptOptions): string {
  const options = JSON.stringify({ allowAutofill });
  return `(() => {${pageScripts.source}pageScript.installPageScript(${options});})();`;
}
