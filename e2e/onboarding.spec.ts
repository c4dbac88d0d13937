import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { completeOnboarding, signUp } from './support/onboarding';

test('acceptance 1: a new user sees nearby runners and not their own card', async ({
  openApp,
}) => {
  const displayName = createUniqueName('Newcomer');
  const page = await openApp(null);

  await signUp(page);
  const runnersResponse = page.waitForResponse(
    response =>
      response.url().includes('/discover?') &&
      response.request().method() === 'GET',
  );
  await completeOnboarding(page, displayName);

  const [{ runner: firstRunner }] = (await (await runnersResponse).json())
    .items;
  await expect(getVisibleText(page, firstRunner.displayName)).toBeVisible();
  await expect(getVisibleText(page, displayName)).toHaveCount(0);
});

test('onboarding completes when the location permission is denied', async ({
  openApp,
}) => {
  const page = await openApp(null, { fakeSettings: { Location: 'denied' } });

  await signUp(page);
  await completeOnboarding(page, createUniqueName('Newcomer'));

  await expect(getButton(page, 'Search area: Göteborg · 25 km')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ openApp }) => {
  const user = await createUser();
  await callApi(user, 'DELETE', '/sessions/current');

  const page = await openApp(user);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
