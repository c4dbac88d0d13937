import type { Page } from '@playwright/test';

/** Drags a RangeSlider's thumb, named like "Length, minimum", to the step at stepIndex. */
export async function dragSlider(page: Page, name: string, stepIndex: number) {
  const thumb = page.getByRole('slider', { name });
  const track = thumb.locator('..');
  // hover() scrolls the track into view and waits until the sheet has stopped moving.
  await track.hover();
  const thumbBox = (await thumb.boundingBox())!;
  const trackBox = (await track.boundingBox())!;
  const lastIndex = Number(await thumb.getAttribute('aria-valuemax'));
  const stepWidth = (trackBox.width - thumbBox.width) / lastIndex;
  const y = thumbBox.y + thumbBox.height / 2;
  await page.mouse.move(thumbBox.x + thumbBox.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(
    trackBox.x + thumbBox.width / 2 + stepIndex * stepWidth,
    y,
    { steps: 4 },
  );
  await page.mouse.up();
}
