import { buildManagement, buildOrganisation } from './factories/organisations';
import { EMPTY_PAGE } from './fakeApi';
import { renderApp } from './renderApp';

export const UNSUBSCRIBED = buildManagement({
  subscriptionStatus: 'none',
  subscriptionExpiresAt: null,
  canPublish: false,
});

/** Opens the profile of a subscribed club that the viewer manages. */
export function renderOrganisation(overrides = {}, routes = {}) {
  return renderApp({
    path: 'organisations/club-id',
    routes: {
      'GET /organisations/club-id': buildOrganisation({
        management: buildManagement(),
        ...overrides,
      }),
      'GET /organisations/club-id/events': EMPTY_PAGE,
      ...routes,
    },
  });
}
