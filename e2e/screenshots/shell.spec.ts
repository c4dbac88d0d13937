import { createUser } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, getButton, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('recovery screen', async ({ openApp }) => {
  const page = await openApp(await createUser(), {
    path: '/me',
    expectedError: /Cannot read properties of null/,
  });
  // The list throws when it renders an item that is null.
  await page.route(
    url => url.origin === API_URL && url.pathname === '/me/groups',
    route =>
      route.fulfill({
        json: { items: [null], nextCursor: null },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
  );

  await getButton(page, /^My groups/).click();

  await expect(getButton(page, 'Restart Pacefolk')).toBeVisible();
  await captureScreen(page, 'shell-recovery');
});
