import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const DISCOVER_PATHS = /^\/discover/;

function selectSegment(page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test('discover lists', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await expect(getButton(page, /Steady · /).first()).toBeVisible();
  await captureScreen(page, 'discover-runners');
  await selectSegment(page, 'Clubs');
  await expect(getButton(page, /Club · /).first()).toBeVisible();
  await captureScreen(page, 'discover-clubs');
  await selectSegment(page, 'Groups');
  await expect(getVisibleText(page, /\d+\smembers/).first()).toBeVisible();
  await captureScreen(page, 'discover-groups');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'discover-offline');
});

test('discover filters', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await selectSegment(page, 'Groups');
  await getButton(page, 'Activity: Any').click();
  await page.getByRole('checkbox', { name: 'Nordic walking' }).click();
  await page.getByRole('checkbox', { name: 'Expert' }).click();
  await captureScreen(page, 'discover-filters');
  await getButton(page, 'Show results').click();
  await expect(getVisibleText(page, 'No groups match')).toBeVisible();
  await captureScreen(page, 'discover-no-match');
});

test('discover map', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await getButton(page, 'Map').click();
  await expect(getVisibleText(page, /runners in this area/)).toBeVisible();
  await captureScreen(page, 'discover-map-overview');
  await selectSegment(page, 'Groups');
  await expect(getVisibleText(page, /groups in this area/)).toBeVisible();
  await getButton(page, 'Centre on my position').click();
  await getButton(page, /^\d+ groups$/)
    .first()
    .click();
  await expect(getVisibleText(page, /\d+\smembers/).first()).toBeVisible();
  await captureScreen(page, 'discover-map');
  await failRequests(page, DISCOVER_PATHS);
  await selectSegment(page, 'Shops');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'discover-map-error');
});

test('discover states', async ({ openApp }) => {
  const page = await openApp(await createUser({ townName: 'Arjeplog' }));
  await expect(getVisibleText(page, 'No runners here yet')).toBeVisible();
  await captureScreen(page, 'discover-empty');
  await getButton(page, 'Map').click();
  await expect(getVisibleText(page, /^No runners here\./)).toBeVisible();
  await captureScreen(page, 'discover-map-empty');
  await getButton(page, 'List').click();
  await stallRequests(page, DISCOVER_PATHS);
  await selectSegment(page, 'Groups');
  await captureScreen(page, 'discover-loading');
  await failRequests(page, DISCOVER_PATHS);
  await selectSegment(page, 'Clubs');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'discover-error');
});
