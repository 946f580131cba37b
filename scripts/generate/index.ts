import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundlePageScripts } from './bundlePageScripts';
import { collectLicenses } from './collectLicenses';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../data/generated');

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

writeJson('pageScripts.json', bundlePageScripts());
writeJson('licenses.json', collectLicenses());
