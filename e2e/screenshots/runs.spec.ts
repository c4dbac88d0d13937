import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { OwnRunCategory, RunSummary } from '../../src/api/generated';
import {
  callApi,
  createUser,
  signInDemoUser,
  type TestUser,
} from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { createRun, getFutureDate, joinRun } from '../support/runs';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

// Keeps the runs of these tests off the first page of the other screenshots.
const DISTANT_START = `${getFutureDate(70)}T18:30`;

async function findRunPath(
  user: TestUser,
  category: OwnRunCategory,
  isMatch: (run: RunSummary) => boolean,
) {
  const { items } = await callApi(
    user,
    'GET',
    `/me/runs?category=${category}&limit=50`,
  );
  return `/runs/${items.find(isMatch).id}`;
}

function isUpcoming(title: string) {
  return (run: RunSummary) =>
    run.title === title && Date.parse(run.startsAt) > Date.now();
}

async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

async function captureWhenLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, name);
}

test('run detail', async ({ openApp }) => {
  const path = await findRunPath(
    await signInDemoUser('anais'),
    'organising',
    isUpcoming('Riverside easy 8'),
  );
  const page = await openApp(await signInDemoUser('maja'), { path });
  await captureWhenVisible(page, 'Join run', 'run-detail');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await captureWhenVisible(page, 'Comments', 'run-detail-scrolled');
  await getButton(page, 'See all participants').click();
  await captureWhenVisible(page, /^Organiser/, 'run-participants');
  await getButton(page, 'Back').click();
  await getButton(page, 'Open map').click();
  await captureScreen(page, 'run-map');
});

test('run detail by status', async ({ openApp }) => {
  const maja = await signInDemoUser('maja');
  const fullRunPath = await findRunPath(maja, 'waitlisted', () => true);
  const page = await openApp(maja, { path: fullRunPath });
  await captureWhenVisible(page, 'Leave waitlist', 'run-detail-waitlisted');
  await page.goto(
    await findRunPath(maja, 'going', isUpcoming('Two bridges and brunch')),
  );
  await captureWhenVisible(page, 'Leave run', 'run-detail-going');
  await page.context().setOffline(true);
  await captureWhenVisible(page, /^You’re offline/, 'run-detail-offline');
  await page.context().setOffline(false);
  await page.goto(
    await findRunPath(maja, 'going', run => run.status === 'cancelled'),
  );
  await captureWhenVisible(page, /^Cancelled:/, 'run-detail-cancelled');

  const otherPage = await openApp(await createUser(), { path: fullRunPath });
  await captureWhenVisible(otherPage, 'Join waitlist', 'run-detail-full');
});

test('run detail without data', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    path: '/runs/00000000-0000-4000-8000-000000000000',
  });
  await captureWhenVisible(
    page,
    'This run isn’t available',
    'run-detail-not-found',
  );
  await failRequests(page, /^\/runs\//);
  await page.reload();
  await captureWhenVisible(page, 'Try again', 'run-detail-error');
  await stallRequests(page, /^\/runs\//);
  await page.reload();
  await captureWhenLoading(page, 'run-detail-loading');
});

test('organising a run', async ({ openApp }) => {
  const oskar = await signInDemoUser('oskar');
  const path = await findRunPath(
    oskar,
    'organising',
    isUpcoming('Delsjön hill repeats'),
  );
  const page = await openApp(oskar, { path });
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'run-menu');
  await getButton(page, 'Cancel run').click();
  await captureScreen(page, 'run-cancel');
  await getButton(page, 'Keep run').click();
  await getButton(page, 'See all participants').click();
  await expect(getButton(page, /^Remove /).first()).toBeVisible();
  await captureScreen(page, 'run-participants-managed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit run').click();
  await captureWhenVisible(page, 'Runs to change', 'run-edit');
});

test('run detail without a route', async ({ openApp }) => {
  const greta = await signInDemoUser('greta');
  const path = await findRunPath(
    greta,
    'past',
    run => run.routeOutline === null && run.viewerStatus === 'organiser',
  );
  await captureWhenVisible(
    await openApp(greta, { path }),
    'Plan it again',
    'run-detail-past',
  );
});

test('plan run', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('oskar'), {
    path: '/plan-run',
  });
  await captureWhenVisible(page, 'Who can see it', 'plan-run');
  await getButton(page, 'Publish run').click();
  await captureWhenVisible(page, 'Choose a date.', 'plan-run-errors');
  await getButton(page, /^Meeting point/).click();
  await page.getByRole('group', { name: 'Map' }).click();
  await page.getByLabel('Name of the spot').fill('Brunnsparken, by the lions');
  await captureScreen(page, 'plan-run-meeting-point');
  await getButton(page, 'Meet here').click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await captureScreen(page, 'plan-run-scrolled');
});

