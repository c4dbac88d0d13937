import { callApi, createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { captureRequestStates } from '../support/requestStates';
import { createReport, openReportActions } from '../support/safety';
import {
  captureScreen,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const REPORTS_PATH = /^\/moderation\/reports$/;

test('reporting and blocking', async ({ openApp }) => {
  const { grant } = await signInDemoUser('ebba');
  const viewer = await createUser();
  const page = await openApp(viewer, { path: `/users/${grant.userId}` });
  await getButton(page, 'Report or block').click();
  await captureScreen(page, 'profile-menu');
  await getButton(page, 'Report profile').click();
  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Choose a reason.')).toBeVisible();
  await captureScreen(page, 'report-error');
  await page.getByRole('radio', { name: /Harassment/ }).click();
  await captureScreen(page, 'report');
  await getButton(page, 'Close').click();
  await getButton(page, 'Report or block').click();
  await getButton(page, /^Block Ebba/).click();
  await captureScreen(page, 'block-confirmation');

  await page.goto('/settings/blocked');
  await expect(getVisibleText(page, /haven’t blocked anyone/)).toBeVisible();
  await captureScreen(page, 'blocked-users-empty');
  await callApi(viewer, 'PUT', `/me/blocks/${grant.userId}`);
  await page.reload();
  await expect(getButton(page, /^Unblock Ebba/)).toBeVisible();
  await captureScreen(page, 'blocked-users');
});

test('blocked users without data', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/settings' });
  await captureRequestStates(
    page,
    '/settings/blocked',
    /^\/me\/blocks$/,
    'blocked-users',
  );
});

test('moderation', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('greta'), {
    path: '/moderation',
  });
  await expect(getVisibleText(page, /20 bibs/)).toBeVisible();
  await captureScreen(page, 'moderation-reports');
  await openReportActions(page, '20 bibs');
  await captureScreen(page, 'moderation-actions');
  await getButton(page, /^Suspend /).click();
  await captureScreen(page, 'moderation-suspension');
  await getButton(page, 'Cancel').click();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'moderation-offline');
  await page.context().setOffline(false);

  await page.getByRole('radio', { name: 'Associations' }).click();
  await expect(getButton(page, /^Reject /).first()).toBeVisible();
  await captureScreen(page, 'moderation-associations');
  await getButton(page, /^Reject /)
    .first()
    .click();
  await getButton(page, 'Reject request').click();
  await captureScreen(page, 'moderation-rejection');
});

test('past decisions', async ({ openApp }) => {
  const bio = 'Discount codes in my messages';
  const author = await createUser({ displayName: 'Shoe Deals', bio });
  const reporter = await createUser({ displayName: 'Sara Lund' });
  await createReport(reporter, 'user', author.grant.userId);
  const page = await openApp(await signInDemoUser('greta'), {
    path: '/moderation',
  });
  await openReportActions(page, bio);
  await getButton(page, /^Remove bio and photo/).click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, bio)).toBeHidden();
  await getButton(page, 'Past decisions').click();
  await expect(getVisibleText(page, bio)).toBeVisible();
  await captureScreen(page, 'moderation-decisions');
});

test('moderation without data', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('greta'), { path: '/me' });
  await stallRequests(page, REPORTS_PATH);
  await getButton(page, /^Moderation/).click();
  await captureScreen(page, 'moderation-loading');
  await failRequests(page, REPORTS_PATH);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'moderation-error');
  await page.route(
    url => REPORTS_PATH.test(url.pathname),
    route =>
      route.fulfill({
        json: { items: [], nextCursor: null },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
  );
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'No open reports')).toBeVisible();
  await captureScreen(page, 'moderation-empty');
});

test('account deletion', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/settings' });
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'delete-account-confirmation');
  await page.context().setOffline(true);
  await getButton(page, 'Yes, delete my account').click();
  await expect(getVisibleText(page, /needs a connection/)).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});
