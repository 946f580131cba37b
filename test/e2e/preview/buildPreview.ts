import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { spawnExpo } from '@/dev/spawnExpo';

/** `PREVIEW_DIRECTORY` lets two runs in one checkout build at the same time. */
export const PREVIEW_DIRECTORY = path.resolve(process.env.PREVIEW_DIRECTORY ?? 'build/preview');

/** Writes a production export of `dev/` to `outputDirectory`. */
export async function buildPreview(outputDirectory = PREVIEW_DIRECTORY): Promise<void> {
  const bundler = spawnExpo('export', [
    '--platform',
    'web',
    '--output-dir',
    path.resolve(outputDirectory),
    // On 2 cores, Metro's default is one worker.
    '--max-workers',
    String(availableParallelism()),
  ]);
  const [output, [exitCode]] = await Promise.all([text(bundler.stdout), once(bundler, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${output}`);
}
