import { formatCountdown } from './formatCountdown';

it.each([
  [7, '0:07'],
  [60, '1:00'],
  [3600, '60:00'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
