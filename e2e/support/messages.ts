import type { Page } from '@playwright/test';
import { callApi, type TestUser } from './api';
import { PREVIEW_URL } from './environment';
import { getButton } from './fixtures';

export function getThreadPath(peer: TestUser) {
  return `/messages/${peer.grant.userId}`;
}

export async function sendText(page: Page, fieldLabel: string, text: string) {
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
  await getButton(page, 'Send').click();
}

/** Returns the texts that the server has stored between user and peer, oldest first. */
export async function listMessageTexts(user: TestUser, peer: TestUser) {
  const path = `/conversations/${peer.grant.userId}/messages`;
  const { items } = await callApi(user, 'GET', path);
  return items.map((message: { text: string }) => message.text).reverse();
}

export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

/** Disconnects the device. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page) {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}
