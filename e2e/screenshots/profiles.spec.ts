import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const USER_PATHS = /^\/users\//;

test('profile', async ({ openApp }) => {
  const { grant } = await signInDemoUser('anais');
  const page = await openApp(await signInDemoUser('maja'), {
    path: `/users/${grant.userId}`,
  });
  await expect(getVisibleText(page, 'Riverside easy 8').first()).toBeVisible();
  await captureScreen(page, 'profile');
  await getButton(page, /followers$/).click();
  await expect(getButton(page, /Steady · /).first()).toBeVisible();
  await captureScreen(page, 'profile-followers');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/me' });
  await expect(getButton(page, /followers?$/)).toBeVisible();
  await captureScreen(page, 'profile-own');
  await getButton(page, /following$/).click();
  await expect(getButton(page, /Steady · /).first()).toBeVisible();
  await captureScreen(page, 'profile-following');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit profile').click();
  await expect(page.getByLabel('About you')).toBeVisible();
  await captureScreen(page, 'profile-edit');
});

test('new profile with a long name', async ({ openApp }) => {
  const { grant } = await createUser({
    displayName: 'Maximiliana Rosenqvist-Wallenstierna af Lindesberg',
    activities: ['road', 'trail', 'nordic_walking', 'hiking', 'track'],
  });
  const page = await openApp(await createUser(), {
    path: `/users/${grant.userId}`,
  });
  await expect(getVisibleText(page, /^Not organising/)).toBeVisible();
  await captureScreen(page, 'profile-long-name');
  await getButton(page, '0 followers').click();
  await expect(getVisibleText(page, 'No followers yet')).toBeVisible();
  await captureScreen(page, 'profile-followers-empty');
});

test('profile loading and error', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'));
  await failRequests(page, USER_PATHS);
  await getButton(page, 'Your profile').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'profile-own-error');
  await getButton(page, 'Back').click();
  await getButton(page, /Steady · /)
    .first()
    .click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'profile-error');
  await stallRequests(page, USER_PATHS);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'profile-loading');
});
