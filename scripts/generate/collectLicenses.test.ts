import licenses from '@/data/generated/licenses.json';

import { collectLicenses } from './collectLicenses';

it('matches the committed licenses.json (update it with `npm run generate`)', () => {
  expect(licenses).toEqual(collectLicenses());
});

it("includes the typeface's own licence", () => {
  const typeface = collectLicenses().find(({ name }) => name === '@expo-google-fonts/geologica');

  expect(typeface?.text).toContain('SIL OPEN FONT LICENSE');
});

it('leaves out build tools', () => {
  expect(collectLicenses().map(({ name }) => name)).not.toContain('patch-package');
});
