import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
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

it('shows an inline error for a malformed e-mail', async () => {
  renderApp({ grant: null });

  await submitCredentials('maja', 'password');

  expect(
    await screen.findByText(/Enter an e-mail address like/),
  ).toBeOnTheScreen();
});
