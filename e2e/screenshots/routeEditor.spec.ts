import { createUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  getElevationProfile,
  openEditor,
  tapEditorMap,
} from '../support/routeEditor';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('drawing a route', async ({ openApp }) => {
  const page = await openEditor(openApp, await createUser());
  await captureScreen(page, 'route-editor-empty');
  await tapEditorMap(
    page,
    [190, 230],
    [280, 300],
    [250, 420],
    [130, 400],
    [110, 300],
  );
  await expect(getButton(page, 'Save route')).toBeEnabled();
  await expect(getElevationProfile(page)).toBeVisible();
  await captureScreen(page, 'route-editor');
  await getButton(page, 'Back to start').click();
  await getButton(page, 'Save route').click();
  await expect(page.getByLabel('Route name')).toBeVisible();
  await captureScreen(page, 'route-editor-save');
});

test('pending and failed legs', async ({ openApp }) => {
  const page = await openEditor(openApp, await createUser());
  await tapEditorMap(page, [190, 230], [280, 300]);
  await expect(getElevationProfile(page)).toBeVisible();
  await failRequests(page, /^\/geodata/);
  await tapEditorMap(page, [230, 400]);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'route-editor-error');
  await stallRequests(page, /^\/geodata/);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'route-editor-loading');
});

test('no data', async ({ openApp }) => {
  const page = await openEditor(
    openApp,
    await createUser({ townName: 'Uppsala' }),
  );
  await tapEditorMap(page, [120, 230], [260, 360]);
  await expect(getButton(page, 'Use straight line')).toBeVisible();
  await captureScreen(page, 'route-editor-no-paths');
  await getButton(page, 'Use straight line').click();
  await expect(getVisibleText(page, /^No elevation data/)).toBeVisible();
  await captureScreen(page, 'route-editor-no-elevation');
});

test('offline', async ({ openApp }) => {
  const page = await openEditor(openApp, await createUser());
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /Drawing a route needs/)).toBeVisible();
  await captureScreen(page, 'route-editor-offline');
});
