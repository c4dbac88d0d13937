import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { buildRunSummary } from '../../support/factories/runs';
import { buildRunSearchPage } from '../../support/factories/runSearch';
import { buildErrorResponse } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

function renderRunList(
  page = buildRunSearchPage([buildRunSummary()]),
  routes = {},
) {
  const { requests } = renderApp({
    path: 'runs',
    routes: {
      'GET /runs': page,
      'GET /run-count': ({ params }) =>
        params.has('levels')
          ? { count: 4, isCapped: false }
          : { count: 99, isCapped: true },
      ...routes,
    },
  });
  const listRunRequests = () =>
    requests.filter(({ route }) => route === 'GET /runs');
  return {
    listRunRequests,
    getLastParams: () => listRunRequests().at(-1).params,
  };
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function buildEmptyPage(radiusKm, removedFilters) {
  const runCount = { count: 4, isCapped: false };
  return buildRunSearchPage([], {
    suggestion: { radiusKm, removedFilters, runCount },
  });
}

describe('list', () => {
  it('shows promoted and listed runs with one request', async () => {
    const race = buildRunSummary({
      id: 'race-id',
      type: 'race',
      title: 'Vättlefjäll Trail',
    });
    const { listRunRequests } = renderRunList(
      buildRunSearchPage([buildRunSummary()], { promotedItems: [race] }),
    );

    expect(
      await screen.findByRole('button', { name: /Vättlefjäll/ }),
    ).toHaveTextContent(/Promoted/);
    expect(screen.getByText('Riverside easy 8')).toBeOnTheScreen();
    expect(listRunRequests()).toHaveLength(1);
  });

  it('shows one header for each local day', async () => {
    const startTimes = ['10T07:00', '10T23:30', '11T00:15'];
    renderRunList(
      buildRunSearchPage(
        startTimes.map(time =>
          buildRunSummary({ id: time, startsAt: `2099-03-${time}:00+13:00` }),
        ),
      ),
    );

    const headers = await screen.findAllByText(/March 2099/);

    expect(headers.map(header => header.props.children)).toEqual([
      '10 March 2099',
      '11 March 2099',
    ]);
  });

  it.each([
    [{ viewerStatus: 'participant' }, /Going/],
    [{ viewerStatus: 'waitlisted' }, /Waitlisted/],
    [{ viewerStatus: 'organiser' }, /Organising/],
    [{ viewerStatus: 'organiser', status: 'past' }, /Organised.*9 joined$/],
    [{ viewerStatus: 'participant', status: 'cancelled' }, /Cancelled/],
    [{ status: 'full', remainingCapacity: 0 }, /Full$/],
    [{ remainingCapacity: 1 }, /1 place left$/],
    [
      { isMembersOnly: true, group: { id: 'id', name: 'Trail Crew' } },
      /Members only.*Trail Crew/,
    ],
    [
      { type: 'race', organisation: { id: 'id', name: 'Solvik IF' } },
      /Race · Solvik IF/,
    ],
    [{ distanceFromOriginM: 300_000 }, /Göteborg· 300 km away/],
    [{ distanceFromOriginM: 0 }, /<0\.1 km away/],
  ])('describes a run with %j', async (overrides, expectedText) => {
    renderRunList(buildRunSearchPage([buildRunSummary(overrides)]));

    expect(
      await screen.findByRole('button', { name: /Riverside/ }),
    ).toHaveTextContent(expectedText);
  });

  it.each([8200, null])(
    'names the activity once for a run with distanceM=%s',
    async distanceM => {
      renderRunList(buildRunSearchPage([buildRunSummary({ distanceM })]));

      const card = within(
        await screen.findByRole('button', { name: /Riverside/ }),
      );

      expect([
        ...card.queryAllByText('Road'),
        ...card.queryAllByLabelText('Road'),
      ]).toHaveLength(1);
    },
  );
});

describe('filters', () => {
  it('updates the count as the draft changes', async () => {
    renderRunList();
    await pressControl('button', 'Filters');
    await screen.findByRole('button', { name: 'Show 99+ runs' });

    await pressControl('checkbox', 'Easy');

    expect(
      await screen.findByRole('button', { name: 'Show 4 runs' }),
    ).toBeOnTheScreen();
  });

  it('sends the applied filter and shows it on its chip', async () => {
    const { getLastParams } = renderRunList();
    await pressControl('button', 'Level: Any');
    await pressControl('checkbox', 'Easy');
    await pressControl('checkbox', 'Steady');

    await pressControl('button', /^Show/);

    expect(
      await screen.findByRole('button', { name: 'Level: Easy, Steady' }),
    ).toBeOnTheScreen();
    await waitFor(() =>
      expect(getLastParams().getAll('levels')).toEqual(['2', '3']),
    );
  });

  it('discards the draft when the sheet is closed', async () => {
    renderRunList();
    await pressControl('button', 'Level: Any');
    await pressControl('checkbox', 'Easy');

    await pressControl('button', 'Close');

    expect(
      await screen.findByRole('button', { name: 'Level: Any' }),
    ).toBeOnTheScreen();
  });

  it('resets every filter', async () => {
    renderRunList();
    await pressControl('checkbox', 'My groups');
    await pressControl('button', 'Filters, 1 active');
    await pressControl('button', 'Reset');

    await pressControl('button', /^Show/);

    expect(
      await screen.findByRole('checkbox', { name: 'My groups' }),
    ).not.toBeChecked();
  });

  it('moves the end of a date range with a later start', async () => {
    const { getLastParams } = renderRunList();
    await pressControl('button', 'When: Any');
    await pressControl('checkbox', 'Dates');
    await pressControl('button', /^From/);
    fireEvent(
      screen.getByLabelText('Picker'),
      'confirm',
      new Date(2099, 2, 10),
    );

    await pressControl('button', /^Show/);

    await waitFor(() =>
      expect(getLastParams().get('toDate')).toBe('2099-03-10'),
    );
  });

  it('adjusts a range with a screen reader', async () => {
    const { getLastParams } = renderRunList();
    await pressControl('button', 'Length: Any');
    fireEvent(
      screen.getByRole('slider', { name: 'Length, maximum' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'decrement' },
      },
    );

    await pressControl('button', /^Show/);

    await waitFor(() =>
      expect(getLastParams().get('maxDistanceM')).toBe('50000'),
    );
  });

  it('can be applied when the count fails', async () => {
    const { getLastParams } = renderRunList(undefined, {
      'GET /run-count': () => buildErrorResponse(503, 'service_unavailable'),
    });
    await pressControl('button', 'When: Any');
    await pressControl('checkbox', 'Today');

    await pressControl('button', 'Show runs');

    await waitFor(() =>
      expect(getLastParams().get('datePreset')).toBe('today'),
    );
  });
});

describe('empty list', () => {
  it('applies a suggested radius', async () => {
    const { getLastParams } = renderRunList(buildEmptyPage(50, []));

    await pressControl('button', 'Search within 50 km');

    await waitFor(() => expect(getLastParams().get('radiusKm')).toBe('50'));
  });

  it('removes only the suggested filter', async () => {
    renderRunList(buildEmptyPage(25, ['own_groups']));
    await pressControl('checkbox', 'My groups');
    await pressControl('checkbox', 'Has places left');

    await pressControl('button', 'Remove “My groups”');

    expect(
      await screen.findByRole('checkbox', { name: 'My groups' }),
    ).not.toBeChecked();
    expect(
      screen.getByRole('checkbox', { name: 'Has places left' }),
    ).toBeChecked();
  });

  it('offers to plan a run when there is no suggestion', async () => {
    renderRunList(buildRunSearchPage([]));

    expect(
      await screen.findByRole('button', { name: 'Plan a run' }),
    ).toBeOnTheScreen();
  });
});
