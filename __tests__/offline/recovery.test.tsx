import { act, screen } from '@testing-library/react-native';
import { buildRunDetail } from '../support/factories/runs';
import { acceptSocket, FakeSocket } from '../support/fakeSocket';
import {
  advanceTime,
  createFakeNetwork,
  failConnection,
} from '../support/offline';
import { renderApp } from '../support/renderApp';

const RUN_TITLE = 'Riverside easy 8';
const ABNORMAL_CLOSE_CODE = 1006;
const EVENTS_MISSED_CLOSE_CODE = 1013;
const MAX_FIRST_BACKOFF_MS = 1000;

/** Opens a run whose first request gets firstResponse. Later requests succeed. */
function renderRun(firstResponse, services = {}) {
  const getRun = jest
    .fn(() => buildRunDetail())
    .mockImplementationOnce(firstResponse);
  renderApp({
    path: 'runs/run-id',
    services,
    routes: { 'GET /runs/run-id': getRun },
  });
}

it('loads a failed screen when the socket reconnects', async () => {
  renderRun(failConnection);
  await screen.findByText('No connection');
  await FakeSocket.instances.at(-1).emitClose(ABNORMAL_CLOSE_CODE);

  await acceptSocket();

  expect(await screen.findByText(RUN_TITLE)).toBeOnTheScreen();
});

it('loads a failed screen when the network returns', async () => {
  const networkStatus = createFakeNetwork(false);
  renderRun(failConnection, { networkStatus });
  await screen.findByText('No connection');

  await networkStatus.setConnected(true);

  expect(await screen.findByText(RUN_TITLE)).toBeOnTheScreen();
});

it('loads a screen whose request fails only after the network has returned', async () => {
  const networkStatus = createFakeNetwork(false);
  let rejectRequest;
  const firstResponse = new Promise((_resolve, reject) => {
    rejectRequest = reject;
  });
  renderRun(() => firstResponse, { networkStatus });
  await screen.findByRole('progressbar');
  await networkStatus.setConnected(true);

  await act(async () => rejectRequest(new TypeError('Network request failed')));

  expect(await screen.findByText(RUN_TITLE)).toBeOnTheScreen();
});

it('backs off from a server that closes each socket at once', async () => {
  renderApp();
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    const socket = await acceptSocket();
    await socket.emitClose(EVENTS_MISSED_CLOSE_CODE);
  }

  await advanceTime(MAX_FIRST_BACKOFF_MS);

  expect(FakeSocket.instances).toHaveLength(3);
});
