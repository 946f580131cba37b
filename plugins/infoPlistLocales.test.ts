import { escapeStringsValue } from './infoPlistLocales';

it.each([
  ["L'app utilise Face ID.", "L'app utilise Face ID."],
  ['Unlock "Blanko"', 'Unlock \\"Blanko\\"'],
  ['a\\b', 'a\\\\b'],
])('escapes %s as %s', (value, expectedValue) => {
  expect(escapeStringsValue(value)).toBe(expectedValue);
});
