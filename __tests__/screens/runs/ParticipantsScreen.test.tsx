import { screen } from '@testing-library/react-native';
import { buildRunDetail } from '../../support/factories/runs';
import { buildUserSummary } from '../../support/factories/users';
import { buildPage } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PARTICIPANT = buildUserSummary({
  id: 'participant-id',
  displayName: 'Lou Petit',
});

function renderParticipants(canManage) {
  renderApp({
    path: 'runs/run-id/participants',
    routes: {
      'GET /runs/run-id': buildRunDetail({ canManage }),
      'GET /runs/run-id/participants': buildPage([
        buildUserSummary(),
        PARTICIPANT,
      ]),
      'DELETE /runs/run-id/participants/participant-id': null,
    },
  });
}

it('removes a participant after a confirmation', async () => {
  renderParticipants(true);
  await pressButton('Remove Lou Petit');

  await pressButton('Remove from run');

  expect(await screen.findByText('Lou Petit was removed')).toBeOnTheScreen();
});

it('offers no removal to a runner who does not manage the run', async () => {
  renderParticipants(false);

  await screen.findByText(/^Organiser/);

  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

it('shows the not-found state for a hidden run', async () => {
  renderApp({ path: 'runs/run-id/participants' });

  expect(await screen.findByText('This run isn’t available')).toBeOnTheScreen();
});
