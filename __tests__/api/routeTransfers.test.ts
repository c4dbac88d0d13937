import { roundPoint } from '../../src/api/routeTransfers';
import { MAX_POINT_COUNT } from '../../src/utils/tracks/importTrack';

const MAX_REQUEST_BODY_BYTES = 11 * 1024 * 1024;

it('fits MAX_POINT_COUNT points of the greatest length in one request', () => {
  const point = roundPoint({
    lat: -57.123456789012,
    lng: -111.123456789012,
    elevationM: -123.456789012,
  });

  const pointBytes = `${JSON.stringify(point)},`.length;

  expect(pointBytes * MAX_POINT_COUNT).toBeLessThan(MAX_REQUEST_BODY_BYTES);
});
