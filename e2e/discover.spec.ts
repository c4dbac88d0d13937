import { callApi, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { attachPhoto } from './support/photos';

test('acceptance 2: with location refused, Around me is disabled and results use the home town', async ({
  openApp,
}) => {
  const neighbour = await createUser({
    townName: 'Kiruna',
    isDiscoverable: true,
  });
  const page = await openApp(await createUser({ townName: 'Kiruna' }), {
    fakeSettings: { Location: 'denied' },
  });

  await expect(getVisibleText(page, neighbour.displayName)).toBeVisible();
  await getButton(page, 'Search area: Kiruna · 25 km').click();

  await expect(getButton(page, /^Around me/)).toBeDisabled();
  await expect(
    getVisibleText(page, 'Location is off for Pacefolk'),
  ).toBeVisible();
});

test('Around me lists the runners near the current position', async ({
  openApp,
}) => {
  const localRunner = await createUser({
    townName: 'Stockholm',
    isDiscoverable: true,
  });
  const page = await openApp(await createUser(), {
    fakeSettings: { Location: 'Stockholm' },
  });

  await getButton(page, 'Search area: Göteborg · 25 km').click();
  await getButton(page, /^Around me/).click();

  await expect(getVisibleText(page, localRunner.displayName)).toBeVisible();
});

test('a pin shows its card, which opens the profile', async ({ openApp }) => {
  const runner = await createUser({ townName: 'Visby', isDiscoverable: true });
  const page = await openApp(await createUser({ townName: 'Visby' }));

  await getButton(page, 'Map').click();
  await getButton(page, '1 runner').click();
  await getVisibleText(page, runner.displayName).click();

  await expect(
    page.getByRole('heading', { name: runner.displayName }),
  ).toBeVisible();
});

test('following a runner updates the follower count', async ({ openApp }) => {
  const runner = await createUser();
  const page = await openApp(await createUser(), {
    path: `/users/${runner.grant.userId}`,
  });

  await getButton(page, `Follow ${runner.displayName}`).click();

  await expect(getButton(page, '1 follower')).toBeVisible();
});

test('editing the profile saves the bio', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/me' });

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('About you').fill('Slow and cheerful.');
  await getButton(page, 'Save profile').click();

  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();
  expect((await callApi(user, 'GET', '/me/profile')).bio).toBe(
    'Slow and cheerful.',
  );
});

test('editing the profile saves a photo', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/me' });

  await getButton(page, 'Edit profile').click();
  await attachPhoto(page);
  await getButton(page, 'Save profile').click();

  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();
  expect((await callApi(user, 'GET', '/me/profile')).photo).not.toBeNull();
});
