import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { createGroup, findGroupId } from '../support/groups';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const GROUP_PATHS = /^\/groups\//;
const OWN_GROUPS_PATH = /^\/me\/groups$/;

async function openDemoGroup(
  openApp,
  userKey: string,
  groupName: string,
  search = '',
) {
  const user = await signInDemoUser(userKey);
  const page = await openApp(user, {
    path: `/groups/${await findGroupId(user, groupName)}${search}`,
  });
  await expect(getButton(page, 'Share group')).toBeVisible();
  await waitUntilLoaded(page);
  return page;
}

function waitUntilLoaded(page) {
  return expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toHaveCount(0);
}

test('group requests', async ({ openApp }) => {
  const page = await openDemoGroup(
    openApp,
    'oskar',
    'Skatås Trail Crew',
    '?tab=pending',
  );
  await captureScreen(page, 'group-pending-list');
  await getButton(page, 'Approve all').click();
  await captureScreen(page, 'group-approve-all');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Reject Inès Moreau').click();
  await captureScreen(page, 'group-reject-menu');
});

test('group members', async ({ openApp }) => {
  const page = await openDemoGroup(
    openApp,
    'oskar',
    'Skatås Trail Crew',
    '?tab=members',
  );
  await captureScreen(page, 'group-members');
  await page.getByRole('searchbox', { name: 'Search members' }).fill('lind');
  await expect(getButton(page, 'Manage Nadia Rahimi')).toBeHidden();
  await waitUntilLoaded(page);
  await captureScreen(page, 'group-member-search');
  await getButton(page, /^Manage /)
    .first()
    .click();
  await captureScreen(page, 'group-member-menu');
});

test('group settings', async ({ openApp }) => {
  const page = await openDemoGroup(openApp, 'oskar', 'Skatås Trail Crew');
  await captureScreen(page, 'group-admin-runs');
  await getButton(page, 'Group settings').click();
  await captureScreen(page, 'group-settings');
  await getButton(page, 'Banned runners').click();
  await expect(getButton(page, /^Unban /)).toBeVisible();
  await captureScreen(page, 'group-bans');
  await getButton(page, 'Back').click();
  await getButton(page, 'Group settings').click();
  await getButton(page, 'Edit group').click();
  await page.getByRole('switch', { name: 'Approve new members' }).click();
  await captureScreen(page, 'group-edit');
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Admit and save')).toBeVisible();
  await captureScreen(page, 'group-disable-approval');
});

test('group successor', async ({ openApp }) => {
  const page = await openDemoGroup(openApp, 'anais', 'Riverside Runners');
  await getButton(page, 'Group settings').click();
  await getButton(page, 'Leave group').click();
  await expect(getButton(page, /^Choose /).first()).toBeVisible();
  await captureScreen(page, 'group-choose-successor');
});

test('group as a non-member', async ({ openApp }) => {
  const page = await openDemoGroup(openApp, 'maja', 'Skatås Trail Crew');
  await captureScreen(page, 'group-non-member');
  await page.getByRole('radio', { name: 'Members' }).click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'group-non-member-admins');
  await getButton(page, 'Ask to join').click();
  await captureScreen(page, 'group-ask-to-join');
});

for (const [status, userKey, groupName] of [
  ['member', 'maja', 'Riverside Runners'],
  ['pending', 'maja', 'Majorna Dawn Patrol'],
  ['rejected', 'maja', 'Slottsskogen Track Tuesdays'],
  ['banned', 'daniel', 'Skatås Trail Crew'],
  ['open', 'maja', 'Lerum Lake and Ridge Hikers'],
]) {
  test(`group status ${status}`, async ({ openApp }) => {
    await captureScreen(
      await openDemoGroup(openApp, userKey, groupName),
      `group-status-${status}`,
    );
  });
}

test('my groups', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/me/groups',
  });
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  await captureScreen(page, 'my-groups');
  const adminPage = await openApp(await signInDemoUser('oskar'), {
    path: '/me/groups',
  });
  await expect(getVisibleText(adminPage, '3 requests')).toBeVisible();
  await captureScreen(adminPage, 'my-groups-admin');
});

test('my groups loading and error', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/me' });
  await failRequests(page, OWN_GROUPS_PATH);
  await getButton(page, 'My groups').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'my-groups-error');
  await stallRequests(page, OWN_GROUPS_PATH);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'my-groups-loading');
});

test('first group', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/me/groups' });
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
  await captureScreen(page, 'my-groups-empty');
  await getButton(page, 'Start a group').click();
  await getButton(page, 'Create group').click();
  await captureScreen(page, 'group-create-errors');
});

test('empty group with long text', async ({ openApp }) => {
  const admin = await createUser();
  const group = await createGroup(admin, {
    name: 'Göteborgsvarvet Half Marathon Beginners and Friends',
    description:
      'We meet by the pond, warm up together and split by pace. '.repeat(6),
  });
  const page = await openApp(admin, {
    path: `/groups/${group.id}?tab=pending`,
  });
  await expect(getVisibleText(page, 'Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'group-pending-empty');
  await page.getByRole('radio', { name: 'Runs' }).click();
  await expect(getVisibleText(page, 'No upcoming runs')).toBeVisible();
  await captureScreen(page, 'group-runs-empty');
  await getButton(page, 'Group settings').click();
  await getButton(page, 'Banned runners').click();
  await expect(getVisibleText(page, 'Nobody is banned')).toBeVisible();
  await captureScreen(page, 'group-bans-empty');
});

test('group offline, loading and error', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/me/groups',
  });
  await failRequests(page, GROUP_PATHS);
  await getButton(page, /Riverside Runners/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'group-error');
  await stallRequests(page, GROUP_PATHS);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'group-loading');

  const offlinePage = await openDemoGroup(openApp, 'maja', 'Riverside Runners');
  await offlinePage.context().setOffline(true);
  await expect(getVisibleText(offlinePage, /offline/i)).toBeVisible();
  await captureScreen(offlinePage, 'group-offline');
});
