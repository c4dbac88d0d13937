import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import {
  createEvent,
  createOrganisation,
  decideVerification,
} from './support/organisations';
import { pickDate, pickTime } from './support/pickers';
import { chooseMeetingPoint, getFutureDate } from './support/runs';
import { getRunCards, searchByName } from './support/runSearch';
import { createSubscription } from './support/subscriptions';

// 80 km from the centre of Gävle and 120 km from the centre of Sundsvall.
const MEETING_POINT = { lat: 61.358, lng: 16.662 };
const WITHOUT_LOCATION = { Location: 'denied' };

test('acceptance 9: a verified association without a subscription publishes a race that appears in Runs & Events', async ({
  openApp,
}) => {
  const title = createUniqueName('Lakeside 10K');
  const manager = await createUser({ townName: 'Umeå' });
  const association = await createOrganisation(manager, {
    kind: 'association',
    townId: manager.homeTown.id,
  });
  const path = `/organisations/${association.id}`;
  await callApi(manager, 'PUT', `${path}/verification-request`, {
    registrationNumber: '802400-1234',
  });
  await decideVerification(association.id, { isApproved: true });
  const page = await openApp(manager, { path, fakeSettings: WITHOUT_LOCATION });

  await getButton(page, 'New race or event').click();
  await page.getByLabel('Title').fill(title);
  await pickDate(page, 'Date', getFutureDate(2));
  await pickTime(page, 'Time', '10:00');
  await chooseMeetingPoint(page, 'Town square');
  await page.getByRole('textbox', { name: 'Places' }).fill('1,500');
  await page.getByLabel('Registration link').fill('www.example.com/entry');
  await getButton(page, 'Publish race').click();
  await expect(getButton(page, 'Register')).toBeVisible();
  const runnerPage = await openApp(await createUser({ townName: 'Umeå' }), {
    path: '/runs',
    fakeSettings: WITHOUT_LOCATION,
  });

  await expect(getRunCards(runnerPage, title)).toContainText(
    '1500 places left',
  );
});

test('acceptance 10: a promoted event is pinned for a runner 80 km away and not for one 120 km away', async ({
  openApp,
}) => {
  const manager = await createUser();
  const club = await createOrganisation(manager);
  await createSubscription(manager, 'club', club.id);
  const event = await createEvent(manager, club.id, MEETING_POINT);
  const managerPage = await openApp(manager, {
    path: `/organisations/${club.id}`,
  });
  await getButton(managerPage, 'Promote').click();
  await getButton(managerPage, `Promote ${event.title}`).click();
  await pickDate(managerPage, 'Promote until', getFutureDate(5));
  await getButton(managerPage, 'Start promotion').click();
  await expect(getVisibleText(managerPage, /^Promoted until/)).toBeVisible();
  const nearRunner = await createUser({ townName: 'Gävle' });
  const distantRunner = await createUser({ townName: 'Sundsvall' });

  const options = { path: '/runs', fakeSettings: WITHOUT_LOCATION };
  const nearPage = await openApp(nearRunner, options);
  const distantPage = await openApp(distantRunner, options);

  await expect(getRunCards(nearPage, event.title)).toContainText(
    /Promoted.*80 km away/,
  );
  await expect(
    distantPage.getByRole('heading', { name: /^No (runs|upcoming)/ }),
  ).toBeVisible();
  await expect(getVisibleText(distantPage, 'Promoted')).toHaveCount(0);
  await searchByName(distantPage, event.title);
  await expect(getRunCards(distantPage, event.title)).toContainText(
    '120 km away',
  );
  await expect(getVisibleText(distantPage, 'Promoted')).toHaveCount(0);
});

test('a created organisation is found by name and can be followed', async ({
  openApp,
}) => {
  const name = createUniqueName('Quayside Shoes');
  const page = await openApp(await createUser(), { path: '/me/organisations' });
  await getButton(page, 'Create a profile').click();
  await page.getByRole('radio', { name: 'Shop' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, /^Pin on the map/).click();
  await page.getByRole('group', { name: 'Map' }).click();
  await page.getByLabel('Address').fill('Kajgatan 4');
  await getButton(page, 'Use this pin').click();
  await getButton(page, 'Create organisation').click();
  await expect(getButton(page, 'Managers')).toBeVisible();

  const runnerPage = await openApp(await createUser(), { path: '/runs' });
  await searchByName(runnerPage, name);
  await runnerPage.getByRole('button', { name }).click();
  await getButton(runnerPage, `Follow ${name}`).click();

  await expect(getButton(runnerPage, '2 followers')).toBeVisible();
  await expect(getVisibleText(runnerPage, 'Kajgatan 4')).toBeVisible();
});

test('a manager adds a successor and leaves', async ({ openApp }) => {
  const manager = await createUser();
  const successor = await createUser();
  const path = `/organisations/${(await createOrganisation(manager)).id}`;
  await callApi(successor, 'PUT', `${path}/follow`);
  const page = await openApp(manager, { path });
  await getButton(page, 'Managers').click();
  await getButton(page, 'Add manager').click();
  await getButton(page, `Add ${successor.displayName}`).click();
  await getButton(page, 'Make manager').click();

  await getButton(page, 'Leave').click();
  await getButton(page, 'Stop managing').click();

  await expect(getButton(page, 'Share profile')).toBeVisible();
  await expect(getButton(page, 'Managers')).toBeHidden();
});

test('a manager subscribes from Publishing options and can then publish', async ({
  openApp,
}) => {
  const manager = await createUser();
  const club = await createOrganisation(manager);
  const page = await openApp(manager, { path: `/organisations/${club.id}` });
  await getButton(page, 'New race or event').click();
  await getButton(page, 'See plans').click();

  await getButton(page, 'Subscribe for €49 a year').click();

  await expect(getVisibleText(page, 'Ready to publish')).toBeVisible();
});

test('the creator of an organisation is its first follower', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), { path: '/me/organisations' });

  await getButton(page, 'Create a profile').click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(createUniqueName('Harbour Club'));
  await getButton(page, 'Create organisation').click();

  await expect(getButton(page, /^Following/)).toBeVisible();
  await expect(getButton(page, '1 follower')).toBeVisible();
});

test('a manager joins and leaves their own event', async ({ openApp }) => {
  const manager = await createUser();
  const club = await createOrganisation(manager);
  await createSubscription(manager, 'club', club.id);
  const event = await createEvent(manager, club.id);
  const page = await openApp(manager, { path: `/runs/${event.id}` });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Join race').click();
  await expect(getVisibleText(page, '1 going')).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Leave race').click();
  await expect(getVisibleText(page, 'Leave this race?')).toBeVisible();
  await getButton(page, 'Leave race').click();

  await expect(getVisibleText(page, 'You’ve left the race')).toBeVisible();
});
