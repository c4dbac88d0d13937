import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunDetail } from '../../support/factories/runs';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { failConnection } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

/** Publishes a duplicate of run. The first response of creationRoute is lost. */
async function publishWithLostResponse(run, creationRoute, updateRoute) {
  const { requests } = renderApp({
    path: 'plan-run?duplicatedRunId=run-id',
    routes: {
      'GET /me/admin-groups': [],
      'GET /runs/run-id': run,
      [creationRoute]: jest
        .fn(() => ({ ...run, id: 'created-id' }))
        .mockImplementationOnce(failConnection),
      [updateRoute]: null,
    },
  });
  await pressButton(/^Date: /);
  fireEvent(screen.getByLabelText('Picker'), 'confirm', new Date(2099, 5, 1));
  await pressButton(/^Publish/);
  await screen.findByText(/needs a connection/);
  return requests;
}

describe('a run', () => {
  const updateRoute = 'PUT /runs/created-id';
  const publishRun = () =>
    publishWithLostResponse(buildRunDetail(), 'POST /runs', updateRoute);

  it('gets the title that was changed before the retry', async () => {
    const requests = await publishRun();
    await fillField('Title', 'Hill repeats');

    await pressButton('Publish run');

    const request = await waitForRequest(requests, updateRoute);
    expect(request.body.title).toBe('Hill repeats');
  });

  it('gets the repetition that was turned on before the retry', async () => {
    const requests = await publishRun();
    fireEvent(
      screen.getByRole('switch', { name: 'Repeat weekly' }),
      'valueChange',
      true,
    );

    await pressButton('Publish run');

    const request = await waitForRequest(requests, updateRoute);
    expect(request.body.isWeekly).toBe(true);
  });
});

describe('a race', () => {
  it('gets the title that was changed before the retry', async () => {
    const race = buildRunDetail({
      type: 'race',
      organisation: { id: 'organisation-id', name: 'Solvik IF' },
    });
    const updateRoute = 'PUT /events/created-id';
    const requests = await publishWithLostResponse(
      race,
      'POST /events',
      updateRoute,
    );
    await fillField('Title', 'Harbour 10K');

    await pressButton('Publish race');

    const request = await waitForRequest(requests, updateRoute);
    expect(request.body.title).toBe('Harbour 10K');
  });
});
