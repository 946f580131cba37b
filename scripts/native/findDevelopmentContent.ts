import { TEST_LOGIN } from '@/dev/sites/testLogin';

import type { Bundle } from './exportBundles';

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|scripts|test)\/|\.test\.tsx?$/;

/** Describes each part of `bundle` that must not ship. */
export function findDevelopmentContent({ bytecode, sourcePaths }: Bundle): string[] {
  if (!sourcePaths.includes('/index.ts')) {
    throw new Error('sourcePaths does not contain "/index.ts", so its path format has changed');
  }
  const loginFields = Object.entries(TEST_LOGIN).filter(([, value]) => bytecode.includes(value));
  return [
    ...sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)),
    ...loginFields.map(([fieldName]) => `TEST_LOGIN.${fieldName}`),
  ];
}
