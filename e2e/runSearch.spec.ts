import type { RunCreation } from '../src/api/generated';
import { createUser } from './support/api';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
} from './support/fixtures';
import { createRun, getFutureDate } from './support/runs';
import { getCheckbox, getRunCards, searchByName } from './support/runSearch';
import { dragSlider } from './support/sliders';

const TUESDAY = 2;
const WEDNESDAY = 3;

/** Plans runs at the centre of a town. Each test has its own town, so it sees only its runs. */
async function createRunsInTown(
  townName: string,
  runs: Partial<RunCreation>[],
) {
  const organiser = await createUser({ townName });
  const { lat, lng } = organiser.homeTown;
  for (const run of runs) {
    await createRun(organiser, {
      lat,
      lng,
      meetingLabel: 'Town square',
      ...run,
    });
  }
}

function getNextDate(weekday: number) {
  return [1, 2, 3, 4, 5, 6, 7]
    .map(getFutureDate)
    .find(date => new Date(date).getUTCDay() === weekday);
}

test('journey: find and join a run', async ({ openApp }) => {
  const tuesdayEvening = `${getNextDate(TUESDAY)}T18:30`;
  await createRunsInTown('Östersund', [
    { title: 'Lakeside easy 8', localStartsAt: tuesdayEvening },
    { title: 'Threshold 8', localStartsAt: tuesdayEvening, level: 5 },
    {
      title: 'Long and slow',
      localStartsAt: tuesdayEvening,
      distanceM: 18_000,
    },
    { title: 'Early birds', localStartsAt: `${getNextDate(TUESDAY)}T06:30` },
    { title: 'Midweek 8', localStartsAt: `${getNextDate(WEDNESDAY)}T18:30` },
  ]);
  const page = await openApp(await createUser({ townName: 'Östersund' }), {
    // The fake position is in Göteborg, where the demo promotes a race.
    fakeSettings: { Location: 'denied' },
  });

  await openTab(page, 'Runs & Events');
  await getButton(page, 'Filters').click();
  await expect(getButton(page, 'Show 5 runs')).toBeVisible();
  await getCheckbox(page, 'Easy').click();
  await getCheckbox(page, 'Tue').click();
  await getCheckbox(page, 'Evening').click();
  await dragSlider(page, 'Length, minimum', 7);
  await dragSlider(page, 'Length, maximum', 9);
  await getButton(page, 'Show 1 run').click();

  await expect(getButton(page, 'When: Tue · Evening')).toBeVisible();
  await expect(getButton(page, 'Length: 7–9 km')).toBeVisible();
  await expect(getRunCards(page)).toHaveCount(1);
  await getRunCards(page, 'Lakeside easy 8').click();
  await getButton(page, 'Join run').click();
  await expect(getButton(page, 'Leave run')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getRunCards(page, 'Lakeside easy 8')).toContainText(
    /Going.*2 going/,
  );
  await getButton(page, 'My runs').click();
  await expect(page.getByRole('heading', { name: 'My runs' })).toBeVisible();
  await expect(getRunCards(page, 'Lakeside easy 8')).toBeVisible();
});

test('filters survive a restart', async ({ openApp }) => {
  await createRunsInTown('Visby', [
    { title: 'Cliff path', activity: 'trail' },
    { title: 'City wall loop' },
  ]);
  const page = await openApp(await createUser({ townName: 'Visby' }), {
    path: '/runs',
  });
  await getButton(page, 'Activity: Any').click();
  await getCheckbox(page, 'Trail').click();
  await getButton(page, 'Show 1 run').click();
  await expect(getRunCards(page)).toHaveCount(1);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('\\"activities\\":[\\"trail'),
  );

  await page.reload();

  await expect(getButton(page, 'Activity: Trail')).toBeVisible();
  await expect(getRunCards(page)).toHaveText([/Cliff path/]);
});

test('the suggestion of an empty list leads to results', async ({
  openApp,
}) => {
  const user = await createUser({ townName: 'Kiruna' });
  await createRunsInTown('Kiruna', [
    { title: 'Fell run', lat: user.homeTown.lat + 0.3 },
  ]);
  const page = await openApp(user, { path: '/runs' });

  await getButton(page, 'Search within 50 km').click();

  await expect(getRunCards(page, 'Fell run')).toBeVisible();
});

test('a misspelt name finds a distant run', async ({ openApp }) => {
  await createRunsInTown('Luleå', [{ title: 'Isbanan på älven' }]);
  const page = await openApp(await createUser(), { path: '/runs' });

  await searchByName(page, 'isbanna pa alven');

  await expect(getRunCards(page, 'Isbanan på älven')).toContainText('Luleå');
});

test('the list loads more runs and keeps its scroll position on return', async ({
  openApp,
}) => {
  await createRunsInTown(
    'Kalmar',
    Array.from({ length: 25 }, (_, index) => ({
      title: `Bridge run ${index + 1}.`,
      localStartsAt: `${getFutureDate(index + 1)}T18:30`,
    })),
  );
  const page = await openApp(await createUser({ townName: 'Kalmar' }), {
    path: '/runs',
  });
  const lastCard = getRunCards(page, 'Bridge run 25.');
  await getRunCards(page, 'Bridge run 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastCard).toBeInViewport({ timeout: 500 });
  }).toPass();

  await lastCard.click();
  await expect(getVisibleText(page, 'Join run')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(lastCard).toBeInViewport();
});
