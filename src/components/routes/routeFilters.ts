import type { Activity, ListOwnRoutesApiArg } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { formatSelection } from '../../utils/selection';
import {
  METRES_PER_FOOT,
  METRES_PER_MILE,
  type UnitSystem,
} from '../../utils/units';

/** The first and last selected index of a scale's stops. */
export type StopRange = readonly [number, number];

/** The values that a range filter offers. The first and last stops mean "no bound". */
export interface RangeScale {
  stops: number[];
  unit: string;
  metresPerUnit: number;
}

export interface RouteFilters {
  activities: Activity[];
  distance: StopRange;
  gain: StopRange;
}

export type RouteFilterName = keyof RouteFilters;

export const LAST_STOP_INDEX = 10;

export const RANGE_SCALES: Record<
  UnitSystem,
  Record<'distance' | 'gain', RangeScale>
> = {
  metric: {
    distance: {
      stops: [0, 3, 5, 8, 10, 15, 20, 25, 30, 45, Infinity],
      unit: 'km',
      metresPerUnit: 1000,
    },
    gain: {
      stops: [0, 25, 50, 100, 150, 200, 300, 500, 750, 1000, Infinity],
      unit: 'm',
      metresPerUnit: 1,
    },
  },
  imperial: {
    distance: {
      stops: [0, 2, 3, 5, 7, 10, 13, 16, 20, 28, Infinity],
      unit: 'mi',
      metresPerUnit: METRES_PER_MILE,
    },
    gain: {
      stops: [0, 100, 200, 300, 500, 750, 1000, 1500, 2500, 3500, Infinity],
      unit: 'ft',
      metresPerUnit: METRES_PER_FOOT,
    },
  },
};

export const NO_ROUTE_FILTERS: RouteFilters = {
  activities: [],
  distance: [0, LAST_STOP_INDEX],
  gain: [0, LAST_STOP_INDEX],
};

/** Returns "5–25 km", "Up to 25 km" or "5 km or more", and null for a range without bounds. */
export function formatRange(
  [minIndex, maxIndex]: StopRange,
  { stops, unit }: RangeScale,
): string | null {
  if (maxIndex === LAST_STOP_INDEX) {
    return minIndex === 0 ? null : `${stops[minIndex]} ${unit} or more`;
  }
  return minIndex === 0
    ? `Up to ${stops[maxIndex]} ${unit}`
    : `${stops[minIndex]}–${stops[maxIndex]} ${unit}`;
}

/** Returns each filter's value as text, or null where it is not set. */
export function formatFilters(
  filters: RouteFilters,
  unitSystem: UnitSystem,
): Record<RouteFilterName, string | null> {
  const scales = RANGE_SCALES[unitSystem];
  return {
    activities: formatSelection(ACTIVITY_OPTIONS, filters.activities) || null,
    distance: formatRange(filters.distance, scales.distance),
    gain: formatRange(filters.gain, scales.gain),
  };
}

export function countFilters({
  activities,
  distance,
  gain,
}: RouteFilters): number {
  const isBounded = ([minIndex, maxIndex]: StopRange) =>
    minIndex > 0 || maxIndex < LAST_STOP_INDEX;
  return [activities.length > 0, isBounded(distance), isBounded(gain)].filter(
    Boolean,
  ).length;
}

function getBoundsM(
  range: StopRange,
  { stops, metresPerUnit }: RangeScale,
): (number | undefined)[] {
  return range.map(index =>
    index === 0 || index === LAST_STOP_INDEX
      ? undefined
      : Math.round(stops[index] * metresPerUnit),
  );
}

export function buildFilterParams(
  filters: RouteFilters,
  unitSystem: UnitSystem,
): ListOwnRoutesApiArg {
  const scales = RANGE_SCALES[unitSystem];
  const [minDistanceM, maxDistanceM] = getBoundsM(
    filters.distance,
    scales.distance,
  );
  const [minGainM, maxGainM] = getBoundsM(filters.gain, scales.gain);
  const { activities } = filters;
  return { activities, minDistanceM, maxDistanceM, minGainM, maxGainM };
}
