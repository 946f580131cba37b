// Checks the local modules as far as is possible without the Android SDK and Xcode.
import { readFileSync } from 'node:fs';

import {
  getAutolinkingName,
  listModuleNames,
  listSourcePaths,
  type PlatformName,
} from './moduleSources';
import { runCommand } from './runCommand';
import { runKotlinTests } from './runKotlinTests';
import { findSwiftErrorLines } from './swiftSyntax';

interface AutolinkingResult {
  modules: { packageName: string }[];
}

function lintKotlin(): string {
  const sourcePaths = listSourcePaths('android');
  runCommand('ktlint', ['--relative', ...sourcePaths]);
  return `${sourcePaths.length} files`;
}

function checkSwiftSyntax(): string {
  const sourcePaths = listSourcePaths('ios');
  const errorLocations = sourcePaths.flatMap((sourcePath) =>
    findSwiftErrorLines(readFileSync(sourcePath, 'utf8')).map((line) => `${sourcePath}:${line}`),
  );
  if (errorLocations.length > 0) throw new Error(errorLocations.join('\n'));
  return `${sourcePaths.length} files`;
}

function checkAutolinking(platform: PlatformName): string {
  const options = ['--json', '--platform', getAutolinkingName(platform)];
  const output = runCommand('npx', ['expo-modules-autolinking', 'resolve', ...options]);
  const { modules } = JSON.parse(output) as AutolinkingResult;
  const moduleNames = listModuleNames(platform);
  const missingNames = moduleNames.filter(
    (moduleName) => !modules.some(({ packageName }) => packageName === moduleName),
  );
  if (missingNames.length > 0) throw new Error(`Not linked: ${missingNames.join(', ')}`);
  return `${moduleNames.length} local modules`;
}

/** Each check returns a summary of what it covered, or throws. */
const CHECKS = {
  'Kotlin style': lintKotlin,
  'Kotlin tests': runKotlinTests,
  'Swift syntax': checkSwiftSyntax,
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`${name}: passed (${runCheck()})`);
  } catch (error) {
    console.error(`${name}: failed\n${String(error)}`);
    process.exitCode = 1;
  }
}
