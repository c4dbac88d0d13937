import type { Page } from '@playwright/test';
import type { TestUser } from './api';
import { expect, getButton, getVisibleText, type OpenApp } from './fixtures';

/** Opens the editor from the Routes tab, centred on the home town of user. */
export async function openEditor(openApp: OpenApp, user: TestUser) {
  const page = await openApp(user, {
    path: '/routes',
    fakeSettings: { Location: 'denied' },
  });
  await expect(
    getButton(page, /^Search area: (?!Around me|Home town)/),
  ).toBeVisible();
  await getButton(page, 'New route').click();
  await getButton(page, /^Draw/).click();
  await expect(
    getVisibleText(page, 'Tap the map to set your start'),
  ).toBeVisible();
  return page;
}

/** Taps the editor's map at each [x, y], in points from its top left corner, without waiting. */
export async function tapEditorMap(
  page: Page,
  ...positions: [number, number][]
) {
  const map = page
    .getByRole('group', { name: 'Map' })
    .filter({ visible: true });
  for (const [x, y] of positions) {
    await map.click({ position: { x, y } });
  }
}

export function getElevationProfile(page: Page) {
  return page
    .getByRole('img', { name: /^Elevation profile/ })
    .filter({ visible: true });
}
