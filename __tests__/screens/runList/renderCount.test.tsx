import { fireEvent, screen } from '@testing-library/react-native';
import { RunListFigures } from '../../../src/components/runList/RunListFigures';
import { buildRunDetail, buildRunSummary } from '../../support/factories/runs';
import {
  buildNameSearchResult,
  buildRunSearchPage,
} from '../../support/factories/runSearch';
import { renderApp } from '../../support/renderApp';

// Each render of a card renders its figures, so the mock's calls count the card's renders.
jest.mock('../../../src/components/runList/RunListFigures', () => ({
  RunListFigures: jest.fn(() => null),
}));

function listRenderedRunIds() {
  return jest.mocked(RunListFigures).mock.calls.map(([{ run }]) => run.id);
}

async function renderTwoRuns() {
  let viewerStatus = 'none';
  renderApp({
    path: 'runs',
    routes: {
      'GET /runs': () =>
        buildRunSearchPage([
          buildRunSummary({ viewerStatus }),
          buildRunSummary({ id: 'other-id', title: 'Friday bun run' }),
        ]),
      'GET /name-search': buildNameSearchResult(),
      'GET /runs/run-id': () => buildRunDetail({ viewerStatus }),
      'PUT /runs/run-id/participation': () => {
        viewerStatus = 'participant';
      },
    },
  });
  await screen.findByText('Friday bun run');
  jest.mocked(RunListFigures).mockClear();
}

it('renders no card while the user types a search', async () => {
  await renderTwoRuns();

  fireEvent.changeText(screen.getByRole('searchbox'), 'z');
  fireEvent.changeText(screen.getByRole('searchbox'), 'ze');
  await screen.findByText('Nothing called “ze”');

  expect(listRenderedRunIds()).toEqual([]);
});

it('renders only the joined card after joining', async () => {
  await renderTwoRuns();

  fireEvent.press(screen.getByText('Riverside easy 8'));
  fireEvent.press(await screen.findByRole('button', { name: 'Join run' }));
  await screen.findByRole('button', { name: 'Leave run' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByText('Going');

  expect(listRenderedRunIds()).toEqual(['run-id']);
});
