import { buildSync } from 'esbuild';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns a script for a web page. It declares `globalName`, which holds the entry's exports. */
export function bundleScript(entryPath: string, globalName?: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.resolve(ROOT_DIRECTORY, entryPath)],
    bundle: true,
    format: 'iife',
    globalName,
    jsx: 'automatic',
    minify: true,
    target: ['chrome91', 'ios18.4'],
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}
