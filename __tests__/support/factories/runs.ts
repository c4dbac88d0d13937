import { buildUserSummary } from './users';

export function buildRunSummary(overrides = {}) {
  return {
    id: 'run-id',
    type: 'group_run',
    status: 'scheduled',
    title: 'Riverside easy 8',
    activity: 'road',
    level: 2,
    startsAt: '2099-03-10T18:30:00+01:00',
    meetingLabel: 'Stenpiren',
    townName: 'Göteborg',
    distanceFromOriginM: 1200,
    distanceM: 8200,
    gainM: null,
    paceSecPerKm: 345,
    routeOutline: null,
    isMembersOnly: false,
    group: null,
    organisation: null,
    participantCount: 9,
    remainingCapacity: 3,
    participantPreview: [buildUserSummary()],
    viewerStatus: 'none',
    ...overrides,
  };
}

export function buildRunDetail(overrides = {}) {
  return buildRunSummary({
    description: '',
    lat: 57.7056,
    lng: 11.9575,
    timeZone: 'Europe/Stockholm',
    capacity: 12,
    organiser: buildUserSummary(),
    hostOrganisation: null,
    registrationUrl: null,
    route: null,
    seriesWeekday: null,
    isSeriesActive: false,
    cancellationReason: null,
    waitlistCount: 0,
    waitlistPosition: null,
    isViewerRemoved: false,
    canManage: false,
    canTakeOver: false,
    ...overrides,
  });
}

export function buildRouteSnapshot(overrides = {}) {
  return {
    name: 'Two bridges loop',
    line: '_sb_Jk}ngAcBkCvA{E',
    outline: '_sb_Jk}ngAcBkCvA{E',
    profile: [5, 60, 20],
    distanceM: 8234,
    gainM: 64,
    lossM: 49,
    ...overrides,
  };
}
