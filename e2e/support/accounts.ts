import type { Page } from '@playwright/test';
import { PASSWORD, type TestUser } from './api';
import { MAIL_INBOX_URL } from './environment';
import { expect, getButton } from './fixtures';

interface InboxMail {
  to: { address: string }[];
  subject: string;
  text: string;
}

async function findMail(email: string, subjectPattern: RegExp) {
  const mails: InboxMail[] = await (
    await fetch(`${MAIL_INBOX_URL}/email`)
  ).json();
  return mails.find(
    ({ to, subject }) =>
      to[0].address === email && subjectPattern.test(subject),
  );
}

/** Waits until the inbox has a matching mail to email, and returns its text. */
async function waitForMail(email: string, subjectPattern: RegExp) {
  await expect.poll(() => findMail(email, subjectPattern)).toBeDefined();
  return (await findMail(email, subjectPattern))!.text;
}

export async function enterMailedCode(page: Page, email: string) {
  const text = await waitForMail(email, /is your Pacefolk code/);
  await page.getByLabel('Six-digit code').fill(text.match(/\d{6}/)![0]);
}

/** Goes from Welcome through one of the two code buttons on the sign-in screen. */
export async function requestCode(
  page: Page,
  buttonName: string,
  email: string,
) {
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, buttonName).click();
  await getButton(page, 'Send code').click();
}

export function buildProviderOptions(email: string) {
  return { fakeSettings: { 'Google and Apple account': email } };
}

export function getPasswordField(page: Page) {
  return page.getByLabel('Password', { exact: true }).filter({ visible: true });
}

export async function submitSignIn(page: Page, user: TestUser) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await getPasswordField(page).fill(PASSWORD);
  await getButton(page, 'Sign in').click();
}
