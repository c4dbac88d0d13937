import type { Page } from '@playwright/test';
import type { UploadedMedia } from '../../src/api/generated';
import type { TestUser } from './api';
import { API_URL } from './environment';
import { expect, getButton } from './fixtures';

// 4 by 3 pixels of one colour.
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAAFElEQVR42mNkaGhggAEmBiSAwgEAJRwBBjhe40EAAAAASUVORK5CYII=';

/** Uploads a photo through the API. Throws on a refusal. */
export async function uploadPhoto(user: TestUser): Promise<UploadedMedia> {
  const body = new FormData();
  body.append('kind', 'photo');
  body.append(
    'file',
    new File([Buffer.from(PNG_BASE64, 'base64')], 'photo.png'),
  );
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.grant.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`POST /media returned ${response.status}`);
  }
  return response.json();
}

/** Adds the fake camera's picture to the PhotoField on screen, without waiting for the upload. */
export async function takePhoto(page: Page) {
  await getButton(page, 'Add photo').click();
  await getButton(page, /Take a photo/).click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}

/** Adds a photo to the PhotoField on screen, and waits until it is uploaded. */
export async function attachPhoto(page: Page) {
  const uploadResponse = page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/media'),
  );
  await takePhoto(page);
  expect((await uploadResponse).status()).toBe(201);
  await expect(page.getByLabel(/^Uploading photo/)).toHaveCount(0);
}

/** Drags a finger from right to left across the photo pager that covers y, in points from the top. */
export async function swipeToNextPhoto(page: Page, y: number) {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove', x: number) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x, y }],
    });
  await dispatchTouch('touchStart', 340);
  for (let x = 320; x >= 40; x -= 20) {
    await dispatchTouch('touchMove', x);
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
