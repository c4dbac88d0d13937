import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('discover', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await expect(getVisibleText(page, 'Elin Sandberg')).toBeVisible();
  await captureScreen(page, 'discover-runners');
  await getButton(page, 'Filters').click();
  await captureScreen(page, 'discover-filters');
  await getButton(page, 'Show results').click();
  await page.getByRole('radio', { name: 'Groups' }).click();
  await expect(getVisibleText(page, 'Skatås Trail Crew')).toBeVisible();
  await captureScreen(page, 'discover-groups');
  await getButton(page, 'Map').click();
  await expect(getVisibleText(page, /groups in this area/)).toBeVisible();
  await getButton(page, 'Centre on my position').click();
  await getButton(page, /^\d+ groups$/)
    .first()
    .click();
  await expect(getVisibleText(page, /\d+\smembers/).first()).toBeVisible();
  await captureScreen(page, 'discover-map');
  await getButton(page, 'List').click();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'discover-offline');
});

test('discover states', async ({ openApp }) => {
  const page = await openApp(await createUser({ townName: 'Arjeplog' }));
  await expect(getVisibleText(page, 'No runners here yet')).toBeVisible();
  await captureScreen(page, 'discover-empty');
  await stallRequests(page, /^\/discover/);
  await page.getByRole('radio', { name: 'Groups' }).click();
  await captureScreen(page, 'discover-loading');
  await failRequests(page, /^\/discover/);
  await page.getByRole('radio', { name: 'Clubs' }).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'discover-error');
});

test('profiles', async ({ openApp }) => {
  const { grant } = await signInDemoUser('anais');
  const page = await openApp(await signInDemoUser('maja'), {
    path: `/users/${grant.userId}`,
  });
  await expect(getVisibleText(page, 'Riverside easy 8').first()).toBeVisible();
  await captureScreen(page, 'profile');
  await getButton(page, /followers$/).click();
  await expect(getButton(page, /Steady · /).first()).toBeVisible();
  await captureScreen(page, 'profile-followers');
  await page.goto('/me');
  await expect(getButton(page, /followers?$/)).toBeVisible();
  await captureScreen(page, 'profile-own');
  await getButton(page, 'Edit profile').click();
  await expect(page.getByLabel('About you')).toBeVisible();
  await captureScreen(page, 'profile-edit');
});
