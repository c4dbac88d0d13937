import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildQuota, buildRoute } from '../../support/factories/routes';
import {
  buildOverview,
  createBillingMock,
} from '../../support/factories/subscriptions';
import { buildPage } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function TextAdSlot({ slotIndex }) {
  return <Text>{`Ad ${slotIndex}`}</Text>;
}

function renderLibrary(services) {
  const routes = [0, 1, 2, 3, 4].map(index =>
    buildRoute({ id: `route-${index}`, name: `Loop ${index}` }),
  );
  let hasUnlimitedAccess = false;
  renderApp({
    path: 'routes',
    routes: {
      'GET /routes': buildPage(routes),
      'GET /me/subscriptions': () =>
        buildOverview({ quota: buildQuota({ hasUnlimitedAccess }) }),
      'POST /me/receipts': () => {
        hasUnlimitedAccess = true;
      },
    },
    services,
  });
}

it('shows one labelled ad among five items', async () => {
  renderLibrary({ AdSlot: TextAdSlot });

  await screen.findByText('Ad 0');

  expect(screen.getAllByText('Advertisement')).toHaveLength(1);
});

it('renders nothing without an AdSlot', async () => {
  renderLibrary({ AdSlot: null });

  await screen.findByText('Loop 4');

  expect(screen.queryByText('Advertisement')).toBeNull();
});

it('removes the ad once the user has unlimited access', async () => {
  renderLibrary({ AdSlot: TextAdSlot, billing: createBillingMock() });
  await pressButton('Remove ads');

  await pressButton(/^Subscribe/);

  await pressButton('Done');
  await screen.findByText('Loop 4');
  await waitFor(() => expect(screen.queryByText('Ad 0')).toBeNull());
});
