import { buildUserSummary } from './users';

export function buildReport(overrides = {}) {
  return {
    id: 'report-id',
    createdAt: '2027-01-05T10:00:00Z',
    targetType: 'comment',
    targetId: 'comment-id',
    reason: 'spam',
    details: 'Not about the run',
    reporter: buildUserSummary({ id: 'reporter-id', displayName: 'Lou Petit' }),
    author: buildUserSummary(),
    contentTitle: '',
    contentText: 'Cheap watches for sale',
    photos: [],
    decision: null,
    decidedAt: null,
    decidedBy: null,
    ...overrides,
  };
}

export function buildVerificationReview(overrides = {}) {
  return {
    id: 'request-id',
    createdAt: '2027-01-05T10:00:00Z',
    organisation: {
      id: 'organisation-id',
      kind: 'association',
      name: 'Hisingen IF',
      logo: null,
      townName: 'Göteborg',
      description: '',
      websiteUrl: null,
    },
    registrationNumber: '802400-1234',
    status: 'pending',
    reason: null,
    decidedAt: null,
    decidedBy: null,
    ...overrides,
  };
}
