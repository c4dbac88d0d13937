import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildOwnProfile } from '../../support/factories/users';
import { buildErrorResponse } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const DEGREES_PER_KM = 1 / 111.195;

function buildPosition(northKm) {
  return { lat: 57 + northKm * DEGREES_PER_KM, lng: 12 };
}

/** Returns a straight leg on a slope that rises 10 m a kilometre to the north. */
function buildLeg({ body: { start, end } }) {
  const points = [start, end].map(({ lat, lng }) => ({
    lat,
    lng,
    elevationM: 5 + ((lat - 57) / DEGREES_PER_KM) * 10,
  }));
  return { points };
}

/** Returns a leg handler whose requests stay unanswered until respond() answers the oldest. */
function createDeferredLegs() {
  const responders = [];
  return {
    handleLeg: request =>
      new Promise(resolve => responders.push(() => resolve(buildLeg(request)))),
    waitForRequest: () => waitFor(() => expect(responders).not.toEqual([])),
    async respond() {
      await this.waitForRequest();
      await act(async () => responders.shift()());
    },
  };
}

function refuseSnapping(code) {
  return request =>
    request.body.isStraight ? buildLeg(request) : buildErrorResponse(422, code);
}

function renderEditor({
  handleLeg = buildLeg,
  routes = {},
  services = {},
} = {}) {
  return renderApp({
    path: 'route-editor',
    routes: { 'POST /geodata/legs': handleLeg, ...routes },
    services: {
      MapView: props => <View aria-label="Map" {...props} />,
      ...services,
    },
  });
}

async function openEditor(options) {
  const { requests } = renderEditor(options);
  await screen.findByText('Tap the map to set your start');
  return route =>
    requests
      .filter(request => request.route === route)
      .map(request => request.body);
}

