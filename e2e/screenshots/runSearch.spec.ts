import { createUser, signInDemoUser } from '../support/api';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
} from '../support/fixtures';
import { getCheckbox, getRunCards, searchByName } from '../support/runSearch';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { dragSlider } from '../support/sliders';

const SHOW_RUNS = /^Show \d+\+? runs?$/;

test('run list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await expect(getRunCards(page).first()).toBeVisible();
  await captureScreen(page, 'runs');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'runs-offline');
});

test('run filter sheet', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });

  await getButton(page, 'Filters').click();
  for (const name of ['Road', 'Trail', 'Easy', 'Steady']) {
    await getCheckbox(page, name).click();
  }
  await expect(getButton(page, SHOW_RUNS)).toBeVisible();
  await captureScreen(page, 'runs-filters');
  await getCheckbox(page, 'Evening').click();
  await dragSlider(page, 'Length, minimum', 6);
  await dragSlider(page, 'Length, maximum', 12);
  await dragSlider(page, 'Pace, minimum', 7);
  await page.getByRole('switch', { name: 'My groups' }).hover();
  await captureScreen(page, 'runs-filters-ranges');
});

test('run quick filter', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });

  await getButton(page, /^When/).click();
  await getCheckbox(page, 'Dates').click();
  await getCheckbox(page, 'Evening').click();
  await expect(getButton(page, SHOW_RUNS)).toBeVisible();
  await captureScreen(page, 'runs-filter-when');
  await getButton(page, SHOW_RUNS).click();
  await expect(getRunCards(page).first()).toBeVisible();
  await captureScreen(page, 'runs-filtered');
});

test('run name search', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await searchByName(page, 'riversdie');
  await expect(page.getByRole('heading', { name: 'Group runs' })).toBeVisible();
  await captureScreen(page, 'runs-search');
  await searchByName(page, 'zermatt');
  await expect(getButton(page, 'Browse runs')).toBeVisible();
  await captureScreen(page, 'runs-search-empty');
});

test('empty run list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await getButton(page, 'Filters').click();
  await getCheckbox(page, 'Nordic walking').click();
  await page.getByRole('dialog').getByText('5 km', { exact: true }).click();
  await getButton(page, SHOW_RUNS).click();
  await expect(getButton(page, 'Plan a run')).toBeVisible();
  await captureScreen(page, 'runs-empty');
});

test('loading run list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await stallRequests(page, /^\/runs$/);
  await openTab(page, 'Runs & Events');
  await expect(getButton(page, 'My runs')).toBeVisible();
  await captureScreen(page, 'runs-loading');
});

test('failed run list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await failRequests(page, /^\/runs$/);
  await openTab(page, 'Runs & Events');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'runs-error');
});

test('run name search without data', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await expect(getRunCards(page).first()).toBeVisible();
  await stallRequests(page, /^\/name-search$/);
  await searchByName(page, 'harbour');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'runs-search-loading');
  await failRequests(page, /^\/name-search$/);
  await searchByName(page, 'harbour half');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'runs-search-error');
});

test('run list in a town without runs', async ({ openApp }) => {
  const page = await openApp(await createUser({ townName: 'Haparanda' }), {
    path: '/runs',
    fakeSettings: { Location: 'denied' },
  });
  await expect(getButton(page, 'Plan a run')).toBeVisible();
  await captureScreen(page, 'runs-empty-town');
});
