import { createUniqueName, createUser } from './support/api';
import { createClassifiedAd } from './support/classifieds';
import {
  expect,
  getButton,
  getVisibleText,
  test,
  type OpenApp,
} from './support/fixtures';
import { getThreadPath, listMessageTexts, sendText } from './support/messages';
import { attachPhoto, swipeToNextPhoto, uploadPhoto } from './support/photos';

// Outside the demo's area, so that these ads stay out of its screenshots.
const SELLER = { townName: 'Uppsala' };

test('acceptance 12: an ad that the seller marks as sold leaves public lists', async ({
  openApp,
}) => {
  const seller = await createUser(SELLER);
  const ad = await createClassifiedAd(seller);
  const otherAd = await createClassifiedAd(seller);
  const buyerPage = await openApp(await createUser(SELLER), {
    path: '/classifieds',
  });
  await expect(getVisibleText(buyerPage, ad.title)).toBeVisible();
  const sellerPage = await openApp(seller, { path: '/my-ads' });

  await getButton(sellerPage, `Manage ${ad.title}`).click();
  await getButton(sellerPage, 'Mark as sold').click();

  await expect(getButton(sellerPage, new RegExp(`^${ad.title}`))).toContainText(
    'Sold',
  );
  await buyerPage.reload();
  await expect(getVisibleText(buyerPage, otherAd.title)).toBeVisible();
  await expect(getVisibleText(buyerPage, ad.title)).toHaveCount(0);
});

test('a published ad shows its photo and the price that was typed', async ({
  openApp,
}) => {
  const title = createUniqueName('Running vest');
  const page = await openApp(await createUser(SELLER), {
    path: '/classifieds',
  });
  await getButton(page, 'Sell something').click();
  await attachPhoto(page);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Packs' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('1.200,50');

  await getButton(page, 'Publish ad').click();

  await expect(getButton(page, 'Open photo')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, new RegExp(title))).toContainText(
    '1,200.50 SEK',
  );
});

test.describe('the photos of an ad', () => {
  test.use({ hasTouch: true });

  async function openAdWithThreePhotos(openApp: OpenApp) {
    const seller = await createUser(SELLER);
    const photos = await Promise.all([1, 2, 3].map(() => uploadPhoto(seller)));
    const ad = await createClassifiedAd(seller, {
      photoIds: photos.map(photo => photo.id),
    });
    const page = await openApp(await createUser(SELLER), {
      path: `/classifieds/${ad.id}`,
    });
    await expect(getVisibleText(page, '1 of 3')).toBeVisible();
    return page;
  }

  test('a swipe shows the next photo', async ({ openApp }) => {
    const page = await openAdWithThreePhotos(openApp);

    await swipeToNextPhoto(page, 200);

    await expect(getButton(page, 'Open photo 2')).toBeInViewport({ ratio: 1 });
    await expect(getVisibleText(page, '2 of 3')).toBeVisible();
  });

  test('the viewer opens at the pressed photo, and a swipe shows the next', async ({
    openApp,
  }) => {
    const page = await openAdWithThreePhotos(openApp);
    await getButton(page, 'Open photo 2').click();
    const viewer = page.getByRole('dialog');
    await expect(
      viewer.getByRole('img', { name: 'Photo 2' }).first(),
    ).toBeInViewport({ ratio: 1 });

    await swipeToNextPhoto(page, 400);

    await expect(viewer.getByText('3 of 3')).toBeVisible();
  });
});

test('a conversation about an ad shows when it is sold', async ({
  openApp,
}) => {
  const seller = await createUser(SELLER);
  const buyer = await createUser(SELLER);
  const ad = await createClassifiedAd(seller);
  const buyerPage = await openApp(buyer, { path: `/classifieds/${ad.id}` });
  await getButton(buyerPage, 'Message seller').click();
  await sendText(buyerPage, 'Message', 'Can I try them on?');
  await expect.poll(() => listMessageTexts(seller, buyer)).toHaveLength(1);
  const sellerPage = await openApp(seller, { path: getThreadPath(buyer) });

  await getButton(sellerPage, new RegExp(ad.title)).click();
  await getButton(sellerPage, 'Mark as sold').click();

  await expect(getButton(sellerPage, 'Put back on sale')).toBeVisible();
  await buyerPage.goto(getThreadPath(seller));
  await expect(getButton(buyerPage, new RegExp(ad.title))).toContainText(
    'Sold',
  );
});
