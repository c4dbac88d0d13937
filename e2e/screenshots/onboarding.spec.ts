import { createAccount, signInDemoUser } from '../support/api';
import { expect, getButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-identity-errors');
  await page.getByLabel('Display name').fill('Maja Lindqvist');
  await getButton(page, /^Home town/).click();
  await page.getByRole('searchbox').fill('got');
  await expect(getButton(page, /^Göteborg/)).toBeVisible();
  await captureScreen(page, 'onboarding-town-search');
  await getButton(page, /^Göteborg/).click();
  await captureScreen(page, 'onboarding-identity');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Road' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText(/^Choose the level/)).toBeVisible();
  await captureScreen(page, 'onboarding-running-errors');
  await page.getByRole('radio', { name: /^Easy/ }).click();
  await captureScreen(page, 'onboarding-running');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Use my location')).toBeVisible();
  await captureScreen(page, 'onboarding-location');
});

test('search area', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    fakeSettings: { Location: 'denied' },
  });
  await getButton(page, /^Search area: Göteborg/).click();
  await captureScreen(page, 'search-area-location-denied');
});
