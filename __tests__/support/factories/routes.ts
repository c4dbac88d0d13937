import { encode } from '@googlemaps/polyline-codec';
import { buildUserSummary } from './users';

export function buildRoute(overrides = {}) {
  return {
    id: 'route-id',
    name: 'Two bridges loop',
    activity: 'road',
    startTownName: 'Göteborg',
    isShared: true,
    access: 'unlocked',
    distanceM: 8200,
    gainM: 64,
    lossM: 60,
    lat: 57.7,
    lng: 11.9,
    line: encode([
      [57.7, 11.9],
      [57.8, 11.9],
    ]),
    outline: encode(
      [
        [50, 100],
        [50, 0],
      ],
      0,
    ),
    profile: [10, 74, 14],
    coarseProfile: [10, 74, 14],
    owner: buildUserSummary(),
    ...overrides,
  };
}

export function buildQuota(overrides = {}) {
  return {
    usedCount: 3,
    freeCount: 5,
    hasUnlimitedAccess: false,
    ...overrides,
  };
}

/** Returns a trkpt that is index hundredths of a degree north of the first one. */
export function buildTrackPoint(index, content = `<ele>${10 + index}</ele>`) {
  return `<trkpt lat="${57.7 + index / 100}" lon="11.9">${content}</trkpt>`;
}

export function buildGpx(points = buildTrackPoint(0) + buildTrackPoint(1)) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <trk><name>Skatås åttan</name><trkseg>${points}</trkseg></trk>
</gpx>`;
}
