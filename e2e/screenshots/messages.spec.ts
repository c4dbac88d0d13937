import { randomUUID } from 'node:crypto';
import { callApi, createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { getThreadPath, goOffline, sendText } from '../support/messages';
import { createRun } from '../support/runs';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('conversations and a thread', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/messages',
  });
  await expect(getButton(page, /^Anaïs Bernard/)).toBeVisible();
  await captureScreen(page, 'conversations');
  await getButton(page, /^Anaïs Bernard/).click();
  await expect(getVisibleText(page, 'Perfect, see you there.')).toBeVisible();
  await captureScreen(page, 'thread');
  await goOffline(page);
  await sendText(page, 'Message', 'In the metro, two minutes late!');
  await captureScreen(page, 'thread-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'conversations-offline');
});

test('a new thread and a refused message', async ({ openApp }) => {
  const organiser = await createUser({ displayName: 'Tove Ekdahl' });
  const run = await createRun(organiser, { title: 'Harbour loop' });
  const page = await openApp(await createUser(), { path: '/messages' });
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'conversations-empty');

  await page.routeWebSocket(/\/socket$/, client =>
    client.onMessage(frame => {
      const { clientId } = JSON.parse(String(frame));
      const code = 'recipient_unavailable';
      client.send(JSON.stringify({ type: 'error', clientId, code }));
    }),
  );
  await page.goto(`${getThreadPath(organiser)}?runId=${run.id}`);
  await expect(getVisibleText(page, 'Say hello')).toBeVisible();
  await expect(getVisibleText(page, 'Harbour loop')).toBeVisible();
  await captureScreen(page, 'thread-empty');
  await sendText(page, 'Message', 'Is there room for one more?');
  await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
  await captureScreen(page, 'thread-refused');
});

test('a thread with a long name and long texts', async ({ openApp }) => {
  const peer = await createUser({
    displayName: 'Alexandra-Wilhelmina Rosenqvist-Öberg',
  });
  const page = await openApp(await createUser(), { path: getThreadPath(peer) });
  await sendText(
    page,
    'Message',
    'The results: https://example.com/goteborgsvarvet/results/halfmarathonwomenandmen',
  );
  await expect(page.getByLabel(/^Sent at/)).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Left at the bridge. '.repeat(101));
  await captureScreen(page, 'thread-long');
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'thread-long-menu');
});

test('the thread of an unavailable runner', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    path: `/messages/${randomUUID()}`,
  });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'thread-unavailable');
});

test('messages while loading and after an error', async ({ openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, { path: '/settings' });
  await stallRequests(page, /^\/conversations/);
  await page.goto('/messages');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'conversations-loading');
  await page.goto(getThreadPath(peer));
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'thread-loading');
  await failRequests(page, /^\/conversations/);
  await page.goto('/messages');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'conversations-error');
  await page.goto(getThreadPath(peer));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'thread-error');
});

test('comments', async ({ openApp }) => {
  const user = await signInDemoUser('anais');
  const { items } = await callApi(user, 'GET', '/me/runs?category=organising');
  const page = await openApp(user, { path: `/runs/${items[0].id}` });
  await expect(getButton(page, 'See all comments')).toBeVisible();
  await getButton(page, 'Add a comment').scrollIntoViewIfNeeded();
  await captureScreen(page, 'run-comments');
  await getButton(page, 'See all comments').click();
  await goOffline(page);
  await sendText(page, 'Add a comment', 'The north quay is closed this week.');
  await captureScreen(page, 'comments-offline');
});
