import type { Page } from '@playwright/test';
import type {
  Coordinates,
  RouteDetail,
  RouteInput,
} from '../../src/api/generated';
import { callApi, createUniqueName, type TestUser } from './api';
import { getButton } from './fixtures';

const METRES_PER_DEGREE = 111_195.08;
const SLOTTSSKOGEN = { lat: 57.6843, lng: 11.9445 };
// Outside the demo users' search area, so that tests do not change their library.
const LUND = { lat: 55.7058, lng: 13.1932 };
const SEGMENT_COUNT = 200;

/** Returns a hilly circle that starts and ends at start. */
export function buildLoopPoints(start: Coordinates, distanceM: number) {
  const latRadius = distanceM / (2 * Math.PI) / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((start.lat * Math.PI) / 180);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    return {
      lat: start.lat + latRadius * Math.sin(angle),
      lng: start.lng + lngRadius * (1 - Math.cos(angle)),
      elevationM: 60 - 30 * Math.cos(angle) + 12 * Math.sin(4 * angle),
    };
  });
}

export function buildGpxFile(distanceM: number, hasElevation = true) {
  const points = buildLoopPoints(SLOTTSSKOGEN, distanceM).map(
    ({ lat, lng, elevationM }) =>
      `<trkpt lat="${lat}" lon="${lng}">${hasElevation ? `<ele>${elevationM}</ele>` : ''}</trkpt>`,
  );
  return {
    name: 'Sunday loop.GPX',
    content: `<gpx version="1.1"><trk><trkseg>${points.join('\n')}</trkseg></trk></gpx>`,
  };
}

export const CORRUPT_TCX_FILE = {
  name: 'activity.tcx',
  content: '<TrainingCenterDatabase><Activities><Activity><Lap><Track><Trackp',
};

/** Presses Import and picks file. */
export async function importFile(
  page: Page,
  file: { name: string; content: string },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import/).click();
  await (
    await fileChooser
  ).setFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(file.content),
  });
}

/** Creates a shared route of 8 km in Lund. */
export function createRoute(
  owner: TestUser,
  overrides: Partial<RouteInput> = {},
): Promise<RouteDetail> {
  return callApi(owner, 'POST', '/routes', {
    name: createUniqueName('Loop'),
    activity: 'trail',
    isShared: true,
    points: buildLoopPoints(LUND, 8000),
    ...overrides,
  });
}

/** Spends user's 5 free unlocks on new routes of owner. */
export async function exhaustLibraryQuota(user: TestUser, owner: TestUser) {
  for (let index = 0; index < 5; index++) {
    const route = await createRoute(owner);
    await callApi(user, 'PUT', `/routes/${route.id}/unlock`);
  }
}

/** Searches the list on screen for name and presses that route. */
export async function openRoute(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(`^${name}`)).click();
}
