import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildGpx,
  buildRoute,
  buildTrackPoint,
} from '../../support/factories/routes';
import { buildOwnProfile } from '../../support/factories/users';
import { buildErrorResponse, EMPTY_PAGE } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { failConnection } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

const FILE = { uri: 'file:///run.gpx', name: 'run.gpx', sizeBytes: 300 };
const GPX_WITHOUT_ELEVATION = buildGpx(
  buildTrackPoint(0, '') + buildTrackPoint(1, ''),
);

const failRequest = () => buildErrorResponse(503, 'service_unavailable');

async function importText(readText, routes = {}) {
  const { requests } = renderApp({
    path: 'my-routes',
    routes: {
      'GET /me/routes': EMPTY_PAGE,
      'POST /media': { id: 'upload-id', url: '/media/upload-id' },
      'POST /routes': buildRoute(),
      'GET /routes/route-id': buildRoute(),
      ...routes,
    },
    services: {
      documentPicker: { pickFile: async () => FILE },
      fileSystem: {
        readBytes: async () => new TextEncoder().encode(readText()),
        createUploadBody: async () => new FormData(),
      },
    },
  });
  fireEvent.press(await screen.findByText('New route'));
  const importButton = await screen.findByText('Import');
  await act(async () => fireEvent.press(importButton));
  return requests;
}

it('shows the reading state before it reads the file', async () => {
  let wasStateVisible = false;
  await importText(() => {
    wasStateVisible = screen.queryByText('Reading file…') !== null;
    return buildGpx();
  });

  await screen.findByText('Save route');

  expect(wasStateVisible).toBe(true);
});

it('names the cause of an unreadable file', async () => {
  await importText(() => buildGpx(buildTrackPoint(0)));

  expect(await screen.findByText('File not readable')).toBeVisible();
  expect(screen.getByText(/fewer than 2 points/)).toBeVisible();
});

it('saves a private route with the name in the file and its upload', async () => {
  const requests = await importText(buildGpx);

  fireEvent.press(await screen.findByText('Save route'));

  await screen.findByText('Download GPX');
  expect(
    requests.find(({ route }) => route === 'POST /routes').body,
  ).toMatchObject({
    name: 'Skatås åttan',
    isShared: false,
    originalFileId: 'upload-id',
  });
});

it('defaults to the user’s activity when the profile loads after the file was read', async () => {
  let resolveProfile;
  const profileResponse = new Promise(resolve => (resolveProfile = resolve));
  await importText(buildGpx, { 'GET /me/profile': () => profileResponse });
  await waitFor(() => expect(screen.queryByText('Reading file…')).toBeNull());

  resolveProfile(buildOwnProfile({ activities: ['hiking'] }));

  expect(await screen.findByRole('radio', { name: 'Hiking' })).toBeChecked();
});

it('retries a failed save without uploading again', async () => {
  const saveRoute = jest
    .fn(() => buildRoute())
    .mockImplementationOnce(failRequest);
  const requests = await importText(buildGpx, { 'POST /routes': saveRoute });
  fireEvent.press(await screen.findByText('Save route'));
  await screen.findByText(/having trouble/);

  fireEvent.press(await screen.findByText('Save route'));

  await screen.findByText('Download GPX');
  expect(requests.filter(({ route }) => route === 'POST /media')).toHaveLength(
    1,
  );
});

it('keeps the form when saving has no connection', async () => {
  await importText(buildGpx, { 'POST /media': failConnection });
  fireEvent.changeText(await screen.findByLabelText('Route name'), 'Lake loop');

  await pressButton('Save route');

  expect(await screen.findByText(/needs a connection/)).toBeVisible();
  expect(screen.getByDisplayValue('Lake loop')).toBeVisible();
});

it('fetches the elevation of a file that has none', async () => {
  await importText(() => GPX_WITHOUT_ELEVATION, {
    'POST /geodata/elevations': ({ body }) => ({
      elevationsM: body.points.map((_, index) => 10 + index),
    }),
  });

  expect(await screen.findByLabelText(/between 10 m and 265 m/)).toBeVisible();
});

it('offers no save when the elevation lookup fails', async () => {
  await importText(() => GPX_WITHOUT_ELEVATION, {
    'POST /geodata/elevations': failRequest,
  });

  await screen.findByText('Couldn’t look up the elevation');

  expect(screen.queryByText('Save route')).toBeNull();
});
