import { screen } from '@testing-library/react-native';
import {
  buildMessage,
  buildMessagePage,
  PEER,
} from '../../support/factories/messages';
import { buildPage, EMPTY_PAGE } from '../../support/fakeApi';
import { quitApp, sendText } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

it('shows the last message and the unread count of a conversation', async () => {
  const conversation = {
    id: 'conversation-id',
    peer: PEER,
    lastMessage: buildMessage({ text: 'See you' }),
    unreadCount: 2,
  };
  renderApp({
    path: 'messages',
    routes: { 'GET /conversations': buildPage([conversation]) },
  });

  expect(
    await screen.findByLabelText(/^Anaïs Bernard, 2 unread, .*, See you$/),
  ).toBeOnTheScreen();
});

it('shows the unread count on the tab', async () => {
  renderApp({ routes: { 'GET /conversations/unread-count': { count: 3 } } });

  expect(await screen.findByLabelText('Messages, 3 unread')).toBeOnTheScreen();
});

it('lists a conversation whose first message is still queued', async () => {
  const { services } = renderApp({
    path: 'messages/peer-id',
    routes: { 'GET /conversations/peer-id/messages': buildMessagePage() },
  });
  await sendText('Message', 'Hello');
  await quitApp();

  renderApp({
    path: 'messages',
    services,
    routes: { 'GET /conversations': EMPTY_PAGE },
  });

  expect(
    await screen.findByLabelText('Anaïs Bernard, Pending, You: Hello'),
  ).toBeOnTheScreen();
});
