import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp, SESSION_GRANT } from '../../support/renderApp';

function renderWelcome({
  deviceProviders = ['apple', 'google'],
  serverProviders = ['apple', 'google'],
  signIn = async () => ({ idToken: 'id-token', nonce: 'nonce' }),
  routes = {},
}) {
  renderApp({
    grant: null,
    routes: { 'GET /identity-providers': serverProviders, ...routes },
    services: { socialSignIn: { providers: deviceProviders, signIn } },
  });
}

it.each(['deviceProviders', 'serverProviders'])(
  'shows no button for a provider that %s lacks',
  async option => {
    renderWelcome({ [option]: ['google'] });

    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
  },
);

it('shows an error when the provider fails', async () => {
  renderWelcome({ signIn: () => Promise.reject(new Error('unavailable')) });

  await pressButton('Continue with Apple');

  expect(
    await screen.findByText(/couldn’t confirm that sign-in/),
  ).toBeOnTheScreen();
});

it('signs in to an unconfirmed account with its password', async () => {
  renderWelcome({
    routes: {
      'POST /sessions/provider': ({ body }) =>
        body.password
          ? { ...SESSION_GRANT, hasProfile: false }
          : buildErrorResponse(403, 'password_required'),
    },
  });
  await pressButton('Continue with Google');

  await fillField('Password', 'correct horse');
  await pressButton('Connect and sign in');

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});
