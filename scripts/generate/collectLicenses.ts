import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { dependencies } from '@/package.json';

import { unwrapParagraphs } from './unwrapParagraphs';

const PACKAGES_DIRECTORY = path.join(__dirname, '../../node_modules');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice|ofl)/i;

/** These are in `dependencies`, but a release build runs none of their code. */
const BUILD_ONLY_PACKAGES = ['expo-build-properties', 'expo-dev-client', 'patch-package'];

const manifestSchema = v.object({ version: v.string(), license: v.string() });

interface PackageLicense {
  name: string;
  version: string;
  license: string;
  /** Empty if the package has no licence file. */
  text: string;
}

function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(path.join(PACKAGES_DIRECTORY, packageName, fileName), 'utf8');
}

function readLicense(name: string): PackageLicense {
  const manifest = v.parse(manifestSchema, JSON.parse(readPackageFile(name, 'package.json')));
  const text = readdirSync(path.join(PACKAGES_DIRECTORY, name))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readPackageFile(name, fileName)))
    .join('\n\n');
  return { name, ...manifest, text };
}

export function collectLicenses(): PackageLicense[] {
  return Object.keys(dependencies)
    .filter((name) => !BUILD_ONLY_PACKAGES.includes(name))
    .sort()
    .map(readLicense);
}
