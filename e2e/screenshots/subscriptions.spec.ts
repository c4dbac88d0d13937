import type { Page } from '@playwright/test';
import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { createOrganisation } from '../support/organisations';
import { captureErrorAndLoading } from '../support/requestStates';
import { exhaustLibraryQuota } from '../support/routes';
import { captureScreen, failRequests } from '../support/screenshots';

const PAYWALL_PATH = '/subscriptions';

function setBillingOutcome(page: Page, outcome: string) {
  return page.evaluate(value => {
    globalThis.fakeSettings!.Billing = value;
  }, outcome);
}

test('paywall and purchase outcomes', async ({ openApp }) => {
  const user = await createUser();
  await exhaustLibraryQuota(user, await createUser());
  const page = await openApp(user, { path: PAYWALL_PATH });
  const subscribeButton = getButton(page, /^Subscribe/);
  await expect(subscribeButton).toBeVisible();
  await captureScreen(page, 'paywall');

  for (const [outcome, expectedText] of [
    ['refuses', /declined/],
    ['cancelled', /Purchase cancelled/],
    ['offline', /reach the store/],
  ] as const) {
    await setBillingOutcome(page, outcome);
    await subscribeButton.click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${outcome}`);
  }

  await setBillingOutcome(page, 'slow');
  await failRequests(page, /^\/me\/receipts/);
  await subscribeButton.click();
  await captureScreen(page, 'paywall-slow');
  await expect(getButton(page, 'Finish activating')).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, 'paywall-unconfirmed');

  await page.unrouteAll();
  await getButton(page, 'Finish activating').click();
  await expect(getVisibleText(page, 'You’re unlimited')).toBeVisible();
  await captureScreen(page, 'paywall-subscribed');
  await page.getByRole('radio', { name: /^Club/ }).click();
  await captureScreen(page, 'paywall-no-organisation');
});

test('paywall for an organisation', async ({ openApp }) => {
  const user = await createUser({ townName: 'Lund' });
  const townId = user.homeTown.id;
  const club = await createOrganisation(user, {
    name: 'Lund Cathedral Harriers',
    townId,
  });
  await createOrganisation(user, { name: 'Sankt Hans Hill Runners', townId });
  const page = await openApp(user, {
    path: `${PAYWALL_PATH}?organisationId=${club.id}`,
  });
  await expect(getButton(page, /^Subscribe/)).toBeVisible();
  await captureScreen(page, 'paywall-organisation');
  await getButton(page, 'Change organisation').click();
  await captureScreen(page, 'paywall-organisation-picker');
});

test('paywall of a subscribed manager', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('elin'), {
    path: PAYWALL_PATH,
  });
  await expect(getVisibleText(page, 'For organisations')).toBeVisible();
  await captureScreen(page, 'paywall-organisation-subscribed');
});

test('paywall without plans', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    path: PAYWALL_PATH,
    fakeSettings: { Billing: 'offline' },
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'paywall-plans-error');

  await setBillingOutcome(page, 'slow');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'paywall-plans-loading');
});

test('paywall without billing', async ({ openApp }) => {
  const user = await createUser();
  await exhaustLibraryQuota(user, await createUser());
  const page = await openApp(user, { path: `${PAYWALL_PATH}?billing=none` });
  await expect(getVisibleText(page, /aren’t available yet/)).toBeVisible();
  await captureScreen(page, 'paywall-no-billing');
});

test('paywall for an organisation without billing', async ({ openApp }) => {
  const user = await createUser();
  const { id } = await createOrganisation(user);
  const page = await openApp(user, {
    path: `${PAYWALL_PATH}?organisationId=${id}&billing=none`,
  });
  await expect(getVisibleText(page, /aren’t available yet/)).toBeVisible();
  await captureScreen(page, 'paywall-organisation-no-billing');
});

test('paywall without data', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/settings' });
  await captureErrorAndLoading(page, 'paywall', /^\/me\/subscriptions$/, () =>
    page.goto(PAYWALL_PATH),
  );
});

test('ad in the run list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await getVisibleText(page, 'Advertisement').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'ad-run-list');
});