test('my runs', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/me/runs',
  });
  await captureWhenVisible(page, 'Friday bun run', 'my-runs-going');
  await page.getByRole('radio', { name: 'Organising' }).click();
  await captureWhenVisible(page, 'Majorna coffee loop', 'my-runs-organising');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWhenVisible(page, 'Friday bun run', 'my-runs-past');

  await page.getByRole('radio', { name: 'Waitlisted' }).click();
  await captureWhenVisible(page, /^Track night/, 'my-runs-waitlisted');
  await page.context().setOffline(true);
  await captureWhenVisible(page, /^You’re offline/, 'my-runs-offline');
});

test('my runs without data', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/me/runs' });
  await captureWhenVisible(page, 'No runs coming up', 'my-runs-empty');
  await stallRequests(page, /^\/me\/runs/);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWhenLoading(page, 'my-runs-loading');
  await failRequests(page, /^\/me\/runs/);
  await page.getByRole('radio', { name: 'Waitlisted' }).click();
  await captureWhenVisible(page, 'Try again', 'my-runs-error');
});

for (const listName of ['participants', 'comments']) {
  test(`run ${listName} without data`, async ({ openApp }) => {
    const organiser = await createUser();
    const run = await createRun(organiser, { localStartsAt: DISTANT_START });
    const listPath = new RegExp(`/${listName}$`);
    const page = await openApp(organiser);
    await stallRequests(page, listPath);
    await page.goto(`/runs/${run.id}/${listName}`);
    await captureWhenLoading(page, `run-${listName}-loading`);
    await failRequests(page, listPath);
    await page.reload();
    await captureWhenVisible(page, 'Try again', `run-${listName}-error`);
  });
}

test('run without comments', async ({ openApp }) => {
  const organiser = await createUser();
  const run = await createRun(organiser, { localStartsAt: DISTANT_START });
  const page = await openApp(organiser, { path: `/runs/${run.id}/comments` });
  await captureWhenVisible(page, /^Ask a question/, 'run-comments-empty');
});

test('run detail after a removal', async ({ openApp }) => {
  const [organiser, runner] = await Promise.all([createUser(), createUser()]);
  const run = await createRun(organiser, { localStartsAt: DISTANT_START });
  const path = `/runs/${run.id}`;
  await joinRun(runner, run.id);
  await callApi(
    organiser,
    'DELETE',
    `${path}/participants/${runner.grant.userId}`,
  );
  const page = await openApp(runner, { path });
  await captureWhenVisible(page, /removed you/, 'run-detail-removed');
});

test('run with long names', async ({ openApp }) => {
  const organiser = await createUser({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergström',
  });
  const runner = await createUser({
    displayName: 'Bartholomew Featherstonehaugh-Cholmondeley Jr',
  });
  const run = await createRun(organiser, {
    title:
      'Midwinter archipelago ultra-distance reconnaissance with a sauna and soup stop',
    meetingLabel:
      'The north entrance of Stenpirens resecentrum, beside the ferry ticket machines',
    activity: 'hiking',
    level: 1,
    localStartsAt: DISTANT_START,
    distanceM: 104_500,
    paceSecPerKm: 690,
    capacity: 200,
  });
  await joinRun(runner, run.id);
  await callApi(runner, 'POST', `/runs/${run.id}/comments`, {
    clientId: randomUUID(),
    text: 'The timetable is at https://www.example.com/ferries/southern-archipelago/winter',
  });

  const page = await openApp(organiser, { path: '/me/runs' });
  await page.getByRole('radio', { name: 'Organising' }).click();
  await captureWhenVisible(page, run.title, 'my-runs-long-names');
  await getButton(page, new RegExp(run.title)).click();
  await captureWhenVisible(page, 'Edit run', 'run-detail-long-names');
  await getButton(page, 'See all comments').click();
  await captureWhenVisible(page, /^The timetable/, 'run-comments-long-names');
  await page.goto(`/runs/${run.id}/participants`);
  await captureWhenVisible(page, /^Organiser/, 'run-participants-long-names');
  await page.goto(`/plan-run?editedRunId=${run.id}`);
  await captureWhenVisible(page, 'Save changes', 'run-edit-long-names');
  await page.context().setOffline(true);
  await getButton(page, 'Save changes').click();
  await captureWhenVisible(page, /needs a connection/, 'run-edit-offline');
  await page.context().setOffline(false);
  await page.goto('/notifications');
  await captureWhenVisible(
    page,
    /joined your run$/,
    'notifications-long-names',
  );
});
