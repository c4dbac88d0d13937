import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';
import { pressButton } from '../../support/interactions';

const RENDER_ERROR = new Error('render failed');

function renderFailingScreen() {
  const crashReporter = { reportError: jest.fn() };
  const FailingScreen = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ErrorBoundary crashReporter={crashReporter}>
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
