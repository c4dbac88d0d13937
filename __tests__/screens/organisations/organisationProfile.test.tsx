import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOrganisation } from '../../support/factories/organisations';
import { buildUserSummary, VIEWER_ID } from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { failConnection } from '../../support/offline';
import { renderOrganisation } from '../../support/organisations';
import { renderApp } from '../../support/renderApp';

const VIEWER = buildUserSummary({ id: VIEWER_ID, displayName: 'Maja' });

async function openManagers(managers, routes = {}) {
  const app = renderOrganisation(
    {},
    { 'GET /organisations/club-id/managers': buildPage(managers), ...routes },
  );
  await pressButton('Managers');
  return app;
}

it('shows no management controls to a non-manager', async () => {
  renderOrganisation({ management: null });

  await screen.findByText('A neighbourhood club.');

  expect(
    screen.queryByRole('button', { name: /Edit|Promote|Managers|New race/ }),
  ).toBeNull();
});

it('opens the website', async () => {
  renderOrganisation({ websiteUrl: 'https://example.com/' });

  await pressButton('Visit');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

it('marks an expired subscription in My organisations', async () => {
  renderApp({
    path: 'me/organisations',
    routes: {
      'GET /me/organisations': buildPage([
        buildOrganisation({ subscriptionStatus: 'expired' }),
      ]),
    },
  });

  expect(await screen.findByText('Subscription ended')).toBeOnTheScreen();
});

it('creates an organisation in the home town by default', async () => {
  const { requests } = renderApp({
    path: 'me/organisations',
    routes: { 'GET /me/organisations': EMPTY_PAGE },
  });
  await pressButton('Create a profile');
  await fillField('Name', 'Harbour Club');

  await pressButton('Create organisation');

  const { body } = await waitForRequest(requests, 'POST /organisations');
  expect(body).toMatchObject({
    name: 'Harbour Club',
    townId: 2711537,
    position: null,
  });
});

it('keeps an edit made between a lost response and the retry', async () => {
  const { requests } = renderApp({
    path: 'me/organisations',
    routes: {
      'GET /me/organisations': EMPTY_PAGE,
      'POST /organisations': jest
        .fn(() => buildOrganisation({ name: 'Harbor Club' }))
        .mockImplementationOnce(failConnection),
      'PUT /organisations/club-id': null,
    },
  });
  await pressButton('Create a profile');
  await fillField('Name', 'Harbor Club');
  await pressButton('Create organisation');
  await screen.findByText(/needs a connection/);
  await fillField('Name', 'Harbour Club');

  await pressButton('Create organisation');

  const { body } = await waitForRequest(requests, 'PUT /organisations/club-id');
  expect(body.name).toBe('Harbour Club');
});

it('shows an error for a position that is far from the town', async () => {
  renderOrganisation({
    position: { label: 'Slussen', lat: 59.32, lng: 18.07 },
  });
  await pressButton('Edit');

  await pressButton('Save changes');

  expect(await screen.findByText(/far from your town/)).toBeOnTheScreen();
});

it('asks before a rename revokes the verification', async () => {
  renderOrganisation({ kind: 'association', isVerified: true });
  await pressButton('Edit');
  await fillField('Name', 'Renamed');

  await pressButton('Save changes');

  expect(
    await screen.findByText('Start verification again?'),
  ).toBeOnTheScreen();
});

it('offers no Leave button to the only manager', async () => {
  await openManagers([VIEWER]);

  await screen.findByText(/add another manager first/);

  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

it('removes a manager after confirmation', async () => {
  await openManagers([VIEWER, buildUserSummary()], {
    'DELETE /organisations/club-id/managers/user-id': null,
  });
  await pressButton('Remove Anaïs Bernard');

  await pressButton('Remove manager');

  expect(await screen.findByText('Manager removed')).toBeOnTheScreen();
});

it('adds a candidate after confirmation', async () => {
  await openManagers([VIEWER], {
    'GET /organisations/club-id/manager-candidates': buildPage([
      buildUserSummary(),
    ]),
    'PUT /organisations/club-id/managers/user-id': null,
  });
  await pressButton('Add manager');
  await pressButton('Add Anaïs Bernard');

  await pressButton('Make manager');

  expect(await screen.findByText('Manager added')).toBeOnTheScreen();
});
