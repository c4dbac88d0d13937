import { createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';

test('a refused submit scrolls to the first error', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/my-ads' });
  await page.setViewportSize({ width: 320, height: 480 });
  await getButton(page, 'Sell something').click();
  await page.getByLabel('Price').fill('100');
  await page.getByLabel('Title').fill('Trail shoes');

  await getButton(page, 'Publish ad').click();

  await expect(getVisibleText(page, 'Choose a category.')).toBeInViewport();
});

test('a refused submit does not focus a text field below the first error', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: '/classifieds' });
  await getButton(page, 'Sell something').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Running vest');

  await getButton(page, 'Publish ad').click();

  await expect(page.getByRole('alert').first()).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Price' })).not.toBeFocused();
});
