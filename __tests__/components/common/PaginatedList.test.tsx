import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunSummary } from '../../support/factories/runs';
import { buildRunSearchPage } from '../../support/factories/runSearch';
import { buildErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

it('loads the list after "Try again"', async () => {
  const listRuns = jest
    .fn(() => buildRunSearchPage([buildRunSummary()]))
    .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'));
  renderApp({ path: 'runs', routes: { 'GET /runs': listRuns } });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Riverside easy 8')).toBeOnTheScreen();
});

it('appends the next page', async () => {
  const listRuns = ({ params }) =>
    params.has('cursor')
      ? buildRunSearchPage([
          buildRunSummary({ id: 'second-id', title: 'Second page run' }),
        ])
      : buildRunSearchPage([buildRunSummary()], { nextCursor: 'cursor' });
  renderApp({ path: 'runs', routes: { 'GET /runs': listRuns } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Second page run')).toBeOnTheScreen();
  expect(screen.getByText('Riverside easy 8')).toBeOnTheScreen();
});
