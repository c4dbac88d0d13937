import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildMessage,
  buildMessagePage,
} from '../../support/factories/messages';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderThread() {
  renderApp({
    path: 'messages/peer-id',
    routes: {
      'GET /conversations/peer-id/messages': buildMessagePage([
        buildMessage({ text: 'Hello' }),
      ]),
    },
  });
}

it('offers to report a received message', async () => {
  renderThread();

  fireEvent.press(await screen.findByText('Hello'));

  expect(
    await screen.findByRole('button', { name: 'Report message' }),
  ).toBeOnTheScreen();
});

it('asks before blocking the peer', async () => {
  renderThread();
  await pressButton('Conversation options');

  await pressButton('Block Anaïs Bernard');

  expect(await screen.findByText('Block Anaïs Bernard?')).toBeOnTheScreen();
});
