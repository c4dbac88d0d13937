import { callApi, createUser, signInDemoUser } from '../support/api';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import {
  createOrganisation,
  decideVerification,
  searchNames,
} from '../support/organisations';
import {
  captureErrorAndLoading,
  captureRequestStates,
} from '../support/requestStates';
import { searchByName } from '../support/runSearch';
import { captureScreen } from '../support/screenshots';
import { createSubscription } from '../support/subscriptions';

const LONG_NAME = 'Kirunavaara–Luossavaara Långdistanslöparnas Idrottsförening';
const CLUB_NAME = 'Majorna Löparklubb';
const ORGANISATION_PATHS = /^\/organisations\//;

async function captureWhenVisible(page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `organisation-${name}`);
}

async function openDemoOrganisation(openApp, userKey: string, name: string) {
  const user = await signInDemoUser(userKey);
  const [organisation] = (await searchNames(user, name)).organisations;
  return openApp(user, { path: `/organisations/${organisation.id}` });
}

test('organisation as a runner', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('maja'), { path: '/runs' });
  await searchByName(page, 'vättlefjäll');
  await captureWhenVisible(page, 'Clubs and organisations', 'search');
  await getButton(page, /^Vättlefjäll Trail Friends/).click();
  await captureWhenVisible(page, 'Trail care day', 'profile');
  await page.getByRole('button', { name: /Delsjön Forest Race/ }).click();
  await captureWhenVisible(page, 'Registration', 'race');
});

test('organisation as a manager', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('elin'), {
    path: '/me/organisations',
  });
  await captureWhenVisible(page, CLUB_NAME, 'own-list');
  await page.getByRole('button', { name: CLUB_NAME }).click();
  await captureWhenVisible(page, 'Majorna Open', 'managed');
  await getButton(page, 'Edit').click();
  await captureWhenVisible(page, 'Save changes', 'edit');
});

test('organisation events', async ({ openApp }) => {
  const page = await openDemoOrganisation(openApp, 'elin', CLUB_NAME);
  await getButton(page, 'Events').click();
  await captureWhenVisible(page, 'Upcoming', 'events');
  await getButton(page, 'New race or event').click();
  await captureWhenVisible(page, 'Publish race', 'event-form');
  await page.getByLabel('Registration link').fill('http://example.com');
  await getButton(page, 'Publish race').click();
  await page.getByLabel('Description').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, /^Use a secure link/, 'event-form-errors');
});

test('organisation managers', async ({ openApp }) => {
  const page = await openDemoOrganisation(openApp, 'elin', CLUB_NAME);
  await getButton(page, 'Managers').click();
  await captureWhenVisible(page, 'Tomas Kjellberg', 'managers');
  await getButton(page, 'Add manager').click();
  await captureWhenVisible(page, /^Add$/, 'add-manager');
});

test('organisation promotion', async ({ openApp }) => {
  const page = await openDemoOrganisation(openApp, 'samuel', 'Västkust Races');
  await getButton(page, 'Promote').click();
  await captureWhenVisible(page, /^Promoted until/, 'promote');
  await getButton(page, /^Change promotion/).click();
  await captureWhenVisible(page, 'Stop promotion', 'promotion-sheet');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureWhenVisible(page, /offline/, 'promote-offline');
});

test('organisation without the right to publish', async ({ openApp }) => {
  const user = await createUser();
  const { id } = await createOrganisation(user, {
    kind: 'association',
    name: 'Lundby Park Runners',
  });
  const page = await openApp(user, { path: `/organisations/${id}` });
  await captureWhenVisible(page, /appear here/, 'empty');
  await getButton(page, 'Promote').click();
  await captureWhenVisible(page, /needs a subscription/, 'promote-locked');
  await getButton(page, 'Back').click();
  await getButton(page, 'New race or event').click();
  await captureWhenVisible(page, 'Two ways to publish', 'options');
  await getButton(page, 'Ask for verification').click();
  await page.getByLabel('Registration number').fill('802400-1234');
  await captureWhenVisible(page, 'Send request', 'verification-sheet');
  await getButton(page, 'Send request').click();
  await captureWhenVisible(page, /is checking/, 'options-pending');
});

