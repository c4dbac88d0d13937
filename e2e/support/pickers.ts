import type { Page } from '@playwright/test';
import { getButton } from './fixtures';

async function pickValue(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  const input = page.locator('.date-time-input');
  await input.fill(value);
  await getButton(page, 'Done').last().click();
  await input.waitFor({ state: 'detached' });
}

/** Sets the DateField with this label. date is YYYY-MM-DD. */
export function pickDate(page: Page, label: string, date: string) {
  return pickValue(page, label, date);
}

/** Sets the TimeField with this label. time is HH:mm. */
export function pickTime(page: Page, label: string, time: string) {
  return pickValue(page, label, time);
}
