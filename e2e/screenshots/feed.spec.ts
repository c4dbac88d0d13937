import { callApi, createUser, signInDemoUser } from '../support/api';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
} from '../support/fixtures';
import { goOffline } from '../support/messages';
import { attachPhoto } from '../support/photos';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('feed', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/feed' });
  await expect(getVisibleText(page, /Fourteen of us/)).toBeVisible();
  await captureScreen(page, 'feed');
  await getButton(page, 'Open photo').first().click();
  await captureScreen(page, 'feed-photo');
  await getButton(page, 'Close photo').click();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'feed-scrolled');
  await goOffline(page);
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'feed-offline');
});

test('new post', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('elin'), { path: '/feed' });
  await getButton(page, 'New post').click();
  await getButton(page, 'Post as…').click();
  await captureScreen(page, 'post-author-menu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Majorna/ })
    .click();
  await page
    .getByRole('textbox', { name: 'Your post' })
    .fill('Track night is on, whatever the weather.');
  await attachPhoto(page);
  await captureScreen(page, 'post-form');
});

test('empty feed', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/feed' });
  await expect(getVisibleText(page, 'Runners near you')).toBeVisible();
  await captureScreen(page, 'feed-empty');
});

test('empty feed without suggestions', async ({ openApp }) => {
  const page = await openApp(await createUser({ townName: 'Arjeplog' }), {
    path: '/feed',
  });
  await expect(getVisibleText(page, 'Fill your Feed')).toBeVisible();
  await captureScreen(page, 'feed-empty-no-suggestions');
});

test('posts with long names', async ({ openApp }) => {
  const user = await createUser({
    displayName: 'Maximiliana Featherstonehaugh-Lindqvist',
  });
  await callApi(user, 'POST', '/posts', {
    text: 'Results are up: https://example.com/results/2027/goteborgsvarvet/halfmarathon/women/overall',
  });
  const page = await openApp(user, { path: '/feed' });
  await expect(getButton(page, 'Post options')).toBeVisible();
  await captureScreen(page, 'feed-long-names');
  await getButton(page, 'New post').click();
  await page
    .getByRole('textbox', { name: 'Your post' })
    .fill('Icy by the lake');
  await failRequests(page, /^\/posts$/);
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, /having trouble/)).toBeVisible();
  await captureScreen(page, 'post-form-error');
});

test('feed loading', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await stallRequests(page, /^\/feed$/);
  await openTab(page, 'Feed');
  await captureScreen(page, 'feed-loading');
});

test('feed error', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await failRequests(page, /^\/feed$/);
  await openTab(page, 'Feed');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'feed-error');
});
