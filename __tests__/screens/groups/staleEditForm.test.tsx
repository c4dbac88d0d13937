import { screen } from '@testing-library/react-native';
import { buildGroupDetail } from '../../support/factories/groups';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

it('starts the form from the refreshed group and not from the cached copy', async () => {
  let group = buildGroupDetail({ name: 'Old name', viewerStatus: 'admin' });
  renderApp({
    path: `groups/${group.id}`,
    routes: { [`GET /groups/${group.id}`]: () => group },
  });
  await pressButton('Group settings');
  group = { ...group, name: 'New name' };

  await pressButton('Edit group');

  expect(await screen.findByDisplayValue('New name')).toBeOnTheScreen();
});
