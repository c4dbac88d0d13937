import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGroupSummary } from '../../support/factories/groups';
import { buildRunSummary } from '../../support/factories/runs';
import {
  buildNameSearchResult,
  buildRunSearchPage,
} from '../../support/factories/runSearch';
import { renderApp } from '../../support/renderApp';

function renderSearch(response) {
  return renderApp({
    path: 'runs',
    routes: {
      'GET /runs': buildRunSearchPage([]),
      'GET /name-search': response,
    },
  });
}

async function typeSearchText(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

function buildRaceResult(...titles) {
  return buildNameSearchResult({
    events: titles.map(title =>
      buildRunSummary({ id: title, type: 'race', title }),
    ),
  });
}

it('shows only the sections that have matches', async () => {
  renderSearch(buildNameSearchResult({ groups: [buildGroupSummary()] }));

  await typeSearchText('skatas');

  expect(
    await screen.findByRole('heading', { name: 'Groups' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('heading', { name: 'Group runs' }),
  ).not.toBeOnTheScreen();
});

it('expands a section', async () => {
  renderSearch(buildRaceResult('Race 1', 'Race 2', 'Race 3', 'Race 4'));
  await typeSearchText('race');

  fireEvent.press(await screen.findByRole('button', { name: /^Show 1 more/ }));

  expect(screen.getByText('Race 4')).toBeOnTheScreen();
});

it('names the text that has no match', async () => {
  renderSearch(buildNameSearchResult());

  await typeSearchText(' zermatt ');

  expect(await screen.findByText('Nothing called “zermatt”')).toBeOnTheScreen();
});

it('keeps the newer result when an older response arrives late', async () => {
  let sendLateResponse;
  renderSearch(({ params }) =>
    params.get('query') === 'old'
      ? new Promise(resolve => (sendLateResponse = resolve))
      : buildRaceResult('New race'),
  );
  await typeSearchText('old');
  await waitFor(() => expect(sendLateResponse).toBeDefined());
  await typeSearchText('new');
  await screen.findByText('New race');

  sendLateResponse(buildRaceResult('Old race'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('New race')).toBeOnTheScreen();
  expect(screen.queryByText('Old race')).not.toBeOnTheScreen();
});
