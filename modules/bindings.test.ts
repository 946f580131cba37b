import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listDeclaredMembers, listUsedMembers } from '@/scripts/native/moduleInterface';
import {
  getAutolinkingName,
  listModuleNames,
  listSourcePaths,
  MODULE_DIRECTORY,
  PLATFORM_NAMES,
} from '@/scripts/native/moduleSources';

type ModuleConfig = Record<'android' | 'apple', Record<string, string[]>>;

function readModuleFile(moduleName: string, fileName: string): string {
  return readFileSync(path.join(MODULE_DIRECTORY, moduleName, fileName), 'utf8');
}

describe.each(PLATFORM_NAMES)('on %s', (platform) => {
  const moduleNames = listModuleNames(platform);

  it('every module whose binding is not optional has native code', () => {
    const requiredNames = PLATFORM_NAMES.flatMap(listModuleNames).filter(
      (moduleName) =>
        !readModuleFile(moduleName, 'index.ts').includes('requireOptionalNativeModule'),
    );

    expect(moduleNames).toEqual(expect.arrayContaining(requiredNames));
  });

  it.each(moduleNames)('%s declares what its TypeScript binding uses', (moduleName) => {
    const expectedMembers = listUsedMembers(moduleName, platform);

    expect(listDeclaredMembers(moduleName, platform)).toEqual(expectedMembers);
  });

  it.each(moduleNames)('%s has a file for each class that it registers', (moduleName) => {
    const config = JSON.parse(
      readModuleFile(moduleName, 'expo-module.config.json'),
    ) as ModuleConfig;
    const expectedPaths = Object.values(config[getAutolinkingName(platform)])
      .flat()
      .map((className) => expect.stringContaining(`${path.join('/', ...className.split('.'))}.`));

    expect(listSourcePaths(platform, [moduleName])).toEqual(expect.arrayContaining(expectedPaths));
  });
});
