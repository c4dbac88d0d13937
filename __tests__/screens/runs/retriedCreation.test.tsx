import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunDetail } from '../../support/factories/runs';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { failConnection } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

it('saves the changes made between a lost response and the retry', async () => {
  const createRun = jest
    .fn(() => buildRunDetail({ id: 'created-id' }))
    .mockImplementationOnce(failConnection);
  const { requests } = renderApp({
    path: 'plan-run?duplicatedRunId=run-id',
    routes: {
      'GET /me/admin-groups': [],
      'GET /runs/run-id': buildRunDetail({ canManage: true }),
      'POST /runs': createRun,
      'PUT /runs/created-id': null,
    },
  });
  await pressButton(/^Date: /);
  fireEvent(screen.getByLabelText('Picker'), 'confirm', new Date(2099, 5, 1));
  await pressButton('Publish run');
  await screen.findByText(/needs a connection/);
  await fillField('Title', 'Hill repeats');

  await pressButton('Publish run');

  const request = await waitForRequest(requests, 'PUT /runs/created-id');
  expect(request.body.title).toBe('Hill repeats');
});
