import { FakeClock } from '@/test/fakes/FakeClock';

import { createProgressCounter, PROGRESS_INTERVAL_MS } from './createProgressCounter';

it('reports the total at most once an interval', () => {
  const clock = new FakeClock();
  const reportedTotals: number[] = [];
  const countBytes = createProgressCounter(clock, (totalBytes) => reportedTotals.push(totalBytes));

  for (let callCount = 0; callCount < 5; callCount += 1) {
    countBytes(10);
    clock.advanceTime(PROGRESS_INTERVAL_MS / 2);
  }

  expect(reportedTotals).toEqual([10, 30, 50]);
});
