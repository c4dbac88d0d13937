import { fireEvent, screen } from '@testing-library/react-native';
import { buildUserSummary, VIEWER_ID } from '../../support/factories/users';
import {
  buildErrorResponse,
  buildPage,
  EMPTY_PAGE,
} from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderProfile(userId, routes = {}) {
  const counts = { followerCount: 0, followedCount: 0, isFollowed: false };
  return renderApp({
    path: `users/${userId}`,
    routes: {
      [`GET /users/${userId}`]: buildUserSummary({
        id: userId,
        bio: '',
        ...counts,
      }),
      [`GET /users/${userId}/runs`]: EMPTY_PAGE,
      ...routes,
    },
  });
}

async function openReportForm(response = null) {
  const { requests } = renderProfile('user-id', { 'POST /reports': response });
  await pressButton('Report or block');
  await pressButton('Report profile');
  return requests;
}

async function chooseReason(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('sends the target, the reason and the trimmed details', async () => {
  const requests = await openReportForm();
  await chooseReason(/Spam or scam/);
  await fillField('Details (optional)', ' Sells bibs ');

  await pressButton('Send report');

  expect((await waitForRequest(requests, 'POST /reports')).body).toEqual({
    targetType: 'user',
    targetId: 'user-id',
    reason: 'spam',
    details: 'Sells bibs',
  });
});

it('requires a reason', async () => {
  await openReportForm();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('requires details for the reason "other"', async () => {
  await openReportForm();
  await chooseReason(/Something else/);

  await pressButton('Send report');

  expect(await screen.findByText('Tell us what’s wrong.')).toBeOnTheScreen();
});

it('keeps the details when the report fails', async () => {
  await openReportForm(() => buildErrorResponse(429, 'rate_limited'));
  await chooseReason(/Unsafe/);
  await fillField('Details (optional)', 'Closed bridge');

  await pressButton('Send report');

  expect(await screen.findByText(/a lot at once/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Closed bridge')).toBeOnTheScreen();
});

it('blocks a user after the confirmation', async () => {
  renderProfile('user-id', { 'PUT /me/blocks/user-id': null });
  await pressButton('Report or block');
  await pressButton('Block Anaïs Bernard');

  await pressButton('Block');

  expect(await screen.findByText('Anaïs Bernard is blocked')).toBeOnTheScreen();
});

it('has no report or block menu on the viewer’s profile', async () => {
  renderProfile(VIEWER_ID);

  await screen.findByRole('button', { name: 'Edit profile' });

  expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
});

it('removes an unblocked user from the list', async () => {
  let users = [buildUserSummary({ blockedAt: '2027-01-05T10:00:00Z' })];
  renderApp({
    path: 'settings/blocked',
    routes: {
      'GET /me/blocks': () => buildPage(users),
      'DELETE /me/blocks/user-id': () => {
        users = [];
      },
    },
  });
  await pressButton('Unblock Anaïs Bernard');

  await pressButton('Unblock');

  expect(await screen.findByText(/haven’t blocked anyone/)).toBeOnTheScreen();
});
