import { createI18n } from './createI18n';
import { formatFileSize } from './formatFileSize';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [2000, '2 kB'],
  [412_345, '412 kB'],
  [999_999, '1 MB'],
  [19_640_000, '19.6 MB'],
  [1_234_000_000, '1.2 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(createI18n('en').t, sizeBytes)).toBe(expectedText);
});

it('uses the decimal separator and the unit of the language', () => {
  expect(formatFileSize(createI18n('fr').t, 1_200_000)).toMatch(/^1,2\sMo$/);
});
