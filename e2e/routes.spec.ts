import { readFile } from 'node:fs/promises';
import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import {
  buildGpxFile,
  CORRUPT_TCX_FILE,
  createRoute,
  exhaustLibraryQuota,
  importFile,
  openRoute,
} from './support/routes';

const ELEVATION_CHART = { name: /^Elevation profile/ };

test('acceptance 3: a 10.0 km GPX file imported in Plan run shows its distance and an elevation chart', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: '/plan-run' });
  await page.getByLabel('Title').fill('Sunday social');

  await importFile(page, buildGpxFile(10_000));
  await getButton(page, 'Save route').click();

  await expect(getVisibleText(page, /^10\.0 km · \d+ m climb$/)).toBeVisible();
  await expect(page.getByRole('img', ELEVATION_CHART)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Sunday social');
});

test('acceptance 4: a corrupt TCX file shows "File not readable" and saves no route', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/plan-run' });

  await importFile(page, CORRUPT_TCX_FILE);

  await expect(getVisibleText(page, 'File not readable')).toBeVisible();
  await expect(getVisibleText(page, /damaged or incomplete/)).toBeVisible();
  expect((await callApi(user, 'GET', '/me/routes')).items).toEqual([]);
});

test('acceptance 8: "Plan a run here" opens Plan run with the route and meeting point', async ({
  openApp,
}) => {
  const route = await createRoute(await createUser());
  const page = await openApp(await createUser(), { path: '/routes' });
  await openRoute(page, route.name);

  await getButton(page, 'Plan a run here').click();

  await expect(getVisibleText(page, /^8\.0 km · \d+ m climb$/)).toBeVisible();
  await expect(getButton(page, /^Meeting point/)).toContainText(route.name);
  await expect(page.getByLabel('Length (km)')).toHaveValue('8.0');
  await expect(page.getByRole('radio', { name: 'Trail' })).toBeChecked();
});

test('"From library" fills in the route and keeps the form', async ({
  openApp,
}) => {
  const route = await createRoute(await createUser());
  const page = await openApp(await createUser(), { path: '/plan-run' });
  await page.getByLabel('Title').fill('Sunday social');

  await getButton(page, /^From library/).click();
  await openRoute(page, route.name);

  await expect(getButton(page, 'Change route')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Sunday social');
});

test('a file without elevation gets it from the server', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: '/routes' });
  await getButton(page, 'New route').click();

  await importFile(page, buildGpxFile(5000, false));

  await expect(page.getByRole('img', ELEVATION_CHART)).toBeVisible();
});

test('a sixth library route opens the paywall', async ({ openApp }) => {
  const [user, owner] = [await createUser(), await createUser()];
  await exhaustLibraryQuota(user, owner);
  const route = await createRoute(owner);
  const page = await openApp(user, { path: '/routes' });

  await openRoute(page, route.name);

  await expect(
    getVisibleText(page, /opened 5\/5 free library routes/),
  ).toBeVisible();
});

test('a deep link and a reload spend no unlock', async ({ openApp }) => {
  const user = await createUser();
  const route = await createRoute(await createUser());
  const page = await openApp(user, { path: `/routes/${route.id}` });
  await expect(getButton(page, 'Open route')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Open route')).toBeVisible();
  expect((await callApi(user, 'GET', '/me/library-quota')).usedCount).toBe(0);
});

test('a downloaded GPX file imports with the same distance', async ({
  openApp,
}) => {
  const user = await createUser();
  const route = await createRoute(user);
  const page = await openApp(user, { path: `/routes/${route.id}` });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download GPX').click();
  const download = await downloadEvent;
  await page.goto('/my-routes');
  await getButton(page, 'New route').click();

  await importFile(page, {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  });

  await expect(page.getByRole('img', { name: /over 8\.0 km$/ })).toBeVisible();
});

test('the owner renames a route', async ({ openApp }) => {
  const user = await createUser();
  const route = await createRoute(user);
  const newName = createUniqueName('Renamed');
  const page = await openApp(user, { path: '/my-routes' });

  await getButton(page, `Options for ${route.name}`).click();
  await getButton(page, 'Rename or edit').click();
  await page.getByLabel('Route name').fill(newName);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, newName)).toBeVisible();
});

test('the owner deletes a route from its detail', async ({ openApp }) => {
  const user = await createUser();
  const route = await createRoute(user);
  const page = await openApp(user, { path: '/my-routes' });
  await getButton(page, new RegExp(`^${route.name}`)).click();
  await expect(getButton(page, 'Download GPX')).toBeVisible();

  await getButton(page, `Options for ${route.name}`).click();
  await getButton(page, 'Delete route').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'You have no routes yet')).toBeVisible();
});
