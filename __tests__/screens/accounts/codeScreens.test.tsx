import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function openCodeScreen(buttonName, routes = {}) {
  const { requests } = renderApp({
    grant: null,
    routes: { 'POST /codes': null, ...routes },
  });
  await pressButton('Sign in');
  await fillField('E-mail', 'maja@example.com ');
  await pressButton(buttonName);
  await pressButton('Send code');
  return requests;
}

it('submits a pasted code without its spaces', async () => {
  const requests = await openCodeScreen('Use a code instead');

  await fillField('Six-digit code', ' 123 456\n');

  expect((await waitForRequest(requests, 'POST /sessions/code')).body).toEqual({
    email: 'maja@example.com',
    code: '123456',
    password: null,
  });
});

it('asks for the password when the e-mail is unconfirmed', async () => {
  await openCodeScreen('Use a code instead', {
    'POST /sessions/code': () => buildErrorResponse(403, 'password_required'),
  });

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText(/isn’t confirmed yet/)).toBeOnTheScreen();
});

it('keeps the new password when the reset code is refused', async () => {
  await openCodeScreen('Forgot your password?', {
    'POST /password-resets': () => buildErrorResponse(403, 'invalid_code'),
  });
  await fillField('Six-digit code', '123456');
  await fillField('New password', 'battery staple');

  await pressButton('Save and sign in');

  expect(await screen.findByText(/code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'battery staple',
  );
});