function tapMap(...northKms) {
  for (const northKm of northKms) {
    fireEvent.press(screen.getByLabelText('Map'), buildPosition(northKm));
  }
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function findProfile(length) {
  return screen.findByLabelText(
    new RegExp(`^Elevation profile.* over ${length}$`),
  );
}

it('disables saving while the route has no leg', async () => {
  await openEditor();

  tapMap(0);

  expect(getButton('Save route')).toBeDisabled();
});

it('shows the gain of the drawn legs', async () => {
  await openEditor();

  tapMap(0, 2, 3);

  await findProfile('3.0 km');
  expect(screen.getByText('30 m')).toBeOnTheScreen();
});

it('requests the legs of fast taps in order', async () => {
  const getBodies = await openEditor();

  tapMap(0, 2, 1, 4);

  await findProfile('6.0 km');
  expect(
    getBodies('POST /geodata/legs').map(({ start, end }) => [start, end]),
  ).toEqual([
    [buildPosition(0), buildPosition(2)],
    [buildPosition(2), buildPosition(1)],
    [buildPosition(1), buildPosition(4)],
  ]);
});

it('ignores the response for a leg that was undone during its request', async () => {
  const deferredLegs = createDeferredLegs();
  await openEditor({ handleLeg: deferredLegs.handleLeg });
  tapMap(0, 5);
  await deferredLegs.waitForRequest();

  await pressButton('Undo');
  tapMap(2);
  await deferredLegs.respond();
  await deferredLegs.respond();

  expect(await findProfile('2.0 km')).toBeOnTheScreen();
});

it('disables saving while a leg is pending', async () => {
  const deferredLegs = createDeferredLegs();
  await openEditor({ handleLeg: deferredLegs.handleLeg });

  tapMap(0, 1, 2);
  await deferredLegs.respond();

  await findProfile('1.0 km');
  expect(getButton('Finding the way…')).toBeDisabled();
});

it('removes the last leg on undo', async () => {
  await openEditor();
  tapMap(0, 1, 3);
  await findProfile('3.0 km');

  await pressButton('Undo');

  expect(await findProfile('1.0 km')).toBeOnTheScreen();
});

it('clears the route after a confirmation', async () => {
  await openEditor();
  tapMap(0, 1);
  await findProfile('1.0 km');

  await pressButton('Clear');
  await pressButton('Clear route');

  expect(
    await screen.findByText('Tap the map to set your start'),
  ).toBeOnTheScreen();
});

it('closes the loop with "Back to start"', async () => {
  await openEditor();
  tapMap(0, 2);

  await pressButton('Back to start');

  await findProfile('4.0 km');
  expect(getButton('Back to start')).toBeDisabled();
});

it('repeats a failed request on "Try again"', async () => {
  const handleLeg = jest
    .fn(buildLeg)
    .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'));
  await openEditor({ handleLeg });
  tapMap(0, 1, 2);

  await pressButton('Try again');

  expect(await findProfile('2.0 km')).toBeOnTheScreen();
});

it.each([
  ['no_path_data', 'We have no map of the paths here.'],
  ['no_path_found', 'There’s no walking path between those points.'],
])('offers a straight leg after %s', async (code, expectedMessage) => {
  await openEditor({ handleLeg: refuseSnapping(code) });
  tapMap(0, 1);
  await screen.findByText(expectedMessage);

  await pressButton('Use straight line');

  expect(await findProfile('1.0 km')).toBeOnTheScreen();
});

it('continues with the later taps after a failed point is removed', async () => {
  const handleLeg = jest
    .fn(buildLeg)
    .mockReturnValueOnce(buildErrorResponse(422, 'leg_too_long'));
  await openEditor({ handleLeg });
  tapMap(0, 20, 2);

  await pressButton('Remove point');

  expect(await findProfile('2.0 km')).toBeOnTheScreen();
});

it('requests straight legs while "Follow paths" is off', async () => {
  await openEditor({ handleLeg: refuseSnapping('no_path_data') });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Follow paths' }));
  tapMap(0, 1);

  expect(await findProfile('1.0 km')).toBeOnTheScreen();
});

it('says that there is no elevation data instead of showing 0 m', async () => {
  await openEditor({
    handleLeg: ({ body: { start, end } }) => ({
      points: [start, end].map(point => ({ ...point, elevationM: null })),
    }),
  });

  tapMap(0, 1);

  await screen.findByText('No elevation data for this route.');
  expect(screen.queryByText('0 m')).toBeNull();
});

it('saves the joined legs as a private route by default', async () => {
  const getBodies = await openEditor();
  tapMap(0, 1, 2);
  await findProfile('2.0 km');

  await pressButton('Save route');
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Northbound');
  await pressButton('Save');

  await waitFor(() =>
    expect(getBodies('POST /routes')).toMatchObject([
      {
        name: 'Northbound',
        isShared: false,
        points: [0, 1, 2]
          .map(buildPosition)
          .map(({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lng })),
      },
    ]),
  );
});

it('defaults to the user’s activity when the profile loads after the editor was opened', async () => {
  let resolveProfile;
  const profileResponse = new Promise(resolve => (resolveProfile = resolve));
  renderEditor({ routes: { 'GET /me/profile': () => profileResponse } });
  await screen.findByRole('button', { name: 'Close' });
  resolveProfile(buildOwnProfile({ activities: ['hiking'] }));
  await screen.findByLabelText('Map');
  tapMap(0, 1);
  await findProfile('1.0 km');

  await pressButton('Save route');

  expect(screen.getByRole('radio', { name: 'Hiking' })).toBeChecked();
});

it('asks before closing with a drawn route', async () => {
  await openEditor();
  tapMap(0, 1);
  await findProfile('1.0 km');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('centres the map on the position', async () => {
  const position = { lat: 42.5, lng: 1.5 };
  const location = {
    requestPermission: async () => true,
    getCurrentPosition: async () => ({ status: 'available', position }),
  };
  await openEditor({ services: { location } });

  await pressButton('Go to my location');

  await waitFor(() =>
    expect(screen.getByLabelText('Map').props.bounds.north).toBeCloseTo(
      position.lat,
      1,
    ),
  );
});

it('explains a denied location permission', async () => {
  await openEditor();

  await pressButton('Go to my location');

  expect(await screen.findByText(/^Allow location/)).toBeOnTheScreen();
});
