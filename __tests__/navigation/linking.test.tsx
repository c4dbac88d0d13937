import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';

it('opens a notification that was pressed before the app had started', async () => {
  const { push } = createFakeServices();
  push.onPress.mockImplementationOnce(listener => {
    listener('me/groups');
    return () => {};
  });

  renderApp({ services: { push } });

  expect(
    await screen.findByRole('heading', { name: 'My groups' }),
  ).toBeOnTheScreen();
});

it('waits for a launch link that the system reports late', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 1000, 'pacefolk://me/groups'),
        ),
    );

  renderApp();

  expect(
    await screen.findByRole('heading', { name: 'My groups' }),
  ).toBeOnTheScreen();
});
