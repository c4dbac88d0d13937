import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunDetail } from '../support/factories/runs';
import { fillField, pressButton } from '../support/interactions';
import { createFakeNetwork, failConnection } from '../support/offline';
import { renderApp } from '../support/renderApp';

const CONNECTION_MESSAGE = /This needs a connection/;

it('says that joining needs a connection', async () => {
  renderApp({
    path: 'runs/run-id',
    routes: {
      'GET /runs/run-id': buildRunDetail(),
      'PUT /runs/run-id/participation': failConnection,
    },
  });

  await pressButton('Join run');

  expect(await screen.findByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
});

it('keeps the run form when publishing has no connection', async () => {
  const networkStatus = createFakeNetwork();
  renderApp({
    path: 'plan-run?duplicatedRunId=run-id',
    services: { networkStatus },
    routes: {
      'GET /me/admin-groups': [],
      'GET /runs/run-id': buildRunDetail({ canManage: true }),
      'POST /runs': failConnection,
    },
  });
  await fillField('Title', 'Hill repeats');
  await pressButton(/^Date: /);
  fireEvent(screen.getByLabelText('Picker'), 'confirm', new Date(2099, 5, 1));
  await networkStatus.setConnected(false);

  await pressButton('Publish run');

  expect(await screen.findByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Hill repeats')).toBeOnTheScreen();
});
