import { getLockoutDurationMs } from './getLockoutDurationMs';

it.each([
  [0, 0],
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [11, 1_920_000],
  [12, 3_600_000],
  [5000, 3_600_000],
])('after %i failed attempts is %i ms', (failedAttempts, expectedMs) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expectedMs);
});
