import { buildSync } from 'esbuild';
import path from 'node:path';

/**
 * Hermes keeps no function source, so the page script ships as a string. `source` declares the
 * variable `pageScript`, which holds the exports of the entry point.
 */
export function bundlePageScripts(): { source: string } {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, '../../lib/pageScripts/installPageScript.ts')],
    bundle: true,
    format: 'iife',
    globalName: 'pageScript',
    minify: true,
    target: ['chrome90', 'ios18.4'],
    write: false,
  });
  return { source: outputFiles.map((file) => file.text).join('') };
}
