import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const LIST_PATH = /^\/notifications$/;
const PREFERENCES_PATH = /^\/me\/notification-preferences$/;

test('notifications', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/notifications',
  });
  await expect(getVisibleText(page, 'Earlier')).toBeVisible();
  await captureScreen(page, 'notifications');
  await getButton(page, 'Notification settings').click();
  await expect(getVisibleText(page, 'Reminders')).toBeVisible();
  await captureScreen(page, 'notification-settings');
  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('notifications without data', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, LIST_PATH);
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'notifications-loading');
  await failRequests(page, LIST_PATH);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'notifications-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Find a run')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('notification settings without data', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, PREFERENCES_PATH);
  await page.goto('/settings/notifications');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'notification-settings-loading');
  await failRequests(page, PREFERENCES_PATH);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'notification-settings-error');
});
