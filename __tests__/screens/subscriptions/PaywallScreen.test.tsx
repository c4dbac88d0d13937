import { act, fireEvent, screen } from '@testing-library/react-native';
import { BillingError } from '../../../src/services/billing';
import { buildQuota } from '../../support/factories/routes';
import {
  buildManagedOrganisation,
  buildOverview,
  buildPurchase,
  buildSubscription,
  createBillingMock,
} from '../../support/factories/subscriptions';
import { VIEWER_ID } from '../../support/factories/users';
import { buildErrorResponse } from '../../support/fakeApi';
import { pressButton, waitForRequest } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const SUBMIT_RECEIPT = 'POST /me/receipts';
const SUBSCRIBE_LABEL = 'Subscribe for €2.99 a month';
const SUCCESS_MESSAGE = 'You’re subscribed. Enjoy!';

function renderPaywall({
  billing = createBillingMock(),
  overview = buildOverview(),
  handleReceipt = () => null,
  params = '',
} = {}) {
  const { requests } = renderApp({
    path: `subscriptions${params}`,
    routes: {
      'GET /me/subscriptions': overview,
      [SUBMIT_RECEIPT]: handleReceipt,
    },
    services: { billing },
  });
  return { requests, billing };
}

async function selectPlan(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function failOnce() {
  return jest
    .fn()
    .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'));
}

it('says that subscriptions are unavailable without billing', async () => {
  renderPaywall({ billing: null });

  expect(await screen.findByText(/aren’t available yet/)).toBeVisible();
  expect(screen.queryByText('Restore')).toBeNull();
});

it('submits the receipt of a purchase', async () => {
  const { requests } = renderPaywall();

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeVisible();
  const { body } = await waitForRequest(requests, SUBMIT_RECEIPT);
  expect(body).toEqual({ receipt: 'signed-receipt' });
});

it('purchases once for a double press', async () => {
  const { billing } = renderPaywall();
  const button = await screen.findByRole('button', { name: SUBSCRIBE_LABEL });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText(SUCCESS_MESSAGE);
  expect(billing.purchasePlan).toHaveBeenCalledTimes(1);
});

it.each([
  [/declined/, () => Promise.reject(new BillingError('declined'))],
  [/reach the store/, () => Promise.reject(new BillingError('offline'))],
  [/Purchase cancelled/, async () => null],
  [/Waiting for the store/, () => new Promise(() => {})],
])('shows %s and submits no receipt', async (expectedText, purchasePlan) => {
  const { requests } = renderPaywall({
    billing: createBillingMock({ purchasePlan }),
  });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(requests.map(({ route }) => route)).not.toContain(SUBMIT_RECEIPT);
});

it('reloads the plans after a store failure', async () => {
  const getPlans = jest
    .fn(createBillingMock().getPlans)
    .mockRejectedValueOnce(new BillingError('offline'));
  renderPaywall({ billing: createBillingMock({ getPlans }) });

  await pressButton('Try again');

  expect(await screen.findByText(SUBSCRIBE_LABEL)).toBeVisible();
});

it('retries a failed submission without a second purchase', async () => {
  const { billing } = renderPaywall({ handleReceipt: failOnce() });
  await pressButton(SUBSCRIBE_LABEL);

  await pressButton('Finish activating');

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeVisible();
  expect(billing.purchasePlan).toHaveBeenCalledTimes(1);
});

it('reuses a paid purchase instead of charging again', async () => {
  const { billing } = renderPaywall({
    billing: createBillingMock({
      getEntitlements: async () => [buildPurchase()],
    }),
  });

  await pressButton(SUBSCRIBE_LABEL);

  await screen.findByText(SUCCESS_MESSAGE);
  expect(billing.purchasePlan).not.toHaveBeenCalled();
});

it('submits only the signed-in user’s receipts at launch', async () => {
  const { requests } = renderPaywall({
    billing: createBillingMock({
      getEntitlements: async () => [
        buildPurchase({ buyerId: 'other-user', receipt: 'other-receipt' }),
        buildPurchase(),
      ],
    }),
  });

  await screen.findByText(SUBSCRIBE_LABEL);

  await waitForRequest(requests, SUBMIT_RECEIPT);
  expect(
    requests
      .filter(({ route }) => route === SUBMIT_RECEIPT)
      .map(({ body }) => body.receipt),
  ).toEqual(['signed-receipt']);
});

it.each([
  [/no purchases to restore/, [], () => null],
  [/purchases are restored/, [buildPurchase()], () => null],
  [
    /belongs to another account/,
    [buildPurchase({ buyerId: 'other-user' })],
    () => buildErrorResponse(409, 'receipt_already_used'),
  ],
])('shows %s after Restore', async (expectedText, purchases, handleReceipt) => {
  renderPaywall({
    billing: createBillingMock({ restorePurchases: async () => purchases }),
    handleReceipt,
  });
  await screen.findByText(SUBSCRIBE_LABEL);

  await pressButton('Restore');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('binds a yearly plan to the chosen organisation', async () => {
  const managedOrganisations = [
    buildManagedOrganisation(),
    buildManagedOrganisation({ id: 'club-2', name: 'Örgryte Runners' }),
  ];
  const { billing } = renderPaywall({
    overview: buildOverview({ managedOrganisations }),
  });
  await selectPlan(/^Club/);
  await pressButton('Change organisation');
  await pressButton(/Örgryte Runners/);

  await pressButton('Subscribe for €49 a year');

  await screen.findByText(SUCCESS_MESSAGE);
  expect(billing.purchasePlan).toHaveBeenCalledWith('club', {
    buyerId: VIEWER_ID,
    organisationId: 'club-2',
  });
});

it('preselects the plan of the organisationId param', async () => {
  const coach = buildManagedOrganisation({ id: 'coach-1', kind: 'coach' });

  renderPaywall({
    overview: buildOverview({ managedOrganisations: [coach] }),
    params: '?organisationId=coach-1',
  });

  expect(await screen.findByText('Subscribe for €59 a year')).toBeVisible();
});

it('offers an organisation only the plan of its kind', async () => {
  renderPaywall({
    overview: buildOverview({
      managedOrganisations: [buildManagedOrganisation()],
    }),
    params: '?organisationId=club-1',
  });

  await screen.findByRole('radio', { name: /^Club/ });

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('preselects no plan for an organisation that the overview lacks', async () => {
  renderPaywall({ params: '?organisationId=club-1' });

  await screen.findByRole('radio', { name: /^Club/ });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('sells no second plan to a subscribed organisation', async () => {
  const organisation = buildManagedOrganisation();
  renderPaywall({
    overview: buildOverview({
      managedOrganisations: [organisation],
      subscriptions: [buildSubscription({ plan: 'club', organisation })],
    }),
  });

  await selectPlan(/^Club/);

  expect(screen.getByText(/already has a subscription/)).toBeVisible();
});

it('preselects no plan for a subscribed organisation', async () => {
  const organisation = buildManagedOrganisation();
  renderPaywall({
    overview: buildOverview({
      managedOrganisations: [organisation],
      subscriptions: [buildSubscription({ plan: 'club', organisation })],
    }),
    params: '?organisationId=club-1',
  });

  await screen.findByRole('radio', { name: /^Club/ });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('shows an active library plan with its expiry instead of offering it', async () => {
  renderPaywall({
    overview: buildOverview({
      quota: buildQuota({ hasUnlimitedAccess: true }),
      subscriptions: [buildSubscription()],
    }),
  });

  await screen.findByRole('radio', { name: /^Club/ });

  expect(screen.getByText(/^Until \d+ Feb 2031$/)).toBeVisible();
  expect(screen.queryByRole('radio', { name: /^Unlimited/ })).toBeNull();
});
