import { fireEvent, screen } from '@testing-library/react-native';
import { buildUserSummary, VIEWER_ID } from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import { renderApp, SESSION_GRANT } from '../../support/renderApp';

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

it('requires a home town in onboarding', async () => {
  renderApp({ grant: { ...SESSION_GRANT, hasProfile: false } });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Choose your home town.')).toBeOnTheScreen();
});
