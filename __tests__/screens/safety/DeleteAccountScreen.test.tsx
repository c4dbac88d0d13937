import { screen } from '@testing-library/react-native';
import { buildOwnAccount } from '../../support/factories/accounts';
import { buildErrorResponse } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const DELETION = 'DELETE /me/account';

async function openConfirmation(response = null) {
  const { requests } = renderApp({
    path: 'settings',
    routes: { 'GET /me/account': buildOwnAccount(), [DELETION]: response },
  });
  await pressButton('Delete account');
  await pressButton('Delete my account');
  return requests;
}

it('signs out after the deletion', async () => {
  await openConfirmation();

  await pressButton('Yes, delete my account');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('sends nothing without the confirmation', async () => {
  const requests = await openConfirmation();

  await pressButton('Keep my account');

  expect(requests.map(request => request.route)).not.toContain(DELETION);
});

it('shows the error and stays signed in when the deletion fails', async () => {
  await openConfirmation(() => buildErrorResponse(503, 'service_unavailable'));

  await pressButton('Yes, delete my account');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('Delete my account')).toBeOnTheScreen();
});
