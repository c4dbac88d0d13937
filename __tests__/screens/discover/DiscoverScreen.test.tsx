import { fireEvent, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { buildGroupDetail } from '../../support/factories/groups';
import { buildUserSummary } from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const RUNNER_PAGE = buildPage([
  { id: 'user-id', runner: buildUserSummary({ bio: '' }) },
]);

it('lists the runners that match the selected level', async () => {
  renderApp({
    routes: {
      'GET /discover': ({ params }) =>
        params.get('levels') === '3' ? RUNNER_PAGE : EMPTY_PAGE,
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Level: Any' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Steady' }));
  fireEvent.press(screen.getByRole('button', { name: 'Show results' }));

  expect(await screen.findByText('Anaïs Bernard')).toBeOnTheScreen();
});

it('widens the radius from the empty state', async () => {
  renderApp({
    routes: {
      'GET /discover': ({ params }) =>
        params.get('radiusKm') === '50' ? RUNNER_PAGE : EMPTY_PAGE,
    },
  });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Search within 50 km' }),
  );

  expect(await screen.findByText('Anaïs Bernard')).toBeOnTheScreen();
});

it('sums the results of the pins on the map', async () => {
  const pins = [
    { lat: 57.7, lng: 11.9, resultCount: 2 },
    { lat: 57.8, lng: 12, resultCount: 1 },
  ];
  renderApp({
    routes: { 'GET /discover': RUNNER_PAGE, 'GET /discover/pins': pins },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Map' }));

  expect(await screen.findByText(/3 runners in this area/)).toBeOnTheScreen();
});

it('keeps the level filter when the filters change in a segment without levels', async () => {
  renderApp({ routes: { 'GET /discover': EMPTY_PAGE } });
  await pressButton('Level: Any');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Steady' }));
  await pressButton('Show results');
  fireEvent.press(screen.getByRole('radio', { name: 'Clubs' }));
  await pressButton('Activity: Any');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Trail' }));
  await pressButton('Show results');

  fireEvent.press(screen.getByRole('radio', { name: 'Runners' }));

  expect(
    await screen.findByRole('button', { name: 'Level: Steady' }),
  ).toBeOnTheScreen();
});

it('opens the search area from the empty state', async () => {
  renderApp({ routes: { 'GET /discover': EMPTY_PAGE } });

  await pressButton('Try another town');

  expect(screen.getByLabelText('Search for a town')).toBeOnTheScreen();
});

it('selects Around me once location is turned on', async () => {
  let result = { status: 'denied' };
  const location = {
    getCurrentPosition: async () => result,
    requestPermission: async () => {
      result = { status: 'available', position: { lat: 57.7, lng: 11.9 } };
      return true;
    },
  };
  renderApp({
    routes: { 'GET /discover': EMPTY_PAGE },
    services: { location },
  });
  await pressButton(/^Search area/);

  await pressButton('Turn on');

  expect(await screen.findByText('Around me · 25 km')).toBeOnTheScreen();
});

function FakeMapWithMarkers({ markers }) {
  return (
    <View>
      {markers.map(({ id, label, onPress }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

it('updates the card of a pin after the user has joined its group', async () => {
  let group = buildGroupDetail({ requiresApproval: false });
  renderApp({
    services: { MapView: FakeMapWithMarkers },
    routes: {
      'GET /discover': () => buildPage([{ id: group.id, group }]),
      'GET /discover/pins': [
        { lat: group.lat, lng: group.lng, resultCount: 1 },
      ],
      'GET /groups/group-id': () => group,
      'GET /groups/group-id/runs': EMPTY_PAGE,
      'PUT /groups/group-id/membership': () => {
        group = { ...group, viewerStatus: 'member' };
        return { isPending: false };
      },
    },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Groups' }));
  await pressButton('Map');
  await pressButton('1 group');
  await pressButton(/Skatås Trail Crew/);
  await pressButton('Join group');
  await screen.findByText('You are a member');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /You are a member/ }),
  ).toBeOnTheScreen();
});
