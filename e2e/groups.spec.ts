import { callApi, createUniqueName, createUser } from './support/api';
import { API_URL } from './support/environment';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { createGroup, joinGroup } from './support/groups';
import { createRun } from './support/runs';

test('acceptance 6: a runner sees members-only runs only after an admin approves', async ({
  openApp,
}) => {
  const [admin, runner] = [await createUser(), await createUser()];
  const group = await createGroup(admin, {
    joinQuestion: 'What do you usually run?',
  });
  const publicRun = await createRun(admin, { groupId: group.id });
  const hiddenRun = await createRun(admin, {
    groupId: group.id,
    isMembersOnly: true,
  });
  const runnerPage = await openApp(runner, { path: `/groups/${group.id}` });

  await getButton(runnerPage, 'Ask to join').click();
  await runnerPage.getByLabel('Your answer').fill('Forest loops');
  await getButton(runnerPage, 'Send request').click();
  await expect(
    getVisibleText(runnerPage, 'Waiting for approval'),
  ).toBeVisible();
  await expect(getVisibleText(runnerPage, publicRun.title)).toBeVisible();
  await expect(runnerPage.getByText(hiddenRun.title)).toHaveCount(0);
  const deepLinkPage = await openApp(runner, { path: `/runs/${hiddenRun.id}` });
  await expect(
    getVisibleText(deepLinkPage, 'This run isn’t available'),
  ).toBeVisible();

  const adminPage = await openApp(admin, { path: `/groups/${group.id}` });
  await adminPage.getByRole('radio', { name: /^Pending\s*1$/ }).click();
  await expect(getVisibleText(adminPage, 'Forest loops')).toBeVisible();
  await getButton(adminPage, `Approve ${runner.displayName}`).click();
  await expect(getVisibleText(adminPage, 'Nobody is waiting')).toBeVisible();

  await expect(getVisibleText(runnerPage, 'You are a member')).toBeVisible();
  await getVisibleText(runnerPage, hiddenRun.title).click();
  await expect(getButton(runnerPage, 'Join run')).toBeVisible();
});

test('a removed member sees no cached copy of a members-only run, even offline', async ({
  openApp,
}) => {
  const [admin, member] = [await createUser(), await createUser()];
  const group = await createGroup(admin, { requiresApproval: false });
  await joinGroup(member, group.id);
  const run = await createRun(admin, {
    groupId: group.id,
    isMembersOnly: true,
  });
  const page = await openApp(member, { path: `/runs/${run.id}` });
  await expect(getButton(page, 'Join run')).toBeVisible();

  await callApi(
    admin,
    'DELETE',
    `/groups/${group.id}/members/${member.grant.userId}`,
  );
  await page.reload();
  await expect(getVisibleText(page, 'This run isn’t available')).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();

  await expect(getButton(page, /^(Try again|Go back)$/)).toBeVisible();
  await expect(page.getByText(run.title)).toHaveCount(0);
});

test('a runner creates a group, hands it over and leaves', async ({
  openApp,
}) => {
  const [founder, successor] = [await createUser(), await createUser()];
  const page = await openApp(founder, { path: '/me/groups' });
  await getButton(page, 'Start a group').click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(createUniqueName('Harbour Striders'));
  await page.getByRole('switch', { name: 'Approve new members' }).click();
  await getButton(page, 'Create group').click();
  await expect(getVisibleText(page, 'No upcoming runs')).toBeVisible();
  const [group] = await callApi(founder, 'GET', '/me/admin-groups');
  await joinGroup(successor, group.id);
  await page.reload();
  await expect(getVisibleText(page, /2\smembers/)).toBeVisible();

  await getButton(page, 'Group settings').click();
  await getButton(page, 'Leave group').click();
  await getButton(page, `Choose ${successor.displayName}`).click();
  await getButton(page, 'Hand over and leave').click();

  await expect(
    getVisibleText(page, `Led by ${successor.displayName}`),
  ).toBeVisible();
  await expect(getButton(page, 'Join group')).toBeVisible();
});
