import { callApi, createUser, signInDemoUser } from '../support/api';
import { createClassifiedAd } from '../support/classifieds';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { goOffline } from '../support/messages';
import { captureRequestStates } from '../support/requestStates';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

test('browsing classifieds', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), {
    path: '/classifieds',
  });
  await expect(getButton(page, /Carbon racing shoes/)).toBeVisible();
  await captureScreen(page, 'classifieds');
  await getButton(page, /Carbon racing shoes/).click();
  await expect(getButton(page, 'Message seller')).toBeVisible();
  await captureScreen(page, 'classified-ad');
  await getButton(page, 'Open photo 2').click();
  await captureScreen(page, 'classified-ad-photo');
  await getButton(page, 'Close photo').click();
  await getButton(page, 'Message seller').click();
  await expect(getButton(page, /^Send without/)).toBeVisible();
  await captureScreen(page, 'classified-message');
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'thread-menu');
});

test('my ads', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/my-ads' });
  await expect(getVisibleText(page, 'Winter running gloves')).toBeVisible();
  await captureScreen(page, 'my-ads');
  await getButton(page, /^Winter running gloves/).click();
  await expect(getButton(page, 'Put back on sale')).toBeVisible();
  await captureScreen(page, 'classified-ad-sold');
  await getButton(page, 'Ad options').click();
  await getButton(page, 'Edit ad').click();
  await getButton(page, /^Currency/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'classified-edit');
  await getButton(page, /^Currency/).click();
  await captureScreen(page, 'classified-currency');
});

test('new ad', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/my-ads' });
  await expect(getVisibleText(page, 'No ads yet')).toBeVisible();
  await captureScreen(page, 'my-ads-empty');
  await getButton(page, 'Sell something').click();
  await getButton(page, 'Publish ad').click();
  await expect(getVisibleText(page, 'Choose a category.')).toBeVisible();
  await captureScreen(page, 'classified-form-errors');
});

test('classifieds states', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/classifieds' });
  await page.getByRole('searchbox').fill('unicycle');
  await expect(getVisibleText(page, 'No ads match')).toBeVisible();
  await captureScreen(page, 'classifieds-empty');
  await stallRequests(page, /^\/classifieds$/);
  await page.getByRole('radio', { name: 'Shoes' }).click();
  await captureScreen(page, 'classifieds-loading');
  await failRequests(page, /^\/classifieds$/);
  await page.getByRole('radio', { name: 'Clothing' }).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'classifieds-error');
});

test('classifieds offline', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/classifieds' });
  await expect(getButton(page, /Carbon racing shoes/)).toBeVisible();
  await goOffline(page);
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'classifieds-offline');
});

test('ads with long names', async ({ openApp }) => {
  const seller = await createUser({
    townName: 'Örnsköldsvik',
    displayName: 'Maximiliana Featherstonehaugh-Lindqvist',
  });
  await createClassifiedAd(seller, { priceCents: 0, category: 'race_entries' });
  await createClassifiedAd(seller, {
    title:
      'Multisport watch with chest strap, spare wristbands and the original packaging',
    category: 'electronics',
    priceCents: 99_999_950,
    currency: 'SEK',
  });
  const page = await openApp(seller, {
    path: '/classifieds',
    fakeSettings: { Location: 'denied' },
  });
  await expect(getVisibleText(page, /^Multisport watch/)).toBeVisible();
  await captureScreen(page, 'classifieds-long-names');
  await getButton(page, 'My ads').click();
  await expect(getButton(page, /^Manage Multisport/)).toBeVisible();
  await captureScreen(page, 'my-ads-long-names');
  await getButton(page, /^Multisport watch/).click();
  await expect(getButton(page, 'Mark as sold')).toBeVisible();
  await captureScreen(page, 'classified-ad-long-names');
  await goOffline(page);
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'classified-ad-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'my-ads-offline');
});

test('ad states', async ({ openApp }) => {
  const seller = await createUser({ townName: 'Uppsala' });
  const adPath = `/classifieds/${(await createClassifiedAd(seller)).id}`;
  await callApi(seller, 'DELETE', adPath);
  const page = await openApp(seller, { path: adPath });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'classified-ad-missing');
  await captureRequestStates(page, adPath, /^\/classifieds\//, 'classified-ad');
  await captureRequestStates(page, '/my-ads', /^\/me\/classifieds/, 'my-ads');
});
