import { screen } from '@testing-library/react-native';
import { buildGroupDetail } from '../../support/factories/groups';
import { acceptSocket } from '../../support/fakeSocket';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

it('closes an open menu when the session ends', async () => {
  renderApp({
    path: 'groups/group-id',
    routes: {
      'GET /groups/group-id': buildGroupDetail({ viewerStatus: 'admin' }),
    },
  });
  const socket = await acceptSocket();
  await pressButton('Group settings');
  await screen.findByText('Edit group');

  await socket.emitClose(UNAUTHENTICATED_CLOSE_CODE);

  expect(screen.queryByText('Edit group')).toBeNull();
});
