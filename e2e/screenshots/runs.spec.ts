import type { Page } from '@playwright/test';
import type { OwnRunCategory, RunSummary } from '../../src/api/generated';
import {
  callApi,
  createUser,
  signInDemoUser,
  type TestUser,
} from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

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
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'run-detail-loading');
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

  await failRequests(page, /^\/me\/runs/);
  await page.getByRole('radio', { name: 'Waitlisted' }).click();
  await captureWhenVisible(page, 'Try again', 'my-runs-error');

  const emptyPage = await openApp(await createUser(), { path: '/me/runs' });
  await captureWhenVisible(emptyPage, 'No runs coming up', 'my-runs-empty');
});
