import { buildQuota } from './routes';
import { VIEWER_ID } from './users';

export function buildOverview(overrides = {}) {
  return {
    quota: buildQuota({ usedCount: 5 }),
    subscriptions: [],
    managedOrganisations: [],
    ...overrides,
  };
}

export function buildManagedOrganisation(overrides = {}) {
  return {
    id: 'club-1',
    kind: 'club',
    name: 'Majorna Löparklubb',
    logo: null,
    townName: 'Göteborg',
    ...overrides,
  };
}

export function buildSubscription(overrides = {}) {
  return {
    plan: 'unlimited_library',
    organisation: null,
    expiresAt: '2031-02-09T12:00:00Z',
    isActive: true,
    ...overrides,
  };
}

export function buildPurchase(overrides = {}) {
  return {
    plan: 'unlimited_library',
    buyerId: VIEWER_ID,
    organisationId: null,
    receipt: 'signed-receipt',
    ...overrides,
  };
}

export function createBillingMock(overrides = {}) {
  return {
    getPlans: async () => [
      { plan: 'unlimited_library', formattedPrice: '€2.99', period: 'month' },
      { plan: 'club', formattedPrice: '€49', period: 'year' },
      { plan: 'coach', formattedPrice: '€59', period: 'year' },
    ],
    purchasePlan: jest.fn(async (plan, owner) =>
      buildPurchase({ plan, ...owner }),
    ),
    restorePurchases: async () => [],
    getEntitlements: async () => [],
    ...overrides,
  };
}
