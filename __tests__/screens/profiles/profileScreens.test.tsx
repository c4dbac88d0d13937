import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOwnProfile,
  buildUserSummary,
  VIEWER_ID,
} from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { createFakeNetwork } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

const PROFILE = buildUserSummary({
  bio: '',
  followerCount: 1,
  followedCount: 2,
  isFollowed: false,
});
const FOLLOW_PAGE = buildPage([
  {
    id: 'follow-id',
    user: buildUserSummary({ id: 'other-id', displayName: 'Lou Petit' }),
    organisation: null,
  },
]);

it.each([
  ['1 follower', 'followers'],
  ['2 following', 'following'],
])('opens the list behind "%s"', async (buttonName, listName) => {
  renderApp({
    path: 'users/user-id',
    routes: {
      'GET /users/user-id': PROFILE,
      'GET /users/user-id/runs': EMPTY_PAGE,
      [`GET /users/user-id/${listName}`]: FOLLOW_PAGE,
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(await screen.findByText('Lou Petit')).toBeOnTheScreen();
});

it('shows the not-found state for a hidden profile', async () => {
  renderApp({ path: 'users/hidden-id' });

  expect(
    await screen.findByText('This profile isn’t available'),
  ).toBeOnTheScreen();
});

it('asks before discarding profile changes', async () => {
  renderApp({ path: 'me', routes: { [`GET /users/${VIEWER_ID}`]: PROFILE } });
  fireEvent.press(await screen.findByRole('button', { name: 'Edit profile' }));
  fireEvent.changeText(await screen.findByLabelText('About you'), 'New bio');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('starts the form from the refreshed profile and not from the cached copy', async () => {
  let ownProfile = buildOwnProfile({ bio: 'Old bio' });
  renderApp({
    routes: {
      'GET /me/profile': () => ownProfile,
      [`GET /users/${VIEWER_ID}`]: PROFILE,
    },
  });
  await screen.findByText('Göteborg · 25 km');
  await pressButton('Your profile');
  ownProfile = { ...ownProfile, bio: 'New bio' };

  await pressButton('Edit profile');

  expect(await screen.findByDisplayValue('New bio')).toBeOnTheScreen();
});

it('shows one offline banner on a profile', async () => {
  const network = createFakeNetwork();
  renderApp({
    path: 'users/user-id',
    routes: {
      'GET /users/user-id': PROFILE,
      'GET /users/user-id/runs': EMPTY_PAGE,
    },
    services: { networkStatus: network },
  });
  await screen.findByText(/Not organising/);

  await network.setConnected(false);

  expect(screen.getAllByText(/You’re offline/)).toHaveLength(1);
});
