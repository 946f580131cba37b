import { TEST_LOGIN } from '@/dev/sites/testLogin';

import { findDevelopmentContent } from './findDevelopmentContent';

function inspectBundle(sourcePaths: string[], bytecodeText = '') {
  return findDevelopmentContent({
    platform: 'ios',
    bytecode: Buffer.from(bytecodeText),
    sourcePaths,
  });
}

it("accepts shipped code and a library's own dev directory", () => {
  expect(inspectBundle(['/index.ts', '/lib/store.ts', '/node_modules/a/dev/b.js'])).toEqual([]);
});

it.each(['/dev/index.tsx', '/test/fakes/FakeClock.ts', '/lib/store.test.ts'])(
  'reports %s',
  (sourcePath) => {
    expect(inspectBundle(['/index.ts', sourcePath])).toEqual([sourcePath]);
  },
);

it.each(Object.entries(TEST_LOGIN))('reports the test %s', (fieldName, value) => {
  expect(inspectBundle(['/index.ts'], `a${value}b`)).toEqual([`TEST_LOGIN.${fieldName}`]);
});

it('refuses paths in another format, in which it would find nothing', () => {
  expect(() => inspectBundle(['index.ts', 'dev/index.tsx'])).toThrow('path format');
});
