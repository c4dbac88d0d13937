import { buildUserSummary, GOTHENBURG } from './users';

export function buildGroupSummary(overrides = {}) {
  return {
    id: 'group-id',
    name: 'Skatås Trail Crew',
    activity: 'trail',
    level: 4,
    description: 'Hills on Wednesdays, long trails on Sundays.',
    townName: GOTHENBURG.name,
    lat: GOTHENBURG.lat,
    lng: GOTHENBURG.lng,
    distanceFromOriginM: 0,
    requiresApproval: true,
    memberCount: 148,
    viewerStatus: 'none',
    pendingRequestCount: 0,
    nextRun: null,
    ...overrides,
  };
}

export function buildGroupDetail(overrides = {}) {
  return buildGroupSummary({
    townId: GOTHENBURG.id,
    joinQuestion: '',
    admins: [
      buildUserSummary({ id: 'admin-id', displayName: 'Oskar Berglund' }),
    ],
    isMemberListVisible: false,
    isMuted: false,
    isLastAdmin: false,
    requestedAt: null,
    cooldownEndsAt: null,
    ...overrides,
  });
}

export function buildMembershipRequest(displayName, overrides = {}) {
  return {
    id: `request-of-${displayName}`,
    user: buildUserSummary({ id: `id-of-${displayName}`, displayName }),
    answer: '',
    requestedAt: new Date().toISOString(),
    ...overrides,
  };
}
