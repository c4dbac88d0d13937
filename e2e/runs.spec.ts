import { readFile } from 'node:fs/promises';
import { callApi, createUniqueName, createUser, PASSWORD } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { completeOnboarding, signUp } from './support/onboarding';
import { pickDate, pickTime } from './support/pickers';
import {
  chooseMeetingPoint,
  createRun,
  getFutureDate,
  joinRun,
} from './support/runs';

test('acceptance 5: a third participant fills a run with 3 places and a fourth user cannot join', async ({
  openApp,
}) => {
  const run = await createRun(await createUser(), { capacity: 3 });
  await joinRun(await createUser(), run.id);
  const path = `/runs/${run.id}`;
  const thirdUser = await createUser();

  const thirdPage = await openApp(thirdUser, { path });
  await getButton(thirdPage, 'Join run').click();
  await expect(getVisibleText(thirdPage, '3 going')).toBeVisible();
  const fourthPage = await openApp(await createUser(), { path });

  expect((await callApi(thirdUser, 'GET', path)).status).toBe('full');
  await expect(getButton(fourthPage, 'Join run')).toBeDisabled();
});

test('a waitlisted user is admitted when a participant leaves', async ({
  openApp,
}) => {
  const run = await createRun(await createUser(), { capacity: 2 });
  const participant = await createUser();
  await joinRun(participant, run.id);
  const page = await openApp(await createUser(), { path: `/runs/${run.id}` });
  await getButton(page, 'Join waitlist').click();
  await expect(
    getVisibleText(page, 'You’re number 1 on the waitlist'),
  ).toBeVisible();

  await callApi(participant, 'DELETE', `/runs/${run.id}/participation`);
  await page.reload();

  await expect(getVisibleText(page, 'You have a place')).toBeVisible();
});

test('planning a run opens its detail with the typed values', async ({
  openApp,
}) => {
  const title = createUniqueName('Moat loop');
  const page = await openApp(await createUser(), { path: '/me/runs' });
  await getButton(page, 'Plan run').click();

  await page.getByLabel('Title').fill(title);
  await pickDate(page, 'Date', getFutureDate(1));
  await pickTime(page, 'Time', '18:30');
  await chooseMeetingPoint(page, 'Opera steps');
  await page.getByLabel('Pace (min/km)').fill('5.30');
  await page.getByLabel('Length (km)').fill('8,5');
  await getButton(page, 'Fewer places').click();
  await getButton(page, 'Publish run').click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  for (const text of [
    'Tomorrow, 18:30',
    'Opera steps',
    '5:30 /km',
    '8.5 km',
    '10 places left',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('an edit shows on the detail after saving', async ({ openApp }) => {
  const organiser = await createUser();
  const run = await createRun(organiser);
  const page = await openApp(organiser, { path: `/runs/${run.id}` });

  await getButton(page, 'Edit run').click();
  await pickTime(page, 'Time', '07:15');
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, /, 07:15$/)).toBeVisible();
});

test('"Add to calendar" exports an iCalendar file', async ({ openApp }) => {
  const run = await createRun(await createUser());
  const page = await openApp(await createUser(), { path: `/runs/${run.id}` });
  const download = page.waitForEvent('download');

  await getButton(page, 'Add to calendar').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `SUMMARY:${run.title}`,
  );
});

test('a deep link opens the run after signing in', async ({ openApp }) => {
  const run = await createRun(await createUser());
  const { email } = await createUser();
  const page = await openApp(null, { path: `/runs/${run.id}` });

  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: run.title })).toBeVisible();
});

test('a deep link opens the run after signing up and onboarding', async ({
  openApp,
}) => {
  const run = await createRun(await createUser());
  const page = await openApp(null, { path: `/runs/${run.id}` });

  await signUp(page);
  await completeOnboarding(page, createUniqueName('Newcomer'));

  await expect(page.getByRole('heading', { name: run.title })).toBeVisible();
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a weekly run shows 18:30 in winter and in summer', async ({
    openApp,
  }) => {
    const organiser = await createUser();
    const year = new Date().getFullYear() + 1;
    for (const date of [`${year}-01-15`, `${year}-07-15`]) {
      const run = await createRun(organiser, {
        isWeekly: true,
        localStartsAt: `${date}T18:30`,
      });

      const page = await openApp(organiser, { path: `/runs/${run.id}` });

      await expect(getVisibleText(page, /, 18:30$/)).toBeVisible();
      await expect(getVisibleText(page, /Göteborg time$/)).toBeVisible();
    }
  });
});