test('organisation creation', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/me/organisations' });
  await captureWhenVisible(page, 'No organisations yet', 'own-list-empty');
  await getButton(page, 'Create a profile').click();
  await captureWhenVisible(page, 'Create organisation', 'create');
  await getButton(page, 'Create organisation').click();
  await captureWhenVisible(page, /^Enter the name/, 'create-errors');
});

test('organisation request states', async ({ openApp }) => {
  const page = await openDemoOrganisation(openApp, 'maja', 'Stride & Sole');
  await expect(getVisibleText(page, 'Shoe test evening')).toBeVisible();
  await page.context().setOffline(true);
  await captureWhenVisible(page, /offline/i, 'offline');
  await page.context().setOffline(false);

  await captureRequestStates(
    await openApp(await createUser()),
    page.url(),
    ORGANISATION_PATHS,
    'organisation',
  );
});

test('organisation that does not exist', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, {
    path: `/organisations/${user.grant.userId}`,
  });
  await captureWhenVisible(page, /isn’t available/, 'not-found');
});

test('organisation with long names', async ({ openApp }) => {
  const user = await createUser({
    townName: 'Kiruna',
    displayName: 'Maria-Magdalena Sandström-Pohjanen',
  });
  const { id } = await createOrganisation(user, {
    name: LONG_NAME,
    townId: user.homeTown.id,
    websiteUrl: 'https://langdistanslopare.kirunavaara-luossavaara.example.com',
  });
  await createSubscription(user, 'club', id);
  const page = await openApp(user, { path: '/me/organisations' });
  await captureWhenVisible(page, LONG_NAME, 'own-list-long-name');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureWhenVisible(page, /appear here/, 'long-name');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete organisation').click();
  await captureWhenVisible(page, /can’t be undone/, 'delete-confirmation');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Subscription active/).click();
  await captureWhenVisible(page, 'Ready to publish', 'options-subscribed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Managers').click();
  await captureWhenVisible(page, /To leave/, 'only-manager');
  await getButton(page, 'Add manager').click();
  await captureWhenVisible(page, 'No followers to add', 'add-manager-empty');
});

test('organisation without events', async ({ openApp }) => {
  const user = await createUser({ townName: 'Kiruna' });
  const { id } = await createOrganisation(user, { townId: user.homeTown.id });
  await createSubscription(user, 'club', id);
  const page = await openApp(user, { path: `/organisations/${id}` });
  await getButton(page, 'Events').click();
  await captureWhenVisible(page, 'Nothing planned', 'events-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Promote').click();
  await captureWhenVisible(page, 'Nothing to promote yet', 'promote-empty');
});

test('organisation with a declined verification', async ({ openApp }) => {
  const user = await createUser({ townName: 'Kiruna' });
  const { id } = await createOrganisation(user, {
    kind: 'association',
    name: 'Abisko Fell Runners',
    townId: user.homeTown.id,
  });
  await callApi(user, 'PUT', `/organisations/${id}/verification-request`, {
    registrationNumber: '897000-12',
  });
  await decideVerification(id, {
    isApproved: false,
    reason: 'The register has no association with this number.',
  });
  const page = await openApp(user, { path: `/organisations/${id}` });
  await getButton(page, /^Verification declined/).click();
  await captureWhenVisible(page, /was declined/, 'options-declined');
});

test('own organisations without data', async ({ openApp }) => {
  const page = await openApp(await createUser(), { path: '/me' });
  await captureRequestStates(
    page,
    '/me/organisations',
    /^\/me\/organisations$/,
    'organisation-own-list',
  );
});

for (const [buttonName, pathPattern] of [
  ['Events', /\/events$/],
  ['Promote', /\/promotions$/],
  ['Managers', /\/managers$/],
] as const) {
  test(`organisation's ${buttonName} without data`, async ({ openApp }) => {
    const user = await signInDemoUser('elin');
    const [club] = (await searchNames(user, CLUB_NAME)).organisations;
    const page = await openApp(user, { path: '/me' });
    const name = `organisation-${buttonName.toLowerCase()}`;
    await captureErrorAndLoading(page, name, pathPattern, async () => {
      await page.goto(`/organisations/${club.id}`);
      await getButton(page, buttonName).click();
    });
  });
}
