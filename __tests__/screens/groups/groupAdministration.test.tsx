import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMembershipRequest } from '../../support/factories/groups';
import { buildUserSummary } from '../../support/factories/users';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import {
  findRequests,
  GROUP_PATH,
  pressButtons,
  renderGroup,
} from '../../support/groups';

const DECISION_ROUTE = `POST ${GROUP_PATH}/decisions`;
const MEMBERS_ROUTE = `GET ${GROUP_PATH}/members`;
const REQUESTS = [
  buildMembershipRequest('Inès'),
  buildMembershipRequest('Karim'),
];
const MEMBER_PAGE = buildPage([
  buildUserSummary({ id: 'carl-id', displayName: 'Carl', isAdmin: false }),
]);

function renderAsAdmin(tab, routes, groupOverrides = {}) {
  return renderGroup(
    { viewerStatus: 'admin', isMemberListVisible: true, ...groupOverrides },
    {
      tab,
      routes: {
        [`GET ${GROUP_PATH}/requests`]: buildPage(REQUESTS),
        [MEMBERS_ROUTE]: MEMBER_PAGE,
        ...routes,
      },
    },
  );
}

it('sends the displayed request ids for "Approve all"', async () => {
  const { requests } = renderAsAdmin('pending', {
    [DECISION_ROUTE]: { decidedCount: 2, conflicts: [] },
  });

  await pressButtons('Approve all', 'Approve 2');

  await screen.findByText('Approved 2 requests');
  expect(findRequests(requests, DECISION_ROUTE)[0].body).toEqual({
    decision: 'approve',
    requestIds: REQUESTS.map(request => request.id),
  });
});

it('shows the decision that another admin made first', async () => {
  const conflict = {
    requestId: REQUESTS[0].id,
    status: 'member',
    decidedByName: 'Nadia',
  };
  renderAsAdmin('pending', {
    [DECISION_ROUTE]: { decidedCount: 0, conflicts: [conflict] },
  });

  await pressButtons('Reject Inès', /Reject request/);

  expect(
    await screen.findByText('Nadia has already approved Inès.'),
  ).toBeOnTheScreen();
});

it('bans a requester as a decision on the request', async () => {
  renderAsAdmin('pending', {
    [DECISION_ROUTE]: { decidedCount: 1, conflicts: [] },
  });

  await pressButtons('Reject Inès', /Reject and ban/);

  expect(await screen.findByText('Banned Inès')).toBeOnTheScreen();
});

it('enables "Approve" again after a failure', async () => {
  renderAsAdmin('pending', {
    [DECISION_ROUTE]: () => buildErrorResponse(503, 'service_unavailable'),
  });

  await pressButtons('Approve Inès');

  await screen.findByText(/having trouble/);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Approve Inès' })).toBeEnabled(),
  );
});

it('searches the members with the trimmed text', async () => {
  const { requests } = renderAsAdmin('members', {});

  fireEvent.changeText(
    await screen.findByLabelText('Search members'),
    ' carl ',
  );

  await waitFor(() =>
    expect(
      findRequests(requests, MEMBERS_ROUTE).at(-1).params.get('query'),
    ).toBe('carl'),
  );
});

it.each([
  ['Make admin', `PUT ${GROUP_PATH}/admins/carl-id`, 'Carl is now an admin'],
  [
    'Remove from group',
    `DELETE ${GROUP_PATH}/members/carl-id`,
    'Carl was removed',
  ],
  ['Ban from group', `PUT ${GROUP_PATH}/bans/carl-id`, 'Carl was banned'],
])('applies "%s" after a confirmation', async (label, route, expectedToast) => {
  renderAsAdmin('members', { [route]: null });

  await pressButtons('Manage Carl', label, label);

  expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
});

it('lifts a ban from the ban list', async () => {
  renderAsAdmin('runs', {
    [`GET ${GROUP_PATH}/bans`]: MEMBER_PAGE,
    [`DELETE ${GROUP_PATH}/bans/carl-id`]: null,
  });

  await pressButtons('Group settings', 'Banned runners', 'Unban Carl', 'Unban');

  expect(await screen.findByText('Ban lifted')).toBeOnTheScreen();
});

it('makes the last admin choose a successor before leaving', async () => {
  const leaveRoute = `DELETE ${GROUP_PATH}/membership`;
  const { requests } = renderAsAdmin(
    'runs',
    { [leaveRoute]: null },
    { isLastAdmin: true },
  );

  await pressButtons(
    'Group settings',
    'Leave group',
    'Choose Carl',
    'Hand over and leave',
  );

  await screen.findByText('You left the group');
  expect(findRequests(requests, leaveRoute)[0].params.get('successorId')).toBe(
    'carl-id',
  );
});

it('deletes the group after a confirmation', async () => {
  renderAsAdmin('runs', { [`DELETE ${GROUP_PATH}`]: null });

  await pressButtons('Group settings', 'Delete group', 'Delete group');

  expect(await screen.findByText('Group deleted')).toBeOnTheScreen();
});

it('asks before turning approval off admits the pending requests', async () => {
  renderAsAdmin('runs', {
    [`PUT ${GROUP_PATH}`]: ({ body }) =>
      body.isAdmissionConfirmed
        ? null
        : buildErrorResponse(409, 'confirmation_required'),
  });
  await pressButtons('Group settings', 'Edit group');
  fireEvent(
    await screen.findByLabelText('Approve new members'),
    'valueChange',
    false,
  );

  await pressButtons('Save changes', 'Admit and save');

  expect(await screen.findByText('Group updated')).toBeOnTheScreen();
});
