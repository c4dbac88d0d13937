import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOrganisation } from '../../support/factories/organisations';
import { buildRunDetail } from '../../support/factories/runs';
import { buildErrorResponse, buildPage } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { renderOrganisation, UNSUBSCRIBED } from '../../support/organisations';
import { renderApp } from '../../support/renderApp';

const RACE = buildRunDetail({
  type: 'race',
  organisation: buildOrganisation(),
  hostOrganisation: buildOrganisation(),
  registrationUrl: 'https://example.com/entry',
});

function renderRace(path, overrides = {}) {
  return renderApp({
    path,
    routes: { 'GET /runs/run-id': { ...RACE, ...overrides } },
  });
}

it('explains both options when the organisation cannot publish', async () => {
  renderOrganisation({ management: UNSUBSCRIBED });

  await pressButton('New race or event');

  for (const name of ['Yearly subscription', 'Verified association']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('offers a subscribed club no change of kind', async () => {
  renderOrganisation();

  await pressButton(/Subscription active/);

  await screen.findByRole('heading', { name: 'Yearly subscription' });
  expect(screen.queryByRole('button', { name: 'Change kind' })).toBeNull();
});

it('requests verification with the registration number', async () => {
  const { requests } = renderOrganisation({
    kind: 'association',
    management: UNSUBSCRIBED,
  });
  await pressButton('New race or event');
  await pressButton('Ask for verification');
  await fillField('Registration number', ' 802400-1234 ');

  await pressButton('Send request');

  const { body } = await waitForRequest(
    requests,
    'PUT /organisations/club-id/verification-request',
  );
  expect(body).toEqual({ registrationNumber: '802400-1234' });
});

it('shows the reason of a rejected verification', async () => {
  const verification = {
    status: 'rejected',
    registrationNumber: '123',
    reason: 'Unknown number.',
  };
  renderOrganisation({
    kind: 'association',
    management: { ...UNSUBSCRIBED, verification },
  });

  await pressButton(/Verification declined/);

  expect(await screen.findByText(/Unknown number/)).toBeOnTheScreen();
});

it('shows the empty state of Events', async () => {
  renderOrganisation();

  await pressButton('Events');

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it.each([
  ['', null],
  ['1 500', 1500],
  ['2,000', 2000],
])('saves the capacity text %j as %j', async (text, expectedCapacity) => {
  const { requests } = renderRace('plan-run?editedRunId=run-id', {
    canManage: true,
  });
  await fillField('Places', text);

  await pressButton('Save changes');

  const { body } = await waitForRequest(requests, 'PUT /events/run-id');
  expect(body.capacity).toBe(expectedCapacity);
});

it('opens the registration link from Run detail', async () => {
  renderRace('runs/run-id');

  await pressButton('Register');

  expect(Linking.openURL).toHaveBeenCalledWith(RACE.registrationUrl);
});

it('offers the plans instead of promotion without a subscription', async () => {
  renderOrganisation({ management: UNSUBSCRIBED });

  await pressButton('Promote');

  expect(
    await screen.findByText('Promotion needs a subscription'),
  ).toBeOnTheScreen();
});

it('promotes until the start date by default', async () => {
  const { requests } = renderOrganisation(
    {},
    {
      'GET /organisations/club-id/promotions': buildPage([
        { ...RACE, promotedUntil: null },
      ]),
    },
  );
  await pressButton('Promote');
  await pressButton(`Promote ${RACE.title}`);

  await pressButton('Start promotion');

  const { body } = await waitForRequest(
    requests,
    'PUT /events/run-id/promotion',
  );
  expect(body).toEqual({ lastDate: '2099-03-10' });
});

it('clears a failed promotion when its sheet is reopened', async () => {
  renderOrganisation(
    {},
    {
      'GET /organisations/club-id/promotions': buildPage([
        { ...RACE, promotedUntil: null },
      ]),
      'PUT /events/run-id/promotion': () =>
        buildErrorResponse(403, 'subscription_required'),
    },
  );
  await pressButton('Promote');
  await pressButton(`Promote ${RACE.title}`);
  await pressButton('Start promotion');
  await screen.findByText(/needs an active subscription/);
  await pressButton('Close');

  await pressButton(`Promote ${RACE.title}`);

  expect(screen.queryByText(/needs an active subscription/)).toBeNull();
});
