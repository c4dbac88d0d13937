import {
  buildProviderOptions,
  enterMailedCode,
  getPasswordField,
  requestCode,
  submitSignIn,
} from '../support/accounts';
import {
  callApi,
  createUniqueEmail,
  createUser,
  PASSWORD,
  signInDemoUser,
} from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { goOffline } from '../support/messages';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('welcome and sign-up', async ({ openApp }) => {
  const page = await openApp(
    null,
    buildProviderOptions((await createUser()).email),
  );
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'welcome');
  await getButton(page, 'Continue with Google').click();
  await expect(getPasswordField(page)).toBeVisible();
  await captureScreen(page, 'welcome-provider-password');
  await page.keyboard.press('Escape');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up');
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, /^Use at least/)).toBeVisible();
  await captureScreen(page, 'sign-up-invalid');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('maja@example.com');
  await getPasswordField(page).fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Sign in instead')).toBeVisible();
  await captureScreen(page, 'sign-up-taken');
});

test('sign-in after a revoked session', async ({ openApp }) => {
  const user = await createUser();
  await callApi(user, 'DELETE', '/sessions');
  const page = await openApp(user);
  await expect(getVisibleText(page, /been signed out/)).toBeVisible();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('lou@example.com');
  await captureScreen(page, 'sign-in');
  await getPasswordField(page).fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, /isn’t right/)).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'request-code');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('4821');
  await captureScreen(page, 'reset-password');
});

test('code sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await requestCode(page, 'Use a code instead', createUniqueEmail());
  await page.getByLabel('Six-digit code').fill('482107');
  await expect(getVisibleText(page, /isn’t right/)).toBeVisible();
  await captureScreen(page, 'code-sign-in-refused');
});

test('code sign-in to an unconfirmed account', async ({ openApp }) => {
  const { email } = await createUser();
  const page = await openApp(null);
  await requestCode(page, 'Use a code instead', email);
  await enterMailedCode(page, email);
  await expect(getVisibleText(page, /isn’t confirmed yet/)).toBeVisible();
  await captureScreen(page, 'code-sign-in-password');
});

test('e-mail confirmation', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const prompt = getButton(page, /Confirm or correct your e-mail/);
  await expect(prompt).toBeVisible();
  await captureScreen(page, 'email-prompt');
  await prompt.click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'email-confirm');
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await captureScreen(page, 'email-code');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/settings',
  });
  await expect(getButton(page, /maja@example.com/)).toBeVisible();
  await captureScreen(page, 'settings');
  for (const [buttonName, screenName] of [
    [/^E-mail/, 'settings-email'],
    [/^Change password/, 'settings-password'],
    [/^About/, 'settings-about'],
  ] as const) {
    await getButton(page, buttonName).click();
    await captureScreen(page, screenName);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await getButton(page, 'Sign out everywhere').click();
  await captureScreen(page, 'settings-sign-out-everywhere');
});

test('settings offline with a long e-mail', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/settings' });
  await expect(getButton(page, /Not confirmed/)).toBeVisible();
  await goOffline(page);
  await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
  await captureScreen(page, 'settings-offline');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
});

test('an account form while loading and after an error', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await stallRequests(page, /^\/me\/account$/);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, await createUser());
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await page.goto('/settings');
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'settings-password-loading');
  await failRequests(page, /^\/me\/account$/);
  await page.goto('/settings');
  await getButton(page, 'Change password').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'settings-password-error');
});
