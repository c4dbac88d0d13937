import { fireEvent, screen } from '@testing-library/react-native';
import { RouteAccessBadge } from '../../../src/components/routes/RouteAccessBadge';
import { buildQuota, buildRoute } from '../../support/factories/routes';
import { buildPage } from '../../support/fakeApi';
import { renderApp } from '../../support/renderApp';

// Each render of a card's content renders its badge, so the mock's calls count the renders.
jest.mock('../../../src/components/routes/RouteAccessBadge', () => ({
  RouteAccessBadge: jest.fn(() => null),
}));

it('renders no card content while the user types a search', async () => {
  renderApp({
    path: 'routes',
    routes: {
      'GET /routes': buildPage([buildRoute()]),
      'GET /me/library-quota': buildQuota(),
    },
  });
  await screen.findByText('3/5 free routes opened');
  jest.mocked(RouteAccessBadge).mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'z');

  expect(RouteAccessBadge).not.toHaveBeenCalled();
});
