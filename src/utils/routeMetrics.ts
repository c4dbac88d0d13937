// Distance, gain and loss. The server's routes/metrics.py computes the same values on save.
import type { Coordinates, TrackPoint } from '../api/generated';
import { interpolate, spaceEvenly } from './interpolation';

export type { TrackPoint };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const PROFILE_SAMPLE_COUNT = 200;

/** gainM and lossM are null for a route without elevation. */
export interface RouteMetrics {
  distanceM: number;
  gainM: number | null;
  lossM: number | null;
}

/** Returns the haversine distance between start and end. */
export function computeDistanceM(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns each point's distance from the start, along the route. */
export function computeCumulativeDistancesM(points: Coordinates[]): number[] {
  const distancesM = [0];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(
      distancesM[index - 1] +
        computeDistanceM(points[index - 1], points[index]),
    );
  }
  return distancesM;
}

/** Returns false if every elevation is missing or 0, which devices write for "unknown". */
export function hasElevation(points: TrackPoint[]): boolean {
  return points.some(({ elevationM }) => Boolean(elevationM));
}

/** Interpolates the null values over the index. At least one value must be a number. */
export function fillMissingValues(values: (number | null)[]): number[] {
  const indexes = values.map((_, index) => index);
  return interpolate(
    indexes,
    indexes.filter(index => values[index] !== null),
    values.filter(value => value !== null),
  );
}

/** Returns the centred 3-point moving average, with the first and last values unchanged. */
function computeSmoothedElevationsM(points: TrackPoint[]): number[] {
  const elevationsM = fillMissingValues(points.map(point => point.elevationM));
  return elevationsM.map((elevationM, index) =>
    index === 0 || index === elevationsM.length - 1
      ? elevationM
      : (elevationsM[index - 1] + elevationM + elevationsM[index + 1]) / 3,
  );
}

export function computeRouteMetrics(points: TrackPoint[]): RouteMetrics {
  const distancesM = computeCumulativeDistancesM(points);
  const distanceM = distancesM[distancesM.length - 1];
  if (!hasElevation(points)) {
    return { distanceM, gainM: null, lossM: null };
  }
  const elevationsM = computeSmoothedElevationsM(points);
  let gainM = 0;
  let lossM = 0;
  for (let index = 1; index < elevationsM.length; index++) {
    const deltaM = elevationsM[index] - elevationsM[index - 1];
    gainM += Math.max(deltaM, 0);
    lossM += Math.max(-deltaM, 0);
  }
  return { distanceM, gainM, lossM };
}

/** Returns the smoothed elevations at evenly spaced distances, or null without elevation. */
export function computeProfile(points: TrackPoint[]): number[] | null {
  if (!hasElevation(points)) {
    return null;
  }
  const distancesM = computeCumulativeDistancesM(points);
  return interpolate(
    spaceEvenly(distancesM[distancesM.length - 1], PROFILE_SAMPLE_COUNT),
    distancesM,
    computeSmoothedElevationsM(points),
  );
}
