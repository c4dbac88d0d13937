import {
  buildProviderOptions,
  getPasswordField,
  requestCode,
} from '../support/accounts';
import { createUniqueEmail, createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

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
