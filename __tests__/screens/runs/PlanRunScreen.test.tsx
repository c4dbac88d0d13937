import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildRouteSnapshot,
  buildRunDetail,
} from '../../support/factories/runs';
import { buildErrorResponse } from '../../support/fakeApi';
import { pressButton, waitForRequest } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const GROUP = {
  id: 'group-id',
  name: 'Skatås Trail Crew',
  activity: 'trail',
  level: 4,
};
const EDIT_QUERY = 'editedRunId=run-id';
const DUPLICATE_QUERY = 'duplicatedRunId=run-id';

function renderForm(query = '', routes = {}) {
  return renderApp({
    path: `plan-run?${query}`,
    routes: {
      'GET /me/admin-groups': [GROUP],
      'GET /runs/run-id': buildRunDetail({ canManage: true }),
      'PUT /runs/run-id': null,
      ...routes,
    },
  });
}

async function pickDate() {
  await pressButton(/^Date: /);
  fireEvent(screen.getByLabelText('Picker'), 'confirm', new Date(2099, 5, 1));
}

it('shows an inline error for each missing field', async () => {
  renderForm();

  await pressButton('Publish run');

  for (const message of [
    'Give the run a title.',
    'Choose a date.',
    'Choose a time.',
    'Choose where to meet.',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it('requires a pin for the meeting point', async () => {
  renderForm();
  await pressButton(/^Meeting point/);
  fireEvent.changeText(screen.getByLabelText('Name of the spot'), 'Heden');

  await pressButton('Meet here');

  expect(
    screen.getByRole('button', { name: 'Meeting point: Choose on the map' }),
  ).toBeOnTheScreen();
});

it('prefills the activity, length and meeting point from a route', async () => {
  const route = buildRouteSnapshot({
    id: 'route-id',
    activity: 'trail',
    lat: 57.7,
    lng: 11.9,
  });

  renderForm('routeId=route-id', { 'GET /routes/route-id': route });

  expect(
    await screen.findByText('Start of Two bridges loop'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Length (km)')).toHaveDisplayValue('8.2');
  expect(screen.getByRole('radio', { name: 'Trail' })).toBeChecked();
});

it('duplicates every value except the date', async () => {
  renderForm(DUPLICATE_QUERY);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Riverside easy 8',
  );
  expect(
    screen.getByRole('button', { name: 'Date: Choose' }),
  ).toBeOnTheScreen();
});

it('repeats the idempotency key when a failed request is retried', async () => {
  const { requests } = renderForm(DUPLICATE_QUERY, {
    'POST /runs': () => buildErrorResponse(503, 'service_unavailable'),
  });
  await pickDate();
  await pressButton('Publish run');
  await screen.findByText(/having trouble/);

  await pressButton('Publish run');

  await waitFor(() =>
    expect(requests.filter(({ route }) => route === 'POST /runs')).toHaveLength(
      2,
    ),
  );
  const [firstRequest, secondRequest] = requests.filter(
    ({ route }) => route === 'POST /runs',
  );
  expect(secondRequest.body.idempotencyKey).toBe(
    firstRequest.body.idempotencyKey,
  );
});

it('names a nonexistent local time and keeps the form', async () => {
  renderForm(EDIT_QUERY, {
    'PUT /runs/run-id': () => buildErrorResponse(422, 'nonexistent_local_time'),
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Night run');

  await pressButton('Save changes');

  expect(await screen.findByText(/the clocks go forward/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night run');
});

it('asks before making a public run members-only', async () => {
  const { requests } = renderForm(EDIT_QUERY);
  fireEvent.press(
    await screen.findByRole('radio', { name: 'Skatås Trail Crew members' }),
  );
  await pressButton('Save changes');

  await pressButton('Make members only');

  await screen.findByText('Changes saved');
  const request = await waitForRequest(requests, 'PUT /runs/run-id');
  expect(request.body).toMatchObject({
    groupId: GROUP.id,
    isMembersOnly: true,
    isRemovalConfirmed: true,
  });
});

it('asks before discarding changes', async () => {
  renderForm();
  await pressButton('More places');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
