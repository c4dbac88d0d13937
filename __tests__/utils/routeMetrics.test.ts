import vectors from '../../server/tests/routes/metric_vectors.json';
import {
  samplePointsByDistance,
  simplifyLine,
} from '../../src/utils/routeLine';
import {
  computeProfile,
  computeRouteMetrics,
} from '../../src/utils/routeMetrics';

function buildPoints(rows) {
  return rows.map(([lat, lng, elevationM]) => ({ lat, lng, elevationM }));
}

function matchLength(lengthM) {
  return lengthM === null ? null : expect.closeTo(lengthM, 1);
}

describe('computeRouteMetrics', () => {
  it.each(vectors)('$name', ({ points, expected }) => {
    expect(computeRouteMetrics(buildPoints(points))).toEqual({
      distanceM: matchLength(expected.distanceM),
      gainM: matchLength(expected.gainM),
      lossM: matchLength(expected.lossM),
    });
  });

  it('returns a distance of 0 for no points', () => {
    expect(computeRouteMetrics([]).distanceM).toBe(0);
  });
});

it('spaces the profile by distance, not by index', () => {
  const points = buildPoints([
    [0, 0, 10],
    [0.001, 0, 20],
    [0.1, 0, 30],
  ]);

  expect(computeProfile(points)[100]).toBeCloseTo(25, 0);
});

it('samples points evenly by distance', () => {
  const points = buildPoints([
    [0, 0],
    [0.1, 0],
    [1, 0],
  ]);

  expect(samplePointsByDistance(points, 3).map(point => point.lat)).toEqual([
    0,
    expect.closeTo(0.5),
    1,
  ]);
});

it('drops collinear points from a line', () => {
  const points = buildPoints([
    [0, 0],
    [0.5, 0],
    [1, 0],
  ]);

  expect(simplifyLine(points)).toHaveLength(2);
});
