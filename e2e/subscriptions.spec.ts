import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { createOrganisation } from './support/organisations';
import { createRoute, exhaustLibraryQuota, openRoute } from './support/routes';
import { failRequests } from './support/screenshots';

const SUBSCRIBE_LABEL = 'Subscribe for €2.99 a month';

async function createUserAtQuota() {
  const [user, owner] = [await createUser(), await createUser()];
  await exhaustLibraryQuota(user, owner);
  return { user, sixthRoute: await createRoute(owner) };
}

test('acceptance 7: a sixth library route opens the paywall, and opens after the purchase', async ({
  openApp,
}) => {
  const { user, sixthRoute } = await createUserAtQuota();
  const page = await openApp(user, { path: '/routes' });
  await openRoute(page, sixthRoute.name);
  await expect(
    getVisibleText(page, 'You’ve opened 5/5 free library routes.'),
  ).toBeVisible();

  await getButton(page, SUBSCRIBE_LABEL).click();

  await expect(
    page.getByRole('heading', { name: sixthRoute.name }),
  ).toBeVisible();
  await expect(getButton(page, 'Download GPX')).toBeVisible();
});

test('a purchase from a link to a locked route opens the route', async ({
  openApp,
}) => {
  const { user, sixthRoute } = await createUserAtQuota();
  const page = await openApp(user, { path: `/routes/${sixthRoute.id}` });
  await getButton(page, 'Go unlimited').click();

  await getButton(page, SUBSCRIBE_LABEL).click();

  await expect(getButton(page, 'Download GPX')).toBeVisible();
});

test('a purchase from Plan run puts the route in the form', async ({
  openApp,
}) => {
  const { user, sixthRoute } = await createUserAtQuota();
  const page = await openApp(user, { path: '/plan-run' });
  await getButton(page, /^From library/).click();
  await openRoute(page, sixthRoute.name);

  await getButton(page, SUBSCRIBE_LABEL).click();

  await expect(getButton(page, 'Change route')).toBeVisible();
});

test('a purchase whose submission failed is activated at the next launch', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: '/subscriptions' });
  await failRequests(page, /^\/me\/receipts/);
  await getButton(page, SUBSCRIBE_LABEL).click();
  await expect(getButton(page, 'Finish activating')).toBeVisible();
  await page.unrouteAll();

  await page.goto('/subscriptions');

  await expect(getVisibleText(page, 'You’re unlimited')).toBeVisible();
});

test('ads stop with unlimited access', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/routes' });
  await getButton(page, 'Remove ads').click();

  await getButton(page, SUBSCRIBE_LABEL).click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'New route')).toBeVisible();
  await expect(page.getByText('Advertisement')).toHaveCount(0);
});

test('a yearly plan is bound to the chosen organisation', async ({
  openApp,
}) => {
  const user = await createUser();
  await createOrganisation(user, { name: createUniqueName('Avenue Club') });
  const club = await createOrganisation(user);
  const page = await openApp(user, { path: '/subscriptions' });
  await page.getByRole('radio', { name: /^Club/ }).click();
  await getButton(page, 'Change organisation').click();
  await getButton(page, new RegExp(club.name)).click();

  await getButton(page, 'Subscribe for €49 a year').click();

  await expect(getVisibleText(page, 'You’re unlimited')).toBeVisible();
  const { subscriptions } = await callApi(user, 'GET', '/me/subscriptions');
  expect(subscriptions).toMatchObject([
    { plan: 'club', organisation: { id: club.id } },
  ]);
});
