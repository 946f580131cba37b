import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { spawnExpo } from '@/dev/spawnExpo';

export const PREVIEW_DIRECTORY = path.resolve('build/preview');

/** Writes a production export of `dev/` to `PREVIEW_DIRECTORY`. */
export async function buildPreview(): Promise<void> {
  const bundler = spawnExpo('export', [
    '--platform',
    'web',
    '--output-dir',
    PREVIEW_DIRECTORY,
    // On 2 cores, Metro's default is one worker.
    '--max-workers',
    String(availableParallelism()),
  ]);
  const [output, [exitCode]] = await Promise.all([text(bundler.stdout), once(bundler, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${output}`);
}
