export const VIEWER_ID = 'viewer-id';

export const GOTHENBURG = {
  id: 2711537,
  name: 'Göteborg',
  region: 'Västra Götaland',
  country: 'Sweden',
  lat: 57.70716,
  lng: 11.96679,
  timeZone: 'Europe/Stockholm',
};

export function buildUserSummary(overrides = {}) {
  return {
    id: 'user-id',
    displayName: 'Anaïs Bernard',
    photo: null,
    homeTownName: 'Göteborg',
    level: 3,
    activities: ['road'],
    ...overrides,
  };
}

export function buildOwnProfile(overrides = {}) {
  return buildUserSummary({
    id: VIEWER_ID,
    displayName: 'Maja Lindqvist',
    bio: '',
    homeTown: GOTHENBURG,
    isDiscoverable: true,
    ...overrides,
  });
}
