import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './runCommand';

export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

const PLATFORMS = {
  android: { autolinkingName: 'android', directory: 'android/src', extension: '.kt' },
  ios: { autolinkingName: 'apple', directory: 'ios', extension: '.swift' },
} as const;

export type PlatformName = keyof typeof PLATFORMS;

export const PLATFORM_NAMES: PlatformName[] = ['android', 'ios'];

export function getAutolinkingName(platform: PlatformName): 'android' | 'apple' {
  return PLATFORMS[platform].autolinkingName;
}

function getSourceDirectory(moduleName: string, platform: PlatformName): string {
  return path.join(MODULE_DIRECTORY, moduleName, PLATFORMS[platform].directory);
}

/** Returns the local modules that have code for `platform`. */
export function listModuleNames(platform: PlatformName): string[] {
  return readdirSync(MODULE_DIRECTORY).filter((name) =>
    existsSync(getSourceDirectory(name, platform)),
  );
}

/** Returns the absolute paths of the modules' Kotlin or Swift files. */
export function listSourcePaths(
  platform: PlatformName,
  moduleNames = listModuleNames(platform),
): string[] {
  return moduleNames.flatMap((moduleName) => {
    const sourceDirectory = getSourceDirectory(moduleName, platform);
    return readdirSync(sourceDirectory, { encoding: 'utf8', recursive: true })
      .filter((relativePath) => relativePath.endsWith(PLATFORMS[platform].extension))
      .map((relativePath) => path.join(sourceDirectory, relativePath));
  });
}
