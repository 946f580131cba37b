import { clock } from './clock';

jest.mock('@/modules/web-session', () => ({ getMonotonicMs: () => 1234 }));

beforeEach(() => void jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => void jest.useRealTimers());

it('reads the epoch time from the system clock', () => {
  expect(clock.getEpochMs()).toBe(1_800_000_000_000);
});

it('reads the monotonic time from native code', () => {
  expect(clock.getMonotonicMs()).toBe(1234);
});
