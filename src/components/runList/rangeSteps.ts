import type { UnitFormat, UnitSystem } from '../../utils/units';

function buildSequence(first: number, last: number, step: number): number[] {
  return Array.from(
    { length: (last - first) / step + 1 },
    (_, index) => first + index * step,
  );
}

/** Seconds per kilometre or mile. */
const PACE_STEPS: Record<UnitSystem, number[]> = {
  metric: [...buildSequence(195, 480, 15), 510, 540, 600, 720, 900],
  imperial: [...buildSequence(300, 780, 30), 840, 900, 960, 1200, 1440],
};

/** Kilometres or miles. */
const LENGTH_STEPS: Record<UnitSystem, number[]> = {
  metric: [...buildSequence(0, 12, 1), 14, 16, 18, 20, 25, 30, 40, 50, 100],
  imperial: [...buildSequence(0, 10, 1), 12, 14, 16, 18, 20, 25, 30, 60],
};

/** Returns the pace slider's stops in seconds per kilometre, round in the user's units. */
export function buildPaceSteps(units: UnitFormat): number[] {
  return PACE_STEPS[units.unitSystem].map(paceSec =>
    Math.round((paceSec * 1000) / units.metresPerLengthUnit),
  );
}

/** Returns the length slider's stops in metres, round in the user's units. */
export function buildLengthSteps(units: UnitFormat): number[] {
  return LENGTH_STEPS[units.unitSystem].map(length =>
    Math.round(length * units.metresPerLengthUnit),
  );
}
