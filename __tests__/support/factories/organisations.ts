import { GOTHENBURG } from './users';

export function buildManagement(overrides = {}) {
  return {
    subscriptionStatus: 'active',
    subscriptionExpiresAt: '2099-12-01T12:00:00Z',
    verification: null,
    canPublish: true,
    ...overrides,
  };
}

export function buildOrganisation(overrides = {}) {
  return {
    id: 'club-id',
    kind: 'club',
    name: 'Majorna Löparklubb',
    logo: null,
    townName: GOTHENBURG.name,
    town: GOTHENBURG,
    position: null,
    description: 'A neighbourhood club.',
    activities: ['road'],
    websiteUrl: null,
    isVerified: false,
    followerCount: 12,
    isFollowed: false,
    management: null,
    ...overrides,
  };
}
