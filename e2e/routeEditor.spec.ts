import { decode } from '@googlemaps/polyline-codec';
import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import {
  getElevationProfile,
  openEditor,
  tapEditorMap,
} from './support/routeEditor';

test('a drawn loop follows paths and is saved with the figures that the editor showed', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openEditor(openApp, user);
  await tapEditorMap(page, [200, 280], [290, 400], [150, 450]);
  await getButton(page, 'Back to start').click();
  await expect(getButton(page, 'Save route')).toBeEnabled();
  const profileLabel =
    await getElevationProfile(page).getAttribute('aria-label');
  const name = createUniqueName('Moat loop');

  await getButton(page, 'Save route').click();
  await page.getByLabel('Route name').fill(name);
  const saveResponse = page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/routes'),
  );
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Download GPX')).toBeVisible();
  const { id } = await (await saveResponse).json();
  const route = await callApi(user, 'GET', `/routes/${id}`);
  expect(route).toMatchObject({ name, isShared: false });
  expect(decode(route.line).length).toBeGreaterThan(10);
  expect(profileLabel).toContain(
    `over ${(route.distanceM / 1000).toFixed(1)} km`,
  );
});

test('outside the imported region the editor offers a straight leg without elevation', async ({
  openApp,
}) => {
  const page = await openEditor(
    openApp,
    await createUser({ townName: 'Uppsala' }),
  );
  await tapEditorMap(page, [100, 280], [250, 400]);
  await expect(
    getVisibleText(page, 'We have no map of the paths here.'),
  ).toBeVisible();

  await getButton(page, 'Use straight line').click();

  await expect(
    getVisibleText(page, 'No elevation data for this route.'),
  ).toBeVisible();
  await expect(getButton(page, 'Save route')).toBeEnabled();
});

test('a route drawn from Plan run returns to the form, which keeps its title', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), {
    path: '/plan-run',
    fakeSettings: { Location: 'denied' },
  });
  await page.getByLabel('Title').fill('Moat at dusk');
  await getButton(page, /^Draw/).click();
  await expect(
    getVisibleText(page, 'Tap the map to set your start'),
  ).toBeVisible();
  await tapEditorMap(page, [200, 280], [290, 400]);
  await getButton(page, 'Save route').click();
  await page.getByLabel('Route name').fill('Along the moat');

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Change route')).toBeVisible();
  await expect(getVisibleText(page, /^Along the moat$/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Moat at dusk');
});
