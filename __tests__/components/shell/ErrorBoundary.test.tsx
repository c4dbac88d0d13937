import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';
import { buildPage } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const RENDER_ERROR = new Error('render failed');

function renderFailingScreen() {
  const crashReporter = { reportError: jest.fn() };
  const FailingScreen = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ErrorBoundary crashReporter={crashReporter} onRestart={() => {}}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { crashReporter, FailingScreen };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

it('reports the error', () => {
  const { crashReporter } = renderFailingScreen();

  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the children again after a restart', async () => {
  const { FailingScreen } = renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Restart Pacefolk');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('restarts on the first tab when the launch link leads to the failing screen', async () => {
  renderApp({
    path: 'me/groups',
    routes: { 'GET /me/groups': buildPage([null]) },
  });

  await pressButton('Restart Pacefolk');

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});
