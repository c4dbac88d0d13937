import { decode } from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import type { Coordinates } from '../api/generated';
import { interpolate, spaceEvenly } from './interpolation';
import { computeCumulativeDistancesM } from './routeMetrics';

// About 2 m of latitude.
const LINE_TOLERANCE_DEGREES = 0.00002;

/** Decodes the line of a RouteDetail or a RouteSnapshot. */
export function decodeLine(line: string): Coordinates[] {
  return decode(line).map(([lat, lng]) => ({ lat, lng }));
}

/** Drops the points that a map would not show. */
export function simplifyLine(points: Coordinates[]): Coordinates[] {
  return simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    LINE_TOLERANCE_DEGREES,
  ).map(({ x, y }) => ({ lat: y, lng: x }));
}

/** Returns the position at each of the ascending fractions (0 to 1) of the line's length. */
function findPointsAlongLine(
  points: Coordinates[],
  fractions: number[],
): Coordinates[] {
  const distancesM = computeCumulativeDistancesM(points);
  const lengthM = distancesM[distancesM.length - 1];
  const targetDistancesM = fractions.map(fraction => fraction * lengthM);
  const interpolateAxis = (axis: keyof Coordinates) =>
    interpolate(
      targetDistancesM,
      distancesM,
      points.map(point => point[axis]),
    );
  const lngs = interpolateAxis('lng');
  return interpolateAxis('lat').map((lat, index) => ({
    lat,
    lng: lngs[index],
  }));
}

export function findPointAlongLine(
  points: Coordinates[],
  fraction: number,
): Coordinates {
  return findPointsAlongLine(points, [fraction])[0];
}

/** Returns count positions evenly spaced by distance, including the start and the end. */
export function samplePointsByDistance(
  points: Coordinates[],
  count: number,
): Coordinates[] {
  return findPointsAlongLine(points, spaceEvenly(1, count));
}
