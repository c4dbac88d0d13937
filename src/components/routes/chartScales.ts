// Keeps a flat route from being drawn as steep hills.
const MIN_ELEVATION_SPAN_M = 30;
const MAX_TICK_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

export interface ElevationRange {
  minM: number;
  maxM: number;
}

export function computeElevationRange(profile: number[]): ElevationRange {
  const minM = Math.min(...profile);
  return { minM, maxM: Math.max(...profile, minM + MIN_ELEVATION_SPAN_M) };
}

/** Returns elevationM's position in range: 0 at the bottom, 1 at the top. */
export function getRangeFraction(
  elevationM: number,
  { minM, maxM }: ElevationRange,
): number {
  return (elevationM - minM) / (maxM - minM);
}

/** Returns 0 and the multiples of a round step up to length, for the distance axis. */
export function computeTicks(length: number): number[] {
  if (length <= 0) {
    return [0];
  }
  const minStep = length / MAX_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).filter(
      candidate => candidate >= minStep,
    ),
  );
  return Array.from({ length: Math.floor(length / step) + 1 }, (_, index) =>
    Number((index * step).toPrecision(3)),
  );
}
