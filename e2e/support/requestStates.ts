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

/** Captures name-error and name-loading of a screen that has no path or no Back button. */
export async function captureErrorAndLoading(
  page: Page,
  name: string,
  pathPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  await failRequests(page, pathPattern);
  await openScreen();
  const retryButton = getButton(page, 'Try again');
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await stallRequests(page, pathPattern);
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await captureScreen(page, `${name}-loading`);
}
