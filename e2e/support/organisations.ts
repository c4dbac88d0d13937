import { randomUUID } from 'node:crypto';
import type {
  EventCreation,
  OrganisationDetail,
  OrganisationInput,
  RunDetail,
} from '../../src/api/generated';
import { callApi, createUniqueName, findTown, type TestUser } from './api';
import { getFutureDate } from './runs';

/** Creates a club in Göteborg with user as its manager. */
export async function createOrganisation(
  user: TestUser,
  overrides: Partial<OrganisationInput> = {},
): Promise<OrganisationDetail> {
  return callApi(user, 'POST', '/organisations', {
    kind: 'club',
    name: createUniqueName('Harbour Club'),
    activities: ['road'],
    townId: (await findTown(user, 'Göteborg')).id,
    ...overrides,
  });
}

/** Publishes a race in Göteborg, ten days from now. */
export function createEvent(
  user: TestUser,
  organisationId: string,
  overrides: Partial<EventCreation> = {},
): Promise<RunDetail> {
  return callApi(user, 'POST', '/events', {
    organisationId,
    idempotencyKey: randomUUID(),
    type: 'race',
    title: createUniqueName('Harbour 10K'),
    activity: 'road',
    level: 3,
    meetingLabel: 'Stenpiren',
    lat: 57.7056,
    lng: 11.9575,
    localStartsAt: `${getFutureDate(10)}T10:00`,
    ...overrides,
  });
}

export function searchNames(user: TestUser, query: string) {
  return callApi(
    user,
    'GET',
    `/name-search?query=${encodeURIComponent(query)}`,
  );
}
