import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildQuota, buildRoute } from '../../support/factories/routes';
import { buildOverview } from '../../support/factories/subscriptions';
import {
  buildErrorResponse,
  buildPage,
  EMPTY_PAGE,
} from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const UNLOCK = 'PUT /routes/route-id/unlock';

function renderLibrary(route, routes = {}) {
  return renderApp({
    path: 'routes',
    routes: {
      'GET /routes': buildPage([route]),
      'GET /routes/route-id': buildRoute(),
      'GET /me/library-quota': buildQuota(),
      [UNLOCK]: buildQuota({ usedCount: 4 }),
      ...routes,
    },
  });
}

function filterRequests(requests, route) {
  return requests.filter(request => request.route === route);
}

function getLastSearchParam(requests, name) {
  return filterRequests(requests, 'GET /routes').at(-1).params.get(name);
}

it('shows the used quota', async () => {
  renderLibrary(buildRoute());

  expect(await screen.findByText('3/5 free routes opened')).toBeVisible();
});

it('marks an unlocked route', async () => {
  renderLibrary(buildRoute({ access: 'unlocked' }));

  expect(await screen.findByText('Unlocked')).toBeVisible();
});

it('unlocks a locked route once for a double press', async () => {
  const { requests } = renderLibrary(buildRoute({ access: 'locked' }));
  const card = await screen.findByText('Two bridges loop');

  fireEvent.press(card);
  fireEvent.press(card);

  await screen.findByText('Download GPX');
  expect(filterRequests(requests, UNLOCK)).toHaveLength(1);
});

it('opens an unlocked route without an unlock request', async () => {
  const { requests } = renderLibrary(buildRoute({ access: 'unlocked' }));

  fireEvent.press(await screen.findByText('Two bridges loop'));

  await screen.findByText('Download GPX');
  expect(filterRequests(requests, UNLOCK)).toEqual([]);
});

it('opens the paywall when the quota is exceeded', async () => {
  renderLibrary(buildRoute({ access: 'locked' }), {
    'GET /me/subscriptions': buildOverview(),
    [UNLOCK]: () => buildErrorResponse(403, 'library_quota_exceeded'),
  });

  fireEvent.press(await screen.findByText('Two bridges loop'));

  expect(
    await screen.findByText('You’ve opened 5/5 free library routes.'),
  ).toBeVisible();
});

it('searches for the trimmed text', async () => {
  const { requests } = renderLibrary(buildRoute());
  await screen.findByText('Two bridges loop');

  fireEvent.changeText(
    screen.getByPlaceholderText('Search by place or name'),
    ' Mölndal ',
  );

  await waitFor(() =>
    expect(getLastSearchParam(requests, 'query')).toBe('Mölndal'),
  );
});

it('filters by the distance that a screen reader sets', async () => {
  const { requests } = renderLibrary(buildRoute());
  fireEvent.press(await screen.findByRole('button', { name: 'Distance: any' }));

  fireEvent(screen.getByLabelText('Distance, minimum'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(() =>
    expect(getLastSearchParam(requests, 'minDistanceM')).toBe('3000'),
  );
});

it('hides the empty state while filters are being cleared', async () => {
  renderLibrary(buildRoute(), {
    'GET /routes': ({ params }) =>
      params.has('activities') ? EMPTY_PAGE : buildPage([buildRoute()]),
  });
  await pressButton('Activity: any');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Trail' }));
  await pressButton('Show routes');

  await pressButton('Clear search and filters');

  expect(screen.queryByText('No routes here yet')).toBeNull();
});

it('explains an empty My routes', async () => {
  renderApp({ path: 'my-routes', routes: { 'GET /me/routes': EMPTY_PAGE } });

  expect(await screen.findByText('You have no routes yet')).toBeVisible();
});

it('shares a private route from its menu', async () => {
  const { requests } = renderApp({
    path: 'my-routes',
    routes: {
      'GET /me/routes': buildPage([
        buildRoute({ access: 'own', isShared: false }),
      ]),
      'PATCH /routes/route-id': null,
    },
  });
  fireEvent.press(await screen.findByLabelText('Options for Two bridges loop'));

  fireEvent.press(await screen.findByText('Share to the library'));

  await screen.findByText('Shared to the library');
  expect(filterRequests(requests, 'PATCH /routes/route-id')[0].body).toEqual({
    isShared: true,
  });
});

it('keeps a typed route name when the edit sheet is dismissed', async () => {
  renderApp({
    path: 'my-routes',
    routes: { 'GET /me/routes': buildPage([buildRoute({ access: 'own' })]) },
  });
  await pressButton('Options for Two bridges loop');
  await pressButton('Rename or edit');
  fireEvent.changeText(
    await screen.findByLabelText('Route name'),
    'Harbour loop',
  );

  await pressButton('Close');
  await pressButton('Options for Two bridges loop');
  await pressButton('Rename or edit');

  expect(await screen.findByLabelText('Route name')).toHaveDisplayValue(
    'Harbour loop',
  );
});
