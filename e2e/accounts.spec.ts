import type { Page } from '@playwright/test';
import {
  buildProviderOptions,
  enterMailedCode,
  getPasswordField,
  requestCode,
} from './support/accounts';
import {
  callApi,
  createUniqueEmail,
  createUser,
  PASSWORD,
} from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';

function getDiscoverTab(page: Page) {
  return page.getByRole('tab', { name: 'Discover' });
}

test('journey: reset a password', async ({ openApp }) => {
  const user = await createUser();
  const otherDevice = await openApp(user);
  await expect(getDiscoverTab(otherDevice)).toBeVisible();
  const page = await openApp(null);

  await requestCode(page, 'Forgot your password?', user.email);
  await enterMailedCode(page, user.email);
  await page.getByLabel('New password').fill('battery staple');
  await getButton(page, 'Save and sign in').click();

  await expect(getDiscoverTab(page)).toBeVisible();
  await expect(getVisibleText(otherDevice, /been signed out/)).toBeVisible();
  const grant = await callApi(null, 'POST', '/sessions', {
    email: user.email,
    password: 'battery staple',
  });
  expect(grant.userId).toBe(user.grant.userId);
});

test('code sign-in to an unconfirmed account also takes the password', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(null);

  await requestCode(page, 'Use a code instead', user.email);
  await enterMailedCode(page, user.email);
  await expect(getVisibleText(page, /isn’t confirmed yet/)).toBeVisible();
  await getPasswordField(page).fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(getDiscoverTab(page)).toBeVisible();
});

test('the first provider sign-in leads to onboarding', async ({ openApp }) => {
  const page = await openApp(null, buildProviderOptions(createUniqueEmail()));

  await getButton(page, 'Continue with Apple').click();

  await expect(page.getByLabel('Display name')).toBeVisible();
});

test('provider sign-in connects an existing account', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(null, buildProviderOptions(user.email));

  await getButton(page, 'Continue with Google').click();
  await getPasswordField(page).fill(PASSWORD);
  await getButton(page, 'Connect and sign in').click();

  await expect(getDiscoverTab(page)).toBeVisible();
});

test('a mistyped e-mail is corrected from Discover', async ({ openApp }) => {
  const user = await createUser();
  const correctedEmail = createUniqueEmail();
  const page = await openApp(user);

  await getButton(page, /Confirm or correct your e-mail/).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(correctedEmail);
  await getButton(page, 'Send code').click();
  await enterMailedCode(page, correctedEmail);

  await expect(getDiscoverTab(page)).toBeVisible();
  await expect(getVisibleText(page, 'Confirm or correct')).toBeHidden();
  expect((await callApi(user, 'GET', '/me/account')).email).toBe(
    correctedEmail,
  );
});
