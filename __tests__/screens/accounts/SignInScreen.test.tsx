import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function submitCredentials(email, password) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows the refusal and keeps the form', async () => {
  renderApp({
    grant: null,
    routes: {
      'POST /sessions': () => buildErrorResponse(403, 'invalid_credentials'),
    },
  });

  await submitCredentials('maja@example.com', 'wrong password');

  expect(
    await screen.findByText(/e-mail or password isn’t right/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'maja@example.com',
  );
});

it.each(['maja', 'maja@example'])(
  'shows an inline error for the e-mail %s',
  async email => {
    renderApp({ grant: null });

    await submitCredentials(email, 'password');

    expect(
      await screen.findByText(/Enter an e-mail address like/),
    ).toBeOnTheScreen();
  },
);

describe('after a 401', () => {
  function renderExpiredSession() {
    renderApp({
      routes: {
        'GET /me/profile': () => buildErrorResponse(401, 'unauthenticated'),
        'GET /identity-providers': ['google'],
      },
      services: { socialSignIn: { providers: ['google'] } },
    });
    return screen.findByText(/You’ve been signed out/);
  }

  it('shows the form with the reason', async () => {
    await renderExpiredSession();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('offers the providers to an account without a password', async () => {
    await renderExpiredSession();

    expect(
      await screen.findByRole('button', { name: 'Continue with Google' }),
    ).toBeOnTheScreen();
  });

  it('goes back to Welcome', async () => {
    await renderExpiredSession();

    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Create account' }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});

it('prefills the e-mail that sign-up refused as taken', async () => {
  renderApp({
    grant: null,
    routes: { 'POST /accounts': () => buildErrorResponse(409, 'email_taken') },
  });
  await pressButton('Create account');
  await fillField('E-mail', 'maja@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Create account');

  await pressButton('Sign in instead');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'maja@example.com',
  );
});
