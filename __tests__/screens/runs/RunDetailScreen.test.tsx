import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildRouteSnapshot,
  buildRunDetail,
} from '../../support/factories/runs';
import { buildErrorResponse, EMPTY_PAGE } from '../../support/fakeApi';
import { pressButton, waitForRequest } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const FULL_RUN = { status: 'full', remainingCapacity: 0 };
const OWN_RUN = { viewerStatus: 'organiser', canManage: true };

function renderRun(overrides = {}, routes = {}) {
  return renderApp({
    path: 'runs/run-id',
    routes: {
      'GET /runs/run-id': buildRunDetail(overrides),
      'GET /runs/run-id/comments': EMPTY_PAGE,
      ...routes,
    },
  });
}

it('estimates the duration from the length and the pace', async () => {
  renderRun({ distanceM: 8200, paceSecPerKm: 345 });

  expect(await screen.findByText('47 min')).toBeOnTheScreen();
});

it('shows the weekday of a series', async () => {
  renderRun({
    startsAt: '2099-03-10T18:30:00+01:00',
    seriesWeekday: 2,
    isSeriesActive: true,
  });

  expect(await screen.findByText('Every Tuesday')).toBeOnTheScreen();
});

it('hides the weekday of an ended series', async () => {
  renderRun({
    startsAt: '2099-03-10T18:30:00+01:00',
    seriesWeekday: 2,
    isSeriesActive: false,
  });

  await screen.findByRole('button', { name: 'Join run' });

  expect(screen.queryByText('Every Tuesday')).toBeNull();
});

it('opens the interactive map from the route', async () => {
  renderRun({ route: buildRouteSnapshot() });

  await pressButton('Open map');

  expect(await screen.findByText('Göteborg')).toBeOnTheScreen();
});

it('disables the join button when status is full', async () => {
  renderRun(FULL_RUN);

  expect(
    await screen.findByRole('button', { name: 'Join run' }),
  ).toBeDisabled();
});

it('offers no waitlist once a full run has started', async () => {
  renderRun({ ...FULL_RUN, startsAt: new Date().toISOString() });

  expect(await screen.findByText('The waitlist has closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join waitlist' })).toBeNull();
});

it.each([
  [{ viewerStatus: 'organiser' }, 'Join race'],
  [{ viewerStatus: 'participant' }, 'Leave race'],
  [{ ...FULL_RUN, viewerStatus: 'none' }, 'Join waitlist'],
  [
    { ...FULL_RUN, viewerStatus: 'waitlisted', waitlistPosition: 1 },
    'Leave waitlist',
  ],
])('offers the manager of a race with %j "%s"', async (overrides, name) => {
  renderRun({ type: 'race', canManage: true, ...overrides });

  await pressButton('More actions');

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('does not offer the organiser of a group run to join or leave it', async () => {
  renderRun(OWN_RUN);

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: /^(Join|Leave)/ })).toBeNull();
});

it('shows the removal instead of the join button to a removed participant', async () => {
  renderRun({ isViewerRemoved: true });

  expect(
    await screen.findByText(/removed you from this run/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join run' })).toBeNull();
});

it('shows the waitlist position', async () => {
  renderRun({ ...FULL_RUN, viewerStatus: 'waitlisted', waitlistPosition: 2 });

  expect(
    await screen.findByText('You’re number 2 on the waitlist'),
  ).toBeOnTheScreen();
});

it('shows the cause of a refused join', async () => {
  renderRun(
    {},
    {
      'PUT /runs/run-id/participation': () =>
        buildErrorResponse(409, 'run_full'),
    },
  );

  await pressButton('Join run');

  expect(
    await screen.findByText('This run has just filled up.'),
  ).toBeOnTheScreen();
});

it('keeps the join button busy until the run is refetched', async () => {
  const getRun = jest
    .fn(() => new Promise(() => {}))
    .mockReturnValueOnce(buildRunDetail());
  renderRun(
    {},
    { 'GET /runs/run-id': getRun, 'PUT /runs/run-id/participation': null },
  );

  await pressButton('Join run');

  await screen.findByText('You’re going');
  expect(
    await screen.findByRole('button', { name: 'Join run', busy: true }),
  ).toBeOnTheScreen();
});

it('returns to the first run after a link has opened another', async () => {
  const otherRun = buildRunDetail({ id: 'other-id', title: 'Hill repeats' });
  renderRun({}, { 'GET /runs/other-id': otherRun });
  await screen.findByRole('heading', { name: 'Riverside easy 8' });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleLink({ url: 'pacefolk://runs/other-id' }));
  await screen.findByRole('heading', { name: 'Hill repeats' });

  await pressButton('Back');

  expect(
    await screen.findByRole('heading', { name: 'Riverside easy 8' }),
  ).toBeOnTheScreen();
});

it('shows the reason instead of the join button when status is cancelled', async () => {
  renderRun({ status: 'cancelled', cancellationReason: 'Storm warning' });

  expect(await screen.findByText('Cancelled: Storm warning')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join run' })).toBeNull();
});

it('shares the deep link', async () => {
  const { services } = renderRun();

  await pressButton('Share run');

  expect(services.share.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'pacefolk://runs/run-id' }),
  );
});

it.each(['race', 'event'])(
  'names the type %s in the share button',
  async type => {
    renderRun({ type });

    expect(
      await screen.findByRole('button', { name: `Share ${type}` }),
    ).toBeOnTheScreen();
  },
);

it('shares the calendar file', async () => {
  const file = { fileName: 'run.ics', content: 'BEGIN:VCALENDAR' };
  const { services } = renderRun(
    {},
    { 'GET /runs/run-id/calendar-file': file },
  );

  await pressButton('Add to calendar');

  await waitFor(() =>
    expect(services.share.shareFile).toHaveBeenCalledWith({
      ...file,
      mimeType: 'text/calendar',
    }),
  );
});

it('opens directions to the meeting point', async () => {
  const { services } = renderRun({ lat: 57.7, lng: 11.9 });

  await pressButton('Directions');

  expect(services.maps.openDirections).toHaveBeenCalledWith(
    { lat: 57.7, lng: 11.9 },
    'Stenpiren',
  );
});

it('offers no cancellation to a runner who does not manage the run', async () => {
  renderRun();

  await pressButton('More actions');

  expect(screen.queryByText('Cancel run')).toBeNull();
});

it('sends the reason and the scope of a cancellation', async () => {
  const route = 'POST /runs/run-id/cancellation';
  const { requests } = renderRun(
    { ...OWN_RUN, seriesWeekday: 2 },
    { [route]: null },
  );
  await pressButton('More actions');
  await pressButton('Cancel run');

  fireEvent.press(screen.getByRole('radio', { name: 'This and following' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Winter break ');
  await pressButton('Cancel runs');

  await screen.findByText('Runs cancelled');
  const request = await waitForRequest(requests, route);
  expect(request.body).toEqual({
    reason: 'Winter break',
    scope: 'this_and_following',
  });
});

it('takes over a run after a confirmation', async () => {
  renderRun({ canTakeOver: true }, { 'PUT /runs/run-id/organiser': null });
  await pressButton('More actions');
  await pressButton('Take over as organiser');

  await pressButton('Take over');

  expect(await screen.findByText('You’re now the organiser')).toBeOnTheScreen();
});

it('shows the not-found state for a hidden run', async () => {
  renderApp({ path: 'runs/run-id' });

  expect(await screen.findByText('This run isn’t available')).toBeOnTheScreen();
});
