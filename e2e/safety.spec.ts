import { buildReport } from '../__tests__/support/factories/safety';
import {
  callApi,
  createUniqueName,
  createUser,
  PASSWORD,
  signInDemoUser,
} from './support/api';
import { API_URL } from './support/environment';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { createRun, joinRun } from './support/runs';
import {
  postRunComment,
  createReport,
  openReportActions,
} from './support/safety';

test('journey: report and moderate', async ({ openApp }) => {
  const [organiser, author] = [await createUser(), await createUser()];
  const run = await createRun(organiser);
  const text = createUniqueName('Cheap watches for sale');
  await postRunComment(author, run.id, text);

  const page = await openApp(organiser, { path: `/runs/${run.id}` });
  await getButton(
    page,
    `Options for the comment by ${author.displayName}`,
  ).click();
  await getButton(page, 'Report comment').click();
  await page.getByRole('radio', { name: /Spam or scam/ }).click();
  await page.getByLabel('Details (optional)').fill('Not about the run');
  await getButton(page, 'Send report').click();
  await expect(
    getVisibleText(page, /moderator will take a look/),
  ).toBeVisible();

  const moderatorPage = await openApp(await signInDemoUser('greta'), {
    path: '/me',
  });
  await getButton(moderatorPage, /^Moderation/).click();
  await openReportActions(moderatorPage, text);
  await getButton(moderatorPage, /^Remove comment/).click();
  await getButton(moderatorPage, 'Remove').click();
  await expect(getVisibleText(moderatorPage, text)).toBeHidden();
  await getButton(moderatorPage, 'Past decisions').click();
  await expect(getVisibleText(moderatorPage, text)).toBeVisible();
  await expect(
    getVisibleText(moderatorPage, /^Greta Holm · /).first(),
  ).toBeVisible();

  const authorPage = await openApp(author, { path: '/notifications' });
  await expect(
    getVisibleText(authorPage, 'Something you shared was removed'),
  ).toBeVisible();
  const comments = await callApi(organiser, 'GET', `/runs/${run.id}/comments`);
  expect(comments.items).toEqual([]);
});

test('the report that replaces a dismissed one in its row can be decided', async ({
  openApp,
}) => {
  const openReports = ['First report', 'Second report'].map(
    (contentText, index) => buildReport({ id: `report-${index}`, contentText }),
  );
  const page = await openApp(await signInDemoUser('greta'), { path: '/me' });
  // Other tests share the real queue, so its rows are not predictable.
  await page.route(
    url => url.href.startsWith(`${API_URL}/moderation/reports`),
    route => {
      if (route.request().method() === 'POST') {
        openReports.shift();
      }
      return route.fulfill({
        json: { items: openReports.slice(0, 1), nextCursor: null },
        headers: { 'Access-Control-Allow-Origin': '*' },
      });
    },
  );
  await getButton(page, /^Moderation/).click();

  await getButton(page, 'Dismiss').click();

  await expect(getVisibleText(page, 'Second report')).toBeVisible();
  await expect(getButton(page, 'Take action')).toBeEnabled();
});

test('a suspension signs the user out of the open app', async ({ openApp }) => {
  const bio = createUniqueName('Send me money');
  const author = await createUser({ bio });
  await createReport(await createUser(), 'user', author.grant.userId);
  const authorPage = await openApp(author, { path: '/me' });
  await expect(getVisibleText(authorPage, bio)).toBeVisible();

  const page = await openApp(await signInDemoUser('greta'), {
    path: '/moderation',
  });
  await openReportActions(page, bio);
  await getButton(page, /^Suspend /).click();
  await getButton(page, 'Suspend').click();

  await expect(getButton(authorPage, 'Sign in')).toBeVisible();
});

test('block from a profile and unblock in Settings', async ({ openApp }) => {
  const [viewer, other] = [await createUser(), await createUser()];
  const profilePath = `/users/${other.grant.userId}`;
  const page = await openApp(viewer, { path: profilePath });
  await getButton(page, 'Report or block').click();
  await getButton(page, `Block ${other.displayName}`).click();
  await getButton(page, 'Block').click();
  await expect(getVisibleText(page, /is blocked$/)).toBeVisible();
  await expect(callApi(viewer, 'GET', profilePath)).rejects.toThrow('404');

  await page.goto('/settings');
  await getButton(page, 'Blocked users').click();
  await getButton(page, `Unblock ${other.displayName}`).click();
  await getButton(page, 'Unblock').click();

  await expect(getVisibleText(page, /haven’t blocked anyone/)).toBeVisible();
});

test('journey: delete an account', async ({ openApp }) => {
  const [user, friend] = [await createUser(), await createUser()];
  const title = createUniqueName('Harbour loop');
  const ownRun = await createRun(user, { title });
  await joinRun(friend, ownRun.id);
  const friendRun = await createRun(friend);
  await postRunComment(user, friendRun.id, 'Count me in');

  const page = await openApp(user, { path: '/me' });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete my account').click();
  await expect(getVisibleText(page, /account has been deleted/)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(
    callApi(null, 'POST', '/sessions', {
      email: user.email,
      password: PASSWORD,
    }),
  ).rejects.toThrow('invalid_credentials');

  const friendPage = await openApp(friend, { path: '/notifications' });
  await getVisibleText(friendPage, `${title} is cancelled`).click();
  await expect(
    getVisibleText(friendPage, /organiser has left Pacefolk/),
  ).toBeVisible();
  await friendPage.goto(`/runs/${friendRun.id}`);
  await expect(getVisibleText(friendPage, 'Former member')).toBeVisible();
  await expect(getVisibleText(friendPage, 'Count me in')).toBeVisible();
});
