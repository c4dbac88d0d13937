import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SLOW_REQUEST_MS } from '../../src/components/common/StaleDataBanner';
import { buildRunDetail, buildRunSummary } from '../support/factories/runs';
import { buildErrorResponse, buildPage, EMPTY_PAGE } from '../support/fakeApi';
import { createFakeStorage } from '../support/fakeServices';
import {
  advanceTime,
  createFakeNetwork,
  failConnection,
  quitApp,
  stallResponse,
} from '../support/offline';
import { renderApp } from '../support/renderApp';

const RUN_TITLE = 'Riverside easy 8';
const RUN_PAGE = { ...buildPage([buildRunSummary()]), promotedItems: [] };
const CACHE_STORAGE_KEY = 'pacefolk.v1.responseCache';

/** Opens path until the run's title shows, quits, and returns the device's services. */
async function visitAndQuit(path, routes) {
  const { services } = renderApp({ path, routes });
  await screen.findByText(RUN_TITLE);
  await quitApp();
  return services;
}

it('shows the cached list and profile on a cold start before any response', async () => {
  const services = await visitAndQuit('runs', { 'GET /runs': RUN_PAGE });

  renderApp({
    path: 'runs',
    services,
    routes: { 'GET /runs': stallResponse, 'GET /me/profile': stallResponse },
  });

  expect(await screen.findByText(RUN_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Search area: Göteborg/)).toBeOnTheScreen();
});

it('shows the banner over cached content while a call is slow', async () => {
  const services = await visitAndQuit('runs', { 'GET /runs': RUN_PAGE });
  renderApp({ path: 'runs', services, routes: { 'GET /runs': stallResponse } });
  await screen.findByText(RUN_TITLE);

  await advanceTime(SLOW_REQUEST_MS);

  expect(screen.getByText(/^Slow connection/)).toBeOnTheScreen();
});

it('shows a joined run offline that was never opened', async () => {
  const joinedRun = buildRunDetail({ viewerStatus: 'participant' });
  const getRun = jest.fn(() => joinedRun);
  const { services } = renderApp({
    routes: {
      'GET /me/runs': ({ params }) =>
        params.get('category') === 'going'
          ? buildPage([joinedRun])
          : EMPTY_PAGE,
      'GET /runs/run-id': getRun,
    },
  });
  await waitFor(() => expect(getRun).toHaveBeenCalled());
  await quitApp();

  renderApp({
    path: 'runs/run-id',
    services: { ...services, networkStatus: createFakeNetwork(false) },
    routes: { 'GET /runs/run-id': failConnection },
  });

  expect(await screen.findByText('Stenpiren')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

it('removes a run from storage after its 404, lists included', async () => {
  const services = await visitAndQuit('runs', { 'GET /runs': RUN_PAGE });

  renderApp({ path: 'runs/run-id', services });
  await screen.findByText('This run isn’t available');
  await quitApp();

  expect(
    await services.keyValueStorage.getItem(CACHE_STORAGE_KEY),
  ).not.toContain(RUN_TITLE);
});

it('does not show a refused run again when the next request fails', async () => {
  const services = await visitAndQuit('runs/run-id', {
    'GET /runs/run-id': buildRunDetail(),
  });
  const getRun = jest
    .fn(failConnection)
    .mockReturnValueOnce(buildErrorResponse(403, 'forbidden'));
  renderApp({
    path: 'runs/run-id',
    services,
    routes: { 'GET /runs/run-id': getRun },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await screen.findByText('No connection');
  expect(screen.queryByText(RUN_TITLE)).toBeNull();
});

it('requests an "Around me" list only with the first position', async () => {
  let resolvePosition;
  const positionResult = new Promise(resolve => {
    resolvePosition = resolve;
  });
  const listRuns = jest.fn(() => RUN_PAGE);
  renderApp({
    path: 'runs',
    routes: { 'GET /runs': listRuns },
    services: {
      location: { getCurrentPosition: () => positionResult },
      keyValueStorage: createFakeStorage({
        'pacefolk.v1.searchArea': JSON.stringify({
          isAroundMe: true,
          town: null,
          radiusKm: 25,
        }),
      }),
    },
  });
  await screen.findByLabelText(/^Search area: Around me/);
  await advanceTime(1000);

  await act(async () =>
    resolvePosition({ status: 'available', position: { lat: 59, lng: 18 } }),
  );

  await screen.findByText(RUN_TITLE);
  expect(listRuns.mock.calls[0][0].headers.get('X-Position')).toBe('59,18');
});
