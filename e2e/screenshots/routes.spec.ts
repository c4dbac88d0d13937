import { callApi, createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { goOffline } from '../support/messages';
import { captureRequestStates } from '../support/requestStates';
import {
  buildGpxFile,
  buildLoopPoints,
  CORRUPT_TCX_FILE,
  createRoute,
  exhaustLibraryQuota,
  importFile,
  openRoute,
} from '../support/routes';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { dragSlider } from '../support/sliders';

test('route library', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/routes' });
  await expect(getVisibleText(page, /free routes opened/)).toBeVisible();
  await getButton(page, 'Filters').click();
  await dragSlider(page, 'Distance, minimum', 2);
  await dragSlider(page, 'Distance, maximum', 7);
  await captureScreen(page, 'routes-filters');
  await getButton(page, 'Show routes').click();
  await expect(getButton(page, 'Distance: 5–25 km')).toBeVisible();
  await captureScreen(page, 'routes');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'routes-offline');
});

test('route detail', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/routes' });
  await openRoute(page, 'Skatås soft trails');
  await page.getByRole('img', { name: /^Elevation profile/ }).click();
  await captureScreen(page, 'route-detail');
  await getButton(page, 'Plan a run here').click();
  await expect(getButton(page, 'Change route')).toBeVisible();
  await captureScreen(page, 'route-in-plan-run');
  await getButton(page, 'Change route').click();
  await getButton(page, /^From library/).click();
  await expect(getVisibleText(page, 'Two bridges loop')).toBeVisible();
  await captureScreen(page, 'route-picker');
});

test('my routes', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/my-routes',
  });
  await expect(getVisibleText(page, 'Around Ramberget')).toBeVisible();
  await captureScreen(page, 'my-routes');
  await getButton(page, 'Options for Around Ramberget').click();
  await captureScreen(page, 'route-menu');
  await getButton(page, 'Rename or edit').click();
  await captureScreen(page, 'route-edit');
});

test('route library states', async ({ openApp }) => {
  const page = await openApp(await createUser({ townName: 'Arjeplog' }), {
    path: '/routes',
  });
  await expect(getVisibleText(page, 'No routes here yet')).toBeVisible();
  await captureScreen(page, 'routes-empty');
  await page.getByRole('searchbox').fill('unicycle');
  await expect(getVisibleText(page, 'No routes match')).toBeVisible();
  await captureScreen(page, 'routes-no-match');
  await getButton(page, 'Clear search and filters').click();
  await stallRequests(page, /^\/me\/routes/);
  await page.getByRole('checkbox', { name: 'My routes' }).click();
  await captureScreen(page, 'routes-loading');
  await failRequests(page, /^\/me\/routes/);
  await page.getByRole('searchbox').fill('lake');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'routes-error');
});

test('route import', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/routes' });
  await getButton(page, 'New route').click();
  await captureScreen(page, 'route-new');
  await importFile(page, CORRUPT_TCX_FILE);
  await expect(getVisibleText(page, 'File not readable')).toBeVisible();
  await captureScreen(page, 'route-import-unreadable');
  await getButton(page, 'Close').click();
  await getButton(page, 'New route').click();
  await importFile(page, buildGpxFile(10_000));
  await expect(getButton(page, 'Save route')).toBeVisible();
  await captureScreen(page, 'route-import');
  await getButton(page, 'Close').click();
  await stallRequests(page, /^\/geodata/);
  await getButton(page, 'New route').click();
  await importFile(page, buildGpxFile(10_000, false));
  await expect(getVisibleText(page, 'Looking up elevation…')).toBeVisible();
  await captureScreen(page, 'route-import-progress');
  await getButton(page, 'Close').click();
  await failRequests(page, /^\/geodata/);
  await getButton(page, 'New route').click();
  await importFile(page, buildGpxFile(10_000, false));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'route-import-error');
});

test('locked route', async ({ openApp }) => {
  const [user, owner] = [await createUser(), await createUser()];
  await exhaustLibraryQuota(user, owner);
  const route = await createRoute(owner);
  const page = await openApp(user, { path: `/routes/${route.id}` });
  await expect(getVisibleText(page, 'This route is locked')).toBeVisible();
  await captureScreen(page, 'route-locked');
  await getButton(page, 'Go unlimited').click();
  await expect(getVisibleText(page, 'Keep exploring')).toBeVisible();
  await captureScreen(page, 'route-paywall');
});

test('routes with long names', async ({ openApp }) => {
  const owner = await createUser({
    displayName: 'Maximiliana Featherstonehaugh-Lindqvist',
  });
  const user = await createUser({ townName: 'Örnsköldsvik' });
  const points = buildLoopPoints(user.homeTown, 104_000);
  await createRoute(user, {
    name: 'Höga Kusten archipelago loop, the long way round without the ferry',
    points: points.map(point => ({ ...point, elevationM: null })),
  });
  const route = await createRoute(owner, {
    name: 'Skuleskogen and Slåttdalsskrevan ultramarathon course with both summits',
    activity: 'nordic_walking',
    points: points.map(point => ({
      ...point,
      elevationM: point.elevationM * 20,
    })),
  });
  const page = await openApp(user, {
    path: `/routes/${route.id}`,
    fakeSettings: { Location: 'denied' },
  });
  await expect(getVisibleText(page, /opened 0\/5/)).toBeVisible();
  await captureScreen(page, 'route-unlock');
  await getButton(page, 'Open route').click();
  await expect(getButton(page, 'Download GPX')).toBeVisible();
  await page.goto('/routes');
  await expect(getVisibleText(page, 'Unlocked')).toBeVisible();
  await captureScreen(page, 'routes-long-names');
  await getButton(page, /^Skuleskogen/).click();
  await expect(getButton(page, 'Download GPX')).toBeVisible();
  await captureScreen(page, 'route-detail-long-names');
  await goOffline(page);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'route-detail-offline');
});

test('route detail states', async ({ openApp }) => {
  const user = await createUser();
  const routePath = `/routes/${(await createRoute(user)).id}`;
  await callApi(user, 'DELETE', routePath);
  const page = await openApp(user, { path: routePath });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'route-detail-missing');
  await captureRequestStates(page, routePath, /^\/routes\//, 'route-detail');
  await page.goto('/my-routes');
  await expect(getVisibleText(page, 'You have no routes yet')).toBeVisible();
  await captureScreen(page, 'my-routes-empty');
});
