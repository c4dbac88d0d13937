import { createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { goOffline } from '../support/messages';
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
