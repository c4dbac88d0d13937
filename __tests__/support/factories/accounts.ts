export function buildOwnAccount(overrides = {}) {
  return {
    email: 'maja@example.com',
    isEmailConfirmed: true,
    hasPassword: true,
    providers: [],
    isModerator: false,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-id',
    kind: 'run_changed',
    title: 'Riverside easy 8 has changed',
    body: 'Check the plan for Tue 9 Mar at 18:30.',
    path: 'runs/run-id',
    actor: null,
    isRead: false,
    createdAt: '2027-01-05T10:00:00Z',
    ...overrides,
  };
}
