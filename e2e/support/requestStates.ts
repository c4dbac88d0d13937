import type { Page } from '@playwright/test';
import { expect, getButton } from './fixtures';
import { captureScreen, failRequests, stallRequests } from './screenshots';

/** Opens path, whose data is not cached, and captures name-loading and name-error. */
export async function captureRequestStates(
  page: Page,
  path: string,
  apiPathPattern: RegExp,
  name: string,
) {
  await stallRequests(page, apiPathPattern);
  await page.goto(path);
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await failRequests(page, apiPathPattern);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
