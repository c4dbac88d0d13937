import { createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { createRoute, exhaustLibraryQuota, openRoute } from './support/routes';
import { failRequests } from './support/screenshots';
import { subscribe } from './support/subscriptions';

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
  const user = await createUser();
  const page = await openApp(user, { path: '/routes' });
  const adLabel = getVisibleText(page, 'Advertisement');
  await expect(adLabel).toBeVisible();
  await subscribe(user, 'unlimited_library');

  const overviewResponse = page.waitForResponse(/\/me\/subscriptions/);
  await page.goto('/routes');
  await overviewResponse;

  await expect(adLabel).toBeHidden();
});
