import { createUniqueName, createUser } from './support/api';
import { expect, getButton, test } from './support/fixtures';
import { createRun, joinRun } from './support/runs';

test('a new participant shows on the bell and opens the run', async ({
  openApp,
}) => {
  const [organiser, runner] = await Promise.all([createUser(), createUser()]);
  const title = createUniqueName('Harbour loop');
  const run = await createRun(organiser, { title });
  const page = await openApp(organiser);
  await expect(getButton(page, 'Notifications')).toBeVisible();

  await joinRun(runner, run.id);
  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, new RegExp(`${runner.displayName} joined`)).click();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: title })).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});
