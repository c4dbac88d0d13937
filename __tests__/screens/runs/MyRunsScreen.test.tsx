import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunSummary } from '../../support/factories/runs';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

it('lists the runs of the selected category', async () => {
  const listRuns = ({ params }) =>
    buildPage([buildRunSummary({ title: `A ${params.get('category')} run` })]);
  renderApp({ path: 'me/runs', routes: { 'GET /me/runs': listRuns } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByText('A past run')).toBeOnTheScreen();
});

it('offers to plan a run when the user organises none', async () => {
  renderApp({ path: 'me/runs', routes: { 'GET /me/runs': EMPTY_PAGE } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Organising' }));

  expect(
    await screen.findByRole('button', { name: 'Plan a run' }),
  ).toBeOnTheScreen();
});
