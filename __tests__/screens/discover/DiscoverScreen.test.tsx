import { fireEvent, screen } from '@testing-library/react-native';
import { buildUserSummary } from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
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

  fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));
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
