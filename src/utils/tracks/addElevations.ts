import type { Coordinates } from '../../api/generated';
import { interpolate, spaceEvenly } from '../interpolation';
import { samplePointsByDistance } from '../routeLine';
import {
  computeCumulativeDistancesM,
  fillMissingValues,
  type TrackPoint,
} from '../routeMetrics';

const SAMPLE_COUNT = 256;

/**
 * Looks up the elevation of SAMPLE_COUNT positions evenly spaced by distance, and interpolates each
 * point's elevation from them. Where the server has no data at all, every elevation is null.
 */
export async function addElevations(
  points: Coordinates[],
  lookUpElevations: (samples: Coordinates[]) => Promise<(number | null)[]>,
): Promise<TrackPoint[]> {
  const sampleElevationsM = await lookUpElevations(
    samplePointsByDistance(points, SAMPLE_COUNT),
  );
  if (sampleElevationsM.every(elevationM => elevationM === null)) {
    return points.map(point => ({ ...point, elevationM: null }));
  }
  const distancesM = computeCumulativeDistancesM(points);
  const elevationsM = interpolate(
    distancesM,
    spaceEvenly(distancesM[distancesM.length - 1], SAMPLE_COUNT),
    fillMissingValues(sampleElevationsM),
  );
  return points.map((point, index) => ({
    ...point,
    elevationM: elevationsM[index],
  }));
}
