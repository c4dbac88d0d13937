import type { Coordinates } from '../api/generated';
import type { MapBounds } from '../services/map';

const METRES_PER_DEGREE = 111_195;
const FIT_MARGIN_RATIO = 0.12;
const MIN_FIT_MARGIN_DEGREES = 0.0005;

export function computeBoundsAround(
  { lat, lng }: Coordinates,
  radiusM: number,
): MapBounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    south: lat - latRadius,
    west: lng - lngRadius,
    north: lat + latRadius,
    east: lng + lngRadius,
  };
}

/** Returns the bounds of at least one point, with a margin. */
export function computeBoundsOfPoints(points: Coordinates[]): MapBounds {
  const [south, north] = computeRangeWithMargin(points.map(point => point.lat));
  const [west, east] = computeRangeWithMargin(points.map(point => point.lng));
  return { south, west, north, east };
}

function computeRangeWithMargin(values: number[]): [number, number] {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  const margin = Math.max(
    (maximum - minimum) * FIT_MARGIN_RATIO,
    MIN_FIT_MARGIN_DEGREES,
  );
  return [minimum - margin, maximum + margin];
}
