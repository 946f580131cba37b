import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLATFORM_NAMES, type PlatformName } from './moduleSources';
import { PROJECT_DIRECTORY, runCommand } from './runCommand';

export interface Bundle {
  platform: PlatformName;
  bytecode: Buffer;
  /** From the source map: relative to the project, with a leading slash. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string }>;
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

/** Compiles the release bundle of each platform to Hermes bytecode. */
export function exportBundles(): Bundle[] {
  runCommand('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const metadata = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
  return PLATFORM_NAMES.map((platform) => {
    const { bundle } = metadata.fileMetadata[platform];
    const sourceMap = JSON.parse(readOutputFile(`${bundle}.map`).toString()) as {
      sources: string[];
    };
    return { platform, bytecode: readOutputFile(bundle), sourcePaths: sourceMap.sources };
  });
}
