/** Returns count evenly spaced numbers from 0 to end. count is at least 2. */
export function spaceEvenly(end: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => (end * index) / (count - 1),
  );
}

/**
 * Returns the value at each of positions, linear between knownPositions and constant beyond them.
 * positions and knownPositions are ascending.
 */
export function interpolate(
  positions: number[],
  knownPositions: number[],
  knownValues: number[],
): number[] {
  const lastIndex = knownPositions.length - 1;
  let index = 0;
  return positions.map(position => {
    while (index < lastIndex && knownPositions[index + 1] <= position) {
      index++;
    }
    if (index === lastIndex || position <= knownPositions[index]) {
      return knownValues[index];
    }
    const fraction =
      (position - knownPositions[index]) /
      (knownPositions[index + 1] - knownPositions[index]);
    return (
      knownValues[index] +
      fraction * (knownValues[index + 1] - knownValues[index])
    );
  });
}
