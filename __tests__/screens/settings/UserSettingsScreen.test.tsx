import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOwnAccount } from '../../support/factories/accounts';
import { buildMessagePage } from '../../support/factories/messages';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { quitApp, sendText } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

function renderSettings(routes = {}, accountOverrides = {}) {
  return renderApp({
    path: 'settings',
    routes: { 'GET /me/account': buildOwnAccount(accountOverrides), ...routes },
  });
}

it('stores the unit system', async () => {
  const { services } = renderSettings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Miles' }));

  await waitFor(async () =>
    expect(
      await services.keyValueStorage.getItem('pacefolk.v1.preferences'),
    ).toContain('imperial'),
  );
});

it('restores the discoverability switch when saving fails', async () => {
  renderSettings({
    'PUT /me/discoverability': () =>
      buildErrorResponse(503, 'service_unavailable'),
  });
  const toggle = await screen.findByRole('switch', { checked: true });

  fireEvent(toggle, 'valueChange', false);

  await screen.findByText(/having trouble/);
  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

it('returns to Welcome after signing out everywhere', async () => {
  renderSettings({ 'DELETE /sessions': null });

  await pressButton('Sign out everywhere');
  await pressButton('Sign out all devices');

  expect(await screen.findByText('Create account')).toBeOnTheScreen();
});

it.each(['Sign out', 'Sign out everywhere'])(
  'warns that "%s" removes an unsent message',
  async buttonName => {
    const { services } = renderApp({
      path: 'messages/peer-id',
      routes: { 'GET /conversations/peer-id/messages': buildMessagePage() },
    });
    await sendText('Message', 'Hello');
    await quitApp();
    renderApp({ path: 'settings', services });

    await pressButton(buttonName);

    expect(await screen.findByText(/1 unsent message/)).toBeOnTheScreen();
  },
);

it('replaces the cached e-mail in the form once the account has loaded', async () => {
  const { services } = renderSettings(
    {},
    { email: 'old@example.com', isEmailConfirmed: false },
  );
  await screen.findByText(/old@example.com/);
  await quitApp();
  let resolveAccount;
  const accountResponse = new Promise(resolve => {
    resolveAccount = resolve;
  });
  renderApp({
    path: 'settings',
    services,
    routes: { 'GET /me/account': () => accountResponse },
  });
  await pressButton(/Not confirmed/);
  await screen.findByDisplayValue('old@example.com');

  resolveAccount(buildOwnAccount());

  expect(await screen.findByLabelText('New e-mail')).toHaveDisplayValue('');
});

it('sets a first password without a current one', async () => {
  const { requests } = renderSettings(
    { 'PUT /me/password': null },
    { hasPassword: false },
  );
  await pressButton('Set a password');

  await fillField('New password', 'battery staple');
  await pressButton('Save password');

  expect((await waitForRequest(requests, 'PUT /me/password')).body).toEqual({
    currentPassword: null,
    newPassword: 'battery staple',
  });
});

it('confirms a corrected e-mail', async () => {
  const { requests } = renderSettings(
    { 'POST /me/email-codes': null, 'PUT /me/email': null },
    { email: 'maja@exmaple.com', isEmailConfirmed: false },
  );
  await pressButton(/Not confirmed/);

  await fillField('E-mail', 'maja@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');

  expect((await waitForRequest(requests, 'PUT /me/email')).body).toEqual({
    email: 'maja@example.com',
    code: '123456',
  });
});

it('credits the data sources and the typeface', async () => {
  renderSettings();

  await pressButton(/About/);

  expect(
    await screen.findAllByText(/OpenStreetMap|GeoNames|SRTM|Comfortaa/),
  ).toHaveLength(4);
});
