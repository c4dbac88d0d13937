import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { RunCreation, RunDetail } from '../../src/api/generated';
import { callApi, createUniqueName, type TestUser } from './api';
import { getButton } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date in Göteborg dayCount days from now, as YYYY-MM-DD. */
export function getFutureDate(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('sv-SE', {
    timeZone: 'Europe/Stockholm',
  });
}

/** Plans a public run in Göteborg, two days from now, with user as its organiser. */
export function createRun(
  user: TestUser,
  overrides: Partial<RunCreation> = {},
): Promise<RunDetail> {
  return callApi(user, 'POST', '/runs', {
    idempotencyKey: randomUUID(),
    title: createUniqueName('Harbour loop'),
    activity: 'road',
    level: 2,
    meetingLabel: 'Stenpiren',
    lat: 57.7056,
    lng: 11.9575,
    localStartsAt: `${getFutureDate(2)}T18:30`,
    paceSecPerKm: 345,
    distanceM: 8000,
    capacity: 10,
    ...overrides,
  });
}

export function joinRun(user: TestUser, runId: string) {
  return callApi(user, 'PUT', `/runs/${runId}/participation`);
}

/** Places Plan run's meeting point at the centre of the map. */
export async function chooseMeetingPoint(page: Page, label: string) {
  await getButton(page, /^Meeting point/).click();
  await page.getByRole('group', { name: 'Map' }).click();
  await page.getByLabel('Name of the spot').fill(label);
  await getButton(page, 'Meet here').click();
}
