import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  findRequests,
  GROUP_PATH,
  pressButtons,
  renderGroup,
} from '../../support/groups';

const JOIN_ROUTE = `PUT ${GROUP_PATH}/membership`;
const LEAVE_ROUTE = `DELETE ${GROUP_PATH}/membership`;
const PENDING_GROUP = {
  viewerStatus: 'pending',
  requestedAt: '2026-03-09T10:00:00Z',
};

async function sendAnswer(answer) {
  await pressButtons('Ask to join');
  fireEvent.changeText(screen.getByLabelText('Your answer'), answer);
  await pressButtons('Send request');
}

it.each([
  [{ viewerStatus: 'none' }, /Members see more runs/],
  [PENDING_GROUP, 'Waiting for approval'],
  [{ viewerStatus: 'member' }, 'You are a member'],
  [
    { viewerStatus: 'rejected', cooldownEndsAt: '2099-03-10T12:00:00Z' },
    /ask again from \w+ 1[01] March/,
  ],
  [{ viewerStatus: 'banned' }, 'You can’t join this group'],
])('explains the status of %j', async (group, expectedText) => {
  renderGroup(group);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sends the answer with the request', async () => {
  const { requests } = renderGroup(
    { joinQuestion: 'Why us?' },
    { routes: { [JOIN_ROUTE]: { isPending: true } } },
  );

  await sendAnswer('Hills');

  await screen.findByText('Request sent');
  expect(findRequests(requests, JOIN_ROUTE)[0].body).toEqual({
    answer: 'Hills',
  });
});

it('keeps the answer when the request fails', async () => {
  renderGroup(
    { joinQuestion: 'Why us?' },
    {
      routes: {
        [JOIN_ROUTE]: () => buildErrorResponse(503, 'service_unavailable'),
      },
    },
  );

  await sendAnswer('Hills');

  await screen.findByText(/having trouble/);
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Hills');
});

it('joins a group without approval with one press', async () => {
  renderGroup(
    { requiresApproval: false },
    { routes: { [JOIN_ROUTE]: { isPending: false } } },
  );

  await pressButtons('Join group');

  expect(
    await screen.findByText('Welcome to Skatås Trail Crew'),
  ).toBeOnTheScreen();
});

it('confirms a request when approval was turned on after loading', async () => {
  renderGroup(
    { requiresApproval: false },
    { routes: { [JOIN_ROUTE]: { isPending: true } } },
  );

  await pressButtons('Join group');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

it('withdraws a request after a confirmation', async () => {
  renderGroup(PENDING_GROUP, { routes: { [LEAVE_ROUTE]: null } });

  await pressButtons('Withdraw request', 'Withdraw');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
});

it('mutes the group from the menu', async () => {
  const muteRoute = `PUT ${GROUP_PATH}/membership/mute`;
  const { requests } = renderGroup(
    { viewerStatus: 'member' },
    { routes: { [muteRoute]: null } },
  );

  await pressButtons('Membership options', /Mute group/);

  await screen.findByText('Group muted');
  expect(findRequests(requests, muteRoute)[0].body).toEqual({ isMuted: true });
});

it('shares the deep link', async () => {
  const { services } = renderGroup();

  await pressButtons('Share group');

  expect(services.share.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'pacefolk://groups/group-id' }),
  );
});

it('opens the runs tab when a member follows a link to the pending tab', async () => {
  renderGroup({ viewerStatus: 'member' }, { tab: 'pending' });

  expect(await screen.findByRole('radio', { name: 'Runs' })).toBeChecked();
});

it('shows the not-found state for a deleted group', async () => {
  renderGroup(
    {},
    {
      routes: {
        [`GET ${GROUP_PATH}`]: () => buildErrorResponse(404, 'not_found'),
      },
    },
  );

  expect(
    await screen.findByText('This group isn’t available'),
  ).toBeOnTheScreen();
});
