import { getBackoffDelayMs } from '../../src/utils/backoff';

it.each([
  [0, 1000],
  [3, 8000],
  [50, 30_000],
])('after %d failures waits between half and all of %d ms', (count, maxMs) => {
  const delayMs = getBackoffDelayMs(count);

  expect(delayMs).toBeGreaterThanOrEqual(maxMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
