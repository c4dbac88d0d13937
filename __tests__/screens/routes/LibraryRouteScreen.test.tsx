import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildQuota, buildRoute } from '../../support/factories/routes';
import { buildErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

function renderRoute(routes = {}, services = {}) {
  return renderApp({
    path: 'routes/route-id',
    routes: {
      'GET /routes/route-id': buildRoute(),
      'GET /me/library-quota': buildQuota(),
      ...routes,
    },
    services,
  });
}

function renderLockedRoute() {
  let isUnlocked = false;
  return renderRoute({
    'GET /routes/route-id': () =>
      isUnlocked ? buildRoute() : buildErrorResponse(403, 'route_locked'),
    'PUT /routes/route-id/unlock': () => {
      isUnlocked = true;
      return buildQuota();
    },
  });
}

it('spends no unlock on a deep link', async () => {
  const { requests } = renderLockedRoute();

  await screen.findByText(/You’ve opened 3\/5/);

  expect(requests.filter(({ route }) => route.endsWith('/unlock'))).toEqual([]);
});

it('shows a linked route after the user opens it', async () => {
  renderLockedRoute();

  fireEvent.press(await screen.findByText('Open route'));

  expect(await screen.findByText('Two bridges loop')).toBeVisible();
});

it('moves a marker along the line when the chart is touched', async () => {
  const MapView = jest.fn(() => <View />);
  renderRoute({}, { MapView });
  const plot = await screen.findByTestId('elevation-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 50 } });

  const { markers } = MapView.mock.lastCall[0];
  expect(markers.at(-1).coordinates.lat).toBeCloseTo(57.725, 4);
});

it('says that a route has no elevation', async () => {
  renderRoute({
    'GET /routes/route-id': buildRoute({
      gainM: null,
      lossM: null,
      profile: null,
    }),
  });

  expect(
    await screen.findByText('No elevation data for this route.'),
  ).toBeVisible();
});

it('shares the GPX under a safe file name', async () => {
  const { services } = renderRoute({
    'GET /routes/route-id': buildRoute({ name: '../Sjö: 5/10 km?' }),
    'GET /routes/route-id/gpx': () => new Response('<gpx/>'),
  });

  fireEvent.press(await screen.findByText('Download GPX'));

  await waitFor(() =>
    expect(services.share.shareFile).toHaveBeenCalledWith({
      fileName: 'Sjö-5-10-km.gpx',
      mimeType: 'application/gpx+xml',
      content: '<gpx/>',
    }),
  );
});
