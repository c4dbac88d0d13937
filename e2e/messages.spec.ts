import { submitSignIn } from './support/accounts';
import { callApi, createUser } from './support/api';
import { API_URL } from './support/environment';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures';
import {
  getThreadPath,
  goOffline,
  goOnline,
  listMessageTexts,
  readStorage,
  sendText,
} from './support/messages';
import { createRun, joinRun } from './support/runs';

test('acceptance 11: an offline message shows as pending and is delivered on reconnect', async ({
  openApp,
}) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(sender, { path: getThreadPath(recipient) });
  await sendText(page, 'Message', 'Leaving now');
  await getButton(page, 'Back').click();
  await openTab(page, 'Messages');
  const conversation = getButton(page, /\d\d:\d\d, You: Leaving now$/);
  await expect(conversation).toBeVisible();
  const recipientPage = await openApp(recipient, {
    path: getThreadPath(sender),
  });

  await goOffline(page);
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await conversation.click();
  await sendText(page, 'Message', 'In the metro');
  await sendText(page, 'Message', 'Two minutes late');
  await expect(getVisibleText(page, 'Pending')).toHaveCount(2);
  expect(await listMessageTexts(recipient, sender)).toEqual(['Leaving now']);

  await goOnline(page);
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  await expect(getVisibleText(recipientPage, 'Two minutes late')).toBeVisible();
  expect(await listMessageTexts(recipient, sender)).toEqual([
    'Leaving now',
    'In the metro',
    'Two minutes late',
  ]);
});

test('a resend after a lost acknowledgement and a restart gives one row and one bubble', async ({
  openApp,
}) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(sender);
  let isDroppingReplies = true;
  await page.routeWebSocket(/\/socket$/, client => {
    const server = client.connectToServer();
    if (isDroppingReplies) {
      server.onMessage(() => {});
    }
  });
  const readQueue = () =>
    page.evaluate(() => localStorage['pacefolk.v1.sendQueue']);
  await page.goto(getThreadPath(recipient));
  await sendText(page, 'Message', 'Only once');
  await expect
    .poll(() => listMessageTexts(recipient, sender))
    .toEqual(['Only once']);
  await expect.poll(readQueue).toContain('Only once');

  isDroppingReplies = false;
  await page.reload();

  await expect.poll(readQueue).not.toContain('Only once');
  await expect(page.getByLabel(/^Sent at/)).toBeVisible();
  await expect(getVisibleText(page, 'Only once')).toHaveCount(1);
  expect(await listMessageTexts(recipient, sender)).toEqual(['Only once']);
});

test('a queued message is delivered after signing in to an expired session', async ({
  openApp,
}) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(sender, { path: getThreadPath(recipient) });
  await expect(getVisibleText(page, 'Say hello')).toBeVisible();
  await goOffline(page);
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await sendText(page, 'Message', 'Still on my way');
  await callApi(sender, 'DELETE', '/sessions');
  await goOnline(page);

  await submitSignIn(page, sender);

  await expect
    .poll(() => listMessageTexts(recipient, sender))
    .toEqual(['Still on my way']);
});

test('a message to an organiser arrives with its run and an unread badge', async ({
  openApp,
}) => {
  const [runner, organiser] = await Promise.all([createUser(), createUser()]);
  const run = await createRun(organiser);
  const organiserPage = await openApp(organiser, { path: '/messages' });
  const page = await openApp(runner, { path: `/runs/${run.id}` });

  await getButton(page, 'Message organiser').click();
  await sendText(page, 'Message', 'Is the pace strict?');

  await expect(organiserPage.getByLabel('Messages, 1 unread')).toBeVisible();
  await getButton(organiserPage, /1 unread.*Is the pace strict\?$/).click();
  await expect(getVisibleText(organiserPage, run.title)).toBeVisible();
  await getButton(organiserPage, 'Back').click();
  await expect(
    organiserPage.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
});

test('a joined run that was never opened shows after an offline cold start', async ({
  openApp,
}) => {
  const [runner, organiser] = await Promise.all([createUser(), createUser()]);
  const run = await createRun(organiser, { description: 'By the ferry steps' });
  await joinRun(runner, run.id);
  const page = await openApp(runner);
  await expect.poll(() => readStorage(page)).toContain('By the ferry steps');

  await goOffline(page);
  await page.goto(`/runs/${run.id}`);

  await expect(getVisibleText(page, 'By the ferry steps')).toBeVisible();
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
});

test('an unsent comment survives a restart and is posted on reconnect', async ({
  openApp,
}) => {
  const [runner, organiser] = await Promise.all([createUser(), createUser()]);
  const run = await createRun(organiser);
  const page = await openApp(runner, { path: `/runs/${run.id}` });
  await getButton(page, 'Add a comment').click();
  await page.route(`${API_URL}/**`, route => route.abort());
  await sendText(page, 'Add a comment', 'Can I bring my dog?');
  await expect.poll(() => readStorage(page)).toContain('Can I bring my dog?');
  await page.reload();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.unrouteAll();

  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
  const { items } = await callApi(organiser, 'GET', `/runs/${run.id}/comments`);
  expect(items).toMatchObject([{ text: 'Can I bring my dog?' }]);
});

test('an "Around me" list is cached without the position', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), {
    path: '/runs',
    fakeSettings: { Location: 'Stockholm' },
  });
  await getButton(page, /^Search area/).click();
  await getVisibleText(page, 'Around me').click();

  await expect
    .poll(() => page.evaluate(() => localStorage['pacefolk.v1.responseCache']))
    .toContain('isAroundMe\\":true');
  expect(await readStorage(page)).not.toMatch(/59\.3326|18\.0649/);
});

test('signing out offline is immediate and clears the cache', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/settings' });
  await expect.poll(() => readStorage(page)).toContain(user.displayName);
  await goOffline(page);

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(user.displayName);
});
