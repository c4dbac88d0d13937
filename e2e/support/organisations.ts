import { randomUUID } from 'node:crypto';
import type {
  EventCreation,
  OrganisationDetail,
  OrganisationInput,
  RunDetail,
  VerificationDecisionInput,
} from '../../src/api/generated';
import {
  callApi,
  createUniqueName,
  findTown,
  signInDemoUser,
  type TestUser,
} from './api';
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

/** Decides the organisation's pending request as the demo moderator. */
export async function decideVerification(
  organisationId: string,
  decision: VerificationDecisionInput,
) {
  const moderator = await signInDemoUser('greta');
  const { items } = await callApi(
    moderator,
    'GET',
    '/moderation/verifications',
  );
  const request = items.find(item => item.organisation.id === organisationId);
  await callApi(
    moderator,
    'POST',
    `/moderation/verifications/${request.id}/decision`,
    decision,
  );
}

export function searchNames(user: TestUser, query: string) {
  return callApi(
    user,
    'GET',
    `/name-search?query=${encodeURIComponent(query)}`,
  );
}
