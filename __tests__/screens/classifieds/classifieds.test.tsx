import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ERROR_MESSAGES } from '../../../src/api/errorMessages';
import { buildClassifiedAd } from '../../support/factories/classifieds';
import {
  buildMessage,
  buildMessagePage,
} from '../../support/factories/messages';
import { buildOwnProfile } from '../../support/factories/users';
import {
  buildErrorResponse,
  buildPage,
  EMPTY_PAGE,
} from '../../support/fakeApi';
import { acceptSocket } from '../../support/fakeSocket';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { failConnection, sendText } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

const THREAD_ROUTE = 'GET /conversations/peer-id/messages';

function renderAd(overrides = {}, routes = {}) {
  return renderApp({
    path: 'classifieds/ad-id',
    routes: {
      'GET /classifieds/ad-id': buildClassifiedAd(overrides),
      ...routes,
    },
  });
}

function renderOwnAds(routes = {}) {
  const ad = buildClassifiedAd({ isOwn: true });
  return renderApp({
    path: 'my-ads',
    routes: {
      'GET /me/classifieds': buildPage([ad]),
      'GET /classifieds/ad-id': ad,
      ...routes,
    },
  });
}

async function submitNewAd(price) {
  await screen.findByText('Trail shoes');
  await pressButton('Sell something');
  await fillField('Title', 'Running vest');
  fireEvent.press(screen.getByRole('radio', { name: 'Packs' }));
  await fillField('Price', price);
  await pressButton('Publish ad');
}

async function publishAd(price, response = buildClassifiedAd()) {
  const { requests } = renderOwnAds({ 'POST /classifieds': () => response });
  await submitNewAd(price);
  return requests;
}

it('defaults to the home town when the profile loads after the form was opened', async () => {
  let resolveProfile;
  const profileResponse = new Promise(resolve => (resolveProfile = resolve));
  renderApp({
    path: 'classifieds',
    routes: {
      'GET /classifieds': EMPTY_PAGE,
      'GET /me/profile': () => profileResponse,
    },
  });
  await pressButton('Sell something');

  resolveProfile(buildOwnProfile());

  expect(
    await screen.findByRole('button', { name: 'Town: Göteborg' }),
  ).toBeOnTheScreen();
});

it('searches by text and category', async () => {
  const { requests } = renderApp({
    path: 'classifieds',
    routes: { 'GET /classifieds': EMPTY_PAGE },
  });

  fireEvent.press(await screen.findByRole('radio', { name: 'Shoes' }));
  await fillField('Search shoes, watches, packs', ' trail ');

  await waitFor(() => {
    const { params } = requests.findLast(
      ({ route }) => route === 'GET /classifieds',
    );
    expect(Object.fromEntries(params)).toMatchObject({
      category: 'shoes',
      query: 'trail',
    });
  });
  expect(await screen.findByText('No ads match')).toBeOnTheScreen();
});

it('opens an ad from the grid', async () => {
  const ad = buildClassifiedAd();
  renderApp({
    path: 'classifieds',
    routes: {
      'GET /classifieds': buildPage([ad]),
      'GET /classifieds/ad-id': ad,
    },
  });

  await pressButton(/€49.90/);

  expect(await screen.findByText('Size 42')).toBeOnTheScreen();
});

it('publishes the price in cents of the home country’s currency', async () => {
  const requests = await publishAd('1.200,50');

  expect(
    (await waitForRequest(requests, 'POST /classifieds')).body,
  ).toMatchObject({
    category: 'packs',
    priceCents: 120_050,
    currency: 'SEK',
  });
});

it.each([
  ['', 'Enter a price, or 0 if it’s free.'],
  ['about 50', 'Enter only the amount, like 49.90 or 1200.'],
  ['2 000 000', 'The highest price is 1,000,000.'],
])('explains why the price %j is invalid', async (price, expectedMessage) => {
  await publishAd(price);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input when publishing fails', async () => {
  await publishAd('49,90', buildErrorResponse(503, 'service_unavailable'));

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('49,90')).toBeOnTheScreen();
});

it('stores the edits made after a lost response', async () => {
  const { requests } = renderOwnAds({
    'POST /classifieds': jest
      .fn(() => buildClassifiedAd())
      .mockImplementationOnce(failConnection),
    'PUT /classifieds/ad-id': buildClassifiedAd(),
  });
  await submitNewAd('50');
  await screen.findByText(/needs a connection/);

  await fillField('Price', '40');
  await pressButton('Publish ad');

  expect(
    (await waitForRequest(requests, 'PUT /classifieds/ad-id')).body.priceCents,
  ).toBe(4000);
});

it('sends no update when a refused ad is corrected', async () => {
  const { requests } = renderOwnAds({
    'POST /classifieds': jest
      .fn(() => buildClassifiedAd())
      .mockReturnValueOnce(buildErrorResponse(429, 'rate_limited')),
    'GET /classifieds/ad-id': buildClassifiedAd(),
    'PUT /classifieds/ad-id': buildClassifiedAd(),
  });
  await submitNewAd('50');
  await screen.findByText(ERROR_MESSAGES.rate_limited);

  await fillField('Price', '40');
  await pressButton('Publish ad');

  await waitForRequest(requests, 'GET /classifieds/ad-id');
  expect(requests.map(request => request.method)).not.toContain('PUT');
});

it('starts an edit from the refreshed ad, not from the cached one', async () => {
  let title = 'Trail shoes';
  renderAd(
    {},
    {
      'GET /classifieds/ad-id': () => buildClassifiedAd({ isOwn: true, title }),
    },
  );
  await pressButton('Ad options');
  title = 'Road shoes';

  await pressButton('Edit ad');

  expect(await screen.findByDisplayValue('Road shoes')).toBeOnTheScreen();
});

it('saves an edit with the other fields unchanged', async () => {
  const { requests } = renderOwnAds({
    'PUT /classifieds/ad-id': buildClassifiedAd(),
  });
  await pressButton('Manage Trail shoes');
  await pressButton('Edit ad');

  await fillField('Title', 'Road shoes');
  await pressButton('Save changes');

  expect(
    (await waitForRequest(requests, 'PUT /classifieds/ad-id')).body,
  ).toMatchObject({
    title: 'Road shoes',
    priceCents: 4990,
    currency: 'EUR',
  });
});

it('deletes an ad after a confirmation', async () => {
  renderOwnAds({ 'DELETE /classifieds/ad-id': null });
  await pressButton('Manage Trail shoes');
  await pressButton('Delete ad');

  await pressButton('Delete');

  expect(await screen.findByText('Ad deleted')).toBeOnTheScreen();
});

it('offers no message about a sold ad', async () => {
  renderAd({ isSold: true });

  expect(await screen.findByText('This has been sold.')).toBeOnTheScreen();
  expect(screen.queryByText('Message seller')).toBeNull();
});

it('sends the ad as the subject of the first message', async () => {
  renderAd({}, { [THREAD_ROUTE]: buildMessagePage() });
  const socket = await acceptSocket();
  await pressButton('Message seller');

  await sendText('Message', 'Still available?');

  expect(socket.sentEvents.at(-1).subject).toEqual({
    kind: 'classified_ad',
    id: 'ad-id',
  });
});

it('shows a sold ad as sold in its conversation', async () => {
  const subject = buildClassifiedAd({ kind: 'classified_ad', isSold: true });
  renderApp({
    path: 'messages/peer-id',
    routes: { [THREAD_ROUTE]: buildMessagePage([buildMessage({ subject })]) },
  });

  expect(
    await screen.findByRole('button', { name: /Trail shoes/ }),
  ).toHaveTextContent(/Sold/);
});
