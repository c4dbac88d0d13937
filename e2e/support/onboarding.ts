import type { Page } from '@playwright/test';
import { createUniqueEmail, PASSWORD } from './api';
import { getButton } from './fixtures';

export async function signUp(page: Page, email = createUniqueEmail()) {
  await getButton(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function completeOnboarding(
  page: Page,
  displayName: string,
  locationChoice = 'Use my location',
) {
  await page.getByLabel('Display name').fill(displayName);
  await getButton(page, /^Home town/).click();
  await page.getByRole('searchbox').fill('Gothenburg');
  await getButton(page, /^Göteborg/).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Road' }).click();
  await page.getByRole('radio', { name: /^Easy/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, locationChoice).click();
}
