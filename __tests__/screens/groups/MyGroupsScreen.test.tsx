import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildGroupDetail,
  buildGroupSummary,
} from '../../support/factories/groups';
import { GOTHENBURG } from '../../support/factories/users';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import { findRequests, GROUP_PATH, pressButtons } from '../../support/groups';
import { fillField } from '../../support/interactions';
import { failConnection } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

function renderMyGroups(groups, routes = {}) {
  return renderApp({
    path: 'me/groups',
    routes: {
      'GET /me/groups': buildPage(groups),
      'POST /groups': buildGroupSummary(),
      [`GET ${GROUP_PATH}`]: buildGroupDetail({ viewerStatus: 'admin' }),
      ...routes,
    },
  });
}

it('lists open requests under one heading', async () => {
  renderMyGroups(
    ['first', 'second'].map(id =>
      buildGroupSummary({ id, viewerStatus: 'pending' }),
    ),
  );

  expect(await screen.findAllByText('Waiting for approval')).toHaveLength(1);
});

it('opens the pending tab of a group with requests', async () => {
  renderMyGroups([
    buildGroupSummary({ viewerStatus: 'admin', pendingRequestCount: 3 }),
  ]);

  fireEvent.press(await screen.findByText('3 requests'));

  expect(await screen.findByRole('radio', { name: 'Pending' })).toBeChecked();
});

it('shows an inline error for a blank group name', async () => {
  renderMyGroups([]);

  await pressButtons('Start a group', 'Create group');

  expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
});

it('creates a group in the home town by default', async () => {
  const { requests } = renderMyGroups([]);
  await pressButtons('Start a group');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Hill Crew ');

  await pressButtons('Create group');

  await screen.findByText('You are an admin');
  expect(findRequests(requests, 'POST /groups')[0].body).toMatchObject({
    name: 'Hill Crew',
    townId: GOTHENBURG.id,
  });
});

it('retries a failed creation with the same idempotency key', async () => {
  const createGroup = jest
    .fn(() => buildGroupSummary())
    .mockImplementationOnce(() =>
      buildErrorResponse(503, 'service_unavailable'),
    );
  const { requests } = renderMyGroups([], { 'POST /groups': createGroup });
  await pressButtons('Start a group');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hill Crew');
  await pressButtons('Create group');
  await screen.findByText(/having trouble/);

  await pressButtons('Create group');

  await screen.findByText('You are an admin');
  const [firstKey, secondKey] = findRequests(requests, 'POST /groups').map(
    ({ body }) => body.idempotencyKey,
  );
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

it('saves the changes made between a lost response and the retry', async () => {
  const updateRoute = `PUT ${GROUP_PATH}`;
  const createGroup = jest
    .fn(() => buildGroupSummary())
    .mockImplementationOnce(failConnection);
  const { requests } = renderMyGroups([], {
    'POST /groups': createGroup,
    [updateRoute]: null,
  });
  await pressButtons('Start a group');
  await fillField('Name', 'Hill Crew');
  await pressButtons('Create group');
  await screen.findByText(/needs a connection/);
  await fillField('Name', 'Ridge Crew');

  await pressButtons('Create group');

  await screen.findByText('You are an admin');
  expect(findRequests(requests, updateRoute)[0].body.name).toBe('Ridge Crew');
});
