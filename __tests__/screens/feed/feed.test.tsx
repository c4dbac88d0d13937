import { screen } from '@testing-library/react-native';
import { buildRunSummary } from '../../support/factories/runs';
import { buildUserSummary } from '../../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const POST = {
  id: 'post-id',
  text: 'Icy by the lake',
  photo: null,
  canDelete: false,
};
const CLUB = {
  id: 'club-id',
  kind: 'club',
  name: 'Majorna',
  logo: null,
  townName: 'Göteborg',
};

function buildFeedItem(overrides = {}) {
  return {
    id: 'item-id',
    createdAt: new Date().toISOString(),
    author: { user: buildUserSummary() },
    post: POST,
    run: null,
    isWeekly: false,
    ...overrides,
  };
}

function renderFeed(items, routes = {}) {
  return renderApp({
    path: 'feed',
    routes: { 'GET /feed': buildPage(items), ...routes },
  });
}

it('labels a weekly series', async () => {
  renderFeed([
    buildFeedItem({ post: null, run: buildRunSummary(), isWeekly: true }),
  ]);

  expect(
    await screen.findByText('Started a weekly run · just now'),
  ).toBeOnTheScreen();
});

it('expands a long post', async () => {
  const text = 'word '.repeat(100).trim();
  renderFeed([buildFeedItem({ post: { ...POST, text } })]);

  await pressButton('Read more');

  expect(screen.getByText(text)).not.toHaveProp('numberOfLines');
});

it('offers a report and no deletion for the post of another user', async () => {
  renderFeed([buildFeedItem()]);

  await pressButton('Post options');

  expect(
    await screen.findByRole('button', { name: 'Report post' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete post')).toBeNull();
});

it('deletes an own post after a confirmation', async () => {
  renderFeed([buildFeedItem({ post: { ...POST, canDelete: true } })], {
    'DELETE /posts/post-id': null,
  });
  await pressButton('Post options');
  await pressButton('Delete post');

  await pressButton('Delete');

  expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
});

it('fills an empty Feed after following a suggested club', async () => {
  let page = EMPTY_PAGE;
  renderFeed([], {
    'GET /feed': () => page,
    'GET /feed/suggestions': {
      runners: [],
      clubs: [{ organisation: CLUB, isFollowed: false }],
    },
    'PUT /organisations/club-id/follow': () => {
      page = buildPage([buildFeedItem({ author: { organisation: CLUB } })]);
    },
  });

  await pressButton('Follow Majorna');

  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
});

it('posts as a managed organisation', async () => {
  const { requests } = renderFeed([], {
    'GET /me/organisations': buildPage([CLUB]),
    'POST /posts': POST,
  });
  await pressButton('New post');
  await pressButton('Post as…');
  await pressButton('Majorna');
  await fillField('Your post', ' Track night is on ');

  await pressButton('Post');

  expect((await waitForRequest(requests, 'POST /posts')).body).toEqual({
    text: 'Track night is on',
    organisationId: 'club-id',
    idempotencyKey: expect.any(String),
  });
});

it('does not send a post above 2,000 characters', async () => {
  const { requests } = renderFeed([]);
  await pressButton('New post');
  await fillField('Your post', '🏃'.repeat(2003));

  await pressButton('Post');

  expect(await screen.findByText('3 characters too long')).toBeOnTheScreen();
  expect(requests.map(request => request.route)).not.toContain('POST /posts');
});
