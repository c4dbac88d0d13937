import type { Page } from '@playwright/test';
import { expect, getButton } from './fixtures';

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
