import { formatCountdown } from './formatCountdown';

it.each([
  ['en', 7, '0:07'],
  ['en', 60, '1:00'],
  ['en', 3600, '60:00'],
  ['fa', 27, '۰:۲۷'],
])('in %s, formats %i seconds as %s', (languageTag, totalSeconds, expectedText) => {
  expect(formatCountdown(languageTag, totalSeconds)).toBe(expectedText);
});
